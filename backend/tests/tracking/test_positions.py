import pytest

from tests.scenarios import (
    PICKUP,
    format_time_from_now,
    get_json,
    read_body,
    read_error,
    send_ping,
    start_duty,
)


async def get_position(scenario, account=None):
    return await (account or scenario.customer).client.get(
        f"/drivers/{scenario.driver.id}/position"
    )


async def get_nearby_vehicles(customer):
    return await get_json(customer, "/vehicles/nearby", lat=PICKUP["lat"], lon=PICKUP["lon"])


async def test_estimate_falls_as_the_driver_approaches(create_scenario):
    scenario = await create_scenario("driver_en_route")
    first = read_body(await get_position(scenario))

    await send_ping(scenario.driver, PICKUP["lat"] + 0.001, PICKUP["lon"])

    assert 0 < read_body(await get_position(scenario))["etaS"] < first["etaS"]


async def test_estimate_at_the_start_of_the_trip_is_its_duration(create_scenario):
    scenario = await create_scenario("in_progress")

    await send_ping(scenario.driver, PICKUP["lat"], PICKUP["lon"])

    assert read_body(await get_position(scenario))["etaS"] == 840


async def test_pings_do_not_call_the_router(create_scenario, adapters, monkeypatch):
    scenario = await create_scenario("driver_en_route")
    monkeypatch.setattr(adapters.router, "get_route", None)

    read_body(await send_ping(scenario.driver))

    assert read_body(await get_position(scenario))["etaS"] > 0


async def test_delayed_position_has_no_estimate(create_scenario, advance_clock):
    scenario = await create_scenario("driver_en_route")
    advance_clock(seconds=70)

    assert read_body(await get_position(scenario))["etaS"] is None


@pytest.mark.parametrize("role", ["customer", "driver"])
async def test_position_is_hidden_from_others(create_scenario, create_account, role):
    scenario = await create_scenario("driver_en_route")

    assert read_error(await get_position(scenario, await create_account(role))) == (
        404,
        "not_found",
    )


async def test_position_is_hidden_until_the_order_is_due(create_scenario):
    scenario = await create_scenario("assigned", scheduledAt=format_time_from_now(days=1))

    assert (await get_position(scenario)).status_code == 404


@pytest.mark.parametrize("state", ["cancelled", "requested"])
async def test_position_is_hidden_once_the_driver_leaves_the_order(create_scenario, state):
    scenario = await create_scenario("driver_en_route")

    await scenario.change_state(scenario.support, state, reason="Breakdown")

    assert (await get_position(scenario)).status_code == 404


async def test_position_is_hidden_on_completion(create_scenario):
    assert (await get_position(await create_scenario("completed"))).status_code == 404


async def test_nearby_vehicles_are_coarse_and_anonymous(create_account):
    await start_duty(await create_account("driver"), 45.76049, 4.83551)

    nearby = await get_nearby_vehicles(await create_account("customer"))

    assert nearby["vehicles"] == [{"lat": 45.76, "lon": 4.836}]


async def test_busy_driver_gives_no_arrival_time(create_scenario):
    scenario = await create_scenario("driver_en_route")

    assert await get_nearby_vehicles(scenario.customer) == {"vehicles": [], "etaS": None}


async def test_suspension_erases_the_position(create_account):
    driver, admin = await create_account("driver"), await create_account("admin")
    await start_duty(driver)

    read_body(await admin.client.post(f"/admin/staff/{driver.id}/suspend"))

    assert (await admin.client.get(f"/drivers/{driver.id}/position")).status_code == 404
