from typing import Annotated
from uuid import UUID

from cabriole.core.schemas import ApiModel, Latitude, Longitude, Point, limit_text

MAX_QUERY_LENGTH = 200


class AddressQuery(ApiModel):
    """`lat` and `lon`, or else the center of `cityId`, bias the ranking and filter nothing."""

    q: Annotated[str, limit_text(MAX_QUERY_LENGTH)]
    lat: Latitude | None = None
    lon: Longitude | None = None
    city_id: UUID | None = None


class AddressResult(Point):
    """`address` is the short name that an order stores; `locality` is the line shown below it."""

    address: str
    locality: str
    city_id: UUID | None
    is_in_service_area: bool


class ReverseGeocoding(ApiModel):
    """`result` is null when no address is near."""

    result: AddressResult | None
