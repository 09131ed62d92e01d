import pytest

from cabriole.orders.renewal import renew_authorizations
from dev.gateway.fake import Fault
from tests.scenarios import NEARER_DROPOFF, format_time_from_now, start_duty


@pytest.fixture
def create_due_scenario(create_scenario, advance_clock):
    async def create_due_scenario(lead_hours):
        scenario = await create_scenario(scheduledAt=format_time_from_now(hours=lead_hours))
        advance_clock(hours=lead_hours, minutes=-29)
        await start_duty(scenario.driver)
        return scenario

    return create_due_scenario


@pytest.fixture
async def declined_scenario(create_due_scenario, gateway, run_jobs):
    scenario = await create_due_scenario(lead_hours=167)
    gateway.inject_fault("authorize_payment", Fault.DECLINE)
    await run_jobs(renew_authorizations)
    return scenario


@pytest.mark.parametrize(("lead_hours", "expected_payment_count"), [(24, 1), (113, 2), (167, 2)])
async def test_authorization_is_renewed_only_near_its_expiry(
    create_due_scenario, run_jobs, gateway, lead_hours, expected_payment_count
):
    await create_due_scenario(lead_hours)

    await run_jobs(renew_authorizations, renew_authorizations)

    assert len(gateway.list_payments()) == expected_payment_count


async def test_offers_wait_for_the_authorization_check(create_due_scenario, run_jobs, run_timers):
    scenario = await create_due_scenario(lead_hours=24)
    await run_timers()
    offer_before = (await scenario.get_shift())["offer"]

    await run_jobs(renew_authorizations)
    await run_timers()

    assert offer_before is None
    assert (await scenario.get_shift())["offer"]["orderId"] == scenario.id


async def test_decline_stops_offers(declined_scenario, run_timers):
    await run_timers()

    assert (await declined_scenario.get_shift())["offer"] is None


async def test_decline_is_told_to_customer_and_support(declined_scenario, list_email_kinds):
    assert (await declined_scenario.get_order())["needsCardUpdate"]
    assert "authorization_declined" in await list_email_kinds()
    assert (await declined_scenario.get_support_order())["attentionReason"] == "payment_declined"


async def test_deadline_keeps_running_after_a_decline(declined_scenario, advance_clock, run_timers):
    advance_clock(minutes=10)

    await run_timers()

    assert await declined_scenario.get_state() == "no_driver"


async def test_new_card_resumes_the_order(declined_scenario, context, gateway, run_jobs):
    async with context.begin_transaction() as session:
        await gateway.add_test_card(session, declined_scenario.customer.id)

    await run_jobs(renew_authorizations)

    assert not (await declined_scenario.get_order())["needsCardUpdate"]


async def test_lower_total_is_tried_on_the_card_again(declined_scenario, run_jobs, run_timers):
    scheduled_at = declined_scenario.order["scheduledAt"]
    await declined_scenario.edit_order(dropoff=NEARER_DROPOFF, scheduledAt=scheduled_at)

    await run_jobs(renew_authorizations)
    await run_timers()

    assert (await declined_scenario.get_shift())["offer"]["orderId"] == declined_scenario.id


async def test_renewal_resumes_ten_seconds_after_a_gateway_outage(
    create_due_scenario, gateway, run_jobs, run_timers, advance_clock
):
    scenario = await create_due_scenario(lead_hours=167)
    gateway.is_available = False
    await run_jobs(renew_authorizations)
    gateway.is_available = True
    advance_clock(seconds=11)

    await run_jobs(renew_authorizations)
    await run_timers()

    assert (await scenario.get_shift())["offer"]["orderId"] == scenario.id


async def test_postponement_during_a_renewal_is_checked_again(
    create_scenario, advance_clock, run_jobs, gateway, monkeypatch
):
    scenario = await create_scenario(scheduledAt=format_time_from_now(hours=167))
    advance_clock(hours=167, minutes=-29)
    authorize_payment = gateway.authorize_payment

    async def postpone_then_authorize(*arguments):
        monkeypatch.undo()
        await scenario.edit_order(scheduledAt=format_time_from_now(hours=167))
        return await authorize_payment(*arguments)

    monkeypatch.setattr(gateway, "authorize_payment", postpone_then_authorize)
    await run_jobs(renew_authorizations)
    advance_clock(hours=167, minutes=-29)
    await run_jobs(renew_authorizations)

    assert len(gateway.list_payments()) == 3
