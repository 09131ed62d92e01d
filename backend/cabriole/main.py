"""The production entry points: `app` for uvicorn and `worker` for Celery."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import APIRouter, FastAPI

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
payment_gateway = HyperswitchPaymentGateway(
    settings.hyperswitch_url, settings.hyperswitch_api_key.get_secret_value()
)
geocoder = AddokGeocoder(settings.addok_url)
router = OsrmRouter(settings.osrm_url)
adapters = Adapters(payment_gateway, geocoder, router)


@asynccontextmanager
async def close_adapters_on_shutdown(_app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(payment_gateway), aclosing(geocoder), aclosing(router):
        yield


app = create_app(settings, adapters)
app.include_router(APIRouter(lifespan=close_adapters_on_shutdown))

worker = create_worker(settings, adapters)
if settings.heartbeat_path is not None:
    enable_heartbeat(settings.heartbeat_path)
