"""An operator's change to an order's trip, repriced and authorized before it is saved."""

from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.cities.service import get_city_area
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import ApiError, FieldErrorCode
from cabriole.notifications.messages import OrderChangedMessage
from cabriole.notifications.service import notify_user
from cabriole.orders.columns import OrderRow, flatten_priced_trip, read_order_values
from cabriole.orders.enums import AuthorizationStatus, TimelineEventKind
from cabriole.orders.lifecycle import check_version, clear_offer, lock_order
from cabriole.orders.models import Order
from cabriole.orders.queries import get_order_row
from cabriole.orders.references import generate_order_code
from cabriole.orders.rules import calculate_dispatch_time, calculate_no_driver_time
from cabriole.orders.states import OrderState
from cabriole.orders.timeline import create_snapshot, record_order_change
from cabriole.payments.bills import abandon_authorization, adopt_authorization, authorize_bill
from cabriole.pricing.schemas import DiscountTerms, TariffRates
from cabriole.quotes.schemas import PricedTrip, Trip, TripRoute
from cabriole.quotes.service import (
    create_outside_area_error,
    get_trip_route,
    price_trip,
)
from cabriole.quotes.validation import validate_trip
from cabriole.support.errors import OrderNotEditableError, PriceChangedError
from cabriole.support.schemas import EditPreview, OrderEdit
from cabriole.tracking.links import revoke_handover_links

LOCKED_FIELDS_BY_STATE: dict[OrderState, list[str]] = {
    OrderState.REQUESTED: [],
    OrderState.ASSIGNED: [],
    OrderState.DRIVER_EN_ROUTE: ["scheduledAt"],
    OrderState.ARRIVED: ["scheduledAt", "pickup"],
    OrderState.IN_PROGRESS: ["scheduledAt", "pickup", "type"],
}
ROUTE_FIELDS = frozenset({"pickup", "dropoff", "tourMinutes"})
RECEIVER_FIELDS = frozenset({"meetContactPhone", "recipientPhone"})
AREA_FIELDS = frozenset({"pickup", "dropoff", "type"})


@dataclass(frozen=True)
class Revision:
    priced_trip: PricedTrip
    changed_fields: list[str]


def list_locked_fields(state: OrderState) -> list[str]:
    return LOCKED_FIELDS_BY_STATE.get(state, [to_camel(name) for name in Trip.model_fields])


async def get_editable_order(context: Context, order_id: UUID) -> OrderRow:
    order = await get_order_row(context, order_id)
    if order.ended_at is not None:
        raise OrderNotEditableError(f"An order in state {order.state} cannot be edited")
    return order


async def revise_trip(context: Context, order: OrderRow, new_trip: Trip) -> Revision:
    """Reprice only what changed: the order keeps its tariff, route and discount otherwise."""
    old_trip = Trip.model_validate(read_order_values(order))
    is_rescheduled = new_trip.scheduled_at != old_trip.scheduled_at
    trip = validate_trip(new_trip, get_current_time(), is_schedule_checked=is_rescheduled)
    changed_fields = [to_camel(name) for name, value in trip if value != getattr(old_trip, name)]
    if locked_fields := [
        name for name in list_locked_fields(order.state) if name in changed_fields
    ]:
        raise OrderNotEditableError(
            f"{', '.join(locked_fields)} cannot change in state {order.state}",
            dict.fromkeys(locked_fields, FieldErrorCode.INVALID),
        )

    rates = TariffRates.model_validate(order.rates)
    if AREA_FIELDS.intersection(changed_fields):
        area = await get_city_area(context, order.city_id, trip.type)
        for name, place in (("pickup", trip.pickup), ("dropoff", trip.dropoff)):
            if name in changed_fields and place and not area.contains_point(place.coordinates):
                raise create_outside_area_error(name)
        if "type" in changed_fields:
            rates = area.rates
    if ROUTE_FIELDS.intersection(changed_fields):
        route = await get_trip_route(context, trip)
    else:
        route = TripRoute.model_validate(order)
    discount = DiscountTerms.model_validate(order.discount) if order.discount else None
    return Revision(price_trip(trip, route, rates, discount), changed_fields)


async def preview_edit(context: Context, order_id: UUID, trip: Trip) -> EditPreview:
    revision = await revise_trip(context, await get_editable_order(context, order_id), trip)
    return EditPreview(**dict(revision.priced_trip.route), **dict(revision.priced_trip.price))


def reschedule_order(order: Order) -> None:
    now = get_current_time()
    order.service_at = order.scheduled_at or now
    order.dispatch_at = calculate_dispatch_time(order.scheduled_at, now)
    if order.state is OrderState.REQUESTED:
        order.no_driver_at = calculate_no_driver_time(order.dispatch_at, now)
    if order.dispatch_at > now:
        order.is_active = False
        order.accept_by = None
        order.authorization_status = AuthorizationStatus.UNVERIFIED


async def apply_revision(
    session: AsyncSession, order: Order, revision: Revision, operator_id: UUID
) -> None:
    for name, value in flatten_priced_trip(revision.priced_trip).items():
        setattr(order, name, value)
    if "scheduledAt" in revision.changed_fields:
        reschedule_order(order)
    if ROUTE_FIELDS.intersection(revision.changed_fields):
        order.approach_geometry = order.pace_s_per_m = None
    if RECEIVER_FIELDS.intersection(revision.changed_fields):
        # The previous receiver may know the code, or hold a link that shows it.
        order.handover_code = generate_order_code()
        order.handover_code_failure_count = 0
        await revoke_handover_links(session, order.id)
    # The driver who holds an offer was shown the previous trip.
    clear_offer(session, order)
    record_order_change(
        session,
        order,
        TimelineEventKind.EDITED,
        actor_id=operator_id,
        changed_fields=revision.changed_fields,
    )
    await notify_user(session, order.customer_id, OrderChangedMessage(order=create_snapshot(order)))


async def edit_order(context: Context, operator_id: UUID, order_id: UUID, edit: OrderEdit) -> None:
    snapshot = await get_editable_order(context, order_id)
    check_version(snapshot.version, edit.version)
    revision = await revise_trip(context, snapshot, edit.trip)
    total_cents = revision.priced_trip.price.total_cents
    if total_cents != edit.expected_total_cents:
        raise PriceChangedError(f"The total is {total_cents}, not {edit.expected_total_cents}")
    if not revision.changed_fields:
        return

    is_raised = total_cents > snapshot.total_cents
    payment_id = await authorize_bill(context, order_id, total_cents) if is_raised else None
    try:
        async with context.begin_transaction() as session:
            order = await lock_order(session, order_id)
            check_version(order.version, edit.version)
            if is_raised:
                await adopt_authorization(session, order_id, payment_id)
            if order.authorization_status is AuthorizationStatus.DECLINED:
                # The card may accept the new total, so the renewal job checks again.
                order.authorization_status = AuthorizationStatus.UNVERIFIED
            await apply_revision(session, order, revision, operator_id)
    except ApiError:
        if payment_id is not None:
            await abandon_authorization(context, payment_id)
        raise
