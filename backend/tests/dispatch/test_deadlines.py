import pytest

from cabriole.orders.renewal import renew_authorizations
from tests.scenarios import format_time_from_now


@pytest.mark.parametrize(("minutes", "expected_state"), [(9, "requested"), (10, "no_driver")])
async def test_order_expires_after_ten_minutes(
    create_scenario, advance_clock, run_timers, minutes, expected_state
):
    scenario = await create_scenario()
    advance_clock(minutes=minutes)

    await run_timers()

    assert await scenario.get_state() == expected_state


async def test_expired_order_is_voided_and_emailed(
    create_scenario, advance_clock, run_timers, settle_bills, gateway, list_email_kinds
):
    await create_scenario()
    advance_clock(minutes=10)

    await run_timers()
    await settle_bills()

    assert [payment.status for payment in gateway.list_payments()] == ["voided"]
    assert "no_driver" in await list_email_kinds()


@pytest.mark.parametrize(("minutes", "expected_state"), [(-21, "requested"), (-19, "no_driver")])
async def test_scheduled_order_expires_ten_minutes_after_dispatch(
    create_scenario, advance_clock, run_timers, minutes, expected_state
):
    scenario = await create_scenario(scheduledAt=format_time_from_now(days=1))
    advance_clock(days=1, minutes=minutes)

    await run_timers()

    assert await scenario.get_state() == expected_state


async def test_unaccepted_assignment_returns_to_the_queue(
    create_scenario, advance_clock, run_timers
):
    scenario = await create_scenario("assigned")
    advance_clock(minutes=3)

    await run_timers()

    assert await scenario.get_state() == "requested"


async def test_returning_to_the_queue_restarts_the_deadline(
    create_scenario, advance_clock, run_timers
):
    scenario = await create_scenario("driver_en_route")
    advance_clock(minutes=30)
    await scenario.change_state(scenario.support, "requested")

    await run_timers()

    assert await scenario.get_state() == "requested"


@pytest.mark.parametrize(
    ("is_on_duty", "expected_state"), [(True, "assigned"), (False, "requested")]
)
async def test_scheduled_assignment_needs_its_driver_on_duty_when_due(
    create_scenario, advance_clock, run_jobs, run_timers, is_on_duty, expected_state
):
    scenario = await create_scenario("assigned", scheduledAt=format_time_from_now(hours=2))
    duty = {"onDuty": is_on_duty, "lat": 45.76, "lon": 4.83}
    await scenario.driver.client.put("/driver/duty", json=duty)
    advance_clock(minutes=91)

    await run_jobs(renew_authorizations)
    await run_timers()

    order = await scenario.get_order()
    assert (order["state"], order["isActive"]) == (expected_state, is_on_duty)


async def test_only_one_of_two_due_assignments_becomes_active(
    create_scenario, advance_clock, run_jobs, run_timers
):
    first = await create_scenario("assigned", scheduledAt=format_time_from_now(minutes=119))
    second = await create_scenario(
        "assigned", driver=first.driver, scheduledAt=format_time_from_now(minutes=120)
    )
    advance_clock(minutes=91)

    await run_jobs(renew_authorizations)
    await run_timers()

    assert [await first.get_state(), await second.get_state()] == ["assigned", "requested"]
