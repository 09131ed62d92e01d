"""Accounts that skip sign-up and invitation, for test logins and tests."""

from functools import cache
from secrets import choice, randbelow, token_hex
from uuid import UUID

from cabriole.auth.passwords import PASSWORD_HELPER
from cabriole.auth.sessions import create_session_token
from cabriole.cities.models import City
from cabriole.cities.seed import get_city_id
from cabriole.core.context import Context
from cabriole.core.enums import Language, Role
from cabriole.core.errors import NotFoundError
from cabriole.core.schemas import ApiModel, Name, Phone
from cabriole.customers.models import Customer
from cabriole.drivers.models import Driver
from cabriole.users.models import User
from dev.adapters import get_fake_gateway
from dev.gateway.cards import APPROVED_CARD

PASSWORD = "cabriole-dev"
# The French regulator reserves these ranges for fiction, so no call reaches a person.
FICTIONAL_PHONE_PREFIXES = ("+3319900", "+3346571")
DEFAULT_NAMES = {
    Role.CUSTOMER: ("Camille", "Martin"),
    Role.DRIVER: ("Karim", "Benali"),
    Role.SUPPORT: ("Inès", "Moreau"),
    Role.ADMIN: ("Hugo", "Lefèvre"),
}


class AccountRequest(ApiModel):
    role: Role
    city_name: Name = "Lyon"
    has_card: bool = True
    card_number: Name = APPROVED_CARD
    language: Language = Language.FRENCH
    email: Name | None = None
    first_name: Name | None = None
    last_name: Name | None = None
    phone: Phone | None = None
    vehicle_label: Name = "Cabriole 12"


class DevAccount(ApiModel):
    id: UUID
    role: Role
    email: str
    password: str
    access_token: str
    first_name: str
    last_name: str
    phone: str


@cache
def get_password_hash() -> str:
    """Hashing is slow by design, so every account shares one hash of `PASSWORD`."""
    return PASSWORD_HELPER.hash(PASSWORD)


def generate_phone() -> str:
    return f"{choice(FICTIONAL_PHONE_PREFIXES)}{randbelow(10_000):04}"


def build_user(request: AccountRequest) -> User:
    first_name, last_name = DEFAULT_NAMES[request.role]
    return User(
        role=request.role,
        email=request.email or f"{request.role}-{token_hex(6)}@example.com",
        hashed_password=get_password_hash(),
        first_name=request.first_name or first_name,
        last_name=request.last_name or last_name,
        phone=request.phone or generate_phone(),
        language=request.language,
    )


async def create_account(context: Context, request: AccountRequest) -> DevAccount:
    user = build_user(request)
    async with context.begin_transaction() as session:
        session.add(user)
        await session.flush()
        if request.role is Role.CUSTOMER:
            session.add(Customer(id=user.id))
            if request.has_card:
                await get_fake_gateway(context.adapters).add_test_card(
                    session, user.id, request.card_number
                )
        if request.role is Role.DRIVER:
            city_id = get_city_id(request.city_name)
            if await session.get(City, city_id) is None:
                raise NotFoundError(f"No city has the name {request.city_name!r}")
            session.add(Driver(id=user.id, city_id=city_id, vehicle_label=request.vehicle_label))
        access_token = await create_session_token(session, user.id)
    return DevAccount(
        id=user.id,
        role=user.role,
        email=user.email,
        password=PASSWORD,
        access_token=access_token,
        first_name=user.first_name,
        last_name=user.last_name,
        phone=user.phone,
    )
