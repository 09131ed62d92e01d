from sqlalchemy import update

from cabriole.adapters.coordinates import Coordinates
from cabriole.cities.models import City
from cabriole.cities.seed import get_city_id
from cabriole.cities.service import find_service_area
from cabriole.core.enums import OrderType
from cabriole.pricing.service import calculate_price
from dev.geo.addresses import CHECK_PICKUP, OUTSIDE_PLACE, get_place

PICKUP = CHECK_PICKUP.coordinates
LYON_BOUNDARY_VERTEX = Coordinates(45.7830, 4.7990)
LYON_BOUNDING_BOX_CORNER = Coordinates(45.7200, 4.9050)


async def test_lyon_ride_of_3200_m_and_840_s_costs_1110_cents(context):
    area = await find_service_area(context, PICKUP, OrderType.RIDE)

    assert calculate_price(area.rates, distance_m=3200, duration_s=840).total_cents == 1110


async def test_rates_are_those_of_the_order_type(context):
    area = await find_service_area(context, PICKUP, OrderType.TOUR)

    assert area.rates.tour_per30_cents == 2000


async def test_lyon_includes_villeurbanne(context):
    area = await find_service_area(context, get_place("Gratte-Ciel").coordinates, OrderType.RIDE)

    assert area.city_id == get_city_id("Lyon")


async def test_point_on_the_boundary_is_inside(context):
    assert await find_service_area(context, LYON_BOUNDARY_VERTEX, OrderType.RIDE) is not None


async def test_point_inside_the_bounding_box_only_is_outside(context):
    assert await find_service_area(context, LYON_BOUNDING_BOX_CORNER, OrderType.RIDE) is None


async def test_area_excludes_a_dropoff_outside_its_zone(context):
    area = await find_service_area(context, PICKUP, OrderType.RIDE)

    assert not area.contains_point(OUTSIDE_PLACE.coordinates)


async def test_paused_city_has_no_service_area(context):
    await context.database.execute(update(City).values(active=False))

    assert await find_service_area(context, PICKUP, OrderType.RIDE) is None
