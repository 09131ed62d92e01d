from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.clock import get_current_time
from cabriole.core.database import Base


class DiscountCode(Base):
    __tablename__ = "discount_codes"
    __table_args__ = (
        CheckConstraint("num_nonnulls(percent_off, amount_off_cents) = 1", name="one_kind"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    percent_off: Mapped[int | None]
    amount_off_cents: Mapped[int | None]
    valid_from: Mapped[datetime]
    valid_to: Mapped[datetime]
    max_uses: Mapped[int]
    used_count: Mapped[int] = mapped_column(default=0)
    one_per_customer: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DiscountRedemption(Base):
    __tablename__ = "discount_redemptions"
    __table_args__ = (Index(None, "discount_code_id", "customer_id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    discount_code_id: Mapped[UUID] = mapped_column(ForeignKey("discount_codes.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
