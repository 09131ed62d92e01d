from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from cabriole.adapters.geocoder import Geocoder
from cabriole.adapters.payment_gateway import PaymentGateway
from cabriole.adapters.router import Router
from cabriole.core.database import Database
from cabriole.core.events import PENDING_EVENTS_KEY, EventBus
from cabriole.core.rate_limits import REDIS_TIMEOUT_S, RateLimiter
from cabriole.core.settings import Settings


@dataclass(frozen=True)
class Adapters:
    payment_gateway: PaymentGateway
    geocoder: Geocoder
    router: Router


class Context:
    """What services need from their process. Its connections belong to one event loop."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.database = Database(settings.database_url, settings.database_pool_size)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )
        self.events = EventBus(self.redis, settings.redis_prefix)
        self.rate_limiter = RateLimiter(settings.redis_url, settings.redis_prefix)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, then publish its queued events; roll back on an exception."""
        async with self.database.create_session.begin() as session:
            yield session
        if events := session.info.get(PENDING_EVENTS_KEY):
            await self.events.publish_events(events)

    async def close(self) -> None:
        await self.database.close()
        await self.redis.aclose()


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
