from datetime import timedelta
from hashlib import sha256
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth.models import SessionToken
from cabriole.core.clock import get_current_time
from cabriole.core.events import SessionRevokedEvent, get_user_topic, queue_event

SESSION_LIFETIME = timedelta(days=90)


def digest_token(token: str) -> bytes:
    """A token has 256 random bits, so its digest needs no salt or key."""
    return sha256(token.encode(errors="replace")).digest()


async def create_session_token(session: AsyncSession, user_id: UUID) -> str:
    token = token_urlsafe(32)
    await session.execute(
        insert(SessionToken).values(
            digest=digest_token(token),
            user_id=user_id,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return token


async def revoke_session(session: AsyncSession, user_id: UUID, token: str) -> None:
    await session.execute(delete(SessionToken).where(SessionToken.digest == digest_token(token)))
    queue_event(session, get_user_topic(user_id), SessionRevokedEvent())


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_token: str | None = None
) -> None:
    """The caller must hold a lock on the `users` row, or a concurrent sign-in could survive."""
    statement = delete(SessionToken).where(SessionToken.user_id == user_id)
    if kept_token is not None:
        statement = statement.where(SessionToken.digest != digest_token(kept_token))
    await session.execute(statement)
    queue_event(session, get_user_topic(user_id), SessionRevokedEvent())
