"""Throw-away databases, and the fast reset between two tests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from secrets import token_hex

import asyncpg

from cabriole.cities.seed import seed_cities
from cabriole.core.database import Database
from cabriole.metadata import metadata
from dev.database import create_database, drop_database, replace_database_name
from dev.settings import DevSettings


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, empty database on the server of `DATABASE_URL`."""
    url = replace_database_name(DevSettings().database_url, f"cabriole_{token_hex(4)}_test")
    await create_database(url)
    try:
        yield url
    finally:
        await drop_database(url)


async def create_seeded_schema(database_url: str) -> None:
    database = Database(database_url, pool_size=1)
    async with database.engine.begin() as connection:
        await connection.run_sync(metadata.create_all)
    async with database.create_session.begin() as session:
        await seed_cities(session)
    await database.close()


async def snapshot_tables(connection: asyncpg.Connection) -> str:
    """Copy the current rows aside, and return the script that restores every table to them."""
    await connection.execute("CREATE SCHEMA snapshot")
    table_names = [table.name for table in metadata.tables.values()]
    # One statement checks foreign keys only at its end, so the order of tables does not matter.
    deletes = [f'delete_{name} AS (DELETE FROM "{name}")' for name in table_names]
    inserts = []
    for name in table_names:
        if await connection.fetchval(f'SELECT EXISTS (SELECT FROM "{name}")'):
            await connection.execute(f'CREATE TABLE snapshot."{name}" AS TABLE "{name}"')
            inserts.append(f'insert_{name} AS (INSERT INTO "{name}" TABLE snapshot."{name}")')
    return f"WITH {', '.join(deletes)} SELECT; WITH {', '.join(inserts)} SELECT"
