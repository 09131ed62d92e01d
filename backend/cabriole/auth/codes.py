"""One-time codes.

A code is stored for an email without an account too, and never sent, so that resend delays,
attempt counts and expiry behave the same for every address.
"""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from secrets import randbelow

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth import rate_limits
from cabriole.auth.errors import CodeAttemptsExhaustedError, CodeExpiredError, IncorrectCodeError
from cabriole.auth.models import OneTimeCode
from cabriole.auth.schemas import CODE_LENGTH, CodeDelivery
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import RateLimitedError
from cabriole.notifications.messages import CodePurpose

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5

CODE_DELIVERY = CodeDelivery(
    resend_after_s=RESEND_DELAY.seconds, expires_in_s=CODE_LIFETIME.seconds
)


@dataclass(frozen=True)
class CodeKey:
    """Identifies the one valid code of `subject`, which is sent to `email`."""

    purpose: CodePurpose
    subject: str
    email: str

    @property
    def condition(self) -> ColumnElement[bool]:
        return and_(OneTimeCode.purpose == self.purpose, OneTimeCode.subject == self.subject)


def digest_code(context: Context, key: CodeKey, code: str) -> bytes:
    secret = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"{key.purpose}:{key.subject}:{code}".encode(), "sha256")


async def enforce_issue_limits(context: Context, key: CodeKey, client_address: str) -> None:
    """Call before `issue_code`. A request within the resend delay uses no email allowance."""
    await context.rate_limiter.enforce_limit(rate_limits.CODE_REQUESTS_PER_ADDRESS, client_address)
    result = await context.database.execute(select(OneTimeCode.issued_at).where(key.condition))
    issued_at = result.scalar()
    if issued_at is not None:
        remaining_s = (issued_at + RESEND_DELAY - get_current_time()).total_seconds()
        if remaining_s > 0:
            raise create_resend_error(ceil(remaining_s))
    await context.rate_limiter.enforce_limit(rate_limits.HOURLY_CODES_PER_EMAIL, key.email)
    await context.rate_limiter.enforce_limit(rate_limits.DAILY_CODES_PER_EMAIL, key.email)


def create_resend_error(retry_after_s: int) -> RateLimitedError:
    return RateLimitedError(f"A code can be resent in {retry_after_s} s", retry_after_s)


async def issue_code(context: Context, session: AsyncSession, key: CodeKey) -> str:
    """Store a new code in place of the previous one, and return it."""
    code = f"{randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    now = get_current_time()
    values = {"digest": digest_code(context, key, code), "attempt_count": 0, "issued_at": now}
    stored_subject = await session.scalar(
        insert(OneTimeCode)
        .values(purpose=key.purpose, subject=key.subject, **values)
        .on_conflict_do_update(
            index_elements=[OneTimeCode.purpose, OneTimeCode.subject],
            set_=values,
            where=OneTimeCode.issued_at <= now - RESEND_DELAY,
        )
        .returning(OneTimeCode.subject)
    )
    if stored_subject is None:
        raise create_resend_error(RESEND_DELAY.seconds)
    return code


async def check_code(context: Context, key: CodeKey, code: str, client_address: str) -> None:
    """Count an attempt, outside any transaction that a refusal would roll back, and compare."""
    await context.rate_limiter.enforce_limit(rate_limits.REQUESTS_PER_ADDRESS, client_address)
    result = await context.database.execute(
        update(OneTimeCode)
        .where(key.condition, OneTimeCode.issued_at > get_current_time() - CODE_LIFETIME)
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.digest, OneTimeCode.attempt_count)
    )
    stored = result.first()
    if stored is None:
        raise CodeExpiredError
    if stored.attempt_count > MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExhaustedError
    await context.rate_limiter.enforce_limit(rate_limits.CODE_ATTEMPTS_PER_EMAIL, key.email)
    if hmac.compare_digest(stored.digest, digest_code(context, key, code)):
        return
    if stored.attempt_count == MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExhaustedError
    raise IncorrectCodeError


async def consume_code(context: Context, session: AsyncSession, key: CodeKey, code: str) -> None:
    """Delete a code that `check_code` accepted. Of two concurrent callers, one succeeds."""
    deleted_subject = await session.scalar(
        delete(OneTimeCode)
        .where(key.condition, OneTimeCode.digest == digest_code(context, key, code))
        .returning(OneTimeCode.subject)
    )
    if deleted_subject is None:
        raise CodeExpiredError
