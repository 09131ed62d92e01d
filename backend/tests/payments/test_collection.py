from uuid import uuid4

import pytest
from sqlalchemy import select

from cabriole.audit.models import StaffAction
from cabriole.payments.leases import STALLED_DEFERRAL_COUNT, claim_due_rows
from cabriole.payments.models import Bill
from dev.gateway.cards import APPROVED_CARD
from dev.gateway.fake import Fault
from tests.scenarios import read_body, read_error


@pytest.fixture
async def flagged_order(payer):
    """A flagged bill whose next capture would succeed."""
    payer.gateway.inject_fault("capture_payment", Fault.DECLINE, count=4)
    order = await payer.complete_ride()
    await payer.exhaust_retries()
    return order


async def list_bills(payer, **parameters):
    return read_body(await payer.support.client.get("/support/bills", params=parameters))


async def test_flagged_list_shows_the_amount_and_the_customer(payer, flagged_order):
    await payer.complete_ride()

    [bill] = (await list_bills(payer))["items"]

    assert bill["orderReference"] == flagged_order["orderReference"]
    assert (bill["amountCents"], bill["customerName"]) == (1110, "Camille Martin")


async def test_bills_being_retried_are_listed_by_page(failing_payer):
    orders = [await failing_payer.complete_ride() for _ in range(2)]

    first_page = await list_bills(failing_payer, status="due", limit=1)
    last_page = await list_bills(failing_payer, status="due", cursor=first_page["nextCursor"])

    listed_ids = [bill["orderId"] for bill in first_page["items"] + last_page["items"]]
    assert listed_ids == [orders[1]["id"], orders[0]["id"]]


async def test_retry_charges_a_flagged_bill(payer, flagged_order):
    bill = read_body(await payer.retry_bill(flagged_order))

    assert (bill["status"], bill["chargedCents"]) == ("paid", 1110)


async def test_declined_retry_flags_the_bill_again(payer, flagged_order):
    payer.gateway.inject_fault("authorize_payment", Fault.DECLINE)

    bill = read_body(await payer.retry_bill(flagged_order))

    assert (bill["status"], bill["failureCount"]) == ("flagged", 5)


async def test_retry_of_a_paid_bill_is_refused(payer):
    order = await payer.complete_ride()

    assert read_error(await payer.retry_bill(order)) == (409, "bill_not_unpaid")


async def test_retry_is_refused_while_a_worker_holds_the_bill(payer, context):
    order = await payer.create_order()
    await payer.complete_order(order)
    await claim_due_rows(context, Bill)

    assert read_error(await payer.retry_bill(order)) == (409, "charge_in_progress")


async def test_write_off_is_refused_while_a_capture_is_unknown(payer, flagged_order):
    payer.gateway.inject_fault("capture_payment", Fault.TIMEOUT_AFTER_EFFECT)
    await payer.retry_bill(flagged_order)

    assert read_error(await payer.write_off_bill(flagged_order)) == (409, "charge_in_progress")


async def test_written_off_bill_is_not_charged_to_a_new_card(payer, flagged_order):
    read_body(await payer.write_off_bill(flagged_order))

    await payer.save_card(APPROVED_CARD)
    await payer.advance_time()

    assert (await payer.get_bill(flagged_order))["status"] == "written_off"
    assert payer.read_ledger() == [("failed", 0)] * 4


async def test_write_off_allows_account_deletion(payer, flagged_order):
    await payer.write_off_bill(flagged_order)

    assert (await payer.customer.client.delete("/me")).status_code == 204


async def test_staff_actions_on_money_are_recorded(payer, flagged_order, context):
    payer.gateway.inject_fault("authorize_payment", Fault.DECLINE)
    await payer.retry_bill(flagged_order)
    await payer.write_off_bill(flagged_order)
    await payer.refund_order(await payer.complete_ride(), 100)

    result = await context.database.execute(
        select(StaffAction.action)
        .where(StaffAction.actor_id == payer.support.id)
        .order_by(StaffAction.at)
    )

    assert result.scalars().all() == ["retry_bill", "write_off_bill", "refund_payment"]


async def test_unknown_order_is_not_found(payer):
    order = {"id": uuid4()}

    responses = [
        await payer.retry_bill(order),
        await payer.write_off_bill(order),
        await payer.refund_order(order, 100),
        await payer.support.client.get(f"/support/orders/{order['id']}/payments"),
    ]

    assert {read_error(response) for response in responses} == {(404, "not_found")}


@pytest.fixture
async def stalled_order(payer):
    """An order whose capture the gateway has kept processing for over an hour."""
    payer.gateway.inject_fault("capture_payment", Fault.PROCESSING)
    payer.gateway.inject_fault("get_payment", Fault.PROCESSING, count=100)
    order = await payer.complete_ride()
    for _ in range(STALLED_DEFERRAL_COUNT - 1):
        assert (await list_bills(payer))["items"] == []
        await payer.advance_time()
    return order


async def test_payment_that_stays_processing_reaches_the_flagged_list(payer, stalled_order):
    [bill] = (await list_bills(payer))["items"]

    assert (bill["orderId"], bill["status"], bill["failureCount"]) == (
        stalled_order["id"],
        "due",
        0,
    )


async def test_stalled_payment_cannot_be_written_off(payer, stalled_order):
    assert read_error(await payer.write_off_bill(stalled_order)) == (409, "charge_in_progress")


async def test_stalled_payment_leaves_the_flagged_list_once_captured(payer, stalled_order):
    payer.gateway.clear_faults()

    await payer.advance_time()

    assert (await list_bills(payer))["items"] == []
    assert payer.read_ledger() == [("captured", 1110)]
