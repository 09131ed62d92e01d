"""A customer's view of their own orders."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.core.schemas import Page
from cabriole.drivers.models import Driver
from cabriole.orders.columns import (
    OrderRow,
    Values,
    read_handover,
    read_handover_code,
    read_order_values,
    read_place,
)
from cabriole.orders.enums import AuthorizationStatus
from cabriole.orders.errors import create_order_not_found_error
from cabriole.orders.models import IS_CONFIRMED, IS_OPEN, Order
from cabriole.orders.rules import are_contacts_visible, calculate_cancellation_fee
from cabriole.orders.schemas import CustomerOrder, OrderPlace, OrderScope, OrderSummary
from cabriole.orders.states import OrderState, Trigger, is_transition_allowed
from cabriole.payments.models import UNPAID_STATUSES, Bill
from cabriole.users.models import User

RECENT_ADDRESS_COUNT = 8
RECENT_ORDER_COUNT = 30

PLACE_COLUMNS = (
    Order.pickup_address,
    Order.pickup_lat,
    Order.pickup_lon,
    Order.dropoff_address,
    Order.dropoff_lat,
    Order.dropoff_lon,
)
BASE_COLUMNS = (
    *PLACE_COLUMNS,
    Order.id,
    Order.order_reference,
    Order.type,
    Order.state,
    Order.scheduled_at,
    Order.tour_minutes,
    Order.service_at,
    Order.dispatch_at,
    Order.ended_at,
    Order.total_cents,
)
BILL_COLUMNS = (
    Bill.status.label("bill_status"),
    Bill.refunded_cents,
    Bill.failure_count.label("bill_failure_count"),
)
IS_OWN_ORDER = Order.customer_id == bindparam("customer_id")
SCOPE_CONDITIONS = {
    OrderScope.ALL: IS_CONFIRMED,
    OrderScope.UPCOMING: IS_OPEN,
    OrderScope.PAST: Order.ended_at.is_not(None),
}


def select_orders_with_driver(*columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *columns,
            Bill.charged_cents,
            User.first_name.label("driver_first_name"),
            User.phone.label("driver_phone"),
            Driver.vehicle_label,
        )
        .select_from(Order)
        .join(Bill, Bill.order_id == Order.id)
        .outerjoin(Driver, Driver.id == Order.driver_id)
        .outerjoin(User, User.id == Order.driver_id)
    )


SELECT_OWN_ORDERS = select_orders_with_driver(Order, *BILL_COLUMNS).where(
    IS_OWN_ORDER, IS_CONFIRMED
)
SELECT_OWN_ORDER = SELECT_OWN_ORDERS.where(Order.id == bindparam("order_id"))
SELECT_RECENT_PLACES = (
    select(*PLACE_COLUMNS)
    .where(IS_OWN_ORDER, IS_CONFIRMED)
    .order_by(Order.service_at.desc())
    .limit(RECENT_ORDER_COUNT)
)


@cache
def select_summaries(scope: OrderScope) -> Select[*tuple[Any, ...]]:
    return select_orders_with_driver(*BASE_COLUMNS, Order.pickup_code, Order.driver_id).where(
        IS_OWN_ORDER, SCOPE_CONDITIONS[scope]
    )


def read_driver(row: OrderRow) -> Values | None:
    if row.driver_id is None:
        return None
    return {
        "id": row.driver_id,
        "first_name": row.driver_first_name,
        "phone": row.driver_phone,
        "vehicle_label": row.vehicle_label,
    }


def read_summary_values(row: OrderRow, now: datetime) -> Values:
    values = read_order_values(row)
    is_driver_visible = are_contacts_visible(values["state"], values["ended_at"], now)
    values["driver"] = read_driver(row) if is_driver_visible else None
    return values


def read_cancellation_fee(row: OrderRow) -> int | None:
    trigger = Trigger.SUPPORT if row.incident_kind is None else Trigger.INCIDENT
    if not is_transition_allowed(row.state, OrderState.CANCELLED, trigger):
        charged_fee_cents: int | None = row.cancellation_fee_cents
        return charged_fee_cents
    return calculate_cancellation_fee(
        row.state, row.incident_kind, row.rates["base_cents"], row.total_cents
    )


def is_card_update_needed(row: OrderRow) -> bool:
    if row.ended_at is None:
        return row.authorization_status is AuthorizationStatus.DECLINED
    return row.bill_status in UNPAID_STATUSES and row.bill_failure_count > 0


def read_detail_values(row: OrderRow, now: datetime) -> Values:
    return {
        **read_summary_values(row, now),
        "handover_code": read_handover_code(row),
        "handover": read_handover(row),
        "cancellation_fee_cents": read_cancellation_fee(row),
        "needs_card_update": is_card_update_needed(row),
    }


async def get_order_row(context: Context, order_id: UUID) -> OrderRow:
    result = await context.database.execute(select(Order).where(Order.id == order_id, IS_CONFIRMED))
    row = result.one_or_none()
    if row is None:
        raise create_order_not_found_error(order_id)
    return row


async def get_customer_order(context: Context, customer_id: UUID, order_id: UUID) -> CustomerOrder:
    result = await context.database.execute(
        SELECT_OWN_ORDER, {"customer_id": customer_id, "order_id": order_id}
    )
    row = result.one_or_none()
    if row is None:
        raise create_order_not_found_error(order_id)
    return CustomerOrder.model_validate(read_detail_values(row, get_current_time()))


async def list_customer_orders(
    context: Context, customer_id: UUID, scope: OrderScope, cursor: str | None, limit: int
) -> Page[OrderSummary]:
    statement = paginate_statement(
        select_summaries(scope),
        Order.service_at,
        Order.id,
        cursor=cursor,
        limit=limit,
        is_descending=scope is not OrderScope.UPCOMING,
    )
    rows = (await context.database.execute(statement, {"customer_id": customer_id})).all()
    page, next_cursor = split_page(rows, limit, lambda row: SortKey(row.service_at, row.id))
    now = get_current_time()
    items = [read_summary_values(row, now) for row in page]
    return Page[OrderSummary].model_validate({"items": items, "next_cursor": next_cursor})


async def list_recent_addresses(context: Context, customer_id: UUID) -> list[OrderPlace]:
    result = await context.database.execute(SELECT_RECENT_PLACES, {"customer_id": customer_id})
    rows = [row._asdict() for row in result]
    places_by_address: dict[str, Values] = {}
    # Drop-offs come first: the list is mostly used to choose a destination.
    for name in ("dropoff", "pickup"):
        for place in filter(None, (read_place(values, name) for values in rows)):
            places_by_address.setdefault(place["address"], place)
    return [OrderPlace(**place) for place in places_by_address.values()][:RECENT_ADDRESS_COUNT]
