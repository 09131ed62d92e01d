"""Giving an order to a driver. Locks are taken in one order: the order's row, then the driver's."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from cabriole.core.clock import get_current_time
from cabriole.drivers.models import Driver
from cabriole.notifications.messages import DriverAssignedMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.errors import DriverBusyError, DriverNotEligibleError, DriverOffDutyError
from cabriole.orders.lifecycle import (
    Cause,
    check_transition,
    detach_driver,
    queue_order,
    transition_order,
)
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.rules import ACCEPT_TIMEOUT
from cabriole.orders.states import OrderState, Trigger
from cabriole.orders.timeline import create_snapshot, queue_shift_event
from cabriole.users.models import User

ActiveOrder = aliased(Order)
IS_DRIVER_AVAILABLE = Driver.on_duty & ~exists().where(
    ActiveOrder.driver_id == Driver.id, ActiveOrder.is_active
)


async def has_active_order(session: AsyncSession, driver_id: UUID) -> bool:
    order_exists = exists().where(Order.driver_id == driver_id, Order.is_active)
    return bool(await session.scalar(select(order_exists)))


async def lock_driver(session: AsyncSession, driver_id: UUID) -> Driver | None:
    """Return the driver, unless unknown or suspended."""
    return await session.scalar(
        select(Driver)
        .join(User, User.id == Driver.id)
        .where(Driver.id == driver_id, User.is_active)
        .with_for_update(of=Driver, key_share=True)
    )


async def check_availability(session: AsyncSession, driver: Driver) -> None:
    if await has_active_order(session, driver.id):
        raise DriverBusyError(f"Driver {driver.id} already has an active order")
    if not driver.on_duty:
        raise DriverOffDutyError(f"Driver {driver.id} is off duty")


def activate_order(order: Order) -> None:
    order.is_active = True
    order.accept_by = get_current_time() + ACCEPT_TIMEOUT


async def assign_driver(session: AsyncSession, order: Order, driver_id: UUID, cause: Cause) -> None:
    check_transition(order, OrderState.ASSIGNED, cause.trigger)
    driver = await lock_driver(session, driver_id)
    if driver is None or driver.city_id != order.city_id:
        raise DriverNotEligibleError(f"Driver {driver_id} does not work in the order's city")
    is_due = order.dispatch_at <= get_current_time()
    if is_due:
        await check_availability(session, driver)

    detach_driver(session, order, cause)
    order.driver_id = driver_id
    transition_order(session, order, OrderState.ASSIGNED, cause)
    if is_due:
        activate_order(order)
    await notify_user(
        session, order.customer_id, DriverAssignedMessage(order=create_snapshot(order))
    )


async def release_driver(session: AsyncSession, driver_id: UUID, actor_id: UUID) -> None:
    """Take a driver off duty and return their orders to the queue, unless one is under way."""
    lock_orders = (
        select(Order).where(Order.driver_id == driver_id, IS_OPEN).with_for_update(key_share=True)
    )
    await session.execute(lock_orders)
    await session.execute(
        update(Driver)
        .where(Driver.id == driver_id)
        .values(on_duty=False, last_lat=None, last_lon=None, last_fix_at=None)
    )
    # Read again: an assignment may have committed while the driver's lock was awaited.
    orders = await session.scalars(lock_orders)
    for order in orders.all():
        if order.state is OrderState.IN_PROGRESS:
            raise DriverBusyError(f"Driver {driver_id} has order {order.id} in progress")
        queue_order(session, order, Cause(Trigger.SUPPORT, actor_id))
    queue_shift_event(session, driver_id)
