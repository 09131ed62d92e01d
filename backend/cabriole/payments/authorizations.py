"""A payment's calls to the gateway. Each records its result, and raises when that is unknown."""

from collections.abc import Awaitable
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import and_, bindparam, exists, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from cabriole.adapters.payment_gateway import (
    DuplicateIdError,
    GatewayPayment,
    GatewayPaymentStatus,
    GatewayRefusedError,
    GatewayUnavailableError,
)
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.customers.models import Customer
from cabriole.payments.errors import CardRequiredError
from cabriole.payments.leases import LEASE_DURATION, claim_due_rows, get_lease_end, process_rows
from cabriole.payments.models import (
    IS_PENDING,
    OPEN_PAYMENT_STATUSES,
    Bill,
    Payment,
    PaymentStatus,
    PaymentUsage,
)

logger = structlog.get_logger()

# Applies when the gateway reports no expiry; the shortest that a card network grants.
DEFAULT_AUTHORIZATION_LIFETIME = timedelta(hours=114)
MAX_AUTHORIZATION_ROUND_COUNT = 3
DECLINED = GatewayPayment(GatewayPaymentStatus.FAILED)

# The payment that a simultaneous or repeated request has just had authorized.
IS_REUSABLE = and_(
    Payment.status == PaymentStatus.AUTHORIZED,
    Payment.usage != PaymentUsage.ABANDONED,
    Payment.amount_cents == bindparam("amount"),
    Payment.created_at > bindparam("reusable_since"),
)
BLOCKS_NEW_PAYMENT = and_(
    Payment.order_id == bindparam("bill_id"),
    or_(Payment.status == PaymentStatus.PENDING, IS_REUSABLE),
)
NEW_PAYMENT_VALUES = {
    Payment.id: bindparam("payment_id", type_=Payment.id.type),
    Payment.order_id: Bill.order_id,
    Payment.customer_id: Bill.customer_id,
    Payment.token: Customer.payment_token,
    Payment.status: literal(PaymentStatus.PENDING.value),
    Payment.usage: literal(PaymentUsage.CANDIDATE.value),
    Payment.amount_cents: bindparam("amount", type_=Payment.amount_cents.type),
    Payment.created_at: bindparam("now", type_=Payment.created_at.type),
    Payment.due_at: bindparam("lease_end", type_=Payment.due_at.type),
}
INSERT_PAYMENT = (
    insert(Payment)
    .from_select(
        list(NEW_PAYMENT_VALUES),
        select(*NEW_PAYMENT_VALUES.values())
        .join_from(Bill, Customer)
        .where(Bill.order_id == bindparam("bill_id"), Customer.payment_token.is_not(None))
        .where(~exists().where(BLOCKS_NEW_PAYMENT)),
    )
    .on_conflict_do_nothing(index_elements=[Payment.order_id], index_where=IS_PENDING)
    .returning(Payment.customer_id, Payment.token)
)
RECORD_RESULT = (
    update(Payment)
    .where(Payment.id == bindparam("payment_id"))
    .where(or_(*(Payment.status == status for status in OPEN_PAYMENT_STATUSES)))
    .values(status=bindparam("new_status"), captured_cents=bindparam("captured"))
)
RECORD_AUTHORIZED = RECORD_RESULT.where(Payment.status == PaymentStatus.PENDING).values(
    expires_at=bindparam("expiry")
)
RECORD_FINAL = RECORD_RESULT.values(due_at=None, locked_until=None)


async def record_result(
    context: Context, payment_id: UUID, result: GatewayPayment | None
) -> GatewayPayment:
    """Store `result`. A final status is never overwritten, so a late reply cannot undo it."""
    if result is None or result.status is GatewayPaymentStatus.PROCESSING:
        raise GatewayUnavailableError(f"Payment {payment_id} has no result yet")
    parameters = {
        "payment_id": payment_id,
        "new_status": PaymentStatus(result.status),
        "captured": result.captured_cents,
    }
    if result.status is GatewayPaymentStatus.AUTHORIZED:
        expiry = result.expires_at or get_current_time() + DEFAULT_AUTHORIZATION_LIFETIME
        await context.database.execute(RECORD_AUTHORIZED, {**parameters, "expiry": expiry})
    else:
        await context.database.execute(RECORD_FINAL, parameters)
    return result


async def synchronize_payment(context: Context, payment_id: UUID) -> GatewayPayment:
    result = await context.adapters.payment_gateway.get_payment(payment_id)
    return await record_result(context, payment_id, result)


async def finalize_payment(
    context: Context, payment_id: UUID, request: Awaitable[GatewayPayment]
) -> GatewayPayment:
    """Await a capture or a void, and return the payment's final status."""
    try:
        result = await record_result(context, payment_id, await request)
    except GatewayRefusedError:
        result = await synchronize_payment(context, payment_id)
    if result.status is GatewayPaymentStatus.AUTHORIZED:
        raise GatewayUnavailableError(f"Payment {payment_id} is still authorized")
    return result


async def void_payment(context: Context, payment_id: UUID) -> GatewayPayment:
    request = context.adapters.payment_gateway.void_payment(payment_id)
    return await finalize_payment(context, payment_id, request)


async def capture_payment(context: Context, payment_id: UUID, amount_cents: int) -> GatewayPayment:
    request = context.adapters.payment_gateway.capture_payment(payment_id, amount_cents)
    return await finalize_payment(context, payment_id, request)


async def send_authorization(
    context: Context, payment_id: UUID, customer_id: UUID, token: str, amount_cents: int
) -> GatewayPayment:
    gateway = context.adapters.payment_gateway
    try:
        result = await gateway.authorize_payment(payment_id, customer_id, token, amount_cents)
    except DuplicateIdError:
        return await synchronize_payment(context, payment_id)
    except GatewayRefusedError:
        result = await gateway.get_payment(payment_id) or DECLINED
    return await record_result(context, payment_id, result)


async def resolve_pending_payment(context: Context, payment: Payment) -> GatewayPayment:
    """Read the payment back, and send it again if it never arrived and is not abandoned."""
    renewal = await context.database.execute(
        update(Payment)
        .where(Payment.id == payment.id, Payment.usage == PaymentUsage.CANDIDATE)
        .where(Payment.status == PaymentStatus.PENDING)
        .values(due_at=get_lease_end())
    )
    result = await context.adapters.payment_gateway.get_payment(payment.id)
    if result is None and (renewal.rowcount or payment.usage is PaymentUsage.ADOPTED):
        return await send_authorization(
            context, payment.id, payment.customer_id, payment.token, payment.amount_cents
        )
    return await record_result(context, payment.id, result or DECLINED)


async def read_payment(context: Context, payment: Payment) -> GatewayPayment:
    if payment.status is PaymentStatus.PENDING:
        return await resolve_pending_payment(context, payment)
    if payment.status is PaymentStatus.AUTHORIZED:
        return await synchronize_payment(context, payment.id)
    return GatewayPayment(GatewayPaymentStatus(payment.status), payment.captured_cents)


async def obtain_authorization(context: Context, order_id: UUID, amount_cents: int) -> UUID | None:
    """Return the id of an authorized payment, or None when the card is declined."""
    for _ in range(MAX_AUTHORIZATION_ROUND_COUNT):
        now = get_current_time()
        payment_id = uuid4()
        filters = {
            "bill_id": order_id,
            "amount": amount_cents,
            "reusable_since": now - LEASE_DURATION,
        }
        inserted = await context.database.execute(
            INSERT_PAYMENT,
            {**filters, "payment_id": payment_id, "now": now, "lease_end": now + LEASE_DURATION},
        )
        if row := inserted.first():
            result = await send_authorization(
                context, payment_id, row.customer_id, row.token, amount_cents
            )
            return payment_id if result.status is GatewayPaymentStatus.AUTHORIZED else None

        async with context.begin_transaction() as session:
            earlier = await session.scalar(select(Payment).where(BLOCKS_NEW_PAYMENT), filters)
            token = await session.scalar(
                select(Customer.payment_token).join(Bill).where(Bill.order_id == order_id)
            )
        if token is None:
            raise CardRequiredError(f"The customer of order {order_id} has no saved card")
        if earlier is None:
            continue
        if earlier.status is PaymentStatus.AUTHORIZED:
            return earlier.id
        result = await resolve_pending_payment(context, earlier)
        if earlier.usage is PaymentUsage.CANDIDATE and earlier.amount_cents == amount_cents:
            if result.status is GatewayPaymentStatus.AUTHORIZED:
                return earlier.id
            if earlier.token == token:
                return None
    raise GatewayUnavailableError(f"Other payments of order {order_id} are still in progress")


async def release_payment(context: Context, payment: Payment) -> bool:
    if payment.status is PaymentStatus.PENDING:
        # Its last request is older than a lease, so a payment still unknown will never arrive.
        result = await context.adapters.payment_gateway.get_payment(payment.id) or DECLINED
        await record_result(context, payment.id, result)
        if result.status is not GatewayPaymentStatus.AUTHORIZED:
            return True
    if (await void_payment(context, payment.id)).status is GatewayPaymentStatus.CAPTURED:
        logger.error("abandoned_payment_captured", payment_id=str(payment.id))
    return True


async def release_abandoned_payments(context: Context) -> None:
    """Reconcile and void the payments that were replaced, or that nobody adopted in time."""
    payments = await claim_due_rows(
        context, Payment, Payment.status.in_(OPEN_PAYMENT_STATUSES), usage=PaymentUsage.ABANDONED
    )
    await process_rows(context, payments, release_payment)
