from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentCustomer
from cabriole.core.context import AppContext
from cabriole.quotes import service
from cabriole.quotes.schemas import Quote, QuoteRequest

router = APIRouter(tags=["quotes"])


@router.post("/quotes", status_code=201)
async def create_quote(context: AppContext, customer: CurrentCustomer, body: QuoteRequest) -> Quote:
    return await service.create_quote(context, customer.id, body)
