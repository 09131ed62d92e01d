from datetime import timedelta

import pytest

from dev.gateway.cards import APPROVED_CARD
from dev.gateway.fake import Fault
from tests.payments.scenario import read_body, read_error


async def test_failed_capture_is_retried_after_1_6_and_24_hours(failing_scenario):
    await failing_scenario.complete_ride()
    retry_hours = []

    for hour in range(1, 31):
        payment_count = len(failing_scenario.list_payments())
        await failing_scenario.advance_time(timedelta(hours=1))
        if len(failing_scenario.list_payments()) > payment_count:
            retry_hours.append(hour)

    assert retry_hours == [1, 6, 24]


async def test_third_failed_retry_flags_the_bill(failing_scenario):
    order = await failing_scenario.complete_ride()

    await failing_scenario.exhaust_retries()

    bill = await failing_scenario.get_bill(order)
    assert (bill["status"], bill["failureCount"], bill["retryAt"]) == ("flagged", 4, None)


async def test_retry_charges_a_new_payment(scenario):
    scenario.gateway.inject_fault("capture_payment", Fault.DECLINE)
    order = await scenario.complete_ride()

    await scenario.advance_time(timedelta(hours=1))

    assert scenario.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert len(await scenario.list_receipts(order)) == 1


async def test_declined_authorization_counts_as_a_retry(scenario):
    scenario.gateway.inject_fault("capture_payment", Fault.DECLINE)
    order = await scenario.complete_ride()
    scenario.gateway.inject_fault("authorize_payment", Fault.DECLINE)

    await scenario.advance_time(timedelta(hours=1))

    assert (await scenario.get_bill(order))["failureCount"] == 2


async def test_refusal_that_is_read_back_waits_for_the_scheduled_retry(failing_scenario):
    failing_scenario.gateway.inject_fault("capture_payment", Fault.PROCESSING)
    order = await failing_scenario.complete_ride()

    await failing_scenario.advance_time()

    assert (await failing_scenario.get_bill(order))["failureCount"] == 1
    assert failing_scenario.read_ledger() == [("failed", 0)]


async def test_customer_is_emailed_at_the_first_failure_and_at_the_flag(
    failing_scenario, list_email_kinds
):
    await failing_scenario.complete_ride()
    assert (await list_email_kinds()).count("payment_failed") == 1

    await failing_scenario.exhaust_retries()

    assert (await list_email_kinds()).count("payment_failed") == 2


async def test_outage_counts_no_failure(scenario, list_email_kinds):
    order = await scenario.create_order()
    await scenario.complete_order(order)
    scenario.gateway.is_available = False
    await scenario.exhaust_retries()
    scenario.gateway.is_available = True

    await scenario.advance_time()

    bill = await scenario.get_bill(order)
    assert (bill["status"], bill["failureCount"]) == ("paid", 0)
    assert "payment_failed" not in await list_email_kinds()


async def test_outage_leaves_all_three_retries(failing_scenario):
    order = await failing_scenario.complete_ride()
    failing_scenario.gateway.is_available = False
    await failing_scenario.exhaust_retries()
    failing_scenario.gateway.is_available = True
    statuses = []

    for _ in range(3):
        await failing_scenario.advance_time(timedelta(hours=1))
        statuses.append((await failing_scenario.get_bill(order))["status"])

    assert statuses == ["due", "due", "flagged"]


async def test_retry_by_support_keeps_the_schedule(failing_scenario):
    order = await failing_scenario.complete_ride()
    expected_retry_at = (await failing_scenario.get_bill(order))["retryAt"]

    bill = read_body(await failing_scenario.retry_bill(order))

    assert (bill["failureCount"], bill["retryAt"]) == (2, expected_retry_at)


@pytest.mark.parametrize("is_flagged", [False, True])
async def test_new_card_retries_an_unpaid_charge(failing_scenario, is_flagged):
    order = await failing_scenario.complete_ride()
    if is_flagged:
        await failing_scenario.exhaust_retries()

    await failing_scenario.save_card(APPROVED_CARD)
    await failing_scenario.run_payment_jobs()

    assert (await failing_scenario.get_order(order))["chargedCents"] == 1110


async def test_card_saved_during_the_ride_is_tried_when_the_old_one_fails(failing_scenario):
    order = await failing_scenario.create_order()
    await failing_scenario.save_card(APPROVED_CARD)

    await failing_scenario.complete_order(order)
    await failing_scenario.run_payment_jobs()

    assert failing_scenario.read_ledger() == [("failed", 0), ("captured", 1110)]


async def test_unpaid_charge_blocks_account_deletion(failing_scenario):
    await failing_scenario.complete_ride()

    response = await failing_scenario.customer.client.delete("/me")

    assert read_error(response) == (409, "deletion_blocked_by_unpaid_charge")
