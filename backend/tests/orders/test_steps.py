import pytest

from tests.scenarios import DRIVER_STATES, format_time_from_now, read_body, read_error


@pytest.mark.parametrize("order_type", ["ride", "child", "delivery", "pickup", "tour"])
async def test_completed_order_is_charged_its_total(create_scenario, settle_bills, order_type):
    scenario = await create_scenario("completed", type=order_type)

    await settle_bills()

    order = await scenario.get_order()
    assert (order["state"], order["chargedCents"]) == ("completed", order["totalCents"])


async def test_every_step_is_recorded_with_its_actor(create_scenario):
    scenario = await create_scenario("completed")

    timeline = (await scenario.get_support_order())["timeline"]

    assert [(entry["state"], entry["actorRole"]) for entry in timeline] == [
        ("requested", "customer"),
        ("assigned", "support"),
        *((state, "driver") for state in DRIVER_STATES[1:]),
    ]


@pytest.mark.parametrize(
    ("state", "target"),
    [
        ("assigned", "arrived"),
        ("assigned", "completed"),
        ("driver_en_route", "requested"),
        ("driver_en_route", "cancelled"),
        ("in_progress", "arrived"),
        ("completed", "in_progress"),
    ],
)
async def test_driver_cannot_leave_the_sequence(create_scenario, state, target):
    scenario = await create_scenario(state)

    assert read_error(await scenario.make_step(target)) == (409, "invalid_transition")


@pytest.mark.parametrize("state", DRIVER_STATES[1:])
async def test_repeating_a_step_changes_nothing(create_scenario, state):
    scenario = await create_scenario(state)
    order_before = await scenario.get_support_order()

    read_body(await scenario.make_step(state))

    assert await scenario.get_support_order() == order_before


async def test_customer_cannot_cancel(create_scenario):
    scenario = await create_scenario()

    response = await scenario.change_state(scenario.customer, "cancelled", reason="No")

    assert read_error(response) == (403, "forbidden")


async def test_another_driver_cannot_make_a_step(create_scenario, create_account):
    scenario = await create_scenario("driver_en_route")

    response = await scenario.change_state(await create_account("driver"), "arrived")

    assert read_error(response) == (404, "not_found")


async def test_declined_assignment_returns_to_the_queue(create_scenario):
    scenario = await create_scenario("assigned")

    read_body(await scenario.make_step("requested"))

    order = await scenario.get_order()
    assert (order["state"], order["driver"]) == ("requested", None)


async def test_repeating_a_decline_succeeds(create_scenario):
    scenario = await create_scenario("assigned")
    await scenario.make_step("requested")

    assert read_body(await scenario.make_step("requested"))["state"] == "requested"


async def test_scheduled_order_cannot_be_accepted_early(create_scenario):
    scenario = await create_scenario("assigned", scheduledAt=format_time_from_now(days=1))

    assert read_error(await scenario.make_step("driver_en_route")) == (409, "order_not_due")


async def test_accepting_stores_the_route_to_the_pickup(create_scenario):
    scenario = await create_scenario("driver_en_route")

    assert (await scenario.get_order())["approachGeometry"] is not None


@pytest.mark.parametrize(
    ("state", "target"),
    [
        ("requested", "in_progress"),
        ("requested", "no_driver"),
        ("requested", "assigned"),
        ("assigned", "driver_en_route"),
        ("driver_en_route", "arrived"),
        ("arrived", "completed"),
        ("in_progress", "requested"),
        ("completed", "quoted"),
    ],
)
async def test_support_cannot_leave_the_transition_table(create_scenario, state, target):
    scenario = await create_scenario(state)

    response = await scenario.change_state(scenario.support, target, reason="Asked by phone")

    assert read_error(response) == (409, "invalid_transition")
