import pytest

from cabriole.adapters.hyperswitch import HyperswitchPaymentGateway
from dev.gateway.hyperswitch_server import create_hyperswitch_app
from dev.gateway.processor import Processor
from tests.servers import serve_app

API_KEY = "test-key"


@pytest.fixture(scope="module")
def processor(tmp_path_factory):
    return Processor(tmp_path_factory.mktemp("hyperswitch") / "gateway.sqlite")


@pytest.fixture(scope="module")
async def hyperswitch_url(processor):
    async with serve_app(create_hyperswitch_app(processor, API_KEY)) as url:
        yield url


@pytest.fixture
async def create_hyperswitch(hyperswitch_url):
    gateways = []

    def create_with_options(base_url=hyperswitch_url, api_key=API_KEY, **options):
        gateways.append(HyperswitchPaymentGateway(base_url, api_key, **options))
        return gateways[-1]

    yield create_with_options
    for gateway in gateways:
        await gateway.aclose()
