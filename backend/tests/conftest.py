"""Each pytest process has its own database, and each test its own Redis prefix."""

from contextlib import AsyncExitStack
from dataclasses import dataclass
from secrets import token_hex
from uuid import UUID

import asyncpg
import pytest
from httpx import ASGITransport, AsyncClient
from redis.asyncio import Redis
from sqlalchemy import select

from cabriole.app import create_app
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.notifications.models import OutboxEmail
from dev import accounts
from dev.adapters import create_dev_adapters
from dev.database import SetupError, check_redis, delete_redis_keys
from dev.routes import include_dev_routes
from dev.settings import DevSettings
from tests.databases import create_seeded_schema, create_temporary_database, snapshot_tables
from tests.servers import serve_app

API_URL = "http://api.example.com"
WEB_URL = "http://app.example.com"


@dataclass(frozen=True)
class Account:
    id: UUID
    role: Role
    email: str
    password: str
    first_name: str
    last_name: str
    phone: str
    token: str
    client: AsyncClient


@pytest.fixture(scope="session")
async def process_settings(tmp_path_factory):
    async with AsyncExitStack() as stack:
        try:
            database_url = await stack.enter_async_context(create_temporary_database())
            await check_redis(DevSettings().redis_url)
        except SetupError as error:
            pytest.exit(str(error), returncode=1)
        await create_seeded_schema(database_url)
        settings = DevSettings(
            database_url=database_url,
            redis_prefix=f"cabriole_test_{token_hex(4)}",
            api_url=API_URL,
            web_url=WEB_URL,
            cors_origins=[WEB_URL],
            gateway_directory=tmp_path_factory.mktemp("gateway"),
        )
        yield settings
        async with Redis.from_url(settings.redis_url) as redis:
            await delete_redis_keys(redis, settings.redis_prefix)


@pytest.fixture(scope="session")
async def reset_database(process_settings):
    connection = await asyncpg.connect(
        process_settings.database_url, server_settings={"synchronous_commit": "off"}
    )
    script = await snapshot_tables(connection)
    yield lambda: connection.execute(script)
    await connection.close()


@pytest.fixture
async def settings(process_settings, reset_database):
    """Settings whose database holds the seeded cities and nothing else."""
    await reset_database()
    for path in process_settings.gateway_directory.iterdir():
        path.unlink()
    redis_prefix = f"{process_settings.redis_prefix}:{token_hex(4)}"
    return process_settings.model_copy(update={"redis_prefix": redis_prefix})


@pytest.fixture
def adapters(settings):
    return create_dev_adapters(settings)


@pytest.fixture
def gateway(adapters):
    return adapters.payment_gateway


@pytest.fixture
async def context(settings, adapters):
    context = Context(settings, adapters)
    yield context
    await context.close()


@pytest.fixture(scope="session")
def process_app(process_settings):
    return include_dev_routes(create_app(process_settings, create_dev_adapters(process_settings)))


@pytest.fixture
def app(process_app, context):
    """Building the routes is slow, so one application serves each test's context in turn."""
    process_app.state.context = context
    return process_app


@pytest.fixture
def create_client(app):
    def create_client(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return AsyncClient(transport=ASGITransport(app), base_url=API_URL, headers=headers)

    return create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def create_account(context, create_client):
    async def create_account(role, city_name="Lyon", has_card=True, **fields):
        request = accounts.AccountRequest(
            role=role, city_name=city_name, has_card=has_card, **fields
        )
        account = await accounts.create_account(context, request)
        return Account(
            **account.model_dump(by_alias=False, exclude={"access_token"}),
            token=account.access_token,
            client=create_client(account.access_token),
        )

    return create_account


@pytest.fixture
async def customer(create_account):
    return await create_account("customer")


@pytest.fixture
async def admin(create_account):
    return await create_account("admin")


@pytest.fixture
def run_jobs(context):
    """Run each periodic job's function once, in the order given."""

    async def run_jobs(*job_functions):
        for job_function in job_functions:
            await job_function(context)

    return run_jobs


@pytest.fixture
def read_outbox(context):
    async def read_outbox():
        async with context.begin_transaction() as session:
            return list(await session.scalars(select(OutboxEmail)))

    return read_outbox


@pytest.fixture
async def server_url(settings, adapters):
    """The address of a listening API with its own context and lifespan, for WebSocket tests."""
    async with serve_app(include_dev_routes(create_app(settings, adapters))) as url:
        yield url
