from sqlalchemy import delete

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.customers.models import PendingSignUp


async def purge_expired_sign_ups(context: Context) -> None:
    await context.database.execute(
        delete(PendingSignUp).where(PendingSignUp.expires_at <= get_current_time())
    )


JOBS = [Job(purge_expired_sign_ups, interval_s=600, queue=Queue.MAINTENANCE)]
