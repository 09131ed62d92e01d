import pytest
from sqlalchemy import select

from cabriole.drivers.models import LocationPing
from cabriole.shifts.tasks import delete_old_pings
from tests.scenarios import get_json, read_body, read_error, send_ping, start_duty


@pytest.fixture
async def driver(create_account):
    driver = await create_account("driver")
    await start_duty(driver)
    return driver


async def list_logged_order_ids(context):
    return [str(row.order_id) for row in await context.database.execute(select(LocationPing))]


async def test_older_ping_never_moves_the_driver(driver, advance_clock):
    advance_clock(seconds=30)
    await send_ping(driver, lat=45.77)

    read_body(await send_ping(driver, lat=45.75, seconds=10))

    assert (await get_json(driver, "/driver/shift"))["position"]["lat"] == 45.77


async def test_ping_over_a_minute_ahead_is_refused(driver):
    assert read_error(await send_ping(driver, seconds=-70)) == (422, "ping_in_future")


async def test_ping_off_duty_is_refused_and_not_kept(create_account, context):
    response = await send_ping(await create_account("driver"))

    assert read_error(response) == (409, "driver_off_duty")
    assert await list_logged_order_ids(context) == []


async def test_reply_asks_for_faster_pings_on_an_order(driver, create_scenario):
    idle_reply = read_body(await send_ping(driver))
    await create_scenario("assigned", driver=driver)

    active_reply = read_body(await send_ping(driver))

    assert (idle_reply["nextPingInS"], active_reply["nextPingInS"]) == (30, 5)


async def test_reply_tells_a_locked_phone_of_its_offer(driver, create_scenario, run_timers):
    scenario = await create_scenario()
    await run_timers()

    assert read_body(await send_ping(driver))["offeredOrderId"] == scenario.id


async def test_ping_is_logged_with_the_active_order(create_scenario, context):
    scenario = await create_scenario("driver_en_route")

    await send_ping(scenario.driver)

    assert await list_logged_order_ids(context) == [scenario.id]


@pytest.mark.parametrize(("age_days", "expected_count"), [(59, 1), (61, 0)])
async def test_pings_are_deleted_after_60_days(
    driver, context, advance_clock, age_days, expected_count
):
    await send_ping(driver)
    advance_clock(days=age_days)

    await delete_old_pings(context)

    assert len(await list_logged_order_ids(context)) == expected_count
