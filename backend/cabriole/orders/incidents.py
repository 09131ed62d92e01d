from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.enums import OrderType
from cabriole.orders.enums import IncidentKind, TimelineEventKind
from cabriole.orders.errors import AbsenceTooEarlyError, IncidentNotAllowedError
from cabriole.orders.lifecycle import (
    Cause,
    cancel_order,
    clear_incident,
    record_incident_resolution,
)
from cabriole.orders.models import Order, TimelineEvent
from cabriole.orders.rules import STATE_BY_STEP_INCIDENT, calculate_absence_time
from cabriole.orders.schemas import IncidentReport
from cabriole.orders.states import STATES_WITH_DRIVER, OrderState
from cabriole.orders.timeline import record_order_change


def is_awaiting_support(order: Order) -> bool:
    """Tell whether a child could not be handed over, which only support may then complete."""
    return order.type is OrderType.CHILD and order.incident_kind is IncidentKind.HANDOVER_FAILED


def check_report(order: Order, kind: IncidentKind, now: datetime) -> None:
    required_state = STATE_BY_STEP_INCIDENT.get(kind, order.state)
    if order.state not in STATES_WITH_DRIVER or order.state is not required_state:
        raise IncidentNotAllowedError(f"{kind} cannot be reported in state {order.state}")
    if kind is IncidentKind.CUSTOMER_ABSENT and order.arrived_at is not None:
        absence_time = calculate_absence_time(order.arrived_at, order.scheduled_at)
        if now < absence_time:
            raise AbsenceTooEarlyError(f"{kind} can be reported from {absence_time}")


def open_incident(
    session: AsyncSession, order: Order, report: IncidentReport, actor_id: UUID | None
) -> None:
    """A new report replaces the open one; the timeline keeps both."""
    if (order.incident_kind, order.incident_note) == (report.kind, report.note):
        return
    now = get_current_time()
    check_report(order, report.kind, now)
    if not is_awaiting_support(order):
        order.incident_kind = report.kind
        order.incident_note = report.note
        order.incident_opened_at = now
    record_order_change(
        session,
        order,
        TimelineEventKind.INCIDENT_OPENED,
        actor_id=actor_id,
        incident_kind=report.kind,
        reason=report.note,
    )


async def restore_unresolved_incident(session: AsyncSession, order: Order) -> None:
    """Reopen the report, such as an accident, that a step's incident had displaced."""
    if order.incident_kind is not None or order.state is OrderState.CANCELLED:
        return
    event = await session.scalar(
        select(TimelineEvent)
        .where(
            TimelineEvent.order_id == order.id,
            TimelineEvent.incident_kind.not_in(STATE_BY_STEP_INCIDENT),
        )
        .order_by(TimelineEvent.id.desc())
        .limit(1)
    )
    if event is not None and event.kind is TimelineEventKind.INCIDENT_OPENED:
        order.incident_kind = event.incident_kind
        order.incident_note = event.reason
        order.incident_opened_at = event.at


async def resolve_incident(
    session: AsyncSession, order: Order, cause: Cause, *, is_cancelled: bool, is_fee_waived: bool
) -> None:
    if order.incident_kind is None:
        raise IncidentNotAllowedError(f"Order {order.id} has no open incident")
    record_incident_resolution(session, order, cause)
    if is_cancelled:
        await cancel_order(session, order, cause, is_fee_waived=is_fee_waived)
    else:
        clear_incident(order)
        await restore_unresolved_incident(session, order)
