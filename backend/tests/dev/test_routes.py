from cabriole.dispatch.deadlines import apply_deadlines
from dev.accounts import PASSWORD
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP
from dev.seed import seed_database

RIDE = {
    "type": "ride",
    "passengers": 1,
    "pickup": CHECK_PICKUP.model_dump(),
    "dropoff": CHECK_DROPOFF.model_dump(),
}


async def create_order(customer, **fields):
    quote = (await customer.client.post("/quotes", json=RIDE | fields)).json()
    return (await customer.client.post("/orders", json={"quoteId": quote["id"]})).json()


async def get_state(customer, order):
    return (await customer.client.get(f"/orders/{order['id']}")).json()["state"]


async def test_created_account_has_a_valid_token(client, create_client):
    account = (await client.post("/dev/accounts", json={"role": "driver"})).json()

    profile = (await create_client(account["accessToken"]).get("/me")).json()

    assert profile["driver"]["cityName"] == "Lyon"


async def test_account_in_an_unknown_city_is_refused(client):
    response = await client.post("/dev/accounts", json={"role": "driver", "cityName": "Atlantis"})

    assert response.status_code == 404


async def test_login_works_after_seeding_twice(context, client):
    await seed_database(context)
    await seed_database(context)

    credentials = {"email": "admin@example.com", "password": PASSWORD}
    assert (await client.post("/auth/login", json=credentials)).status_code == 200


async def test_seeded_discount_takes_twenty_percent_off(context, customer):
    await seed_database(context)

    order = await create_order(customer, discountCode="BIENVENUE")

    assert order["totalCents"] == 888


async def test_backdating_expires_only_the_named_order(context, client, customer):
    orders = [await create_order(customer), await create_order(customer)]

    await client.post(f"/dev/orders/{orders[0]['id']}/backdate", json={"deadline": "no_driver"})
    await apply_deadlines(context)

    assert [await get_state(customer, order) for order in orders] == ["no_driver", "requested"]


async def test_backdating_an_unset_deadline_is_refused(client, customer):
    order = await create_order(customer)

    response = await client.post(f"/dev/orders/{order['id']}/backdate", json={"deadline": "offer"})

    assert response.status_code == 404


async def test_backdated_quote_cannot_be_confirmed(client, customer):
    quote = (await customer.client.post("/quotes", json=RIDE)).json()

    await client.post(f"/dev/quotes/{quote['id']}/backdate")

    response = await customer.client.post("/orders", json={"quoteId": quote["id"]})
    assert response.json()["code"] == "quote_expired"


async def test_each_city_is_leased_once(client):
    responses = [await client.post("/dev/cities/lease") for _ in range(31)]

    assert len({response.json()["name"] for response in responses[:30]}) == 30
    assert responses[30].status_code == 503


async def test_releasing_an_account_cancels_its_open_order(client, customer):
    order = await create_order(customer)

    await client.post(f"/dev/accounts/{customer.id}/release")

    assert await get_state(customer, order) == "cancelled"


async def test_dev_routes_are_not_in_the_openapi_document(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/dev")] == []
