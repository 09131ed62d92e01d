from typing import Any
from uuid import UUID

from limits import parse
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.service import record_staff_action
from cabriole.auth.passwords import NO_PASSWORD
from cabriole.auth.sessions import revoke_user_sessions
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from cabriole.core.rate_limits import RateLimit
from cabriole.drivers.models import Driver
from cabriole.notifications.messages import InvitationMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.assignments import has_active_order, release_driver
from cabriole.staff.errors import (
    DriverHasActiveOrderError,
    EmailAlreadyUsedError,
    InvitationNotPendingError,
    LastAdminError,
)
from cabriole.staff.invitations import DRIVER_FIELDS, check_city_exists
from cabriole.staff.schemas import StaffUpdate
from cabriole.users.models import User

INVITATIONS_PER_USER = RateLimit("invitations", parse("5/hour"))
STAFF_LOCK_NAME = "staff"


async def lock_staff_member(session: AsyncSession, user_id: UUID) -> User:
    # Staff changes run one at a time, so two admins cannot suspend each other at once.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(STAFF_LOCK_NAME))))
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.role == Role.CUSTOMER:
        raise NotFoundError(f"Staff member {user_id} does not exist")
    return user


async def check_not_last_admin(session: AsyncSession, user: User) -> None:
    if user.role != Role.ADMIN or not user.is_active:
        return
    other_admins = select(User).where(User.role == Role.ADMIN, User.is_active, User.id != user.id)
    if not await session.scalar(select(other_admins.exists())):
        raise LastAdminError


async def end_driver_shift(session: AsyncSession, user: User, actor_id: UUID) -> None:
    if user.role != Role.DRIVER:
        return
    if await has_active_order(session, user.id):
        raise DriverHasActiveOrderError
    await release_driver(session, user.id, actor_id)


def find_changes(row: User | Driver, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(row, name) != value}


def apply_changes(row: User | Driver, changes: dict[str, Any]) -> dict[str, Any]:
    """Return each field's old and new values, for the audit record."""
    history = {name: {"from": getattr(row, name), "to": value} for name, value in changes.items()}
    for name, value in changes.items():
        setattr(row, name, value)
    return history


async def update_driver(
    session: AsyncSession, user: User, actor_id: UUID, body: StaffUpdate
) -> dict[str, Any]:
    driver = await session.get_one(Driver, user.id)
    changes = find_changes(
        driver, body.model_dump(by_alias=False, exclude_none=True, include=DRIVER_FIELDS)
    )
    if "city_id" in changes:
        await check_city_exists(session, changes["city_id"])
        await end_driver_shift(session, user, actor_id)
    return apply_changes(driver, changes)


async def transfer_account(session: AsyncSession, user: User, actor_id: UUID) -> None:
    """After a change of email, whoever held the previous address must lose access."""
    user.hashed_password = NO_PASSWORD
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailAlreadyUsedError from error
    await end_driver_shift(session, user, actor_id)
    await revoke_user_sessions(session, user.id)
    if user.is_active:
        await notify_user(session, user.id, InvitationMessage(role=user.role, email=user.email))


async def update_staff_member(
    context: Context, actor_id: UUID, user_id: UUID, body: StaffUpdate
) -> None:
    async with context.begin_transaction() as session:
        user = await lock_staff_member(session, user_id)
        changes = find_changes(
            user, body.model_dump(by_alias=False, exclude_none=True, exclude=DRIVER_FIELDS)
        )
        if "role" in changes and Role.DRIVER in (user.role, body.role):
            raise InvalidInputError(
                f"role cannot change from {user.role} to {body.role}",
                {"role": FieldErrorCode.INVALID},
            )
        if "role" in changes or "email" in changes:
            await check_not_last_admin(session, user)

        history = {}
        if user.role == Role.DRIVER:
            history = await update_driver(session, user, actor_id, body)
        history |= apply_changes(user, changes)
        if "email" in changes:
            await transfer_account(session, user, actor_id)
        if history:
            record_staff_action(session, actor_id, "update_staff", user_id, **history)


async def suspend_staff_member(context: Context, actor_id: UUID, user_id: UUID) -> None:
    async with context.begin_transaction() as session:
        user = await lock_staff_member(session, user_id)
        if not user.is_active:
            return
        await check_not_last_admin(session, user)
        await end_driver_shift(session, user, actor_id)
        user.is_active = False
        await revoke_user_sessions(session, user_id)
        record_staff_action(session, actor_id, "suspend_staff", user_id)


async def reinstate_staff_member(context: Context, actor_id: UUID, user_id: UUID) -> None:
    async with context.begin_transaction() as session:
        user = await lock_staff_member(session, user_id)
        if not user.is_active:
            user.is_active = True
            record_staff_action(session, actor_id, "reinstate_staff", user_id)


async def resend_invitation(context: Context, actor_id: UUID, user_id: UUID) -> None:
    await context.rate_limiter.enforce_limit(INVITATIONS_PER_USER, user_id)
    async with context.begin_transaction() as session:
        user = await lock_staff_member(session, user_id)
        if not user.is_active or user.hashed_password != NO_PASSWORD:
            raise InvitationNotPendingError(f"User {user_id} is suspended or has a password")
        await notify_user(session, user_id, InvitationMessage(role=user.role, email=user.email))
        record_staff_action(session, actor_id, "resend_invitation", user_id)
