from cabriole.core.context import Adapters
from dev.database import check_database_name
from dev.gateway.fake import FakePaymentGateway
from dev.geo.geocoder import FakeGeocoder
from dev.geo.router import StraightLineRouter
from dev.settings import DevSettings


def create_dev_adapters(settings: DevSettings) -> Adapters:
    """Processes that share a database share the fake gateway's records too."""
    state_path = settings.gateway_directory / f"{check_database_name(settings.database_url)}.sqlite"
    return Adapters(
        payment_gateway=FakePaymentGateway(state_path, settings.api_url),
        geocoder=FakeGeocoder(),
        router=StraightLineRouter(),
    )


def get_fake_gateway(adapters: Adapters) -> FakePaymentGateway:
    if not isinstance(adapters.payment_gateway, FakePaymentGateway):
        raise TypeError("adapters.payment_gateway must be a FakePaymentGateway")
    return adapters.payment_gateway
