from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from cabriole.core.enums import HandoverMethod, OrderType, ParcelSize
from cabriole.core.schemas import ApiModel, Name, Reason
from cabriole.orders.enums import CodeKind, IncidentKind
from cabriole.orders.states import OrderState
from cabriole.payments.models import BillStatus
from cabriole.pricing.schemas import DiscountTerms, PriceLine

OrderCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{4}$")]
Version = Annotated[int, Field(ge=0)]


class OrderScope(StrEnum):
    ALL = "all"
    UPCOMING = "upcoming"
    PAST = "past"


class OrderPlace(ApiModel):
    """The address is empty once the customer has deleted their account."""

    address: str
    lat: float
    lon: float


class OrderDriver(ApiModel):
    id: UUID
    first_name: str
    phone: str
    vehicle_label: str


class Handover(ApiModel):
    method: HandoverMethod
    at: datetime
    receiver_name: str | None


class Incident(ApiModel):
    kind: IncidentKind
    note: str | None
    at: datetime


class RequiredCode(ApiModel):
    """The code that the driver's next step needs. It is locked at 0 remaining attempts."""

    kind: CodeKind
    remaining_attempts: int


class TripBase(ApiModel):
    """What any party to an order may know of it."""

    type: OrderType
    pickup: OrderPlace
    dropoff: OrderPlace | None
    scheduled_at: datetime | None
    tour_minutes: int | None


class OrderBase(TripBase):
    id: UUID
    order_reference: str
    state: OrderState
    service_at: datetime
    dispatch_at: datetime
    total_cents: int


class TripDetails(ApiModel):
    passengers: int | None
    parcel_size: ParcelSize | None
    distance_m: int
    duration_s: int
    route_geometry: str | None


class TripContacts(ApiModel):
    child_name: str | None
    meet_contact_name: str | None
    meet_contact_phone: str | None
    recipient_name: str | None
    recipient_phone: str | None
    note: str | None


class OrderProgress(ApiModel):
    # True while the driver's position is shared.
    is_active: bool
    approach_geometry: str | None
    arrived_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None


class OrderSummary(OrderBase):
    charged_cents: int | None
    pickup_code: str
    driver: OrderDriver | None


class CustomerOrder(OrderSummary, TripDetails, TripContacts, OrderProgress):
    city_id: UUID
    lines: list[PriceLine]
    quote_cents: int
    discount_cents: int
    discount: DiscountTerms | None
    bill_status: BillStatus
    refunded_cents: int
    needs_card_update: bool
    no_driver_at: datetime | None
    handover_code: str | None
    handover: Handover | None
    cancel_reason: str | None
    # The fee of a cancelled order; otherwise what cancelling would cost, or null if impossible.
    cancellation_fee_cents: int | None
    created_at: datetime


class StateChange(ApiModel):
    state: OrderState
    pickup_code: OrderCode | None = None
    handover_code: OrderCode | None = None
    # Who took a delivery, when the recipient has no hand-over code.
    receiver_name: Name | None = None
    reason: Reason | None = None
    # Support only.
    waive_fee: bool = False
    version: Version | None = None


class IncidentReport(ApiModel):
    kind: IncidentKind
    note: Reason | None = None


class OrderStatus(ApiModel):
    id: UUID
    state: OrderState
    version: int
