"""The production stack is shared by the tests of a module, because it is slow to start."""

import pytest

from dev.production.accounts import create_first_admin
from dev.production.client import open_api_client
from dev.production.data_stores import run_redis
from dev.production.stack import run_production_stack
from tests.databases import create_temporary_database


@pytest.fixture(scope="module")
async def private_redis(tmp_path_factory):
    async with run_redis(tmp_path_factory.mktemp("redis")) as process_and_url:
        yield process_and_url


@pytest.fixture(scope="module")
async def stack(tmp_path_factory, private_redis):
    directory = tmp_path_factory.mktemp("production")
    _, redis_url = private_redis
    async with (
        create_temporary_database() as database_url,
        run_production_stack(directory, database_url, redis_url) as stack,
    ):
        yield stack


@pytest.fixture(scope="module")
async def anonymous_client(stack):
    async with open_api_client(stack.api_url) as client:
        yield client


@pytest.fixture(scope="module")
async def admin(stack, anonymous_client):
    return await create_first_admin(stack, anonymous_client)
