import asyncio
from uuid import uuid4

import pytest

from dev.gateway.fake import Fault
from tests.scenarios import read_body, read_error


@pytest.fixture
async def order(payer):
    return await payer.complete_ride()


def get_refunded_cents(payer):
    return sum(payment.refunded_cents for payment in payer.list_payments())


async def test_partial_refund_reduces_the_refundable_amount(payer, order):
    refund = read_body(await payer.refund_order(order, 300))

    payments = await payer.get_payments(order)
    assert refund["status"] == "succeeded"
    assert (payments["bill"]["refundedCents"], payments["refundableCents"]) == (300, 810)


async def test_full_refund_marks_the_payment_refunded(payer, order):
    await payer.refund_order(order, 1110)

    [payment] = (await payer.get_payments(order))["payments"]
    assert (payment["status"], get_refunded_cents(payer)) == ("refunded", 1110)


async def test_refund_above_the_remainder_is_refused(payer, order):
    await payer.refund_order(order, 300)

    assert read_error(await payer.refund_order(order, 811)) == (409, "refund_too_large")


async def test_refund_of_an_uncharged_order_is_refused(payer):
    order = await payer.create_order()

    assert read_error(await payer.refund_order(order, 1)) == (409, "refund_too_large")


@pytest.mark.parametrize("amount_cents", [0, -300, 2.5])
async def test_amount_must_be_a_positive_number_of_cents(payer, order, amount_cents):
    assert read_error(await payer.refund_order(order, amount_cents)) == (422, "invalid_input")


async def test_simultaneous_refunds_cannot_exceed_the_charge(payer, order):
    responses = await asyncio.gather(*(payer.refund_order(order, 700) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_refunded_cents(payer) == 700


async def test_simultaneous_replays_refund_once(payer, order):
    refund_id = uuid4()

    await asyncio.gather(*(payer.refund_order(order, 300, refund_id) for _ in range(3)))

    assert get_refunded_cents(payer) == 300


async def test_refund_id_cannot_be_reused_for_another_amount(payer, order):
    refund_id = uuid4()
    await payer.refund_order(order, 300, refund_id)

    response = await payer.refund_order(order, 400, refund_id)

    assert read_error(response) == (409, "refund_id_reused")


async def test_failed_refund_frees_its_amount_and_issues_no_credit_note(payer, order):
    payer.gateway.inject_fault("refund_payment", Fault.DECLINE)

    refund = read_body(await payer.refund_order(order, 300))

    assert refund["status"] == "failed"
    assert (await payer.get_payments(order))["refundableCents"] == 1110
    assert len(await payer.list_receipts(order)) == 1


async def test_pending_refund_reserves_its_amount(payer, order):
    payer.gateway.inject_fault("refund_payment", Fault.PROCESSING)

    await payer.refund_order(order, 300)

    payments = await payer.get_payments(order)
    assert (payments["bill"]["refundedCents"], payments["refundableCents"]) == (0, 810)


@pytest.mark.parametrize(
    "fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT, Fault.PROCESSING]
)
async def test_job_reconciles_a_pending_refund(payer, order, fault):
    payer.gateway.inject_fault("refund_payment", fault)
    assert read_body(await payer.refund_order(order, 300))["status"] == "pending"

    await payer.advance_time()

    assert get_refunded_cents(payer) == 300
    assert [item["totalCents"] for item in await payer.list_receipts(order)] == [1110, 300]


@pytest.mark.parametrize("amount_cents", [300, 1110])
async def test_delayed_request_that_overtakes_its_resend_is_recorded(
    payer, order, monkeypatch, amount_cents
):
    refund_payment = payer.gateway.refund_payment

    async def refund_twice(*arguments):
        await refund_payment(*arguments)
        return await refund_payment(*arguments)

    monkeypatch.setattr(payer.gateway, "refund_payment", refund_twice)

    await payer.refund_order(order, amount_cents)
    await payer.advance_time()

    assert (await payer.get_bill(order))["refundedCents"] == amount_cents
