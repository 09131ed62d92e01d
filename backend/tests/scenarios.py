"""Fixtures that bring an order to any state through the API."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from cabriole.core.clock import get_current_time
from cabriole.dispatch.deadlines import apply_deadlines
from cabriole.dispatch.offers import dispatch_orders
from cabriole.payments.authorizations import release_abandoned_payments
from cabriole.payments.charges import charge_due_bills
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP

PICKUP = CHECK_PICKUP.model_dump()
DROPOFF = CHECK_DROPOFF.model_dump()
FARTHER_DROPOFF = {**DROPOFF, "address": "Cité internationale", "lat": 45.7835}
NEARER_DROPOFF = {"address": "Place des Terreaux", "lat": 45.7675, "lon": 4.8335}
CONTACT_PHONE = "+33465710001"
PARCEL_FIELDS = {"parcelSize": "S", "recipientName": "Noa Petit", "recipientPhone": CONTACT_PHONE}
FIELDS_BY_TYPE = {
    "ride": {},
    "child": {
        "childName": "Léa",
        "meetContactName": "Mme Garnier",
        "meetContactPhone": CONTACT_PHONE,
    },
    "delivery": PARCEL_FIELDS,
    "pickup": PARCEL_FIELDS,
    "tour": {"tourMinutes": 60, "dropoff": None},
}
DRIVER_STATES = ["assigned", "driver_en_route", "arrived", "in_progress", "completed"]


def create_trip(type="ride", **fields):
    return {"type": type, "pickup": PICKUP, "dropoff": DROPOFF, **FIELDS_BY_TYPE[type], **fields}


def format_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


def read_body(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json()["code"]


async def get_json(account, path, **query):
    return read_body(await account.client.get(path, params=query))


async def request_quote(customer, **fields):
    return await customer.client.post("/quotes", json=create_trip(**fields))


async def confirm_quote(customer, quote):
    return await customer.client.post("/orders", json={"quoteId": quote["id"]})


async def start_duty(driver, lat=45.76, lon=4.835):
    read_body(
        await driver.client.put("/driver/duty", json={"onDuty": True, "lat": lat, "lon": lon})
    )


async def send_ping(driver, lat=45.759, lon=4.833, **age):
    at = get_current_time() - timedelta(**age)
    return await driver.client.post(
        "/driver/pings", json={"lat": lat, "lon": lon, "at": at.isoformat()}
    )


@dataclass
class Scenario:
    """One order with its three parties. `order` is the reply to its confirmation."""

    order: dict
    customer: object
    driver: object
    support: object

    @property
    def id(self):
        return self.order["id"]

    async def get_order(self):
        return await get_json(self.customer, f"/orders/{self.id}")

    async def get_state(self):
        return (await self.get_order())["state"]

    async def get_support_order(self):
        return await get_json(self.support, f"/support/orders/{self.id}")

    async def get_shift(self):
        return await get_json(self.driver, "/driver/shift")

    async def assign_driver(self, driver=None, **fields):
        body = {"driverId": str((driver or self.driver).id), **fields}
        return await self.support.client.post(f"/support/orders/{self.id}/assign", json=body)

    async def change_state(self, account, state, **fields):
        body = {"state": state, **fields}
        return await account.client.patch(f"/orders/{self.id}/state", json=body)

    async def make_step(self, state):
        codes = {name: self.order[name] for name in ("pickupCode", "handoverCode")}
        return await self.change_state(self.driver, state, **codes)

    async def enter_wrong_code(self, state, code_name, attempt_count=1):
        wrong_code = f"{(int(self.order[code_name]) + 1) % 10_000:04}"
        for _ in range(attempt_count):
            response = await self.change_state(self.driver, state, **{code_name: wrong_code})
        return response

    async def cancel_order(self, **fields):
        return await self.change_state(self.support, "cancelled", reason="Plans changed", **fields)

    async def report_incident(self, kind, account=None):
        client = (account or self.driver).client
        return await client.post(f"/orders/{self.id}/incident", json={"kind": kind})

    async def resolve_incident(self, outcome, **fields):
        body = {"outcome": outcome, "reason": "Called the driver", **fields}
        path = f"/support/orders/{self.id}/incident/resolve"
        return await self.support.client.post(path, json=body)

    async def preview_edit(self, **fields):
        path = f"/support/orders/{self.id}/preview"
        return await self.support.client.post(path, json=create_trip(**fields))

    async def edit_order(self, overrides=None, **fields):
        body = {
            "trip": create_trip(**fields),
            "version": (await self.get_support_order())["version"],
            "expectedTotalCents": (await self.preview_edit(**fields)).json().get("totalCents", 0),
            **(overrides or {}),
        }
        return await self.support.client.put(f"/support/orders/{self.id}", json=body)


@pytest.fixture
def create_scenario(create_account):
    async def create_scenario(state="requested", customer=None, driver=None, **fields):
        customer = customer or await create_account("customer")
        quote = read_body(await request_quote(customer, **fields))
        order = read_body(await confirm_quote(customer, quote))
        scenario = Scenario(
            order,
            customer,
            driver or await create_account("driver"),
            await create_account("support"),
        )
        if state != "requested":
            await start_duty(scenario.driver)
            read_body(await scenario.assign_driver())
            for step in DRIVER_STATES[1 : DRIVER_STATES.index(state) + 1]:
                read_body(await scenario.make_step(step))
        return scenario

    return create_scenario


@pytest.fixture
def advance_clock():
    """Move the clock forward by a `timedelta`'s keyword arguments; it keeps ticking."""
    with time_machine.travel(datetime.now(UTC)) as clock:
        yield lambda **duration: clock.shift(timedelta(**duration))


@pytest.fixture
def run_timers(run_jobs):
    return lambda: run_jobs(apply_deadlines, dispatch_orders)


@pytest.fixture
def settle_bills(run_jobs):
    return lambda: run_jobs(charge_due_bills, release_abandoned_payments)


@pytest.fixture
def list_email_kinds(read_outbox):
    async def list_kinds():
        return [email.message["kind"] for email in await read_outbox()]

    return list_kinds


@pytest.fixture
def create_discount_code(create_account):
    """Create the 20% code ETE27, or a variant of it, and return a reader of its use count."""

    async def create_discount_code(**fields):
        admin = await create_account("admin")
        body = create_discount_body(**fields)
        read_body(await admin.client.post("/admin/discount-codes", json=body))

        async def get_used_count():
            return (await get_json(admin, "/admin/discount-codes"))["items"][0]["usedCount"]

        return get_used_count

    return create_discount_code


def create_discount_body(**fields):
    return {
        "code": "ETE27",
        "percentOff": 20,
        "validFrom": format_time_from_now(days=-2),
        "validTo": format_time_from_now(days=30),
        "maxUses": 100,
        "onePerCustomer": False,
        **fields,
    }
