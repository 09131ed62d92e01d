"""Answers as Addok does, from the bundled address list."""

import re
from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.geocoder import GeocodedAddress
from dev.geo.geocoder import FakeGeocoder, find_nearest

MAX_QUERY_LENGTH = 200
NUMBER_AND_INITIAL = re.compile(r"^\d+ \w")

router = APIRouter()


def build_feature(address: GeocodedAddress, **properties: int) -> dict[str, Any]:
    # The national address base capitalises the street's type: "12 Place Bellecour".
    name = NUMBER_AND_INITIAL.sub(lambda match: match[0].upper(), address.name)
    postcode, city = address.locality.split(" ", 1)
    lat, lon = address.coordinates
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [lon, lat]},
        "properties": {
            "label": f"{name} {address.locality}",
            "name": name,
            "postcode": postcode,
            "city": city,
            **properties,
        },
    }


def create_collection(features: list[dict[str, Any]]) -> JSONResponse:
    return JSONResponse({"type": "FeatureCollection", "version": "draft", "features": features})


@router.get("/search")
async def search_addresses(
    q: str = "", limit: int = 5, lat: float | None = None, lon: float | None = None
) -> JSONResponse:
    if not q:
        return JSONResponse({"title": "Missing parameter"}, 400)
    if len(q) > MAX_QUERY_LENGTH:
        return JSONResponse({"title": f"Query too long, {len(q)} chars"}, 413)
    near = Coordinates(lat, lon) if lat and lon else None
    addresses = await FakeGeocoder().search_addresses(q, near, limit)
    return create_collection([build_feature(address) for address in addresses])


@router.get("/reverse")
async def reverse_geocode(lat: float, lon: float) -> JSONResponse:
    address, distance_m = find_nearest(Coordinates(lat, lon))
    return create_collection([build_feature(address, distance=int(distance_m))])
