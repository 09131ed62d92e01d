import pytest

from tests.scenarios import format_time_from_now, read_body, read_error, start_duty


@pytest.mark.parametrize("state", ["requested", "assigned"])
async def test_cancel_before_departure_voids_the_authorization(
    create_scenario, settle_bills, gateway, state
):
    scenario = await create_scenario(state)

    await scenario.cancel_order()
    await settle_bills()

    assert [payment.status for payment in gateway.list_payments()] == ["voided"]


async def test_cancel_en_route_charges_base_fare(create_scenario, settle_bills):
    scenario = await create_scenario("driver_en_route")

    await scenario.cancel_order()
    await settle_bills()

    order = await scenario.get_order()
    assert (order["chargedCents"], order["cancelReason"]) == (300, "Plans changed")


@pytest.mark.parametrize(
    ("state", "expected_fee_cents"), [("assigned", 0), ("driver_en_route", 300), ("arrived", None)]
)
async def test_fee_is_shown_beforehand(create_scenario, state, expected_fee_cents):
    scenario = await create_scenario(state)

    assert (await scenario.get_order())["cancellationFeeCents"] == expected_fee_cents


async def test_fee_is_capped_at_the_total(create_scenario, create_discount_code):
    await create_discount_code(percentOff=None, amountOffCents=1000)
    scenario = await create_scenario("driver_en_route", discountCode="ETE27")

    await scenario.cancel_order()

    assert (await scenario.get_order())["cancellationFeeCents"] == 110


async def test_support_can_waive_the_fee(create_scenario):
    scenario = await create_scenario("driver_en_route")

    await scenario.cancel_order(waiveFee=True)

    assert (await scenario.get_order())["cancellationFeeCents"] == 0


async def test_cancel_shown_as_free_is_refused_once_the_driver_left(create_scenario):
    scenario = await create_scenario("assigned")
    version = (await scenario.get_support_order())["version"]
    await scenario.make_step("driver_en_route")

    assert read_error(await scenario.cancel_order(version=version)) == (409, "version_conflict")


@pytest.mark.parametrize("state", ["arrived", "in_progress", "completed"])
async def test_plain_cancel_is_refused_from_arrival(create_scenario, state):
    scenario = await create_scenario(state)

    assert read_error(await scenario.cancel_order()) == (409, "invalid_transition")


async def test_absence_cannot_be_reported_in_the_first_five_minutes(create_scenario):
    scenario = await create_scenario("arrived")

    response = await scenario.report_incident("customer_absent")

    assert read_error(response) == (409, "absence_too_early")


@pytest.mark.parametrize(
    ("kind", "expected_fee_cents"), [("customer_absent", 300), ("vehicle_problem", 0)]
)
async def test_only_an_absence_costs_the_base_fare(
    create_scenario, advance_clock, kind, expected_fee_cents
):
    scenario = await create_scenario("arrived")
    advance_clock(minutes=5)
    read_body(await scenario.report_incident(kind))

    order = read_body(await scenario.resolve_incident("cancel"))

    assert (order["state"], order["cancellationFeeCents"]) == ("cancelled", expected_fee_cents)


async def test_absence_ends_when_the_customer_boards(create_scenario, advance_clock):
    scenario = await create_scenario("arrived")
    advance_clock(minutes=5)
    await scenario.report_incident("customer_absent")

    await scenario.make_step("in_progress")

    assert (await scenario.get_support_order())["incident"] is None


async def test_resolving_to_continue_keeps_the_order_going(create_scenario):
    scenario = await create_scenario("in_progress")
    await scenario.report_incident("other", scenario.support)

    order = read_body(await scenario.resolve_incident("continue"))

    assert (order["state"], order["incident"]) == ("in_progress", None)


async def test_resolving_needs_an_open_incident(create_scenario):
    scenario = await create_scenario("in_progress")

    assert read_error(await scenario.resolve_incident("cancel")) == (409, "incident_not_allowed")


async def test_absence_counts_from_the_scheduled_time(create_scenario, advance_clock):
    scenario = await create_scenario("arrived", scheduledAt=format_time_from_now(minutes=29))
    advance_clock(minutes=33)

    response = await scenario.report_incident("customer_absent")

    assert read_error(response) == (409, "absence_too_early")


@pytest.mark.parametrize(("is_same_operator", "expected_status"), [(True, 200), (False, 409)])
async def test_only_its_author_can_repeat_a_cancellation(
    create_scenario, create_account, is_same_operator, expected_status
):
    scenario = await create_scenario("driver_en_route")
    version = (await scenario.get_support_order())["version"]
    read_body(await scenario.cancel_order(version=version))
    if not is_same_operator:
        scenario.support = await create_account("support")

    assert (await scenario.cancel_order(version=version)).status_code == expected_status


async def test_reassignment_resolves_the_previous_drivers_incident(create_scenario, create_account):
    scenario = await create_scenario("driver_en_route")
    await scenario.report_incident("vehicle_problem")
    replacement = await create_account("driver")
    await start_duty(replacement)

    assert read_body(await scenario.assign_driver(replacement))["incident"] is None


@pytest.mark.parametrize(
    "kinds", [("accident", "handover_failed"), ("handover_failed", "accident")]
)
async def test_accident_stays_open_after_a_failed_handover(create_scenario, kinds):
    scenario = await create_scenario("in_progress", type="child")
    for kind in kinds:
        read_body(await scenario.report_incident(kind))

    await scenario.change_state(scenario.support, "completed", reason="The mother confirmed")

    assert (await scenario.get_support_order())["incident"]["kind"] == "accident"
