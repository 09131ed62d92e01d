from datetime import datetime
from enum import StrEnum
from uuid import UUID

from cabriole.core.enums import Role
from cabriole.core.schemas import ApiModel, Reason
from cabriole.orders.enums import IncidentKind, TimelineEventKind
from cabriole.orders.schemas import (
    CustomerOrder,
    Incident,
    OrderBase,
    RequiredCode,
    Version,
)
from cabriole.orders.states import OrderState
from cabriole.pricing.schemas import Price
from cabriole.quotes.schemas import Trip, TripRoute


class BoardQueue(StrEnum):
    ATTENTION = "attention"
    IN_PROGRESS = "in_progress"
    UPCOMING = "upcoming"
    PAST = "past"


class AttentionReason(StrEnum):
    HANDOVER_FAILED = "handover_failed"
    INCIDENT = "incident"
    CODE_LOCKED = "code_locked"
    PAYMENT_DECLINED = "payment_declined"
    POSITION_LOST = "position_lost"
    UNASSIGNED = "unassigned"


class BoardCounts(ApiModel):
    attention: int
    in_progress: int
    upcoming: int


class BoardOrder(OrderBase):
    city_id: UUID
    customer_name: str
    driver_first_name: str | None
    attention_reason: AttentionReason | None
    no_driver_at: datetime | None


class OrderCustomer(ApiModel):
    id: UUID
    first_name: str
    last_name: str
    phone: str
    is_deleted: bool


class TimelineEntry(ApiModel):
    id: int
    kind: TimelineEventKind
    state: OrderState
    # The order's total after the event, or the amount of a refund or write-off.
    total_cents: int
    actor_name: str | None
    actor_role: Role | None
    driver_first_name: str | None = None
    incident_kind: IncidentKind | None = None
    changed_fields: list[str] | None = None
    reason: str | None
    at: datetime


class SupportOrder(CustomerOrder):
    version: int
    customer: OrderCustomer
    attention_reason: AttentionReason | None
    incident: Incident | None
    required_code: RequiredCode | None
    offered_driver_id: UUID | None
    offer_expires_at: datetime | None
    accept_by: datetime | None
    # The fields of the trip that can no longer be edited in this state.
    locked_fields: list[str]
    timeline: list[TimelineEntry]


class FleetDriver(ApiModel):
    id: UUID
    first_name: str
    last_name: str
    phone: str
    vehicle_label: str
    city_id: UUID
    on_duty: bool
    last_lat: float | None
    last_lon: float | None
    last_fix_at: datetime | None
    active_order_id: UUID | None
    active_order_reference: str | None


class DriverCandidate(FleetDriver):
    travel_time_s: int | None


class Assignment(ApiModel):
    driver_id: UUID
    version: Version | None = None


class EditPreview(TripRoute, Price):
    pass


class OrderEdit(ApiModel):
    trip: Trip
    version: Version
    # The total that the operator was shown; a different one refuses the edit.
    expected_total_cents: int


class IncidentOutcome(StrEnum):
    CONTINUE = "continue"
    CANCEL = "cancel"


class IncidentResolution(ApiModel):
    outcome: IncidentOutcome
    reason: Reason
    waive_fee: bool = False
    version: Version | None = None
