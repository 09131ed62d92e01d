from dataclasses import dataclass
from typing import Protocol

from cabriole.adapters.coordinates import Coordinates

# Beyond this distance, an address would send the driver to another street.
MAX_REVERSE_DISTANCE_M = 150
MIN_QUERY_LENGTH = 3


@dataclass(frozen=True)
class GeocodedAddress:
    # "12 place Bellecour", or the name of a landmark.
    name: str
    # "69002 Lyon".
    locality: str
    coordinates: Coordinates


class GeocodingError(Exception):
    """The geocoder gave no usable reply. The message is logged, so it holds no query."""


class Geocoder(Protocol):
    async def search_addresses(
        self, query: str, near: Coordinates | None, limit: int
    ) -> list[GeocodedAddress]:
        """Return the best matches first; none if `query` is shorter than MIN_QUERY_LENGTH."""
        ...

    async def find_nearest_address(self, position: Coordinates) -> GeocodedAddress | None:
        """Return None when no address is within MAX_REVERSE_DISTANCE_M of `position`."""
        ...
