"""Creates and drops development and test databases, and checks that their servers answer."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import make_url

DATABASE_NAME_SUFFIXES = ("_dev", "_test")
CONNECT_TIMEOUT_S = 5


class SetupError(Exception):
    """A fault of the developer's machine; the message is one line that includes the fix."""


def check_database_name(database_url: str) -> str:
    """Return the database's name, refusing any that might hold real data."""
    name = make_url(database_url).database or ""
    if not name.endswith(DATABASE_NAME_SUFFIXES):
        raise SetupError(
            f"Database {name!r} is refused: set DATABASE_URL to a name ending in _dev or _test."
        )
    return name


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    server_url = replace_database_name(database_url, "postgres")
    try:
        connection = await asyncpg.connect(server_url, timeout=CONNECT_TIMEOUT_S)
    except (OSError, asyncpg.PostgresError) as error:
        raise SetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({error}): "
            "start it, or set DATABASE_URL."
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = check_database_name(database_url)
    async with connect_to_server(database_url) as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {quote_identifier(name)}")


async def drop_database(database_url: str) -> None:
    name = check_database_name(database_url)
    async with connect_to_server(database_url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {quote_identifier(name)} WITH (FORCE)")


async def check_redis(redis_url: str) -> None:
    async with Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_S) as redis:
        try:
            await redis.ping()
        except RedisError as error:
            raise SetupError(
                f"Cannot connect to Redis ({error}): start it, or set REDIS_URL."
            ) from None


async def delete_redis_keys(redis: Redis, prefix: str) -> None:
    keys = [key async for key in redis.scan_iter(f"{prefix}:*", count=1000)]
    if keys:
        await redis.delete(*keys)
