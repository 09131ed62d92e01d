from datetime import date
from uuid import UUID

from cabriole.core.schemas import ApiModel


class ActivityFigures(ApiModel):
    order_count: int = 0
    completed_count: int = 0
    cancelled_count: int = 0
    no_driver_count: int = 0
    # Charges minus refunds, VAT included.
    revenue_cents: int = 0
    # From the order, or its scheduled time, to the driver's arrival.
    average_wait_s: int | None = None


class DayActivity(ActivityFigures):
    date: date


class CityActivity(ActivityFigures):
    city_id: UUID


class Activity(ApiModel):
    total: ActivityFigures
    days: list[DayActivity]
    cities: list[CityActivity]
