"""The steps that a driver or an operator asks for on an order."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.coordinates import Coordinates
from cabriole.auth.dependencies import Principal
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import STAFF_ROLES, HandoverMethod, OrderType, Role
from cabriole.core.errors import ApiError, FieldErrorCode, ForbiddenError, InvalidInputError
from cabriole.orders.codes import verify_code
from cabriole.orders.enums import CodeKind
from cabriole.orders.errors import (
    InvalidTransitionError,
    OrderNotDueError,
    SupportRequiredError,
    create_order_not_found_error,
)
from cabriole.orders.estimates import calculate_pace
from cabriole.orders.incidents import (
    is_awaiting_support,
    open_incident,
    restore_unresolved_incident,
)
from cabriole.orders.lifecycle import (
    Cause,
    cancel_order,
    check_transition,
    check_version,
    complete_order,
    lock_order,
    queue_order,
    transition_order,
)
from cabriole.orders.models import Order
from cabriole.orders.rules import HANDOVER_TYPES, get_required_code
from cabriole.orders.schemas import IncidentReport, OrderStatus, StateChange
from cabriole.orders.states import OrderState, Trigger
from cabriole.orders.timeline import get_last_actor_id


def reject_customer(user: Principal) -> None:
    if user.role is Role.CUSTOMER:
        raise ForbiddenError("Only the order's driver or support may change an order")


def start_order(session: AsyncSession, order: Order, cause: Cause) -> None:
    transition_order(session, order, OrderState.IN_PROGRESS, cause)
    order.started_at = get_current_time()
    if order.dropoff_lat is not None and order.dropoff_lon is not None:
        dropoff = Coordinates(order.dropoff_lat, order.dropoff_lon)
        order.pace_s_per_m = calculate_pace(order.pickup_coordinates, dropoff, order.duration_s)


async def complete_as_driver(
    session: AsyncSession, order: Order, change: StateChange, cause: Cause
) -> ApiError | None:
    if is_awaiting_support(order):
        raise SupportRequiredError("Only support may complete a child escort without its code")
    if order.type is OrderType.DELIVERY and change.receiver_name and not change.handover_code:
        await complete_order(
            session, order, cause, HandoverMethod.RECEIVER_NAME, change.receiver_name
        )
        return None
    code_kind = get_required_code(order.type, order.state)
    if code_kind is not None and (refusal := verify_code(session, order, code_kind, change)):
        return refusal
    method = HandoverMethod.CODE if code_kind is CodeKind.HANDOVER else None
    await complete_order(session, order, cause, method)
    return None


async def apply_driver_step(
    session: AsyncSession, order: Order, change: StateChange, driver_id: UUID
) -> ApiError | None:
    """Return a code's refusal for the caller to raise once the attempt is committed."""
    cause = Cause(Trigger.DRIVER, driver_id, change.reason)
    check_transition(order, change.state, cause.trigger)
    match change.state:
        case OrderState.REQUESTED:
            queue_order(session, order, cause)
        case OrderState.DRIVER_EN_ROUTE:
            if not order.is_active:
                raise OrderNotDueError(f"The order can be accepted from {order.dispatch_at}")
            transition_order(session, order, change.state, cause)
        case OrderState.ARRIVED:
            transition_order(session, order, change.state, cause)
            order.arrived_at = get_current_time()
        case OrderState.IN_PROGRESS:
            code_kind = get_required_code(order.type, order.state)
            if code_kind and (refusal := verify_code(session, order, code_kind, change)):
                return refusal
            start_order(session, order, cause)
        case OrderState.COMPLETED:
            return await complete_as_driver(session, order, change, cause)
    return None


async def apply_support_step(
    session: AsyncSession, order: Order, change: StateChange, operator_id: UUID
) -> None:
    cause = Cause(Trigger.SUPPORT, operator_id, change.reason)
    check_version(order.version, change.version)
    check_transition(order, change.state, cause.trigger)
    if change.state is OrderState.ASSIGNED:
        raise InvalidTransitionError("Assigning needs a driverId; use the assign route")
    if change.reason is None and change.state is not OrderState.REQUESTED:
        raise InvalidInputError("reason is required", {"reason": FieldErrorCode.REQUIRED})
    match change.state:
        case OrderState.REQUESTED:
            queue_order(session, order, cause)
        case OrderState.IN_PROGRESS:
            start_order(session, order, cause)
        case OrderState.COMPLETED:
            method = HandoverMethod.SUPPORT if order.type in HANDOVER_TYPES else None
            await complete_order(session, order, cause, method)
        case OrderState.CANCELLED:
            await cancel_order(session, order, cause, is_fee_waived=change.waive_fee)


async def change_order_state(
    context: Context, user: Principal, order_id: UUID, change: StateChange
) -> OrderStatus:
    """Repeating the step just made succeeds and changes nothing."""
    reject_customer(user)
    refusal = None
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        is_repeated = order.state is change.state
        had_incident = order.incident_kind is not None
        if user.role in STAFF_ROLES:
            if not is_repeated:
                await apply_support_step(session, order, change, user.id)
            elif await get_last_actor_id(session, order) != user.id:
                # Someone else made this step, perhaps on other terms, such as with the fee.
                check_version(order.version, change.version)
        elif order.driver_id == user.id:
            if not is_repeated:
                refusal = await apply_driver_step(session, order, change, user.id)
        elif change.state is OrderState.REQUESTED and user.id in order.declined_driver_ids:
            # A repeated decline: the order may have moved on, which this driver must not learn.
            return OrderStatus(id=order.id, state=change.state, version=0)
        else:
            raise create_order_not_found_error(order_id)
        if had_incident:
            await restore_unresolved_incident(session, order)
    if refusal is not None:
        raise refusal
    return OrderStatus.model_validate(order)


async def report_incident(
    context: Context, user: Principal, order_id: UUID, report: IncidentReport
) -> OrderStatus:
    reject_customer(user)
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        if user.role is Role.DRIVER and order.driver_id != user.id:
            raise create_order_not_found_error(order_id)
        open_incident(session, order, report, user.id)
    return OrderStatus.model_validate(order)
