from datetime import timedelta

import pytest

from dev.gateway.cards import APPROVED_CARD
from dev.gateway.fake import Fault
from tests.scenarios import read_body, read_error


async def test_failed_capture_is_retried_after_1_6_and_24_hours(failing_payer):
    await failing_payer.complete_ride()
    retry_hours = []

    for hour in range(1, 31):
        payment_count = len(failing_payer.list_payments())
        await failing_payer.advance_time(timedelta(hours=1))
        if len(failing_payer.list_payments()) > payment_count:
            retry_hours.append(hour)

    assert retry_hours == [1, 6, 24]


async def test_third_failed_retry_flags_the_bill(failing_payer):
    order = await failing_payer.complete_ride()

    await failing_payer.exhaust_retries()

    bill = await failing_payer.get_bill(order)
    assert (bill["status"], bill["failureCount"], bill["retryAt"]) == ("flagged", 4, None)


async def test_retry_charges_a_new_payment(payer):
    payer.gateway.inject_fault("capture_payment", Fault.DECLINE)
    order = await payer.complete_ride()

    await payer.advance_time(timedelta(hours=1))

    assert payer.read_ledger() == [("failed", 0), ("captured", 1110)]
    assert len(await payer.list_receipts(order)) == 1


async def test_declined_authorization_counts_as_a_retry(payer):
    payer.gateway.inject_fault("capture_payment", Fault.DECLINE)
    order = await payer.complete_ride()
    payer.gateway.inject_fault("authorize_payment", Fault.DECLINE)

    await payer.advance_time(timedelta(hours=1))

    assert (await payer.get_bill(order))["failureCount"] == 2


async def test_refusal_that_is_read_back_waits_for_the_scheduled_retry(failing_payer):
    failing_payer.gateway.inject_fault("capture_payment", Fault.PROCESSING)
    order = await failing_payer.complete_ride()

    await failing_payer.advance_time()

    assert (await failing_payer.get_bill(order))["failureCount"] == 1
    assert failing_payer.read_ledger() == [("failed", 0)]


async def test_customer_is_emailed_at_the_first_failure_and_at_the_flag(
    failing_payer, list_email_kinds
):
    await failing_payer.complete_ride()
    assert (await list_email_kinds()).count("payment_failed") == 1

    await failing_payer.exhaust_retries()

    assert (await list_email_kinds()).count("payment_failed") == 2


async def test_outage_counts_no_failure(payer, list_email_kinds):
    order = await payer.create_order()
    await payer.complete_order(order)
    payer.gateway.is_available = False
    await payer.exhaust_retries()
    payer.gateway.is_available = True

    await payer.advance_time()

    bill = await payer.get_bill(order)
    assert (bill["status"], bill["failureCount"]) == ("paid", 0)
    assert "payment_failed" not in await list_email_kinds()


async def test_outage_leaves_all_three_retries(failing_payer):
    order = await failing_payer.complete_ride()
    failing_payer.gateway.is_available = False
    await failing_payer.exhaust_retries()
    failing_payer.gateway.is_available = True
    statuses = []

    for _ in range(3):
        await failing_payer.advance_time(timedelta(hours=1))
        statuses.append((await failing_payer.get_bill(order))["status"])

    assert statuses == ["due", "due", "flagged"]


async def test_retry_by_support_keeps_the_schedule(failing_payer):
    order = await failing_payer.complete_ride()
    expected_retry_at = (await failing_payer.get_bill(order))["retryAt"]

    bill = read_body(await failing_payer.retry_bill(order))

    assert (bill["failureCount"], bill["retryAt"]) == (2, expected_retry_at)


@pytest.mark.parametrize("is_flagged", [False, True])
async def test_new_card_retries_an_unpaid_charge(failing_payer, is_flagged):
    order = await failing_payer.complete_ride()
    if is_flagged:
        await failing_payer.exhaust_retries()

    await failing_payer.save_card(APPROVED_CARD)
    await failing_payer.run_payment_jobs()

    assert (await failing_payer.get_order(order))["chargedCents"] == 1110


async def test_card_saved_during_the_ride_is_tried_when_the_old_one_fails(failing_payer):
    order = await failing_payer.create_order()
    await failing_payer.save_card(APPROVED_CARD)

    await failing_payer.complete_order(order)
    await failing_payer.run_payment_jobs()

    assert failing_payer.read_ledger() == [("failed", 0), ("captured", 1110)]


async def test_unpaid_charge_blocks_account_deletion(failing_payer):
    await failing_payer.complete_ride()

    response = await failing_payer.customer.client.delete("/me")

    assert read_error(response) == (409, "deletion_blocked_by_unpaid_charge")
