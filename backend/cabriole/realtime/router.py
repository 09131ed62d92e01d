"""The WebSocket. Its only client message is the first, which holds the token: URLs are logged."""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError
from starlette.websockets import WebSocketState

from cabriole.auth.dependencies import authenticate_token
from cabriole.core.context import AppContext, Context
from cabriole.core.enums import STAFF_ROLES
from cabriole.core.events import STAFF_TOPIC, SessionRevokedEvent, get_user_topic
from cabriole.core.schemas import ApiModel
from cabriole.realtime.hub import READY_MESSAGE, EventHub, MessageQueue

AUTHENTICATION_TIMEOUT_S = 10
MAX_MESSAGE_LENGTH = 1024
MAX_SOCKETS_PER_USER = 20
# After either, a revocation may have happened, so the token is checked again.
RECHECK_MESSAGES = (READY_MESSAGE, SessionRevokedEvent().model_dump_json())

router = APIRouter()


class CloseCode(IntEnum):
    NORMAL = 1000
    POLICY_VIOLATION = 1008
    MESSAGE_TOO_BIG = 1009
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class SocketCredentials(ApiModel):
    access_token: str


async def forward_events(
    context: Context, websocket: WebSocket, queue: MessageQueue, token: str
) -> CloseCode:
    while True:
        message = await queue.get()
        if message in RECHECK_MESSAGES and await authenticate_token(context, token) is None:
            return CloseCode.UNAUTHENTICATED
        await websocket.send_text(message)


async def wait_for_client(websocket: WebSocket) -> CloseCode:
    message = await websocket.receive()
    is_disconnect = message["type"] == "websocket.disconnect"
    return CloseCode.NORMAL if is_disconnect else CloseCode.POLICY_VIOLATION


async def serve_socket(context: Context, hub: EventHub, websocket: WebSocket) -> CloseCode:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
        text = (await websocket.receive()).get("text") or ""
    if len(text) > MAX_MESSAGE_LENGTH:
        return CloseCode.MESSAGE_TOO_BIG
    token = SocketCredentials.model_validate_json(text).access_token
    user = await authenticate_token(context, token)
    if user is None:
        return CloseCode.UNAUTHENTICATED
    user_topic = get_user_topic(user.id)
    if hub.count_subscribers(user_topic) >= MAX_SOCKETS_PER_USER:
        return CloseCode.TRY_AGAIN_LATER

    topics = [STAFF_TOPIC, user_topic] if user.role in STAFF_ROLES else [user_topic]
    async with hub.subscribe(topics) as queue:
        tasks = [
            asyncio.create_task(forward_events(context, websocket, queue, token)),
            asyncio.create_task(wait_for_client(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        return finished_tasks.pop().result()


@router.websocket("/ws")
async def stream_events(context: AppContext, websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(context, websocket.app.state.event_hub, websocket)
        except (TimeoutError, ValidationError):
            close_code = CloseCode.POLICY_VIOLATION
        except (RedisError, SQLAlchemyError, OSError):
            close_code = CloseCode.TRY_AGAIN_LATER
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)
