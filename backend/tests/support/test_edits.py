import pytest
from sqlalchemy import update

from cabriole.cities.models import City, Tariff
from cabriole.support import edits
from dev.gateway.fake import Fault
from dev.geo.addresses import OUTSIDE_PLACE
from tests.scenarios import (
    FARTHER_DROPOFF,
    NEARER_DROPOFF,
    format_time_from_now,
    read_body,
    read_error,
)


def list_held_amounts(gateway):
    return [
        payment.amount_cents
        for payment in gateway.list_payments()
        if payment.status == "authorized"
    ]


async def test_preview_changes_nothing(create_scenario):
    scenario = await create_scenario()

    preview = read_body(await scenario.preview_edit(dropoff=FARTHER_DROPOFF))

    assert preview["totalCents"] > (await scenario.get_order())["totalCents"] == 1110


@pytest.mark.parametrize("dropoff", [FARTHER_DROPOFF, NEARER_DROPOFF])
async def test_new_total_is_captured(create_scenario, settle_bills, gateway, dropoff):
    scenario = await create_scenario("in_progress")
    total_cents = read_body(await scenario.edit_order(dropoff=dropoff))["totalCents"]

    await scenario.make_step("completed")
    await settle_bills()

    assert sum(payment.captured_cents for payment in gateway.list_payments()) == total_cents != 1110


async def test_raised_total_replaces_the_authorization(create_scenario, settle_bills, gateway):
    scenario = await create_scenario()

    order = read_body(await scenario.edit_order(dropoff=FARTHER_DROPOFF))
    await settle_bills()

    assert list_held_amounts(gateway) == [order["totalCents"]]


async def test_decline_refuses_the_edit(create_scenario, gateway):
    scenario = await create_scenario()
    gateway.inject_fault("authorize_payment", Fault.DECLINE)

    response = await scenario.edit_order(dropoff=FARTHER_DROPOFF)

    assert read_error(response) == (402, "card_declined")
    assert ((await scenario.get_order())["totalCents"], list_held_amounts(gateway)) == (
        1110,
        [1110],
    )


async def test_conflict_during_authorization_leaves_only_the_old_one(
    create_scenario, gateway, monkeypatch
):
    scenario = await create_scenario("assigned")
    authorize_bill = edits.authorize_bill

    async def authorize_while_driver_accepts(*arguments):
        await scenario.make_step("driver_en_route")
        return await authorize_bill(*arguments)

    monkeypatch.setattr(edits, "authorize_bill", authorize_while_driver_accepts)

    response = await scenario.edit_order(dropoff=FARTHER_DROPOFF)

    assert (read_error(response), list_held_amounts(gateway)) == ((409, "version_conflict"), [1110])


async def test_second_operator_gets_a_conflict(create_scenario):
    scenario = await create_scenario()
    version = (await scenario.get_support_order())["version"]
    await scenario.edit_order(note="First operator")

    response = await scenario.edit_order({"version": version}, note="Second operator")

    assert read_error(response) == (409, "version_conflict")


async def test_total_other_than_the_one_shown_is_refused(create_scenario):
    scenario = await create_scenario()

    response = await scenario.edit_order({"expectedTotalCents": 1110}, dropoff=FARTHER_DROPOFF)

    assert read_error(response) == (409, "price_changed")


async def test_order_keeps_its_tariff(create_scenario, context):
    scenario = await create_scenario()
    await context.database.execute(update(Tariff).values(base_cents=900))

    preview = read_body(await scenario.preview_edit(dropoff=FARTHER_DROPOFF))

    assert preview["lines"][0] == {"kind": "base", "amountCents": 300}


async def test_new_type_brings_its_tariff_and_fields(create_scenario):
    scenario = await create_scenario(type="child")

    order = read_body(await scenario.edit_order(type="tour"))

    assert (order["lines"][0]["kind"], order["dropoff"], order["childName"]) == ("tour", None, None)


async def test_postponing_frees_the_driver_and_keeps_the_assignment(create_scenario):
    scenario = await create_scenario("assigned")

    order = read_body(await scenario.edit_order(scheduledAt=format_time_from_now(days=1)))

    assert (order["state"], order["isActive"]) == ("assigned", False)


async def test_postponing_moves_the_deadline(create_scenario, advance_clock, run_timers):
    scenario = await create_scenario()
    await scenario.edit_order(scheduledAt=format_time_from_now(days=1))
    advance_clock(hours=1)

    await run_timers()

    assert await scenario.get_state() == "requested"


async def test_unchanged_time_is_not_checked_again(create_scenario, advance_clock):
    scheduled_at = format_time_from_now(minutes=20)
    scenario = await create_scenario(scheduledAt=scheduled_at)
    advance_clock(minutes=9)

    order = read_body(await scenario.edit_order(scheduledAt=scheduled_at, note="Gate B"))

    assert order["timeline"][-1]["changedFields"] == ["note"]


async def test_pickup_cannot_change_after_arrival(create_scenario):
    scenario = await create_scenario("arrived")

    assert (await scenario.edit_order(pickup=NEARER_DROPOFF)).json()["fields"] == {
        "pickup": "invalid"
    }


async def test_ended_order_cannot_be_edited(create_scenario):
    scenario = await create_scenario("completed")

    assert read_error(await scenario.edit_order(note="Late")) == (409, "order_not_editable")


async def test_edit_is_emailed(create_scenario, list_email_kinds):
    scenario = await create_scenario()

    await scenario.edit_order(dropoff=NEARER_DROPOFF)

    assert "order_changed" in await list_email_kinds()


async def test_order_of_a_paused_city_can_be_edited(create_scenario, context):
    scenario = await create_scenario("in_progress")
    await context.database.execute(update(City).values(active=False))

    assert read_body(await scenario.edit_order(dropoff=NEARER_DROPOFF))["dropoff"] == NEARER_DROPOFF


async def test_new_dropoff_must_be_in_the_orders_city(create_scenario):
    scenario = await create_scenario()

    response = await scenario.preview_edit(dropoff=OUTSIDE_PLACE.model_dump())

    assert response.json()["fields"] == {"dropoff": "outside_service_area"}
