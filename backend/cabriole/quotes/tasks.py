from datetime import timedelta

from sqlalchemy import delete

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.quotes.models import StoredQuote

EXPIRED_QUOTE_RETENTION = timedelta(days=1)


async def delete_expired_quotes(context: Context) -> None:
    cutoff = get_current_time() - EXPIRED_QUOTE_RETENTION
    await context.database.execute(delete(StoredQuote).where(StoredQuote.expires_at < cutoff))


JOBS = [Job(delete_expired_quotes, interval_s=3600, queue=Queue.MAINTENANCE)]
