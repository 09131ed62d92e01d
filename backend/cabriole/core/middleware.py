from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cabriole.core.error_responses import convert_exception, create_error_response
from cabriole.core.errors import BodyTooLargeError

logger = structlog.get_logger()

MAX_BODY_BYTES = 1024 * 1024


def check_content_length(scope: Scope) -> None:
    """Refuse a declared oversized body as JSON; Starlette's own limit replies in plain text."""
    content_length = int(Headers(scope=scope).get("content-length", 0))
    if content_length > MAX_BODY_BYTES:
        raise BodyTooLargeError(f"Content-Length {content_length} exceeds {MAX_BODY_BYTES} bytes")


class RequestMiddleware:
    """Gives each request an id and one log entry, and turns any exception into an error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-ID", request_id)
                headers.append("X-Content-Type-Options", "nosniff")
                # iOS would otherwise keep replies and their bearer tokens on disk after sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            check_content_length(scope)
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            api_error = convert_exception(error)
            if status is None:
                await create_error_response(api_error)(scope, receive, send_with_headers)

        # The route's template is logged because paths and queries hold tokens and positions.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((perf_counter() - started_at) * 1000, 1),
        )
