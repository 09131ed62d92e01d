"""SQL expressions over a driver's last position."""

from datetime import datetime, timedelta
from math import cos, radians

from sqlalchemy import ColumnElement, func

from cabriole.adapters.coordinates import Coordinates
from cabriole.drivers.models import Driver

MAX_DISPATCH_POSITION_AGE = timedelta(minutes=2)


def has_recent_position(now: datetime) -> ColumnElement[bool]:
    return Driver.last_fix_at > now - MAX_DISPATCH_POSITION_AGE


def rank_by_distance(point: Coordinates) -> ColumnElement[float | None]:
    """Sort like the straight-line distance to `point`; a city is small enough to be flat."""
    lon_scale = cos(radians(point.lat))
    lat_term = func.pow(Driver.last_lat - point.lat, 2)
    lon_term = func.pow((Driver.last_lon - point.lon) * lon_scale, 2)
    return lat_term + lon_term
