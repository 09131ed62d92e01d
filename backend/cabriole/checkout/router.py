from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentCustomer
from cabriole.checkout import service
from cabriole.checkout.schemas import OrderConfirmation
from cabriole.core.context import AppContext
from cabriole.orders.queries import get_customer_order
from cabriole.orders.schemas import CustomerOrder

router = APIRouter(tags=["orders"])


@router.post("/orders", status_code=201)
async def confirm_order(
    context: AppContext, customer: CurrentCustomer, body: OrderConfirmation
) -> CustomerOrder:
    """Authorize the card and request a driver. Confirming again returns the same order."""
    order_id = await service.confirm_order(context, customer.id, body.quote_id)
    return await get_customer_order(context, customer.id, order_id)
