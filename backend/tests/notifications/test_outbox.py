import asyncio
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import update

from cabriole.core.clock import get_current_time
from cabriole.core.enums import Language
from cabriole.notifications import tasks
from cabriole.notifications.messages import Attachment, OrderConfirmedMessage, ReceiptMessage
from cabriole.notifications.models import OutboxEmail
from cabriole.notifications.service import notify_user, queue_email
from cabriole.users.models import User
from tests.auth.helpers import advance_time
from tests.notifications.samples import RIDE

MESSAGE = OrderConfirmedMessage(order=RIDE)
RECIPIENT = "camille@example.com"
REFUSED_RECIPIENT = "refused@example.com"


class SmtpHandler:
    """aiosmtpd finds its hooks by name."""

    def __init__(self):
        self.received = []
        self.is_available = True

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        if envelope.rcpt_tos == [REFUSED_RECIPIENT]:
            return "550 No such user"
        self.received.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def smtp(context):
    handler = SmtpHandler()
    handler.server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    host, port = handler.server.sockets[0].getsockname()
    context.settings = context.settings.model_copy(update={"smtp_host": host, "smtp_port": port})
    yield handler
    handler.server.close()


async def queue_emails(context, *recipients):
    async with context.begin_transaction() as session:
        for recipient in recipients:
            queue_email(session, recipient, Language.FRENCH, MESSAGE)


async def test_user_receives_the_email_in_their_language(context, smtp, create_account):
    customer = await create_account("customer", language="en")
    async with context.begin_transaction() as session:
        await notify_user(session, customer.id, MESSAGE)

    await tasks.send_due_emails(context)

    [email] = smtp.received
    assert (email["To"], email["Subject"]) == (customer.email, "Order K7M-4QD confirmed")


async def test_email_has_text_html_and_the_inline_logo(context, smtp):
    await queue_emails(context, RECIPIENT)

    await tasks.send_due_emails(context)

    _, _, text, html, logo = smtp.received[0].walk()
    assert "Parc de la Tête d’Or" in text.get_content()
    assert f"cid:{logo['Content-ID'].strip('<>')}" in html.get_content()


async def test_pdf_is_a_visible_attachment(context, smtp, create_account):
    customer = await create_account("customer")
    message = ReceiptMessage(order_reference="K7M-4QD", number="R-1", amount_cents=1110)
    async with context.begin_transaction() as session:
        await notify_user(session, customer.id, message, Attachment("R-1.pdf", b"%PDF-\xff"))

    await tasks.send_due_emails(context)

    [email] = smtp.received
    [pdf] = (part for part in email.walk() if part.is_attachment())
    assert email.get_content_type() == "multipart/mixed"
    assert (pdf.get_filename(), pdf.get_content()) == ("R-1.pdf", b"%PDF-\xff")


async def test_rolled_back_transaction_queues_nothing(context, create_account, read_outbox):
    customer = await create_account("customer")

    async with context.database.create_session() as session:
        await notify_user(session, customer.id, MESSAGE)
        await session.rollback()

    assert await read_outbox() == []


async def test_deleted_user_is_not_notified(context, create_account, read_outbox):
    customer = await create_account("customer")
    await context.database.execute(update(User).values(deleted_at=get_current_time()))

    async with context.begin_transaction() as session:
        await notify_user(session, customer.id, MESSAGE)

    assert await read_outbox() == []


async def test_sent_code_leaves_the_outbox(context, smtp, client, create_account, read_outbox):
    await client.post("/auth/code/request", json={"email": (await create_account("admin")).email})

    await tasks.send_due_emails(context)

    assert (len(smtp.received), await read_outbox()) == (1, [])


async def test_expired_code_is_never_sent(context, smtp, client, create_account):
    await client.post("/auth/code/request", json={"email": (await create_account("admin")).email})

    with advance_time(minutes=10):
        await tasks.send_due_emails(context)

    assert smtp.received == []


async def test_purge_deletes_only_expired_emails(context, client, create_account, read_outbox):
    await client.post("/auth/code/request", json={"email": (await create_account("admin")).email})
    await queue_emails(context, RECIPIENT)

    with advance_time(minutes=10):
        await tasks.purge_expired_emails(context)

    assert [email.recipient for email in await read_outbox()] == [RECIPIENT]


async def test_email_survives_an_outage(context, smtp):
    await queue_emails(context, RECIPIENT)
    smtp.is_available = False
    for elapsed_hours in range(3):
        with advance_time(hours=elapsed_hours):
            await tasks.send_due_emails(context)

    smtp.is_available = True
    with advance_time(hours=3):
        await tasks.send_due_emails(context)

    assert len(smtp.received) == 1


async def test_refused_connection_schedules_a_retry(context, smtp, read_outbox):
    await queue_emails(context, RECIPIENT)
    smtp.server.close()

    await tasks.send_due_emails(context)

    [email] = await read_outbox()
    assert email.attempt_count == 1
    assert email.locked_until <= get_current_time() + tasks.MIN_RETRY_DELAY


@pytest.mark.parametrize(("attempt_count", "expected_s"), [(1, 5), (2, 10), (5, 80), (400, 1800)])
def test_retry_delay_doubles_up_to_its_maximum(attempt_count, expected_s):
    assert tasks.calculate_retry_delay(attempt_count) == timedelta(seconds=expected_s)


async def test_refused_recipient_does_not_block_the_others(context, smtp):
    await queue_emails(context, REFUSED_RECIPIENT, RECIPIENT)

    await tasks.send_due_emails(context)

    assert [email["To"] for email in smtp.received] == [RECIPIENT]


async def test_unreadable_message_does_not_block_the_others(context, smtp):
    await queue_emails(context, "other@example.com")
    await context.database.execute(update(OutboxEmail).values(message={"kind": "unknown"}))
    await queue_emails(context, RECIPIENT)

    await tasks.send_due_emails(context)

    assert [email["To"] for email in smtp.received] == [RECIPIENT]


async def test_concurrent_workers_send_each_email_once(context, smtp):
    recipients = [f"customer-{index:02}@example.com" for index in range(25)]
    await queue_emails(context, *recipients)

    await asyncio.gather(tasks.send_due_emails(context), tasks.send_due_emails(context))

    assert sorted(email["To"] for email in smtp.received) == recipients


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(30, 0), (60, 1)])
async def test_email_of_a_crashed_worker_is_sent_after_its_lease(
    context, smtp, elapsed_s, expected_count
):
    await queue_emails(context, RECIPIENT)
    await tasks.claim_due_emails(context)

    with advance_time(seconds=elapsed_s):
        await tasks.send_due_emails(context)

    assert len(smtp.received) == expected_count


async def test_code_is_claimed_ahead_of_a_backlog(context, client, create_account):
    await queue_emails(context, *[RECIPIENT] * tasks.BATCH_SIZE)
    await client.post("/auth/code/request", json={"email": (await create_account("admin")).email})

    emails = await tasks.claim_due_emails(context)

    assert emails[0].message["kind"] == "code"
