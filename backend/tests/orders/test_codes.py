import pytest

from tests.scenarios import get_json, read_body, read_error


async def test_starting_needs_the_pickup_code(create_scenario):
    scenario = await create_scenario("arrived")

    response = await scenario.change_state(scenario.driver, "in_progress")

    assert response.json()["fields"] == {"pickupCode": "required"}


async def test_wrong_code_uses_one_attempt(create_scenario):
    scenario = await create_scenario("arrived")

    response = await scenario.enter_wrong_code("in_progress", "pickupCode")

    assert read_error(response) == (422, "order_code_incorrect")
    required_code = (await scenario.get_shift())["activeOrder"]["requiredCode"]
    assert required_code == {"kind": "pickup", "remainingAttempts": 4}


@pytest.mark.parametrize(
    ("state", "target", "code_name"),
    [("arrived", "in_progress", "pickupCode"), ("in_progress", "completed", "handoverCode")],
)
async def test_five_wrong_attempts_lock_the_code(create_scenario, state, target, code_name):
    scenario = await create_scenario(state, type="delivery")
    await scenario.enter_wrong_code(target, code_name, attempt_count=5)

    assert read_error(await scenario.make_step(target)) == (409, "order_code_locked")


async def test_support_makes_a_locked_step_with_a_recorded_reason(create_scenario):
    scenario = await create_scenario("arrived")
    await scenario.enter_wrong_code("in_progress", "pickupCode", attempt_count=5)

    await scenario.change_state(scenario.support, "in_progress", reason="Checked by phone")

    entry = (await scenario.get_support_order())["timeline"][-1]
    assert (entry["state"], entry["reason"]) == ("in_progress", "Checked by phone")


async def test_support_needs_a_reason_to_skip_a_code(create_scenario):
    scenario = await create_scenario("arrived")

    response = await scenario.change_state(scenario.support, "in_progress")

    assert response.json()["fields"] == {"reason": "required"}


async def test_pickup_order_asks_for_its_code_on_completion(create_scenario):
    scenario = await create_scenario("arrived", type="pickup")

    read_body(await scenario.change_state(scenario.driver, "in_progress"))
    response = await scenario.change_state(scenario.driver, "completed", receiverName="Noa")

    assert response.json()["fields"] == {"pickupCode": "required"}


async def test_ride_has_no_handover_code(create_scenario):
    assert (await create_scenario()).order["handoverCode"] is None


async def test_driver_never_receives_a_code(create_scenario):
    scenario = await create_scenario("arrived", type="child")

    active_order = (await scenario.get_shift())["activeOrder"]

    assert not {"pickupCode", "handoverCode"} & {*active_order, *active_order["contacts"]}


async def test_handover_by_code_is_kept_and_emailed(create_scenario, list_email_kinds):
    scenario = await create_scenario("completed", type="child")

    assert (await scenario.get_order())["handover"]["method"] == "code"
    assert "handover" in await list_email_kinds()


async def test_parcel_can_be_handed_over_by_name(create_scenario):
    scenario = await create_scenario("in_progress", type="delivery")

    await scenario.change_state(scenario.driver, "completed", receiverName=" La gardienne ")

    handover = (await scenario.get_order())["handover"]
    assert (handover["method"], handover["receiverName"]) == ("receiver_name", "La gardienne")


async def test_child_cannot_be_handed_over_by_name(create_scenario):
    scenario = await create_scenario("in_progress", type="child")

    response = await scenario.change_state(scenario.driver, "completed", receiverName="Someone")

    assert response.json()["fields"] == {"handoverCode": "required"}


async def test_only_support_completes_a_failed_child_handover(create_scenario):
    scenario = await create_scenario("in_progress", type="child")
    await scenario.report_incident("handover_failed")

    driver_response = await scenario.make_step("completed")
    await scenario.change_state(scenario.support, "completed", reason="The mother confirmed")

    assert read_error(driver_response) == (409, "support_required")
    assert (await scenario.get_order())["handover"]["method"] == "support"


async def test_locked_child_code_tops_the_board(create_scenario):
    await create_scenario()
    await (await create_scenario("arrived")).report_incident("accident")
    scenario = await create_scenario("in_progress", type="child")

    await scenario.enter_wrong_code("completed", "handoverCode", attempt_count=5)

    board = await get_json(scenario.support, "/support/orders")
    reasons = [order["attentionReason"] for order in board["items"]]
    assert reasons == ["handover_failed", "incident", "unassigned"]


async def test_later_report_does_not_replace_a_failed_child_handover(create_scenario):
    scenario = await create_scenario("in_progress", type="child")
    await scenario.report_incident("handover_failed")

    await scenario.report_incident("other")

    assert read_error(await scenario.make_step("completed")) == (409, "support_required")
