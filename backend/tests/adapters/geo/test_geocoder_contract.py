import unicodedata

import pytest

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.geocoder import GeocodedAddress
from dev.geo.geocoder import FakeGeocoder

BELLECOUR = GeocodedAddress("12 place Bellecour", "69002 Lyon", Coordinates(45.7578, 4.8320))
RENNES = Coordinates(48.1113, -1.6800)
OPEN_SEA = Coordinates(43.0, 7.0)


@pytest.fixture(params=["stand_in", "addok"])
def geocoder(request, addok_geocoder):
    return addok_geocoder if request.param == "addok" else FakeGeocoder()


@pytest.mark.parametrize(
    "query",
    ["12 place Bellecour", "  12, PLACE bellecour ", "12 place bellec", "« 12 place Bellecour »"],
)
async def test_search_returns_a_short_name_a_locality_and_coordinates(geocoder, query):
    assert (await geocoder.search_addresses(query, None, 5))[0] == BELLECOUR


@pytest.mark.parametrize(
    "query",
    [
        "parc de la tete d'or",
        "Tête d’Or parc",
        unicodedata.normalize("NFD", "Parc de la Tête d’Or"),
    ],
)
async def test_search_ignores_accents_apostrophes_and_word_order(geocoder, query):
    results = await geocoder.search_addresses(query, None, 5)

    assert "Parc de la Tête d’Or" in [result.name for result in results]


async def test_search_ranks_the_match_near_the_position_first(geocoder):
    results = await geocoder.search_addresses("gare", RENNES, 5)

    assert results[0].name == "Gare de Rennes"


async def test_search_returns_at_most_limit_results(geocoder):
    assert len(await geocoder.search_addresses("gare", None, 3)) == 3


@pytest.mark.parametrize("query", ["zzzqqqxxx", "", "ga", "?!…", "\x00\x00\x00", "z" * 300])
async def test_search_without_a_match_returns_nothing(geocoder, query):
    assert await geocoder.search_addresses(query, None, 5) == []


async def test_reverse_returns_the_nearest_address(geocoder):
    assert await geocoder.find_nearest_address(Coordinates(45.75781, 4.83201)) == BELLECOUR


async def test_reverse_returns_none_far_from_any_address(geocoder):
    assert await geocoder.find_nearest_address(OPEN_SEA) is None
