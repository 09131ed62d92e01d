from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.adapters.payment_gateway import Outcome
from cabriole.core.clock import get_current_time
from cabriole.core.database import Base


class BillStatus(StrEnum):
    # The order has not ended.
    OPEN = "open"
    # The order has ended and its charge is in progress, or awaits a retry.
    DUE = "due"
    PAID = "paid"
    # The order has ended with nothing to charge.
    RELEASED = "released"
    FLAGGED = "flagged"
    WRITTEN_OFF = "written_off"


UNPAID_STATUSES = (BillStatus.DUE, BillStatus.FLAGGED)


class PaymentStatus(StrEnum):
    # The id is committed; the result of the authorization is unknown.
    PENDING = "pending"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"
    FAILED = "failed"
    REFUNDED = "refunded"


OPEN_PAYMENT_STATUSES = (PaymentStatus.PENDING, PaymentStatus.AUTHORIZED)
IS_PENDING = text("status = 'pending'")


class PaymentUsage(StrEnum):
    """Only an adopted payment is ever captured, and only an abandoned one is voided by the job."""

    CANDIDATE = "candidate"
    ADOPTED = "adopted"
    ABANDONED = "abandoned"


class Leased:
    """A row that a job processes from `due_at`, under a lease that ends at `locked_until`."""

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    due_at: Mapped[datetime | None]
    locked_until: Mapped[datetime | None]
    # Consecutive runs that ended without a result; sets the backoff.
    deferral_count: Mapped[int] = mapped_column(server_default="0")


def create_due_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_due_at", "due_at", postgresql_where=text("due_at IS NOT NULL"))


class Bill(Leased, Base):
    """What one order costs its customer, across all of that order's payments."""

    __tablename__ = "bills"
    __table_args__ = (
        create_due_index("bills"),
        Index(
            "ix_bills_failed",
            "status",
            "first_failed_at",
            "order_id",
            postgresql_where=text("first_failed_at IS NOT NULL"),
        ),
        CheckConstraint("refunded_cents <= coalesce(charged_cents, 0)", name="refund_limit"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    order_reference: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    status: Mapped[BillStatus] = mapped_column(default=BillStatus.OPEN)
    # The amount to charge and its ReceiptDraft, both set when the order ends.
    amount_cents: Mapped[int | None]
    receipt_draft: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    charged_cents: Mapped[int | None]
    refunded_cents: Mapped[int] = mapped_column(server_default="0")
    failure_count: Mapped[int] = mapped_column(server_default="0")
    first_failed_at: Mapped[datetime | None]
    # Scheduled retries only: one requested by support or by a new card is additional.
    retry_count: Mapped[int] = mapped_column(server_default="0")
    retry_at: Mapped[datetime | None]


class Payment(Leased, Base):
    """One authorization at the gateway, which knows it by the same `id`."""

    __tablename__ = "payments"
    __table_args__ = (
        create_due_index("payments"),
        Index("uq_payments_pending", "order_id", unique=True, postgresql_where=IS_PENDING),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("bills.order_id"), index=True)
    customer_id: Mapped[UUID]
    token: Mapped[str]
    status: Mapped[PaymentStatus]
    usage: Mapped[PaymentUsage]
    amount_cents: Mapped[int]
    captured_cents: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime | None]


class Refund(Leased, Base):
    __tablename__ = "refunds"
    __table_args__ = (create_due_index("refunds"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("bills.order_id"), index=True)
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    amount_cents: Mapped[int]
    reason: Mapped[str]
    status: Mapped[Outcome] = mapped_column(default=Outcome.PENDING)


class CardSetup(Leased, Base):
    __tablename__ = "card_setups"
    __table_args__ = (create_due_index("card_setups"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    status: Mapped[Outcome] = mapped_column(default=Outcome.PENDING)


class TokenDeletion(Leased, Base):
    """A card token to delete at the gateway. The row is removed once the gateway confirms."""

    __tablename__ = "token_deletions"
    __table_args__ = (create_due_index("token_deletions"),)

    token: Mapped[str] = mapped_column(primary_key=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
