"""Failures that have been reported against similar products."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from cabriole.core.clock import get_current_time
from cabriole.discounts.models import DiscountCode
from cabriole.payments.charges import charge_due_bills
from tests.payments.scenario import RIDE, read_body, read_error, schedule_trip

DISCOUNTED_RIDE = {**RIDE, "discountCode": "DERNIER"}


@pytest.fixture
def create_single_use_code(context):
    async def create(**terms):
        now = get_current_time()
        async with context.begin_transaction() as session:
            session.add(
                DiscountCode(
                    code="DERNIER",
                    valid_from=now - timedelta(days=1),
                    valid_to=now + timedelta(days=1),
                    max_uses=1,
                    one_per_customer=False,
                    **terms,
                )
            )

    return create


async def test_completed_sent_twice_at_once_makes_one_capture_and_one_receipt(scenario):
    order = await scenario.create_order()
    driver = await scenario.start_order(order)

    responses = await asyncio.gather(
        *(scenario.change_state(driver, order, "completed") for _ in range(2))
    )
    await asyncio.gather(scenario.run_payment_jobs(), scenario.run_payment_jobs())

    assert [response.status_code for response in responses] == [200, 200]
    assert scenario.read_ledger() == [("captured", 1110)]
    assert len(await scenario.list_receipts(order)) == 1


async def test_order_167_hours_ahead_is_captured(scenario):
    order = await scenario.create_order(schedule_trip(RIDE, hours=167))

    await scenario.advance_to_dispatch(order)
    await scenario.complete_order(order)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert (await scenario.get_order(order))["chargedCents"] == 1110


async def test_replayed_refund_of_300_refunds_300(scenario):
    order = await scenario.complete_ride()
    refund_id = uuid4()

    first = read_body(await scenario.refund_order(order, 300, refund_id))
    second = read_body(await scenario.refund_order(order, 300, refund_id))

    assert first == second
    assert scenario.list_payments()[0].refunded_cents == 300


async def test_six_hour_retry_job_delivered_twice_makes_one_attempt(failing_scenario, context):
    await failing_scenario.complete_ride()
    await failing_scenario.advance_time(timedelta(hours=1))
    failing_scenario.clock.shift(timedelta(hours=5))

    await asyncio.gather(charge_due_bills(context), charge_due_bills(context))
    await charge_due_bills(context)

    assert failing_scenario.read_ledger() == [("failed", 0)] * 3


async def test_last_use_of_a_code_goes_to_one_of_two_customers(
    create_scenario, create_single_use_code, gateway
):
    scenarios = [await create_scenario() for _ in range(2)]
    await create_single_use_code(percent_off=20)
    quotes = [await scenario.create_quote(DISCOUNTED_RIDE) for scenario in scenarios]

    responses = await asyncio.gather(
        scenarios[0].confirm_quote(quotes[0]), scenarios[1].confirm_quote(quotes[1])
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_body(accepted)["totalCents"] == 888
    assert read_error(refused) == (409, "discount_exhausted")
    assert [payment.amount_cents for payment in gateway.list_payments()] == [888]


async def test_total_of_zero_skips_the_gateway(scenario, create_single_use_code):
    await create_single_use_code(amount_off_cents=5000)
    scenario.gateway.is_available = False

    order = await scenario.create_order(DISCOUNTED_RIDE)
    await scenario.complete_order(order)

    assert (await scenario.get_order(order))["chargedCents"] == 0
