import asyncio
from datetime import timedelta

import pytest

from cabriole.payments.charges import charge_bill, charge_due_bills
from cabriole.payments.leases import claim_due_rows, process_rows
from cabriole.payments.models import Bill
from dev.gateway.fake import Fault
from tests.payments.scenario import create_tour, read_body


async def test_completion_captures_the_total(scenario):
    order = await scenario.complete_ride()

    assert scenario.read_ledger() == [("captured", 1110)]
    assert (await scenario.get_order(order))["chargedCents"] == 1110


async def test_completion_does_not_wait_for_the_gateway(scenario):
    order = await scenario.create_order()
    scenario.gateway.is_available = False

    await scenario.complete_order(order)

    assert (await scenario.get_order(order))["state"] == "completed"


async def test_lowered_total_is_a_partial_capture(scenario):
    order = await scenario.create_order(create_tour(60))

    total_cents = read_body(await scenario.edit_order(order, create_tour(30)))["totalCents"]
    await scenario.complete_order(order)
    await scenario.run_payment_jobs()

    assert total_cents < order["totalCents"]
    assert scenario.read_ledger() == [("captured", total_cents)]


async def test_cancel_en_route_charges_base_fare(scenario):
    order = await scenario.create_order()
    await scenario.send_driver(order)

    await scenario.cancel_order(order)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("captured", 300)]
    [receipt] = await scenario.list_receipts(order)
    assert receipt["lines"] == [{"kind": "cancellation_fee", "amountCents": 300}]


async def test_waived_cancellation_fee_voids_the_authorization(scenario):
    order = await scenario.create_order()
    await scenario.send_driver(order)

    await scenario.cancel_order(order, waiveFee=True)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("voided", 0)]


@pytest.mark.parametrize(
    "fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT, Fault.PROCESSING]
)
async def test_capture_of_unknown_outcome_charges_once(scenario, fault):
    scenario.gateway.inject_fault("capture_payment", fault)
    order = await scenario.complete_ride()
    assert await scenario.list_receipts(order) == []

    await scenario.advance_time()

    assert scenario.read_ledger() == [("captured", 1110)]
    assert len(await scenario.list_receipts(order)) == 1


async def test_capture_read_back_after_the_authorization_lifetime_charges_once(scenario):
    scenario.gateway.inject_fault("capture_payment", Fault.TIMEOUT_AFTER_EFFECT)
    order = await scenario.complete_ride()

    await scenario.advance_time(timedelta(days=6))

    assert scenario.read_ledger() == [("captured", 1110)]
    assert (await scenario.get_bill(order))["status"] == "paid"


async def test_expired_authorization_is_replaced_without_counting_a_failure(scenario):
    order = await scenario.create_order()
    await scenario.complete_order(order)

    await scenario.advance_time(timedelta(hours=115))

    assert scenario.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert (await scenario.get_bill(order))["failureCount"] == 0


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT])
async def test_replacement_payment_of_unknown_outcome_is_reused(scenario, fault):
    await scenario.complete_order(await scenario.create_order())
    scenario.gateway.inject_fault("authorize_payment", fault)
    await scenario.advance_time(timedelta(hours=115))

    await scenario.advance_time()

    assert scenario.read_ledger() == [("failed", 0), ("captured", 1110)]


async def test_outage_backs_off_between_runs(scenario):
    scenario.gateway.inject_fault("capture_payment", Fault.TIMEOUT_BEFORE_EFFECT)
    scenario.clock.move_to("2027-03-01T10:00:00Z", tick=False)
    await scenario.complete_ride()

    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("authorized", 0)]


async def test_bill_claimed_by_a_crashed_worker_is_charged_after_its_lease(scenario, context):
    await scenario.complete_order(await scenario.create_order())
    await claim_due_rows(context, Bill)
    await scenario.run_payment_jobs()
    assert scenario.read_ledger() == [("authorized", 0)]

    await scenario.advance_time()

    assert scenario.read_ledger() == [("captured", 1110)]


async def test_worker_that_lost_its_lease_does_not_charge_again(scenario, context):
    order = await scenario.create_order()
    await scenario.complete_order(order)
    stale_bills = await claim_due_rows(context, Bill)
    scenario.clock.shift(timedelta(minutes=2))

    await asyncio.gather(process_rows(context, stale_bills, charge_bill), charge_due_bills(context))

    assert scenario.read_ledger() == [("captured", 1110)]
    assert len(await scenario.list_receipts(order)) == 1
