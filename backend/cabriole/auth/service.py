from uuid import UUID

from fastapi.security import OAuth2PasswordRequestForm
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth import codes, rate_limits
from cabriole.auth.accounts import AccountDatabase, AccountManager
from cabriole.auth.errors import (
    AccountSuspendedError,
    IncorrectCodeError,
    IncorrectPasswordError,
    InvalidCredentialsError,
)
from cabriole.auth.passwords import hash_password, verify_password
from cabriole.auth.schemas import CodeSignIn, PasswordChange, PasswordReset, PasswordSignIn
from cabriole.auth.sessions import DigestStrategy, create_session_token, revoke_user_sessions
from cabriole.core.context import Context
from cabriole.notifications.messages import CodeMessage, CodePurpose, PasswordChangedMessage
from cabriole.notifications.service import notify_user, queue_email
from cabriole.users.models import User


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    """Serialize a sign-in with whatever revokes the user's sessions."""
    user = await session.scalar(
        select(User)
        .where(User.email == email, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
    )
    if user is not None and not user.is_active:
        raise AccountSuspendedError
    return user


async def sign_in_with_password(context: Context, body: PasswordSignIn, client_address: str) -> str:
    enforce_limit = context.rate_limiter.enforce_limit
    await enforce_limit(rate_limits.REQUESTS_PER_ADDRESS, client_address)
    await enforce_limit(rate_limits.PASSWORD_FAILURES_PER_EMAIL, body.email, is_counted=False)
    await enforce_limit(rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL, body.email)

    credentials = OAuth2PasswordRequestForm(username=body.email, password=body.password)
    account = await AccountManager(context.database).authenticate(credentials)
    if account is None:
        await enforce_limit(rate_limits.PASSWORD_FAILURES_PER_EMAIL, body.email)
        raise InvalidCredentialsError

    async with context.begin_transaction() as session:
        user = await lock_user_by_email(session, body.email)
        # The password may have changed while it was being verified.
        if user is None or user.hashed_password != account.hashed_password:
            raise InvalidCredentialsError
        return await DigestStrategy(session).write_token(account)


async def sign_out(context: Context, token: str) -> None:
    async with context.begin_transaction() as session:
        strategy = DigestStrategy(session)
        account = await strategy.read_token(token, AccountManager(context.database))
        if account is not None:
            await strategy.destroy_token(token, account)


async def send_code(
    context: Context, purpose: CodePurpose, email: str, client_address: str
) -> None:
    key = codes.CodeKey(purpose, email, email)
    await codes.enforce_issue_limits(context, key, client_address)
    account = await AccountDatabase(context.database).get_by_email(email)
    async with context.begin_transaction() as session:
        code = await codes.issue_code(context, session, key)
        if account is not None:
            message = CodeMessage(purpose=purpose, code=code)
            queue_email(session, email, account.language, message, codes.CODE_LIFETIME)


async def redeem_code(
    context: Context, session: AsyncSession, key: codes.CodeKey, code: str
) -> User:
    user = await lock_user_by_email(session, key.email)
    if user is None:
        raise IncorrectCodeError
    await codes.consume_code(context, session, key, code)
    return user


async def sign_in_with_code(context: Context, body: CodeSignIn, client_address: str) -> str:
    key = codes.CodeKey(CodePurpose.SIGN_IN, body.email, body.email)
    await codes.check_code(context, key, body.code, client_address)
    async with context.begin_transaction() as session:
        user = await redeem_code(context, session, key, body.code)
        return await create_session_token(session, user.id)


async def replace_password(
    session: AsyncSession, user: User, hashed_password: str, *, kept_token: str | None = None
) -> None:
    user.hashed_password = hashed_password
    await revoke_user_sessions(session, user.id, kept_token=kept_token)
    await notify_user(session, user.id, PasswordChangedMessage())


async def reset_password(context: Context, body: PasswordReset, client_address: str) -> str:
    key = codes.CodeKey(CodePurpose.PASSWORD_RESET, body.email, body.email)
    await codes.check_code(context, key, body.code, client_address)
    hashed_password = await hash_password(body.password)
    async with context.begin_transaction() as session:
        user = await redeem_code(context, session, key, body.code)
        await replace_password(session, user, hashed_password)
        return await create_session_token(session, user.id)


async def change_password(
    context: Context, user_id: UUID, token: str, body: PasswordChange
) -> None:
    """Revoke every session but that of `token`."""
    await context.rate_limiter.enforce_limit(rate_limits.PASSWORD_CHANGES_PER_USER, user_id)
    account = await AccountDatabase(context.database).get(user_id)
    if account is None or not await verify_password(body.current_password, account.hashed_password):
        raise IncorrectPasswordError
    hashed_password = await hash_password(body.new_password)
    async with context.begin_transaction() as session:
        user = await lock_user_by_email(session, account.email)
        if user is None or user.hashed_password != account.hashed_password:
            raise IncorrectPasswordError
        await replace_password(session, user, hashed_password, kept_token=token)
