import asyncio

import structlog
from sqlalchemy import delete, func, select

from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.notifications.messages import Attachment, CreditNoteMessage, ReceiptMessage
from cabriole.notifications.service import notify_user
from cabriole.receipts.models import Receipt, ReceiptKind, UnsentReceipt
from cabriole.receipts.pdf import render_receipt

logger = structlog.get_logger()

BATCH_SIZE = 20


async def email_receipts(context: Context) -> None:
    """Render outside the issuing transaction, which holds the lock on the receipt counter."""
    async with context.begin_transaction() as session:
        receipts = await session.scalars(
            select(Receipt)
            .join(UnsentReceipt)
            # In a fixed order, receipts that fail to render could fill every batch.
            .order_by(func.random())
            .limit(BATCH_SIZE)
            .with_for_update(of=UnsentReceipt, skip_locked=True)
        )
        for receipt in receipts:
            is_receipt = receipt.kind is ReceiptKind.RECEIPT
            message = (ReceiptMessage if is_receipt else CreditNoteMessage)(
                order_reference=receipt.order_reference,
                number=receipt.number,
                amount_cents=receipt.total_cents,
            )
            try:
                content = await asyncio.to_thread(render_receipt, receipt)
            except Exception as error:
                logger.error("receipt_rendering_failed", number=receipt.number, exc_info=error)
                continue
            attachment = Attachment(receipt.filename, content)
            await notify_user(session, receipt.customer_id, message, attachment)
            await session.execute(
                delete(UnsentReceipt).where(UnsentReceipt.receipt_id == receipt.id)
            )


JOBS = [Job(email_receipts, interval_s=2, queue=Queue.MAIL)]
