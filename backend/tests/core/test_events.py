from cabriole.core.events import ReadyEvent, ShiftChangedEvent, queue_event


async def read_channels_until_ready(pubsub):
    channels = []
    async for message in pubsub.listen():
        if message["data"] == ReadyEvent().model_dump_json().encode():
            break
        if message["type"] == "message":
            channels.append(message["channel"].decode())
    return channels


async def test_transaction_publishes_a_repeated_event_once_per_topic(context):
    channels = [context.events.get_channel(topic) for topic in ("first", "second")]
    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(*channels)
        await pubsub.get_message(timeout=None)

        async with context.begin_transaction() as session:
            for topic in ("first", "second", "first"):
                queue_event(session, topic, ShiftChangedEvent())
        await context.events.publish_event("first", ReadyEvent())

        assert await read_channels_until_ready(pubsub) == channels
