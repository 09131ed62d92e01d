from uuid import UUID

from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentAdmin
from cabriole.core.context import AppContext
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.schemas import Page
from cabriole.discounts import administration
from cabriole.discounts.schemas import DiscountCodeInput, DiscountCodeUsage

router = APIRouter(prefix="/admin/discount-codes", tags=["discounts"])


@router.get("")
async def list_discount_codes(
    context: AppContext,
    _admin: CurrentAdmin,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[DiscountCodeUsage]:
    return await administration.list_discount_codes(context, cursor, limit)


@router.post("", status_code=201)
async def create_discount_code(
    context: AppContext, admin: CurrentAdmin, body: DiscountCodeInput
) -> DiscountCodeUsage:
    return await administration.save_discount_code(context, admin.id, body)


@router.put("/{discount_code_id}")
async def update_discount_code(
    context: AppContext, admin: CurrentAdmin, discount_code_id: UUID, body: DiscountCodeInput
) -> DiscountCodeUsage:
    return await administration.save_discount_code(context, admin.id, body, discount_code_id)
