"""Random mixes of orders, edits, refunds and gateway faults must leave the books balanced."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from uuid import uuid4

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, rule, run_state_machine_as_test

from dev.gateway import cards
from dev.gateway.fake import Fault
from tests.payments.scenario import create_tour, read_body, schedule_trip

SEED = 1110
MACHINE_SETTINGS = settings(
    max_examples=30,
    stateful_step_count=20,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
OPEN_STATES = ("requested", "driver_en_route")
SETTLED_BILL_STATUSES = ("paid", "released", "flagged", "written_off")
OPERATIONS = [
    "authorize_payment",
    "capture_payment",
    "void_payment",
    "get_payment",
    "refund_payment",
]

# No strategy depends on the state: concurrent jobs take injected faults in any order.
indexes = st.integers(0, 5)
durations = st.sampled_from([30, 60, 90, 120])
faults = st.none() | st.sampled_from(Fault)


@dataclass
class TrackedOrder:
    body: dict
    trip: dict
    # What the customer owes according to the replies that the API gave.
    owed_cents: int
    state: str = "requested"
    driver: object = None


def run_on_loop(method):
    """Hypothesis is synchronous and runs in a thread; the application lives on the test's loop."""

    @wraps(method)
    def run(self, *arguments, **keywords):
        coroutine = method(self, *arguments, **keywords)
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    return run


class PaymentMachine(RuleBasedStateMachine):
    def __init__(self, loop, create_scenario):
        super().__init__()
        self.loop = loop
        self.create_scenario = create_scenario
        self.scenario = None
        self.orders = []

    def select_order(self, index, *states):
        orders = [order for order in self.orders if order.state in states]
        return orders[index % len(orders)] if orders else None

    def add_fault(self, operation, fault):
        if fault is not None:
            self.scenario.gateway.inject_fault(operation, fault)

    async def add_order(self, trip, attempt_count=1):
        quote = await self.scenario.create_quote(trip)
        for _ in range(attempt_count):
            response = await self.scenario.confirm_quote(quote)
        assert response.status_code in (201, 402, 503), response.text
        if response.is_success:
            self.orders.append(TrackedOrder(response.json(), trip, quote["totalCents"]))

    async def complete(self, order):
        await self.scenario.complete_order(order.body, order.driver)
        order.state = "completed"

    @initialize(capture_fault=faults)
    @run_on_loop
    async def start(self, capture_fault):
        self.scenario = await self.create_scenario()
        for minutes in (30, 60, 90):
            await self.add_order(create_tour(minutes))
        await self.complete(self.orders[0])
        self.add_fault("capture_payment", capture_fault)
        await self.scenario.run_payment_jobs()

    @rule(
        minutes=durations,
        hours_ahead=st.sampled_from([None, None, 113, 167]),
        fault=faults,
        attempt_count=st.integers(1, 2),
    )
    @run_on_loop
    async def confirm_order(self, minutes, hours_ahead, fault, attempt_count):
        trip = create_tour(minutes)
        self.add_fault("authorize_payment", fault)
        await self.add_order(
            schedule_trip(trip, hours_ahead) if hours_ahead else trip, attempt_count
        )

    @rule(index=indexes, minutes=st.lists(durations, min_size=1, max_size=2), fault=faults)
    @run_on_loop
    async def edit_order(self, index, minutes, fault):
        """Two durations stand for two operators who save at once."""
        if not (order := self.select_order(index, *OPEN_STATES)):
            return
        trips = [{**order.trip, "tourMinutes": item} for item in minutes]
        trips = [trip for trip in trips if trip != order.trip]
        edits = [await self.scenario.prepare_edit(order.body, trip) for trip in trips]
        self.add_fault("authorize_payment", fault)
        responses = await asyncio.gather(
            *(self.scenario.send_edit(order.body, edit) for edit in edits)
        )
        for edit, response in zip(edits, responses, strict=True):
            assert response.status_code in (200, 402, 409, 503), response.text
            if response.is_success:
                order.trip, order.owed_cents = edit["trip"], edit["expectedTotalCents"]

    async def prepare_dispatch(self, order):
        """Make a scheduled order due, and return whether a driver can take it."""
        if "scheduledAt" in order.trip and order.state == "requested":
            await self.scenario.advance_to_dispatch(order.body)
            await self.refresh_states()
            current = await self.scenario.get_order(order.body)
            return order.state == "requested" and not current["needsCardUpdate"]
        return True

    async def refresh_states(self):
        for order in self.orders:
            if order.state == "requested":
                order.state = (await self.scenario.get_order(order.body))["state"]
                if order.state == "no_driver":
                    order.owed_cents = 0

    @rule(index=indexes, fault=faults)
    @run_on_loop
    async def complete_order(self, index, fault):
        order = self.select_order(index, *OPEN_STATES)
        if order and await self.prepare_dispatch(order):
            await self.complete(order)
            self.add_fault("capture_payment", fault)
            await self.scenario.run_payment_jobs()

    @rule(index=indexes)
    @run_on_loop
    async def send_driver(self, index):
        order = self.select_order(index, "requested")
        if order and await self.prepare_dispatch(order):
            order.driver = await self.scenario.send_driver(order.body)
            order.state = "driver_en_route"

    async def cancel(self, order, is_fee_waived):
        current = await self.scenario.get_order(order.body)
        await self.scenario.cancel_order(order.body, waiveFee=is_fee_waived)
        order.owed_cents = 0 if is_fee_waived else current["cancellationFeeCents"]
        order.state = "cancelled"

    @rule(index=indexes, is_fee_waived=st.booleans(), fault=faults)
    @run_on_loop
    async def cancel_order(self, index, is_fee_waived, fault):
        if order := self.select_order(index, *OPEN_STATES):
            await self.cancel(order, is_fee_waived)
            self.add_fault("void_payment", fault)

    @rule(
        index=indexes,
        amount_cents=st.integers(1, 2000),
        fault=faults,
        request_count=st.integers(1, 2),
    )
    @run_on_loop
    async def refund_order(self, index, amount_cents, fault, request_count):
        if not (order := self.select_order(index, "completed", "cancelled")):
            return
        refund_id = uuid4()
        self.add_fault("refund_payment", fault)
        for _ in range(request_count):
            response = await self.scenario.refund_order(order.body, amount_cents, refund_id)
            assert response.status_code in (200, 409), response.text

    @rule(index=indexes, is_written_off=st.booleans())
    @run_on_loop
    async def handle_unpaid_bill(self, index, is_written_off):
        if order := self.select_order(index, "completed", "cancelled"):
            action = self.scenario.write_off_bill if is_written_off else self.scenario.retry_bill
            response, _ = await asyncio.gather(action(order.body), self.scenario.run_payment_jobs())
            assert response.status_code in (200, 409), response.text

    @rule(number=st.sampled_from([cards.APPROVED_MASTERCARD, cards.CAPTURE_FAILED_CARD]))
    @run_on_loop
    async def replace_card(self, number):
        read_body(await self.scenario.save_card(number))

    @rule(operation=st.sampled_from(OPERATIONS), fault=st.sampled_from(Fault))
    def inject_fault(self, operation, fault):
        self.add_fault(operation, fault)

    @rule(minutes=st.sampled_from([0, 2, 2, 60, 360, 7000]))
    @run_on_loop
    async def run_jobs_twice_at_once(self, minutes):
        self.scenario.clock.shift(timedelta(minutes=minutes))
        await self.scenario.run_order_jobs()
        await asyncio.gather(self.scenario.run_payment_jobs(), self.scenario.run_payment_jobs())
        await self.refresh_states()

    async def check_order(self, order, ledger):
        """Assert that the order was charged at most once, and return its receipts' net total."""
        payments = await self.scenario.get_payments(order.body)
        documents = await self.scenario.list_receipts(order.body)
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

    @run_on_loop
    async def teardown(self):
        if self.scenario is None:
            return
        self.scenario.gateway.clear_faults()
        while order := self.select_order(0, *OPEN_STATES):
            await self.cancel(order, is_fee_waived=False)
        # Checked well before expiry, which would hide an authorization that was left open.
        await self.scenario.advance_time()
        await self.scenario.advance_time()
        assert "authorized" not in {payment.status for payment in self.scenario.list_payments()}
        await self.scenario.exhaust_retries()

        ledger = {payment.id: payment for payment in self.scenario.list_payments()}
        receipts_net_cents = sum([await self.check_order(order, ledger) for order in self.orders])
        gateway_net_cents = sum(
            item.captured_cents - item.refunded_cents for item in ledger.values()
        )
        assert gateway_net_cents == receipts_net_cents


async def test_gateway_net_charges_equal_the_receipts(create_scenario):
    loop = asyncio.get_running_loop()

    @seed(SEED)
    def create_machine():
        return PaymentMachine(loop, create_scenario)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
