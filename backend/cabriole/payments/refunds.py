"""Refunds. A pending refund reserves its amount, so that no two exceed the charge together."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import DuplicateIdError, GatewayRefusedError, Outcome
from cabriole.audit.service import record_staff_action
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import FieldErrorCode
from cabriole.payments.charges import find_adopted_payment, lock_bill, queue_bill_events
from cabriole.payments.errors import RefundIdReusedError, RefundTooLargeError
from cabriole.payments.leases import (
    claim_due_rows,
    clear_schedule,
    get_lease_end,
    process_row,
    process_rows,
)
from cabriole.payments.models import Bill, Payment, PaymentStatus, Refund
from cabriole.payments.schemas import RefundRequest, RefundView
from cabriole.receipts.service import issue_credit_note


async def get_refundable_cents(session: AsyncSession, bill: Bill) -> int:
    reserved_cents = await session.scalar(
        select(func.sum(Refund.amount_cents)).where(
            Refund.order_id == bill.order_id, Refund.status != Outcome.FAILED
        )
    )
    return (bill.charged_cents or 0) - (reserved_cents or 0)


async def record_refund_result(context: Context, refund: Refund, outcome: Outcome) -> None:
    async with context.begin_transaction() as session:
        bill = await lock_bill(session, refund.order_id)
        refund = await session.get_one(Refund, refund.id)
        if refund.status is not Outcome.PENDING:
            return
        refund.status = outcome
        clear_schedule(refund)
        queue_bill_events(session, bill)
        if outcome is Outcome.FAILED:
            return
        bill.refunded_cents += refund.amount_cents
        if bill.refunded_cents == bill.charged_cents:
            (await session.get_one(Payment, refund.payment_id)).status = PaymentStatus.REFUNDED
        await issue_credit_note(session, context.settings, bill.order_id, refund.amount_cents)


async def send_refund(context: Context, refund: Refund) -> Outcome:
    gateway = context.adapters.payment_gateway
    try:
        return await gateway.refund_payment(refund.id, refund.payment_id, refund.amount_cents)
    except DuplicateIdError:
        return Outcome.PENDING
    except GatewayRefusedError:
        # A delayed first request makes a second one exceed the refundable amount.
        return await gateway.get_refund(refund.id) or Outcome.FAILED


async def settle_refund(context: Context, refund: Refund) -> bool:
    outcome = await context.adapters.payment_gateway.get_refund(refund.id)
    outcome = outcome or await send_refund(context, refund)
    if outcome is Outcome.PENDING:
        return False
    await record_refund_result(context, refund, outcome)
    return True


async def insert_refund(
    session: AsyncSession, actor_id: UUID, order_id: UUID, request: RefundRequest
) -> Refund | None:
    """Return the new refund under a lease, or None when `request.id` is already stored."""
    bill = await lock_bill(session, order_id)
    if await session.get(Refund, request.id) is not None:
        return None
    payment = await find_adopted_payment(session, order_id)
    refundable_cents = await get_refundable_cents(session, bill)
    if payment is None or request.amount_cents > refundable_cents:
        raise RefundTooLargeError(
            f"amountCents {request.amount_cents} exceeds the refundable {refundable_cents}",
            {"amountCents": FieldErrorCode.TOO_LARGE},
        )
    refund = await session.scalar(
        insert(Refund)
        .values(
            id=request.id,
            order_id=order_id,
            payment_id=payment.id,
            amount_cents=request.amount_cents,
            reason=request.reason,
            due_at=get_current_time(),
            locked_until=get_lease_end(),
        )
        .on_conflict_do_nothing()
        .returning(Refund)
    )
    if refund is not None:
        record_staff_action(
            session,
            actor_id,
            "refund_payment",
            order_id,
            refund_id=refund.id,
            amount_cents=refund.amount_cents,
        )
    return refund


async def create_refund(
    context: Context, actor_id: UUID, order_id: UUID, request: RefundRequest
) -> RefundView:
    async with context.begin_transaction() as session:
        new_refund = await insert_refund(session, actor_id, order_id, request)
    if new_refund is not None:
        await process_row(context, new_refund, settle_refund)
    async with context.begin_transaction() as session:
        refund = await session.get_one(Refund, request.id)
    if (refund.order_id, refund.amount_cents) != (order_id, request.amount_cents):
        raise RefundIdReusedError(f"Refund {request.id} exists with another order or amountCents")
    return RefundView.model_validate(refund)


async def reconcile_refunds(context: Context) -> None:
    await process_rows(context, await claim_due_rows(context, Refund), settle_refund)
