"""Turning a quote into an order: claim it, authorize the card, then request a driver.

The claim is a lease on the `quoted` order. It makes simultaneous confirmations of one quote
share one authorization, without a row lock being held while the gateway answers.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.checkout.errors import ConfirmationInProgressError
from cabriole.cities.models import City
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import ApiError, NotFoundError
from cabriole.customers.models import Customer
from cabriole.discounts.service import redeem_discount, release_discount
from cabriole.notifications.messages import OrderConfirmedMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.columns import OrderRow, flatten_priced_trip
from cabriole.orders.enums import AuthorizationStatus
from cabriole.orders.lifecycle import Cause, queue_order
from cabriole.orders.models import Order
from cabriole.orders.references import generate_order_code, generate_reference
from cabriole.orders.rules import calculate_dispatch_time
from cabriole.orders.states import OrderState, Trigger
from cabriole.orders.timeline import create_snapshot
from cabriole.payments.bills import adopt_authorization, authorize_bill, open_bill
from cabriole.payments.errors import CardRequiredError
from cabriole.payments.leases import LEASE_DURATION
from cabriole.quotes.errors import QuoteExpiredError
from cabriole.quotes.models import StoredQuote
from cabriole.quotes.schemas import PricedTrip
from cabriole.quotes.service import create_outside_area_error

CLAIM_RETRY_INTERVAL_S = 0.1
CLAIM_ATTEMPT_COUNT = 100

# The shared lock on the customer keeps account deletion out until the order is visible.
SELECT_QUOTE = (
    select(
        StoredQuote.id,
        StoredQuote.customer_id,
        StoredQuote.city_id,
        StoredQuote.trip,
        StoredQuote.expires_at,
        Customer.payment_token.is_not(None).label("has_card"),
        City.active.label("is_city_active"),
        Order.id.label("order_id"),
        Order.confirmed_at,
        Order.locked_until,
    )
    .join(Customer, Customer.id == StoredQuote.customer_id)
    .join(City, City.id == StoredQuote.city_id)
    .outerjoin(Order, Order.quote_id == StoredQuote.id)
    .where(
        StoredQuote.id == bindparam("quote_id"), StoredQuote.customer_id == bindparam("customer_id")
    )
    .with_for_update(of=Customer, read=True)
)
INSERT_ORDER = insert(Order).on_conflict_do_nothing().returning(Order.id)
LOCK_CLAIMED_ORDER = (
    select(Order)
    .where(Order.id == bindparam("order_id"), Order.locked_until == bindparam("locked_until"))
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class Claim:
    order_id: UUID
    total_cents: int
    locked_until: datetime


def check_quote(quote: OrderRow, now: datetime) -> None:
    if quote.expires_at < now:
        raise QuoteExpiredError(f"Quote {quote.id} expired at {quote.expires_at}")
    if not quote.is_city_active:
        raise create_outside_area_error("pickup")
    if not quote.has_card:
        raise CardRequiredError("The customer has no saved card")


async def insert_order(
    session: AsyncSession, quote: OrderRow, priced_trip: PricedTrip, now: datetime
) -> UUID | None:
    """Return None when a simultaneous confirmation, or another order's reference, conflicts."""
    order_id = uuid4()
    order_reference = generate_reference()
    connection = await session.connection()
    result = await connection.execute(
        INSERT_ORDER,
        {
            **flatten_priced_trip(priced_trip),
            "id": order_id,
            "order_reference": order_reference,
            "quote_id": quote.id,
            "customer_id": quote.customer_id,
            "city_id": quote.city_id,
            "state": OrderState.QUOTED,
            "pickup_code": generate_order_code(),
            "handover_code": generate_order_code(),
            "dispatch_at": now,
            "service_at": now,
            "locked_until": now + LEASE_DURATION,
        },
    )
    if result.first() is None:
        return None
    await open_bill(
        session, order_id=order_id, order_reference=order_reference, customer_id=quote.customer_id
    )
    return order_id


async def reclaim_order(session: AsyncSession, order_id: UUID, now: datetime) -> UUID | None:
    return await session.scalar(
        update(Order)
        .where(
            Order.id == order_id,
            Order.confirmed_at.is_(None),
            or_(Order.locked_until.is_(None), Order.locked_until < now),
        )
        .values(locked_until=now + LEASE_DURATION)
        .returning(Order.id)
    )


async def claim_order(session: AsyncSession, quote: OrderRow) -> Claim | None:
    """Return None while another request holds the lease."""
    now = get_current_time()
    if quote.locked_until is not None and quote.locked_until >= now:
        return None
    check_quote(quote, now)
    priced_trip = PricedTrip.model_validate(quote.trip)
    if quote.order_id is None:
        order_id = await insert_order(session, quote, priced_trip, now)
    else:
        order_id = await reclaim_order(session, quote.order_id, now)
    if order_id is None:
        return None
    if priced_trip.discount is not None:
        await redeem_discount(session, priced_trip.discount.code, quote.customer_id, order_id)
    return Claim(order_id, priced_trip.price.total_cents, now + LEASE_DURATION)


async def lock_claimed_order(session: AsyncSession, claim: Claim) -> Order | None:
    return await session.scalar(
        LOCK_CLAIMED_ORDER, {"order_id": claim.order_id, "locked_until": claim.locked_until}
    )


async def release_claim(session: AsyncSession, order: Order) -> None:
    order.locked_until = None
    await release_discount(session, order.id)


async def request_driver(session: AsyncSession, order: Order) -> None:
    now = get_current_time()
    order.locked_until = None
    order.confirmed_at = now
    order.service_at = order.scheduled_at or now
    order.dispatch_at = calculate_dispatch_time(order.scheduled_at, now)
    if order.dispatch_at > now:
        order.authorization_status = AuthorizationStatus.UNVERIFIED
    queue_order(session, order, Cause(Trigger.CUSTOMER, order.customer_id))
    await notify_user(
        session, order.customer_id, OrderConfirmedMessage(order=create_snapshot(order))
    )


async def authorize_order(context: Context, claim: Claim) -> None:
    try:
        payment_id = await authorize_bill(context, claim.order_id, claim.total_cents)
        async with context.begin_transaction() as session:
            order = await lock_claimed_order(session, claim)
            if order is None:
                raise ConfirmationInProgressError(f"The lease on order {claim.order_id} expired")
            await adopt_authorization(session, order.id, payment_id)
            await request_driver(session, order)
    except ApiError:
        async with context.begin_transaction() as session:
            if order := await lock_claimed_order(session, claim):
                await release_claim(session, order)
        raise


async def get_confirmed_order_id(session: AsyncSession, customer_id: UUID, quote_id: UUID) -> UUID:
    """The order outlives its quote, so it is looked up by itself."""
    order_id = await session.scalar(
        select(Order.id).where(
            Order.quote_id == quote_id,
            Order.customer_id == customer_id,
            Order.confirmed_at.is_not(None),
        )
    )
    if order_id is None:
        raise NotFoundError(f"Quote {quote_id} does not exist")
    return order_id


async def confirm_order(context: Context, customer_id: UUID, quote_id: UUID) -> UUID:
    """Return the id of the quote's one order, creating it on the first call."""
    for _ in range(CLAIM_ATTEMPT_COUNT):
        async with context.begin_transaction() as session:
            result = await session.execute(
                SELECT_QUOTE, {"quote_id": quote_id, "customer_id": customer_id}
            )
            quote = result.one_or_none()
            if quote is None or quote.confirmed_at is not None:
                return await get_confirmed_order_id(session, customer_id, quote_id)
            claim = await claim_order(session, quote)
        if claim is not None:
            await authorize_order(context, claim)
            return claim.order_id
        await asyncio.sleep(CLAIM_RETRY_INTERVAL_S)
    raise ConfirmationInProgressError(f"Another request is confirming quote {quote_id}")
