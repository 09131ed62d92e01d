"""Staff reads and changes of cities."""

import json
from uuid import UUID

import shapely
from shapely.geometry import shape
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.service import record_staff_action
from cabriole.cities.errors import OverlappingZoneError
from cabriole.cities.models import City, Tariff
from cabriole.cities.schemas import CityDetail, CityTariff, StaffCity, ZonePreview
from cabriole.cities.zones import calculate_area_km2, parse_zone
from cabriole.core.enums import OrderType
from cabriole.core.errors import NotFoundError
from cabriole.pricing.schemas import TariffRates


async def fetch_cities(session: AsyncSession) -> list[City]:
    return list(await session.scalars(select(City).order_by(City.name)))


async def get_city(session: AsyncSession, city_id: UUID) -> City:
    city = await session.get(City, city_id)
    if city is None:
        raise NotFoundError(f"No city has id {city_id}")
    return city


async def build_city_detail(session: AsyncSession, city: City) -> CityDetail:
    rows = await session.scalars(select(Tariff).where(Tariff.city_id == city.id))
    tariffs = {row.type: CityTariff.model_validate(row) for row in rows}
    return CityDetail(
        **dict(StaffCity.model_validate(city)),
        tariffs=[tariffs[order_type] for order_type in OrderType],
    )


def set_auto_dispatch(session: AsyncSession, actor_id: UUID, city: City, is_enabled: bool) -> None:
    city.auto_dispatch = is_enabled
    record_staff_action(session, actor_id, "set_auto_dispatch", city.id, is_enabled=is_enabled)


def set_city_active(session: AsyncSession, actor_id: UUID, city: City, is_active: bool) -> None:
    city.active = is_active
    record_staff_action(session, actor_id, "set_city_active", city.id, is_active=is_active)


async def set_tariff(
    session: AsyncSession, actor_id: UUID, city: City, order_type: OrderType, rates: TariffRates
) -> None:
    tariff = await session.get_one(Tariff, (city.id, order_type), with_for_update=True)
    previous = TariffRates.model_validate(tariff)
    for name, value in rates:
        setattr(tariff, name, value)
    record_staff_action(
        session, actor_id, "set_tariff", city.id, type=order_type, previous=previous, rates=rates
    )


async def check_no_overlap(session: AsyncSession, city: City, zone: shapely.Geometry) -> None:
    """A point in two zones would have two tariffs and two fleets."""
    other_cities = await session.execute(select(City.name, City.zone).where(City.id != city.id))
    for name, other_zone in other_cities:
        if shapely.intersects(zone, shape(other_zone)):
            raise OverlappingZoneError(f"The zone intersects the zone of {name}")


async def build_zone_preview(session: AsyncSession, city: City, content: str) -> ZonePreview:
    zone = parse_zone(content, city.center)
    await check_no_overlap(session, city, zone)
    return ZonePreview(
        zone=json.loads(shapely.to_geojson(zone)),
        area_km2=calculate_area_km2(zone),
        current_area_km2=calculate_area_km2(shape(city.zone)),
        vertex_count=int(shapely.get_num_coordinates(zone)),
        contains_center=bool(shapely.intersects_xy(zone, city.center_lon, city.center_lat)),
    )


async def set_zone(session: AsyncSession, actor_id: UUID, city: City, content: str) -> None:
    preview = await build_zone_preview(session, city, content)
    record_staff_action(session, actor_id, "set_zone", city.id, previous=city.zone)
    city.zone = preview.zone.model_dump()
