import pytest
from limits import parse

from cabriole.core.errors import RateLimitedError
from cabriole.core.rate_limits import RateLimit, RateLimiter

LIMIT = RateLimit("test", parse("1/minute"))


async def test_processes_share_one_allowance(settings):
    first, second = (RateLimiter(settings.redis_url, settings.redis_prefix) for _ in range(2))
    await first.enforce_limit(LIMIT, "key")

    with pytest.raises(RateLimitedError):
        await second.enforce_limit(LIMIT, "key")


async def test_limit_still_holds_while_redis_is_unreachable(tmp_path):
    limiter = RateLimiter(f"redis+unix://{tmp_path}/missing.sock", "test")
    await limiter.enforce_limit(LIMIT, "key")

    with pytest.raises(RateLimitedError):
        await limiter.enforce_limit(LIMIT, "key")
