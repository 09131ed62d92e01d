"""Drivers as the console sees them."""

from math import inf
from uuid import UUID

import structlog
from sqlalchemy import select

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.router import RoutingError
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.drivers.models import Driver
from cabriole.drivers.positions import MAX_DISPATCH_POSITION_AGE, rank_by_distance
from cabriole.orders.assignments import IS_DRIVER_AVAILABLE
from cabriole.orders.estimates import estimate_travel_time
from cabriole.orders.models import Order
from cabriole.orders.queries import get_order_row
from cabriole.support.schemas import DriverCandidate, FleetDriver
from cabriole.users.models import User

logger = structlog.get_logger()

ROUTED_CANDIDATE_COUNT = 20

SELECT_DRIVERS = (
    select(
        Driver,
        User.first_name,
        User.last_name,
        User.phone,
        Order.id.label("active_order_id"),
        Order.order_reference.label("active_order_reference"),
    )
    .select_from(Driver)
    .join(User, User.id == Driver.id)
    .outerjoin(Order, (Order.driver_id == Driver.id) & Order.is_active)
    .where(User.is_active)
)


async def list_fleet_drivers(
    context: Context, city_id: UUID | None, is_on_duty_only: bool
) -> list[FleetDriver]:
    statement = SELECT_DRIVERS.order_by(Driver.on_duty.desc(), User.first_name, Driver.id)
    if city_id is not None:
        statement = statement.where(Driver.city_id == city_id)
    if is_on_duty_only:
        statement = statement.where(Driver.on_duty)
    rows = await context.database.execute(statement)
    # Validating a Row itself is much slower: it raises for each camelCase alias first.
    return [FleetDriver.model_validate(row._asdict()) for row in rows]


async def get_travel_times(
    context: Context, origins: list[Coordinates], pickup: Coordinates
) -> list[int]:
    """Route the first origins, and estimate the rest and whatever the router cannot answer."""
    travel_times = [estimate_travel_time(origin, pickup) for origin in origins]
    if not origins:
        return travel_times
    try:
        routed_times = await context.adapters.router.get_travel_times(
            origins[:ROUTED_CANDIDATE_COUNT], pickup
        )
    except RoutingError:
        logger.warning("travel_times_estimated")
        return travel_times
    for index, routed_time in enumerate(routed_times):
        if routed_time is not None:
            travel_times[index] = routed_time
    return travel_times


def rank_candidate(driver: DriverCandidate) -> tuple[bool, float]:
    """A travel time from an old position is unreliable, so such a driver sorts after the others."""
    if driver.last_fix_at is None or driver.travel_time_s is None:
        return True, inf
    return get_current_time() - driver.last_fix_at > MAX_DISPATCH_POSITION_AGE, driver.travel_time_s


async def list_driver_candidates(context: Context, order_id: UUID) -> list[DriverCandidate]:
    """Return the drivers who can be assigned, by travel time, those without a position last."""
    order = await get_order_row(context, order_id)
    pickup = Coordinates(order.pickup_lat, order.pickup_lon)
    statement = SELECT_DRIVERS.where(
        Driver.city_id == order.city_id, Driver.id.is_distinct_from(order.driver_id)
    ).order_by(rank_by_distance(pickup).nulls_last(), User.first_name)
    if order.dispatch_at <= get_current_time():
        statement = statement.where(IS_DRIVER_AVAILABLE)
    drivers = (await context.database.execute(statement)).all()

    located_drivers = [driver for driver in drivers if driver.last_fix_at is not None]
    origins = [Coordinates(driver.last_lat, driver.last_lon) for driver in located_drivers]
    travel_times = await get_travel_times(context, origins, pickup)
    times_by_driver_id = {
        driver.id: travel_time
        for driver, travel_time in zip(located_drivers, travel_times, strict=True)
    }
    candidates = [
        DriverCandidate(**driver._asdict(), travel_time_s=times_by_driver_id.get(driver.id))
        for driver in drivers
    ]
    return sorted(candidates, key=rank_candidate)
