import asyncio

import pytest

from cabriole.customers.models import PendingSignUp
from cabriole.customers.tasks import purge_expired_sign_ups
from cabriole.notifications.models import OutboxEmail
from cabriole.users.models import User
from tests.auth.helpers import (
    advance_time,
    get_error,
    load_rows,
    read_code,
    read_message_kinds,
    sign_in,
)

EMAIL = "camille@example.com"
FORM = {
    "firstName": "Camille",
    "lastName": "Martin",
    "phone": "01 99 00 12 34",
    "email": EMAIL,
    "password": "trois roues électriques",
}
OTHER_PASSWORD = "password of a stranger"


async def submit_form(client, **overrides):
    return await client.post("/auth/sign-up", json=FORM | overrides)


@pytest.fixture
def start_sign_up(context, client):
    async def start(**overrides):
        response = await submit_form(client, **overrides)
        return {"signUpId": response.json()["signUpId"], "code": await read_code(context, EMAIL)}

    return start


async def verify_sign_up(client, verification):
    return await client.post("/auth/sign-up/verify", json=verification)


async def test_confirmed_sign_up_creates_a_customer_without_a_card(
    client, create_client, start_sign_up
):
    verification = await start_sign_up(firstName=" Camille ", email=" Camille@Example.COM")

    response = await verify_sign_up(client, verification)

    profile = (await create_client(response.json()["accessToken"]).get("/me")).json()
    assert profile == {
        "id": profile["id"],
        "role": "customer",
        "email": EMAIL,
        "firstName": "Camille",
        "lastName": "Martin",
        "phone": "+33199001234",
        "language": "fr",
        "card": None,
        "driver": None,
    }


async def test_no_account_exists_before_confirmation(context, start_sign_up):
    await start_sign_up()

    assert await load_rows(context, User) == []


async def test_role_cannot_be_chosen(context, client, start_sign_up):
    await verify_sign_up(client, await start_sign_up(role="admin"))

    assert [user.role for user in await load_rows(context, User)] == ["customer"]


async def test_code_is_emailed_in_the_chosen_language(context, start_sign_up):
    await start_sign_up(language="en")

    assert [email.language for email in await load_rows(context, OutboxEmail)] == ["en"]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("firstName", "  ", "required"),
        ("firstName", "a\x00", "invalid"),
        ("lastName", "a" * 81, "too_long"),
        ("phone", "+44 20 7946 0958", "invalid_phone"),
        ("email", "camille@example", "invalid_email"),
        ("password", "123456789", "too_short"),
    ],
)
async def test_invalid_field_is_named(client, field, value, expected):
    response = await submit_form(client, **{field: value})

    assert response.json()["fields"] == {field: expected}


async def test_later_sign_up_by_a_stranger_does_not_replace_the_password(client, start_sign_up):
    owner = await start_sign_up()
    await start_sign_up(password=OTHER_PASSWORD)

    await verify_sign_up(client, owner)

    assert (await sign_in(client, EMAIL, OTHER_PASSWORD)).status_code == 400
    assert (await sign_in(client, EMAIL, FORM["password"])).status_code == 200


async def test_code_confirms_only_its_own_form(client, start_sign_up):
    owner = await start_sign_up()
    stranger = await start_sign_up(password=OTHER_PASSWORD)

    response = await verify_sign_up(client, owner | {"code": stranger["code"]})

    assert get_error(response) == (400, "incorrect_code")


async def test_two_forms_confirmed_at_once_create_one_account(context, client, start_sign_up):
    verifications = [await start_sign_up(), await start_sign_up()]

    responses = await asyncio.gather(*(verify_sign_up(client, body) for body in verifications))

    assert {get_error(response) for response in responses} == {
        (200, None),
        (400, "sign_up_expired"),
    }
    assert len(await load_rows(context, User)) == 1


async def test_reply_does_not_reveal_an_existing_account(client, create_account):
    account = await create_account("customer")

    known = await submit_form(client, email=account.email)
    unknown = await submit_form(client)

    assert known.json() | {"signUpId": None} == unknown.json() | {"signUpId": None}


async def test_existing_account_is_emailed_a_reminder_and_no_code(context, client, create_account):
    account = await create_account("customer")

    await submit_form(client, email=account.email)

    assert await read_message_kinds(context, account.email) == ["account_exists"]


async def test_resend_within_thirty_seconds_is_refused(client, start_sign_up):
    response = await client.post("/auth/sign-up/resend", json=await start_sign_up())

    assert get_error(response) == (429, "rate_limited")


async def test_resent_code_confirms_after_the_first_expired(context, client, start_sign_up):
    verification = await start_sign_up()

    with advance_time(minutes=15):
        await client.post("/auth/sign-up/resend", json=verification)
        code = await read_code(context, EMAIL)
        response = await verify_sign_up(client, verification | {"code": code})

    assert response.status_code == 200


async def test_repeated_forms_share_the_email_allowance(client):
    statuses = [(await submit_form(client)).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


async def test_sign_up_expires_after_a_day(client, start_sign_up):
    verification = await start_sign_up()

    with advance_time(hours=24):
        response = await client.post("/auth/sign-up/resend", json=verification)

    assert get_error(response) == (400, "sign_up_expired")


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (24, 0)])
async def test_purge_deletes_only_expired_sign_ups(
    context, start_sign_up, elapsed_hours, expected_count
):
    await start_sign_up()

    with advance_time(hours=elapsed_hours):
        await purge_expired_sign_ups(context)

    assert len(await load_rows(context, PendingSignUp)) == expected_count
