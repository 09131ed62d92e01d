import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from cabriole.activity.router import router as activity_router
from cabriole.auth.router import router as auth_router
from cabriole.checkout.router import router as checkout_router
from cabriole.cities.router import router as cities_router
from cabriole.core.context import Adapters, Context
from cabriole.core.error_responses import ERROR_RESPONSES, add_exception_handlers
from cabriole.core.events import SocketEvent
from cabriole.core.middleware import MAX_BODY_BYTES, RequestMiddleware
from cabriole.core.settings import Settings
from cabriole.customers.router import router as customers_router
from cabriole.discounts.router import router as discounts_router
from cabriole.dispatch.router import router as dispatch_router
from cabriole.geo.router import router as geo_router
from cabriole.orders.router import router as orders_router
from cabriole.payments.router import router as payments_router
from cabriole.privacy.router import router as privacy_router
from cabriole.quotes.router import router as quotes_router
from cabriole.realtime.hub import EventHub
from cabriole.realtime.router import router as realtime_router
from cabriole.receipts.router import router as receipts_router
from cabriole.shifts.router import router as shifts_router
from cabriole.staff.router import router as staff_router
from cabriole.support.router import router as support_router
from cabriole.system.router import router as system_router
from cabriole.tracking.router import router as tracking_router

GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in this order, so the most frequently called come first.
ROUTERS = (
    shifts_router,
    orders_router,
    tracking_router,
    quotes_router,
    checkout_router,
    dispatch_router,
    realtime_router,
    system_router,
    geo_router,
    cities_router,
    auth_router,
    customers_router,
    payments_router,
    receipts_router,
    privacy_router,
    support_router,
    staff_router,
    discounts_router,
    activity_router,
)


def tune_garbage_collector() -> None:
    """Stop rescanning the imported libraries, and the objects of every request in flight."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    tune_garbage_collector()
    yield
    await app.state.event_hub.close()
    await app.state.context.close()


def receive_socket_event(event: SocketEvent) -> None:
    """Describes the messages of the `/ws` WebSocket, for which OpenAPI has no other notation."""


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Cabriole",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation page loads its scripts from a CDN.
        docs=None,
        # Otherwise each request looks for an OpenTelemetry provider, and none is installed.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = Context(settings, adapters)
    app.state.event_hub = EventHub(app.state.context.events)
    for router in ROUTERS:
        app.include_router(router)
    app.webhooks.post("socket-event", operation_id="receive_socket_event")(receive_socket_event)

    add_exception_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(RequestMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Content-Disposition", "Date", "Retry-After", "X-Request-ID"],
        max_age=7200,
    )
    return app
