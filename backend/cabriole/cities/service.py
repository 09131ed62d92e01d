"""Point-in-zone queries, shared by quotes and address search."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

import shapely
from sqlalchemy import Text, bindparam, cast, select

from cabriole.adapters.coordinates import Coordinates
from cabriole.cities.models import City, Tariff
from cabriole.core.context import Context
from cabriole.core.enums import OrderType
from cabriole.core.errors import NotFoundError
from cabriole.pricing.schemas import TariffRates

ZONE_CACHE_SIZE = 128

SELECT_ZONES = select(City.id, cast(City.zone, Text).label("geojson"))
SELECT_ACTIVE_ZONES = SELECT_ZONES.where(City.active)
SELECT_AREAS = (
    SELECT_ZONES.add_columns(*(getattr(Tariff, name) for name in TariffRates.model_fields))
    .join_from(City, Tariff)
    .where(Tariff.type == bindparam("order_type"))
)
SELECT_CITY_AREA = SELECT_AREAS.where(City.id == bindparam("city_id"))
SELECT_SERVICE_AREAS = SELECT_AREAS.where(
    City.active,
    City.min_lat <= bindparam("lat"),
    City.max_lat >= bindparam("lat"),
    City.min_lon <= bindparam("lon"),
    City.max_lon >= bindparam("lon"),
)
SELECT_CENTER = select(City.center_lat, City.center_lon).where(City.id == bindparam("city_id"))


@dataclass(frozen=True)
class CityZone:
    city_id: UUID
    geometry: shapely.Geometry

    def contains_point(self, point: Coordinates) -> bool:
        """A point on the boundary is inside."""
        return bool(shapely.intersects_xy(self.geometry, point.lon, point.lat))


@dataclass(frozen=True)
class ServiceArea(CityZone):
    rates: TariffRates


@lru_cache(maxsize=ZONE_CACHE_SIZE)
def load_geometry(geojson: str) -> shapely.Geometry:
    """The cache key is the zone's text, so a replaced zone needs no invalidation."""
    geometry = shapely.from_geojson(geojson)
    shapely.prepare(geometry)
    return geometry


def read_area(values: dict[str, Any]) -> ServiceArea:
    rates = TariffRates.model_validate(values)
    return ServiceArea(values["id"], load_geometry(values["geojson"]), rates)


async def get_city_area(context: Context, city_id: UUID, order_type: OrderType) -> ServiceArea:
    """Return the area even of a paused city, whose confirmed orders go on."""
    parameters = {"city_id": city_id, "order_type": order_type}
    return read_area((await context.database.execute(SELECT_CITY_AREA, parameters)).one()._asdict())


async def find_service_area(
    context: Context, pickup: Coordinates, order_type: OrderType
) -> ServiceArea | None:
    parameters = {"lat": pickup.lat, "lon": pickup.lon, "order_type": order_type}
    for row in await context.database.execute(SELECT_SERVICE_AREAS, parameters):
        area = read_area(row._asdict())
        if area.contains_point(pickup):
            return area
    return None


async def list_active_zones(context: Context) -> list[CityZone]:
    rows = await context.database.execute(SELECT_ACTIVE_ZONES)
    return [CityZone(row.id, load_geometry(row.geojson)) for row in rows]


async def get_city_center(context: Context, city_id: UUID) -> Coordinates:
    row = (await context.database.execute(SELECT_CENTER, {"city_id": city_id})).first()
    if row is None:
        raise NotFoundError(f"No city has id {city_id}")
    return Coordinates(row.center_lat, row.center_lon)
