import socket
from contextlib import aclosing

import pytest
from httpx import AsyncClient

from cabriole.adapters.addok import AddokGeocoder
from cabriole.adapters.osrm import OsrmRouter
from dev.geo.server import create_geo_server
from tests.servers import serve_app


@pytest.fixture(scope="module")
async def geo_server_url():
    async with serve_app(create_geo_server()) as url:
        yield url


@pytest.fixture
def refusing_url():
    """A port that is bound but not listening, so that connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


@pytest.fixture
async def set_fault(geo_server_url):
    async with AsyncClient(base_url=geo_server_url) as client:
        yield lambda **fault: client.put("/fault", json=fault)
        await client.put("/fault", json={})


@pytest.fixture
async def osrm_router(geo_server_url):
    async with aclosing(OsrmRouter(geo_server_url)) as router:
        yield router


@pytest.fixture
async def addok_geocoder(geo_server_url):
    async with aclosing(AddokGeocoder(geo_server_url)) as geocoder:
        yield geocoder
