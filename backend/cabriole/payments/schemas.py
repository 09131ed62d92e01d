from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from cabriole.adapters.payment_gateway import Outcome
from cabriole.core.schemas import ApiModel, Cents, Reason
from cabriole.payments.models import BillStatus, PaymentStatus


class CardSetupRequest(ApiModel):
    # Printable ASCII without the backslash, which browsers and urlsplit parse differently.
    return_url: Annotated[str, StringConstraints(max_length=255, pattern=r"^[!-\[\]-~]+$")]


class CardSetupView(ApiModel):
    id: UUID
    url: str


class BillView(ApiModel):
    order_id: UUID
    order_reference: str
    status: BillStatus
    amount_cents: int | None
    charged_cents: int | None
    refunded_cents: int
    failure_count: int
    first_failed_at: datetime | None
    retry_at: datetime | None


class UnpaidBillView(BillView):
    customer_name: str
    customer_phone: str


class PaymentView(ApiModel):
    id: UUID
    status: PaymentStatus
    amount_cents: int
    captured_cents: int
    created_at: datetime
    expires_at: datetime | None


class RefundRequest(ApiModel):
    id: UUID = Field(description="Chosen by the client; a request that repeats it refunds once")
    amount_cents: Annotated[Cents, Field(ge=1)]
    reason: Reason


class RefundView(ApiModel):
    id: UUID
    status: Outcome
    amount_cents: int
    reason: str
    created_at: datetime


class WriteOffRequest(ApiModel):
    reason: Reason


class OrderPaymentsView(ApiModel):
    bill: BillView
    payments: list[PaymentView]
    refunds: list[RefundView]
    refundable_cents: int
