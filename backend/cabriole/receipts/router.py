import asyncio
from datetime import date
from typing import Annotated, Any
from uuid import UUID

import limits
from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import StreamingResponse

from cabriole.audit.service import record_staff_action
from cabriole.auth.dependencies import CurrentAdmin, Principal, RoleGuard
from cabriole.core.context import AppContext
from cabriole.core.downloads import create_download_headers
from cabriole.core.enums import STAFF_ROLES, Role
from cabriole.core.errors import FieldErrorCode, InvalidInputError
from cabriole.core.rate_limits import RateLimit
from cabriole.core.schemas import MAX_YEAR, MIN_YEAR
from cabriole.receipts import service
from cabriole.receipts.export import stream_receipts_csv
from cabriole.receipts.pdf import render_receipt

PDF_LIMIT = RateLimit("receipt_pdf", limits.parse("60/minute"))
MIN_DAY = date(MIN_YEAR, 1, 1)
MAX_DAY = date(MAX_YEAR, 12, 31)

ReceiptReader = Annotated[Principal, Depends(RoleGuard(Role.CUSTOMER, *STAFF_ROLES))]

router = APIRouter(tags=["receipts"])


def describe_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


@router.get("/receipts/{receipt_id}/pdf", responses=describe_file("application/pdf"))
async def get_receipt_pdf(context: AppContext, reader: ReceiptReader, receipt_id: UUID) -> Response:
    await context.rate_limiter.enforce_limit(PDF_LIMIT, reader.id)
    receipt = await service.get_receipt(context, reader, receipt_id)
    return Response(
        await asyncio.to_thread(render_receipt, receipt),
        media_type="application/pdf",
        headers=create_download_headers(receipt.filename),
    )


@router.get("/admin/receipts/export", responses=describe_file("text/csv"))
async def export_receipts(
    context: AppContext,
    admin: CurrentAdmin,
    first_day: Annotated[date, Query(alias="from")],
    last_day: Annotated[date, Query(alias="to")],
) -> StreamingResponse:
    """Export the documents issued between two days in Paris time, both included."""
    if not MIN_DAY <= first_day <= last_day <= MAX_DAY:
        raise InvalidInputError(
            f"from {first_day} and to {last_day} must be in order, from {MIN_DAY} to {MAX_DAY}",
            {"from" if first_day < MIN_DAY else "to": FieldErrorCode.INVALID},
        )
    async with context.begin_transaction() as session:
        record_staff_action(
            session, admin.id, "export_receipts", None, first_day=first_day, last_day=last_day
        )
    return StreamingResponse(
        stream_receipts_csv(context, first_day, last_day),
        media_type="text/csv",
        headers=create_download_headers(f"cabriole-recus-{first_day}-{last_day}.csv"),
    )
