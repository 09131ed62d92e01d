"""Charging the bills of ended orders.

A bill cannot be charged twice: only its adopted payment is ever captured, and another payment is
adopted only once the gateway has reported that one as voided or failed.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import GatewayPaymentStatus
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import NotFoundError
from cabriole.core.events import STAFF_TOPIC, OrderChangedEvent, get_user_topic, queue_event
from cabriole.customers.models import Customer
from cabriole.notifications.messages import PaymentFailedMessage
from cabriole.notifications.service import notify_user
from cabriole.payments.authorizations import capture_payment, read_payment, void_payment
from cabriole.payments.leases import claim_due_rows, clear_schedule, process_rows
from cabriole.payments.models import Bill, BillStatus, Payment, PaymentStatus, PaymentUsage
from cabriole.payments.retries import schedule_retry
from cabriole.receipts.schemas import ReceiptDraft
from cabriole.receipts.service import issue_receipt

# The order's own authorization, then one that replaces it.
MAX_PAYMENTS_PER_ATTEMPT = 2


def create_bill_not_found_error(order_id: UUID) -> NotFoundError:
    return NotFoundError(f"Order {order_id} does not exist")


async def lock_bill(session: AsyncSession, order_id: UUID) -> Bill:
    bill = await session.get(Bill, order_id, with_for_update={"key_share": True})
    if bill is None:
        raise create_bill_not_found_error(order_id)
    return bill


async def lock_leased_bill(session: AsyncSession, claimed_bill: Bill) -> Bill | None:
    """Return None when the bill has been settled or claimed again since `claimed_bill` was read."""
    bill = await lock_bill(session, claimed_bill.order_id)
    return bill if bill.locked_until == claimed_bill.locked_until else None


def queue_bill_events(session: AsyncSession, bill: Bill) -> None:
    for topic in (get_user_topic(bill.customer_id), STAFF_TOPIC):
        queue_event(session, topic, OrderChangedEvent(order_id=bill.order_id))


async def find_adopted_payment(session: AsyncSession, order_id: UUID) -> Payment | None:
    payments = await session.scalars(
        select(Payment).where(Payment.order_id == order_id, Payment.usage == PaymentUsage.ADOPTED)
    )
    return payments.one_or_none()


async def record_charge(
    session: AsyncSession, context: Context, bill: Bill, draft: ReceiptDraft
) -> None:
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


async def record_failure(session: AsyncSession, bill: Bill, amount_cents: int) -> None:
    """Schedule the next retry. The customer is emailed at the first failure and at the flag."""
    previous_retry_count = bill.retry_count
    clear_schedule(bill)
    schedule_retry(bill, get_current_time())
    queue_bill_events(session, bill)
    has_used_last_retry = bill.retry_at is None and bill.retry_count > previous_retry_count
    if bill.failure_count == 1 or has_used_last_retry:
        message = PaymentFailedMessage(
            order_reference=bill.order_reference, amount_cents=amount_cents
        )
        await notify_user(session, bill.customer_id, message)


async def prepare_payment(session: AsyncSession, bill: Bill, amount_cents: int) -> Payment | None:
    """Return the adopted payment, new if need be; None without a card, or while one is pending."""
    if payment := await find_adopted_payment(session, bill.order_id):
        return payment
    customer = await session.get_one(Customer, bill.customer_id)
    if customer.payment_token is None:
        await record_failure(session, bill, amount_cents)
        return None
    return await session.scalar(
        insert(Payment)
        .values(
            order_id=bill.order_id,
            customer_id=customer.id,
            token=customer.payment_token,
            status=PaymentStatus.PENDING,
            usage=PaymentUsage.ADOPTED,
            amount_cents=amount_cents,
        )
        .on_conflict_do_nothing()
        .returning(Payment)
    )


async def collect_payment(
    context: Context, payment: Payment, amount_cents: int
) -> GatewayPaymentStatus:
    """Bring `payment` to a final status. One that expired or is too small counts as voided."""
    # An earlier run may have ended after sending the authorization or the capture.
    result = await read_payment(context, payment)
    expires_at = result.expires_at or payment.expires_at
    has_expired = expires_at is not None and expires_at <= get_current_time()
    is_usable = payment.amount_cents >= amount_cents and not has_expired
    if result.status is GatewayPaymentStatus.AUTHORIZED:
        if is_usable:
            result = await capture_payment(context, payment.id, amount_cents)
        else:
            result = await void_payment(context, payment.id)
    if result.status is GatewayPaymentStatus.FAILED and not is_usable:
        return GatewayPaymentStatus.VOIDED
    return result.status


async def charge_bill(context: Context, claimed_bill: Bill) -> bool:
    draft = ReceiptDraft.model_validate(claimed_bill.receipt_draft)
    for _ in range(MAX_PAYMENTS_PER_ATTEMPT):
        async with context.begin_transaction() as session:
            bill = await lock_leased_bill(session, claimed_bill)
            payment = await prepare_payment(session, bill, draft.total_cents) if bill else None
        if payment is None:
            return False

        status = await collect_payment(context, payment, draft.total_cents)

        async with context.begin_transaction() as session:
            bill = await lock_leased_bill(session, claimed_bill)
            if bill is None:
                return False
            if status is GatewayPaymentStatus.CAPTURED:
                await record_charge(session, context, bill, draft)
                return True
            await session.execute(
                update(Payment).where(Payment.id == payment.id).values(usage=PaymentUsage.ABANDONED)
            )
            customer = await session.get_one(Customer, bill.customer_id)
            # A card saved since the payment was made is tried before any failure is counted.
            has_new_card = customer.payment_token not in (None, payment.token)
            if status is GatewayPaymentStatus.FAILED and not has_new_card:
                await record_failure(session, bill, draft.total_cents)
                return True
    return False


async def charge_due_bills(context: Context) -> None:
    bills = await claim_due_rows(context, Bill, Bill.status == BillStatus.DUE)
    await process_rows(context, bills, charge_bill)
