import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from cabriole.core.database import Database
from cabriole.metadata import metadata


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    database = Database(database_url, pool_size=1)
    try:
        async with database.engine.begin() as connection:
            await connection.run_sync(apply_migrations)
    finally:
        await database.close()


# Callers of Alembic's Python API pass the address as an attribute.
asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
