from hashlib import sha256

import pytest

from cabriole.auth.dependencies import Principal, authenticate_token
from cabriole.auth.models import SessionToken
from cabriole.auth.tasks import purge_expired_credentials
from cabriole.core.events import SessionRevokedEvent, get_user_topic
from tests.auth.helpers import advance_time, get_error, get_profile_status, load_rows, sign_in


async def test_token_identifies_its_user(context, create_account):
    driver = await create_account("driver", language="en")

    assert await authenticate_token(context, driver.token) == Principal(driver.id, "driver", "en")


async def test_token_is_stored_as_a_digest(context, account):
    [stored] = await load_rows(context, SessionToken)

    assert stored.digest == sha256(account.token.encode()).digest()


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer unknown", b"Bearer \xe9", b"Basic a"])
async def test_invalid_authorization_header_is_unauthenticated(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


async def test_wrong_role_is_forbidden(account):
    assert get_error(await account.client.get("/admin/staff")) == (403, "forbidden")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
async def test_token_expires_after_ninety_days(client, account, elapsed_days, expected_status):
    with advance_time(days=elapsed_days):
        assert await get_profile_status(client, account.token) == expected_status


async def test_sign_out_revokes_only_the_current_session(client, account):
    other_token = (await sign_in(client, account.email, account.password)).json()["accessToken"]

    await account.client.post("/auth/logout")

    assert await get_profile_status(client, account.token) == 401
    assert await get_profile_status(client, other_token) == 200


async def test_sign_out_notifies_the_sockets(context, account):
    async with context.redis.pubsub() as subscription:
        await subscription.subscribe(context.events.get_channel(get_user_topic(account.id)))
        await subscription.get_message(timeout=5)

        await account.client.post("/auth/logout")
        message = await subscription.get_message(timeout=5)

    assert message["data"].decode() == SessionRevokedEvent().model_dump_json()


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (90, 0)])
async def test_purge_deletes_only_expired_tokens(context, account, elapsed_days, expected_count):
    with advance_time(days=elapsed_days):
        await purge_expired_credentials(context)

    assert len(await load_rows(context, SessionToken)) == expected_count
