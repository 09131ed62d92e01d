from uuid import uuid4

import pytest

from cabriole.audit.models import StaffAction
from cabriole.cities.seed import get_city_id
from tests.auth.helpers import (
    NEW_PASSWORD,
    get_error,
    load_rows,
    read_message_kinds,
    read_messages,
    reset_password,
    sign_in,
)

EMAIL = "yanis@example.com"
INVITATION = {
    "role": "driver",
    "email": EMAIL,
    "firstName": "Yanis",
    "lastName": "Roux",
    "phone": "01 99 00 56 78",
    "cityId": str(get_city_id("Nice")),
    "vehicleLabel": "Cabriole 7",
}


async def invite_member(admin, **overrides):
    return await admin.client.post("/admin/staff", json=INVITATION | overrides)


async def test_invited_driver_has_a_city_and_a_vehicle(admin):
    member = (await invite_member(admin)).json()

    assert member["status"] == "invited"
    assert member["driver"] == {
        "cityId": INVITATION["cityId"],
        "cityName": "Nice",
        "vehicleLabel": "Cabriole 7",
    }


async def test_operator_gets_no_vehicle(admin):
    assert (await invite_member(admin, role="support")).json()["driver"] is None


async def test_invitation_is_emailed(context, admin):
    await invite_member(admin)

    assert await read_messages(context, EMAIL) == [
        {"kind": "invitation", "role": "driver", "email": EMAIL}
    ]


async def test_invitation_is_recorded(context, admin):
    member = (await invite_member(admin)).json()

    [action] = await load_rows(context, StaffAction)
    assert (action.action, action.actor_id) == ("invite_staff", admin.id)
    assert str(action.subject_id) == member["id"]


async def test_invitee_has_no_password(client, admin):
    await invite_member(admin)

    assert get_error(await sign_in(client, EMAIL, NEW_PASSWORD)) == (400, "invalid_credentials")


async def test_invitee_becomes_active_by_setting_a_password(context, client, admin):
    await invite_member(admin)

    await reset_password(context, client, EMAIL)

    [member] = (await admin.client.get("/admin/staff?role=driver")).json()["items"]
    assert member["status"] == "active"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"cityId": None}, {"cityId": "required"}),
        ({"vehicleLabel": None}, {"vehicleLabel": "required"}),
        ({"cityId": str(uuid4())}, {"cityId": "invalid"}),
        ({"role": "customer"}, {"role": "invalid"}),
    ],
)
async def test_invalid_invitation_creates_nothing(admin, overrides, expected):
    response = await invite_member(admin, **overrides)

    assert response.json()["fields"] == expected
    assert (await invite_member(admin)).status_code == 201


async def test_email_of_an_existing_account_is_refused(admin, create_account):
    customer = await create_account("customer")

    response = await invite_member(admin, email=customer.email.upper())

    assert get_error(response) == (409, "email_already_used")


async def test_operator_cannot_invite(create_account):
    assert get_error(await invite_member(await create_account("support"))) == (403, "forbidden")


async def test_pending_invitation_can_be_resent(context, admin):
    member = (await invite_member(admin)).json()

    await admin.client.post(f"/admin/staff/{member['id']}/invitation")

    assert await read_message_kinds(context, EMAIL) == ["invitation", "invitation"]


async def test_accepted_invitation_cannot_be_resent(admin):
    response = await admin.client.post(f"/admin/staff/{admin.id}/invitation")

    assert get_error(response) == (409, "invitation_not_pending")
