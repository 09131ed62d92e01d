"""Checking, counting and releasing a customer's use of a discount code."""

from unicodedata import combining, normalize
from uuid import UUID

from limits import parse
from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.rate_limits import RateLimit
from cabriole.discounts import errors
from cabriole.discounts.models import DiscountCode, DiscountRedemption
from cabriole.pricing.schemas import DiscountTerms

GUESS_LIMIT = RateLimit("discount_guesses", parse("10/hour"))


def normalize_code(text: str) -> str:
    """Ignore case and accents: a French keyboard corrects ETE27 to Été27."""
    return "".join(char for char in normalize("NFKD", text) if not combining(char)).upper()


async def get_usable_code(
    session: AsyncSession, code: str, customer_id: UUID, *, for_update: bool = False
) -> DiscountCode:
    statement = select(DiscountCode).where(DiscountCode.code == code)
    discount = await session.scalar(statement.with_for_update() if for_update else statement)
    now = get_current_time()
    if discount is None:
        raise errors.DiscountUnknownError("discountCode does not exist")
    if now < discount.valid_from:
        raise errors.DiscountNotStartedError(f"{code} is valid from {discount.valid_from}")
    if now > discount.valid_to:
        raise errors.DiscountExpiredError(f"{code} was valid until {discount.valid_to}")
    if discount.one_per_customer and await has_redeemed(session, discount.id, customer_id):
        raise errors.DiscountAlreadyUsedError(f"{code} allows one use per customer")
    if discount.used_count >= discount.max_uses:
        raise errors.DiscountExhaustedError(f"{code} reached maxUses {discount.max_uses}")
    return discount


async def has_redeemed(session: AsyncSession, discount_code_id: UUID, customer_id: UUID) -> bool:
    redemption_exists = exists().where(
        DiscountRedemption.discount_code_id == discount_code_id,
        DiscountRedemption.customer_id == customer_id,
    )
    return bool(await session.scalar(select(redemption_exists)))


async def get_discount_terms(context: Context, typed_code: str, customer_id: UUID) -> DiscountTerms:
    await context.rate_limiter.enforce_limit(GUESS_LIMIT, customer_id, is_counted=False)
    try:
        async with context.begin_transaction() as session:
            discount = await get_usable_code(session, normalize_code(typed_code), customer_id)
    except errors.DiscountUnknownError:
        await context.rate_limiter.enforce_limit(GUESS_LIMIT, customer_id)
        raise
    return DiscountTerms.model_validate(discount)


async def redeem_discount(
    session: AsyncSession, code: str, customer_id: UUID, order_id: UUID
) -> None:
    """Count one use for `order_id`, unless it is counted already."""
    if await session.get(DiscountRedemption, order_id) is not None:
        return
    discount = await get_usable_code(session, code, customer_id, for_update=True)
    discount.used_count += 1
    session.add(
        DiscountRedemption(order_id=order_id, discount_code_id=discount.id, customer_id=customer_id)
    )


async def release_discount(session: AsyncSession, order_id: UUID) -> None:
    discount_code_id = await session.scalar(
        delete(DiscountRedemption)
        .where(DiscountRedemption.order_id == order_id)
        .returning(DiscountRedemption.discount_code_id)
    )
    if discount_code_id is not None:
        await session.execute(
            update(DiscountCode)
            .where(DiscountCode.id == discount_code_id)
            .values(used_count=DiscountCode.used_count - 1)
        )
