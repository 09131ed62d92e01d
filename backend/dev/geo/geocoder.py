import re
import unicodedata

from cabriole.adapters.coordinates import Coordinates, calculate_distance_m
from cabriole.adapters.geocoder import MAX_REVERSE_DISTANCE_M, MIN_QUERY_LENGTH, GeocodedAddress
from dev.geo.addresses import ADDRESSES

STOP_WORDS = frozenset({"d", "de", "des", "du", "l", "la", "le", "les"})
ABBREVIATIONS = {"av": "avenue", "bd": "boulevard", "st": "saint", "ste": "sainte"}


def split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("œ", "oe"))
    unaccented = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return re.findall(r"[a-z0-9]+", unaccented)


def list_index_words(text: str) -> set[str]:
    """Include the forms typed without an apostrophe, such as "dor" for "d’Or"."""
    return {*split_words(text), *split_words(text.replace("’", ""))}


def matches_all(terms: list[str], words: set[str]) -> bool:
    return all(
        ABBREVIATIONS.get(term) in words or any(word.startswith(term) for word in words)
        for term in terms
    )


SEARCH_INDEX = [
    (address, list_index_words(f"{address.name} {address.locality}")) for address in ADDRESSES
]


def find_nearest(position: Coordinates) -> tuple[GeocodedAddress, float]:
    """Return the nearest bundled address and its distance in metres."""
    nearest = min(ADDRESSES, key=lambda item: calculate_distance_m(position, item.coordinates))
    return nearest, calculate_distance_m(position, nearest.coordinates)


class FakeGeocoder:
    """Searches the bundled list; each word of the query must start a word of the address."""

    async def search_addresses(
        self, query: str, near: Coordinates | None, limit: int
    ) -> list[GeocodedAddress]:
        terms = [word for word in split_words(query) if word not in STOP_WORDS]
        if not terms or len(query.strip()) < MIN_QUERY_LENGTH:
            return []

        def rank_address(address: GeocodedAddress) -> tuple[bool, float]:
            distance_m = calculate_distance_m(near, address.coordinates) if near else 0
            return not matches_all(terms, list_index_words(address.name)), distance_m

        matches = [address for address, words in SEARCH_INDEX if matches_all(terms, words)]
        return sorted(matches, key=rank_address)[:limit]

    async def find_nearest_address(self, position: Coordinates) -> GeocodedAddress | None:
        address, distance_m = find_nearest(position)
        return address if distance_m <= MAX_REVERSE_DISTANCE_M else None
