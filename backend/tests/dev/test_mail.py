from email.message import EmailMessage

import aiosmtplib
import pytest

from dev.mail.server import start_smtp_server
from dev.mail.store import MailStore


@pytest.fixture
async def send_mail(context):
    store = MailStore(context.redis, context.settings.redis_prefix)

    async def send_mail(recipient, subject):
        message = EmailMessage()
        message["From"], message["To"], message["Subject"] = "a@example.com", recipient, subject
        message.set_content("Bonjour")
        await aiosmtplib.send(message, hostname="127.0.0.1", port=port)

    async with await start_smtp_server(store, port=0) as server:
        port = server.sockets[0].getsockname()[1]
        yield send_mail


async def test_messages_are_filtered_by_recipient(client, send_mail):
    await send_mail("lea@example.com", "For Léa")
    await send_mail("tom@example.com", "For Tom")

    response = await client.get("/dev/mail/messages", params={"recipient": "Lea@example.com"})

    assert [mail["subject"] for mail in response.json()] == ["For Léa"]


async def test_one_time_code_is_printed(send_mail, capsys):
    await send_mail("lea@example.com", "042917 est votre code")

    assert "Mail to lea@example.com: 042917 est votre code" in capsys.readouterr().out


async def test_inbox_page_escapes_the_subject(client, send_mail):
    await send_mail("lea@example.com", "<b>Reçu</b>")

    response = await client.get("/dev/mail")

    assert "&lt;b&gt;Reçu&lt;/b&gt;" in response.text
