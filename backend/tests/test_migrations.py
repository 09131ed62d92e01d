import asyncio
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from alembic.config import Config

from tests.databases import create_temporary_database

ALEMBIC_PATH = Path(__file__).parents[1] / "alembic.ini"
# Unlike Alembic's own comparison, this also covers checks, index predicates and triggers.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     is_nullable, column_default, is_identity, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
    UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
"""


async def describe_schema(database_url):
    connection = await asyncpg.connect(database_url)
    rows = await connection.fetch(SCHEMA_QUERY)
    await connection.close()
    return {row[0] for row in rows if "alembic_version" not in row[0]}


async def run_alembic(alembic_command, database_url, revision):
    config = Config(ALEMBIC_PATH, attributes={"database_url": database_url})
    await asyncio.to_thread(alembic_command, config, revision)


@pytest.fixture
async def migrated_url():
    async with create_temporary_database() as database_url:
        await run_alembic(command.upgrade, database_url, "head")
        yield database_url


async def test_migrations_build_the_schema_of_the_models(settings, migrated_url):
    assert await describe_schema(migrated_url) == await describe_schema(settings.database_url)


async def test_downgrade_removes_the_whole_schema(migrated_url):
    await run_alembic(command.downgrade, migrated_url, "base")

    assert await describe_schema(migrated_url) == set()
