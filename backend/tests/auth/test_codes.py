import asyncio

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from cabriole.auth.models import OneTimeCode
from cabriole.auth.tasks import purge_expired_credentials
from cabriole.users.models import User
from tests.auth.helpers import (
    UNKNOWN_EMAIL,
    advance_time,
    get_error,
    get_profile_status,
    get_wrong_code,
    load_rows,
    read_code,
    read_messages,
)


async def request_code(client, email):
    return await client.post("/auth/code/request", json={"email": email})


async def verify_code(client, email, code):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(context, client, account):
    await request_code(client, account.email)
    return await read_code(context, account.email)


async def test_code_signs_in(client, account, code):
    response = await verify_code(client, account.email, code)

    assert await get_profile_status(client, response.json()["accessToken"]) == 200


async def test_code_may_contain_spaces(client, account, code):
    response = await verify_code(client, account.email, f" {code[:3]} {code[3:]}")

    assert response.status_code == 200


@pytest.mark.parametrize("text", ["12345", "1234567", "12345a", "١٢٣٤٥٦"])
async def test_malformed_code_is_a_field_error(client, text):
    response = await verify_code(client, UNKNOWN_EMAIL, text)

    assert response.json()["fields"] == {"code": "invalid"}


async def test_code_is_single_use(client, account, code):
    await verify_code(client, account.email, code)

    assert get_error(await verify_code(client, account.email, code)) == (400, "code_expired")


async def test_code_sent_twice_at_once_opens_one_session(client, account, code):
    responses = await asyncio.gather(*(verify_code(client, account.email, code) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(590, 200), (600, 400)])
async def test_code_is_valid_for_ten_minutes(client, account, code, elapsed_s, expected_status):
    with advance_time(seconds=elapsed_s):
        response = await verify_code(client, account.email, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (400, "code_attempts_exhausted"))]
)
async def test_code_allows_five_attempts(client, account, code, failure_count, expected):
    wrong_code = get_wrong_code(code)
    await asyncio.gather(
        *(verify_code(client, account.email, wrong_code) for _ in range(failure_count))
    )

    assert get_error(await verify_code(client, account.email, code)) == expected


async def test_early_resend_is_refused_with_the_delay(client, account, code):
    response = await request_code(client, account.email)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 30


async def test_refused_resend_leaves_the_code_valid(client, account, code):
    await request_code(client, account.email)

    assert (await verify_code(client, account.email, code)).status_code == 200


async def test_refused_resends_use_no_allowance(client, account, code):
    for _ in range(12):
        await request_code(client, account.email)

    with advance_time(seconds=30):
        assert (await request_code(client, account.email)).status_code == 200


async def test_resend_replaces_the_code(context, client, account, code):
    with advance_time(seconds=30):
        await request_code(client, account.email)
        previous = await verify_code(client, account.email, code)
        latest = await verify_code(client, account.email, await read_code(context, account.email))

    assert (get_error(previous), latest.status_code) == ((400, "incorrect_code"), 200)


async def test_concurrent_requests_send_one_email(context, client, account):
    await asyncio.gather(*(request_code(client, account.email) for _ in range(3)))

    assert len(await read_messages(context, account.email)) == 1


async def test_an_email_gets_ten_codes_an_hour(client, account):
    statuses = []
    for index in range(11):
        with advance_time(minutes=index):
            statuses.append((await request_code(client, account.email)).status_code)

    assert statuses == [200] * 10 + [429]


async def test_resends_do_not_allow_more_than_thirty_guesses_a_day(context, client, account):
    for index in range(6):
        with advance_time(minutes=index):
            await request_code(client, account.email)
            wrong_code = get_wrong_code(await read_code(context, account.email))
            for _ in range(5):
                await verify_code(client, account.email, wrong_code)

    with advance_time(minutes=6):
        await request_code(client, account.email)
        response = await verify_code(client, account.email, await read_code(context, account.email))

    assert get_error(response) == (429, "rate_limited")


async def test_replies_do_not_reveal_whether_an_email_has_an_account(context, client, account):
    async def collect_replies(email):
        responses = [await request_code(client, email)]
        wrong_code = get_wrong_code(await read_code(context, account.email))
        responses += [await request_code(client, email)]
        responses += [await verify_code(client, email, wrong_code) for _ in range(6)]
        return [get_error(response) for response in responses]

    assert await collect_replies(account.email) == await collect_replies(UNKNOWN_EMAIL)


async def test_unknown_email_receives_nothing(context, client):
    await request_code(client, UNKNOWN_EMAIL)

    assert await read_messages(context, UNKNOWN_EMAIL) == []


async def test_code_of_another_account_is_refused(client, create_account, code):
    other = await create_account("support")
    await request_code(client, other.email)

    assert get_error(await verify_code(client, other.email, code)) == (400, "incorrect_code")


async def test_sign_in_code_cannot_reset_the_password(client, account, code):
    body = {"email": account.email, "code": code, "password": "a new long password"}

    response = await client.post("/auth/password-reset/verify", json=body)

    assert get_error(response) == (400, "code_expired")


async def test_suspended_user_cannot_sign_in_by_code(context, client, account, code):
    await context.database.execute(update(User).values(is_active=False))

    assert get_error(await verify_code(client, account.email, code)) == (403, "account_suspended")


async def test_stored_digest_depends_on_the_secret_key(context, client, account, code):
    secret_key = SecretStr("another key")
    context.settings = context.settings.model_copy(update={"secret_key": secret_key})

    assert get_error(await verify_code(client, account.email, code)) == (400, "incorrect_code")


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (10, 0)])
async def test_purge_deletes_only_expired_codes(context, code, elapsed_minutes, expected_count):
    with advance_time(minutes=elapsed_minutes):
        await purge_expired_credentials(context)

    assert len(await load_rows(context, OneTimeCode)) == expected_count
