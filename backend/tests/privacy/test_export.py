from tests.auth.helpers import get_error
from tests.privacy.helpers import DELIVERY, HOME, complete_order


async def export_data(customer):
    return await customer.client.get("/me/export")


async def test_export_holds_the_profile_and_saved_addresses(customer):
    saved = (await customer.client.post("/me/addresses", json=HOME)).json()

    data = (await export_data(customer)).json()

    assert data["profile"] == (await customer.client.get("/me")).json()
    assert data["savedAddresses"] == [saved]


async def test_export_holds_orders_and_receipts(context, create_account, customer):
    await complete_order(context, create_account, customer)

    data = (await export_data(customer)).json()

    [order], [receipt] = data["orders"], data["receipts"]
    assert order["note"] == DELIVERY["note"]
    assert receipt["totalCents"] == order["totalCents"]


async def test_export_omits_the_driver(context, create_account, customer):
    await complete_order(context, create_account, customer)

    assert "Karim" not in (await export_data(customer)).text


async def test_export_omits_other_customers(context, create_account, customer):
    await complete_order(context, create_account, await create_account("customer"))

    data = (await export_data(customer)).json()

    assert (data["orders"], data["receipts"]) == ([], [])


async def test_export_is_an_uncached_download(customer):
    headers = (await export_data(customer)).headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["Cache-Control"] == "no-store"


async def test_export_is_rate_limited(customer):
    for _ in range(10):
        await export_data(customer)

    assert get_error(await export_data(customer)) == (429, "rate_limited")
