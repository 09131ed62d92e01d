from uuid import UUID

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import ForbiddenError
from cabriole.orders.assignments import has_active_order, lock_driver
from cabriole.orders.errors import DriverBusyError
from cabriole.orders.timeline import queue_shift_event
from cabriole.shifts.errors import PositionRequiredError
from cabriole.shifts.schemas import DutyChange


async def set_duty(context: Context, driver_id: UUID, change: DutyChange) -> None:
    if change.on_duty and (change.lat is None or change.lon is None):
        raise PositionRequiredError("lat and lon are required when onDuty is true")
    async with context.begin_transaction() as session:
        driver = await lock_driver(session, driver_id)
        if driver is None:
            raise ForbiddenError(f"Driver {driver_id} is suspended")
        if change.on_duty:
            driver.last_lat, driver.last_lon = change.lat, change.lon
            driver.last_fix_at = get_current_time()
        elif await has_active_order(session, driver_id):
            raise DriverBusyError("A driver cannot go off duty during an active order")
        else:
            driver.last_lat = driver.last_lon = driver.last_fix_at = None
        driver.on_duty = change.on_duty
        queue_shift_event(session, driver_id)
