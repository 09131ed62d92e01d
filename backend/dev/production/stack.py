"""Runs the Compose file's commands without Docker, on the files that the Dockerfile copies.

Hyperswitch, OSRM, Addok and SMTP are local servers, reached through the production adapters.
"""

import asyncio
import re
import shlex
import shutil
import sys
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from secrets import token_hex
from typing import Any

import yaml
from httpx import AsyncClient, TransportError

from dev.gateway.processor import Processor
from dev.production.mailbox import Mailbox
from dev.production.processes import HOST, ManagedProcess, find_free_port, wait_until

BACKEND_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy"
WORKER_SERVICES = ("timers-worker", "payments-worker", "mail-worker")
CELERY_SERVICES = (*WORKER_SERVICES, "scheduler")
SERVER_SERVICES = ("api", *CELERY_SERVICES)
WEB_URL = "https://app.example.com"
FIXED_SETTINGS = {
    "WEB_URL": WEB_URL,
    "CORS_ORIGINS": WEB_URL,
    "SUPPORT_PHONE": "01 99 00 12 34",
    "SMTP_HOST": HOST,
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "Cabriole <bonjour@example.com>",
    "OPERATOR_LEGAL_NAME": "Cabriole SAS",
    "OPERATOR_ADDRESS": "1 rue de la République, 69001 Lyon",
    "OPERATOR_SIRET": "123 456 782 00010",
    "OPERATOR_VAT_NUMBER": "FR11123456782",
}


def load_compose_services() -> Any:
    return yaml.safe_load((DEPLOY_DIRECTORY / "compose.yaml").read_text())["services"]


def copy_image_files(destination: Path) -> None:
    dockerfile = (DEPLOY_DIRECTORY / "Dockerfile").read_text()
    destination.mkdir()
    for name in re.findall(r"^COPY backend/(\S+) \S+$", dockerfile, re.MULTILINE):
        source = BACKEND_DIRECTORY / name
        (shutil.copytree if source.is_dir() else shutil.copy)(source, destination / name)


def resolve_command(command: str) -> list[str]:
    """Name the interpreter: `poetry -C backend sync` gives its scripts a relative shebang."""
    program, *arguments = shlex.split(command)
    if program == "python":
        return [sys.executable, *arguments]
    return [sys.executable, str(Path(sys.executable).with_name(program)), *arguments]


class ProductionStack:
    def __init__(self, directory: Path, database_url: str, redis_url: str) -> None:
        self.directory = directory
        self.image_directory = directory / "image"
        copy_image_files(self.image_directory)
        self.mailbox = Mailbox()
        ledger_path = directory / "gateway.sqlite"
        self.ledger = Processor(ledger_path)
        api_key = token_hex(16)
        self.gateway = self.create_stand_in(
            "gateway",
            ["dev.gateway.hyperswitch_server", f"--state-path={ledger_path}", "--api-key", api_key],
        )
        self.geo_server = self.create_stand_in(
            "geo", ["uvicorn", "--factory", "dev.geo.server:create_geo_server", "--no-access-log"]
        )
        api_port = find_free_port()
        self.api_url = f"http://{HOST}:{api_port}"
        self.gateway_url = f"http://{HOST}:{self.gateway.port}"
        self.geo_url = f"http://{HOST}:{self.geo_server.port}"
        self.settings = {
            **FIXED_SETTINGS,
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "SECRET_KEY": token_hex(32),
            "API_URL": self.api_url,
            "HYPERSWITCH_URL": self.gateway_url,
            "HYPERSWITCH_API_KEY": api_key,
            "OSRM_URL": self.geo_url,
            "ADDOK_URL": self.geo_url,
            "SMTP_PORT": str(self.mailbox.port),
            "UVICORN_HOST": HOST,
            "UVICORN_PORT": str(api_port),
        }
        self.services = {name: self.create_service(name) for name in SERVER_SERVICES}
        self.services["api"].port = api_port

    def create_stand_in(self, name: str, arguments: list[str]) -> ManagedProcess:
        port = find_free_port()
        command = [sys.executable, "-m", *arguments, "--port", str(port)]
        return ManagedProcess(command, BACKEND_DIRECTORY, self.directory / f"{name}.log", port=port)

    def get_heartbeat_path(self, name: str) -> Path:
        return self.directory / f"{name}.heartbeat"

    def create_service(self, name: str, command: str | None = None) -> ManagedProcess:
        """`command` replaces the service's own, as in `docker compose run`."""
        service = load_compose_services()[name]
        environment = {**service["environment"], **self.settings}
        if "HEARTBEAT_PATH" in environment:
            environment["HEARTBEAT_PATH"] = str(self.get_heartbeat_path(name))
        arguments = resolve_command(command or service["command"])
        log_path = self.directory / f"{name}.log"
        return ManagedProcess(arguments, self.image_directory, log_path, environment)

    async def is_api_healthy(self) -> bool:
        async with AsyncClient(trust_env=False) as client:
            try:
                return (await client.get(f"{self.api_url}/health")).is_success
            except TransportError:
                return False

    async def wait_until_healthy(self) -> None:
        """Wait until the API answers and every Celery service has handled a job since this call."""
        started_at = time.time()

        async def is_healthy() -> bool:
            for service in self.services.values():
                service.check_running()
            paths = map(self.get_heartbeat_path, CELERY_SERVICES)
            has_heartbeats = all(
                path.exists() and path.stat().st_mtime > started_at for path in paths
            )
            return has_heartbeats and await self.is_api_healthy()

        await wait_until("the API's health check and the heartbeat of each worker", is_healthy)

    async def start(self) -> None:
        await self.mailbox.start()
        async with asyncio.TaskGroup() as group:
            group.create_task(self.gateway.start())
            group.create_task(self.geo_server.start())
            for name in ("check-settings", "migrate", "seed"):
                await self.create_service(name).run_to_completion()
            for service in self.services.values():
                group.create_task(service.start())
        await self.wait_until_healthy()

    async def kill(self) -> None:
        for process in (*self.services.values(), self.gateway, self.geo_server):
            await process.kill()
        self.mailbox.stop()


@asynccontextmanager
async def run_production_stack(
    directory: Path, database_url: str, redis_url: str
) -> AsyncIterator[ProductionStack]:
    stack = ProductionStack(directory, database_url, redis_url)
    try:
        await stack.start()
        yield stack
    finally:
        await stack.kill()
