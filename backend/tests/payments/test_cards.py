from datetime import timedelta

import pytest
from sqlalchemy import select

from cabriole.payments.models import TokenDeletion
from dev.gateway.cards import APPROVED_CARD, APPROVED_MASTERCARD, SETUP_DECLINED_CARD
from dev.gateway.fake import Fault
from dev.gateway.store import CardRecord
from tests.scenarios import read_body, read_error

VISA = {"brand": "Visa", "last4": "4242"}
MASTERCARD = {"brand": "Mastercard", "last4": "4444"}


async def get_card(payer):
    return read_body(await payer.customer.client.get("/me"))["card"]


def list_stored_cards(payer):
    """Return the last four digits of each card that the gateway still holds."""
    with payer.gateway.processor.store.begin_transaction() as transaction:
        return [card.last4 for card in transaction.list_records(CardRecord) if not card.is_deleted]


async def test_completed_setup_saves_the_card(create_payer):
    payer = await create_payer(has_card=False)

    assert read_body(await payer.save_card(APPROVED_CARD)) == VISA
    assert await get_card(payer) == VISA


@pytest.mark.parametrize(
    "return_url",
    [
        "cabriole://card",
        "exp://192.168.1.20:8081/--/card",
        "http://app.example.com",
        "http://app.example.com/card?step=2",
    ],
)
async def test_return_url_of_the_app_is_accepted(payer, return_url):
    assert (await payer.create_card_setup(return_url)).status_code == 201


@pytest.mark.parametrize(
    "return_url",
    [
        "https://other.example.org/card",
        "http://app.example.com.example.org/",
        "http://app.example.com@example.org/",
        "http://app.example.com:8443/",
        "//app.example.com/",
        "javascript:void(0)",
        "cabriole://card\n",
        "cabriole://[",
        "exp://host:port",
        "cabriole://" + "a" * 300,
        "",
    ],
)
async def test_other_return_url_is_refused(payer, return_url):
    assert read_error(await payer.create_card_setup(return_url)) == (422, "invalid_input")


async def test_unsubmitted_form_saves_nothing(payer):
    setup = read_body(await payer.create_card_setup())

    response = await payer.complete_card_setup(setup["id"])

    assert read_error(response) == (409, "card_setup_incomplete")


async def test_declined_card_keeps_the_previous_one(payer):
    assert read_error(await payer.save_card(SETUP_DECLINED_CARD)) == (402, "card_declined")
    assert await get_card(payer) == VISA


async def test_setup_of_another_customer_is_not_found(payer, create_payer):
    setup_id = await payer.submit_card_form(APPROVED_MASTERCARD)

    response = await (await create_payer()).complete_card_setup(setup_id)

    assert read_error(response) == (404, "not_found")


async def test_outage_refuses_a_new_setup(payer):
    payer.gateway.is_available = False

    assert read_error(await payer.create_card_setup()) == (503, "payment_unavailable")


async def test_completion_can_be_repeated_after_a_timeout(payer):
    setup_id = await payer.submit_card_form(APPROVED_MASTERCARD)
    payer.gateway.inject_fault("save_card", Fault.TIMEOUT_AFTER_EFFECT)
    assert read_error(await payer.complete_card_setup(setup_id)) == (503, "payment_unavailable")

    assert read_body(await payer.complete_card_setup(setup_id)) == MASTERCARD


async def test_job_completes_a_setup_that_the_app_did_not(payer):
    await payer.submit_card_form(APPROVED_MASTERCARD)

    await payer.advance_time()

    assert await get_card(payer) == MASTERCARD


async def test_older_setup_does_not_replace_a_newer_card(payer):
    await payer.submit_card_form(APPROVED_MASTERCARD)
    await payer.save_card(APPROVED_CARD)

    await payer.advance_time()

    assert await get_card(payer) == VISA
    assert list_stored_cards(payer) == ["4242"]


async def test_setups_are_rate_limited(payer):
    responses = [await payer.create_card_setup() for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_replaced_token_is_deleted(payer):
    await payer.save_card(APPROVED_MASTERCARD)

    await payer.run_payment_jobs()

    assert list_stored_cards(payer) == ["4444"]


async def test_replaced_token_is_kept_until_its_authorization_is_captured(payer):
    order = await payer.create_order()
    await payer.save_card(APPROVED_MASTERCARD)
    await payer.advance_time()
    assert list_stored_cards(payer) == ["4242", "4444"]

    await payer.complete_order(order)
    await payer.run_payment_jobs()

    assert payer.read_ledger() == [("captured", 1110)]
    assert list_stored_cards(payer) == ["4444"]


async def test_card_entered_again_keeps_its_token(payer):
    await payer.save_card(APPROVED_MASTERCARD)
    setup_id = await payer.submit_card_form(APPROVED_CARD)
    await payer.run_payment_jobs()

    await payer.complete_card_setup(setup_id)
    await payer.advance_time()

    assert list_stored_cards(payer) == ["4242"]


async def test_unsubmitted_setup_stops_delaying_token_deletion(payer):
    await payer.create_card_setup()
    await payer.save_card(APPROVED_MASTERCARD)

    await payer.advance_time(timedelta(hours=1))

    assert list_stored_cards(payer) == ["4444"]


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_EFFECT, Fault.TIMEOUT_AFTER_EFFECT])
async def test_token_deletion_is_retried_until_confirmed(payer, context, fault):
    payer.gateway.inject_fault("delete_token", fault, count=2)
    await payer.customer.client.delete("/me")
    queue_lengths = []

    for _ in range(3):
        await payer.advance_time()
        queue_lengths.append(len((await context.database.execute(select(TokenDeletion))).all()))

    assert queue_lengths == [1, 1, 0]
    assert list_stored_cards(payer) == []


async def test_card_submitted_before_account_deletion_is_deleted_too(payer):
    await payer.submit_card_form(APPROVED_MASTERCARD)
    await payer.customer.client.delete("/me")

    await payer.advance_time()

    assert list_stored_cards(payer) == []
