"""What a new development database holds. Seeding again changes nothing."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cabriole.cities.seed import seed_cities
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.discounts.models import DiscountCode
from cabriole.users.models import User
from dev.accounts import AccountRequest, create_account

DISCOUNT_CODE = "BIENVENUE"


def get_login_email(role: Role) -> str:
    return f"{role}@example.com"


async def seed_account(context: Context, request: AccountRequest) -> None:
    existing_user = await context.database.execute(
        select(User.id).where(User.email == request.email)
    )
    if existing_user.first() is None:
        await create_account(context, request)


async def seed_database(context: Context) -> None:
    now = get_current_time()
    async with context.begin_transaction() as session:
        await seed_cities(session)
        await session.execute(
            insert(DiscountCode)
            .values(
                code=DISCOUNT_CODE,
                percent_off=20,
                valid_from=now,
                valid_to=now + timedelta(days=3650),
                max_uses=100_000,
                one_per_customer=False,
            )
            .on_conflict_do_nothing()
        )
    for role in Role:
        await seed_account(context, AccountRequest(role=role, email=get_login_email(role)))
