"""An API client that repeats a request after a transient failure, as the app's user would."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any

from httpx import AsyncClient, TransportError

RETRY_INTERVAL_S = 1
REQUEST_TIMEOUT_S = 60
# Exceeds the 90 s lease that a killed process leaves on a confirmation.
RETRY_TIMEOUT_S = 240
TRANSIENT_CODES = frozenset(
    {
        "confirmation_in_progress",
        "payment_unavailable",
        "price_unavailable",
        "service_unavailable",
    }
)


class RequestRefusedError(Exception):
    def __init__(self, request_line: str, code: str, message: str) -> None:
        super().__init__(f"{request_line} was refused with {code}: {message}")
        self.code = code


@dataclass(frozen=True)
class ApiClient:
    http_client: AsyncClient
    token: str | None = None
    transient_codes: frozenset[str] = TRANSIENT_CODES
    retry_counts: Counter[str] = field(default_factory=Counter)

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"} if self.token else {}

    async def send_request(self, method: str, path: str, body: object = None) -> Any:
        """Return the reply's JSON body, or raise RequestRefusedError."""
        async with asyncio.timeout(RETRY_TIMEOUT_S):
            while True:
                try:
                    response = await self.http_client.request(
                        method, path, json=body, headers=self.headers
                    )
                except TransportError:
                    code = "no_reply"
                else:
                    reply = response.json() if response.content else None
                    if response.is_success:
                        return reply
                    code = response.json()["code"]
                    if code not in self.transient_codes:
                        raise RequestRefusedError(f"{method} {path}", code, response.text)
                self.retry_counts[code] += 1
                await asyncio.sleep(RETRY_INTERVAL_S)


@asynccontextmanager
async def open_api_client(api_url: str) -> AsyncIterator[ApiClient]:
    async with AsyncClient(base_url=api_url, timeout=REQUEST_TIMEOUT_S, trust_env=False) as client:
        yield ApiClient(client)
