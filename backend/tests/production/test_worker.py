import asyncio

import pytest
import structlog
from structlog.testing import capture_logs

from cabriole import worker
from cabriole.core.jobs import Job, Queue
from cabriole.core.logs import summarize_exception


@pytest.fixture
def run_job(monkeypatch):
    async def run_and_capture_logs(job_function):
        monkeypatch.setattr(worker, "logger", structlog.get_logger())
        with capture_logs(processors=[summarize_exception]) as entries:
            # A task keeps the job's log context out of the other tests.
            await asyncio.create_task(worker.run_job_once(None, Job(job_function, 0, Queue.TIMERS)))
        return entries

    return run_and_capture_logs


async def test_failed_job_is_logged_without_the_exception_message(run_job):
    phone = "+33465710042"

    async def raise_error(_context):
        raise ValueError(phone)

    [entry] = await run_job(raise_error)

    assert (entry["event"], entry["error_type"]) == ("job_failed", "ValueError")
    assert phone not in str(entry)


async def test_job_that_never_returns_is_interrupted(run_job, monkeypatch):
    monkeypatch.setattr(worker, "JOB_TIMEOUT_S", 0)

    async def wait_forever(_context):
        await asyncio.Future()

    [entry] = await run_job(wait_forever)

    assert entry["error_type"] == "TimeoutError"
