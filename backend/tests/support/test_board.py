import pytest

from cabriole.cities.seed import get_city_id
from tests.scenarios import format_time_from_now, get_json


async def list_order_ids(support, **query):
    return [order["id"] for order in (await get_json(support, "/support/orders", **query))["items"]]


@pytest.fixture
async def scenarios_by_queue(create_scenario):
    return {
        "attention": await create_scenario(),
        "in_progress": await create_scenario("arrived"),
        "upcoming": await create_scenario(scheduledAt=format_time_from_now(days=1)),
        "past": await create_scenario("completed"),
    }


async def test_each_order_is_in_its_queue(scenarios_by_queue):
    for queue, scenario in scenarios_by_queue.items():
        assert await list_order_ids(scenario.support, queue=queue) == [scenario.id]


async def test_counts_match_the_queues(scenarios_by_queue):
    counts = await get_json(scenarios_by_queue["past"].support, "/support/order-counts")

    assert counts == {"attention": 1, "inProgress": 1, "upcoming": 1}


async def test_attention_is_paged_by_time_left(create_scenario):
    older, newer = await create_scenario(), await create_scenario()

    page = await get_json(older.support, "/support/orders", limit=1)

    assert page["items"][0]["id"] == older.id
    assert await list_order_ids(older.support, cursor=page["nextCursor"]) == [newer.id]


async def test_city_filter_hides_other_cities(create_scenario):
    scenario = await create_scenario()

    assert await list_order_ids(scenario.support, cityId=str(get_city_id("Paris"))) == []


async def test_locked_code_needs_attention_until_the_step_is_made(create_scenario):
    scenario = await create_scenario("arrived")
    await scenario.enter_wrong_code("in_progress", "pickupCode", attempt_count=5)
    ids_while_locked = await list_order_ids(scenario.support)

    await scenario.change_state(scenario.support, "in_progress", reason="Checked by phone")

    assert (ids_while_locked, await list_order_ids(scenario.support)) == ([scenario.id], [])


async def test_accident_needs_attention_after_completion(create_scenario):
    scenario = await create_scenario("in_progress")
    await scenario.report_incident("accident")

    await scenario.make_step("completed")

    assert await list_order_ids(scenario.support) == [scenario.id]


@pytest.mark.parametrize(
    "format_search",
    [
        lambda scenario: f" {scenario.id.upper()} ",
        lambda scenario: scenario.order["orderReference"],
        lambda scenario: scenario.order["orderReference"].lower().replace("-", " "),
        lambda scenario: scenario.customer.phone.replace("+33", "0"),
        lambda scenario: "04.65.71.00.01",
    ],
    ids=["id", "reference", "dictated reference", "customer phone", "contact phone"],
)
@pytest.mark.parametrize("order_type", ["child", "delivery"])
async def test_search_finds_the_order(create_scenario, format_search, order_type):
    await create_scenario()
    scenario = await create_scenario(type=order_type)

    assert await list_order_ids(scenario.support, search=format_search(scenario)) == [scenario.id]


@pytest.mark.parametrize("text", ["%", "' OR 1=1 --", "\x00", "06"])
async def test_other_text_matches_nothing(create_scenario, text):
    scenario = await create_scenario()

    assert await list_order_ids(scenario.support, search=text) == []


@pytest.mark.parametrize(("minutes", "expected_reason"), [(4, None), (6, "position_lost")])
async def test_silent_driver_needs_attention_after_five_minutes(
    create_scenario, advance_clock, minutes, expected_reason
):
    scenario = await create_scenario("driver_en_route")
    advance_clock(minutes=minutes)

    assert (await scenario.get_support_order())["attentionReason"] == expected_reason
