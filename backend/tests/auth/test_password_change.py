import pytest

from tests.auth.helpers import (
    NEW_PASSWORD,
    get_error,
    get_profile_status,
    get_wrong_code,
    read_code,
    read_message_kinds,
    reset_password,
    sign_in,
)


async def change_password(account, **overrides):
    body = {"currentPassword": account.password, "newPassword": NEW_PASSWORD, **overrides}
    return await account.client.put("/me/password", json=body)


async def test_change_replaces_the_password(client, account):
    await change_password(account)

    assert (await sign_in(client, account.email, account.password)).status_code == 400
    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_change_revokes_every_other_session(client, account):
    other_token = (await sign_in(client, account.email, account.password)).json()["accessToken"]

    await change_password(account)

    assert await get_profile_status(client, other_token) == 401
    assert await get_profile_status(client, account.token) == 200


async def test_change_is_announced_by_email(context, account):
    await change_password(account)

    assert await read_message_kinds(context, account.email) == ["password_changed"]


async def test_wrong_current_password_is_a_field_error(account):
    response = await change_password(account, currentPassword="wrong password")

    assert get_error(response) == (400, "incorrect_password")
    assert response.json()["fields"] == {"currentPassword": "incorrect"}


async def test_guessing_the_current_password_is_rate_limited(account):
    for _ in range(10):
        await change_password(account, currentPassword="wrong password")

    assert get_error(await change_password(account)) == (429, "rate_limited")


@pytest.mark.parametrize(("length", "expected"), [(9, "too_short"), (129, "too_long")])
async def test_new_password_has_10_to_128_characters(account, length, expected):
    response = await change_password(account, newPassword="a" * length)

    assert response.json()["fields"] == {"newPassword": expected}


async def test_reset_replaces_the_password(context, client, account):
    await reset_password(context, client, account.email)

    assert (await sign_in(client, account.email, account.password)).status_code == 400
    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_reset_replaces_all_sessions_with_a_new_one(context, client, account):
    response = await reset_password(context, client, account.email)

    assert await get_profile_status(client, account.token) == 401
    assert await get_profile_status(client, response.json()["accessToken"]) == 200


async def test_reset_with_a_wrong_code_keeps_the_password(context, client, account):
    await client.post("/auth/password-reset/request", json={"email": account.email})
    wrong_code = get_wrong_code(await read_code(context, account.email))
    body = {"email": account.email, "code": wrong_code, "password": NEW_PASSWORD}

    response = await client.post("/auth/password-reset/verify", json=body)

    assert get_error(response) == (400, "incorrect_code")
    assert (await sign_in(client, account.email, account.password)).status_code == 200


async def test_reset_with_a_short_password_leaves_the_code_valid(context, client, account):
    refused = await reset_password(context, client, account.email, password="short")
    accepted = await reset_password(context, client, account.email)

    assert (refused.status_code, accepted.status_code) == (422, 200)
