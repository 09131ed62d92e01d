import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from cabriole.payments.bills import adopt_authorization, authorize_bill
from cabriole.payments.errors import PaymentUnavailableError
from dev.gateway.cards import APPROVED_CARD, AUTHORIZATION_DECLINED_CARD
from dev.gateway.fake import Fault
from tests.payments.scenario import RIDE, create_tour, read_body, read_error, schedule_trip

UNKNOWN_OUTCOMES = [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT, Fault.PROCESSING]


async def test_confirmation_authorizes_the_total(scenario):
    await scenario.create_order()

    [payment] = scenario.list_payments()
    assert (payment.status, payment.amount_cents) == ("authorized", 1110)


async def test_job_leaves_the_authorization_of_an_open_order(scenario):
    await scenario.create_order()

    await scenario.advance_time()

    assert scenario.read_ledger() == [("authorized", 0)]


async def test_simultaneous_confirmations_make_one_authorization(scenario):
    quote = await scenario.create_quote()

    responses = await asyncio.gather(scenario.confirm_quote(quote), scenario.confirm_quote(quote))

    assert len({read_body(response)["id"] for response in responses}) == 1
    assert scenario.read_ledger() == [("authorized", 0)]


async def test_declined_quote_can_be_confirmed_with_another_card(create_scenario):
    scenario = await create_scenario(card_number=AUTHORIZATION_DECLINED_CARD)
    quote = await scenario.create_quote()
    assert read_error(await scenario.confirm_quote(quote)) == (402, "card_declined")

    await scenario.save_card(APPROVED_CARD)

    assert read_body(await scenario.confirm_quote(quote))["state"] == "requested"


async def test_token_unknown_to_the_gateway_is_a_decline(scenario):
    await scenario.create_order()
    await scenario.gateway.delete_token(scenario.list_payments()[0].token)

    response = await scenario.confirm_quote(await scenario.create_quote())

    assert read_error(response) == (402, "card_declined")


@pytest.mark.parametrize("fault", UNKNOWN_OUTCOMES)
async def test_confirming_again_after_an_unknown_outcome_reuses_the_payment(scenario, fault):
    quote = await scenario.create_quote()
    scenario.gateway.inject_fault("authorize_payment", fault)
    assert read_error(await scenario.confirm_quote(quote)) == (503, "payment_unavailable")

    order = read_body(await scenario.confirm_quote(quote))

    assert scenario.read_ledger() == [("authorized", 0)]
    assert len((await scenario.get_payments(order))["payments"]) == 1


async def test_decline_that_is_read_back_is_reported_without_another_payment(create_scenario):
    scenario = await create_scenario(card_number=AUTHORIZATION_DECLINED_CARD)
    quote = await scenario.create_quote()
    scenario.gateway.inject_fault("authorize_payment", Fault.PROCESSING)
    await scenario.confirm_quote(quote)

    assert read_error(await scenario.confirm_quote(quote)) == (402, "card_declined")
    assert scenario.read_ledger() == [("failed", 0)]


async def test_no_payment_starts_while_another_is_processing(scenario):
    order = await scenario.create_order(create_tour(30))
    scenario.gateway.inject_fault("authorize_payment", Fault.PROCESSING)
    scenario.gateway.inject_fault("get_payment", Fault.PROCESSING)
    await scenario.edit_order(order, create_tour(60))

    response = await scenario.edit_order(order, create_tour(90))

    assert read_error(response) == (503, "payment_unavailable")
    assert len(scenario.list_payments()) == 2


@pytest.mark.parametrize(
    ("fault", "expected_ledger"),
    [(Fault.TIMEOUT_BEFORE_EFFECT, []), (Fault.TIMEOUT_AFTER_EFFECT, [("voided", 0)])],
)
async def test_job_reconciles_a_confirmation_that_timed_out(scenario, fault, expected_ledger):
    scenario.gateway.inject_fault("authorize_payment", fault)
    await scenario.confirm_quote(await scenario.create_quote())

    await scenario.advance_time()

    assert scenario.read_ledger() == expected_ledger


async def test_simultaneous_authorizations_of_one_amount_share_a_payment(scenario, context):
    order_id = UUID((await scenario.create_order())["id"])

    payment_ids = await asyncio.gather(*(authorize_bill(context, order_id, 2000) for _ in range(4)))

    assert len(set(payment_ids)) == 1
    assert len(scenario.list_payments()) == 2


async def test_authorization_released_by_the_job_cannot_be_adopted(scenario, context):
    order_id = UUID((await scenario.create_order())["id"])
    payment_id = await authorize_bill(context, order_id, 2000)
    scenario.gateway.inject_fault("void_payment", Fault.TIMEOUT_BEFORE_EFFECT)
    await scenario.advance_time()

    with pytest.raises(PaymentUnavailableError):
        async with context.begin_transaction() as session:
            await adopt_authorization(session, order_id, payment_id)

    await scenario.advance_time()
    assert scenario.read_ledger() == [("authorized", 0), ("voided", 0)]


async def test_raised_total_replaces_the_authorization(scenario):
    order = await scenario.create_order(create_tour(30))

    total_cents = read_body(await scenario.edit_order(order, create_tour(60)))["totalCents"]
    await scenario.complete_order(order)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("voided", 0), ("captured", total_cents)]


async def test_declined_raise_keeps_the_old_total_and_authorization(scenario):
    order = await scenario.create_order(create_tour(30))
    scenario.gateway.inject_fault("authorize_payment", Fault.DECLINE)

    response = await scenario.edit_order(order, create_tour(60))
    await scenario.advance_time()

    assert read_error(response) == (402, "card_declined")
    assert (await scenario.get_order(order))["totalCents"] == order["totalCents"]
    assert scenario.read_ledger() == [("authorized", 0), ("failed", 0)]


@pytest.mark.parametrize("other_minutes", [60, 90])
async def test_simultaneous_raises_leave_one_authorization(scenario, other_minutes):
    order = await scenario.create_order(create_tour(30))
    edits = [await scenario.prepare_edit(order, create_tour(item)) for item in (60, other_minutes)]

    responses = await asyncio.gather(*(scenario.send_edit(order, edit) for edit in edits))
    await scenario.run_payment_jobs()

    assert sorted(response.status_code for response in responses) == [200, 409]
    held_cents = [item.amount_cents for item in scenario.list_payments() if item.status != "voided"]
    assert held_cents == [(await scenario.get_order(order))["totalCents"]]


async def test_free_cancellation_voids_the_authorization(scenario):
    order = await scenario.create_order()

    await scenario.cancel_order(order)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("voided", 0)]
    assert await scenario.list_receipts(order) == []


async def test_no_driver_voids_the_authorization(scenario):
    order = await scenario.create_order()

    scenario.clock.shift(timedelta(minutes=10))
    await scenario.run_order_jobs()
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("voided", 0)]
    assert (await scenario.get_order(order))["chargedCents"] is None


@pytest.mark.parametrize("fault", UNKNOWN_OUTCOMES)
async def test_void_of_unknown_outcome_is_reconciled(scenario, fault):
    order = await scenario.create_order()
    await scenario.cancel_order(order)
    scenario.gateway.inject_fault("void_payment", fault)
    await scenario.run_payment_jobs()

    await scenario.advance_time()

    assert scenario.read_ledger() == [("voided", 0)]
    assert [item["status"] for item in (await scenario.get_payments(order))["payments"]] == [
        "voided"
    ]


async def test_authorization_about_to_expire_is_renewed_at_dispatch(scenario):
    order = await scenario.create_order(schedule_trip(RIDE, hours=113))

    await scenario.advance_to_dispatch(order)
    await scenario.run_payment_jobs()

    assert scenario.read_ledger() == [("voided", 0), ("authorized", 0)]


async def test_authorization_that_is_still_valid_is_not_renewed(scenario):
    order = await scenario.create_order(schedule_trip(RIDE, hours=24))

    await scenario.advance_to_dispatch(order)

    assert scenario.read_ledger() == [("authorized", 0)]
