import pytest
from sqlalchemy import select

from cabriole.tracking.links import MAX_LINKS_PER_ORDER
from cabriole.tracking.models import TrackingLink
from tests.scenarios import CONTACT_PHONE, read_body, read_error

LINK_ENDED = (404, "tracking_link_ended")


async def post_link(scenario, account=None, **body):
    client = (account or scenario.customer).client
    return await client.post(f"/orders/{scenario.id}/tracking-links", json=body)


async def create_link_path(scenario, **body):
    url = read_body(await post_link(scenario, **body))["url"]
    return f"/tracking/{url.rsplit('/', 1)[1]}"


async def test_link_shows_the_driver_without_sign_in(create_scenario, client):
    scenario = await create_scenario("driver_en_route")

    shared = read_body(await client.get(await create_link_path(scenario)))

    assert set(shared["driver"]) == {"firstName", "vehicleLabel"}
    assert shared["position"]["etaS"] > 0


async def test_link_holds_no_private_detail(create_scenario, client):
    scenario = await create_scenario("in_progress", type="child", note="Blue door")
    private_values = [
        *("Léa", "Garnier", "Blue door", "Cents", "pickupCode", CONTACT_PHONE, scenario.id),
        *(scenario.driver.phone, scenario.driver.last_name, scenario.customer.last_name),
    ]

    response = await client.get(await create_link_path(scenario))

    assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("is_included", [True, False])
async def test_handover_code_is_shown_only_when_shared(create_scenario, client, is_included):
    scenario = await create_scenario(type="delivery")

    path = await create_link_path(scenario, includesHandoverCode=is_included)

    expected_code = scenario.order["handoverCode"] if is_included else None
    assert read_body(await client.get(path))["handoverCode"] == expected_code


async def test_token_is_stored_as_a_digest(create_scenario, context):
    token = (await create_link_path(await create_scenario())).rsplit("/", 1)[1]

    link = (await context.database.execute(select(TrackingLink))).one()

    assert token not in str(link)


async def test_position_ends_with_the_order(create_scenario, client):
    path = await create_link_path(await create_scenario("completed"))

    assert read_body(await client.get(path))["position"] is None


async def test_link_ends_an_hour_after_completion(create_scenario, client, advance_clock):
    path = await create_link_path(await create_scenario("completed"))
    advance_clock(minutes=61)

    assert read_error(await client.get(path)) == LINK_ENDED


async def test_link_ends_on_cancellation(create_scenario, client):
    scenario = await create_scenario()
    path = await create_link_path(scenario)

    await scenario.cancel_order()

    assert read_error(await client.get(path)) == LINK_ENDED


async def test_link_ends_when_revoked(create_scenario, client):
    scenario = await create_scenario()
    path = await create_link_path(scenario)

    read_body(await scenario.customer.client.delete(f"/orders/{scenario.id}/tracking-links"))

    assert read_error(await client.get(path)) == LINK_ENDED


async def test_link_ends_when_the_account_is_deleted(create_scenario, client, settle_bills):
    scenario = await create_scenario("completed")
    path = await create_link_path(scenario)
    await settle_bills()

    read_body(await scenario.customer.client.delete("/me"))

    assert read_error(await client.get(path)) == LINK_ENDED


async def test_another_customer_cannot_share_the_order(create_scenario, create_account):
    response = await post_link(await create_scenario(), await create_account("customer"))

    assert read_error(response) == (404, "not_found")


async def test_links_per_order_are_limited(create_scenario):
    scenario = await create_scenario()
    for _ in range(MAX_LINKS_PER_ORDER):
        await post_link(scenario)

    assert read_error(await post_link(scenario)) == (409, "too_many_tracking_links")


async def test_link_with_the_code_ends_when_the_meet_contact_is_replaced(create_scenario, client):
    scenario = await create_scenario("assigned", type="child")
    path = await create_link_path(scenario, includesHandoverCode=True)

    read_body(await scenario.edit_order(type="child", meetContactPhone="+33465710002"))

    assert read_error(await client.get(path)) == LINK_ENDED
