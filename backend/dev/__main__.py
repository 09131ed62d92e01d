"""`npm run dev`: prepares the database, then runs every part of the product until Ctrl-C."""

import asyncio
import sys
from argparse import ArgumentParser, Namespace
from pathlib import Path
from tempfile import TemporaryDirectory

from alembic import command as alembic_command
from alembic.config import Config
from httpx import AsyncClient, TransportError

from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.jobs import Queue
from cabriole.core.logs import configure_logging
from dev.accounts import PASSWORD
from dev.adapters import create_dev_adapters
from dev.database import SetupError, check_redis, create_database, delete_redis_keys, drop_database
from dev.mail.server import start_smtp_server
from dev.mail.store import MailStore
from dev.processes import Command, check_port, run_processes, wait_for_signal
from dev.seed import DISCOUNT_CODE, get_login_email, seed_database
from dev.settings import DevSettings, options
from dev.simulation.fleet import run_fleet, take_fleet_off_duty

BACKEND_DIRECTORY = Path(__file__).parents[1]
MOBILE_DIRECTORY = BACKEND_DIRECTORY.parent / "mobile"
LOCAL_API_URL = f"http://127.0.0.1:{options.api_port}"
HEALTH_POLL_INTERVAL_S = 0.2


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="npm run dev --", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--server-only", action="store_true", help="do not start Expo")
    return parser.parse_args()


def build_python_command(name: str, arguments: str, *extra_arguments: str) -> Command:
    return Command(
        name, [sys.executable, "-m", *arguments.split(), *extra_arguments], BACKEND_DIRECTORY
    )


def list_server_commands(schedule_path: Path) -> list[Command]:
    worker = "celery --app dev.main:worker --quiet worker --pool solo --loglevel warning"
    worker += " --without-gossip --without-mingle --without-heartbeat"
    other_queues = ",".join(queue for queue in Queue if queue is not Queue.TIMERS)
    return [
        build_python_command(
            "API",
            f"uvicorn dev.main:app --host {options.bind_address} --port {options.api_port}"
            " --log-level warning --timeout-graceful-shutdown 2",
        ),
        build_python_command("timers worker", f"{worker} -n timers@%h --queues {Queue.TIMERS}"),
        build_python_command("worker", f"{worker} -n external@%h --queues {other_queues}"),
        build_python_command(
            "scheduler",
            "celery --app dev.main:worker --quiet beat --loglevel warning --schedule",
            str(schedule_path),
        ),
    ]


def build_expo_command() -> Command:
    return Command(
        "Expo server",
        ["npx", "expo", "start", "--port", str(options.web_port)],
        MOBILE_DIRECTORY,
        {"EXPO_OFFLINE": "1", "EXPO_NO_TELEMETRY": "1", "EXPO_PUBLIC_API_URL": options.api_url},
        is_interactive=True,
    )


async def prepare_database(context: Context, should_reset: bool) -> None:
    settings = context.settings
    await create_database(settings.database_url)
    await check_redis(settings.redis_url)
    if should_reset:
        await drop_database(settings.database_url)
        await create_database(settings.database_url)
        await delete_redis_keys(context.redis, settings.redis_prefix)
    config = Config(
        BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": settings.database_url}
    )
    # Alembic's environment runs an event loop of its own.
    await asyncio.to_thread(alembic_command.upgrade, config, "head")
    await seed_database(context)
    await take_fleet_off_duty(context)


async def wait_for_api() -> None:
    async with AsyncClient(base_url=LOCAL_API_URL, trust_env=False) as client:
        while True:
            try:
                await client.get("/health")
            except TransportError:
                await asyncio.sleep(HEALTH_POLL_INTERVAL_S)
            else:
                return


def print_summary() -> None:
    logins = "\n".join(f"    {role:<9} {get_login_email(role)}" for role in Role)
    simulation = "on (DEV_SIMULATED_DRIVERS=0 stops them)" if options.simulated_drivers else "off"
    print(
        f"""
Cabriole is running. Ctrl-C stops it.

  App and support console  http://localhost:{options.web_port}
  API                      {options.api_url}
  Mail                     {options.api_url}/dev/mail
  Simulated drivers        {simulation}
  Discount code            {DISCOUNT_CODE}

  Test logins, all with the password {PASSWORD}
{logins}
""",
        flush=True,
    )


async def run_api_clients(context: Context) -> None:
    """Print the summary once the API answers, then run the simulated drivers, if enabled."""
    await wait_for_api()
    print_summary()
    if options.simulated_drivers:
        await run_fleet(context, LOCAL_API_URL)
    else:
        await asyncio.Future()


async def run_stack(context: Context, arguments: Namespace, schedule_path: Path) -> None:
    await prepare_database(context, arguments.reset)
    commands = list_server_commands(schedule_path)
    if not arguments.server_only:
        commands.append(build_expo_command())
    mail_store = MailStore(context.redis, context.settings.redis_prefix)
    async with (
        await start_smtp_server(mail_store, options.smtp_port),
        run_processes(commands) as watchers,
    ):
        signal_task = asyncio.create_task(wait_for_signal())
        client_task = asyncio.create_task(run_api_clients(context))
        finished_tasks, _ = await asyncio.wait(
            [signal_task, client_task, *watchers], return_when=asyncio.FIRST_COMPLETED
        )
        client_task.cancel()
        if signal_task not in finished_tasks:
            finished_tasks.pop().result()


async def launch_stack(arguments: Namespace) -> None:
    settings = DevSettings()
    configure_logging(settings.log_level)
    check_port(options.api_port, "DEV_API_PORT")
    check_port(options.smtp_port, "DEV_SMTP_PORT")
    if not arguments.server_only:
        check_port(options.web_port, "DEV_WEB_PORT")
    context = Context(settings, create_dev_adapters(settings))
    try:
        with TemporaryDirectory() as directory:
            await run_stack(context, arguments, Path(directory, "schedule"))
    finally:
        await context.close()


if __name__ == "__main__":
    try:
        asyncio.run(launch_stack(parse_arguments()))
    except SetupError as error:
        sys.exit(str(error))
