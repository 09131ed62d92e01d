import asyncio
import socket
import sys

import psutil
import pytest

from dev.database import SetupError, check_database_name, check_redis, create_database
from dev.processes import Command, check_port, run_processes


@pytest.fixture
def bound_socket():
    """Reserves a loopback port, which refuses connections until `listen` is called."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket


def get_port(bound_socket):
    return bound_socket.getsockname()[1]


def build_command(name, source, directory):
    return Command(name, [sys.executable, "-c", source], directory)


@pytest.mark.parametrize("name", ["cabriole", "cabriole_dev_copy", ""])
def test_database_without_a_development_suffix_is_refused(name):
    with pytest.raises(SetupError, match="_dev or _test"):
        check_database_name(f"postgresql://127.0.0.1/{name}")


async def test_unreachable_postgresql_names_the_setting_without_the_password(bound_socket):
    url = f"postgresql://user:hunter2@127.0.0.1:{get_port(bound_socket)}/cabriole_dev"

    with pytest.raises(SetupError, match=r"user:\*\*\*@.*set DATABASE_URL"):
        await create_database(url)


async def test_unreachable_redis_names_the_setting(bound_socket):
    with pytest.raises(SetupError, match="set REDIS_URL"):
        await check_redis(f"redis://127.0.0.1:{get_port(bound_socket)}")


def test_port_in_use_names_the_setting(bound_socket):
    bound_socket.listen()

    with pytest.raises(SetupError, match="set DEV_API_PORT"):
        check_port(get_port(bound_socket), "DEV_API_PORT")


async def test_failed_process_stops_the_others(tmp_path):
    commands = [
        build_command("worker", "import time; time.sleep(60)", tmp_path),
        build_command("API", "raise SystemExit(3)", tmp_path),
    ]
    existing_children = set(psutil.Process().children())

    with pytest.raises(SetupError, match="The API exited with code 3"):
        async with run_processes(commands) as watchers:
            await asyncio.gather(*watchers)

    assert set(psutil.Process().children()) <= existing_children
