from datetime import timedelta
from uuid import uuid4

import pytest

from cabriole.core.clock import get_current_time
from dev.gateway.cards import APPROVED_CARD, APPROVED_MASTERCARD
from dev.gateway.fake import FakePaymentGateway

FORM = {"number": APPROVED_CARD, "expiry": "12/99", "securityCode": "123"}
SETUP_ID = uuid4()


@pytest.fixture
async def page_url(gateway):
    return await gateway.create_card_setup(SETUP_ID, uuid4(), "cabriole://card?step=2", "en")


@pytest.mark.parametrize(
    "fields",
    [
        {"number": " 4242 4242 4242 4242 "},
        {"number": "4242-4242-4242-4242"},
        {"number": "4242\u00a04242\u00a04242\u00a04242"},
        {"expiry": "1299"},
        {"expiry": "1 / 2099"},
    ],
)
async def test_card_is_accepted_as_people_type_it(client, page_url, fields):
    response = await client.post(page_url, data={**FORM, **fields})

    assert response.headers["location"] == "cabriole://card?step=2&status=succeeded"


@pytest.mark.parametrize(
    ("name", "value"),
    [("number", "4242 4242 4242 4241"), ("expiry", "01/20"), ("securityCode", "12")],
)
async def test_invalid_field_is_marked_and_kept(client, page_url, name, value):
    response = await client.post(page_url, data={**FORM, name: value})

    assert f'id="{name}-error"' in response.text
    assert f'value="{value}"' in response.text


async def test_typed_text_is_escaped(client, page_url):
    response = await client.post(page_url, data={**FORM, "number": '"><b>4242'})

    assert "<b>" not in response.text


async def test_second_submission_keeps_the_first_card(client, page_url, gateway):
    await client.post(page_url, data=FORM)
    await client.post(page_url, data={**FORM, "number": APPROVED_MASTERCARD})

    assert (await gateway.save_card(SETUP_ID)).card.last4 == "4242"


async def test_expired_page_has_no_form(client, page_url, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert "<form" not in (await client.get(page_url)).text


async def test_unknown_setup_is_not_found(client):
    assert (await client.get(f"/dev/card/{uuid4()}")).status_code == 404


async def test_another_instance_reads_the_saved_card(client, page_url, gateway):
    await client.post(page_url, data=FORM)

    restarted_gateway = FakePaymentGateway(gateway.processor.store.path, gateway.api_url)

    assert (await restarted_gateway.save_card(SETUP_ID)).status == "succeeded"


async def test_card_number_is_not_stored(client, page_url, gateway):
    await client.post(page_url, data=FORM)

    assert APPROVED_CARD.encode() not in gateway.processor.store.path.read_bytes()
