from datetime import date, datetime
from uuid import UUID

from cabriole.core.schemas import ApiModel, Instant, Latitude, Longitude, Point
from cabriole.orders.schemas import (
    Incident,
    OrderBase,
    OrderProgress,
    RequiredCode,
    TripBase,
    TripContacts,
    TripDetails,
)
from cabriole.orders.states import OrderState


class DutyChange(ApiModel):
    on_duty: bool
    lat: Latitude | None = None
    lon: Longitude | None = None


class Ping(Point):
    at: Instant


class PingReply(ApiModel):
    """All that a locked phone, which has no socket, needs to know."""

    next_ping_in_s: int
    active_order_id: UUID | None
    active_order_state: OrderState | None
    offered_order_id: UUID | None
    offer_expires_at: datetime | None


class Offer(TripBase, TripDetails):
    order_id: UUID
    total_cents: int
    approach_s: int | None
    offered_at: datetime
    expires_at: datetime


class DriverOrderContacts(TripContacts):
    customer_first_name: str
    customer_phone: str


class DriverOrder(OrderBase, TripDetails, OrderProgress):
    # Null from an hour after completion, and once cancelled.
    contacts: DriverOrderContacts | None
    accept_by: datetime | None
    required_code: RequiredCode | None
    absence_reportable_at: datetime | None
    incident: Incident | None


class DayFigures(ApiModel):
    date: date
    order_count: int = 0
    distance_m: int = 0
    revenue_cents: int = 0


class Shift(ApiModel):
    on_duty: bool
    city_id: UUID
    vehicle_label: str
    position: Ping | None
    today: DayFigures
    offer: Offer | None
    active_order: DriverOrder | None
    upcoming_orders: list[DriverOrder]
