"""Automatic dispatch: one offer at a time, to the nearest available driver.

The open offer is stored on the order's row, and a unique index gives each driver at most one.
"""

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from cabriole.cities.models import City
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.events import get_user_topic
from cabriole.dispatch.errors import OfferUnavailableError
from cabriole.drivers.models import Driver
from cabriole.drivers.positions import has_recent_position, rank_by_distance
from cabriole.orders.assignments import IS_DRIVER_AVAILABLE, assign_driver
from cabriole.orders.batches import process_orders
from cabriole.orders.enums import AuthorizationStatus, TimelineEventKind
from cabriole.orders.lifecycle import (
    Cause,
    clear_offer,
    lock_order,
    mark_unanswered,
    transition_order,
)
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.schemas import OrderStatus
from cabriole.orders.states import OrderState, Trigger
from cabriole.orders.timeline import add_timeline_event, queue_shift_event

OFFER_DURATION = timedelta(seconds=30)
# A locked phone has no socket and learns of an offer from its next ping, up to 30 s later.
OFFER_DURATION_WITHOUT_SOCKET = timedelta(seconds=60)

OfferedOrder = aliased(Order)


def can_receive_offer(now: datetime) -> ColumnElement[bool]:
    """The condition on a joined Driver and Order."""
    return and_(
        Driver.city_id == Order.city_id,
        IS_DRIVER_AVAILABLE,
        has_recent_position(now),
        ~exists().where(OfferedOrder.offered_driver_id == Driver.id),
        func.array_position(Order.declined_driver_ids, Driver.id).is_(None),
    )


async def offer_order(context: Context, session: AsyncSession, order: Order) -> None:
    now = get_current_time()
    driver_id = await session.scalar(
        select(Driver.id)
        .join(Order, Order.id == order.id)
        .where(can_receive_offer(now))
        # A driver who let the offer time out is asked again only after all the others.
        .order_by(
            func.array_position(Order.unanswered_driver_ids, Driver.id).nulls_first(),
            rank_by_distance(order.pickup_coordinates),
        )
        .limit(1)
    )
    if driver_id is None:
        return
    has_socket = await context.events.has_subscriber(get_user_topic(driver_id))
    order.offered_driver_id = driver_id
    order.offered_at = now
    order.offer_expires_at = now + (OFFER_DURATION if has_socket else OFFER_DURATION_WITHOUT_SOCKET)
    add_timeline_event(session, order, TimelineEventKind.OFFER_SENT, driver_id=driver_id)
    queue_shift_event(session, driver_id)


async def expire_offer(session: AsyncSession, order: Order) -> None:
    driver_id = order.offered_driver_id
    if driver_id is not None:
        mark_unanswered(order, driver_id)
        add_timeline_event(session, order, TimelineEventKind.OFFER_EXPIRED, driver_id=driver_id)
        clear_offer(session, order)


async def dispatch_orders(context: Context) -> None:
    """Close the offers that can no longer be accepted, then make the next ones."""
    now = get_current_time()
    is_driver_available = exists().where(Driver.id == Order.offered_driver_id, IS_DRIVER_AVAILABLE)
    has_stale_offer = Order.offered_driver_id.is_not(None) & or_(
        Order.offer_expires_at <= now, ~is_driver_available
    )
    await process_orders(context, has_stale_offer, expire_offer)

    needs_offer = and_(
        IS_OPEN,
        Order.state == OrderState.REQUESTED,
        Order.dispatch_at <= now,
        Order.offered_driver_id.is_(None),
        Order.authorization_status == AuthorizationStatus.VALID,
        Order.city_id.in_(select(City.id).where(City.auto_dispatch)),
        exists().where(can_receive_offer(now)),
    )
    await process_orders(context, needs_offer, partial(offer_order, context))


def has_open_offer(order: Order, driver_id: UUID) -> bool:
    return (
        order.offered_driver_id == driver_id
        and order.offer_expires_at is not None
        and order.offer_expires_at > get_current_time()
    )


async def accept_offer(context: Context, driver_id: UUID, order_id: UUID) -> OrderStatus:
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        is_repeated = order.driver_id == driver_id and order.state is OrderState.DRIVER_EN_ROUTE
        if not is_repeated:
            if not has_open_offer(order, driver_id):
                raise OfferUnavailableError(f"Order {order_id} is not offered to this driver")
            cause = Cause(Trigger.OFFER, driver_id)
            await assign_driver(session, order, driver_id, cause)
            transition_order(session, order, OrderState.DRIVER_EN_ROUTE, cause)
    return OrderStatus.model_validate(order)


async def decline_offer(context: Context, driver_id: UUID, order_id: UUID) -> None:
    """Declining an offer that has already closed changes nothing."""
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        if order.offered_driver_id == driver_id:
            order.declined_driver_ids = [*order.declined_driver_ids, driver_id]
            add_timeline_event(
                session,
                order,
                TimelineEventKind.OFFER_DECLINED,
                actor_id=driver_id,
                driver_id=driver_id,
            )
            clear_offer(session, order)
