"""The Router on OSRM's HTTP API; deploy/osrm holds the profile that its data is built with."""

import asyncio
from collections.abc import Sequence

from pydantic import BaseModel

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.json_client import JsonClient
from cabriole.adapters.router import NoRouteError, Route, RoutingError

TIMEOUT_S = 3.0
# Reaches a street from the middle of a park. Without a limit, OSRM snaps at any distance.
MAX_SNAP_DISTANCE_M = 500
# OSRM's default limit is 100 locations, and one is the destination.
MAX_TABLE_ORIGIN_COUNT = 99
NO_ROUTE_CODES = frozenset({"NoRoute", "NoSegment"})


class OsrmRoute(BaseModel):
    distance: float
    duration: float
    geometry: str


class RouteReply(BaseModel):
    code: str
    routes: list[OsrmRoute] = []


class Waypoint(BaseModel):
    # Metres from the requested point to the street that it was snapped to.
    distance: float


class TableReply(BaseModel):
    code: str
    durations: list[tuple[float | None]] = []
    sources: list[Waypoint] = []
    destinations: list[Waypoint] = []


def format_locations(points: Sequence[Coordinates]) -> str:
    return ";".join(f"{point.lon:.6f},{point.lat:.6f}" for point in points)


class OsrmRouter:
    def __init__(self, base_url: str, timeout_s: float = TIMEOUT_S) -> None:
        self.client = JsonClient(base_url, timeout_s, RoutingError)

    async def get_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        reply = await self.client.get_reply(
            f"/route/v1/bike/{format_locations([origin, destination])}",
            {"overview": "full", "radiuses": f"{MAX_SNAP_DISTANCE_M};{MAX_SNAP_DISTANCE_M}"},
            RouteReply,
        )
        if reply.code in NO_ROUTE_CODES:
            raise NoRouteError(f"OSRM /route replied {reply.code}")
        if not reply.routes:
            raise RoutingError(f"OSRM /route replied {reply.code} with no route")
        route = reply.routes[0]
        return Route(round(route.distance), round(route.duration), route.geometry)

    async def get_travel_times(
        self, origins: Sequence[Coordinates], destination: Coordinates
    ) -> list[int | None]:
        batches = await asyncio.gather(
            *(
                self.get_table(origins[start : start + MAX_TABLE_ORIGIN_COUNT], destination)
                for start in range(0, len(origins), MAX_TABLE_ORIGIN_COUNT)
            )
        )
        return [duration_s for batch in batches for duration_s in batch]

    async def get_table(
        self, origins: Sequence[Coordinates], destination: Coordinates
    ) -> list[int | None]:
        # With `radiuses`, one distant origin would fail the whole request, so the snap distances
        # are checked in the reply instead.
        reply = await self.client.get_reply(
            f"/table/v1/bike/{format_locations([*origins, destination])}",
            {"sources": ";".join(map(str, range(len(origins)))), "destinations": len(origins)},
            TableReply,
        )
        if not reply.destinations or not len(origins) == len(reply.sources) == len(reply.durations):
            raise RoutingError(f"OSRM /table replied {reply.code} without {len(origins)} rows")
        if reply.destinations[0].distance > MAX_SNAP_DISTANCE_M:
            return [None] * len(origins)
        return [
            None if duration is None or source.distance > MAX_SNAP_DISTANCE_M else round(duration)
            for (duration,), source in zip(reply.durations, reply.sources, strict=True)
        ]

    async def aclose(self) -> None:
        await self.client.aclose()
