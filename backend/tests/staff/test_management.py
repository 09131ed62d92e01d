import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from cabriole.audit.models import StaffAction
from cabriole.cities.seed import get_city_id
from cabriole.core.clock import get_current_time
from cabriole.drivers.models import Driver
from cabriole.users.models import User
from tests.auth.helpers import get_error, get_profile_status, load_rows, read_message_kinds, sign_in
from tests.privacy.helpers import assign_order, place_order

NEW_EMAIL = "corrected@example.com"
NICE_ID = str(get_city_id("Nice"))


@pytest.fixture
async def operator(create_account):
    return await create_account("support")


@pytest.fixture
async def driver(context, create_account):
    account = await create_account("driver")
    await context.database.execute(update(Driver).values(on_duty=True))
    return account


async def update_member(admin, member, **body):
    return await admin.client.patch(f"/admin/staff/{member.id}", json=body)


async def suspend_member(admin, member):
    return await admin.client.post(f"/admin/staff/{member.id}/suspend")


async def reinstate_member(admin, member):
    return await admin.client.post(f"/admin/staff/{member.id}/reinstate")


async def is_on_duty(context):
    [driver] = await load_rows(context, Driver)
    return driver.on_duty


async def test_update_returns_the_new_values(admin, driver):
    member = (await update_member(admin, driver, firstName="Yanis", cityId=NICE_ID)).json()

    assert (member["firstName"], member["driver"]["cityName"]) == ("Yanis", "Nice")


async def test_update_records_only_the_changed_fields(context, admin, driver):
    await update_member(admin, driver, firstName=driver.first_name, vehicleLabel="Cabriole 3")

    [action] = await load_rows(context, StaffAction)
    assert action.details == {"vehicle_label": {"from": "Cabriole 12", "to": "Cabriole 3"}}


@pytest.mark.parametrize(
    ("body", "expected"), [({"cityId": NICE_ID}, False), ({"vehicleLabel": "Cabriole 3"}, True)]
)
async def test_driver_goes_off_duty_only_when_moved(context, admin, driver, body, expected):
    await update_member(admin, driver, **body)

    assert await is_on_duty(context) is expected


async def test_promotion_applies_to_the_open_session(admin, operator):
    await update_member(admin, operator, role="admin")

    assert (await operator.client.get("/admin/staff")).status_code == 200


@pytest.mark.parametrize(("role", "new_role"), [("driver", "support"), ("support", "driver")])
async def test_role_cannot_change_to_or_from_driver(admin, create_account, role, new_role):
    response = await update_member(admin, await create_account(role), role=new_role)

    assert response.json()["fields"] == {"role": "invalid"}


async def test_new_email_ends_the_previous_access(client, admin, operator):
    await update_member(admin, operator, email=NEW_EMAIL)

    assert await get_profile_status(client, operator.token) == 401
    assert (await sign_in(client, NEW_EMAIL, operator.password)).status_code == 400


async def test_new_email_receives_an_invitation(context, admin, operator):
    await update_member(admin, operator, email=NEW_EMAIL)

    assert await read_message_kinds(context, NEW_EMAIL) == ["invitation"]


async def test_unchanged_email_keeps_the_sessions(client, admin, operator):
    await update_member(admin, operator, email=operator.email.upper())

    assert await get_profile_status(client, operator.token) == 200


async def test_email_of_another_account_is_refused(admin, driver):
    response = await update_member(admin, driver, email=admin.email, cityId=NICE_ID)

    assert get_error(response) == (409, "email_already_used")


async def test_customer_is_not_a_staff_member(admin, create_account):
    response = await suspend_member(admin, await create_account("customer"))

    assert get_error(response) == (404, "not_found")


async def test_suspension_ends_access(client, admin, operator):
    response = await suspend_member(admin, operator)

    assert response.json()["status"] == "suspended"
    assert await get_profile_status(client, operator.token) == 401


async def test_suspended_driver_goes_off_duty(context, admin, driver):
    await suspend_member(admin, driver)

    assert not await is_on_duty(context)


async def test_driver_with_an_active_order_cannot_be_suspended(admin, driver, create_account):
    await assign_order(await place_order(await create_account("customer")), driver, admin)

    assert get_error(await suspend_member(admin, driver)) == (409, "driver_has_active_order")


async def test_suspension_returns_upcoming_orders_to_the_queue(admin, driver, create_account):
    customer = await create_account("customer")
    scheduled_at = get_current_time() + timedelta(days=1)
    order_id = await place_order(customer, scheduledAt=scheduled_at.isoformat())
    await assign_order(order_id, driver, admin)

    await suspend_member(admin, driver)

    assert (await customer.client.get(f"/orders/{order_id}")).json()["state"] == "requested"


async def test_reinstatement_restores_the_password_but_no_session(client, admin, operator):
    await suspend_member(admin, operator)

    await reinstate_member(admin, operator)

    assert await get_profile_status(client, operator.token) == 401
    assert (await sign_in(client, operator.email, operator.password)).status_code == 200


async def test_repeated_actions_are_recorded_once(context, admin, operator):
    for act in (suspend_member, suspend_member, reinstate_member, reinstate_member):
        await act(admin, operator)

    actions = sorted(await load_rows(context, StaffAction), key=lambda action: action.at)
    assert [action.action for action in actions] == ["suspend_staff", "reinstate_staff"]


async def test_last_active_admin_cannot_be_suspended(admin, create_account):
    await suspend_member(admin, await create_account("admin"))

    assert get_error(await suspend_member(admin, admin)) == (409, "last_admin")


@pytest.mark.parametrize("body", [{"role": "support"}, {"email": NEW_EMAIL}])
async def test_last_admin_cannot_lose_access_through_an_update(admin, body):
    assert get_error(await update_member(admin, admin, **body)) == (409, "last_admin")


async def test_two_admins_suspending_each_other_leave_one(context, admin, create_account):
    other = await create_account("admin")

    await asyncio.gather(suspend_member(admin, other), suspend_member(other, admin))

    assert sorted(user.is_active for user in await load_rows(context, User)) == [False, True]
