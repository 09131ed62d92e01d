import asyncio

import pytest

from cabriole.checkout import service
from cabriole.checkout.tasks import release_abandoned_claims
from dev.gateway.fake import Fault
from tests.scenarios import confirm_quote, get_json, read_body, read_error, request_quote


@pytest.fixture
async def quote(customer):
    return read_body(await request_quote(customer))


def list_payment_statuses(gateway):
    return [payment.status for payment in gateway.list_payments()]


async def test_confirmation_authorizes_the_total(customer, quote, gateway):
    order = read_body(await confirm_quote(customer, quote))

    [payment] = gateway.list_payments()
    assert (order["state"], payment.status, payment.amount_cents) == (
        "requested",
        "authorized",
        1110,
    )


async def test_confirmation_is_emailed(customer, quote, list_email_kinds):
    await confirm_quote(customer, quote)

    assert await list_email_kinds() == ["order_confirmed"]


async def test_simultaneous_confirmations_make_one_order(customer, quote, gateway):
    responses = await asyncio.gather(*(confirm_quote(customer, quote) for _ in range(4)))

    assert len({read_body(response)["id"] for response in responses}) == 1
    assert list_payment_statuses(gateway) == ["authorized"]


async def test_confirming_again_after_expiry_returns_the_order(customer, quote, advance_clock):
    order = read_body(await confirm_quote(customer, quote))
    advance_clock(minutes=11)

    assert read_body(await confirm_quote(customer, quote))["id"] == order["id"]


async def test_expired_quote_is_refused(customer, quote, advance_clock):
    advance_clock(minutes=10, seconds=1)

    assert read_error(await confirm_quote(customer, quote)) == (409, "quote_expired")


async def test_another_customers_quote_is_not_found(create_account, quote):
    response = await confirm_quote(await create_account("customer"), quote)

    assert read_error(response) == (404, "not_found")


async def test_customer_without_a_card_cannot_order(create_account):
    customer = await create_account("customer", has_card=False)

    response = await confirm_quote(customer, read_body(await request_quote(customer)))

    assert response.json()["code"] == "card_required"


async def test_quote_of_a_paused_city_is_refused(customer, quote, create_account):
    admin = await create_account("admin")
    await admin.client.patch(f"/admin/cities/{quote['cityId']}", json={"active": False})

    assert read_error(await confirm_quote(customer, quote)) == (422, "outside_service_area")


async def test_declined_order_is_not_listed(customer, quote, gateway):
    gateway.inject_fault("authorize_payment", Fault.DECLINE)

    response = await confirm_quote(customer, quote)

    assert read_error(response) == (402, "card_declined")
    assert (await get_json(customer, "/orders"))["items"] == []


async def test_declined_quote_can_be_confirmed_again(customer, quote, gateway):
    gateway.inject_fault("authorize_payment", Fault.DECLINE)
    await confirm_quote(customer, quote)

    assert read_body(await confirm_quote(customer, quote))["state"] == "requested"


async def test_free_order_skips_the_gateway(customer, create_discount_code, gateway):
    await create_discount_code(percentOff=None, amountOffCents=5000)
    quote = read_body(await request_quote(customer, discountCode="ETE27"))

    order = read_body(await confirm_quote(customer, quote))

    assert (order["totalCents"], gateway.list_payments()) == (0, [])


async def test_reference_collision_draws_another_reference(create_scenario, monkeypatch):
    references = iter(["AAA-AAA", "AAA-AAA", "CCC-CCC"])
    monkeypatch.setattr(service, "generate_reference", lambda: next(references))
    await create_scenario()

    assert (await create_scenario()).order["orderReference"] == "CCC-CCC"


async def test_crash_after_authorizing_leaves_no_hold_and_no_counted_code(
    customer, create_discount_code, gateway, monkeypatch, advance_clock, run_jobs, settle_bills
):
    get_used_count = await create_discount_code()
    quote = read_body(await request_quote(customer, discountCode="ETE27"))
    monkeypatch.delattr(service, "request_driver")
    assert (await confirm_quote(customer, quote)).status_code == 500
    advance_clock(minutes=5)

    await run_jobs(release_abandoned_claims)
    await settle_bills()

    assert (list_payment_statuses(gateway), await get_used_count()) == (["voided"], 0)
