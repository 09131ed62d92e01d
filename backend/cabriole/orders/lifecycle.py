"""State changes and their effects. Each function needs the order locked by `lock_order`."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.cities.models import City
from cabriole.core.clock import get_current_time
from cabriole.core.enums import HandoverMethod
from cabriole.discounts.service import release_discount
from cabriole.notifications.messages import HandoverMessage, NoDriverMessage, OrderCancelledMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.enums import TimelineEventKind
from cabriole.orders.errors import (
    InvalidTransitionError,
    VersionConflictError,
    create_order_not_found_error,
)
from cabriole.orders.models import Order
from cabriole.orders.rules import (
    STATE_BY_STEP_INCIDENT,
    calculate_cancellation_fee,
    calculate_no_driver_time,
)
from cabriole.orders.states import OrderState, Trigger, is_transition_allowed
from cabriole.orders.timeline import (
    add_timeline_event,
    create_snapshot,
    queue_shift_event,
    record_order_change,
)
from cabriole.payments.bills import close_bill
from cabriole.pricing.schemas import PriceLine, PriceLineKind
from cabriole.receipts.schemas import ReceiptDraft


@dataclass(frozen=True)
class Cause:
    trigger: Trigger
    actor_id: UUID | None = None
    reason: str | None = None


TIMER_CAUSE = Cause(Trigger.TIMER)


async def lock_order(session: AsyncSession, order_id: UUID) -> Order:
    order = await session.get(Order, order_id, with_for_update={"key_share": True})
    if order is None or order.state is OrderState.QUOTED:
        raise create_order_not_found_error(order_id)
    return order


def check_version(version: int, expected_version: int | None) -> None:
    if expected_version is not None and expected_version != version:
        raise VersionConflictError(f"version is {version}, not {expected_version}")


def check_transition(order: Order, state: OrderState, trigger: Trigger) -> None:
    if not is_transition_allowed(order.state, state, trigger):
        raise InvalidTransitionError(
            f"{trigger} cannot move an order from {order.state} to {state}"
        )


def clear_offer(session: AsyncSession, order: Order) -> None:
    queue_shift_event(session, order.offered_driver_id)
    order.offered_driver_id = order.offered_at = order.offer_expires_at = None


def clear_incident(order: Order) -> None:
    order.incident_kind = order.incident_note = order.incident_opened_at = None


def transition_order(session: AsyncSession, order: Order, state: OrderState, cause: Cause) -> None:
    """Enter `state`, drop whatever belonged to the previous one, and record the change."""
    check_transition(order, state, cause.trigger)
    order.state = state
    order.no_driver_at = order.accept_by = order.approach_geometry = order.pace_s_per_m = None
    clear_offer(session, order)
    if order.incident_kind in STATE_BY_STEP_INCIDENT:
        clear_incident(order)
    record_order_change(
        session,
        order,
        TimelineEventKind.STATE_CHANGED,
        actor_id=cause.actor_id,
        driver_id=order.driver_id,
        reason=cause.reason,
    )


def record_incident_resolution(session: AsyncSession, order: Order, cause: Cause) -> None:
    record_order_change(
        session,
        order,
        TimelineEventKind.INCIDENT_RESOLVED,
        actor_id=cause.actor_id,
        incident_kind=order.incident_kind,
        reason=cause.reason,
    )


def detach_driver(session: AsyncSession, order: Order, cause: Cause) -> None:
    if order.incident_kind is not None and cause.trigger is Trigger.SUPPORT:
        # Replacing the driver is support's answer to the incident.
        record_incident_resolution(session, order, cause)
        clear_incident(order)
    queue_shift_event(session, order.driver_id)
    order.driver_id = order.arrived_at = None
    order.is_active = False
    order.pickup_code_failure_count = 0


def mark_unanswered(order: Order, driver_id: UUID) -> None:
    other_ids = [other_id for other_id in order.unanswered_driver_ids if other_id != driver_id]
    order.unanswered_driver_ids = [*other_ids, driver_id]


def queue_order(session: AsyncSession, order: Order, cause: Cause) -> None:
    """Enter `requested`. A driver who declined or was removed is not offered the order again."""
    transition_order(session, order, OrderState.REQUESTED, cause)
    if order.driver_id is not None:
        if cause.trigger is Trigger.TIMER:
            mark_unanswered(order, order.driver_id)
        else:
            order.declined_driver_ids = [*order.declined_driver_ids, order.driver_id]
        detach_driver(session, order, cause)
    order.no_driver_at = calculate_no_driver_time(order.dispatch_at, get_current_time())


async def create_receipt_draft(
    session: AsyncSession, order: Order, lines: list[PriceLine]
) -> ReceiptDraft:
    city_name = (await session.scalars(select(City.name).where(City.id == order.city_id))).one()
    return ReceiptDraft(
        order_type=order.type,
        city_name=city_name,
        service_at=order.started_at or get_current_time(),
        lines=lines,
        vat_basis_points=order.rates["vat_basis_points"],
        discount_code=order.discount["code"] if order.discount else None,
    )


async def end_order(
    session: AsyncSession, order: Order, state: OrderState, cause: Cause, lines: list[PriceLine]
) -> None:
    """Enter a final state and hand `lines`, which may be empty, over to be charged."""
    transition_order(session, order, state, cause)
    order.ended_at = get_current_time()
    order.is_active = False
    if state is not OrderState.COMPLETED and order.discount is not None:
        await release_discount(session, order.id)
    draft = await create_receipt_draft(session, order, lines) if lines else None
    await close_bill(session, order.id, draft)


async def complete_order(
    session: AsyncSession,
    order: Order,
    cause: Cause,
    handover_method: HandoverMethod | None,
    receiver_name: str | None = None,
) -> None:
    order.handover_method = handover_method
    order.handover_receiver_name = receiver_name
    lines = [PriceLine.model_validate(line) for line in order.lines]
    await end_order(session, order, OrderState.COMPLETED, cause, lines)
    if handover_method is not None:
        message = HandoverMessage(
            order=create_snapshot(order),
            at=get_current_time(),
            method=handover_method,
            receiver_name=receiver_name,
        )
        await notify_user(session, order.customer_id, message)


async def cancel_order(
    session: AsyncSession, order: Order, cause: Cause, *, is_fee_waived: bool
) -> None:
    fee_cents = calculate_cancellation_fee(
        order.state, order.incident_kind, order.rates["base_cents"], order.total_cents
    )
    if is_fee_waived and fee_cents:
        fee_cents = 0
        add_timeline_event(
            session,
            order,
            TimelineEventKind.FEE_WAIVED,
            actor_id=cause.actor_id,
            reason=cause.reason,
        )
    order.cancel_reason = cause.reason
    order.cancellation_fee_cents = fee_cents
    clear_incident(order)
    fee_line = PriceLine(kind=PriceLineKind.CANCELLATION_FEE, amount_cents=fee_cents)
    await end_order(session, order, OrderState.CANCELLED, cause, [fee_line] if fee_cents else [])
    message = OrderCancelledMessage(
        order=create_snapshot(order), reason=cause.reason or "", fee_cents=fee_cents
    )
    await notify_user(session, order.customer_id, message)


async def expire_order(session: AsyncSession, order: Order) -> None:
    await end_order(session, order, OrderState.NO_DRIVER, TIMER_CAUSE, [])
    await notify_user(session, order.customer_id, NoDriverMessage(order=create_snapshot(order)))
