"""`PaymentGateway` on Hyperswitch's v1 API."""

from contextlib import suppress
from datetime import UTC, datetime
from typing import Any, TypeVar
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from cabriole.adapters.payment_gateway import (
    CardSetupResult,
    DuplicateIdError,
    GatewayPayment,
    GatewayPaymentStatus,
    GatewayRefusedError,
    GatewayUnavailableError,
    Outcome,
    SavedCard,
)

Reply = TypeVar("Reply", bound=BaseModel)

# Shorter than Hyperswitch's own 30 s, because a customer waits; the result is read back later.
REQUEST_TIMEOUT_S = 10.0
SETUP_LIFETIME_S = 900
CURRENCY = "EUR"

DUPLICATE_ID_CODE = "HE_01"
MISSING_RECORD_CODE = "HE_02"
DUPLICATE_CUSTOMER_CODE = "IR_12"
# Any other status (401, 423, 429, 5xx) says nothing about the card or the payment.
REFUSAL_STATUSES = (400, 422)

# A status that is not listed is not final, and counts as processing.
PAYMENT_STATUSES = {
    "requires_capture": GatewayPaymentStatus.AUTHORIZED,
    "succeeded": GatewayPaymentStatus.CAPTURED,
    "partially_captured": GatewayPaymentStatus.CAPTURED,
    "cancelled": GatewayPaymentStatus.VOIDED,
    "cancelled_post_capture": GatewayPaymentStatus.VOIDED,
    "failed": GatewayPaymentStatus.FAILED,
    "expired": GatewayPaymentStatus.FAILED,
    # These wait for the customer, who takes no part in an off-session payment.
    "requires_customer_action": GatewayPaymentStatus.FAILED,
    "requires_payment_method": GatewayPaymentStatus.FAILED,
    "requires_confirmation": GatewayPaymentStatus.FAILED,
}
FAILED_SETUP_STATUSES = ("failed", "cancelled", "expired")
REFUND_STATUSES = {"succeeded": Outcome.SUCCEEDED, "failed": Outcome.FAILED}


class MissingRecordError(GatewayRefusedError):
    pass


class DuplicateCustomerError(GatewayRefusedError):
    pass


ERRORS_BY_CODE = {
    DUPLICATE_ID_CODE: DuplicateIdError,
    DUPLICATE_CUSTOMER_CODE: DuplicateCustomerError,
}


class ErrorReply(BaseModel):
    code: str = Field(validation_alias=AliasPath("error", "code"))


class CustomerReply(BaseModel):
    customer_id: str


class PaymentLinkReply(BaseModel):
    link: str = Field(validation_alias=AliasPath("payment_link", "link"))


class CardReply(BaseModel):
    card_network: str | None = None
    last4: str | None = None


class SetupReply(BaseModel):
    status: str
    payment_method_id: str | None = None
    card: CardReply | None = Field(None, validation_alias=AliasPath("payment_method_data", "card"))


class PaymentReply(BaseModel):
    status: str
    amount_received: int | None = None
    capture_before: datetime | None = None

    def convert_payment(self) -> GatewayPayment:
        status = PAYMENT_STATUSES.get(self.status, GatewayPaymentStatus.PROCESSING)
        is_captured = status is GatewayPaymentStatus.CAPTURED
        expires_at = self.capture_before
        # Hyperswitch stores UTC times without an offset.
        if expires_at is not None and expires_at.tzinfo is None:
            expires_at = expires_at.replace(tzinfo=UTC)
        return GatewayPayment(status, (self.amount_received or 0) if is_captured else 0, expires_at)


class RefundReply(BaseModel):
    status: str

    def convert_status(self) -> Outcome:
        return REFUND_STATUSES.get(self.status, Outcome.PENDING)


class DeletionReply(BaseModel):
    deleted: bool


def parse_response(response: httpx.Response, reply_model: type[Reply]) -> Reply:
    if response.is_success:
        return reply_model.model_validate_json(response.content)
    code = ErrorReply.model_validate_json(response.content).code
    message = f"Hyperswitch replied with HTTP {response.status_code} and code {code}"
    # A 404 with another code comes from a wrong URL, and must not be read as "never received".
    if response.status_code == httpx.codes.NOT_FOUND and code == MISSING_RECORD_CODE:
        raise MissingRecordError(message)
    if response.status_code in REFUSAL_STATUSES:
        raise ERRORS_BY_CODE.get(code, GatewayRefusedError)(message)
    raise GatewayUnavailableError(message)


class HyperswitchPaymentGateway:
    def __init__(
        self,
        base_url: str,
        api_key: str,
        timeout_s: float = REQUEST_TIMEOUT_S,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.client = httpx.AsyncClient(
            base_url=base_url, headers={"api-key": api_key}, timeout=timeout_s, transport=transport
        )

    async def aclose(self) -> None:
        await self.client.aclose()

    async def send_request(
        self, method: str, path: str, reply_model: type[Reply], **options: Any
    ) -> Reply:
        try:
            return parse_response(await self.client.request(method, path, **options), reply_model)
        except (httpx.HTTPError, ValidationError) as error:
            raise GatewayUnavailableError(
                f"{method} to Hyperswitch failed with {type(error).__name__}"
            ) from error

    async def retrieve_record(self, path: str, reply_model: type[Reply]) -> Reply | None:
        try:
            return await self.send_request("GET", path, reply_model, params={"force_sync": True})
        except MissingRecordError:
            return None

    async def post_payment(self, path: str, body: dict[str, Any]) -> GatewayPayment:
        return (await self.send_request("POST", path, PaymentReply, json=body)).convert_payment()

    async def create_card_setup(
        self, setup_id: UUID, customer_id: UUID, return_url: str, language: str
    ) -> str:
        with suppress(DuplicateCustomerError):
            await self.send_request(
                "POST", "/customers", CustomerReply, json={"customer_id": str(customer_id)}
            )
        body = {
            "payment_id": str(setup_id),
            "amount": 0,
            "currency": CURRENCY,
            "customer": {"id": str(customer_id)},
            "setup_future_usage": "off_session",
            "payment_type": "setup_mandate",
            "authentication_type": "three_ds",
            "payment_link": True,
            "session_expiry": SETUP_LIFETIME_S,
            "return_url": return_url,
        }
        reply = await self.send_request(
            "POST", "/payments", PaymentLinkReply, json=body, headers={"accept-language": language}
        )
        return reply.link

    async def save_card(self, setup_id: UUID) -> CardSetupResult:
        reply = await self.retrieve_record(f"/payments/{setup_id}", SetupReply)
        if reply is None or reply.status in FAILED_SETUP_STATUSES:
            return CardSetupResult(Outcome.FAILED)
        if reply.status != "succeeded" or reply.payment_method_id is None:
            return CardSetupResult(Outcome.PENDING)
        card = reply.card or CardReply()
        return CardSetupResult(
            Outcome.SUCCEEDED, SavedCard(reply.payment_method_id, card.card_network, card.last4)
        )

    async def authorize_payment(
        self, payment_id: UUID, customer_id: UUID, token: str, amount_cents: int
    ) -> GatewayPayment:
        body = {
            "payment_id": str(payment_id),
            "amount": amount_cents,
            "currency": CURRENCY,
            "customer": {"id": str(customer_id)},
            "confirm": True,
            "off_session": True,
            "capture_method": "manual",
            "recurring_details": {"type": "payment_method_id", "data": token},
        }
        return await self.post_payment("/payments", body)

    async def capture_payment(self, payment_id: UUID, amount_cents: int) -> GatewayPayment:
        body = {"amount_to_capture": amount_cents}
        return await self.post_payment(f"/payments/{payment_id}/capture", body)

    async def void_payment(self, payment_id: UUID) -> GatewayPayment:
        # Some processors refuse a free-text cancellation_reason and leave the funds held.
        return await self.post_payment(f"/payments/{payment_id}/cancel", {})

    async def get_payment(self, payment_id: UUID) -> GatewayPayment | None:
        reply = await self.retrieve_record(f"/payments/{payment_id}", PaymentReply)
        return reply.convert_payment() if reply else None

    async def refund_payment(self, refund_id: UUID, payment_id: UUID, amount_cents: int) -> Outcome:
        body = {"payment_id": str(payment_id), "refund_id": str(refund_id), "amount": amount_cents}
        reply = await self.send_request("POST", "/refunds", RefundReply, json=body)
        return reply.convert_status()

    async def get_refund(self, refund_id: UUID) -> Outcome | None:
        reply = await self.retrieve_record(f"/refunds/{refund_id}", RefundReply)
        return reply.convert_status() if reply else None

    async def delete_token(self, token: str) -> None:
        with suppress(MissingRecordError):
            path = f"/payment_methods/{quote(token, safe='')}"
            if not (await self.send_request("DELETE", path, DeletionReply)).deleted:
                raise GatewayRefusedError("Hyperswitch replied with deleted=false")
