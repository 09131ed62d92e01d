from cabriole.checkout.service import release_claim
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.jobs import Job, Queue
from cabriole.orders.batches import process_orders
from cabriole.orders.models import Order


async def release_abandoned_claims(context: Context) -> None:
    """Resolve confirmations interrupted by a crash. The payments job voids their authorization."""
    is_abandoned = Order.confirmed_at.is_(None) & (Order.locked_until < get_current_time())
    await process_orders(context, is_abandoned, release_claim)


JOBS = [Job(release_abandoned_claims, interval_s=10, queue=Queue.TIMERS)]
