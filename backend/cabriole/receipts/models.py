from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.database import Base
from cabriole.core.enums import Language, OrderType


class ReceiptKind(StrEnum):
    RECEIPT = "receipt"
    CREDIT_NOTE = "credit_note"


class Receipt(Base):
    """A receipt or a credit note. It copies all that it prints, and is never updated or deleted."""

    __tablename__ = "receipts"
    __table_args__ = (
        Index(
            "uq_receipts_charge", "order_id", unique=True, postgresql_where=text("kind = 'receipt'")
        ),
        Index("ix_receipts_issued_at", "issued_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ReceiptKind]
    number: Mapped[str] = mapped_column(unique=True)
    # On a credit note, the number of the receipt that it corrects.
    credited_number: Mapped[str | None]
    issued_at: Mapped[datetime]
    language: Mapped[Language]

    operator_legal_name: Mapped[str]
    operator_address: Mapped[str]
    operator_siret: Mapped[str]
    operator_vat_number: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    customer_name: Mapped[str]

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    order_reference: Mapped[str]
    order_type: Mapped[OrderType]
    city_name: Mapped[str]
    service_at: Mapped[datetime]
    discount_code: Mapped[str | None]

    # PriceLine objects; a credit note has none.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    vat_basis_points: Mapped[int]
    # Both are positive on a credit note too.
    net_cents: Mapped[int]
    total_cents: Mapped[int]

    @property
    def vat_cents(self) -> int:
        return self.total_cents - self.net_cents

    @property
    def filename(self) -> str:
        return f"{self.number}.pdf"


class ReceiptCounter(Base):
    """A sequence would leave gaps on rollback; this row rolls back with its receipt."""

    __tablename__ = "receipt_counters"

    series: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]


class UnsentReceipt(Base):
    """A receipt whose PDF has not been handed to the email outbox yet."""

    __tablename__ = "unsent_receipts"

    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("receipts.id"), primary_key=True)
