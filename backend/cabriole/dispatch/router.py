from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from cabriole.auth.dependencies import CurrentDriver
from cabriole.core.context import AppContext
from cabriole.dispatch import offers
from cabriole.orders.approach import route_approach
from cabriole.orders.schemas import OrderStatus

router = APIRouter(prefix="/driver/offers", tags=["driver"])


@router.post("/{order_id}/accept")
async def accept_offer(
    context: AppContext, driver: CurrentDriver, order_id: UUID, background_tasks: BackgroundTasks
) -> OrderStatus:
    status = await offers.accept_offer(context, driver.id, order_id)
    background_tasks.add_task(route_approach, context, order_id)
    return status


@router.post("/{order_id}/decline", status_code=204)
async def decline_offer(context: AppContext, driver: CurrentDriver, order_id: UUID) -> None:
    await offers.decline_offer(context, driver.id, order_id)
