"""Reading a bill's payments and receipts, and support's actions on an unpaid bill."""

from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.service import record_staff_action
from cabriole.auth.dependencies import Principal
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.core.schemas import Page
from cabriole.payments.charges import (
    charge_bill,
    create_bill_not_found_error,
    lock_bill,
    queue_bill_events,
)
from cabriole.payments.errors import BillNotUnpaidError, ChargeInProgressError
from cabriole.payments.leases import STALLED_DEFERRAL_COUNT, get_lease_end, has_lease, process_row
from cabriole.payments.models import UNPAID_STATUSES, Bill, BillStatus, Payment, Refund
from cabriole.payments.refunds import get_refundable_cents
from cabriole.payments.schemas import (
    BillView,
    OrderPaymentsView,
    PaymentView,
    RefundView,
    UnpaidBillView,
)
from cabriole.receipts.schemas import ReceiptView
from cabriole.receipts.service import list_readable_receipts
from cabriole.users.models import User

HAS_FAILED = Bill.first_failed_at.is_not(None)
# The gateway has given no result for about an hour. The bill stays due and is still polled: the
# capture may yet succeed, so it can be neither replaced nor written off.
IS_STALLED = and_(
    Bill.status == BillStatus.DUE,
    Bill.due_at.is_not(None),
    Bill.deferral_count >= STALLED_DEFERRAL_COUNT,
)
CONDITIONS_BY_LIST = {
    BillStatus.FLAGGED: or_(and_(Bill.status == BillStatus.FLAGGED, HAS_FAILED), IS_STALLED),
    BillStatus.DUE: and_(Bill.status == BillStatus.DUE, HAS_FAILED, ~IS_STALLED),
}
SORT_TIME = func.coalesce(Bill.first_failed_at, Bill.created_at)


async def get_order_payments(context: Context, order_id: UUID) -> OrderPaymentsView:
    async with context.begin_transaction() as session:
        bill = await session.get(Bill, order_id)
        if bill is None:
            raise create_bill_not_found_error(order_id)
        payments = await session.scalars(
            select(Payment).where(Payment.order_id == order_id).order_by(Payment.created_at)
        )
        refunds = await session.scalars(
            select(Refund).where(Refund.order_id == order_id).order_by(Refund.created_at)
        )
        return OrderPaymentsView(
            bill=BillView.model_validate(bill),
            payments=[PaymentView.model_validate(payment) for payment in payments],
            refunds=[RefundView.model_validate(refund) for refund in refunds],
            refundable_cents=await get_refundable_cents(session, bill),
        )


async def list_order_receipts(
    context: Context, reader: Principal, order_id: UUID
) -> list[ReceiptView]:
    async with context.begin_transaction() as session:
        customer_id = await session.scalar(
            select(Bill.customer_id).where(Bill.order_id == order_id)
        )
        if customer_id is None or (reader.role is Role.CUSTOMER and customer_id != reader.id):
            raise create_bill_not_found_error(order_id)
        return await list_readable_receipts(session, reader, order_id)


async def list_unpaid_bills(
    context: Context, status: BillStatus, cursor: str | None, limit: int
) -> Page[UnpaidBillView]:
    statement = (
        select(
            *(Bill.__table__.c[name] for name in BillView.model_fields),
            (User.first_name + " " + User.last_name).label("customer_name"),
            User.phone.label("customer_phone"),
            SORT_TIME.label("sort_time"),
        )
        .join_from(Bill, User, User.id == Bill.customer_id)
        .where(CONDITIONS_BY_LIST[status])
    )
    result = await context.database.execute(
        paginate_statement(statement, SORT_TIME, Bill.order_id, cursor=cursor, limit=limit)
    )
    rows, next_cursor = split_page(
        result.all(), limit, lambda row: SortKey(row.sort_time, row.order_id)
    )
    return Page(items=[UnpaidBillView.model_validate(row) for row in rows], next_cursor=next_cursor)


async def lock_unpaid_bill(session: AsyncSession, order_id: UUID) -> Bill:
    bill = await lock_bill(session, order_id)
    if bill.status not in UNPAID_STATUSES:
        raise BillNotUnpaidError(f"The bill of order {order_id} is {bill.status}")
    return bill


async def retry_bill(context: Context, actor_id: UUID, order_id: UUID) -> BillView:
    async with context.begin_transaction() as session:
        bill = await lock_unpaid_bill(session, order_id)
        if has_lease(bill):
            raise ChargeInProgressError(f"Order {order_id} is being charged")
        bill.status = BillStatus.DUE
        bill.due_at = get_current_time()
        bill.locked_until = get_lease_end()
        record_staff_action(session, actor_id, "retry_bill", order_id)
    await process_row(context, bill, charge_bill)
    async with context.begin_transaction() as session:
        return BillView.model_validate(await session.get_one(Bill, order_id))


async def write_off_bill(context: Context, actor_id: UUID, order_id: UUID, reason: str) -> BillView:
    async with context.begin_transaction() as session:
        bill = await lock_unpaid_bill(session, order_id)
        # Only a flagged bill is certain to have no capture of unknown status.
        if bill.status is not BillStatus.FLAGGED:
            raise ChargeInProgressError(f"The bill of order {order_id} is still being retried")
        bill.status = BillStatus.WRITTEN_OFF
        queue_bill_events(session, bill)
        record_staff_action(
            session,
            actor_id,
            "write_off_bill",
            order_id,
            amount_cents=bill.amount_cents,
            reason=reason,
        )
    return BillView.model_validate(bill)
