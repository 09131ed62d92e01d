from collections import Counter

import pytest

from cabriole.cities.seed import get_city_id
from cabriole.cities.service import list_active_zones
from dev.geo.addresses import ADDRESSES, CHECK_DROPOFF, CHECK_PICKUP
from dev.geo.geocoder import FakeGeocoder
from dev.geo.router import StraightLineRouter

MIN_ADDRESS_COUNTS = {get_city_id(name): 60 for name in ("Paris", "Lyon", "Nice")}


async def test_check_pair_is_3200_m_and_840_s_apart():
    route = await StraightLineRouter().get_route(
        CHECK_PICKUP.coordinates, CHECK_DROPOFF.coordinates
    )

    assert (route.distance_m, route.duration_s) == (3200, 840)


async def test_each_zone_holds_enough_addresses(context):
    for zone in await list_active_zones(context):
        address_count = sum(zone.contains_point(address.coordinates) for address in ADDRESSES)
        assert address_count >= MIN_ADDRESS_COUNTS.get(zone.city_id, 4), zone.city_id


def test_names_are_unique():
    counts = Counter(address.name for address in ADDRESSES)

    assert [name for name, count in counts.items() if count > 1] == []


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("TETE DOR", "Parc de la Tête d’Or"),
        ("sacre coeur", "Basilique du Sacré-Cœur"),
        ("gare de la part dieu", "Gare Part-Dieu"),
        ("gare st lazare", "Gare Saint-Lazare"),
        ("gare de lyon", "Gare de Lyon"),
        ("lyon bellecour 12", "12 place Bellecour"),
    ],
)
async def test_search_accepts_queries_as_people_type_them(query, expected_name):
    assert (await FakeGeocoder().search_addresses(query, None, 1))[0].name == expected_name
