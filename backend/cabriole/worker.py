import asyncio
from functools import cache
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


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    """Build the Celery application for `celery worker` (prefork or solo) and `celery beat`."""
    worker = Celery("cabriole", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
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
        async def run_with_log_context(context: Context) -> None:
            structlog.contextvars.bind_contextvars(job=job.name, run_id=token_hex(8))
            await job.run(context)

        @worker.task(name=job.name, shared=False)
        def run_job() -> None:
            runner, context = get_process_state()
            runner.run(run_with_log_context(context))

        worker.conf.beat_schedule[job.name] = {
            "task": job.name,
            "schedule": job.interval_s,
            "options": {"queue": job.queue.value, "expires": max(job.interval_s, MIN_EXPIRY_S)},
        }

    worker.conf.beat_schedule = {}
    for job in JOBS:
        register_job(job)
    return worker
