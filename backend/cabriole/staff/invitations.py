from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.service import record_staff_action
from cabriole.auth.passwords import NO_PASSWORD
from cabriole.cities.models import City
from cabriole.core.enums import Role
from cabriole.core.errors import FieldErrorCode, InvalidInputError
from cabriole.drivers.models import Driver
from cabriole.notifications.messages import InvitationMessage
from cabriole.notifications.service import notify_user
from cabriole.staff.errors import EmailAlreadyUsedError
from cabriole.staff.schemas import StaffInvitation
from cabriole.users.models import User

DRIVER_FIELDS = {"city_id", "vehicle_label"}


async def check_city_exists(session: AsyncSession, city_id: UUID) -> None:
    if await session.get(City, city_id) is None:
        raise InvalidInputError(
            f"cityId {city_id} does not exist", {"cityId": FieldErrorCode.INVALID}
        )


async def add_driver(session: AsyncSession, user_id: UUID, body: StaffInvitation) -> None:
    if body.city_id is None or body.vehicle_label is None:
        values = body.model_dump(include=DRIVER_FIELDS)
        raise InvalidInputError(
            "cityId and vehicleLabel are required when role is driver",
            {name: FieldErrorCode.REQUIRED for name, value in values.items() if value is None},
        )
    await check_city_exists(session, body.city_id)
    session.add(Driver(id=user_id, city_id=body.city_id, vehicle_label=body.vehicle_label))


async def invite_staff_member(
    session: AsyncSession, body: StaffInvitation, actor_id: UUID | None
) -> UUID:
    """Create an account without a password; the invitee sets one through the reset flow.

    `actor_id` is None for a management command, which is recorded under the new account.
    """
    user_id = await session.scalar(
        insert(User)
        .values(
            hashed_password=NO_PASSWORD, **body.model_dump(by_alias=False, exclude=DRIVER_FIELDS)
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if user_id is None:
        raise EmailAlreadyUsedError
    if body.role == Role.DRIVER:
        await add_driver(session, user_id, body)
    await notify_user(session, user_id, InvitationMessage(role=body.role, email=body.email))
    record_staff_action(session, actor_id or user_id, "invite_staff", user_id, role=body.role)
    return user_id
