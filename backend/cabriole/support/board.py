"""The order board's queues and search."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    bindparam,
    case,
    exists,
    false,
    func,
    or_,
    select,
    true,
    union,
)
from sqlalchemy.orm import aliased

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import OrderType
from cabriole.core.pagination import EPOCH, SortKey, paginate_statement, split_page
from cabriole.core.phones import parse_french_phone
from cabriole.core.schemas import Page
from cabriole.drivers.models import Driver
from cabriole.orders.columns import read_order_values
from cabriole.orders.enums import AuthorizationStatus, IncidentKind
from cabriole.orders.models import IS_CONFIRMED, IS_OPEN, Order
from cabriole.orders.queries import BASE_COLUMNS
from cabriole.orders.references import parse_reference
from cabriole.orders.rules import MAX_CODE_ATTEMPTS
from cabriole.orders.states import OrderState
from cabriole.support.schemas import AttentionReason, BoardCounts, BoardOrder, BoardQueue
from cabriole.users.models import User

POSITION_LOSS_THRESHOLD = timedelta(minutes=5)

IS_DUE = Order.dispatch_at <= bindparam("now")
HAS_INCIDENT = Order.incident_opened_at.is_not(None)
HAS_FAILED_HANDOVER = and_(
    Order.type == OrderType.CHILD, Order.incident_kind == IncidentKind.HANDOVER_FAILED
)
IS_PICKUP_CODE_PENDING = or_(Order.state == OrderState.ARRIVED, Order.type == OrderType.PICKUP)
HAS_LOCKED_CODE = or_(
    IS_PICKUP_CODE_PENDING & (Order.pickup_code_failure_count >= MAX_CODE_ATTEMPTS),
    Order.handover_code_failure_count >= MAX_CODE_ATTEMPTS,
)
SilentDriver = aliased(Driver)
HAS_LOST_POSITION = Order.is_active & exists().where(
    SilentDriver.id == Order.driver_id,
    SilentDriver.last_fix_at + POSITION_LOSS_THRESHOLD < bindparam("now"),
)
ATTENTION_REASON = case(
    (HAS_FAILED_HANDOVER, AttentionReason.HANDOVER_FAILED.value),
    (HAS_INCIDENT, AttentionReason.INCIDENT.value),
    (Order.ended_at.is_not(None), None),
    (HAS_LOCKED_CODE, AttentionReason.CODE_LOCKED.value),
    (
        Order.authorization_status == AuthorizationStatus.DECLINED,
        AttentionReason.PAYMENT_DECLINED.value,
    ),
    (HAS_LOST_POSITION, AttentionReason.POSITION_LOST.value),
    (IS_DUE & (Order.state == OrderState.REQUESTED), AttentionReason.UNASSIGNED.value),
).label("attention_reason")
# Failed child hand-overs sort first, then orders blocked in progress, then by `no_driver_at`.
ATTENTION_TIME = case(
    (HAS_FAILED_HANDOVER, EPOCH),
    else_=func.coalesce(Order.incident_opened_at, Order.no_driver_at, Order.dispatch_at),
)
IS_ON_BOARD = or_(IS_OPEN, HAS_INCIDENT)
QUEUE_CONDITIONS = {
    BoardQueue.ATTENTION: and_(IS_ON_BOARD, ATTENTION_REASON.is_not(None)),
    BoardQueue.IN_PROGRESS: and_(IS_OPEN, IS_DUE, Order.state != OrderState.REQUESTED),
    BoardQueue.UPCOMING: and_(IS_OPEN, ~IS_DUE),
    BoardQueue.PAST: Order.ended_at.is_not(None),
}
# Subqueries run for the page's rows only, whereas a join would precede the sort and read all users.
CUSTOMER_NAME = select(func.concat_ws(" ", User.first_name, User.last_name)).where(
    User.id == Order.customer_id
)
DRIVER_FIRST_NAME = select(User.first_name).where(User.id == Order.driver_id)
SELECT_BOARD_ORDERS = select(
    *BASE_COLUMNS,
    Order.city_id,
    Order.no_driver_at,
    ATTENTION_REASON,
    CUSTOMER_NAME.label("customer_name"),
    DRIVER_FIRST_NAME.label("driver_first_name"),
)
SELECT_COUNTS = select(
    *(
        func.count().filter(QUEUE_CONDITIONS[BoardQueue(name)]).label(name)
        for name in BoardCounts.model_fields
    )
).where(IS_ON_BOARD)


def match_city(city_id: UUID | None) -> ColumnElement[bool]:
    return true() if city_id is None else Order.city_id == city_id


def match_search(text: str) -> ColumnElement[bool]:
    """Match an order id, a reference or a phone number, however it was typed."""
    with suppress(ValueError):
        return Order.id == UUID(text)
    if phone := parse_french_phone(text):
        match = aliased(Order)
        return Order.id.in_(
            union(
                select(match.id)
                .join(User, User.id == match.customer_id)
                .where(User.phone == phone),
                select(match.id).where(match.recipient_phone == phone),
                select(match.id).where(match.meet_contact_phone == phone),
            )
        )
    if reference := parse_reference(text):
        return Order.order_reference == reference
    return false()


async def list_orders(
    context: Context,
    condition: ColumnElement[bool],
    sort_time: ColumnElement[datetime],
    *,
    is_descending: bool,
    cursor: str | None,
    limit: int,
) -> Page[BoardOrder]:
    statement = paginate_statement(
        SELECT_BOARD_ORDERS.add_columns(sort_time.label("sort_time")).where(condition),
        sort_time,
        Order.id,
        cursor=cursor,
        limit=limit,
        is_descending=is_descending,
    )
    rows = (await context.database.execute(statement, {"now": get_current_time()})).all()
    page, next_cursor = split_page(rows, limit, lambda row: SortKey(row.sort_time, row.id))
    items = [BoardOrder.model_validate(read_order_values(row)) for row in page]
    return Page(items=items, next_cursor=next_cursor)


async def list_queue(
    context: Context, queue: BoardQueue, city_id: UUID | None, cursor: str | None, limit: int
) -> Page[BoardOrder]:
    return await list_orders(
        context,
        QUEUE_CONDITIONS[queue] & match_city(city_id),
        ATTENTION_TIME if queue is BoardQueue.ATTENTION else Order.service_at.expression,
        is_descending=queue is BoardQueue.PAST,
        cursor=cursor,
        limit=limit,
    )


async def search_orders(
    context: Context, text: str, cursor: str | None, limit: int
) -> Page[BoardOrder]:
    return await list_orders(
        context,
        IS_CONFIRMED & match_search(text.strip()),
        Order.service_at.expression,
        is_descending=True,
        cursor=cursor,
        limit=limit,
    )


async def count_orders(context: Context, city_id: UUID | None) -> BoardCounts:
    result = await context.database.execute(
        SELECT_COUNTS.where(match_city(city_id)), {"now": get_current_time()}
    )
    return BoardCounts.model_validate(result.one())
