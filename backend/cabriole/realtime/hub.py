"""Fans this process's one Redis subscription out to its open sockets."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from redis import RedisError

from cabriole.core.events import STAFF_TOPIC, EventBus, ReadyEvent

logger = structlog.get_logger()

READY_MESSAGE = ReadyEvent().model_dump_json()
MAX_QUEUED_MESSAGE_COUNT = 200
READ_TIMEOUT_S = 5
RECONNECT_DELAY_S = 1

MessageQueue = asyncio.Queue[str]


def enqueue_message(queue: MessageQueue, message: str) -> None:
    if queue.full():
        # The client reads too slowly: drop its backlog and have it fetch everything again.
        while not queue.empty():
            queue.get_nowait()
        message = READY_MESSAGE
    queue.put_nowait(message)


class EventHub:
    def __init__(self, events: EventBus) -> None:
        self.events = events
        self.pubsub = events.redis.pubsub()
        self.queues_by_channel: defaultdict[str, set[MessageQueue]] = defaultdict(set)
        self.subscription_lock = asyncio.Lock()
        self.reader: asyncio.Task[None] | None = None

    def count_subscribers(self, topic: str) -> int:
        return len(self.queues_by_channel.get(self.events.get_channel(topic), ()))

    @asynccontextmanager
    async def subscribe(self, topics: list[str]) -> AsyncIterator[MessageQueue]:
        channels = [self.events.get_channel(topic) for topic in topics]
        queue = MessageQueue(MAX_QUEUED_MESSAGE_COUNT)
        try:
            async with self.subscription_lock:
                for channel in channels:
                    self.queues_by_channel[channel].add(queue)
                await self.pubsub.subscribe(*channels)
                self.reader = self.reader or asyncio.create_task(self.read_messages())
            yield queue
        finally:
            await self.unsubscribe(channels, queue)

    async def unsubscribe(self, channels: list[str], queue: MessageQueue) -> None:
        async with self.subscription_lock:
            for channel in channels:
                self.queues_by_channel[channel].discard(queue)
                if not self.queues_by_channel[channel]:
                    del self.queues_by_channel[channel]
                    await self.unsubscribe_channel(channel)

    async def unsubscribe_channel(self, channel: str) -> None:
        # If Redis is down, `deliver_message` unsubscribes once redis-py has resubscribed.
        with suppress(RedisError):
            await self.pubsub.unsubscribe(channel)

    async def deliver_message(self, message_type: str, channel: str, data: bytes | int) -> None:
        if message_type == "message" and isinstance(data, bytes):
            text = data.decode()
        elif message_type == "subscribe" and channel not in self.queues_by_channel:
            await self.unsubscribe([channel], MessageQueue())
            return
        elif message_type == "subscribe" and channel != self.events.get_channel(STAFF_TOPIC):
            # Redis confirms each subscription, also those that redis-py repeats on reconnecting.
            text = READY_MESSAGE
        else:
            return
        for queue in self.queues_by_channel.get(channel, ()):
            enqueue_message(queue, text)

    async def read_messages(self) -> None:
        while True:
            try:
                message = await self.pubsub.get_message(timeout=READ_TIMEOUT_S)
            except RedisError as error:
                logger.warning("subscription_lost", error_type=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_S)
                continue
            if message is not None and message["channel"] is not None:
                await self.deliver_message(
                    message["type"], message["channel"].decode(), message["data"]
                )

    async def close(self) -> None:
        if self.reader is not None:
            self.reader.cancel()
            await asyncio.wait([self.reader])
        await self.pubsub.aclose()
