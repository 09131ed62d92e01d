import asyncio
from datetime import timedelta

import pytest

from cabriole.payments.charges import charge_bill, charge_due_bills
from cabriole.payments.leases import claim_due_rows, process_rows
from cabriole.payments.models import Bill
from dev.gateway.fake import Fault
from tests.payments.payer import create_tour
from tests.scenarios import read_body


async def test_completion_captures_the_total(payer):
    order = await payer.complete_ride()

    assert payer.read_ledger() == [("captured", 1110)]
    assert (await payer.get_order(order))["chargedCents"] == 1110


async def test_completion_does_not_wait_for_the_gateway(payer):
    order = await payer.create_order()
    payer.gateway.is_available = False

    await payer.complete_order(order)

    assert (await payer.get_order(order))["state"] == "completed"


async def test_lowered_total_is_a_partial_capture(payer):
    order = await payer.create_order(create_tour(60))

    total_cents = read_body(await payer.edit_order(order, create_tour(30)))["totalCents"]
    await payer.complete_order(order)
    await payer.run_payment_jobs()

    assert total_cents < order["totalCents"]
    assert payer.read_ledger() == [("captured", total_cents)]


async def test_cancel_en_route_charges_base_fare(payer):
    order = await payer.create_order()
    await payer.send_driver(order)

    await payer.cancel_order(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("captured", 300)]
    [receipt] = await payer.list_receipts(order)
    assert receipt["lines"] == [{"kind": "cancellation_fee", "amountCents": 300}]


async def test_waived_cancellation_fee_voids_the_authorization(payer):
    order = await payer.create_order()
    await payer.send_driver(order)

    await payer.cancel_order(order, waiveFee=True)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("voided", 0)]


@pytest.mark.parametrize(
    "fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT, Fault.PROCESSING]
)
async def test_capture_of_unknown_outcome_charges_once(payer, fault):
    payer.gateway.inject_fault("capture_payment", fault)
    order = await payer.complete_ride()
    assert await payer.list_receipts(order) == []

    await payer.advance_time()

    assert payer.read_ledger() == [("captured", 1110)]
    assert len(await payer.list_receipts(order)) == 1


async def test_capture_read_back_after_the_authorization_lifetime_charges_once(payer):
    payer.gateway.inject_fault("capture_payment", Fault.TIMEOUT_AFTER_EFFECT)
    order = await payer.complete_ride()

    await payer.advance_time(timedelta(days=6))

    assert payer.read_ledger() == [("captured", 1110)]
    assert (await payer.get_bill(order))["status"] == "paid"


async def test_expired_authorization_is_replaced_without_counting_a_failure(payer):
    order = await payer.create_order()
    await payer.complete_order(order)

    await payer.advance_time(timedelta(hours=115))

    assert payer.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert (await payer.get_bill(order))["failureCount"] == 0


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT])
async def test_replacement_payment_of_unknown_outcome_is_reused(payer, fault):
    await payer.complete_order(await payer.create_order())
    payer.gateway.inject_fault("authorize_payment", fault)
    await payer.advance_time(timedelta(hours=115))

    await payer.advance_time()

    assert payer.read_ledger() == [("failed", 0), ("captured", 1110)]


async def test_outage_backs_off_between_runs(payer):
    payer.gateway.inject_fault("capture_payment", Fault.TIMEOUT_BEFORE_EFFECT)
    payer.clock.move_to("2027-03-01T10:00:00Z", tick=False)
    await payer.complete_ride()

    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("authorized", 0)]


async def test_bill_claimed_by_a_crashed_worker_is_charged_after_its_lease(payer, context):
    await payer.complete_order(await payer.create_order())
    await claim_due_rows(context, Bill)
    await payer.run_payment_jobs()
    assert payer.read_ledger() == [("authorized", 0)]

    await payer.advance_time()

    assert payer.read_ledger() == [("captured", 1110)]


async def test_worker_that_lost_its_lease_does_not_charge_again(payer, context):
    order = await payer.create_order()
    await payer.complete_order(order)
    stale_bills = await claim_due_rows(context, Bill)
    payer.clock.shift(timedelta(minutes=2))

    await asyncio.gather(process_rows(context, stale_bills, charge_bill), charge_due_bills(context))

    assert payer.read_ledger() == [("captured", 1110)]
    assert len(await payer.list_receipts(order)) == 1
