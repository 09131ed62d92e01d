"""Runs child processes as one unit: when one exits or a signal arrives, all of them stop."""

import asyncio
import os
import signal
import socket
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil

from dev.database import SetupError

STOP_TIMEOUT_S = 5


@dataclass(frozen=True)
class Command:
    name: str
    arguments: Sequence[str]
    directory: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    is_interactive: bool = False


def check_port(port: int, setting_name: str) -> None:
    try:
        socket.create_server(("127.0.0.1", port)).close()
    except OSError:
        raise SetupError(
            f"Port {port} is in use: stop the program that listens on it, or set {setting_name}."
        ) from None


async def wait_for_signal() -> None:
    has_signal = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, has_signal.set)
    await has_signal.wait()


async def stop_processes(processes: Sequence[asyncio.subprocess.Process]) -> None:
    """Ask each process to stop, then kill any process or descendant that outlives the timeout."""
    descendants: list[psutil.Process] = []
    for process in (process for process in processes if process.returncode is None):
        with suppress(ProcessLookupError, psutil.NoSuchProcess):
            parent = psutil.Process(process.pid)
            descendants += [parent, *parent.children(recursive=True)]
            process.terminate()
    with suppress(TimeoutError):
        async with asyncio.timeout(STOP_TIMEOUT_S):
            await asyncio.gather(*(process.wait() for process in processes))
    for descendant in descendants:
        with suppress(psutil.NoSuchProcess):
            descendant.kill()


@asynccontextmanager
async def run_processes(commands: Sequence[Command]) -> AsyncIterator[list[asyncio.Task[None]]]:
    """Yield one task for each process, which ends with it and raises SetupError if it failed."""
    processes: list[asyncio.subprocess.Process] = []
    watchers: list[asyncio.Task[None]] = []
    try:
        for command in commands:
            process = await asyncio.create_subprocess_exec(
                *command.arguments,
                cwd=command.directory,
                env={**os.environ, **command.environment},
                stdin=None if command.is_interactive else asyncio.subprocess.DEVNULL,
            )
            processes.append(process)
            watchers.append(asyncio.create_task(watch_process(command.name, process)))
        yield watchers
    finally:
        for watcher in watchers:
            watcher.cancel()
        await stop_processes(processes)


async def watch_process(name: str, process: asyncio.subprocess.Process) -> None:
    exit_code = await process.wait()
    # A negative code is a signal, which Ctrl-C sends to every process of the terminal.
    if exit_code > 0:
        raise SetupError(f"The {name} exited with code {exit_code}; its output is above.")
