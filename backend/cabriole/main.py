"""The production entry points: `app` for uvicorn and `worker` for Celery."""

from cabriole.adapters.addok import AddokGeocoder
from cabriole.adapters.hyperswitch import HyperswitchPaymentGateway
from cabriole.adapters.osrm import OsrmRouter
from cabriole.app import create_app
from cabriole.core.context import Adapters
from cabriole.core.logs import configure_logging
from cabriole.production_settings import load_production_settings
from cabriole.worker import create_worker, enable_heartbeat

settings = load_production_settings()
configure_logging(settings.log_level)
adapters = Adapters(
    payment_gateway=HyperswitchPaymentGateway(
        settings.hyperswitch_url, settings.hyperswitch_api_key.get_secret_value()
    ),
    geocoder=AddokGeocoder(settings.addok_url),
    router=OsrmRouter(settings.osrm_url),
)

app = create_app(settings, adapters)
worker = create_worker(settings, adapters)
if settings.heartbeat_path is not None:
    enable_heartbeat(settings.heartbeat_path)
