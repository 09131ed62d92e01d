from sqlalchemy import delete

from cabriole.auth.codes import CODE_LIFETIME
from cabriole.auth.models import OneTimeCode, SessionToken
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue


async def purge_expired_credentials(context: Context) -> None:
    now = get_current_time()
    await context.database.execute(delete(SessionToken).where(SessionToken.expires_at <= now))
    await context.database.execute(
        delete(OneTimeCode).where(OneTimeCode.issued_at <= now - CODE_LIFETIME)
    )


JOBS = [Job(purge_expired_credentials, interval_s=600, queue=Queue.MAINTENANCE)]
