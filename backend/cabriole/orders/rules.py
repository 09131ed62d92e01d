"""Pure order rules that both the writing and the reading side need."""

from datetime import datetime, timedelta

from cabriole.core.enums import OrderType
from cabriole.orders.enums import CodeKind, IncidentKind
from cabriole.orders.states import STATES_WITH_DRIVER, OrderState

DISPATCH_LEAD_TIME = timedelta(minutes=30)
NO_DRIVER_TIMEOUT = timedelta(minutes=10)
ACCEPT_TIMEOUT = timedelta(minutes=3)
ABSENCE_DELAY = timedelta(minutes=5)
CONTACT_RETENTION = timedelta(hours=1)
MAX_CODE_ATTEMPTS = 5
# These incidents describe one state and end with it. The others wait for support.
STATE_BY_STEP_INCIDENT = {
    IncidentKind.CUSTOMER_ABSENT: OrderState.ARRIVED,
    IncidentKind.HANDOVER_FAILED: OrderState.IN_PROGRESS,
}
HANDOVER_TYPES = frozenset({OrderType.CHILD, OrderType.DELIVERY})


def calculate_dispatch_time(scheduled_at: datetime | None, now: datetime) -> datetime:
    return now if scheduled_at is None else max(now, scheduled_at - DISPATCH_LEAD_TIME)


def calculate_no_driver_time(dispatch_at: datetime, now: datetime) -> datetime:
    return max(now, dispatch_at) + NO_DRIVER_TIMEOUT


def calculate_absence_time(arrived_at: datetime, scheduled_at: datetime | None) -> datetime:
    """A driver who is early for a scheduled order starts waiting at the scheduled time."""
    return max(arrived_at, scheduled_at or arrived_at) + ABSENCE_DELAY


def calculate_cancellation_fee(
    state: OrderState, incident_kind: IncidentKind | None, base_cents: int, total_cents: int
) -> int:
    if incident_kind is None:
        is_charged = state is OrderState.DRIVER_EN_ROUTE
    else:
        is_charged = incident_kind is IncidentKind.CUSTOMER_ABSENT
    return min(base_cents, total_cents) if is_charged else 0


def get_required_code(order_type: OrderType, state: OrderState) -> CodeKind | None:
    """Return the code that the driver must enter to leave `state` for the next step."""
    # A Pickup order's sender has no code, so the customer gives it on delivery.
    pickup_code_state = (
        OrderState.IN_PROGRESS if order_type is OrderType.PICKUP else OrderState.ARRIVED
    )
    if state is pickup_code_state:
        return CodeKind.PICKUP
    if state is OrderState.IN_PROGRESS and order_type in HANDOVER_TYPES:
        return CodeKind.HANDOVER
    return None


def are_contacts_visible(state: OrderState, ended_at: datetime | None, now: datetime) -> bool:
    """Tell whether the customer and the driver may see each other's details."""
    if state is OrderState.COMPLETED and ended_at is not None:
        return now < ended_at + CONTACT_RETENTION
    return state in STATES_WITH_DRIVER
