"""Sign-up, confirmed by a code before the account exists.

A code belongs to one submitted form, not to the email, and only the submitter knows that form's
id. So an address's owner can never confirm a password that someone else chose.
"""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth import codes
from cabriole.auth.passwords import hash_password
from cabriole.auth.sessions import create_session_token
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.customers.errors import SignUpExpiredError
from cabriole.customers.models import Customer, PendingSignUp
from cabriole.customers.schemas import SignUpRequest, SignUpVerification
from cabriole.notifications.messages import AccountExistsMessage, CodeMessage, CodePurpose
from cabriole.notifications.service import queue_email
from cabriole.users.models import User

SIGN_UP_LIFETIME = timedelta(hours=24)


def get_code_key(sign_up: PendingSignUp) -> codes.CodeKey:
    return codes.CodeKey(CodePurpose.SIGN_UP, str(sign_up.id), sign_up.email)


async def get_pending_sign_up(context: Context, sign_up_id: UUID) -> PendingSignUp:
    async with context.begin_transaction() as session:
        sign_up = await session.get(PendingSignUp, sign_up_id)
    if sign_up is None or sign_up.expires_at <= get_current_time():
        raise SignUpExpiredError
    return sign_up


async def send_sign_up_code(
    context: Context, session: AsyncSession, sign_up: PendingSignUp
) -> None:
    """An existing account is told so by email, since the reply must not reveal it."""
    code = await codes.issue_code(context, session, get_code_key(sign_up))
    owner_id = await session.scalar(select(User.id).where(User.email == sign_up.email))
    message = (
        AccountExistsMessage() if owner_id else CodeMessage(purpose=CodePurpose.SIGN_UP, code=code)
    )
    queue_email(session, sign_up.email, sign_up.language, message, codes.CODE_LIFETIME)


async def start_sign_up(context: Context, body: SignUpRequest, client_address: str) -> UUID:
    sign_up = PendingSignUp(
        id=uuid4(),
        expires_at=get_current_time() + SIGN_UP_LIFETIME,
        **body.model_dump(by_alias=False, exclude={"password"}),
    )
    await codes.enforce_issue_limits(context, get_code_key(sign_up), client_address)
    sign_up.hashed_password = await hash_password(body.password)
    async with context.begin_transaction() as session:
        session.add(sign_up)
        await send_sign_up_code(context, session, sign_up)
    return sign_up.id


async def resend_sign_up_code(context: Context, sign_up_id: UUID, client_address: str) -> None:
    sign_up = await get_pending_sign_up(context, sign_up_id)
    await codes.enforce_issue_limits(context, get_code_key(sign_up), client_address)
    async with context.begin_transaction() as session:
        await send_sign_up_code(context, session, sign_up)


async def create_customer(session: AsyncSession, sign_up: PendingSignUp) -> UUID:
    user_id = await session.scalar(
        insert(User)
        .values(
            role=Role.CUSTOMER,
            email=sign_up.email,
            hashed_password=sign_up.hashed_password,
            first_name=sign_up.first_name,
            last_name=sign_up.last_name,
            phone=sign_up.phone,
            language=sign_up.language,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if user_id is None:
        raise SignUpExpiredError
    session.add(Customer(id=user_id))
    return user_id


async def complete_sign_up(context: Context, body: SignUpVerification, client_address: str) -> str:
    sign_up = await get_pending_sign_up(context, body.sign_up_id)
    key = get_code_key(sign_up)
    await codes.check_code(context, key, body.code, client_address)
    async with context.begin_transaction() as session:
        await codes.consume_code(context, session, key, body.code)
        user_id = await create_customer(session, sign_up)
        # The email's other forms stay: their disappearance would reveal the new account.
        await session.execute(delete(PendingSignUp).where(PendingSignUp.id == sign_up.id))
        return await create_session_token(session, user_id)
