import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from websockets.asyncio.client import ClientConnection, connect

from dev.production.client import ApiClient
from dev.production.processes import WAIT_TIMEOUT_S


async def receive_event(socket: ClientConnection, event_type: str) -> Any:
    """Return the next event of `event_type`, discarding the others."""
    async with asyncio.timeout(WAIT_TIMEOUT_S):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event


@asynccontextmanager
async def open_socket(client: ApiClient) -> AsyncIterator[ClientConnection]:
    """Yield a socket that is authenticated and subscribed."""
    url = client.http_client.base_url.copy_with(scheme="ws", path="/ws")
    async with connect(str(url), proxy=None, open_timeout=WAIT_TIMEOUT_S, max_queue=None) as socket:
        await socket.send(json.dumps({"accessToken": client.token}))
        await receive_event(socket, "ready")
        yield socket
