from cabriole.cities.seed import get_city_id
from tests.scenarios import get_json


async def test_figures_cover_every_outcome(
    admin, create_scenario, advance_clock, run_timers, settle_bills
):
    await create_scenario("completed")
    await (await create_scenario("driver_en_route")).cancel_order()
    await create_scenario()
    advance_clock(minutes=10)
    await run_timers()
    await settle_bills()

    total = (await get_json(admin, "/admin/activity"))["total"]

    names = ("orderCount", "completedCount", "cancelledCount", "noDriverCount", "revenueCents")
    assert [total[name] for name in names] == [3, 1, 1, 1, 1410]


async def test_wait_runs_until_the_driver_arrives(admin, create_scenario, advance_clock):
    scenario = await create_scenario("driver_en_route")
    advance_clock(minutes=4)
    await scenario.make_step("arrived")

    [city] = (await get_json(admin, "/admin/activity"))["cities"]

    assert city["averageWaitS"] // 60 == 4


async def test_city_without_orders_has_empty_days(admin, create_scenario):
    await create_scenario()

    activity = await get_json(admin, "/admin/activity", dayCount=3, cityId=str(get_city_id("Nice")))

    assert [day["orderCount"] for day in activity["days"]] == [0, 0, 0]
