"""Point-in-zone queries, shared by quotes and address search."""

from dataclasses import dataclass
from functools import lru_cache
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

SELECT_ACTIVE_ZONES = select(City.id, City.name, cast(City.zone, Text).label("geojson")).where(
    City.active
)
SELECT_SERVICE_AREAS = (
    SELECT_ACTIVE_ZONES.add_columns(*(getattr(Tariff, name) for name in TariffRates.model_fields))
    .join_from(City, Tariff)
    .where(
        Tariff.type == bindparam("order_type"),
        City.min_lat <= bindparam("lat"),
        City.max_lat >= bindparam("lat"),
        City.min_lon <= bindparam("lon"),
        City.max_lon >= bindparam("lon"),
    )
)
SELECT_CENTER = select(City.center_lat, City.center_lon).where(City.id == bindparam("city_id"))


@dataclass(frozen=True)
class CityZone:
    city_id: UUID
    city_name: str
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


async def find_service_area(
    context: Context, pickup: Coordinates, order_type: OrderType
) -> ServiceArea | None:
    parameters = {"lat": pickup.lat, "lon": pickup.lon, "order_type": order_type}
    for row in await context.database.execute(SELECT_SERVICE_AREAS, parameters):
        rates = TariffRates.model_validate(row._asdict())
        area = ServiceArea(row.id, row.name, load_geometry(row.geojson), rates)
        if area.contains_point(pickup):
            return area
    return None


async def list_active_zones(context: Context) -> list[CityZone]:
    rows = await context.database.execute(SELECT_ACTIVE_ZONES)
    return [CityZone(row.id, row.name, load_geometry(row.geojson)) for row in rows]


async def get_city_center(context: Context, city_id: UUID) -> Coordinates:
    row = (await context.database.execute(SELECT_CENTER, {"city_id": city_id})).first()
    if row is None:
        raise NotFoundError(f"No city has id {city_id}")
    return Coordinates(row.center_lat, row.center_lon)
