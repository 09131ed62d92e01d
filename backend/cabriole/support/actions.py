from uuid import UUID

from cabriole.core.context import Context
from cabriole.orders import assignments, incidents
from cabriole.orders.lifecycle import Cause, check_version, lock_order
from cabriole.orders.states import STATES_WITH_DRIVER, Trigger
from cabriole.support.schemas import Assignment, IncidentOutcome, IncidentResolution


async def assign_driver(
    context: Context, operator_id: UUID, order_id: UUID, assignment: Assignment
) -> None:
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        if order.driver_id == assignment.driver_id and order.state in STATES_WITH_DRIVER:
            return
        check_version(order.version, assignment.version)
        cause = Cause(Trigger.SUPPORT, operator_id)
        await assignments.assign_driver(session, order, assignment.driver_id, cause)


async def resolve_incident(
    context: Context, operator_id: UUID, order_id: UUID, resolution: IncidentResolution
) -> None:
    async with context.begin_transaction() as session:
        order = await lock_order(session, order_id)
        check_version(order.version, resolution.version)
        await incidents.resolve_incident(
            session,
            order,
            Cause(Trigger.INCIDENT, operator_id, resolution.reason),
            is_cancelled=resolution.outcome is IncidentOutcome.CANCEL,
            is_fee_waived=resolution.waive_fee,
        )
