from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.cities.models import City
from cabriole.core.context import Context
from cabriole.core.errors import UnauthenticatedError
from cabriole.customers.models import Customer
from cabriole.customers.schemas import DriverAssignment, Profile, ProfileCard, ProfileUpdate
from cabriole.drivers.models import Driver
from cabriole.users.models import User

SELECT_PROFILE = (
    select(
        User.id,
        User.role,
        User.email,
        User.first_name,
        User.last_name,
        User.phone,
        User.language,
        Customer.payment_token.is_not(None).label("has_card"),
        Customer.card_brand.label("brand"),
        Customer.card_last4.label("last4"),
        Driver.vehicle_label,
        Driver.city_id,
        City.name.label("city_name"),
    )
    .outerjoin(Customer, Customer.id == User.id)
    .outerjoin(Driver, Driver.id == User.id)
    .outerjoin(City, City.id == Driver.city_id)
    .where(User.id == bindparam("user_id"))
)


async def get_profile(context: Context, user_id: UUID) -> Profile:
    row = (await context.database.execute(SELECT_PROFILE, {"user_id": user_id})).one()
    card = ProfileCard.model_validate(row) if row.has_card else None
    driver = DriverAssignment.model_validate(row) if row.city_id else None
    return Profile.model_validate({**row._asdict(), "card": card, "driver": driver})


async def update_profile(context: Context, user_id: UUID, body: ProfileUpdate) -> None:
    values = body.model_dump(by_alias=False, exclude_none=True)
    if values:
        await context.database.execute(
            update(User).where(User.id == user_id, User.deleted_at.is_(None)).values(values)
        )


async def lock_customer(session: AsyncSession, customer_id: UUID) -> User:
    """Lock the `customers` row FOR UPDATE and return its user, unless deleted meanwhile."""
    await session.execute(select(Customer.id).where(Customer.id == customer_id).with_for_update())
    user = await session.get_one(User, customer_id)
    if user.deleted_at is not None:
        raise UnauthenticatedError(f"Customer {customer_id} is deleted")
    return user
