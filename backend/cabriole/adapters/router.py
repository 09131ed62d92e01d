from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from cabriole.adapters.coordinates import Coordinates


@dataclass(frozen=True)
class Route:
    distance_m: int
    duration_s: int
    # An encoded polyline of precision 5.
    geometry: str


class RoutingError(Exception):
    """The router gave no usable reply. The message is logged, so it holds no coordinates."""


class NoRouteError(RoutingError):
    """The router replied that no road joins the points; a retry gives the same reply."""


class Router(Protocol):
    async def get_route(self, origin: Coordinates, destination: Coordinates) -> Route: ...

    async def get_travel_times(
        self, origins: Sequence[Coordinates], destination: Coordinates
    ) -> list[int | None]:
        """Return the seconds from each of `origins` to `destination`, None where unreachable."""
        ...
