from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.enums import OrderType
from cabriole.orders.enums import IncidentKind, TimelineEventKind
from cabriole.orders.errors import AbsenceTooEarlyError, IncidentNotAllowedError
from cabriole.orders.lifecycle import Cause, cancel_order, clear_incident
from cabriole.orders.models import Order
from cabriole.orders.rules import ABSENCE_DELAY
from cabriole.orders.schemas import IncidentReport
from cabriole.orders.states import STATES_WITH_DRIVER, OrderState
from cabriole.orders.timeline import record_order_change

STATES_BY_STEP_INCIDENT = {
    IncidentKind.CUSTOMER_ABSENT: {OrderState.ARRIVED},
    IncidentKind.HANDOVER_FAILED: {OrderState.IN_PROGRESS},
}


def is_awaiting_support(order: Order) -> bool:
    """Tell whether a child could not be handed over, which only support may then complete."""
    return order.type is OrderType.CHILD and order.incident_kind is IncidentKind.HANDOVER_FAILED


def open_incident(
    session: AsyncSession, order: Order, report: IncidentReport, actor_id: UUID | None
) -> None:
    """A new report replaces the open one; the timeline keeps both."""
    if (order.incident_kind, order.incident_note) == (report.kind, report.note):
        return
    if order.state not in STATES_BY_STEP_INCIDENT.get(report.kind, STATES_WITH_DRIVER):
        raise IncidentNotAllowedError(f"{report.kind} cannot be reported in state {order.state}")
    now = get_current_time()
    is_absence = report.kind is IncidentKind.CUSTOMER_ABSENT
    if is_absence and order.arrived_at is not None and now < order.arrived_at + ABSENCE_DELAY:
        raise AbsenceTooEarlyError(f"{report.kind} needs {ABSENCE_DELAY} since arrivedAt")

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


async def resolve_incident(
    session: AsyncSession, order: Order, cause: Cause, *, is_cancelled: bool, is_fee_waived: bool
) -> None:
    if order.incident_kind is None:
        raise IncidentNotAllowedError(f"Order {order.id} has no open incident")
    record_order_change(
        session,
        order,
        TimelineEventKind.INCIDENT_RESOLVED,
        actor_id=cause.actor_id,
        incident_kind=order.incident_kind,
        reason=cause.reason,
    )
    if is_cancelled:
        await cancel_order(session, order, cause, is_fee_waived=is_fee_waived)
    else:
        clear_incident(order)
