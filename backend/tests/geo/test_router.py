from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from cabriole.adapters.geocoder import GeocodingError
from cabriole.cities.seed import get_city_id
from cabriole.geo.router import GEOCODING_LIMIT
from dev.geo.addresses import CHECK_PICKUP, OUTSIDE_PLACE

BELLECOUR = {"lat": CHECK_PICKUP.lat, "lon": CHECK_PICKUP.lon}
AIRPORT = {"lat": OUTSIDE_PLACE.lat, "lon": OUTSIDE_PLACE.lon}
EXPECTED_RESULT = {
    **BELLECOUR,
    "address": "12 place Bellecour",
    "locality": "69002 Lyon",
    "cityId": str(get_city_id("Lyon")),
    "isInServiceArea": True,
}
REQUEST_PATHS = ["/geo/search?q=gare", "/geo/reverse?lat=45.75&lon=4.83"]


async def search_addresses(account, query, **parameters):
    return (await account.client.get("/geo/search", params={"q": query, **parameters})).json()


async def test_result_has_a_short_address_a_locality_and_its_city(customer):
    assert await search_addresses(customer, "bellecour") == [EXPECTED_RESULT]


async def test_position_biases_the_search(customer):
    results = await search_addresses(customer, "gare", **BELLECOUR)

    assert results[0]["address"] == "Gare Saint-Paul"


async def test_city_biases_the_search(customer):
    results = await search_addresses(customer, "gare", cityId=get_city_id("Brest"))

    assert results[0]["address"] == "Gare de Brest"


async def test_result_outside_every_zone_is_last_and_marked_even_when_nearest(customer):
    results = await search_addresses(customer, "aeroport", **AIRPORT)

    assert [result["isInServiceArea"] for result in results] == [True, False, False]


async def test_relevant_result_outside_the_zone_is_not_displaced_by_other_cities(customer):
    results = await search_addresses(customer, "gare", **BELLECOUR)

    assert "Gare de Vénissieux" in [result["address"] for result in results]


async def test_identical_matches_are_listed_once(customer, adapters, monkeypatch):
    duplicates = await adapters.geocoder.search_addresses("bellecour", None, 1) * 2
    monkeypatch.setattr(adapters.geocoder, "search_addresses", AsyncMock(return_value=duplicates))

    assert await search_addresses(customer, "bellecour") == [EXPECTED_RESULT]


async def test_no_match_is_an_empty_list(customer):
    assert await search_addresses(customer, "zzzqqq") == []


@pytest.mark.parametrize(("query", "expected_code"), [(" ", "required"), ("a" * 201, "too_long")])
async def test_invalid_query_is_a_field_error(customer, query, expected_code):
    assert (await search_addresses(customer, query))["fields"] == {"q": expected_code}


async def test_unknown_city_is_not_found(customer):
    assert (await search_addresses(customer, "gare", cityId=uuid4()))["code"] == "not_found"


async def test_reverse_returns_the_nearest_address(customer):
    response = await customer.client.get("/geo/reverse", params=BELLECOUR)

    assert response.json() == {"result": EXPECTED_RESULT}


async def test_reverse_returns_null_when_no_address_is_near(customer):
    assert (await customer.client.get("/geo/reverse?lat=43&lon=7")).json() == {"result": None}


@pytest.mark.parametrize("latitude", ["91", "nan", "north"])
async def test_reverse_refuses_an_invalid_latitude(customer, latitude):
    response = await customer.client.get("/geo/reverse", params={"lat": latitude, "lon": 4})

    assert list(response.json()["fields"]) == ["lat"]


@pytest.mark.parametrize("path", REQUEST_PATHS)
async def test_geocoder_failure_is_an_error(customer, adapters, monkeypatch, path):
    for name in ("search_addresses", "find_nearest_address"):
        monkeypatch.setattr(adapters.geocoder, name, AsyncMock(side_effect=GeocodingError))

    response = await customer.client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "geocoding_unavailable")


@pytest.mark.parametrize("path", REQUEST_PATHS)
async def test_rate_limit_applies_per_account(customer, create_account, context, path):
    other_customer = await create_account("customer")
    for _ in range(GEOCODING_LIMIT.allowance.amount):
        await context.rate_limiter.enforce_limit(GEOCODING_LIMIT, customer.id)

    assert (await customer.client.get(path)).status_code == 429
    assert (await other_customer.client.get(path)).status_code == 200
