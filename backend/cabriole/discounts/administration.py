from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from cabriole.audit.service import record_staff_action
from cabriole.core.context import Context
from cabriole.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.core.schemas import Page
from cabriole.discounts.models import DiscountCode
from cabriole.discounts.schemas import DiscountCodeInput, DiscountCodeUsage


def validate_discount_code(body: DiscountCodeInput) -> None:
    if (body.percent_off is None) == (body.amount_off_cents is None):
        raise InvalidInputError(
            "Exactly one of percentOff and amountOffCents must be set",
            {"percentOff": FieldErrorCode.INVALID},
        )
    if body.valid_to <= body.valid_from:
        raise InvalidInputError(
            "validTo must be later than validFrom", {"validTo": FieldErrorCode.TOO_SOON}
        )


async def list_discount_codes(
    context: Context, cursor: str | None, limit: int
) -> Page[DiscountCodeUsage]:
    statement = paginate_statement(
        select(DiscountCode), DiscountCode.created_at, DiscountCode.id, cursor=cursor, limit=limit
    )
    rows = (await context.database.execute(statement)).all()
    page, next_cursor = split_page(rows, limit, lambda row: SortKey(row.created_at, row.id))
    items = [DiscountCodeUsage.model_validate(row) for row in page]
    return Page(items=items, next_cursor=next_cursor)


async def save_discount_code(
    context: Context, admin_id: UUID, body: DiscountCodeInput, discount_code_id: UUID | None = None
) -> DiscountCodeUsage:
    """Create a code, or replace the terms of `discount_code_id`. Orders keep their own terms."""
    validate_discount_code(body)
    values = body.model_dump(by_alias=False)
    try:
        async with context.begin_transaction() as session:
            if discount_code_id is None:
                discount = DiscountCode(id=uuid4())
                session.add(discount)
            elif (stored := await session.get(DiscountCode, discount_code_id)) is not None:
                discount = stored
            else:
                raise NotFoundError(f"Discount code {discount_code_id} does not exist")
            for name, value in values.items():
                setattr(discount, name, value)
            record_staff_action(session, admin_id, "save_discount_code", discount.id, **values)
    except IntegrityError as error:
        raise InvalidInputError(
            f"Discount code {body.code} already exists", {"code": FieldErrorCode.ALREADY_EXISTS}
        ) from error
    return DiscountCodeUsage.model_validate(discount)
