import asyncio
import socket

import pytest
import uvicorn

from cabriole.adapters.hyperswitch import HyperswitchPaymentGateway
from dev.gateway.hyperswitch_server import create_hyperswitch_app
from dev.gateway.processor import Processor

API_KEY = "test-key"


@pytest.fixture(scope="module")
def processor(tmp_path_factory):
    return Processor(tmp_path_factory.mktemp("hyperswitch") / "gateway.sqlite")


@pytest.fixture(scope="module")
async def hyperswitch_url(processor):
    app = create_hyperswitch_app(processor, API_KEY)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serve_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serve_task


@pytest.fixture
async def create_hyperswitch(hyperswitch_url):
    gateways = []

    def create(base_url=hyperswitch_url, api_key=API_KEY, **options):
        gateways.append(HyperswitchPaymentGateway(base_url, api_key, **options))
        return gateways[-1]

    yield create
    for gateway in gateways:
        await gateway.aclose()
