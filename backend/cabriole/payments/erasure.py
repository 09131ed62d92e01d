from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.models import StaffAction
from cabriole.payments.models import Bill, Refund


async def erase_payment_reasons(session: AsyncSession, customer_id: UUID) -> None:
    """Erase the free text of refunds and write-offs; their amounts and authors stay."""
    order_ids = select(Bill.order_id).where(Bill.customer_id == customer_id)
    await session.execute(update(Refund).where(Refund.order_id.in_(order_ids)).values(reason=""))
    await session.execute(
        update(StaffAction)
        .where(StaffAction.subject_id.in_(order_ids), StaffAction.details.has_key("reason"))
        .values(details=StaffAction.details.delete_path(["reason"]))
    )
