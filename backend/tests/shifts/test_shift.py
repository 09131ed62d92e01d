import pytest

from tests.scenarios import format_time_from_now, get_json, read_body, read_error, start_duty


@pytest.fixture
async def driver(create_account):
    return await create_account("driver")


async def set_duty(driver, on_duty):
    return await driver.client.put("/driver/duty", json={"onDuty": on_duty})


async def get_last_contacts(driver):
    return (await get_json(driver, "/driver/orders"))["items"][0]["contacts"]


async def test_going_on_duty_needs_a_position(driver):
    assert read_error(await set_duty(driver, True)) == (422, "position_required")
    assert not (await get_json(driver, "/driver/shift"))["onDuty"]


async def test_going_off_duty_forgets_the_position(driver):
    await start_duty(driver)

    assert read_body(await set_duty(driver, False))["position"] is None


async def test_driver_cannot_go_off_duty_on_an_order(create_scenario):
    scenario = await create_scenario("assigned")

    assert read_error(await set_duty(scenario.driver, False)) == (409, "driver_busy")


async def test_driver_stays_on_duty_without_signal(create_scenario, advance_clock, run_timers):
    scenario = await create_scenario("driver_en_route")
    advance_clock(seconds=90)

    await run_timers()

    shift = await scenario.get_shift()
    assert (shift["onDuty"], shift["activeOrder"]["id"]) == (True, scenario.id)


async def test_order_not_yet_due_is_upcoming(create_scenario):
    scenario = await create_scenario("assigned", scheduledAt=format_time_from_now(days=1))

    shift = await scenario.get_shift()

    assert (shift["activeOrder"], shift["upcomingOrders"][0]["id"]) == (None, scenario.id)


async def test_active_order_has_its_contacts(create_scenario):
    scenario = await create_scenario("assigned", type="child", note="Blue door")

    contacts = (await scenario.get_shift())["activeOrder"]["contacts"]

    assert (contacts["childName"], contacts["note"]) == ("Léa", "Blue door")
    assert contacts["customerPhone"] == scenario.customer.phone


async def test_contacts_are_hidden_an_hour_after_completion(create_scenario, advance_clock):
    driver = (await create_scenario("completed")).driver
    contacts_before = await get_last_contacts(driver)
    advance_clock(minutes=61)

    assert contacts_before is not None
    assert await get_last_contacts(driver) is None


async def test_contacts_are_hidden_on_cancellation(create_scenario):
    scenario = await create_scenario("driver_en_route")

    await scenario.cancel_order()

    assert await get_last_contacts(scenario.driver) is None


async def test_figures_count_completed_orders_by_day(create_scenario, advance_clock):
    driver = (await create_scenario("completed")).driver
    await (await create_scenario("assigned", driver=driver)).cancel_order()
    advance_clock(days=2)

    days = await get_json(driver, "/driver/figures")

    assert len(days) == 7
    assert [(day["orderCount"], day["revenueCents"]) for day in days if day["distanceM"]] == [
        (1, 1110)
    ]
