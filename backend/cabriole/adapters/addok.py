"""The Geocoder on Addok's HTTP API, loaded with France's national address base."""

import re
import unicodedata

from pydantic import BaseModel, ConfigDict

from cabriole.adapters.coordinates import Coordinates, calculate_distance_m
from cabriole.adapters.geocoder import (
    MAX_REVERSE_DISTANCE_M,
    MIN_QUERY_LENGTH,
    GeocodedAddress,
    GeocodingError,
)
from cabriole.adapters.json_client import JsonClient

TIMEOUT_S = 3.0
MAX_QUERY_LENGTH = 200
SEPARATORS = re.compile(r"[^\w'’-]+")
LEADING_PUNCTUATION = re.compile(r"^[\W_]+")
# The address base writes "12 Place Bellecour"; French usage is "12 place Bellecour".
STREET_TYPE_AFTER_NUMBER = re.compile(
    r"^\d+ ?[a-z]* (Allée|Avenue|Boulevard|Chemin|Cours|Impasse|Montée|Passage|Place|Promenade"
    r"|Quai|Route|Rue|Square)\b"
)


class Properties(BaseModel):
    # Addok returns each field with the type that it was imported with.
    model_config = ConfigDict(coerce_numbers_to_str=True)

    name: str
    postcode: str = ""
    city: str = ""


class PointGeometry(BaseModel):
    coordinates: tuple[float, float]


class Feature(BaseModel):
    geometry: PointGeometry
    properties: Properties


class FeatureCollection(BaseModel):
    features: list[Feature]


def clean_query(query: str) -> str:
    words = SEPARATORS.sub(" ", unicodedata.normalize("NFC", query))
    return LEADING_PUNCTUATION.sub("", words)[:MAX_QUERY_LENGTH].strip()


def convert_feature(feature: Feature) -> GeocodedAddress:
    lon, lat = feature.geometry.coordinates
    properties = feature.properties
    return GeocodedAddress(
        name=STREET_TYPE_AFTER_NUMBER.sub(lambda match: match[0].lower(), properties.name),
        locality=f"{properties.postcode} {properties.city}".strip(),
        coordinates=Coordinates(lat, lon),
    )


class AddokGeocoder:
    def __init__(self, base_url: str, timeout_s: float = TIMEOUT_S) -> None:
        self.client = JsonClient(base_url, timeout_s, GeocodingError)

    async def search_addresses(
        self, query: str, near: Coordinates | None, limit: int
    ) -> list[GeocodedAddress]:
        text = clean_query(query)
        if len(text) < MIN_QUERY_LENGTH:
            return []
        parameters = {"q": text, "limit": limit, **(near._asdict() if near else {})}
        reply = await self.client.get_reply("/search", parameters, FeatureCollection)
        return [convert_feature(feature) for feature in reply.features]

    async def find_nearest_address(self, position: Coordinates) -> GeocodedAddress | None:
        reply = await self.client.get_reply("/reverse", position._asdict(), FeatureCollection)
        if not reply.features:
            return None
        # Addok can return an address that is kilometres away.
        address = convert_feature(reply.features[0])
        is_near = calculate_distance_m(position, address.coordinates) <= MAX_REVERSE_DISTANCE_M
        return address if is_near else None

    async def aclose(self) -> None:
        await self.client.aclose()
