"""Lets a browser test pass one row's time limit at once, while the limits keep their values."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import Update, update

from cabriole.core.clock import get_current_time
from cabriole.core.context import AppContext, Context
from cabriole.core.errors import NotFoundError
from cabriole.core.schemas import ApiModel
from cabriole.drivers.models import Driver
from cabriole.orders.models import Order
from cabriole.orders.rules import ABSENCE_DELAY, CONTACT_RETENTION
from cabriole.payments.models import Bill
from cabriole.quotes.models import StoredQuote

MARGIN = timedelta(seconds=1)

router = APIRouter(prefix="/dev")


class OrderDeadline(StrEnum):
    NO_DRIVER = "no_driver"
    DISPATCH = "dispatch"
    OFFER = "offer"
    ACCEPTANCE = "acceptance"
    ARRIVAL = "arrival"
    COMPLETION = "completion"


# The column behind each deadline, and how long after its value the deadline passes.
DEADLINE_COLUMNS = {
    OrderDeadline.NO_DRIVER: (Order.no_driver_at, timedelta()),
    OrderDeadline.DISPATCH: (Order.dispatch_at, timedelta()),
    OrderDeadline.OFFER: (Order.offer_expires_at, timedelta()),
    OrderDeadline.ACCEPTANCE: (Order.accept_by, timedelta()),
    OrderDeadline.ARRIVAL: (Order.arrived_at, ABSENCE_DELAY),
    OrderDeadline.COMPLETION: (Order.ended_at, CONTACT_RETENTION),
}


class OrderBackdating(ApiModel):
    deadline: OrderDeadline


class PositionBackdating(ApiModel):
    seconds: int = Field(ge=1, le=86_400)


async def update_row(context: Context, statement: Update, error_message: str) -> None:
    if (await context.database.execute(statement)).rowcount == 0:
        raise NotFoundError(error_message)


@router.post("/orders/{order_id}/backdate", status_code=204)
async def backdate_order(context: AppContext, order_id: UUID, body: OrderBackdating) -> None:
    column, delay = DEADLINE_COLUMNS[body.deadline]
    statement = (
        update(Order)
        .where(Order.id == order_id, column.is_not(None))
        .values({column: get_current_time() - delay - MARGIN})
    )
    await update_row(context, statement, f"Order {order_id} has no {body.deadline} deadline")


@router.post("/quotes/{quote_id}/backdate", status_code=204)
async def backdate_quote(context: AppContext, quote_id: UUID) -> None:
    statement = (
        update(StoredQuote)
        .where(StoredQuote.id == quote_id)
        .values(expires_at=get_current_time() - MARGIN)
    )
    await update_row(context, statement, f"No quote has the id {quote_id}")


@router.post("/bills/{order_id}/backdate", status_code=204)
async def backdate_bill_retry(context: AppContext, order_id: UUID) -> None:
    due_at = get_current_time() - MARGIN
    statement = (
        update(Bill)
        .where(Bill.order_id == order_id, Bill.retry_at.is_not(None))
        .values(retry_at=due_at, due_at=due_at)
    )
    await update_row(context, statement, f"The bill of order {order_id} awaits no retry")


@router.post("/drivers/{driver_id}/backdate", status_code=204)
async def backdate_position(context: AppContext, driver_id: UUID, body: PositionBackdating) -> None:
    statement = (
        update(Driver)
        .where(Driver.id == driver_id, Driver.last_fix_at.is_not(None))
        .values(last_fix_at=get_current_time() - timedelta(seconds=body.seconds))
    )
    await update_row(context, statement, f"Driver {driver_id} has no position")
