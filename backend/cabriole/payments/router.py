from typing import Literal
from uuid import UUID

import limits
from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentCustomer, CurrentStaff
from cabriole.core.context import AppContext
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.rate_limits import RateLimit
from cabriole.core.schemas import Page
from cabriole.customers.schemas import ProfileCard
from cabriole.payments import cards, collection, refunds
from cabriole.payments.models import BillStatus
from cabriole.payments.schemas import (
    BillView,
    CardSetupRequest,
    CardSetupView,
    OrderPaymentsView,
    RefundRequest,
    RefundView,
    UnpaidBillView,
    WriteOffRequest,
)
from cabriole.receipts.router import ReceiptReader
from cabriole.receipts.schemas import ReceiptView

# Keeps an account from being used to test stolen card numbers.
CARD_SETUP_LIMIT = RateLimit("card_setup", limits.parse("20/hour"))
CARD_COMPLETION_LIMIT = RateLimit("card_completion", limits.parse("60/minute"))

router = APIRouter(tags=["payments"])


@router.post("/me/card/setups", status_code=201)
async def create_card_setup(
    context: AppContext, customer: CurrentCustomer, body: CardSetupRequest
) -> CardSetupView:
    await context.rate_limiter.enforce_limit(CARD_SETUP_LIMIT, customer.id)
    return await cards.create_card_setup(context, customer.id, customer.language, body.return_url)


@router.post("/me/card/setups/{setup_id}/complete")
async def complete_card_setup(
    context: AppContext, customer: CurrentCustomer, setup_id: UUID
) -> ProfileCard:
    await context.rate_limiter.enforce_limit(CARD_COMPLETION_LIMIT, customer.id)
    return await cards.complete_card_setup(context, customer.id, setup_id)


@router.get("/support/orders/{order_id}/payments")
async def get_order_payments(
    context: AppContext, _staff: CurrentStaff, order_id: UUID
) -> OrderPaymentsView:
    return await collection.get_order_payments(context, order_id)


@router.post("/support/orders/{order_id}/refunds")
async def create_refund(
    context: AppContext, staff: CurrentStaff, order_id: UUID, body: RefundRequest
) -> RefundView:
    return await refunds.create_refund(context, staff.id, order_id, body)


@router.get("/support/bills")
async def list_unpaid_bills(
    context: AppContext,
    _staff: CurrentStaff,
    status: Literal["flagged", "due"] = "flagged",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[UnpaidBillView]:
    """List the bills whose charge has failed: `due` ones have retries left, `flagged` ones none."""
    return await collection.list_unpaid_bills(context, BillStatus(status), cursor, limit)


@router.post("/support/bills/{order_id}/retry")
async def retry_bill(context: AppContext, staff: CurrentStaff, order_id: UUID) -> BillView:
    return await collection.retry_bill(context, staff.id, order_id)


@router.post("/support/bills/{order_id}/write-off")
async def write_off_bill(
    context: AppContext, staff: CurrentStaff, order_id: UUID, body: WriteOffRequest
) -> BillView:
    return await collection.write_off_bill(context, staff.id, order_id, body.reason)


@router.get("/orders/{order_id}/receipts")
async def list_order_receipts(
    context: AppContext, reader: ReceiptReader, order_id: UUID
) -> list[ReceiptView]:
    """List the order's receipt, then its credit notes."""
    return await collection.list_order_receipts(context, reader, order_id)
