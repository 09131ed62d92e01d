"""Charging the bills of ended orders.

A bill cannot be charged twice: only its adopted payment is ever captured, and another payment is
adopted only once the gateway has reported that one as voided or failed.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import GatewayPaymentStatus
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.events import STAFF_TOPIC, OrderChangedEvent, get_user_topic, queue_event
from cabriole.customers.models import Customer
from cabriole.notifications.messages import PaymentFailedMessage
from cabriole.notifications.service import notify_user
from cabriole.payments.authorizations import (
    capture_payment,
    obtain_authorization,
    synchronize_payment,
    void_payment,
)
from cabriole.payments.errors import CardRequiredError
from cabriole.payments.leases import claim_due_rows, clear_schedule, process_rows
from cabriole.payments.models import Bill, BillStatus, Payment, PaymentStatus, PaymentUsage
from cabriole.payments.retries import schedule_retry
from cabriole.receipts.schemas import ReceiptDraft
from cabriole.receipts.service import issue_receipt


async def lock_bill(session: AsyncSession, order_id: UUID) -> Bill | None:
    return await session.get(Bill, order_id, with_for_update={"key_share": True})


async def lock_leased_bill(session: AsyncSession, claimed_bill: Bill) -> Bill | None:
    """Return None when the bill has been settled or claimed again since `claimed_bill` was read."""
    bill = await lock_bill(session, claimed_bill.order_id)
    return bill if bill and bill.locked_until == claimed_bill.locked_until else None


def queue_bill_events(session: AsyncSession, bill: Bill) -> None:
    for topic in (get_user_topic(bill.customer_id), STAFF_TOPIC):
        queue_event(session, topic, OrderChangedEvent(order_id=bill.order_id))


async def find_adopted_payment(session: AsyncSession, order_id: UUID) -> Payment | None:
    """Return the payment that holds or has collected the bill's amount."""
    return await session.scalar(
        select(Payment)
        .where(Payment.order_id == order_id, Payment.usage == PaymentUsage.ADOPTED)
        .where(Payment.status.not_in((PaymentStatus.VOIDED, PaymentStatus.FAILED)))
    )


async def record_charge(context: Context, claimed_bill: Bill, draft: ReceiptDraft) -> None:
    async with context.begin_transaction() as session:
        bill = await lock_leased_bill(session, claimed_bill)
        if bill is None:
            return
        bill.status = BillStatus.PAID
        bill.charged_cents = draft.total_cents
        bill.retry_at = None
        clear_schedule(bill)
        queue_bill_events(session, bill)
        await issue_receipt(
            session,
            context.settings,
            draft,
            order_id=bill.order_id,
            order_reference=bill.order_reference,
            customer_id=bill.customer_id,
        )


async def record_failure(
    context: Context, claimed_bill: Bill, amount_cents: int, token: str | None
) -> None:
    async with context.begin_transaction() as session:
        bill = await lock_leased_bill(session, claimed_bill)
        if bill is None:
            return
        clear_schedule(bill)
        customer = await session.get_one(Customer, bill.customer_id)
        if customer.payment_token not in (None, token):
            # The card was replaced after this payment was made, so the new card is tried at once.
            bill.due_at = get_current_time()
            return
        previous_retry_count = bill.retry_count
        schedule_retry(bill, get_current_time())
        queue_bill_events(session, bill)
        has_used_last_retry = bill.retry_at is None and bill.retry_count > previous_retry_count
        if bill.failure_count == 1 or has_used_last_retry:
            message = PaymentFailedMessage(
                order_reference=bill.order_reference, amount_cents=amount_cents
            )
            await notify_user(session, bill.customer_id, message)


async def adopt_new_payment(context: Context, claimed_bill: Bill, payment_id: UUID) -> bool:
    async with context.begin_transaction() as session:
        if await lock_leased_bill(session, claimed_bill) is None:
            return False
        adopted_id = await session.scalar(
            update(Payment)
            .where(Payment.id == payment_id, Payment.usage == PaymentUsage.CANDIDATE)
            .values(usage=PaymentUsage.ADOPTED, due_at=None)
            .returning(Payment.id)
        )
    return adopted_id is not None


async def capture_bill(
    context: Context, bill: Bill, draft: ReceiptDraft, payment_id: UUID, token: str
) -> None:
    result = await capture_payment(context, payment_id, draft.total_cents)
    if result.status is GatewayPaymentStatus.CAPTURED:
        await record_charge(context, bill, draft)
    else:
        await record_failure(context, bill, draft.total_cents, token)


async def charge_new_payment(context: Context, bill: Bill, draft: ReceiptDraft) -> bool:
    try:
        authorization = await obtain_authorization(context, bill.order_id, draft.total_cents)
    except CardRequiredError:
        await record_failure(context, bill, draft.total_cents, None)
        return True
    if not authorization.is_approved:
        await record_failure(context, bill, draft.total_cents, authorization.token)
        return True
    if not await adopt_new_payment(context, bill, authorization.payment_id):
        return False
    await capture_bill(context, bill, draft, authorization.payment_id, authorization.token)
    return True


def can_capture(payment: Payment, amount_cents: int) -> bool:
    has_expired = payment.expires_at is None or payment.expires_at <= get_current_time()
    return payment.amount_cents >= amount_cents and not has_expired


async def charge_bill(context: Context, bill: Bill) -> bool:
    draft = ReceiptDraft.model_validate(bill.receipt_draft)
    async with context.begin_transaction() as session:
        payment = await find_adopted_payment(session, bill.order_id)
    if payment is not None:
        # An earlier run may have ended after sending the capture.
        result = await synchronize_payment(context, payment.id)
        if result.status is GatewayPaymentStatus.AUTHORIZED:
            if can_capture(payment, draft.total_cents):
                await capture_bill(context, bill, draft, payment.id, payment.token)
                return True
            result = await void_payment(context, payment.id)
        if result.status is GatewayPaymentStatus.CAPTURED:
            await record_charge(context, bill, draft)
            return True
    return await charge_new_payment(context, bill, draft)


async def charge_due_bills(context: Context) -> None:
    bills = await claim_due_rows(context, Bill, Bill.status == BillStatus.DUE)
    await process_rows(context, bills, charge_bill)
