from datetime import timedelta
from hashlib import sha256
from secrets import token_urlsafe
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth.accounts import Account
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


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_token: str | None = None
) -> None:
    """The caller must hold a lock on the `users` row, or a concurrent sign-in could survive."""
    statement = delete(SessionToken).where(SessionToken.user_id == user_id)
    if kept_token is not None:
        statement = statement.where(SessionToken.digest != digest_token(kept_token))
    await session.execute(statement)
    queue_event(session, get_user_topic(user_id), SessionRevokedEvent())


class DigestStrategy(Strategy[Account, UUID]):
    """Replaces the library's database strategy, which stores tokens in clear text."""

    def __init__(self, session: AsyncSession) -> None:
        self.session = session

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[Account, UUID]
    ) -> Account | None:
        user_id = await self.session.scalar(
            select(SessionToken.user_id).where(
                SessionToken.digest == digest_token(token or ""),
                SessionToken.expires_at > get_current_time(),
            )
        )
        return await user_manager.user_db.get(user_id) if user_id else None

    async def write_token(self, user: Account) -> str:
        return await create_session_token(self.session, user.id)

    async def destroy_token(self, token: str, user: Account) -> None:
        await self.session.execute(
            delete(SessionToken).where(SessionToken.digest == digest_token(token))
        )
        queue_event(self.session, get_user_topic(user.id), SessionRevokedEvent())
