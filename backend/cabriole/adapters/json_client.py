import asyncio
from collections.abc import Mapping
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

Reply = TypeVar("Reply", bound=BaseModel)


class JsonClient:
    """Sends GET requests and raises `error_class` for every failure.

    An error's message names only the failure's type, because URLs and bodies hold positions.
    """

    def __init__(self, base_url: str, timeout_s: float, error_class: type[Exception]) -> None:
        # The timeouts of httpx apply to each read; `get_reply` bounds the whole request instead.
        self.http_client = httpx.AsyncClient(base_url=base_url, timeout=None)
        self.timeout_s = timeout_s
        self.error_class = error_class

    async def get_reply(
        self, path: str, parameters: Mapping[str, str | float], model: type[Reply]
    ) -> Reply:
        """Parse the body whatever the status: `model` decides which refusals are valid replies."""
        try:
            async with asyncio.timeout(self.timeout_s):
                response = await self.http_client.get(path, params=parameters)
        except (httpx.HTTPError, TimeoutError) as error:
            raise self.error_class(f"Request failed with {type(error).__name__}") from error
        try:
            return model.model_validate_json(response.content)
        except ValidationError as error:
            raise self.error_class(f"Unexpected body with HTTP {response.status_code}") from error

    async def aclose(self) -> None:
        await self.http_client.aclose()
