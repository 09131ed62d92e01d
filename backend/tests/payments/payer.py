"""One customer's cards, orders and bills, driven through the HTTP API."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from cabriole.checkout.tasks import release_abandoned_claims
from cabriole.core.clock import get_current_time
from cabriole.dispatch.deadlines import apply_deadlines
from cabriole.orders.renewal import renew_authorizations
from cabriole.payments.tasks import JOBS
from tests.scenarios import (
    Scenario,
    confirm_quote,
    create_trip,
    format_time_from_now,
    get_json,
    read_body,
    start_duty,
)

RETURN_URL = "cabriole://card"
RIDE = create_trip()
# Exceeds both a lease and the longest backoff.
RECOVERY_DELAY = timedelta(minutes=6)


def create_tour(minutes):
    return create_trip("tour", tourMinutes=minutes)


def schedule_trip(trip, hours):
    return {**trip, "scheduledAt": format_time_from_now(hours=hours)}


@dataclass
class Payer:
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
        return await confirm_quote(self.customer, quote)

    async def create_order(self, trip=RIDE):
        return read_body(await self.confirm_quote(await self.create_quote(trip)))

    def get_scenario(self, order, driver=None):
        return Scenario(order, self.customer, driver, self.support)

    async def get_order(self, order):
        return await self.get_scenario(order).get_order()

    async def send_driver(self, order):
        """Bring the order to driver_en_route with a new driver, and return that driver."""
        scenario = self.get_scenario(order, await self.create_account("driver"))
        await start_duty(scenario.driver)
        read_body(await scenario.assign_driver())
        read_body(await scenario.make_step("driver_en_route"))
        return scenario.driver

    async def complete_order(self, order, driver=None):
        scenario = self.get_scenario(order, driver or await self.send_driver(order))
        for state in ("arrived", "in_progress", "completed"):
            read_body(await scenario.make_step(state))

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
        read_body(await self.get_scenario(order).cancel_order(**fields))

    async def prepare_edit(self, order, trip):
        """Return the edit as an operator's screen holds it, so that two can be sent at once."""
        scenario = self.get_scenario(order)
        version = (await scenario.get_support_order())["version"]
        preview = read_body(await scenario.preview_edit(**trip))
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

    async def delete_account(self):
        read_body(await self.customer.client.delete("/me"))

    async def get_payments(self, order):
        return await get_json(self.support, f"/support/orders/{order['id']}/payments")

    async def get_bill(self, order):
        return (await self.get_payments(order))["bill"]

    async def list_receipts(self, order, reader=None):
        return await get_json(reader or self.customer, f"/orders/{order['id']}/receipts")
