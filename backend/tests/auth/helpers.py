from contextlib import contextmanager
from datetime import timedelta

import time_machine
from sqlalchemy import select

from cabriole.core.clock import get_current_time
from cabriole.notifications.models import OutboxEmail

NEW_PASSWORD = "trois roues et un auvent"
UNKNOWN_EMAIL = "nobody@example.com"


@contextmanager
def advance_time(**duration):
    with time_machine.travel(get_current_time() + timedelta(**duration)):
        yield


async def load_rows(context, model):
    async with context.begin_transaction() as session:
        return list(await session.scalars(select(model)))


async def read_messages(context, recipient):
    """The messages queued for `recipient`, in order of expiry."""
    emails = sorted(await load_rows(context, OutboxEmail), key=lambda email: email.expires_at)
    return [email.message for email in emails if email.recipient == recipient]


async def read_message_kinds(context, recipient):
    return [message["kind"] for message in await read_messages(context, recipient)]


async def read_code(context, recipient):
    messages = await read_messages(context, recipient)
    return [message["code"] for message in messages if message["kind"] == "code"][-1]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def get_error(response):
    return response.status_code, response.json().get("code")


async def sign_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def get_profile_status(client, token):
    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    return response.status_code


async def reset_password(context, client, email, password=NEW_PASSWORD):
    await client.post("/auth/password-reset/request", json={"email": email})
    body = {"email": email, "code": await read_code(context, email), "password": password}
    return await client.post("/auth/password-reset/verify", json=body)
