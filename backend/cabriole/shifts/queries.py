"""A driver's view of their shift and orders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Date, and_, bindparam, cast, func, select

from cabriole.adapters.coordinates import Coordinates
from cabriole.core.clock import (
    PARIS_TIME_ZONE,
    get_current_time,
    get_paris_date,
    get_paris_midnight,
    list_recent_days,
)
from cabriole.core.context import Context
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.core.schemas import Page
from cabriole.drivers.models import Driver
from cabriole.orders.columns import OrderRow, read_incident, read_order_values, read_required_code
from cabriole.orders.estimates import estimate_travel_time
from cabriole.orders.models import IS_OPEN, Order
from cabriole.orders.rules import are_contacts_visible, calculate_absence_time
from cabriole.orders.states import OrderState
from cabriole.shifts.schemas import DayFigures, DriverOrder, Offer, Ping, Shift
from cabriole.users.models import User

IS_OWN_ORDER = Order.driver_id == bindparam("driver_id")
SELECT_ORDERS = select(
    Order, User.first_name.label("customer_first_name"), User.phone.label("customer_phone")
).join(User, User.id == Order.customer_id)
IS_OFFERED = and_(
    Order.offered_driver_id == bindparam("driver_id"), Order.offer_expires_at > bindparam("now")
)
# One snapshot, so an offer that is being accepted appears either as the offer or as an order.
SELECT_OFFER_AND_OPEN_ORDERS = SELECT_ORDERS.where(IS_OFFERED | (IS_OWN_ORDER & IS_OPEN)).order_by(
    Order.service_at
)
SELECT_DAY_FIGURES = (
    select(
        cast(func.timezone(PARIS_TIME_ZONE.key, Order.ended_at), Date).label("date"),
        func.count().label("order_count"),
        func.sum(Order.distance_m).label("distance_m"),
        func.sum(Order.total_cents).label("revenue_cents"),
    )
    .where(IS_OWN_ORDER, Order.state == OrderState.COMPLETED, Order.ended_at >= bindparam("since"))
    .group_by("date")
)
DAY_FIGURES = SELECT_DAY_FIGURES.subquery()
SELECT_DRIVER_WITH_FIGURES = (
    select(Driver, DAY_FIGURES)
    .outerjoin(DAY_FIGURES, DAY_FIGURES.c.date == bindparam("today"))
    .where(Driver.id == bindparam("driver_id"))
)


def read_driver_order(row: OrderRow, now: datetime) -> DriverOrder:
    values = read_order_values(row)
    is_waiting = row.state is OrderState.ARRIVED
    return DriverOrder.model_validate(
        {
            **values,
            "contacts": values if are_contacts_visible(row.state, row.ended_at, now) else None,
            "required_code": read_required_code(row),
            "absence_reportable_at": (
                calculate_absence_time(row.arrived_at, row.scheduled_at) if is_waiting else None
            ),
            "incident": read_incident(row),
        }
    )


def read_offer(row: OrderRow, position: Ping | None) -> Offer:
    pickup = Coordinates(row.pickup_lat, row.pickup_lon)
    return Offer.model_validate(
        {
            **read_order_values(row),
            "order_id": row.id,
            "expires_at": row.offer_expires_at,
            "approach_s": estimate_travel_time(position.coordinates, pickup) if position else None,
        }
    )


async def list_day_figures(context: Context, driver_id: UUID, day_count: int) -> list[DayFigures]:
    """Return the last `day_count` days, today last."""
    days = list_recent_days(day_count)
    result = await context.database.execute(
        SELECT_DAY_FIGURES, {"driver_id": driver_id, "since": get_paris_midnight(days[0])}
    )
    figures_by_day = {row.date: DayFigures.model_validate(row) for row in result}
    return [figures_by_day.get(day, DayFigures(date=day)) for day in days]


async def get_shift(context: Context, driver_id: UUID) -> Shift:
    now = get_current_time()
    today = get_paris_date(now)
    result = await context.database.execute(
        SELECT_DRIVER_WITH_FIGURES,
        {"driver_id": driver_id, "today": today, "since": get_paris_midnight(today)},
    )
    driver = result.one()
    result = await context.database.execute(
        SELECT_OFFER_AND_OPEN_ORDERS, {"driver_id": driver_id, "now": now}
    )
    rows = result.all()

    offer_row = next((row for row in rows if row.driver_id != driver_id), None)
    orders = [read_driver_order(row, now) for row in rows if row.driver_id == driver_id]
    active_order = next((order for order in orders if order.is_active), None)
    position = None
    if driver.last_fix_at is not None:
        position = Ping(lat=driver.last_lat, lon=driver.last_lon, at=driver.last_fix_at)
    figures = driver._asdict() if driver.date else {"date": today}
    is_available = driver.on_duty and active_order is None
    return Shift(
        on_duty=driver.on_duty,
        city_id=driver.city_id,
        vehicle_label=driver.vehicle_label,
        position=position,
        today=DayFigures.model_validate(figures),
        offer=read_offer(offer_row, position) if offer_row and is_available else None,
        active_order=active_order,
        upcoming_orders=[order for order in orders if not order.is_active],
    )


async def list_past_orders(
    context: Context, driver_id: UUID, cursor: str | None, limit: int
) -> Page[DriverOrder]:
    statement = paginate_statement(
        SELECT_ORDERS.where(IS_OWN_ORDER, Order.ended_at.is_not(None)),
        Order.ended_at,
        Order.id,
        cursor=cursor,
        limit=limit,
    )
    rows = (await context.database.execute(statement, {"driver_id": driver_id})).all()
    page, next_cursor = split_page(rows, limit, lambda row: SortKey(row.ended_at, row.id))
    now = get_current_time()
    return Page(items=[read_driver_order(row, now) for row in page], next_cursor=next_cursor)
