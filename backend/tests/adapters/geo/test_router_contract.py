import polyline
import pytest

from cabriole.adapters.coordinates import Coordinates, calculate_distance_m
from dev.geo.router import StraightLineRouter

ORIGIN = Coordinates(48.8660, 2.3555)
MIDPOINT = Coordinates(48.8629, 2.3619)
DESTINATION = Coordinates(48.8598, 2.3624)


@pytest.fixture(params=["stand_in", "osrm"])
def router(request, osrm_router):
    return osrm_router if request.param == "osrm" else StraightLineRouter()


async def test_route_is_at_least_as_long_as_the_straight_line(router):
    route = await router.get_route(ORIGIN, DESTINATION)

    assert route.distance_m >= calculate_distance_m(ORIGIN, DESTINATION)


async def test_route_is_measured_in_whole_metres_and_seconds(router):
    route = await router.get_route(ORIGIN, DESTINATION)

    assert (type(route.distance_m), type(route.duration_s)) == (int, int)


async def test_route_has_the_average_speed_of_a_pedicab(router):
    route = await router.get_route(ORIGIN, DESTINATION)

    assert 10 <= route.distance_m / route.duration_s * 3.6 <= 15


async def test_geometry_runs_from_origin_to_destination(router):
    start, *_, end = polyline.decode((await router.get_route(ORIGIN, DESTINATION)).geometry)

    assert calculate_distance_m(Coordinates(*start), ORIGIN) < 100
    assert calculate_distance_m(Coordinates(*end), DESTINATION) < 100


async def test_travel_times_equal_route_durations_in_the_order_of_origins(router):
    routes = [await router.get_route(origin, DESTINATION) for origin in (ORIGIN, MIDPOINT)]

    durations = await router.get_travel_times([ORIGIN, MIDPOINT], DESTINATION)

    assert durations == pytest.approx([route.duration_s for route in routes], abs=1)


async def test_no_origins_give_no_travel_times(router):
    assert await router.get_travel_times([], DESTINATION) == []


async def test_travel_times_accept_more_origins_than_one_table_holds(router):
    durations = await router.get_travel_times([ORIGIN, MIDPOINT] * 125, DESTINATION)

    assert durations == durations[:2] * 125
