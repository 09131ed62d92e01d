"""Failures that have been reported against similar products."""

import asyncio
from datetime import timedelta
from uuid import uuid4

from cabriole.payments.charges import charge_due_bills
from tests.payments.payer import RIDE, schedule_trip
from tests.scenarios import read_body, read_error

DISCOUNTED_RIDE = {**RIDE, "discountCode": "ETE27"}


async def test_completed_sent_twice_at_once_makes_one_capture_and_one_receipt(
    payer, create_scenario
):
    scenario = await create_scenario("in_progress", payer.customer)

    responses = await asyncio.gather(*(scenario.make_step("completed") for _ in range(2)))
    await asyncio.gather(payer.run_payment_jobs(), payer.run_payment_jobs())

    assert [response.status_code for response in responses] == [200, 200]
    assert payer.read_ledger() == [("captured", 1110)]
    assert len(await payer.list_receipts(scenario.order)) == 1


async def test_order_167_hours_ahead_is_captured(payer):
    order = await payer.create_order(schedule_trip(RIDE, hours=167))

    await payer.advance_to_dispatch(order)
    await payer.complete_order(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert (await payer.get_order(order))["chargedCents"] == 1110


async def test_replayed_refund_of_300_refunds_300(payer):
    order = await payer.complete_ride()
    refund_id = uuid4()

    first = read_body(await payer.refund_order(order, 300, refund_id))
    second = read_body(await payer.refund_order(order, 300, refund_id))

    assert first == second
    assert payer.list_payments()[0].refunded_cents == 300


async def test_six_hour_retry_job_delivered_twice_makes_one_attempt(failing_payer, context):
    await failing_payer.complete_ride()
    await failing_payer.advance_time(timedelta(hours=1))
    failing_payer.clock.shift(timedelta(hours=5))

    await asyncio.gather(charge_due_bills(context), charge_due_bills(context))
    await charge_due_bills(context)

    assert failing_payer.read_ledger() == [("failed", 0)] * 3


async def test_last_use_of_a_code_goes_to_one_of_two_customers(
    create_payer, create_discount_code, gateway
):
    payers = [await create_payer() for _ in range(2)]
    await create_discount_code(maxUses=1)
    quotes = [await payer.create_quote(DISCOUNTED_RIDE) for payer in payers]

    responses = await asyncio.gather(
        payers[0].confirm_quote(quotes[0]), payers[1].confirm_quote(quotes[1])
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_body(accepted)["totalCents"] == 888
    assert read_error(refused) == (409, "discount_exhausted")
    assert [payment.amount_cents for payment in gateway.list_payments()] == [888]


async def test_total_of_zero_skips_the_gateway(payer, create_discount_code):
    await create_discount_code(percentOff=None, amountOffCents=5000)
    payer.gateway.is_available = False

    order = await payer.create_order(DISCOUNTED_RIDE)
    await payer.complete_order(order)

    assert (await payer.get_order(order))["chargedCents"] == 0
