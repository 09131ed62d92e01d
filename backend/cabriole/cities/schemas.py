from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from cabriole.core.enums import OrderType
from cabriole.core.schemas import ApiModel, Point
from cabriole.pricing.schemas import TariffRates

MAX_ZONE_FILE_LENGTH = 800_000

# Each position is [longitude, latitude].
Ring = list[list[float]]


class PolygonZone(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[Ring]


class MultiPolygonZone(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Ring]]


Zone = PolygonZone | MultiPolygonZone


class CitySummary(ApiModel):
    id: UUID
    name: str
    center: Point
    zone: Zone
    active: bool


class StaffCity(CitySummary):
    auto_dispatch: bool


class CityTariff(TariffRates):
    type: OrderType


class CityDetail(StaffCity):
    tariffs: list[CityTariff]


class DispatchUpdate(ApiModel):
    auto_dispatch: bool


class CityUpdate(ApiModel):
    active: bool


class ZoneFile(ApiModel):
    content: Annotated[
        str,
        StringConstraints(max_length=MAX_ZONE_FILE_LENGTH),
        Field(description="The text of a GeoJSON file, in WGS 84"),
    ]


class ZonePreview(ApiModel):
    zone: Zone
    area_km2: float
    current_area_km2: float
    vertex_count: int
    contains_center: bool
