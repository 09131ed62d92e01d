"""What orders and accounts call. A function that takes a session never calls the gateway."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, exists, insert, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import GatewayError
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.payments.authorizations import obtain_authorization, release_payment
from cabriole.payments.cards import replace_card
from cabriole.payments.errors import CardDeclinedError, PaymentUnavailableError
from cabriole.payments.leases import get_lease_end, process_row
from cabriole.payments.models import (
    UNPAID_STATUSES,
    Bill,
    BillStatus,
    Payment,
    PaymentStatus,
    PaymentUsage,
)
from cabriole.receipts.schemas import ReceiptDraft

INSERT_BILL = insert(Bill)
IS_CHOSEN = Payment.id == bindparam("payment_id")
SWAP_AUTHORIZATION = (
    update(Payment)
    .where(Payment.order_id == bindparam("bill_id"), Payment.status == PaymentStatus.AUTHORIZED)
    .where(Payment.usage != PaymentUsage.ABANDONED)
    .where(or_(IS_CHOSEN, Payment.usage == PaymentUsage.ADOPTED))
    .where(exists().where(Bill.order_id == Payment.order_id, Bill.status == BillStatus.OPEN))
    .values(
        usage=case(
            (IS_CHOSEN, literal(PaymentUsage.ADOPTED.value)),
            else_=literal(PaymentUsage.ABANDONED.value),
        ),
        due_at=case((IS_CHOSEN, None), else_=bindparam("now", type_=Payment.due_at.type)),
    )
    .returning(Payment.id)
)


async def open_bill(
    session: AsyncSession, *, order_id: UUID, order_reference: str, customer_id: UUID
) -> None:
    await session.flush()
    connection = await session.connection()
    await connection.execute(
        INSERT_BILL,
        {"order_id": order_id, "order_reference": order_reference, "customer_id": customer_id},
    )


async def authorize_bill(context: Context, order_id: UUID, amount_cents: int) -> UUID | None:
    """Return the id to pass to `adopt_authorization`. Call it with no transaction open."""
    if amount_cents == 0:
        return None
    try:
        payment_id = await obtain_authorization(context, order_id, amount_cents)
    except GatewayError as error:
        raise PaymentUnavailableError(f"No authorization result for order {order_id}") from error
    if payment_id is None:
        raise CardDeclinedError(f"The authorization of {amount_cents} cents was declined")
    return payment_id


async def adopt_authorization(
    session: AsyncSession, order_id: UUID, payment_id: UUID | None
) -> None:
    """Make `payment_id` the open bill's authorization; the job voids the previous one."""
    connection = await session.connection()
    changed_ids = await connection.scalars(
        SWAP_AUTHORIZATION,
        {"bill_id": order_id, "payment_id": payment_id, "now": get_current_time()},
    )
    if payment_id is not None and payment_id not in changed_ids.all():
        raise PaymentUnavailableError(f"Payment {payment_id} can no longer be adopted")


async def abandon_authorization(context: Context, payment_id: UUID | None) -> None:
    """Void an authorization at once, unless another request has adopted it."""
    async with context.begin_transaction() as session:
        payment = await session.scalar(
            update(Payment)
            .where(Payment.id == payment_id, Payment.usage == PaymentUsage.CANDIDATE)
            .where(Payment.status == PaymentStatus.AUTHORIZED)
            .values(usage=PaymentUsage.ABANDONED, locked_until=get_lease_end())
            .returning(Payment)
        )
    if payment is not None:
        await process_row(context, payment, release_payment)


async def is_authorization_valid(
    session: AsyncSession, order_id: UUID, amount_cents: int, until: datetime
) -> bool:
    covering_payment = exists().where(
        Payment.order_id == order_id,
        Payment.usage == PaymentUsage.ADOPTED,
        Payment.status == PaymentStatus.AUTHORIZED,
        Payment.amount_cents >= amount_cents,
        Payment.expires_at > until,
    )
    return amount_cents == 0 or bool(await session.scalar(select(covering_payment)))


async def close_bill(session: AsyncSession, order_id: UUID, draft: ReceiptDraft | None) -> None:
    """Have the job charge `draft`, or release the card. Only the first call has an effect."""
    statement = update(Bill).where(Bill.order_id == order_id, Bill.status == BillStatus.OPEN)
    if draft is not None and draft.total_cents > 0:
        statement = statement.values(
            status=BillStatus.DUE,
            amount_cents=draft.total_cents,
            receipt_draft=draft.model_dump(mode="json"),
            due_at=get_current_time(),
        )
    else:
        await adopt_authorization(session, order_id, None)
        statement = statement.values(
            status=BillStatus.RELEASED, amount_cents=0, charged_cents=None if draft is None else 0
        )
    await session.execute(statement)


async def has_unpaid_bill(session: AsyncSession, customer_id: UUID) -> bool:
    unpaid_bill = exists().where(Bill.customer_id == customer_id, Bill.status.in_(UNPAID_STATUSES))
    return bool(await session.scalar(select(unpaid_bill)))


async def remove_card(session: AsyncSession, customer_id: UUID) -> None:
    await replace_card(session, customer_id, None)
