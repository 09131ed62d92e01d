"""Properties of deploy/compose.yaml that a change to the jobs or the pools could break."""

import shlex

from cabriole.core.jobs import Queue
from cabriole.dispatch.offers import dispatch_orders
from cabriole.worker import JOBS
from dev.production.stack import WORKER_SERVICES, load_compose_services

SERVICES = load_compose_services()
POOLS_PER_PROCESS = 2
# PostgreSQL's default of 100, less room for migrations, backups and an operator's session.
CONNECTION_LIMIT = 90


def get_option(service_name, option):
    arguments = shlex.split(SERVICES[service_name]["command"])
    return arguments[arguments.index(option) + 1]


def test_each_queue_has_one_worker_service():
    queues = [
        queue for name in WORKER_SERVICES for queue in get_option(name, "--queues").split(",")
    ]

    assert sorted(queues) == sorted(Queue)


def test_dispatch_runs_twice_a_second_on_a_worker_of_its_own():
    [job] = [job for job in JOBS if job.run is dispatch_orders]

    assert job.interval_s <= 0.5
    assert get_option("timers-worker", "--queues") == job.queue


def test_pools_fit_within_the_connection_limit():
    process_counts = {name: get_option(name, "--concurrency") for name in WORKER_SERVICES}
    process_counts["api"] = SERVICES["api"]["environment"]["WEB_CONCURRENCY"]

    connection_count = sum(
        int(count) * POOLS_PER_PROCESS * int(SERVICES[name]["environment"]["DATABASE_POOL_SIZE"])
        for name, count in process_counts.items()
    )

    assert connection_count <= CONNECTION_LIMIT
