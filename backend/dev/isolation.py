"""Keeps browser tests that share one server from affecting each other.

Automatic dispatch offers any order to any driver on duty in its city, so a test that relies on
it, or that edits a city, leases a city of its own.
"""

from random import sample
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.cities.models import City, Tariff
from cabriole.cities.seed import SeedFeature, read_seed_file
from cabriole.core.context import AppContext, Context
from cabriole.core.errors import ServiceUnavailableError
from cabriole.core.schemas import ApiModel, Place
from cabriole.drivers.models import Driver
from cabriole.orders.lifecycle import Cause, cancel_order
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.states import OrderState, Trigger
from dev.places import get_seeded_cities, list_city_places

# Tests use these cities without a lease, and simulated drivers work in them.
SHARED_CITY_NAMES = ("Paris", "Lyon", "Nice")
# Frees the city of a test run that was killed.
LEASE_DURATION_S = 600
CLEANUP_CAUSE = Cause(Trigger.SUPPORT, reason="Fin du test")

router = APIRouter(prefix="/dev")


class LeasedCity(ApiModel):
    id: UUID
    name: str
    pickup: Place
    dropoff: Place


def get_lease_key(context: Context, city_id: UUID) -> str:
    return f"{context.settings.redis_prefix}:dev:lease:{city_id}"


async def cancel_open_orders(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    statement = select(Order).where(IS_OPEN, condition).with_for_update(key_share=True)
    for order in (await session.scalars(statement)).all():
        # An order under way can only be cancelled through an incident; a clean-up skips that.
        order.state = OrderState.REQUESTED
        await cancel_order(session, order, CLEANUP_CAUSE, is_fee_waived=True)


async def restore_city(session: AsyncSession, feature: SeedFeature) -> None:
    await cancel_open_orders(session, Order.city_id == feature.id)
    await session.execute(update(Driver).where(Driver.city_id == feature.id).values(on_duty=False))
    city = await session.get_one(City, feature.id)
    city.zone = feature.geometry.model_dump()
    city.active = city.auto_dispatch = True
    for order_type, rates in read_seed_file().tariff_grids[feature.properties.tariff_grid].items():
        tariff = Tariff(city_id=feature.id, type=order_type, **rates.model_dump(by_alias=False))
        await session.merge(tariff)


@router.post("/cities/lease")
async def lease_city(context: AppContext) -> LeasedCity:
    """Reserve a city, with its seeded settings, no open order and no driver on duty."""
    cities = get_seeded_cities()
    names = [name for name in cities if name not in SHARED_CITY_NAMES]
    for name in sample(names, len(names)):
        key = get_lease_key(context, cities[name].id)
        if await context.redis.set(key, "", nx=True, ex=LEASE_DURATION_S):
            async with context.begin_transaction() as session:
                await restore_city(session, cities[name])
            pickup, *_, dropoff = list_city_places(name)
            return LeasedCity(id=cities[name].id, name=name, pickup=pickup, dropoff=dropoff)
    raise ServiceUnavailableError(f"All {len(names)} cities are leased")


@router.post("/cities/{city_id}/release", status_code=204)
async def release_city(context: AppContext, city_id: UUID) -> None:
    async with context.begin_transaction() as session:
        for feature in get_seeded_cities().values():
            if feature.id == city_id:
                await restore_city(session, feature)
    await context.redis.delete(get_lease_key(context, city_id))


@router.post("/accounts/{user_id}/release", status_code=204)
async def release_account(context: AppContext, user_id: UUID) -> None:
    """Cancel the user's open orders and take them off duty."""
    async with context.begin_transaction() as session:
        await cancel_open_orders(
            session, (Order.customer_id == user_id) | (Order.driver_id == user_id)
        )
        await session.execute(update(Driver).where(Driver.id == user_id).values(on_duty=False))
