from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.geocoder import GeocodedAddress, GeocodingError
from cabriole.cities.service import CityZone, get_city_center, list_active_zones
from cabriole.core.context import Context
from cabriole.geo.errors import GeocodingUnavailableError
from cabriole.geo.schemas import AddressQuery, AddressResult

logger = structlog.get_logger()

# The geocoder ignores zones, so more candidates are requested than are returned.
CANDIDATE_COUNT = 20
MAX_RESULT_COUNT = 8


@contextmanager
def convert_geocoding_error() -> Iterator[None]:
    try:
        yield
    except GeocodingError as error:
        logger.warning("geocoding_failed", reason=str(error))
        raise GeocodingUnavailableError("The geocoder is unavailable; retry the request") from error


def find_city_id(zones: list[CityZone], point: Coordinates) -> UUID | None:
    return next((zone.city_id for zone in zones if zone.contains_point(point)), None)


def build_result(address: GeocodedAddress, zones: list[CityZone]) -> AddressResult:
    city_id = find_city_id(zones, address.coordinates)
    return AddressResult(
        address=address.name,
        locality=address.locality,
        lat=address.coordinates.lat,
        lon=address.coordinates.lon,
        city_id=city_id,
        is_in_service_area=city_id is not None,
    )


def remove_duplicates(addresses: list[GeocodedAddress]) -> list[GeocodedAddress]:
    """Keep the best of the matches that read the same, such as the entrances of one park."""
    best_matches: dict[tuple[str, str], GeocodedAddress] = {}
    for address in addresses:
        best_matches.setdefault((address.name, address.locality), address)
    return list(best_matches.values())


async def get_search_bias(context: Context, query: AddressQuery) -> Coordinates | None:
    if query.lat is not None and query.lon is not None:
        return Coordinates(query.lat, query.lon)
    return await get_city_center(context, query.city_id) if query.city_id else None


async def find_addresses(context: Context, query: AddressQuery) -> list[AddressResult]:
    """Rank the local zone first, then other zones, then addresses outside every zone."""
    near = await get_search_bias(context, query)
    with convert_geocoding_error():
        addresses = await context.adapters.geocoder.search_addresses(query.q, near, CANDIDATE_COUNT)
    zones = await list_active_zones(context)
    local_city_id = query.city_id or (find_city_id(zones, near) if near else None)
    results = [build_result(address, zones) for address in remove_duplicates(addresses)]
    if local_city_id is not None:
        results.sort(key=lambda result: result.city_id != local_city_id)
    # Truncating first keeps a good match just outside the zone, which other cities would displace.
    return sorted(results[:MAX_RESULT_COUNT], key=lambda result: not result.is_in_service_area)


async def find_address_at(context: Context, position: Coordinates) -> AddressResult | None:
    with convert_geocoding_error():
        address = await context.adapters.geocoder.find_nearest_address(position)
    return build_result(address, await list_active_zones(context)) if address else None
