"""Tries every route as every role and without a session."""

import re
from uuid import uuid4

import pytest

from cabriole.app import create_app

ANONYMOUS = "anonymous"
CUSTOMER = ("customer",)
DRIVER = ("driver",)
ADMIN = ("admin",)
STAFF = ("support", *ADMIN)
CUSTOMER_AND_STAFF = (*CUSTOMER, *STAFF)
DRIVER_AND_STAFF = (*DRIVER, *STAFF)
SIGNED_IN = (*CUSTOMER, *DRIVER, *STAFF)
PUBLIC = (ANONYMOUS, *SIGNED_IN)

ROUTES_BY_CALLERS = {
    PUBLIC: [
        "GET /tracking/{token}",
        "GET /health",
        "GET /config",
        "GET /cities",
        "POST /auth/login",
        "POST /auth/code/request",
        "POST /auth/code/verify",
        "POST /auth/password-reset/request",
        "POST /auth/password-reset/verify",
        "POST /auth/sign-up",
        "POST /auth/sign-up/resend",
        "POST /auth/sign-up/verify",
    ],
    SIGNED_IN: [
        "GET /drivers/{driver_id}/position",
        "GET /geo/search",
        "GET /geo/reverse",
        "POST /auth/logout",
        "PUT /me/password",
        "GET /me",
        "PATCH /me",
    ],
    CUSTOMER: [
        "GET /orders",
        "POST /orders",
        "GET /orders/{order_id}",
        "GET /me/recent-addresses",
        "GET /vehicles/nearby",
        "POST /orders/{order_id}/tracking-links",
        "GET /orders/{order_id}/tracking-links",
        "DELETE /orders/{order_id}/tracking-links",
        "POST /quotes",
        "DELETE /me",
        "GET /me/addresses",
        "POST /me/addresses",
        "PUT /me/addresses/{id}",
        "DELETE /me/addresses/{id}",
        "POST /me/card/setups",
        "POST /me/card/setups/{setup_id}/complete",
        "GET /me/export",
    ],
    CUSTOMER_AND_STAFF: [
        "GET /orders/{order_id}/receipts",
        "GET /receipts/{receipt_id}/pdf",
    ],
    DRIVER: [
        "POST /driver/pings",
        "GET /driver/shift",
        "PUT /driver/duty",
        "GET /driver/orders",
        "GET /driver/figures",
        "POST /driver/offers/{order_id}/accept",
        "POST /driver/offers/{order_id}/decline",
    ],
    DRIVER_AND_STAFF: [
        "PATCH /orders/{order_id}/state",
        "POST /orders/{order_id}/incident",
    ],
    STAFF: [
        "GET /support/cities",
        "PUT /support/cities/{city_id}/dispatch",
        "GET /support/orders/{order_id}/payments",
        "POST /support/orders/{order_id}/refunds",
        "GET /support/bills",
        "POST /support/bills/{order_id}/retry",
        "POST /support/bills/{order_id}/write-off",
        "GET /support/orders",
        "GET /support/order-counts",
        "GET /support/orders/{order_id}",
        "PUT /support/orders/{order_id}",
        "POST /support/orders/{order_id}/preview",
        "GET /support/orders/{order_id}/drivers",
        "POST /support/orders/{order_id}/assign",
        "POST /support/orders/{order_id}/incident/resolve",
        "GET /support/drivers",
    ],
    ADMIN: [
        "GET /admin/cities/{city_id}",
        "PATCH /admin/cities/{city_id}",
        "PUT /admin/cities/{city_id}/tariffs/{order_type}",
        "POST /admin/cities/{city_id}/zone/preview",
        "PUT /admin/cities/{city_id}/zone",
        "GET /admin/receipts/export",
        "GET /admin/staff",
        "POST /admin/staff",
        "PATCH /admin/staff/{id}",
        "POST /admin/staff/{id}/suspend",
        "POST /admin/staff/{id}/reinstate",
        "POST /admin/staff/{id}/invitation",
        "GET /admin/discount-codes",
        "POST /admin/discount-codes",
        "PUT /admin/discount-codes/{discount_code_id}",
        "GET /admin/activity",
    ],
}
CALLERS_BY_ROUTE = {
    route: callers for callers, routes in ROUTES_BY_CALLERS.items() for route in routes
}
# The bodies are empty, except where the role is checked after the body.
BODIES_BY_ROUTE = {
    "PATCH /orders/{order_id}/state": {"state": "arrived"},
    "POST /orders/{order_id}/incident": {"kind": "other"},
}


def test_table_lists_exactly_the_routes_of_the_server(settings, adapters):
    paths = create_app(settings, adapters).openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(CALLERS_BY_ROUTE)


@pytest.mark.parametrize("route", CALLERS_BY_ROUTE)
async def test_route_admits_only_its_callers(route, client, create_account):
    method, path_template = route.split()
    path = re.sub(r"{\w+}", str(uuid4()), path_template)
    refusals = {}

    for caller in PUBLIC:
        caller_client = client if caller == ANONYMOUS else (await create_account(caller)).client
        response = await caller_client.request(method, path, json=BODIES_BY_ROUTE.get(route, {}))
        if response.status_code in (401, 403, 500):
            refusals[caller] = response.status_code

    assert refusals == {
        caller: 401 if caller == ANONYMOUS else 403
        for caller in PUBLIC
        if caller not in CALLERS_BY_ROUTE[route]
    }
