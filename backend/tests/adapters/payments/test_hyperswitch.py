"""Replies and failures that the contract suite does not produce."""

from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from cabriole.adapters.payment_gateway import (
    CardSetupResult,
    GatewayRefusedError,
    GatewayUnavailableError,
    SavedCard,
)
from dev.gateway.cards import APPROVED_CARD


@pytest.fixture
def stub_reply(create_hyperswitch):
    def create_stubbed_gateway(status_code=200, **content):
        transport = httpx.MockTransport(lambda _request: httpx.Response(status_code, **content))
        return create_hyperswitch(transport=transport)

    return create_stubbed_gateway


@pytest.fixture
async def slow_server(hyperswitch_url):
    async with httpx.AsyncClient(base_url=hyperswitch_url) as control:
        await control.put("/control/latency", json={"after_effect_s": 1})
        yield
        await control.put("/control/latency", json={})


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("requires_customer_action", "failed"),
        ("expired", "failed"),
        ("processing", "processing"),
        ("requires_merchant_action", "processing"),
        ("conflicted", "processing"),
        ("added_in_a_later_version", "processing"),
    ],
)
async def test_payment_status_is_converted(stub_reply, status, expected_status):
    payment = await stub_reply(json={"status": status}).get_payment(uuid4())

    assert payment.status == expected_status


@pytest.mark.parametrize("text", ["2027-03-01T09:00:00.000Z", "2027-03-01 09:00:00.0"])
async def test_capture_before_is_read_as_utc(stub_reply, text):
    gateway = stub_reply(json={"status": "requires_capture", "capture_before": text})

    assert (await gateway.get_payment(uuid4())).expires_at == datetime(2027, 3, 1, 9, tzinfo=UTC)


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("pending", "pending"), ("review", "pending"), ("failed", "failed")],
)
async def test_refund_status_is_converted(stub_reply, status, expected_status):
    assert await stub_reply(json={"status": status}).get_refund(uuid4()) == expected_status


@pytest.mark.parametrize("details", [None, {"card": None}, {"card": {}}])
async def test_card_details_are_optional(stub_reply, details):
    reply = {"status": "succeeded", "payment_method_id": "pm_1", "payment_method_data": details}

    result = await stub_reply(json=reply).save_card(uuid4())

    assert result.card == SavedCard("pm_1", None, None)


async def test_setup_without_a_payment_method_saves_no_card(stub_reply):
    result = await stub_reply(json={"status": "succeeded"}).save_card(uuid4())

    assert result == CardSetupResult("pending")


@pytest.mark.parametrize(
    ("status_code", "content"),
    [
        (500, {"json": {"error": {"code": "HE_00"}}}),
        (423, {"json": {"error": {"code": "HE_00"}}}),
        (404, {"json": {"error": {"code": "IR_02"}}}),
        (404, {"text": "<h1>Not Found</h1>"}),
        (502, {"text": "Bad Gateway"}),
        (200, {"text": "<html></html>"}),
    ],
)
async def test_unexpected_reply_is_an_unknown_outcome(stub_reply, status_code, content):
    with pytest.raises(GatewayUnavailableError):
        await stub_reply(status_code, **content).get_payment(uuid4())


async def test_unconfirmed_deletion_is_an_error(stub_reply):
    with pytest.raises(GatewayRefusedError):
        await stub_reply(json={"deleted": False}).delete_token("pm_1")


async def test_wrong_api_key_is_not_a_decline(create_hyperswitch):
    with pytest.raises(GatewayUnavailableError):
        await create_hyperswitch(api_key="wrong").authorize_payment(uuid4(), uuid4(), "pm_1", 1110)


async def test_read_back_forces_a_synchronization(create_hyperswitch):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, json={"status": "processing"})

    await create_hyperswitch(transport=httpx.MockTransport(handle_request)).get_payment(uuid4())

    assert requests[0].url.params["force_sync"] == "true"


@pytest.mark.usefixtures("slow_server")
async def test_request_that_timed_out_can_be_read_back(create_hyperswitch, processor):
    payment_id, customer_id = uuid4(), uuid4()
    token = processor.create_card(customer_id, APPROVED_CARD).id
    gateway = create_hyperswitch(timeout_s=0.5)

    with pytest.raises(GatewayUnavailableError):
        await gateway.authorize_payment(payment_id, customer_id, token, 1110)

    assert (await create_hyperswitch().get_payment(payment_id)).status == "authorized"
