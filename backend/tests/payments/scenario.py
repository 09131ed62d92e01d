"""One customer's orders and payments, driven through the HTTP API."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from cabriole.checkout.tasks import release_abandoned_claims
from cabriole.core.clock import get_current_time
from cabriole.dispatch.deadlines import apply_deadlines
from cabriole.orders.renewal import renew_authorizations
from cabriole.payments.tasks import JOBS
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP

RETURN_URL = "cabriole://card"
RIDE = {
    "type": "ride",
    "pickup": CHECK_PICKUP.model_dump(),
    "dropoff": CHECK_DROPOFF.model_dump(),
    "passengers": 1,
}
# Exceeds both a lease and the longest backoff.
RECOVERY_DELAY = timedelta(minutes=6)


def create_tour(minutes):
    return {"type": "tour", "pickup": RIDE["pickup"], "tourMinutes": minutes, "passengers": 1}


def schedule_trip(trip, hours):
    return {**trip, "scheduledAt": (get_current_time() + timedelta(hours=hours)).isoformat()}


def read_body(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


@dataclass
class Scenario:
    context: object
    clock: object
    create_account: object
    customer: object
    support: object

    @classmethod
    async def create(cls, context, clock, create_account, **customer_fields):
        customer = await create_account("customer", **customer_fields)
        return cls(context, clock, create_account, customer, await create_account("support"))

    @property
    def gateway(self):
        return self.context.adapters.payment_gateway

    def list_payments(self):
        return self.gateway.list_payments(self.customer.id)

    def read_ledger(self):
        """Return the gateway's view of the customer's payments as (status, captured cents)."""
        return [(payment.status, payment.captured_cents) for payment in self.list_payments()]

    async def run_payment_jobs(self):
        for job in JOBS:
            await job.run(self.context)

    async def run_order_jobs(self):
        for job in (release_abandoned_claims, renew_authorizations, apply_deadlines):
            await job(self.context)

    async def advance_time(self, delay=RECOVERY_DELAY):
        self.clock.shift(delay)
        await self.run_payment_jobs()

    async def advance_to_dispatch(self, order):
        delay = datetime.fromisoformat(order["dispatchAt"]) - get_current_time()
        self.clock.shift(max(delay, timedelta()))
        await self.run_order_jobs()

    async def create_card_setup(self, return_url=RETURN_URL):
        return await self.customer.client.post("/me/card/setups", json={"returnUrl": return_url})

    async def submit_card_form(self, number):
        setup = read_body(await self.create_card_setup())
        form = {"number": number, "expiry": "12/99", "securityCode": "123"}
        assert (await self.customer.client.post(setup["url"], data=form)).is_redirect
        return setup["id"]

    async def complete_card_setup(self, setup_id):
        return await self.customer.client.post(f"/me/card/setups/{setup_id}/complete")

    async def save_card(self, number):
        return await self.complete_card_setup(await self.submit_card_form(number))

    async def create_quote(self, trip=RIDE):
        return read_body(await self.customer.client.post("/quotes", json=trip))

    async def confirm_quote(self, quote):
        return await self.customer.client.post("/orders", json={"quoteId": quote["id"]})

    async def create_order(self, trip=RIDE):
        return read_body(await self.confirm_quote(await self.create_quote(trip)))

    async def get_order(self, order):
        return read_body(await self.customer.client.get(f"/orders/{order['id']}"))

    async def change_state(self, actor, order, state, **fields):
        body = {"state": state, **fields}
        return await actor.client.patch(f"/orders/{order['id']}/state", json=body)

    async def send_driver(self, order):
        """Bring the order to driver_en_route with a new driver, and return that driver."""
        driver = await self.create_account("driver")
        duty = {"onDuty": True, "lat": CHECK_PICKUP.lat, "lon": CHECK_PICKUP.lon}
        read_body(await driver.client.put("/driver/duty", json=duty))
        path = f"/support/orders/{order['id']}/assign"
        read_body(await self.support.client.post(path, json={"driverId": str(driver.id)}))
        read_body(await self.change_state(driver, order, "driver_en_route"))
        return driver

    async def start_order(self, order, driver=None):
        driver = driver or await self.send_driver(order)
        read_body(await self.change_state(driver, order, "arrived"))
        code = order["pickupCode"]
        read_body(await self.change_state(driver, order, "in_progress", pickupCode=code))
        return driver

    async def complete_order(self, order, driver=None):
        driver = await self.start_order(order, driver)
        read_body(await self.change_state(driver, order, "completed"))

    async def complete_ride(self):
        """Order and complete a ride, then run the jobs that charge it."""
        order = await self.create_order()
        await self.complete_order(order)
        await self.run_payment_jobs()
        return order

    async def exhaust_retries(self):
        for hours in (1, 5, 18):
            await self.advance_time(timedelta(hours=hours))

    async def cancel_order(self, order, **fields):
        reason = "Customer called"
        read_body(
            await self.change_state(self.support, order, "cancelled", reason=reason, **fields)
        )

    async def prepare_edit(self, order, trip):
        path = f"/support/orders/{order['id']}"
        version = read_body(await self.support.client.get(path))["version"]
        preview = read_body(await self.support.client.post(f"{path}/preview", json=trip))
        return {"trip": trip, "version": version, "expectedTotalCents": preview["totalCents"]}

    async def send_edit(self, order, edit):
        return await self.support.client.put(f"/support/orders/{order['id']}", json=edit)

    async def edit_order(self, order, trip):
        return await self.send_edit(order, await self.prepare_edit(order, trip))

    async def refund_order(self, order, amount_cents, refund_id=None):
        body = {"id": str(refund_id or uuid4()), "amountCents": amount_cents, "reason": "Late"}
        return await self.support.client.post(f"/support/orders/{order['id']}/refunds", json=body)

    async def retry_bill(self, order):
        return await self.support.client.post(f"/support/bills/{order['id']}/retry")

    async def write_off_bill(self, order):
        path = f"/support/bills/{order['id']}/write-off"
        return await self.support.client.post(path, json={"reason": "Customer unreachable"})

    async def get_payments(self, order):
        return read_body(await self.support.client.get(f"/support/orders/{order['id']}/payments"))

    async def get_bill(self, order):
        return (await self.get_payments(order))["bill"]

    async def list_receipts(self, order, reader=None):
        client = (reader or self.customer).client
        return read_body(await client.get(f"/orders/{order['id']}/receipts"))
