from collections.abc import Sequence

import polyline

from cabriole.adapters.coordinates import Coordinates, calculate_distance_m
from cabriole.adapters.router import Route

# Streets are about 30% longer than the straight line.
DETOUR_FACTOR = 1.3
# 13.7 km/h, stops included.
SECONDS_PER_KM = 262.5


def calculate_route(origin: Coordinates, destination: Coordinates) -> Route:
    distance_m = int(round(calculate_distance_m(origin, destination) * DETOUR_FACTOR, -1))
    return Route(
        distance_m=distance_m,
        duration_s=round(distance_m * SECONDS_PER_KM / 1000),
        geometry=polyline.encode([origin, destination]),
    )


class StraightLineRouter:
    async def get_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        return calculate_route(origin, destination)

    async def get_travel_times(
        self, origins: Sequence[Coordinates], destination: Coordinates
    ) -> list[int | None]:
        return [calculate_route(origin, destination).duration_s for origin in origins]
