from contextlib import aclosing

import pytest

from cabriole.adapters.addok import AddokGeocoder
from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.geocoder import GeocodingError
from cabriole.adapters.osrm import OsrmRouter
from cabriole.adapters.router import NoRouteError, RoutingError

ORIGIN = Coordinates(48.8660, 2.3555)
DESTINATION = Coordinates(48.8598, 2.3624)
OPEN_SEA = Coordinates(43.0, 7.0)

EACH_OPERATION = pytest.mark.parametrize(
    ("adapter_class", "method_name", "arguments", "error_class"),
    [
        (OsrmRouter, "get_route", (ORIGIN, DESTINATION), RoutingError),
        (OsrmRouter, "get_travel_times", ([ORIGIN], DESTINATION), RoutingError),
        (AddokGeocoder, "search_addresses", ("bellecour", ORIGIN, 5), GeocodingError),
        (AddokGeocoder, "find_nearest_address", (ORIGIN,), GeocodingError),
    ],
)


@EACH_OPERATION
async def test_slow_server_raises_the_typed_error(
    geo_server_url, set_fault, adapter_class, method_name, arguments, error_class
):
    await set_fault(delay_s=1)

    async with aclosing(adapter_class(geo_server_url, timeout_s=0.05)) as adapter:
        with pytest.raises(error_class, match="TimeoutError"):
            await getattr(adapter, method_name)(*arguments)


@EACH_OPERATION
async def test_server_error_raises_the_typed_error_without_request_data(
    geo_server_url, set_fault, adapter_class, method_name, arguments, error_class
):
    await set_fault(status=503)

    async with aclosing(adapter_class(geo_server_url)) as adapter:
        with pytest.raises(error_class, match=r"^Unexpected body with HTTP 503$"):
            await getattr(adapter, method_name)(*arguments)


@EACH_OPERATION
async def test_refused_connection_raises_the_typed_error(
    refusing_url, adapter_class, method_name, arguments, error_class
):
    async with aclosing(adapter_class(refusing_url)) as adapter:
        with pytest.raises(error_class):
            await getattr(adapter, method_name)(*arguments)


async def test_route_from_a_point_far_from_any_street_raises_no_route(osrm_router):
    with pytest.raises(NoRouteError):
        await osrm_router.get_route(OPEN_SEA, DESTINATION)


async def test_origin_far_from_any_street_leaves_the_other_travel_times(osrm_router):
    unreachable, reachable = await osrm_router.get_travel_times([OPEN_SEA, ORIGIN], DESTINATION)

    assert unreachable is None
    assert reachable > 0


async def test_destination_far_from_any_street_is_unreachable(osrm_router):
    assert await osrm_router.get_travel_times([ORIGIN], OPEN_SEA) == [None]
