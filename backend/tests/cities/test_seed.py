from itertools import combinations

import pytest
from shapely import Point
from shapely.geometry import shape
from sqlalchemy import delete, func, select, update

from cabriole.cities.models import City, Tariff
from cabriole.cities.seed import get_city_id, read_seed_file, seed_cities
from cabriole.core.enums import OrderType

SEED = read_seed_file()
ZONES = {feature.properties.name: shape(feature.geometry.model_dump()) for feature in SEED.features}


async def count_rows(session):
    return [await session.scalar(select(func.count()).select_from(row)) for row in (City, Tariff)]


def test_each_id_derives_from_the_name():
    assert [feature.id for feature in SEED.features] == [get_city_id(name) for name in ZONES]


def test_each_zone_is_a_valid_polygon_around_its_center():
    for feature in SEED.features:
        zone, center = ZONES[feature.properties.name], feature.properties.center
        assert zone.is_valid
        assert zone.contains(Point(center.lon, center.lat))


def test_no_two_zones_intersect():
    assert not any(first.intersects(second) for first, second in combinations(ZONES.values(), 2))


@pytest.mark.parametrize("grid_name", SEED.tariff_grids)
def test_each_order_type_has_a_base_fare_to_charge_on_cancellation(grid_name):
    assert all(SEED.tariff_grids[grid_name][order_type].base_cents for order_type in OrderType)


@pytest.mark.parametrize("grid_name", SEED.tariff_grids)
def test_vat_is_reduced_for_rides_and_escorts_only(grid_name):
    rates = {key: value.vat_basis_points for key, value in SEED.tariff_grids[grid_name].items()}

    assert rates == {"ride": 1000, "child": 1000, "delivery": 2000, "pickup": 2000, "tour": 2000}


async def test_seeding_again_leaves_33_cities_with_five_tariffs_each(context):
    async with context.begin_transaction() as session:
        await seed_cities(session)

        assert await count_rows(session) == [33, 165]


async def test_seeding_again_keeps_edits(context):
    async with context.begin_transaction() as session:
        await session.execute(update(City).values(active=False))
        await session.execute(update(Tariff).values(base_cents=999))

        await seed_cities(session)

        assert set(await session.scalars(select(City.active))) == {False}
        assert set(await session.scalars(select(Tariff.base_cents))) == {999}


async def test_seeding_adds_a_city_that_is_new_in_the_file(context):
    async with context.begin_transaction() as session:
        await session.execute(delete(Tariff).where(Tariff.city_id == get_city_id("Caen")))
        await session.execute(delete(City).where(City.name == "Caen"))

        await seed_cities(session)

        assert await count_rows(session) == [33, 165]
