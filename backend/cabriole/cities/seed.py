from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.cities.models import City, Tariff
from cabriole.cities.schemas import Zone
from cabriole.core.enums import OrderType
from cabriole.core.schemas import ApiModel, Point
from cabriole.pricing.schemas import TariffRates

SEED_PATH = Path(__file__).with_name("cities.geojson")
CITY_ID_NAMESPACE = UUID("6f1d0c52-8a0e-4b57-9d3c-2f6a41c7b9e4")


class SeedProperties(ApiModel):
    name: str
    center: Point
    tariff_grid: str


class SeedFeature(ApiModel):
    id: UUID
    properties: SeedProperties
    geometry: Zone


class SeedFile(ApiModel):
    tariff_grids: dict[str, dict[OrderType, TariffRates]]
    features: list[SeedFeature]


def get_city_id(name: str) -> UUID:
    """Return the id of a seeded city, which is the same in every database and in the app."""
    return uuid5(CITY_ID_NAMESPACE, name)


def read_seed_file() -> SeedFile:
    return SeedFile.model_validate_json(SEED_PATH.read_bytes())


async def seed_cities(session: AsyncSession) -> None:
    """Insert the missing cities with their tariffs; existing ones keep an admin's edits."""
    seed = read_seed_file()
    existing_ids = set(await session.scalars(select(City.id)))
    features = [feature for feature in seed.features if feature.id not in existing_ids]
    session.add_all(
        City(
            id=feature.id,
            name=feature.properties.name,
            center_lat=feature.properties.center.lat,
            center_lon=feature.properties.center.lon,
            zone=feature.geometry.model_dump(),
        )
        for feature in features
    )
    await session.flush()
    session.add_all(
        Tariff(city_id=feature.id, type=order_type, **rates.model_dump(by_alias=False))
        for feature in features
        for order_type, rates in seed.tariff_grids[feature.properties.tariff_grid].items()
    )
    await session.flush()
