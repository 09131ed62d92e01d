from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid, and_, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.adapters.coordinates import Coordinates
from cabriole.core.clock import get_current_time
from cabriole.core.database import Base
from cabriole.core.enums import HandoverMethod, OrderType, ParcelSize
from cabriole.orders.enums import AuthorizationStatus, IncidentKind, TimelineEventKind
from cabriole.orders.states import OrderState

OPEN_PREDICATE = text("confirmed_at IS NOT NULL AND ended_at IS NULL")


def create_sparse_index(column_name: str, *, unique: bool = False) -> Index:
    return Index(
        None, column_name, unique=unique, postgresql_where=text(f"{column_name} IS NOT NULL")
    )


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(
            "uq_orders_active_driver", "driver_id", unique=True, postgresql_where=text("is_active")
        ),
        create_sparse_index("offered_driver_id", unique=True),
        Index("ix_orders_open", "dispatch_at", postgresql_where=OPEN_PREDICATE),
        # Without it, the board finds the first open order by reading every ended one before it.
        Index("ix_orders_open_by_service_at", "service_at", "id", postgresql_where=OPEN_PREDICATE),
        Index("ix_orders_open_by_customer", "customer_id", postgresql_where=OPEN_PREDICATE),
        Index(None, "customer_id", "service_at", "id"),
        Index(None, "driver_id", "ended_at", "id"),
        Index(None, "city_id", "service_at", "id"),
        Index(None, "service_at", "id"),
        create_sparse_index("locked_until"),
        create_sparse_index("incident_opened_at"),
        create_sparse_index("recipient_phone"),
        create_sparse_index("meet_contact_phone"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_reference: Mapped[str] = mapped_column(unique=True)
    # No foreign key: quotes are deleted a day after they expire.
    quote_id: Mapped[UUID] = mapped_column(unique=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    state: Mapped[OrderState]
    version: Mapped[int] = mapped_column(default=0)

    # The trip
    type: Mapped[OrderType]
    pickup_address: Mapped[str]
    pickup_lat: Mapped[float]
    pickup_lon: Mapped[float]
    dropoff_address: Mapped[str | None]
    dropoff_lat: Mapped[float | None]
    dropoff_lon: Mapped[float | None]
    scheduled_at: Mapped[datetime | None]
    tour_minutes: Mapped[int | None]
    passengers: Mapped[int | None]
    child_name: Mapped[str | None]
    meet_contact_name: Mapped[str | None]
    meet_contact_phone: Mapped[str | None]
    parcel_size: Mapped[ParcelSize | None]
    recipient_name: Mapped[str | None]
    recipient_phone: Mapped[str | None]
    note: Mapped[str | None]
    distance_m: Mapped[int]
    duration_s: Mapped[int]
    route_geometry: Mapped[str | None]

    # The price, with the TariffRates and DiscountTerms that it was quoted with
    rates: Mapped[dict[str, Any]] = mapped_column(JSONB)
    discount: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    quote_cents: Mapped[int]
    discount_cents: Mapped[int]
    total_cents: Mapped[int]
    authorization_status: Mapped[AuthorizationStatus] = mapped_column(
        default=AuthorizationStatus.VALID
    )
    authorization_checked_at: Mapped[datetime | None]
    # Lease held while the gateway is being called for this order.
    locked_until: Mapped[datetime | None]

    # Dispatch
    dispatch_at: Mapped[datetime]
    no_driver_at: Mapped[datetime | None]
    offered_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    offered_at: Mapped[datetime | None]
    offer_expires_at: Mapped[datetime | None]
    declined_driver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # Drivers whose offer timed out, the most recent last.
    unanswered_driver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    is_active: Mapped[bool] = mapped_column(default=False)
    accept_by: Mapped[datetime | None]
    approach_geometry: Mapped[str | None]
    # Seconds per straight-line metre on the current leg; turns a position into an estimate.
    pace_s_per_m: Mapped[float | None]

    # Codes, hand-over and incidents
    pickup_code: Mapped[str]
    pickup_code_failure_count: Mapped[int] = mapped_column(default=0)
    handover_code: Mapped[str]
    handover_code_failure_count: Mapped[int] = mapped_column(default=0)
    handover_method: Mapped[HandoverMethod | None]
    handover_receiver_name: Mapped[str | None]
    incident_kind: Mapped[IncidentKind | None]
    incident_note: Mapped[str | None]
    incident_opened_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]
    cancellation_fee_cents: Mapped[int | None]

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
    confirmed_at: Mapped[datetime | None]
    # The scheduled time, or else the time of ordering; lists are sorted by it.
    service_at: Mapped[datetime]
    arrived_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    @property
    def pickup_coordinates(self) -> Coordinates:
        return Coordinates(self.pickup_lat, self.pickup_lon)


# Matches the partial indexes; a condition on `state` alone would scan every order ever made.
IS_OPEN = and_(Order.confirmed_at.is_not(None), Order.ended_at.is_(None))
IS_CONFIRMED = Order.confirmed_at.is_not(None)


class TimelineEvent(Base):
    __tablename__ = "timeline_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[TimelineEventKind]
    # The order's state and total once the event had happened.
    state: Mapped[OrderState]
    total_cents: Mapped[int]
    # None when the server acted by itself.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    incident_kind: Mapped[IncidentKind | None]
    changed_fields: Mapped[list[str] | None] = mapped_column(JSONB(none_as_null=True))
    reason: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
