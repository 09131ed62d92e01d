"""Answers as OSRM does, with the straight-line router's figures."""

from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from cabriole.adapters.coordinates import Coordinates
from dev.geo.geocoder import find_nearest
from dev.geo.router import calculate_route

MAX_TABLE_SIZE = 100
# Streets exist within this distance of a bundled address.
NETWORK_RADIUS_M = 5000

router = APIRouter()


def parse_locations(locations: str) -> list[Coordinates]:
    pairs = (location.split(",") for location in locations.split(";"))
    return [Coordinates(float(lat), float(lon)) for lon, lat in pairs]


def get_snap_distance_m(point: Coordinates) -> float:
    return max(0, find_nearest(point)[1] - NETWORK_RADIUS_M)


def build_waypoints(points: list[Coordinates]) -> list[dict[str, Any]]:
    return [
        {"name": "", "location": [point.lon, point.lat], "distance": get_snap_distance_m(point)}
        for point in points
    ]


def create_refusal(code: str, message: str) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, 400)


def exceeds_radiuses(points: list[Coordinates], radiuses: str | None) -> bool:
    return radiuses is not None and any(
        get_snap_distance_m(point) > float(radius)
        for point, radius in zip(points, radiuses.split(";"), strict=True)
    )


@router.get("/route/v1/{profile}/{locations}")
async def get_route(locations: str, radiuses: str | None = None) -> JSONResponse:
    points = parse_locations(locations)
    if exceeds_radiuses(points, radiuses):
        return create_refusal("NoSegment", "Could not find a matching segment for coordinate")
    route = calculate_route(*points)
    body = {
        "distance": float(route.distance_m),
        "duration": float(route.duration_s),
        "geometry": route.geometry,
    }
    return JSONResponse({"code": "Ok", "routes": [body], "waypoints": build_waypoints(points)})


@router.get("/table/v1/{profile}/{locations}")
async def get_table(
    locations: str, sources: str, destinations: str, radiuses: str | None = None
) -> JSONResponse:
    points = parse_locations(locations)
    if len(points) > MAX_TABLE_SIZE:
        return create_refusal("TooBig", "Too many table coordinates")
    if exceeds_radiuses(points, radiuses):
        return create_refusal("NoSegment", "Could not find a matching segment for coordinate")
    origins = [points[int(index)] for index in sources.split(";")]
    targets = [points[int(index)] for index in destinations.split(";")]
    return JSONResponse(
        {
            "code": "Ok",
            "durations": [
                [float(calculate_route(origin, target).duration_s) for target in targets]
                for origin in origins
            ],
            "sources": build_waypoints(origins),
            "destinations": build_waypoints(targets),
        }
    )
