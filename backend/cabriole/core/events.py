"""Events that reach the app's WebSocket through Redis pub/sub.

Apart from positions, an event only says what to fetch again, so that each role's HTTP schema
stays the one place that decides what that role may see.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

import structlog
from pydantic import Field, RootModel
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.schemas import ApiModel

logger = structlog.get_logger()

STAFF_TOPIC = "staff"
PENDING_EVENTS_KEY = "pending_events"


class ReadyEvent(ApiModel):
    """The socket is subscribed; anything published earlier may have been missed."""

    type: Literal["ready"] = "ready"


class OrderChangedEvent(ApiModel):
    type: Literal["order_changed"] = "order_changed"
    order_id: UUID


class ShiftChangedEvent(ApiModel):
    """The driver's duty, offer or orders changed."""

    type: Literal["shift_changed"] = "shift_changed"


class SessionRevokedEvent(ApiModel):
    """Some of the user's sessions ended; each of their sockets checks its token again."""

    type: Literal["session_revoked"] = "session_revoked"


class DriverPosition(ApiModel):
    lat: float
    lon: float
    at: datetime
    eta_s: int | None
    server_time: datetime


class PositionEvent(ApiModel):
    type: Literal["position"] = "position"
    order_id: UUID
    driver_id: UUID
    position: DriverPosition


Event = ReadyEvent | OrderChangedEvent | ShiftChangedEvent | SessionRevokedEvent | PositionEvent


class SocketEvent(RootModel[Annotated[Event, Field(discriminator="type")]]):
    """A message from the server on `/ws`."""


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def queue_event(session: AsyncSession, topic: str, event: Event) -> None:
    """Publish `event` once the session's `Context.begin_transaction` block has committed."""
    session.info.setdefault(PENDING_EVENTS_KEY, []).append((topic, event))


@contextmanager
def log_publish_failure() -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        logger.warning("publish_failed", error_type=type(error).__name__)


class EventBus:
    """Delivery is best effort: the app also polls, so a Redis outage fails no request."""

    def __init__(self, redis: Redis, prefix: str) -> None:
        self.redis = redis
        self.prefix = prefix

    def get_channel(self, topic: str) -> str:
        return f"{self.prefix}:events:{topic}"

    async def publish_event(self, topic: str, event: Event) -> None:
        with log_publish_failure():
            await self.redis.publish(self.get_channel(topic), event.model_dump_json())

    async def publish_events(self, events: Iterable[tuple[str, Event]]) -> None:
        """Send each distinct event once, in one round trip: every copy would cause a refetch."""
        messages = dict.fromkeys((topic, event.model_dump_json()) for topic, event in events)
        pipeline = self.redis.pipeline(transaction=False)
        for topic, message in messages:
            pipeline.publish(self.get_channel(topic), message)
        with log_publish_failure():
            await pipeline.execute()

    async def has_subscriber(self, topic: str) -> bool:
        try:
            [(_, subscriber_count)] = await self.redis.pubsub_numsub(self.get_channel(topic))
        except RedisError:
            return False
        return bool(subscriber_count)
