from dataclasses import dataclass
from math import ceil
from time import time

import structlog
from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from cabriole.core.errors import RateLimitedError

logger = structlog.get_logger()

REDIS_TIMEOUT_S = 1.0


@dataclass(frozen=True)
class RateLimit:
    name: str
    allowance: RateLimitItem


class RateLimiter:
    """Counts in Redis for all processes, and per process while Redis is unreachable."""

    def __init__(self, redis_url: str, prefix: str) -> None:
        storage = RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            key_prefix=f"{prefix}:limits",
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )
        self.shared_counter = FixedWindowRateLimiter(storage)
        self.local_counter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(
        self, limit: RateLimit, key: object, *, is_counted: bool = True
    ) -> None:
        """Raise RateLimitedError once `key` has used the allowance.

        With `is_counted` false the call only checks, for limits that count failures alone.
        """
        try:
            await apply_limit(self.shared_counter, limit, str(key), is_counted)
        except StorageError:
            logger.warning("rate_limit_storage_unavailable")
            await apply_limit(self.local_counter, limit, str(key), is_counted)


async def apply_limit(
    counter: FixedWindowRateLimiter, limit: RateLimit, key: str, is_counted: bool
) -> None:
    check_allowance = counter.hit if is_counted else counter.test
    if await check_allowance(limit.allowance, limit.name, key):
        return
    window = await counter.get_window_stats(limit.allowance, limit.name, key)
    raise RateLimitedError(
        f"Rate limit {limit.name} ({limit.allowance}) exceeded",
        retry_after_s=max(1, ceil(window.reset_time - time())),
    )
