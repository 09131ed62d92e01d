import asyncio
from functools import cache
from pathlib import Path
from secrets import token_hex
from typing import Any

import structlog
from celery import Celery, signals

from cabriole.auth import tasks as auth_tasks
from cabriole.checkout import tasks as checkout_tasks
from cabriole.core.context import Adapters, Context
from cabriole.core.jobs import Job
from cabriole.core.logs import configure_logging
from cabriole.core.settings import Settings
from cabriole.customers import tasks as customers_tasks
from cabriole.dispatch import tasks as dispatch_tasks
from cabriole.notifications import tasks as notifications_tasks
from cabriole.orders import tasks as orders_tasks
from cabriole.payments import tasks as payments_tasks
from cabriole.quotes import tasks as quotes_tasks
from cabriole.receipts import tasks as receipts_tasks
from cabriole.shifts import tasks as shifts_tasks

logger = structlog.get_logger()

JOBS = (
    *auth_tasks.JOBS,
    *checkout_tasks.JOBS,
    *customers_tasks.JOBS,
    *dispatch_tasks.JOBS,
    *notifications_tasks.JOBS,
    *orders_tasks.JOBS,
    *payments_tasks.JOBS,
    *quotes_tasks.JOBS,
    *receipts_tasks.JOBS,
    *shifts_tasks.JOBS,
)
# A run that waited longer than this or its interval is dropped: the next one finds the same rows.
MIN_EXPIRY_S = 5
# Frees a worker from a connection that neither answers nor closes. Jobs are safe to interrupt.
JOB_TIMEOUT_S = 120
BROKER_TIMEOUT_S = 5


async def run_job_once(context: Context, job: Job) -> None:
    """Log a failure here, because Celery's own entry would quote the exception's message."""
    structlog.contextvars.bind_contextvars(job=job.name, run_id=token_hex(8))
    try:
        async with asyncio.timeout(max(job.interval_s, JOB_TIMEOUT_S)):
            await job.run(context)
    except Exception as error:
        logger.error("job_failed", exc_info=error)


def enable_heartbeat(path: Path) -> None:
    """Touch `path` whenever this process runs or schedules a job, for a health check to read."""

    def touch_heartbeat(**_arguments: Any) -> None:
        path.touch()

    signals.task_postrun.connect(touch_heartbeat, weak=False)
    signals.after_task_publish.connect(touch_heartbeat, weak=False)


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    """Build the Celery application for `celery worker` (prefork or solo) and `celery beat`."""
    worker = Celery("cabriole", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "socket_timeout": BROKER_TIMEOUT_S,
            "socket_keepalive": True,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )

    @signals.setup_logging.connect(weak=False)
    def set_up_logging(**_arguments: Any) -> None:
        configure_logging(settings.log_level)

    @cache
    def get_process_state() -> tuple[asyncio.Runner, Context]:
        """Created on the first task, after the fork: connections belong to one event loop."""
        return asyncio.Runner(), Context(settings, adapters)

    def register_job(job: Job) -> None:
        @worker.task(name=job.name, shared=False)
        def run_job() -> None:
            runner, context = get_process_state()
            runner.run(run_job_once(context, job))

        worker.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval_s,
            "options": {"queue": job.queue.value, "expires": max(job.interval_s, MIN_EXPIRY_S)},
        }

    worker.conf.beat_schedule = {}
    for job in JOBS:
        register_job(job)
    return worker
