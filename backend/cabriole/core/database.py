from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from pydantic_core import from_json, to_json
from sqlalchemy import CursorResult, DateTime, Enum, Executable, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session

CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 10


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        url = make_url(database_url).set(drivername="postgresql+asyncpg")
        options = {
            "pool_size": pool_size,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_S,
            # Parameters hold phones and positions, which must stay out of error logs.
            "hide_parameters": True,
            "json_serializer": lambda value: to_json(value).decode(),
            "json_deserializer": from_json,
            "connect_args": {"timeout": CONNECT_TIMEOUT_S},
        }
        self.engine = create_async_engine(url, **options)
        self.autocommit_engine = create_async_engine(
            url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True, **options
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    async def execute(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> CursorResult[Any]:
        """Run one atomic statement in one round trip, without BEGIN and COMMIT."""

        def execute_statement(_session: Session) -> CursorResult[Any]:
            with self.autocommit_engine.sync_engine.connect() as connection:
                return connection.execute(statement, parameters)

        # One greenlet, still on the event loop. AsyncConnection would use three and a task to
        # connect, execute and close, which costs a quarter more CPU per statement.
        return await AsyncSession().run_sync(execute_statement)

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
