import asyncio

import pytest

from cabriole.adapters.router import RoutingError
from tests.scenarios import (
    PICKUP,
    format_time_from_now,
    get_json,
    read_body,
    read_error,
    start_duty,
)


async def list_candidate_ids(scenario):
    candidates = await get_json(scenario.support, f"/support/orders/{scenario.id}/drivers")
    return [candidate["id"] for candidate in candidates]


@pytest.fixture
async def driver_ids_by_distance(create_account):
    far, near = await create_account("driver"), await create_account("driver")
    await start_duty(far, PICKUP["lat"] + 0.02, PICKUP["lon"])
    await start_duty(near, PICKUP["lat"] + 0.01, PICKUP["lon"])
    return [str(near.id), str(far.id)]


async def test_assignment_is_emailed(create_scenario, list_email_kinds):
    await create_scenario("assigned")

    assert "driver_assigned" in await list_email_kinds()


async def test_off_duty_driver_cannot_take_a_due_order(create_scenario):
    scenario = await create_scenario()

    assert read_error(await scenario.assign_driver()) == (409, "driver_off_duty")


async def test_off_duty_driver_can_take_an_order_not_yet_due(create_scenario):
    scenario = await create_scenario(scheduledAt=format_time_from_now(days=1))

    assert read_body(await scenario.assign_driver())["state"] == "assigned"


async def test_driver_of_another_city_is_refused(create_scenario, create_account):
    scenario = await create_scenario()

    response = await scenario.assign_driver(await create_account("driver", city_name="Nice"))

    assert read_error(response) == (409, "driver_not_eligible")


async def test_driver_gets_one_of_two_simultaneous_assignments(create_scenario):
    first = await create_scenario()
    second = await create_scenario(driver=first.driver)
    await start_duty(first.driver)

    responses = await asyncio.gather(first.assign_driver(), second.assign_driver())

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_reassignment_takes_the_order_from_the_first_driver(create_scenario, create_account):
    scenario = await create_scenario("arrived")
    replacement = await create_account("driver")
    await start_duty(replacement)

    order = read_body(await scenario.assign_driver(replacement))

    assert (order["state"], order["driver"]["id"]) == ("assigned", str(replacement.id))
    assert (await scenario.get_shift())["activeOrder"] is None


async def test_assigning_the_same_driver_again_changes_nothing(create_scenario):
    scenario = await create_scenario("driver_en_route")

    assert read_body(await scenario.assign_driver())["state"] == "driver_en_route"


async def test_candidates_are_available_drivers_by_travel_time(
    create_scenario, driver_ids_by_distance
):
    await create_scenario("assigned")

    assert await list_candidate_ids(await create_scenario()) == driver_ids_by_distance


async def test_candidates_are_still_sorted_without_the_router(
    create_scenario, driver_ids_by_distance, adapters, monkeypatch
):
    async def fail_routing(*_points):
        raise RoutingError("timeout")

    monkeypatch.setattr(adapters.router, "get_travel_times", fail_routing)

    assert await list_candidate_ids(await create_scenario()) == driver_ids_by_distance


async def test_off_duty_drivers_come_last_for_an_order_not_yet_due(
    create_scenario, driver_ids_by_distance, create_account
):
    await create_account("driver")
    scenario = await create_scenario(scheduledAt=format_time_from_now(days=1))

    candidate_ids = await list_candidate_ids(scenario)

    assert (candidate_ids[:2], len(candidate_ids)) == (driver_ids_by_distance, 4)


async def test_fleet_shows_each_drivers_active_order(create_scenario):
    scenario = await create_scenario("arrived")

    [driver] = await get_json(scenario.support, "/support/drivers", onDutyOnly=True)

    assert driver["activeOrderReference"] == scenario.order["orderReference"]


async def test_driver_with_an_old_position_comes_after_a_farther_one(
    create_scenario, create_account, driver_ids_by_distance, advance_clock
):
    advance_clock(minutes=3)
    farthest = await create_account("driver")
    await start_duty(farthest, PICKUP["lat"] + 0.03, PICKUP["lon"])

    candidate_ids = await list_candidate_ids(await create_scenario())

    assert candidate_ids == [str(farthest.id), *driver_ids_by_distance]
