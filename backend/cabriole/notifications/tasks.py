"""Delivers the outbox at least once: a crash between sending and deleting sends again."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.notifications.mailer import send_email
from cabriole.notifications.models import OutboxEmail

logger = structlog.get_logger()

BATCH_SIZE = 10
SEND_TIMEOUT_S = 30
LEASE_DURATION = timedelta(seconds=2 * SEND_TIMEOUT_S)
MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    multiplier = min(1 << (attempt_count - 1), MAX_RETRY_DELAY // MIN_RETRY_DELAY)
    return MIN_RETRY_DELAY * multiplier


async def claim_due_emails(context: Context) -> Sequence[OutboxEmail]:
    now = get_current_time()
    async with context.begin_transaction() as session:
        result = await session.scalars(
            select(OutboxEmail)
            .where(OutboxEmail.locked_until <= now, OutboxEmail.expires_at > now)
            # Codes expire first, so they go ahead of any backlog.
            .order_by(OutboxEmail.expires_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        emails = result.all()
        for email in emails:
            email.attempt_count += 1
            email.locked_until = now + LEASE_DURATION
    return emails


async def deliver_email(context: Context, email: OutboxEmail) -> bool:
    """Return whether the SMTP server accepted the email."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_S):
            await send_email(context.settings, email)
    # fastapi-mail has no common error type, and one bad email must not stop its batch.
    except Exception as error:
        logger.warning(
            "email_failed",
            email_id=str(email.id),
            attempt_count=email.attempt_count,
            error_type=type(error).__name__,
        )
        await context.database.execute(
            update(OutboxEmail)
            .where(OutboxEmail.id == email.id)
            .values(locked_until=get_current_time() + calculate_retry_delay(email.attempt_count))
        )
        return False
    await context.database.execute(delete(OutboxEmail).where(OutboxEmail.id == email.id))
    return True


async def send_due_emails(context: Context) -> None:
    """Drain the outbox, and stop early when a whole batch fails."""
    while emails := await claim_due_emails(context):
        if not any(await asyncio.gather(*(deliver_email(context, email) for email in emails))):
            return


async def purge_expired_emails(context: Context) -> None:
    result = await context.database.execute(
        delete(OutboxEmail).where(OutboxEmail.expires_at <= get_current_time())
    )
    if result.rowcount:
        logger.error("emails_expired_unsent", email_count=result.rowcount)


JOBS = [
    Job(send_due_emails, interval_s=1, queue=Queue.MAIL),
    Job(purge_expired_emails, interval_s=30, queue=Queue.MAINTENANCE),
]
