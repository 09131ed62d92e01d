"""What happens to an order when one of its stored deadlines passes."""

from datetime import timedelta

from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.orders.assignments import activate_order, has_active_order, lock_driver
from cabriole.orders.batches import process_orders
from cabriole.orders.enums import AuthorizationStatus
from cabriole.orders.lifecycle import TIMER_CAUSE, expire_order, queue_order
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.states import OrderState
from cabriole.orders.timeline import queue_order_events

# Past this, an order whose authorization could not be checked stops holding its driver.
AUTHORIZATION_CHECK_TIMEOUT = timedelta(minutes=5)


async def activate_or_queue_order(session: AsyncSession, order: Order) -> None:
    driver = await lock_driver(session, order.driver_id) if order.driver_id else None
    is_available = driver and driver.on_duty and not await has_active_order(session, driver.id)
    if is_available and order.authorization_status is AuthorizationStatus.VALID:
        activate_order(order)
        queue_order_events(session, order)
    else:
        queue_order(session, order, TIMER_CAUSE)


async def activate_due_orders(context: Context) -> None:
    now = get_current_time()
    is_due = and_(
        IS_OPEN,
        Order.state == OrderState.ASSIGNED,
        ~Order.is_active,
        Order.dispatch_at <= now,
        or_(
            Order.authorization_status != AuthorizationStatus.UNVERIFIED,
            Order.dispatch_at <= now - AUTHORIZATION_CHECK_TIMEOUT,
        ),
    )
    await process_orders(context, is_due, activate_or_queue_order)


async def queue_unaccepted_order(session: AsyncSession, order: Order) -> None:
    queue_order(session, order, TIMER_CAUSE)


async def queue_unaccepted_orders(context: Context) -> None:
    is_overdue = IS_OPEN & (Order.accept_by <= get_current_time())
    await process_orders(context, is_overdue, queue_unaccepted_order)


async def expire_unassigned_orders(context: Context) -> None:
    is_overdue = IS_OPEN & (Order.no_driver_at <= get_current_time())
    await process_orders(context, is_overdue, expire_order)


async def apply_deadlines(context: Context) -> None:
    await activate_due_orders(context)
    await queue_unaccepted_orders(context)
    await expire_unassigned_orders(context)
