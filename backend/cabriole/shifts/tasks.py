from datetime import timedelta

from sqlalchemy import delete

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.drivers.models import LocationPing

PING_RETENTION = timedelta(days=60)


async def delete_old_pings(context: Context) -> None:
    cutoff = get_current_time() - PING_RETENTION
    await context.database.execute(delete(LocationPing).where(LocationPing.at < cutoff))


JOBS = [Job(delete_old_pings, interval_s=3600, queue=Queue.MAINTENANCE)]
