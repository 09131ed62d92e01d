from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.clock import get_current_time
from cabriole.core.database import Base
from cabriole.core.enums import Language


class Customer(Base):
    __tablename__ = "customers"

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    payment_token: Mapped[str | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    card_saved_at: Mapped[datetime | None]


class PendingSignUp(Base):
    """A submitted sign-up form whose email is not confirmed yet. An email can have several."""

    __tablename__ = "pending_sign_ups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    hashed_password: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    phone: Mapped[str]
    language: Mapped[Language]
    expires_at: Mapped[datetime]


class SavedAddressKind(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class SavedAddress(Base):
    __tablename__ = "saved_addresses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    kind: Mapped[SavedAddressKind]
    # Set for `other` only; the app translates the names of home and work.
    label: Mapped[str | None]
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
