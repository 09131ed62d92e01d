from collections.abc import Awaitable, Callable

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.context import Context
from cabriole.orders.models import Order

logger = structlog.get_logger()

BATCH_SIZE = 500


async def process_orders(
    context: Context,
    condition: ColumnElement[bool],
    process_order: Callable[[AsyncSession, Order], Awaitable[None]],
) -> None:
    """Run `process_order` on each order that meets `condition`, in a transaction of its own.

    An order that is locked, or that fails, is left for the next run and does not block the others.
    """
    order_ids = await context.database.execute(
        select(Order.id).where(condition).order_by(Order.dispatch_at).limit(BATCH_SIZE)
    )
    for order_id in order_ids.scalars().all():
        try:
            async with context.begin_transaction() as session:
                order = await session.scalar(
                    select(Order)
                    .where(Order.id == order_id, condition)
                    .with_for_update(of=Order, skip_locked=True, key_share=True)
                )
                if order is not None:
                    await process_order(session, order)
        except Exception as error:
            logger.error("order_job_failed", order_id=str(order_id), exc_info=error)
