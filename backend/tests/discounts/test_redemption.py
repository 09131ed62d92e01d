import asyncio

import pytest

from dev.gateway.fake import Fault
from tests.scenarios import (
    FARTHER_DROPOFF,
    confirm_quote,
    format_time_from_now,
    read_body,
    read_error,
    request_quote,
)


async def quote_with_code(customer, code="ETE27"):
    return read_body(await request_quote(customer, discountCode=code))


@pytest.mark.parametrize("typed_code", ["ETE27", " ete27 ", "Été27"])
async def test_code_applies_however_it_is_typed(customer, create_discount_code, typed_code):
    await create_discount_code()

    quote = await quote_with_code(customer, typed_code)

    assert (quote["discountCents"], quote["totalCents"]) == (222, 888)


async def test_code_is_counted_on_confirmation_only(customer, create_discount_code):
    get_used_count = await create_discount_code()
    quote = await quote_with_code(customer)
    count_before = await get_used_count()

    read_body(await confirm_quote(customer, quote))

    assert (count_before, await get_used_count()) == (0, 1)


@pytest.mark.parametrize(
    ("fields", "expected_refusal"),
    [
        ({"code": "OTHER"}, "discount_unknown"),
        ({"validFrom": format_time_from_now(days=1)}, "discount_not_started"),
        ({"validTo": format_time_from_now(days=-1)}, "discount_expired"),
    ],
)
async def test_refused_code_leaves_a_usable_quote(
    customer, create_discount_code, fields, expected_refusal
):
    await create_discount_code(**fields)

    quote = await quote_with_code(customer)

    assert quote["discountRefusal"] == expected_refusal
    assert read_body(await confirm_quote(customer, quote))["totalCents"] == 1110


async def test_one_per_customer_code_is_refused_on_a_second_quote(customer, create_discount_code):
    await create_discount_code(onePerCustomer=True)
    first, second = await quote_with_code(customer), await quote_with_code(customer)

    responses = await asyncio.gather(
        confirm_quote(customer, first), confirm_quote(customer, second)
    )

    [refused] = [response for response in responses if response.is_error]
    assert read_error(refused) == (409, "discount_already_used")


async def test_last_use_goes_to_one_of_two_customers(create_account, create_discount_code):
    get_used_count = await create_discount_code(maxUses=1)
    customers = [await create_account("customer") for _ in range(2)]
    quotes = [await quote_with_code(customer) for customer in customers]

    responses = await asyncio.gather(*map(confirm_quote, customers, quotes))

    [refused] = [response for response in responses if response.is_error]
    assert read_error(refused) == (409, "discount_exhausted")
    assert await get_used_count() == 1


async def test_declined_card_releases_the_code(customer, create_discount_code, gateway):
    get_used_count = await create_discount_code()
    gateway.inject_fault("authorize_payment", Fault.DECLINE)

    await confirm_quote(customer, await quote_with_code(customer))

    assert await get_used_count() == 0


async def test_cancellation_releases_the_code(create_scenario, create_discount_code):
    get_used_count = await create_discount_code()
    scenario = await create_scenario(discountCode="ETE27")

    await scenario.cancel_order()

    assert await get_used_count() == 0


async def test_completion_keeps_the_code_counted(create_scenario, create_discount_code):
    get_used_count = await create_discount_code()

    await create_scenario("completed", discountCode="ETE27")

    assert await get_used_count() == 1


async def test_edit_keeps_the_discount(create_scenario, create_discount_code):
    await create_discount_code(percentOff=None, amountOffCents=200)
    scenario = await create_scenario(discountCode="ETE27")

    order = read_body(await scenario.edit_order(dropoff=FARTHER_DROPOFF))

    assert order["totalCents"] == order["quoteCents"] - 200


async def test_ten_wrong_guesses_block_further_codes(customer, create_discount_code):
    await create_discount_code()
    for index in range(10):
        await quote_with_code(customer, f"GUESS{index}")

    quote = await quote_with_code(customer)

    assert (quote["discountRefusal"], quote["totalCents"]) == ("rate_limited", 1110)
