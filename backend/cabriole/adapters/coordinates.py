from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000


class Coordinates(NamedTuple):
    lat: float
    lon: float


def calculate_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance between `origin` and `destination`."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lon_term = sin(radians(destination.lon - origin.lon) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lon_term
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))
