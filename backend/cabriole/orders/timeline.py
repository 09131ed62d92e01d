"""Recording what happened to an order, and telling those who watch it."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.events import (
    STAFF_TOPIC,
    OrderChangedEvent,
    ShiftChangedEvent,
    get_user_topic,
    queue_event,
)
from cabriole.notifications.messages import OrderSnapshot
from cabriole.orders.enums import TimelineEventKind
from cabriole.orders.models import Order, TimelineEvent


def add_timeline_event(
    session: AsyncSession, order: Order, kind: TimelineEventKind, **details: Any
) -> None:
    """`details` are further TimelineEvent columns."""
    session.add(
        TimelineEvent(
            order_id=order.id,
            kind=kind,
            state=order.state,
            total_cents=order.total_cents,
            **details,
        )
    )
    queue_event(session, STAFF_TOPIC, OrderChangedEvent(order_id=order.id))


def queue_shift_event(session: AsyncSession, driver_id: UUID | None) -> None:
    if driver_id is not None:
        queue_event(session, get_user_topic(driver_id), ShiftChangedEvent())


def queue_order_events(session: AsyncSession, order: Order) -> None:
    queue_event(session, get_user_topic(order.customer_id), OrderChangedEvent(order_id=order.id))
    queue_shift_event(session, order.driver_id)


def record_order_change(
    session: AsyncSession, order: Order, kind: TimelineEventKind, **details: Any
) -> None:
    """Record a change that makes what an operator has on screen out of date."""
    order.version += 1
    add_timeline_event(session, order, kind, **details)
    queue_order_events(session, order)


async def get_last_actor_id(session: AsyncSession, order: Order) -> UUID | None:
    """Return who moved the order to its current state."""
    return await session.scalar(
        select(TimelineEvent.actor_id)
        .where(
            TimelineEvent.order_id == order.id,
            TimelineEvent.kind == TimelineEventKind.STATE_CHANGED,
        )
        .order_by(TimelineEvent.id.desc())
        .limit(1)
    )


def create_snapshot(order: Order) -> OrderSnapshot:
    return OrderSnapshot.model_validate(order, from_attributes=True)
