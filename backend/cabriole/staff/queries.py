from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, case, func, or_, select

from cabriole.auth.passwords import NO_PASSWORD
from cabriole.cities.models import City
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.core.phones import parse_french_phone
from cabriole.core.schemas import Page
from cabriole.customers.schemas import DriverAssignment
from cabriole.drivers.models import Driver
from cabriole.staff.schemas import StaffMember, StaffStatus
from cabriole.users.models import User

SELECT_STAFF = (
    select(
        User.id,
        User.role,
        User.email,
        User.first_name,
        User.last_name,
        User.phone,
        User.language,
        User.created_at,
        case(
            (~User.is_active, StaffStatus.SUSPENDED.value),
            (User.hashed_password == NO_PASSWORD, StaffStatus.INVITED.value),
            else_=StaffStatus.ACTIVE.value,
        ).label("status"),
        Driver.vehicle_label,
        Driver.city_id,
        City.name.label("city_name"),
    )
    .outerjoin(Driver, Driver.id == User.id)
    .outerjoin(City, City.id == Driver.city_id)
    .where(User.role != Role.CUSTOMER)
)

# PostgreSQL's `unaccent` is an extension, which a managed server may not allow.
ACCENTED_LETTERS = "àâäçéèêëîïôöùûüÿÀÂÄÇÉÈÊËÎÏÔÖÙÛÜŸ"
PLAIN_LETTERS = "aaaceeeeiioouuuy" * 2
ACCENT_TABLE = str.maketrans(ACCENTED_LETTERS, PLAIN_LETTERS)


def build_staff_member(row: Row[*tuple[Any, ...]]) -> StaffMember:
    driver = DriverAssignment.model_validate(row) if row.city_id else None
    return StaffMember.model_validate({**row._asdict(), "driver": driver})


def build_search_condition(search: str) -> ColumnElement[bool]:
    fields = func.concat_ws(" ", User.first_name, User.last_name, User.email, Driver.vehicle_label)
    text = func.translate(fields, ACCENTED_LETTERS, PLAIN_LETTERS)
    return or_(
        text.icontains(" ".join(search.translate(ACCENT_TABLE).split()), autoescape=True),
        User.phone == parse_french_phone(search),
    )


async def get_staff_member(context: Context, user_id: UUID) -> StaffMember:
    result = await context.database.execute(SELECT_STAFF.where(User.id == user_id))
    return build_staff_member(result.one())


async def list_staff(
    context: Context,
    *,
    roles: Sequence[Role],
    city_id: UUID | None,
    search: str,
    cursor: str | None,
    limit: int,
) -> Page[StaffMember]:
    statement = SELECT_STAFF
    if roles:
        statement = statement.where(User.role.in_(roles))
    if city_id is not None:
        statement = statement.where(Driver.city_id == city_id)
    if search:
        statement = statement.where(build_search_condition(search))
    result = await context.database.execute(
        paginate_statement(statement, User.created_at, User.id, cursor=cursor, limit=limit)
    )
    rows, next_cursor = split_page(result.all(), limit, lambda row: SortKey(row.created_at, row.id))
    return Page(items=[build_staff_member(row) for row in rows], next_cursor=next_cursor)
