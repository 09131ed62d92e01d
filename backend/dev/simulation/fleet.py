"""The simulated drivers of Paris, Lyon and Nice, and their accounts."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import dataclass

from httpx import AsyncClient, HTTPError
from sqlalchemy import select, update

from cabriole.auth.sessions import create_session_token
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.schemas import Place
from cabriole.drivers.models import Driver
from cabriole.orders.assignments import IS_DRIVER_AVAILABLE
from cabriole.users.models import User
from dev.accounts import AccountRequest
from dev.places import list_city_places
from dev.seed import seed_account
from dev.simulation.driver import STEP_INTERVAL_S, SimulatedDriver

EMAIL_PREFIX = "simulated."
FIRST_NAMES_BY_CITY = {
    "Paris": ("Yanis", "Manon", "Ousmane"),
    "Lyon": ("Sofia", "Mathis", "Nour"),
    "Nice": ("Enzo", "Chiara", "Bastien"),
}
# Takes every nth address by distance from the centre, which spreads the drivers out.
STATION_STRIDE = 8
SUPPORT_REQUEST = AccountRequest(
    role=Role.SUPPORT, email=f"{EMAIL_PREFIX}support@example.com", first_name="Simulation"
)


@dataclass(frozen=True)
class FleetMember:
    account: AccountRequest
    station: Place


def list_fleet_members() -> list[FleetMember]:
    return [
        FleetMember(
            AccountRequest(
                role=Role.DRIVER,
                city_name=city_name,
                email=f"{EMAIL_PREFIX}{first_name.lower()}@example.com",
                first_name=first_name,
                vehicle_label=f"Cabriole {number}",
            ),
            list_city_places(city_name)[number * STATION_STRIDE],
        )
        for city_name, first_names in FIRST_NAMES_BY_CITY.items()
        for number, first_name in enumerate(first_names, start=1)
    ]


async def create_client(context: Context, api_url: str, account: AccountRequest) -> AsyncClient:
    await seed_account(context, account)
    async with context.begin_transaction() as session:
        user_id = (await session.scalars(select(User.id).where(User.email == account.email))).one()
        token = await create_session_token(session, user_id)
    headers = {"Authorization": f"Bearer {token}"}
    return AsyncClient(base_url=api_url, headers=headers, trust_env=False)


async def run_driver(name: str, driver: SimulatedDriver) -> None:
    previous_failure = None
    while True:
        try:
            await driver.run_step()
            previous_failure = None
        except HTTPError as error:
            # Support may suspend the driver or take the order away; the next step starts afresh.
            failure = str(error).partition("\n")[0] or type(error).__name__
            if failure != previous_failure:
                print(f"Simulated driver {name}: {failure}", flush=True)
            previous_failure = failure
        await asyncio.sleep(STEP_INTERVAL_S)


async def run_fleet(context: Context, api_url: str) -> None:
    """Run every simulated driver until cancelled."""
    async with AsyncExitStack() as clients, asyncio.TaskGroup() as tasks:
        support_client = await create_client(context, api_url, SUPPORT_REQUEST)
        await clients.enter_async_context(support_client)
        for member in list_fleet_members():
            client = await create_client(context, api_url, member.account)
            await clients.enter_async_context(client)
            driver = SimulatedDriver(client, support_client, member.station)
            tasks.create_task(run_driver(str(member.account.first_name), driver))


async def take_fleet_off_duty(context: Context) -> None:
    """Keep the drivers of an earlier run from receiving offers that nobody would answer."""
    fleet_ids = select(User.id).where(User.email.startswith(EMAIL_PREFIX))
    await context.database.execute(
        update(Driver).where(Driver.id.in_(fleet_ids), IS_DRIVER_AVAILABLE).values(on_duty=False)
    )
