from typing import Annotated

import limits
from fastapi import APIRouter, Query

from cabriole.auth.dependencies import CurrentUser
from cabriole.core.context import AppContext
from cabriole.core.rate_limits import RateLimit
from cabriole.core.schemas import Point
from cabriole.geo.schemas import AddressQuery, AddressResult, ReverseGeocoding
from cabriole.geo.service import find_address_at, find_addresses

GEOCODING_LIMIT = RateLimit("geocoding", limits.parse("120/minute"))

router = APIRouter(prefix="/geo", tags=["geo"])


@router.get("/search")
async def search_addresses(
    context: AppContext, user: CurrentUser, query: Annotated[AddressQuery, Query()]
) -> list[AddressResult]:
    """No match is an empty list; a geocoder failure is 503 `geocoding_unavailable`."""
    await context.rate_limiter.enforce_limit(GEOCODING_LIMIT, user.id)
    return await find_addresses(context, query)


@router.get("/reverse")
async def reverse_geocode(
    context: AppContext, user: CurrentUser, position: Annotated[Point, Query()]
) -> ReverseGeocoding:
    await context.rate_limiter.enforce_limit(GEOCODING_LIMIT, user.id)
    return ReverseGeocoding(result=await find_address_at(context, position.coordinates))
