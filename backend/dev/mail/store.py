"""Received mail, kept in Redis so that the SMTP server and the API can be separate processes."""

from base64 import b64encode
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from re import search

from redis.asyncio import Redis

from cabriole.core.clock import get_current_time
from cabriole.core.schemas import ApiModel

MAX_MESSAGE_COUNT = 100
RETENTION_S = 24 * 60 * 60
# The subject of an email that carries a one-time code starts with it.
ONE_TIME_CODE_PATTERN = r"^(\d{6})\b"


class MailAttachment(ApiModel):
    filename: str
    data_url: str


class ReceivedMail(ApiModel):
    recipient: str
    subject: str
    text: str
    html: str
    code: str | None
    attachments: list[MailAttachment]
    received_at: datetime


def get_body_content(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return "" if body is None else str(body.get_content())


def create_data_url(part: EmailMessage) -> str:
    return f"data:{part.get_content_type()};base64,{b64encode(part.get_content()).decode()}"


def get_standalone_html(message: EmailMessage) -> str:
    """Return the HTML body with its inline images embedded, since browsers cannot load `cid:`."""
    html = get_body_content(message, "html")
    for part in message.walk():
        if content_id := part["Content-ID"]:
            html = html.replace(f"cid:{content_id.strip('<>')}", create_data_url(part))
    return html


def list_attachments(message: EmailMessage) -> list[MailAttachment]:
    return [
        MailAttachment(filename=part.get_filename("attachment"), data_url=create_data_url(part))
        for part in message.walk()
        if part.is_attachment()
    ]


def parse_mail(recipient: str, content: bytes) -> ReceivedMail:
    message = message_from_bytes(content, policy=policy.default)
    subject = str(message["Subject"])
    code_match = search(ONE_TIME_CODE_PATTERN, subject)
    return ReceivedMail(
        recipient=recipient.lower(),
        subject=subject,
        text=get_body_content(message, "plain"),
        html=get_standalone_html(message),
        code=code_match[1] if code_match else None,
        attachments=list_attachments(message),
        received_at=get_current_time(),
    )


class MailStore:
    def __init__(self, redis: Redis, prefix: str) -> None:
        self.redis = redis
        self.prefix = prefix

    def get_key(self, recipient: str | None) -> str:
        return f"{self.prefix}:dev:mail:{(recipient or 'all').lower()}"

    async def add_mail(self, mail: ReceivedMail) -> None:
        async with self.redis.pipeline() as pipeline:
            for key in (self.get_key(None), self.get_key(mail.recipient)):
                pipeline.lpush(key, mail.model_dump_json())
                pipeline.ltrim(key, 0, MAX_MESSAGE_COUNT - 1)
                pipeline.expire(key, RETENTION_S)
            await pipeline.execute()

    async def list_mail(self, recipient: str | None) -> list[ReceivedMail]:
        """Return the mail of `recipient`, or of everybody when it is None, newest first."""
        documents = await self.redis.lrange(self.get_key(recipient), 0, -1)
        return [ReceivedMail.model_validate_json(document) for document in documents]
