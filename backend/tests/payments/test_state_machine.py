"""Random mixes of orders, edits, refunds and gateway faults must leave every charge correct."""

import asyncio

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, rule, run_state_machine_as_test

from dev.gateway import cards
from dev.gateway.fake import Fault
from tests.payments.payment_model import PaymentModel
from tests.scenarios import read_body

SEED = 1110
# Shrinking is off because each replay takes seconds; a failure prints its steps.
MACHINE_SETTINGS = settings(
    max_examples=22,
    stateful_step_count=10,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

# No strategy depends on the state, since concurrent jobs take injected faults in any order.
indexes = st.integers(0, 3)
durations = st.sampled_from([90, 30, 60, 120])
faults = st.sampled_from([None, *Fault, None])
request_counts = st.integers(1, 2)
delays_in_minutes = st.sampled_from([2, 0, 60, 360, 7000])
operations = st.sampled_from(["get_payment", "get_refund", "void_payment", "authorize_payment"])

confirmations = st.tuples(durations, st.sampled_from([None, 113, 167]), faults, request_counts)
edits = st.tuples(indexes, st.lists(durations, min_size=1, max_size=2), faults)
completions = st.tuples(indexes, faults, st.sampled_from([1, 1, 4]))
cancellations = st.tuples(indexes, st.booleans(), faults)
refunds = st.tuples(indexes, st.sampled_from([33, 100, 60]), faults, request_counts)


class PaymentMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous; the application runs on `loop`."""

    def __init__(self, loop, create_payer):
        super().__init__()
        self.loop = loop
        self.model = PaymentModel(self.run_coroutine(create_payer()))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(edit=edits, completion=completions, refund_faults=st.permutations(Fault))
    def run_first_life_cycle(self, edit, completion, refund_faults):
        """Hypothesis disables most rules in any one example, so each starts with a whole cycle."""
        for minutes in (60, 30, 60):
            self.run_coroutine(self.model.confirm_order(minutes))
        self.edit_order(edit)
        self.complete_order(completion)
        self.run_jobs(minutes=2)
        for fault in refund_faults:
            self.refund_order((0, 10, fault, 1))

    @rule(confirmation=confirmations)
    def confirm_order(self, confirmation):
        self.run_coroutine(self.model.confirm_order(*confirmation))

    @rule(edit=edits)
    def edit_order(self, edit):
        self.run_coroutine(self.model.edit_order(*edit))

    @rule(completion=completions)
    def complete_order(self, completion):
        self.run_coroutine(self.model.complete_order(*completion))

    @rule(cancellation=cancellations)
    def cancel_order(self, cancellation):
        self.run_coroutine(self.model.cancel_order(*cancellation))

    @rule(refund=refunds)
    def refund_order(self, refund):
        self.run_coroutine(self.model.refund_order(*refund))

    @rule(index=indexes, is_written_off=st.booleans())
    def handle_unpaid_bill(self, index, is_written_off):
        self.run_coroutine(self.model.handle_unpaid_bill(index, is_written_off))

    @rule(number=st.sampled_from([cards.CAPTURE_FAILED_CARD, cards.APPROVED_MASTERCARD]))
    def replace_card(self, number):
        read_body(self.run_coroutine(self.model.payer.save_card(number)))

    @rule(minutes=delays_in_minutes, operation=operations, fault=faults)
    def run_jobs(self, minutes, operation=None, fault=None):
        self.model.inject_fault(operation, fault)
        self.run_coroutine(self.model.run_jobs(minutes))

    def teardown(self):
        self.run_coroutine(self.model.settle_and_check())


async def test_gateway_net_charges_equal_the_receipts(create_payer):
    loop = asyncio.get_running_loop()

    @seed(SEED)
    def create_machine():
        return PaymentMachine(loop, create_payer)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
