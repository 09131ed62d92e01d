"""Tracking links, for someone who waits for an order and has no account."""

from datetime import datetime
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth.sessions import digest_token
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.orders.columns import read_handover_code, read_order_values
from cabriole.orders.errors import create_order_not_found_error
from cabriole.orders.lifecycle import lock_order
from cabriole.orders.models import Order
from cabriole.orders.queries import read_driver, select_orders_with_driver
from cabriole.orders.rules import are_contacts_visible
from cabriole.orders.states import OrderState
from cabriole.tracking.errors import TooManyTrackingLinksError, TrackingLinkEndedError
from cabriole.tracking.models import TrackingLink
from cabriole.tracking.positions import POSITION_COLUMNS, read_position
from cabriole.tracking.schemas import (
    NewTrackingLink,
    SharedOrder,
    TrackingLinkRequest,
    TrackingLinkSummary,
)

TOKEN_BYTE_COUNT = 24
MAX_LINKS_PER_ORDER = 20

SELECT_SHARED_ORDER = (
    select_orders_with_driver(Order, TrackingLink.includes_handover_code, *POSITION_COLUMNS)
    .join(TrackingLink, TrackingLink.order_id == Order.id)
    .where(TrackingLink.token_digest == bindparam("token_digest"))
)


def is_trackable(state: OrderState, ended_at: datetime | None, now: datetime) -> bool:
    return ended_at is None or are_contacts_visible(state, ended_at, now)


async def lock_own_order(session: AsyncSession, customer_id: UUID, order_id: UUID) -> Order:
    order = await lock_order(session, order_id)
    if order.customer_id != customer_id:
        raise create_order_not_found_error(order_id)
    return order


async def create_tracking_link(
    context: Context, customer_id: UUID, order_id: UUID, request: TrackingLinkRequest
) -> NewTrackingLink:
    """Only the token's digest is kept, so each share makes a new link."""
    token = token_urlsafe(TOKEN_BYTE_COUNT)
    async with context.begin_transaction() as session:
        order = await lock_own_order(session, customer_id, order_id)
        if not is_trackable(order.state, order.ended_at, get_current_time()):
            raise TrackingLinkEndedError(f"Order {order_id} can no longer be tracked")
        link_count = await session.scalar(
            select(func.count()).where(TrackingLink.order_id == order_id)
        )
        if (link_count or 0) >= MAX_LINKS_PER_ORDER:
            raise TooManyTrackingLinksError(f"An order has at most {MAX_LINKS_PER_ORDER} links")
        session.add(
            TrackingLink(
                token_digest=digest_token(token),
                order_id=order_id,
                includes_handover_code=request.includes_handover_code,
            )
        )
    return NewTrackingLink(url=f"{context.settings.web_url.rstrip('/')}/track/{token}")


async def list_tracking_links(
    context: Context, customer_id: UUID, order_id: UUID
) -> list[TrackingLinkSummary]:
    async with context.begin_transaction() as session:
        await lock_own_order(session, customer_id, order_id)
        links = await session.scalars(
            select(TrackingLink)
            .where(TrackingLink.order_id == order_id)
            .order_by(TrackingLink.created_at)
        )
        return [TrackingLinkSummary.model_validate(link) for link in links]


async def revoke_tracking_links(context: Context, customer_id: UUID, order_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await lock_own_order(session, customer_id, order_id)
        await session.execute(delete(TrackingLink).where(TrackingLink.order_id == order_id))


async def revoke_handover_links(session: AsyncSession, order_id: UUID) -> None:
    await session.execute(
        delete(TrackingLink).where(
            TrackingLink.order_id == order_id, TrackingLink.includes_handover_code
        )
    )


async def get_shared_order(context: Context, token: str) -> SharedOrder:
    result = await context.database.execute(
        SELECT_SHARED_ORDER, {"token_digest": digest_token(token)}
    )
    row = result.one_or_none()
    now = get_current_time()
    # An empty pickup address marks an order erased with its customer's account.
    if row is None or not row.pickup_address or not is_trackable(row.state, row.ended_at, now):
        raise TrackingLinkEndedError("The tracking link is unknown, revoked or expired")
    is_code_shown = row.includes_handover_code and row.ended_at is None
    return SharedOrder.model_validate(
        {
            **read_order_values(row),
            "driver": read_driver(row),
            "position": read_position(row, now) if row.is_active else None,
            "handover_code": read_handover_code(row) if is_code_shown else None,
        }
    )
