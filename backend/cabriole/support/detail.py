from operator import attrgetter
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.orm import aliased

from cabriole.audit.models import StaffAction
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.orders.columns import read_incident, read_required_code
from cabriole.orders.enums import TimelineEventKind
from cabriole.orders.errors import create_order_not_found_error
from cabriole.orders.models import IS_CONFIRMED, Order, TimelineEvent
from cabriole.orders.queries import (
    BILL_COLUMNS,
    read_detail_values,
    read_driver,
    select_orders_with_driver,
)
from cabriole.payments.models import Refund
from cabriole.support.board import ATTENTION_REASON
from cabriole.support.edits import list_locked_fields
from cabriole.support.schemas import SupportOrder, TimelineEntry
from cabriole.users.models import User

Actor = aliased(User)
DriverUser = aliased(User)

SELECT_ORDER = select_orders_with_driver(Order, *BILL_COLUMNS, ATTENTION_REASON).where(
    Order.id == bindparam("order_id"), IS_CONFIRMED
)
SELECT_CUSTOMER = select(
    User.id,
    User.first_name,
    User.last_name,
    User.phone,
    User.deleted_at.is_not(None).label("is_deleted"),
).where(User.id == bindparam("customer_id"))
ACTOR_COLUMNS = (
    func.nullif(func.trim(Actor.first_name + " " + Actor.last_name), "").label("actor_name"),
    Actor.role.label("actor_role"),
)
SELECT_TIMELINE = (
    select(
        TimelineEvent,
        *ACTOR_COLUMNS,
        DriverUser.first_name.label("driver_first_name"),
    )
    .outerjoin(Actor, Actor.id == TimelineEvent.actor_id)
    .outerjoin(DriverUser, DriverUser.id == TimelineEvent.driver_id)
    .where(TimelineEvent.order_id == bindparam("order_id"))
    .order_by(TimelineEvent.id)
)


SELECT_PAYMENT_ACTIONS = (
    select(
        StaffAction.action.label("kind"),
        StaffAction.at,
        Order.state,
        func.coalesce(StaffAction.details["amount_cents"].as_integer(), Order.total_cents).label(
            "total_cents"
        ),
        func.coalesce(Refund.reason, StaffAction.details["reason"].as_string()).label("reason"),
        *ACTOR_COLUMNS,
    )
    .join(Order, Order.id == StaffAction.subject_id)
    .join(Actor, Actor.id == StaffAction.actor_id)
    .outerjoin(Refund, Refund.id == StaffAction.details["refund_id"].as_string().cast(Uuid))
    .where(Order.id == bindparam("order_id"), StaffAction.action.in_(list(TimelineEventKind)))
)


async def list_timeline(context: Context, order_id: UUID) -> list[TimelineEntry]:
    events = await context.database.execute(SELECT_TIMELINE, {"order_id": order_id})
    actions = await context.database.execute(SELECT_PAYMENT_ACTIONS, {"order_id": order_id})
    rows = sorted([*events, *actions], key=attrgetter("at"))
    return [
        TimelineEntry.model_validate({**row._asdict(), "id": index})
        for index, row in enumerate(rows)
    ]


async def get_support_order(context: Context, order_id: UUID) -> SupportOrder:
    now = get_current_time()
    result = await context.database.execute(SELECT_ORDER, {"order_id": order_id, "now": now})
    row = result.one_or_none()
    if row is None:
        raise create_order_not_found_error(order_id)
    customer = await context.database.execute(SELECT_CUSTOMER, {"customer_id": row.customer_id})
    return SupportOrder.model_validate(
        {
            **read_detail_values(row, now),
            "driver": read_driver(row),
            "customer": customer.one(),
            "incident": read_incident(row),
            "required_code": read_required_code(row),
            "locked_fields": list_locked_fields(row.state),
            "timeline": await list_timeline(context, order_id),
        }
    )
