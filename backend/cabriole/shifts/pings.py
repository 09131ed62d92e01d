"""The most frequently called route: one statement and at most one publish for each ping."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, insert, or_, select, update
from sqlalchemy.orm import aliased

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.events import PositionEvent, get_user_topic
from cabriole.drivers.models import Driver, LocationPing
from cabriole.orders.errors import DriverOffDutyError
from cabriole.orders.estimates import LEG_COLUMNS, describe_position
from cabriole.orders.models import Order
from cabriole.shifts.errors import PingInFutureError
from cabriole.shifts.schemas import Ping, PingReply

MAX_CLOCK_SKEW = timedelta(minutes=1)
ACTIVE_PING_INTERVAL_S = 5
IDLE_PING_INTERVAL_S = 30


def build_ping_statement() -> Select[*tuple[Any, ...]]:
    """Move the driver unless the ping is older than the last, log it, and read their orders."""
    is_own_row = (Driver.id == bindparam("pinging_driver_id")) & Driver.on_duty
    at = bindparam("ping_at", type_=Driver.last_fix_at.type)
    moved_driver = (
        update(Driver)
        .where(is_own_row, or_(Driver.last_fix_at.is_(None), Driver.last_fix_at <= at))
        .values(last_lat=bindparam("ping_lat"), last_lon=bindparam("ping_lon"), last_fix_at=at)
        .returning(Driver.id, Driver.last_lat, Driver.last_lon, Driver.last_fix_at)
        .cte("moved_driver")
    )
    logged_ping = (
        insert(LocationPing)
        .from_select(
            ["driver_id", "lat", "lon", "at", "order_id"],
            select(moved_driver, Order.id).outerjoin(
                Order, (Order.driver_id == moved_driver.c.id) & Order.is_active
            ),
        )
        .cte("logged_ping")
    )
    offered_order = aliased(Order)
    return (
        select(
            exists(moved_driver.select()).label("has_moved"),
            Order.id.label("order_id"),
            Order.customer_id,
            *LEG_COLUMNS,
            offered_order.id.label("offered_order_id"),
            offered_order.offer_expires_at,
        )
        .select_from(Driver)
        .outerjoin(Order, (Order.driver_id == Driver.id) & Order.is_active)
        .outerjoin(offered_order, offered_order.offered_driver_id == Driver.id)
        .where(is_own_row)
        .add_cte(logged_ping)
    )


RECORD_PING = build_ping_statement()


async def record_ping(context: Context, driver_id: UUID, ping: Ping) -> PingReply:
    now = get_current_time()
    if ping.at > now + MAX_CLOCK_SKEW:
        raise PingInFutureError(f"at is more than {MAX_CLOCK_SKEW} ahead of the server's clock")
    result = await context.database.execute(
        RECORD_PING,
        {
            "pinging_driver_id": driver_id,
            "ping_lat": ping.lat,
            "ping_lon": ping.lon,
            "ping_at": ping.at,
        },
    )
    row = result.one_or_none()
    if row is None:
        raise DriverOffDutyError("Pings are refused while off duty")

    if row.has_moved and row.order_id is not None:
        position = describe_position(row, ping.coordinates, ping.at, now)
        event = PositionEvent(order_id=row.order_id, driver_id=driver_id, position=position)
        await context.events.publish_event(get_user_topic(row.customer_id), event)
    return PingReply(
        next_ping_in_s=ACTIVE_PING_INTERVAL_S if row.order_id else IDLE_PING_INTERVAL_S,
        active_order_id=row.order_id,
        active_order_state=row.state,
        offered_order_id=row.offered_order_id,
        offer_expires_at=row.offer_expires_at,
    )
