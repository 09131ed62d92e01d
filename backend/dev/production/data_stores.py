"""A private Redis server and PostgreSQL cluster, which can be flushed and restarted."""

import os
import shutil
import signal
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from glob import glob
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory

import asyncpg

from dev.database import SetupError
from dev.production.processes import HOST, ManagedProcess, find_free_port, wait_until

# Debian keeps PostgreSQL's server programs out of PATH.
DEBIAN_PROGRAM_PATTERN = "/usr/lib/postgresql/*/bin"
# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


def find_program(name: str) -> str:
    search_path = os.pathsep.join([os.environ["PATH"], *sorted(glob(DEBIAN_PROGRAM_PATTERN))])
    program = shutil.which(name, path=search_path)
    if program is None:
        raise SetupError(f"Cannot find {name}: install it, or add its directory to PATH.")
    return program


@asynccontextmanager
async def run_redis(directory: Path) -> AsyncIterator[tuple[ManagedProcess, str]]:
    port = find_free_port()
    arguments = [find_program("redis-server"), "--bind", HOST, "--port", str(port), "--save", ""]
    process = ManagedProcess(arguments, directory, directory / "redis.log", port=port)
    try:
        await process.start()
        yield process, f"redis://{HOST}:{port}"
    finally:
        await process.kill()


async def wait_for_postgresql(database_url: str) -> None:
    async def can_connect() -> bool:
        try:
            await (await asyncpg.connect(database_url)).close()
        except (OSError, asyncpg.CannotConnectNowError):
            return False
        return True

    await wait_until("PostgreSQL", can_connect)


@asynccontextmanager
async def run_postgresql(log_directory: Path) -> AsyncIterator[tuple[ManagedProcess, str]]:
    user = UNPRIVILEGED_USER if os.geteuid() == 0 else None
    port = find_free_port()
    password = token_hex(16)
    log_path = log_directory / "postgresql.log"
    with TemporaryDirectory(prefix="cabriole-postgresql-") as directory_name:
        directory = Path(directory_name)
        (directory / "password").write_text(password)
        if user is not None:
            for path in (directory, directory / "password"):
                shutil.chown(path, user)
        options = "-D data -U cabriole --pwfile password -A scram-sha-256 -E UTF8 --no-locale"
        initdb = [find_program("initdb"), *options.split(), "--no-sync"]
        await ManagedProcess(initdb, directory, log_path, user=user).run_to_completion()

        server = [find_program("postgres"), "-D", "data", "-h", HOST, "-p", str(port), "-k", ""]
        process = ManagedProcess(server, directory, log_path, user=user, stop_signal=signal.SIGINT)
        database_url = f"postgresql://cabriole:{password}@{HOST}:{port}/postgres"
        try:
            await process.start()
            await wait_for_postgresql(database_url)
            yield process, database_url
        finally:
            await process.stop()
