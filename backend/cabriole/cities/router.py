from uuid import UUID

from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentAdmin, CurrentStaff
from cabriole.cities import administration
from cabriole.cities.schemas import (
    CityDetail,
    CitySummary,
    CityUpdate,
    DispatchUpdate,
    StaffCity,
    ZoneFile,
    ZonePreview,
)
from cabriole.core.context import AppContext
from cabriole.core.enums import OrderType
from cabriole.pricing.schemas import TariffRates

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def list_cities(context: AppContext) -> list[CitySummary]:
    async with context.begin_transaction() as session:
        return [
            CitySummary.model_validate(city) for city in await administration.fetch_cities(session)
        ]


@router.get("/support/cities")
async def list_staff_cities(context: AppContext, _staff: CurrentStaff) -> list[StaffCity]:
    async with context.begin_transaction() as session:
        return [
            StaffCity.model_validate(city) for city in await administration.fetch_cities(session)
        ]


@router.put("/support/cities/{city_id}/dispatch")
async def update_city_dispatch(
    context: AppContext, staff: CurrentStaff, city_id: UUID, body: DispatchUpdate
) -> StaffCity:
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        administration.set_auto_dispatch(session, staff.id, city, body.auto_dispatch)
        return StaffCity.model_validate(city)


@router.get("/admin/cities/{city_id}")
async def get_city(context: AppContext, _admin: CurrentAdmin, city_id: UUID) -> CityDetail:
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        return await administration.build_city_detail(session, city)


@router.patch("/admin/cities/{city_id}")
async def update_city(
    context: AppContext, admin: CurrentAdmin, city_id: UUID, body: CityUpdate
) -> CityDetail:
    """A paused city takes no new quote; its confirmed orders continue."""
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        administration.set_city_active(session, admin.id, city, body.active)
        return await administration.build_city_detail(session, city)


@router.put("/admin/cities/{city_id}/tariffs/{order_type}")
async def update_city_tariff(
    context: AppContext,
    admin: CurrentAdmin,
    city_id: UUID,
    order_type: OrderType,
    body: TariffRates,
) -> CityDetail:
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        await administration.set_tariff(session, admin.id, city, order_type, body)
        return await administration.build_city_detail(session, city)


@router.post("/admin/cities/{city_id}/zone/preview")
async def preview_city_zone(
    context: AppContext, _admin: CurrentAdmin, city_id: UUID, body: ZoneFile
) -> ZonePreview:
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        return await administration.build_zone_preview(session, city, body.content)


@router.put("/admin/cities/{city_id}/zone")
async def replace_city_zone(
    context: AppContext, admin: CurrentAdmin, city_id: UUID, body: ZoneFile
) -> CityDetail:
    async with context.begin_transaction() as session:
        city = await administration.get_city(session, city_id)
        await administration.set_zone(session, admin.id, city, body.content)
        return await administration.build_city_detail(session, city)
