from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from cabriole.adapters.coordinates import Coordinates
from cabriole.auth.dependencies import Principal
from cabriole.cities.service import find_service_area
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import STAFF_ROLES, OrderType
from cabriole.core.errors import NotFoundError
from cabriole.core.events import DriverPosition
from cabriole.core.schemas import Point
from cabriole.drivers.models import Driver
from cabriole.drivers.positions import has_recent_position, rank_by_distance
from cabriole.orders.assignments import IS_DRIVER_AVAILABLE
from cabriole.orders.columns import OrderRow
from cabriole.orders.estimates import LEG_COLUMNS, describe_position, estimate_travel_time
from cabriole.orders.models import Order
from cabriole.tracking.schemas import NearbyVehicles

NEARBY_VEHICLE_COUNT = 8
# A thousandth of a degree is about 100 m.
COARSE_DECIMAL_PLACES = 3

POSITION_COLUMNS = (Driver.last_lat, Driver.last_lon, Driver.last_fix_at)
SELECT_POSITION = (
    select(*POSITION_COLUMNS, Order.customer_id, *LEG_COLUMNS)
    .select_from(Driver)
    .outerjoin(Order, (Order.driver_id == Driver.id) & Order.is_active)
    .where(Driver.id == bindparam("driver_id"))
)


def read_position(row: OrderRow, now: datetime) -> DriverPosition | None:
    if row.last_fix_at is None:
        return None
    return describe_position(row, Coordinates(row.last_lat, row.last_lon), row.last_fix_at, now)


async def get_driver_position(context: Context, user: Principal, driver_id: UUID) -> DriverPosition:
    row = (await context.database.execute(SELECT_POSITION, {"driver_id": driver_id})).one_or_none()
    is_visible = row is not None and (user.role in STAFF_ROLES or row.customer_id == user.id)
    position = read_position(row, get_current_time()) if row and is_visible else None
    if position is None:
        raise NotFoundError(f"Driver {driver_id} has no position visible to this user")
    return position


async def list_nearby_vehicles(context: Context, point: Coordinates) -> NearbyVehicles:
    area = await find_service_area(context, point, OrderType.RIDE)
    if area is None:
        return NearbyVehicles(vehicles=[], eta_s=None)
    result = await context.database.execute(
        select(Driver.last_lat, Driver.last_lon)
        .where(
            Driver.city_id == area.city_id,
            IS_DRIVER_AVAILABLE,
            has_recent_position(get_current_time()),
        )
        .order_by(rank_by_distance(point))
        .limit(NEARBY_VEHICLE_COUNT)
    )
    # The order and the estimate come from the rounded positions, or they would reveal the exact.
    positions = sorted(
        Coordinates(
            round(row.last_lat, COARSE_DECIMAL_PLACES), round(row.last_lon, COARSE_DECIMAL_PLACES)
        )
        for row in result
    )
    return NearbyVehicles(
        vehicles=[Point(lat=lat, lon=lon) for lat, lon in positions],
        eta_s=min((estimate_travel_time(position, point) for position in positions), default=None),
    )
