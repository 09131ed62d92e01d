from secrets import compare_digest

from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.enums import OrderType
from cabriole.core.errors import ApiError, FieldErrorCode, InvalidInputError
from cabriole.orders.enums import CodeKind, IncidentKind, TimelineEventKind
from cabriole.orders.errors import OrderCodeIncorrectError, OrderCodeLockedError
from cabriole.orders.incidents import open_incident
from cabriole.orders.models import Order
from cabriole.orders.rules import MAX_CODE_ATTEMPTS
from cabriole.orders.schemas import IncidentReport, StateChange
from cabriole.orders.timeline import record_order_change


def verify_code(
    session: AsyncSession, order: Order, kind: CodeKind, change: StateChange
) -> ApiError | None:
    """Return the refusal instead of raising it, so that the failed attempt is committed."""
    if kind is CodeKind.PICKUP:
        entered_code, expected_code = change.pickup_code, order.pickup_code
        failure_count = order.pickup_code_failure_count
    else:
        entered_code, expected_code = change.handover_code, order.handover_code
        failure_count = order.handover_code_failure_count
    field_name = f"{kind}Code"
    locked_error = OrderCodeLockedError(f"{field_name} locked after {MAX_CODE_ATTEMPTS} attempts")

    if failure_count >= MAX_CODE_ATTEMPTS:
        return locked_error
    if entered_code is None:
        return InvalidInputError(f"{field_name} is required", {field_name: FieldErrorCode.REQUIRED})
    if compare_digest(entered_code, expected_code):
        return None

    if kind is CodeKind.PICKUP:
        order.pickup_code_failure_count += 1
    else:
        order.handover_code_failure_count += 1
    if failure_count + 1 < MAX_CODE_ATTEMPTS:
        return OrderCodeIncorrectError(
            f"{field_name} is incorrect", {field_name: FieldErrorCode.INCORRECT}
        )

    record_order_change(session, order, TimelineEventKind.CODE_LOCKED, actor_id=order.driver_id)
    if kind is CodeKind.HANDOVER and order.type is OrderType.CHILD:
        open_incident(session, order, IncidentReport(kind=IncidentKind.HANDOVER_FAILED), None)
    return locked_error
