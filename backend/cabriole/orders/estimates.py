"""Arrival estimates that need no router call: straight-line distance times the leg's pace."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row

from cabriole.adapters.coordinates import Coordinates, calculate_distance_m
from cabriole.core.events import DriverPosition
from cabriole.orders.models import Order
from cabriole.orders.states import OrderState

# 13 km/h on streets that are 1.3 times longer than the straight line.
DEFAULT_PACE_S_PER_M = 0.36
# A short leg around a one-way block would otherwise inflate every later estimate.
MAX_PACE_S_PER_M = 1.5
POSITION_DELAY_THRESHOLD = timedelta(seconds=60)

LEG_COLUMNS = (
    Order.state,
    Order.pickup_lat,
    Order.pickup_lon,
    Order.dropoff_lat,
    Order.dropoff_lon,
    Order.pace_s_per_m,
)


def calculate_pace(origin: Coordinates, destination: Coordinates, duration_s: int) -> float:
    return min(MAX_PACE_S_PER_M, duration_s / max(1.0, calculate_distance_m(origin, destination)))


def estimate_travel_time(
    origin: Coordinates, destination: Coordinates, pace_s_per_m: float | None = None
) -> int:
    return round(calculate_distance_m(origin, destination) * (pace_s_per_m or DEFAULT_PACE_S_PER_M))


def get_leg_destination(leg: Row[*tuple[Any, ...]]) -> Coordinates | None:
    if leg.state in (OrderState.ASSIGNED, OrderState.DRIVER_EN_ROUTE):
        return Coordinates(leg.pickup_lat, leg.pickup_lon)
    if leg.state is OrderState.IN_PROGRESS and leg.dropoff_lat is not None:
        return Coordinates(leg.dropoff_lat, leg.dropoff_lon)
    return None


def describe_position(
    leg: Row[*tuple[Any, ...]], position: Coordinates, at: datetime, now: datetime
) -> DriverPosition:
    """`leg` holds LEG_COLUMNS. A delayed position gets no estimate."""
    destination = get_leg_destination(leg)
    eta_s = None
    if destination is not None and now - at <= POSITION_DELAY_THRESHOLD:
        eta_s = estimate_travel_time(position, destination, leg.pace_s_per_m)
    return DriverPosition(lat=position.lat, lon=position.lon, at=at, eta_s=eta_s, server_time=now)
