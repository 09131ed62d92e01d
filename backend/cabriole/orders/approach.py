from uuid import UUID

import structlog
from sqlalchemy import select

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.router import RoutingError
from cabriole.core.context import Context
from cabriole.drivers.models import Driver
from cabriole.orders.estimates import calculate_pace
from cabriole.orders.lifecycle import lock_order
from cabriole.orders.models import Order
from cabriole.orders.states import OrderState
from cabriole.orders.timeline import queue_order_events

logger = structlog.get_logger()


async def route_approach(context: Context, order_id: UUID) -> None:
    """Store the driver's route to the pickup. Without it, estimates use the default pace."""
    result = await context.database.execute(
        select(Order.pickup_lat, Order.pickup_lon, Driver.id, Driver.last_lat, Driver.last_lon)
        .join(Driver, Driver.id == Order.driver_id)
        .where(
            Order.id == order_id,
            Order.state == OrderState.DRIVER_EN_ROUTE,
            Order.approach_geometry.is_(None),
            Driver.last_fix_at.is_not(None),
        )
    )
    leg = result.one_or_none()
    if leg is None:
        return
    origin = Coordinates(leg.last_lat, leg.last_lon)
    pickup = Coordinates(leg.pickup_lat, leg.pickup_lon)
    try:
        route = await context.adapters.router.get_route(origin, pickup)
    except RoutingError:
        logger.warning("approach_routing_failed", order_id=str(order_id))
        return

    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        current_leg = (order.state, order.driver_id, order.pickup_coordinates)
        if current_leg == (OrderState.DRIVER_EN_ROUTE, leg.id, pickup):
            order.approach_geometry = route.geometry
            order.pace_s_per_m = calculate_pace(origin, pickup, route.duration_s)
            queue_order_events(session, order)
