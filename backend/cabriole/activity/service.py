from datetime import timedelta
from uuid import UUID

from sqlalchemy import Date, Integer, bindparam, cast, func, select, tuple_

from cabriole.activity.schemas import Activity, ActivityFigures, CityActivity, DayActivity
from cabriole.core.clock import (
    PARIS_TIME_ZONE,
    get_paris_midnight,
    list_recent_days,
)
from cabriole.core.context import Context
from cabriole.orders.models import IS_CONFIRMED, Order
from cabriole.orders.states import OrderState
from cabriole.payments.models import Bill

SERVICE_DATE = cast(func.timezone(PARIS_TIME_ZONE.key, Order.service_at), Date).label("date")
WAIT_S = func.greatest(func.extract("epoch", Order.arrived_at - Order.service_at), 0)
SELECT_ACTIVITY = (
    select(
        SERVICE_DATE,
        Order.city_id,
        func.count().label("order_count"),
        func.count().filter(Order.state == OrderState.COMPLETED).label("completed_count"),
        func.count().filter(Order.state == OrderState.CANCELLED).label("cancelled_count"),
        func.count().filter(Order.state == OrderState.NO_DRIVER).label("no_driver_count"),
        func.coalesce(func.sum(Bill.charged_cents - Bill.refunded_cents), 0).label("revenue_cents"),
        cast(func.avg(WAIT_S).filter(Order.arrived_at.is_not(None)), Integer).label(
            "average_wait_s"
        ),
    )
    .join(Bill, Bill.order_id == Order.id)
    .where(
        IS_CONFIRMED, Order.service_at >= bindparam("start"), Order.service_at < bindparam("end")
    )
    .group_by(func.grouping_sets(SERVICE_DATE, Order.city_id, tuple_()))
    .order_by(func.count().desc())
)


async def get_activity(context: Context, day_count: int, city_id: UUID | None) -> Activity:
    days = list_recent_days(day_count)
    statement = SELECT_ACTIVITY.where(Order.city_id == city_id) if city_id else SELECT_ACTIVITY
    result = await context.database.execute(
        statement,
        {
            "start": get_paris_midnight(days[0]),
            "end": get_paris_midnight(days[-1] + timedelta(days=1)),
        },
    )
    rows = result.all()
    [total] = [row for row in rows if row.date is None and row.city_id is None]
    activity_by_day = {row.date: DayActivity.model_validate(row) for row in rows if row.date}
    return Activity(
        total=ActivityFigures.model_validate(total),
        days=[activity_by_day.get(day, DayActivity(date=day)) for day in days],
        cities=[CityActivity.model_validate(row) for row in rows if row.city_id],
    )
