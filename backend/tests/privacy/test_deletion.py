import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, func, select, text

from cabriole.core.clock import get_current_time
from cabriole.core.database import Base
from cabriole.customers.models import Customer
from cabriole.payments.tokens import delete_unused_tokens
from cabriole.privacy import deletion
from dev.gateway.fake import Fault
from tests.auth.helpers import (
    get_error,
    get_profile_status,
    load_rows,
    read_message_kinds,
    sign_in,
)
from tests.privacy.helpers import DELIVERY, HOME, complete_order, create_quote, place_order

COUNT_BLOCKED_BACKENDS = (
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def delete_account(customer):
    return await customer.client.delete("/me")


async def find_tables_containing(context, value):
    table_names = set()
    for table in Base.metadata.tables.values():
        row_text = cast(table.table_valued(), Text)
        statement = select(func.count()).select_from(table).where(row_text.contains(value))
        if (await context.database.execute(statement)).scalar():
            table_names.add(table.name)
    return table_names


async def wait_until_blocked(context):
    async with asyncio.timeout(10):
        while True:
            if (await context.database.execute(text(COUNT_BLOCKED_BACKENDS))).scalar():
                return
            await asyncio.sleep(0.01)


async def test_deletion_ends_access(client, customer):
    response = await delete_account(customer)

    assert response.status_code == 204
    assert await get_profile_status(client, customer.token) == 401
    assert get_error(await sign_in(client, customer.email, customer.password)) == (
        400,
        "invalid_credentials",
    )


async def test_personal_data_remains_only_in_receipts_and_the_last_email(
    context, client, create_account, customer
):
    await customer.client.post("/me/addresses", json=HOME)
    await client.post("/auth/code/request", json={"email": customer.email})
    await complete_order(context, create_account, customer)
    expected = {
        customer.first_name: {"receipts"},
        customer.last_name: {"receipts"},
        customer.email: {"outbox_emails"},
        customer.phone: set(),
        HOME["address"]: set(),
        DELIVERY["pickup"]["address"]: set(),
        DELIVERY["dropoff"]["address"]: set(),
        DELIVERY["recipientName"]: set(),
        DELIVERY["recipientPhone"]: set(),
        DELIVERY["note"]: set(),
    }

    await delete_account(customer)

    assert {value: await find_tables_containing(context, value) for value in expected} == expected


async def test_only_the_confirmation_is_left_to_send(context, create_account, customer):
    await complete_order(context, create_account, customer)

    await delete_account(customer)

    assert await read_message_kinds(context, customer.email) == ["account_deleted"]


async def test_card_token_is_erased_once_the_gateway_confirms(context, customer):
    [stored] = await load_rows(context, Customer)

    await delete_account(customer)
    pending_tables = await find_tables_containing(context, stored.payment_token)
    await delete_unused_tokens(context)

    assert pending_tables == {"token_deletions"}
    assert await find_tables_containing(context, stored.payment_token) == set()


async def test_other_customers_keep_their_data(create_account, customer):
    other = await create_account("customer")
    await other.client.post("/me/addresses", json=HOME)

    await delete_account(customer)

    assert len((await other.client.get("/me/addresses")).json()) == 1


async def test_email_can_be_used_again(create_account, customer):
    await delete_account(customer)

    successor = await create_account("customer", email=customer.email)

    assert (await successor.client.get("/me")).json()["email"] == customer.email


@pytest.mark.parametrize("delay", [None, timedelta(days=2)])
async def test_open_order_blocks_deletion(customer, delay):
    await place_order(customer, scheduledAt=delay and (get_current_time() + delay).isoformat())

    assert get_error(await delete_account(customer)) == (409, "deletion_blocked_by_order")


async def test_unpaid_charge_blocks_deletion(context, gateway, create_account, customer):
    gateway.inject_fault("capture_payment", Fault.DECLINE)
    await complete_order(context, create_account, customer)

    assert get_error(await delete_account(customer)) == (409, "deletion_blocked_by_unpaid_charge")


async def test_staff_cannot_delete_their_account(create_account):
    assert get_error(await delete_account(await create_account("admin"))) == (403, "forbidden")


async def test_deletion_during_an_authorization_is_blocked(gateway, customer, monkeypatch):
    authorize_payment = gateway.authorize_payment
    responses = []

    async def delete_then_authorize(*arguments, **keywords):
        responses.append(await delete_account(customer))
        return await authorize_payment(*arguments, **keywords)

    monkeypatch.setattr(gateway, "authorize_payment", delete_then_authorize)

    await place_order(customer)

    assert [get_error(response) for response in responses] == [(409, "deletion_blocked_by_order")]


async def test_confirmation_during_a_deletion_authorizes_nothing(
    context, gateway, customer, monkeypatch
):
    body = {"quoteId": await create_quote(customer)}
    remove_card = deletion.remove_card
    confirmations = []

    async def confirm_then_remove_card(session, customer_id):
        confirmations.append(asyncio.create_task(customer.client.post("/orders", json=body)))
        await wait_until_blocked(context)
        await remove_card(session, customer_id)

    monkeypatch.setattr(deletion, "remove_card", confirm_then_remove_card)

    response = await delete_account(customer)

    assert response.status_code == 204
    assert get_error(await confirmations[0])[1] == "card_required"
    assert gateway.list_payments(customer.id) == []
