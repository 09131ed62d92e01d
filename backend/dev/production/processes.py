"""Child processes that can be stopped, killed and started again."""

import asyncio
import os
import signal
import socket
import subprocess
from collections.abc import Awaitable, Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import count
from pathlib import Path
from secrets import randbelow
from typing import TypeVar

Result = TypeVar("Result")

HOST = "127.0.0.1"
WAIT_TIMEOUT_S = 180
STOP_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.2
# Below the ephemeral range, so that no outgoing connection takes the port of a stopped server.
CANDIDATE_PORTS = count(20_000 + randbelow(10_000))


def find_free_port() -> int:
    while True:
        port = next(CANDIDATE_PORTS)
        with suppress(OSError), socket.create_server((HOST, port)):
            return port


async def wait_until(
    description: str,
    get_result: Callable[[], Awaitable[Result | None]],
    timeout_s: float = WAIT_TIMEOUT_S,
) -> Result:
    """Poll `get_result` and return its first truthy result."""
    deadline = asyncio.get_running_loop().time() + timeout_s
    while not (result := await get_result()):
        if asyncio.get_running_loop().time() > deadline:
            raise TimeoutError(f"Timed out after {timeout_s} s waiting for {description}")
        await asyncio.sleep(POLL_INTERVAL_S)
    return result


@dataclass
class ManagedProcess:
    """Runs in its own process group, so that a kill reaches its children as a container's does."""

    arguments: Sequence[str | Path]
    directory: Path
    log_path: Path
    environment: Mapping[str, str] | None = None
    port: int | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    popen: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def is_running(self) -> bool:
        return self.popen is not None and self.popen.poll() is None

    def read_log(self) -> str:
        return self.log_path.read_text()

    def check_running(self) -> None:
        if not self.is_running:
            raise RuntimeError(f"{self.log_path.stem} has exited:\n{self.read_log()[-3000:]}")

    def spawn_process(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.arguments,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        return self.popen

    async def is_listening(self) -> bool:
        self.check_running()
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self.port)) == 0

    async def start(self) -> None:
        self.spawn_process()
        if self.port is not None:
            await wait_until(f"{self.log_path.stem} on port {self.port}", self.is_listening)

    async def run_to_completion(self) -> None:
        try:
            exit_code = await asyncio.to_thread(self.spawn_process().wait, WAIT_TIMEOUT_S)
        finally:
            await self.kill()
        if exit_code != 0:
            raise RuntimeError(f"{self.log_path.stem} exited with {exit_code}:\n{self.read_log()}")

    def send_signal(self, signal_number: signal.Signals) -> None:
        if self.popen is not None:
            self.popen.send_signal(signal_number)

    async def wait_for_exit(self) -> int | None:
        return await asyncio.to_thread(self.popen.wait, STOP_TIMEOUT_S) if self.popen else None

    async def kill(self) -> None:
        if self.popen is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            await self.wait_for_exit()
            self.popen = None

    async def stop(self) -> int | None:
        self.send_signal(self.stop_signal)
        try:
            return await self.wait_for_exit()
        finally:
            await self.kill()
