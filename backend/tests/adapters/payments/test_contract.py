"""What the server relies on, checked against the fake and against the Hyperswitch adapter."""

from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from cabriole.adapters.payment_gateway import CardSetupResult, DuplicateIdError, GatewayRefusedError
from cabriole.core.clock import get_current_time
from dev.gateway import cards
from dev.gateway.fake import FakePaymentGateway

CUSTOMER_ID = uuid4()
RETURN_URL = "cabriole://card"


@pytest.fixture(params=["fake", "hyperswitch"])
def gateway(request, processor, hyperswitch_url, create_hyperswitch):
    if request.param == "fake":
        # The local server shares the fake's file, and so serves its card page.
        return FakePaymentGateway(processor.store.path, hyperswitch_url)
    return create_hyperswitch()


async def submit_card(gateway, number):
    setup_id = uuid4()
    url = await gateway.create_card_setup(setup_id, CUSTOMER_ID, RETURN_URL, "fr")
    async with httpx.AsyncClient() as browser:
        await browser.post(url, data={"number": number, "expiry": "12/99", "securityCode": "123"})
    return await gateway.save_card(setup_id)


@pytest.fixture
def create_token(processor):
    return lambda number=cards.APPROVED_CARD: processor.create_card(CUSTOMER_ID, number).id


@pytest.fixture
async def authorized_id(gateway, create_token):
    payment_id = uuid4()
    await gateway.authorize_payment(payment_id, CUSTOMER_ID, create_token(), 1110)
    return payment_id


@pytest.fixture
async def captured_id(gateway, authorized_id):
    await gateway.capture_payment(authorized_id, 1000)
    return authorized_id


async def test_submitted_form_gives_a_card(gateway):
    result = await submit_card(gateway, cards.APPROVED_MASTERCARD)

    assert (result.card.brand, result.card.last4) == ("Mastercard", "4444")
    payment = await gateway.authorize_payment(uuid4(), CUSTOMER_ID, result.card.token, 1110)
    assert payment.status == "authorized"


async def test_declined_form_gives_no_card(gateway):
    assert await submit_card(gateway, cards.SETUP_DECLINED_CARD) == CardSetupResult("failed")


async def test_unsubmitted_form_is_pending(gateway):
    setup_id = uuid4()
    await gateway.create_card_setup(setup_id, CUSTOMER_ID, RETURN_URL, "fr")

    assert await gateway.save_card(setup_id) == CardSetupResult("pending")


async def test_unknown_setup_has_failed(gateway):
    assert await gateway.save_card(uuid4()) == CardSetupResult("failed")


@pytest.mark.parametrize("language", ["fr", "en"])
async def test_form_is_in_the_requested_language(gateway, language):
    url = await gateway.create_card_setup(uuid4(), CUSTOMER_ID, RETURN_URL, language)

    async with httpx.AsyncClient() as browser:
        assert f'<html lang="{language}">' in (await browser.get(url)).text


async def test_authorization_reports_its_expiry(gateway, authorized_id):
    payment = await gateway.get_payment(authorized_id)

    assert timedelta(hours=113) < payment.expires_at - get_current_time() <= timedelta(hours=114)


async def test_decline_is_a_result(gateway, create_token):
    token = create_token(cards.AUTHORIZATION_DECLINED_CARD)

    assert (await gateway.authorize_payment(uuid4(), CUSTOMER_ID, token, 1110)).status == "failed"


async def test_reused_payment_id_is_refused(gateway, authorized_id, create_token):
    with pytest.raises(DuplicateIdError):
        await gateway.authorize_payment(authorized_id, CUSTOMER_ID, create_token(), 1110)


async def test_token_of_another_customer_is_refused(gateway, create_token):
    with pytest.raises(GatewayRefusedError):
        await gateway.authorize_payment(uuid4(), uuid4(), create_token(), 1110)


@pytest.mark.parametrize("amount_cents", [1110, 300])
async def test_capture_charges_the_given_amount(gateway, authorized_id, amount_cents):
    payment = await gateway.capture_payment(authorized_id, amount_cents)

    assert (payment.status, payment.captured_cents) == ("captured", amount_cents)
    assert await gateway.get_payment(authorized_id) == payment


@pytest.mark.parametrize("amount_cents", [0, 1111])
async def test_capture_outside_the_authorization_is_refused(gateway, authorized_id, amount_cents):
    with pytest.raises(GatewayRefusedError):
        await gateway.capture_payment(authorized_id, amount_cents)


async def test_second_capture_is_refused(gateway, captured_id):
    with pytest.raises(GatewayRefusedError):
        await gateway.capture_payment(captured_id, 110)


async def test_failed_capture_is_final(gateway, create_token):
    payment_id = uuid4()
    token = create_token(cards.CAPTURE_FAILED_CARD)
    await gateway.authorize_payment(payment_id, CUSTOMER_ID, token, 1110)

    assert (await gateway.capture_payment(payment_id, 1110)).status == "failed"
    with pytest.raises(GatewayRefusedError):
        await gateway.capture_payment(payment_id, 1110)


async def test_expired_authorization_cannot_be_captured(gateway, authorized_id, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=114))

    with pytest.raises(GatewayRefusedError):
        await gateway.capture_payment(authorized_id, 1110)
    assert (await gateway.get_payment(authorized_id)).status == "failed"


async def test_void_works_once(gateway, authorized_id):
    assert (await gateway.void_payment(authorized_id)).status == "voided"
    with pytest.raises(GatewayRefusedError):
        await gateway.void_payment(authorized_id)


async def test_captured_payment_cannot_be_voided(gateway, captured_id):
    with pytest.raises(GatewayRefusedError):
        await gateway.void_payment(captured_id)


async def test_unknown_ids_read_as_none(gateway):
    assert await gateway.get_payment(uuid4()) is None
    assert await gateway.get_refund(uuid4()) is None


async def test_refund_can_be_read_back(gateway, captured_id):
    refund_id = uuid4()

    assert await gateway.refund_payment(refund_id, captured_id, 300) == "succeeded"
    assert await gateway.get_refund(refund_id) == "succeeded"


async def test_reused_refund_id_is_refused(gateway, captured_id):
    refund_id = uuid4()
    await gateway.refund_payment(refund_id, captured_id, 300)

    with pytest.raises(DuplicateIdError):
        await gateway.refund_payment(refund_id, captured_id, 300)


async def test_refunds_cannot_exceed_the_capture(gateway, captured_id):
    await gateway.refund_payment(uuid4(), captured_id, 300)

    with pytest.raises(GatewayRefusedError):
        await gateway.refund_payment(uuid4(), captured_id, 701)


async def test_uncaptured_payment_cannot_be_refunded(gateway, authorized_id):
    with pytest.raises(GatewayRefusedError):
        await gateway.refund_payment(uuid4(), authorized_id, 300)


async def test_token_can_be_deleted_twice_and_then_not_used(gateway, create_token):
    token = create_token()

    await gateway.delete_token(token)
    await gateway.delete_token(token)

    with pytest.raises(GatewayRefusedError):
        await gateway.authorize_payment(uuid4(), CUSTOMER_ID, token, 1110)
