import pytest
from sqlalchemy import update

from cabriole.auth import accounts
from cabriole.auth.passwords import NO_PASSWORD, hash_password, verify_password
from cabriole.users.models import User
from tests.auth.helpers import UNKNOWN_EMAIL, get_error, get_profile_status, sign_in


async def test_sign_in_returns_a_valid_token(client, account):
    response = await sign_in(client, account.email, account.password)

    assert await get_profile_status(client, response.json()["accessToken"]) == 200


async def test_email_ignores_case_and_surrounding_spaces(client, account):
    response = await sign_in(client, f" {account.email.upper()} ", account.password)

    assert response.status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_reply(client, account):
    known = await sign_in(client, account.email, "wrong password")
    unknown = await sign_in(client, UNKNOWN_EMAIL, "wrong password")

    assert get_error(known) == (400, "invalid_credentials")
    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


@pytest.mark.parametrize("email", ["camille", "camille@", "a b@example.com", "é@example.com"])
async def test_malformed_email_is_a_field_error(client, email):
    response = await sign_in(client, email, "any password")

    assert response.json()["fields"] == {"email": "invalid_email"}


async def test_suspension_is_revealed_only_with_the_correct_password(context, client, account):
    await context.database.execute(update(User).values(is_active=False))

    correct = await sign_in(client, account.email, account.password)
    incorrect = await sign_in(client, account.email, "wrong password")

    assert get_error(correct) == (403, "account_suspended")
    assert get_error(incorrect) == (400, "invalid_credentials")


async def test_ten_failures_block_even_the_correct_password(client, account):
    for _ in range(10):
        await sign_in(client, account.email, "wrong password")

    response = await sign_in(client, account.email, account.password)

    assert get_error(response) == (429, "rate_limited")


async def test_successful_sign_ins_are_not_counted_as_failures(client, account):
    responses = [await sign_in(client, account.email, account.password) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_password_replaced_during_verification_opens_no_session(
    context, client, account, monkeypatch
):
    async def verify_then_replace(password, hashed_password):
        await context.database.execute(update(User).values(hashed_password=NO_PASSWORD))
        return await verify_password(password, hashed_password)

    monkeypatch.setattr(accounts, "verify_password", verify_then_replace)

    response = await sign_in(client, account.email, account.password)

    assert get_error(response) == (400, "invalid_credentials")


async def test_composed_and_decomposed_accents_are_the_same_password():
    assert await verify_password("ve\u0301lo a\u0300 Lyon", await hash_password("vélo à Lyon"))


async def test_no_password_matches_an_account_without_one():
    assert not await verify_password("", NO_PASSWORD)
