"""The actions of the payment state machine, and what must hold once they have all settled."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from tests.payments.payer import create_tour, schedule_trip

OPEN_STATES = ("requested", "driver_en_route")
ENDED_STATES = ("completed", "cancelled")
SETTLED_BILL_STATUSES = ("paid", "released", "flagged", "written_off")


@dataclass
class TrackedOrder:
    body: dict
    trip: dict
    # What the customer owes according to the replies that the API gave.
    owed_cents: int
    state: str = "requested"
    driver: object = None


class PaymentModel:
    """Each action applies to the order at `index` among the eligible ones, if there is any."""

    def __init__(self, payer):
        self.payer = payer
        self.orders = []

    def select_order(self, index, states):
        orders = [order for order in self.orders if order.state in states]
        return orders[index % len(orders)] if orders else None

    def inject_fault(self, operation, fault, count=1):
        if fault is not None:
            self.payer.gateway.inject_fault(operation, fault, count)

    async def refresh_states(self):
        for order in self.orders:
            if order.state == "requested":
                order.state = (await self.payer.get_order(order.body))["state"]
                if order.state == "no_driver":
                    order.owed_cents = 0

    async def run_jobs(self, minutes=0):
        self.payer.clock.shift(timedelta(minutes=minutes))
        await self.payer.run_order_jobs()
        await asyncio.gather(self.payer.run_payment_jobs(), self.payer.run_payment_jobs())
        await self.refresh_states()

    async def confirm_order(self, minutes, hours_ahead=None, fault=None, request_count=1):
        trip = create_tour(minutes)
        trip = schedule_trip(trip, hours_ahead) if hours_ahead else trip
        quote = await self.payer.create_quote(trip)
        self.inject_fault("authorize_payment", fault)
        for _ in range(request_count):
            response = await self.payer.confirm_quote(quote)
        assert response.status_code in (201, 402, 503), response.text
        if response.is_success:
            self.orders.append(TrackedOrder(response.json(), trip, quote["totalCents"]))

    async def edit_order(self, index, durations, fault):
        """Send one edit per duration, all at once."""
        if not (order := self.select_order(index, OPEN_STATES)):
            return
        trips = [{**order.trip, "tourMinutes": minutes} for minutes in durations]
        trips = [trip for trip in trips if trip != order.trip]
        edits = [await self.payer.prepare_edit(order.body, trip) for trip in trips]
        self.inject_fault("authorize_payment", fault if edits else None)
        responses = await asyncio.gather(
            *(self.payer.send_edit(order.body, edit) for edit in edits)
        )
        for edit, response in zip(edits, responses, strict=True):
            assert response.status_code in (200, 402, 409, 503), response.text
            if response.is_success:
                order.trip, order.owed_cents = edit["trip"], edit["expectedTotalCents"]

    async def send_driver(self, order):
        """Return False when the order has expired, or its renewal has been declined."""
        if order.state == "requested":
            await self.payer.advance_to_dispatch(order.body)
            await self.refresh_states()
            current = await self.payer.get_order(order.body)
            if order.state == "requested" and not current["needsCardUpdate"]:
                order.driver = await self.payer.send_driver(order.body)
                order.state = "driver_en_route"
        return order.state == "driver_en_route"

    async def complete_order(self, index, fault, fault_count):
        order = self.select_order(index, OPEN_STATES)
        if order and await self.send_driver(order):
            await self.payer.complete_order(order.body, order.driver)
            order.state = "completed"
            self.inject_fault("capture_payment", fault, fault_count)
            await self.run_jobs()

    async def cancel_order(self, index, is_en_route=False, fault=None):
        order = self.select_order(index, OPEN_STATES)
        if order and (not is_en_route or await self.send_driver(order)):
            order.owed_cents = (await self.payer.get_order(order.body))["cancellationFeeCents"]
            await self.payer.cancel_order(order.body)
            order.state = "cancelled"
            self.inject_fault("capture_payment" if order.owed_cents else "void_payment", fault)

    async def refund_order(self, index, percentage, fault, request_count):
        order = self.select_order(index, ENDED_STATES)
        if not (order and order.owed_cents):
            return
        refund_id, amount_cents = uuid4(), order.owed_cents * percentage // 100
        self.inject_fault("refund_payment", fault)
        for _ in range(request_count):
            response = await self.payer.refund_order(order.body, amount_cents, refund_id)
            assert response.status_code in (200, 409), response.text

    async def handle_unpaid_bill(self, index, is_written_off):
        if order := self.select_order(index, ENDED_STATES):
            action = self.payer.write_off_bill if is_written_off else self.payer.retry_bill
            response, _ = await asyncio.gather(action(order.body), self.payer.run_payment_jobs())
            assert response.status_code in (200, 409), response.text

    async def check_order(self, order, ledger):
        """Assert that the order was charged at most once, and return its receipts' net total."""
        payments = await self.payer.get_payments(order.body)
        documents = await self.payer.list_receipts(order.body)
        bill = payments["bill"]
        expected_charges = [order.owed_cents] if bill["status"] == "paid" else []
        records = [ledger[item["id"]] for item in payments["payments"] if item["id"] in ledger]
        receipt_cents = [item["totalCents"] for item in documents if item["kind"] == "receipt"]
        credit_cents = sum(item["totalCents"] for item in documents if item["kind"] != "receipt")

        assert bill["status"] in SETTLED_BILL_STATUSES
        assert bill["amountCents"] == order.owed_cents
        assert [item.captured_cents for item in records if item.captured_cents] == expected_charges
        assert receipt_cents == expected_charges
        assert credit_cents == bill["refundedCents"] == sum(item.refunded_cents for item in records)
        assert not {"pending", "authorized"} & {item["status"] for item in payments["payments"]}
        return sum(receipt_cents) - credit_cents

    async def settle_and_check(self):
        self.payer.gateway.clear_faults()
        while self.select_order(0, OPEN_STATES):
            await self.cancel_order(0)
        # A charge may wait for one run, until a pending payment of its order is reconciled.
        await self.payer.advance_time()
        await self.payer.advance_time()
        # Checked before the retries, whose delay could expire an authorization left open.
        assert "authorized" not in {payment.status for payment in self.payer.list_payments()}
        await self.payer.exhaust_retries()

        payments = self.payer.list_payments()
        ledger = {payment.id: payment for payment in payments}
        expected_net_cents = sum([await self.check_order(order, ledger) for order in self.orders])
        assert (
            sum(item.captured_cents - item.refunded_cents for item in payments)
            == expected_net_cents
        )
