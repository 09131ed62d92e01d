from fastapi import APIRouter, Response

from cabriole.auth.dependencies import CurrentCustomer
from cabriole.core.context import AppContext
from cabriole.core.downloads import create_download_headers
from cabriole.privacy import deletion, export
from cabriole.privacy.schemas import PersonalData

router = APIRouter(tags=["privacy"])


@router.get("/me/export")
async def export_personal_data(
    context: AppContext, customer: CurrentCustomer, response: Response
) -> PersonalData:
    response.headers.update(create_download_headers("cabriole.json"))
    return await export.export_personal_data(context, customer.id)


@router.delete("/me", status_code=204)
async def delete_account(context: AppContext, customer: CurrentCustomer) -> None:
    """Erases the customer's personal data and card. Issued receipts stay for accounting."""
    await deletion.delete_account(context, customer.id)
