import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from cabriole.payments.bills import adopt_authorization, authorize_bill
from cabriole.payments.errors import PaymentUnavailableError
from dev.gateway.cards import APPROVED_CARD, AUTHORIZATION_DECLINED_CARD
from dev.gateway.fake import Fault
from tests.payments.payer import RIDE, create_tour, schedule_trip
from tests.scenarios import read_body, read_error

UNKNOWN_OUTCOMES = [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT, Fault.PROCESSING]


async def test_confirmation_authorizes_the_total(payer):
    await payer.create_order()

    [payment] = payer.list_payments()
    assert (payment.status, payment.amount_cents) == ("authorized", 1110)


async def test_job_leaves_the_authorization_of_an_open_order(payer):
    await payer.create_order()

    await payer.advance_time()

    assert payer.read_ledger() == [("authorized", 0)]


async def test_simultaneous_confirmations_make_one_authorization(payer):
    quote = await payer.create_quote()

    responses = await asyncio.gather(payer.confirm_quote(quote), payer.confirm_quote(quote))

    assert len({read_body(response)["id"] for response in responses}) == 1
    assert payer.read_ledger() == [("authorized", 0)]


async def test_declined_quote_can_be_confirmed_with_another_card(create_payer):
    payer = await create_payer(card_number=AUTHORIZATION_DECLINED_CARD)
    quote = await payer.create_quote()
    assert read_error(await payer.confirm_quote(quote)) == (402, "card_declined")

    await payer.save_card(APPROVED_CARD)

    assert read_body(await payer.confirm_quote(quote))["state"] == "requested"


async def test_token_unknown_to_the_gateway_is_a_decline(payer):
    await payer.create_order()
    await payer.gateway.delete_token(payer.list_payments()[0].token)

    response = await payer.confirm_quote(await payer.create_quote())

    assert read_error(response) == (402, "card_declined")


@pytest.mark.parametrize("fault", UNKNOWN_OUTCOMES)
async def test_confirming_again_after_an_unknown_outcome_reuses_the_payment(payer, fault):
    quote = await payer.create_quote()
    payer.gateway.inject_fault("authorize_payment", fault)
    assert read_error(await payer.confirm_quote(quote)) == (503, "payment_unavailable")

    order = read_body(await payer.confirm_quote(quote))

    assert payer.read_ledger() == [("authorized", 0)]
    assert len((await payer.get_payments(order))["payments"]) == 1


async def test_decline_that_is_read_back_is_reported_without_another_payment(create_payer):
    payer = await create_payer(card_number=AUTHORIZATION_DECLINED_CARD)
    quote = await payer.create_quote()
    payer.gateway.inject_fault("authorize_payment", Fault.PROCESSING)
    await payer.confirm_quote(quote)

    assert read_error(await payer.confirm_quote(quote)) == (402, "card_declined")
    assert payer.read_ledger() == [("failed", 0)]


async def test_no_payment_starts_while_another_is_processing(payer):
    order = await payer.create_order(create_tour(30))
    payer.gateway.inject_fault("authorize_payment", Fault.PROCESSING)
    payer.gateway.inject_fault("get_payment", Fault.PROCESSING)
    await payer.edit_order(order, create_tour(60))

    response = await payer.edit_order(order, create_tour(90))

    assert read_error(response) == (503, "payment_unavailable")
    assert len(payer.list_payments()) == 2


@pytest.mark.parametrize(
    ("fault", "expected_ledger"),
    [(Fault.TIMEOUT_BEFORE_EFFECT, []), (Fault.TIMEOUT_AFTER_EFFECT, [("voided", 0)])],
)
async def test_job_reconciles_a_confirmation_that_timed_out(payer, fault, expected_ledger):
    payer.gateway.inject_fault("authorize_payment", fault)
    await payer.confirm_quote(await payer.create_quote())

    await payer.advance_time()

    assert payer.read_ledger() == expected_ledger


async def test_simultaneous_authorizations_of_one_amount_share_a_payment(payer, context):
    order_id = UUID((await payer.create_order())["id"])

    payment_ids = await asyncio.gather(*(authorize_bill(context, order_id, 2000) for _ in range(4)))

    assert len(set(payment_ids)) == 1
    assert len(payer.list_payments()) == 2


async def test_authorization_released_by_the_job_cannot_be_adopted(payer, context):
    order_id = UUID((await payer.create_order())["id"])
    payment_id = await authorize_bill(context, order_id, 2000)
    payer.gateway.inject_fault("void_payment", Fault.TIMEOUT_BEFORE_EFFECT)
    await payer.advance_time()

    with pytest.raises(PaymentUnavailableError):
        async with context.begin_transaction() as session:
            await adopt_authorization(session, order_id, payment_id)

    await payer.advance_time()
    assert payer.read_ledger() == [("authorized", 0), ("voided", 0)]


async def test_raised_total_replaces_the_authorization(payer):
    order = await payer.create_order(create_tour(30))

    total_cents = read_body(await payer.edit_order(order, create_tour(60)))["totalCents"]
    await payer.complete_order(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("voided", 0), ("captured", total_cents)]


async def test_declined_raise_keeps_the_old_total_and_authorization(payer):
    order = await payer.create_order(create_tour(30))
    payer.gateway.inject_fault("authorize_payment", Fault.DECLINE)

    response = await payer.edit_order(order, create_tour(60))
    await payer.advance_time()

    assert read_error(response) == (402, "card_declined")
    assert (await payer.get_order(order))["totalCents"] == order["totalCents"]
    assert payer.read_ledger() == [("authorized", 0), ("failed", 0)]


@pytest.mark.parametrize("other_minutes", [60, 90])
async def test_simultaneous_raises_leave_one_authorization(payer, other_minutes):
    order = await payer.create_order(create_tour(30))
    edits = [await payer.prepare_edit(order, create_tour(item)) for item in (60, other_minutes)]

    responses = await asyncio.gather(*(payer.send_edit(order, edit) for edit in edits))
    await payer.run_payment_jobs()

    assert sorted(response.status_code for response in responses) == [200, 409]
    held_cents = [item.amount_cents for item in payer.list_payments() if item.status != "voided"]
    assert held_cents == [(await payer.get_order(order))["totalCents"]]


async def test_free_cancellation_voids_the_authorization(payer):
    order = await payer.create_order()

    await payer.cancel_order(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("voided", 0)]
    assert await payer.list_receipts(order) == []


async def test_no_driver_voids_the_authorization(payer):
    order = await payer.create_order()

    payer.clock.shift(timedelta(minutes=10))
    await payer.run_order_jobs()
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("voided", 0)]
    assert (await payer.get_order(order))["chargedCents"] is None


@pytest.mark.parametrize("fault", UNKNOWN_OUTCOMES)
async def test_void_of_unknown_outcome_is_reconciled(payer, fault):
    order = await payer.create_order()
    await payer.cancel_order(order)
    payer.gateway.inject_fault("void_payment", fault)
    await payer.run_payment_jobs()

    await payer.advance_time()

    assert payer.read_ledger() == [("voided", 0)]
    assert [item["status"] for item in (await payer.get_payments(order))["payments"]] == ["voided"]


async def test_authorization_about_to_expire_is_renewed_at_dispatch(payer):
    order = await payer.create_order(schedule_trip(RIDE, hours=113))

    await payer.advance_to_dispatch(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("voided", 0), ("authorized", 0)]


async def test_authorization_that_is_still_valid_is_not_renewed(payer):
    order = await payer.create_order(schedule_trip(RIDE, hours=24))

    await payer.advance_to_dispatch(order)

    assert payer.read_ledger() == [("authorized", 0)]
