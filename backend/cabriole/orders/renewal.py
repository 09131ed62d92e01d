"""Renewal of a scheduled order's card authorization once the order is due."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.customers.models import Customer
from cabriole.notifications.messages import AuthorizationDeclinedMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.enums import AuthorizationStatus, TimelineEventKind
from cabriole.orders.lifecycle import lock_order
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.timeline import add_timeline_event, create_snapshot, queue_order_events
from cabriole.payments.bills import adopt_authorization, authorize_bill, is_authorization_valid
from cabriole.payments.errors import CardDeclinedError, CardRequiredError, PaymentUnavailableError
from cabriole.payments.leases import LEASE_DURATION

logger = structlog.get_logger()

# Long enough for the search, the approach and the longest tour.
REQUIRED_VALIDITY = timedelta(hours=6)
# Short, because the order's ten-minute deadline runs meanwhile.
RETRY_DELAY = timedelta(seconds=10)
BATCH_SIZE = 20


async def claim_due_orders(context: Context, now: datetime) -> list[tuple[UUID, int]]:
    has_new_card = (Order.authorization_status == AuthorizationStatus.DECLINED) & (
        Customer.card_saved_at > Order.authorization_checked_at
    )
    due_order_ids = (
        select(Order.id)
        .join(Customer, Customer.id == Order.customer_id)
        .where(
            IS_OPEN,
            Order.dispatch_at <= now,
            or_(Order.authorization_status == AuthorizationStatus.UNVERIFIED, has_new_card),
            or_(Order.locked_until.is_(None), Order.locked_until < now),
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Order, skip_locked=True, key_share=True)
    )
    result = await context.database.execute(
        update(Order)
        .where(Order.id.in_(due_order_ids))
        .values(locked_until=now + LEASE_DURATION)
        .returning(Order.id, Order.total_cents)
    )
    return [(row.id, row.total_cents) for row in result]


async def lock_unchanged_order(
    session: AsyncSession, order_id: UUID, total_cents: int
) -> Order | None:
    """End the lease; return the order unless it has since ended, been repriced or postponed."""
    order = await lock_order(session, order_id)
    order.locked_until = None
    is_still_due = order.ended_at is None and order.dispatch_at <= get_current_time()
    return order if is_still_due and order.total_cents == total_cents else None


async def record_decline(
    context: Context, order_id: UUID, total_cents: int, attempted_at: datetime
) -> None:
    async with context.begin_transaction() as session:
        if order := await lock_unchanged_order(session, order_id, total_cents):
            order.authorization_status = AuthorizationStatus.DECLINED
            order.authorization_checked_at = attempted_at
            add_timeline_event(session, order, TimelineEventKind.AUTHORIZATION_DECLINED)
            queue_order_events(session, order)
            message = AuthorizationDeclinedMessage(order=create_snapshot(order))
            await notify_user(session, order.customer_id, message)


async def renew_authorization(context: Context, order_id: UUID, total_cents: int) -> None:
    valid_until = get_current_time() + REQUIRED_VALIDITY
    async with context.begin_transaction() as session:
        is_valid = await is_authorization_valid(session, order_id, total_cents, valid_until)
    payment_id = None if is_valid else await authorize_bill(context, order_id, total_cents)

    async with context.begin_transaction() as session:
        if order := await lock_unchanged_order(session, order_id, total_cents):
            order.authorization_status = AuthorizationStatus.VALID
            queue_order_events(session, order)
            if not is_valid:
                await adopt_authorization(session, order_id, payment_id)
                add_timeline_event(session, order, TimelineEventKind.AUTHORIZATION_RENEWED)


async def attempt_renewal(context: Context, order_id: UUID, total_cents: int) -> None:
    attempted_at = get_current_time()
    try:
        await renew_authorization(context, order_id, total_cents)
    except (CardDeclinedError, CardRequiredError):
        await record_decline(context, order_id, total_cents, attempted_at)
    except PaymentUnavailableError:
        logger.warning("renewal_postponed", order_id=str(order_id))
        retry_at = get_current_time() + RETRY_DELAY
        await context.database.execute(
            update(Order).where(Order.id == order_id).values(locked_until=retry_at)
        )


async def renew_authorizations(context: Context) -> None:
    claims = await claim_due_orders(context, get_current_time())
    async with asyncio.TaskGroup() as group:
        for order_id, total_cents in claims:
            group.create_task(attempt_renewal(context, order_id, total_cents))
