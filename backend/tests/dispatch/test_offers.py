import asyncio
from datetime import datetime

import pytest

from cabriole.core.context import Context
from cabriole.core.events import get_user_topic
from cabriole.dispatch.offers import dispatch_orders
from tests.scenarios import PICKUP, get_json, read_body, read_error, start_duty


@pytest.fixture
def create_driver(create_account):
    """Create an on-duty driver about `distance_km` north of the pickup."""

    async def create_driver(distance_km=1, city_name="Lyon"):
        driver = await create_account("driver", city_name=city_name)
        await start_duty(driver, PICKUP["lat"] + distance_km / 111, PICKUP["lon"])
        return driver

    return create_driver


async def get_offer(driver):
    return (await get_json(driver, "/driver/shift"))["offer"]


async def list_offer_holders(*drivers):
    return [driver for driver in drivers if await get_offer(driver)]


async def answer_offer(driver, scenario, answer):
    return await driver.client.post(f"/driver/offers/{scenario.id}/{answer}")


def get_duration_s(offer):
    duration = datetime.fromisoformat(offer["expiresAt"]) - datetime.fromisoformat(
        offer["offeredAt"]
    )
    return duration.total_seconds()


async def test_nearest_driver_gets_the_only_offer(create_scenario, create_driver, run_timers):
    far, near = await create_driver(2), await create_driver(1)
    await create_scenario()

    await run_timers()

    assert await list_offer_holders(far, near) == [near]


async def test_customer_sees_no_driver_during_an_offer(create_scenario, create_driver, run_timers):
    await create_driver()
    scenario = await create_scenario()

    await run_timers()

    order = await scenario.get_order()
    assert (order["state"], order["driver"]) == ("requested", None)


async def test_offer_holds_no_personal_detail(create_scenario, create_driver, run_timers):
    driver = await create_driver()
    await create_scenario(type="child", note="Blue door")

    await run_timers()

    assert not {"childName", "meetContactPhone", "note", "contacts"} & set(await get_offer(driver))


async def test_accepting_makes_both_steps(create_scenario, create_driver, run_timers):
    driver = await create_driver()
    scenario = await create_scenario()
    await run_timers()

    read_body(await answer_offer(driver, scenario, "accept"))

    timeline = (await scenario.get_support_order())["timeline"]
    assert [entry["state"] for entry in timeline[-2:]] == ["assigned", "driver_en_route"]


async def test_accepting_twice_succeeds(create_scenario, create_driver, run_timers):
    driver = await create_driver()
    scenario = await create_scenario()
    await run_timers()

    responses = await asyncio.gather(*(answer_offer(driver, scenario, "accept") for _ in range(2)))

    assert [read_body(response)["state"] for response in responses] == ["driver_en_route"] * 2


async def test_driver_who_declined_is_not_asked_again(create_scenario, create_driver, run_timers):
    near, far = await create_driver(1), await create_driver(2)
    scenario = await create_scenario()
    holders = []

    for driver in (near, far):
        await run_timers()
        holders += await list_offer_holders(near, far)
        await answer_offer(driver, scenario, "decline")
    await run_timers()

    assert (holders, await list_offer_holders(near, far)) == ([near, far], [])


async def test_offer_expires_on_time_after_a_restart(
    create_scenario, create_driver, run_timers, advance_clock, settings, adapters
):
    near, far = await create_driver(1), await create_driver(2)
    await create_scenario()
    await run_timers()
    advance_clock(seconds=61)

    restarted_context = Context(settings, adapters)
    await dispatch_orders(restarted_context)
    await restarted_context.close()

    assert await list_offer_holders(near, far) == [far]


async def test_only_driver_is_asked_again_after_a_timeout(
    create_scenario, create_driver, run_timers, advance_clock
):
    driver = await create_driver()
    await create_scenario()
    await run_timers()
    advance_clock(seconds=61)

    await run_timers()

    assert await list_offer_holders(driver) == [driver]


async def test_expired_offer_cannot_be_accepted(
    create_scenario, create_driver, run_timers, advance_clock
):
    driver = await create_driver()
    scenario = await create_scenario()
    await run_timers()
    advance_clock(seconds=61)

    assert read_error(await answer_offer(driver, scenario, "accept")) == (409, "offer_unavailable")


async def test_offer_lasts_longer_without_a_socket(
    create_scenario, create_driver, run_timers, context
):
    connected, locked = await create_driver(), await create_driver()
    await create_scenario()
    await create_scenario()

    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(context.events.get_channel(get_user_topic(connected.id)))
        await pubsub.get_message(timeout=5)
        await run_timers()

    assert [get_duration_s(await get_offer(driver)) for driver in (connected, locked)] == [30, 60]


async def test_driver_has_one_offer_at_a_time(create_scenario, create_driver, run_timers):
    await create_driver()
    scenarios = [await create_scenario() for _ in range(3)]

    await asyncio.gather(run_timers(), run_timers())

    orders = [await scenario.get_support_order() for scenario in scenarios]
    assert sum(order["offeredDriverId"] is not None for order in orders) == 1


async def test_driver_on_an_order_cannot_accept_another(create_scenario, create_driver, run_timers):
    driver = await create_driver()
    offered = await create_scenario()
    await run_timers()
    await create_scenario("driver_en_route", driver=driver)

    assert read_error(await answer_offer(driver, offered, "accept")) == (409, "driver_busy")


async def test_offer_moves_on_when_its_driver_goes_off_duty(
    create_scenario, create_driver, run_timers
):
    near, far = await create_driver(1), await create_driver(2)
    await create_scenario()
    await run_timers()

    await near.client.put("/driver/duty", json={"onDuty": False})
    await run_timers()

    assert await list_offer_holders(near, far) == [far]


async def test_driver_of_another_city_gets_no_offer(create_scenario, create_driver, run_timers):
    driver = await create_driver(city_name="Paris")
    await create_scenario()

    await run_timers()

    assert await get_offer(driver) is None


async def test_driver_with_an_old_position_gets_no_offer(
    create_scenario, create_driver, run_timers, advance_clock
):
    driver = await create_driver()
    advance_clock(minutes=2, seconds=1)
    await create_scenario()

    await run_timers()

    assert await get_offer(driver) is None


async def test_city_with_dispatch_off_makes_no_offer(create_scenario, create_driver, run_timers):
    driver = await create_driver()
    scenario = await create_scenario()
    path = f"/support/cities/{scenario.order['cityId']}/dispatch"
    read_body(await scenario.support.client.put(path, json={"autoDispatch": False}))

    await run_timers()

    assert await get_offer(driver) is None
