from datetime import datetime
from uuid import UUID

from cabriole.core.enums import OrderType
from cabriole.core.schemas import ApiModel
from cabriole.pricing.schemas import PriceLine
from cabriole.receipts.models import ReceiptKind


class ReceiptDraft(ApiModel):
    order_type: OrderType
    city_name: str
    service_at: datetime
    lines: list[PriceLine]
    vat_basis_points: int
    discount_code: str | None = None

    @property
    def total_cents(self) -> int:
        return sum(line.amount_cents for line in self.lines)


class ReceiptView(ApiModel):
    """A receipt or a credit note. The amounts of a credit note are positive."""

    id: UUID
    kind: ReceiptKind
    number: str
    credited_number: str | None
    issued_at: datetime
    lines: list[PriceLine]
    discount_code: str | None
    vat_basis_points: int
    net_cents: int
    vat_cents: int
    total_cents: int
