from email.utils import parseaddr
from io import BytesIO
from typing import Any

from fastapi import UploadFile
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from pydantic import NameEmail

from cabriole.core.settings import Settings
from cabriole.notifications.messages import MESSAGE_ADAPTER
from cabriole.notifications.models import OutboxEmail
from cabriole.notifications.rendering import LOGO_CONTENT_ID, TEMPLATE_DIRECTORY, render_email

SMTP_TIMEOUT_S = 10
LOGO_PNG = (TEMPLATE_DIRECTORY / "logo.png").read_bytes()


def create_connection_config(settings: Settings) -> ConnectionConfig:
    sender_name, sender_address = parseaddr(settings.mail_from)
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=sender_address,
        MAIL_FROM_NAME=sender_name or "Cabriole",
        TIMEOUT=SMTP_TIMEOUT_S,
    )


def build_attachments(email: OutboxEmail) -> list[Any]:
    attachments = [
        {
            "file": UploadFile(BytesIO(LOGO_PNG)),
            "mime_type": "image",
            "mime_subtype": "png",
            "headers": {"Content-ID": f"<{LOGO_CONTENT_ID}>", "Content-Disposition": "inline"},
        }
    ]
    if email.attachment_content is not None:
        pdf = UploadFile(BytesIO(email.attachment_content), filename=email.attachment_filename)
        attachments.append({"file": pdf, "mime_type": "application", "mime_subtype": "pdf"})
    return attachments


async def send_email(settings: Settings, email: OutboxEmail) -> None:
    config = create_connection_config(settings)
    message = MESSAGE_ADAPTER.validate_python(email.message)
    rendered = render_email(message, email.language, settings)
    schema = MessageSchema(
        recipients=[NameEmail(email.recipient, email.recipient)],
        subject=rendered.subject,
        # Clients prefer the last alternative, so the text comes first.
        subtype=MessageType.plain,
        body=rendered.text,
        alternative_body=rendered.html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        attachments=build_attachments(email),
        headers={"Auto-Submitted": "auto-generated"},
    )
    mime_message = await FastMail(config).get_message(schema)
    assert not isinstance(mime_message, list)
    # The same id on each attempt lets the recipient's server drop a duplicate.
    sender_domain = config.MAIL_FROM.rpartition("@")[2]
    mime_message.replace_header("Message-ID", f"<{email.id}@{sender_domain}>")
    if email.attachment_content is not None:
        # fastapi-mail builds multipart/related, where some clients hide unreferenced parts.
        mime_message.set_type("multipart/mixed")
    async with Connection(config) as connection:
        await connection.session.send_message(mime_message)
