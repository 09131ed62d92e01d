from tests.scenarios import (
    DROPOFF,
    NEARER_DROPOFF,
    PICKUP,
    format_time_from_now,
    get_json,
    read_error,
)


async def list_order_ids(customer, **query):
    return [order["id"] for order in (await get_json(customer, "/orders", **query))["items"]]


async def test_another_customers_order_is_not_found(create_scenario, create_account):
    scenario = await create_scenario()
    stranger = await create_account("customer")

    assert read_error(await stranger.client.get(f"/orders/{scenario.id}")) == (404, "not_found")
    assert await list_order_ids(stranger) == []


async def test_driver_is_shown_from_assignment(create_scenario):
    scenario = await create_scenario("assigned")

    driver = (await scenario.get_order())["driver"]

    assert set(driver) == {"id", "firstName", "phone", "vehicleLabel"}
    assert driver["phone"] == scenario.driver.phone


async def test_driver_is_hidden_an_hour_after_completion(create_scenario, advance_clock):
    scenario = await create_scenario("completed")
    advance_clock(minutes=59)
    driver_before = (await scenario.get_order())["driver"]
    advance_clock(minutes=2)

    assert driver_before is not None
    assert (await scenario.get_order())["driver"] is None
    assert (await get_json(scenario.customer, "/orders"))["items"][0]["driver"] is None


async def test_driver_is_hidden_on_cancellation(create_scenario):
    scenario = await create_scenario("driver_en_route")

    await scenario.cancel_order()

    assert (await scenario.get_order())["driver"] is None


async def test_scopes_split_upcoming_from_past(create_scenario):
    past = await create_scenario("completed")
    customer = past.customer
    later = await create_scenario(customer=customer, scheduledAt=format_time_from_now(days=2))
    sooner = await create_scenario(customer=customer, scheduledAt=format_time_from_now(days=1))

    assert await list_order_ids(customer, scope="upcoming") == [sooner.id, later.id]
    assert await list_order_ids(customer, scope="past") == [past.id]


async def test_pages_follow_each_other_newest_first(create_scenario, create_account):
    customer = await create_account("customer")
    order_ids = [(await create_scenario(customer=customer)).id for _ in range(3)]

    first = await get_json(customer, "/orders", limit=2)
    second = await get_json(customer, "/orders", limit=2, cursor=first["nextCursor"])

    assert [order["id"] for order in first["items"] + second["items"]] == order_ids[::-1]
    assert second["nextCursor"] is None


async def test_page_size_is_limited(create_account):
    customer = await create_account("customer")

    response = await customer.client.get("/orders", params={"limit": 101})

    assert response.json()["fields"] == {"limit": "too_large"}


async def test_recent_addresses_list_each_place_once(create_scenario):
    customer = (await create_scenario()).customer
    await create_scenario(customer=customer, dropoff=NEARER_DROPOFF)

    assert await get_json(customer, "/me/recent-addresses") == [NEARER_DROPOFF, DROPOFF, PICKUP]
