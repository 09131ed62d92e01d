"""Writes to the outbox, in the caller's transaction: a rollback sends nothing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import LargeBinary, Text, bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.enums import Language
from cabriole.notifications.messages import Attachment, Message
from cabriole.notifications.models import OutboxEmail
from cabriole.users.models import User

EMAIL_LIFETIME = timedelta(days=7)

INSERT_USER_EMAIL = insert(OutboxEmail).from_select(
    ["recipient", "language", "message", "attachment_filename", "attachment_content", "expires_at"],
    select(
        User.email,
        User.language,
        bindparam("payload", type_=OutboxEmail.message.type),
        bindparam("filename", type_=Text),
        bindparam("content", type_=LargeBinary),
        bindparam("expiry", type_=OutboxEmail.expires_at.type),
    ).where(User.id == bindparam("user_id"), User.deleted_at.is_(None)),
)


async def notify_user(
    session: AsyncSession, user_id: UUID, message: Message, attachment: Attachment | None = None
) -> None:
    """Queue an email in the user's language. A deleted user gets none."""
    connection = await session.connection()
    await connection.execute(
        INSERT_USER_EMAIL,
        {
            "user_id": user_id,
            "payload": message.model_dump(mode="json"),
            "filename": attachment.filename if attachment else None,
            "content": attachment.content if attachment else None,
            "expiry": get_current_time() + EMAIL_LIFETIME,
        },
    )


def queue_email(
    session: AsyncSession,
    recipient: str,
    language: Language,
    message: Message,
    lifetime: timedelta = EMAIL_LIFETIME,
) -> None:
    """Queue an email to any address. It is discarded if still unsent after `lifetime`."""
    session.add(
        OutboxEmail(
            recipient=recipient,
            language=language,
            message=message.model_dump(mode="json"),
            expires_at=get_current_time() + lifetime,
        )
    )


async def discard_emails(session: AsyncSession, recipient: str) -> None:
    await session.execute(delete(OutboxEmail).where(OutboxEmail.recipient == recipient))
