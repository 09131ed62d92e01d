"""The part of Hyperswitch's request and reply formats that the adapter uses."""

from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from cabriole.adapters.payment_gateway import GatewayPaymentStatus, Outcome
from dev.gateway.store import CardRecord, PaymentRecord, RefundRecord, SetupRecord

Json = dict[str, Any]

PAYMENT_STATUSES = {
    GatewayPaymentStatus.AUTHORIZED: "requires_capture",
    GatewayPaymentStatus.CAPTURED: "succeeded",
    GatewayPaymentStatus.VOIDED: "cancelled",
    GatewayPaymentStatus.FAILED: "failed",
}
SETUP_STATUSES = {
    Outcome.PENDING: "requires_payment_method",
    Outcome.SUCCEEDED: "succeeded",
    Outcome.FAILED: "failed",
}
COMMON_PAYMENT_FIELDS = {
    "merchant_id": "merchant_local",
    "processor_merchant_id": "merchant_local",
    "currency": "EUR",
    "payment_method": "card",
    "attempt_count": 1,
}


class StrictRequest(BaseModel):
    model_config = ConfigDict(extra="forbid")


class CustomerRequest(StrictRequest):
    customer_id: UUID


class CustomerDetails(StrictRequest):
    id: UUID


class RecurringDetails(StrictRequest):
    type: Literal["payment_method_id"]
    data: str


class PaymentRequest(StrictRequest):
    payment_id: str = Field(min_length=1, max_length=64)
    currency: Literal["EUR"]
    customer: CustomerDetails


class SetupRequest(PaymentRequest):
    amount: Literal[0]
    setup_future_usage: Literal["off_session"]
    payment_type: Literal["setup_mandate"]
    authentication_type: Literal["three_ds"]
    payment_link: Literal[True]
    session_expiry: int
    return_url: str


class AuthorizationRequest(PaymentRequest):
    amount: int
    confirm: Literal[True]
    off_session: Literal[True]
    capture_method: Literal["manual"]
    recurring_details: RecurringDetails


class CaptureRequest(StrictRequest):
    amount_to_capture: int


class RefundRequest(StrictRequest):
    payment_id: str
    refund_id: str = Field(max_length=64)
    amount: int


def serialize_setup(setup: SetupRecord, card: CardRecord | None, link: str | None = None) -> Json:
    return {
        **COMMON_PAYMENT_FIELDS,
        "payment_id": setup.id,
        "status": SETUP_STATUSES[setup.status],
        "amount": 0,
        "net_amount": 0,
        "amount_capturable": 0,
        "payment_link": link and {"link": link, "payment_link_id": f"plink_{setup.id}"},
        "payment_method_id": setup.token,
        "payment_method_data": card and {"card": {"last4": card.last4, "card_network": card.brand}},
    }


def serialize_payment(payment: PaymentRecord) -> Json:
    is_authorized = payment.status is GatewayPaymentStatus.AUTHORIZED
    is_partial = 0 < payment.captured_cents < payment.amount_cents
    return {
        **COMMON_PAYMENT_FIELDS,
        "payment_id": payment.id,
        "status": "partially_captured" if is_partial else PAYMENT_STATUSES[payment.status],
        "amount": payment.amount_cents,
        "net_amount": payment.amount_cents,
        "amount_capturable": payment.amount_cents if is_authorized else 0,
        "amount_received": payment.captured_cents or None,
        "capture_before": payment.expires_at,
        "payment_method_id": payment.token,
    }


def serialize_refund(refund: RefundRecord) -> Json:
    return {
        "refund_id": refund.id,
        "payment_id": refund.payment_id,
        "amount": refund.amount_cents,
        "currency": "EUR",
        "status": refund.status,
        "connector": "local",
    }
