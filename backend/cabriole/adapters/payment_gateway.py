"""The payment provider's interface. The caller chooses every id, so any call can be read back."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class GatewayError(Exception):
    pass


class GatewayUnavailableError(GatewayError):
    """The outcome is unknown: the call may have taken effect, or may take effect later."""


class GatewayRefusedError(GatewayError):
    """This call had no effect. A declined card is not an error but a `FAILED` result."""


class DuplicateIdError(GatewayRefusedError):
    """An earlier call with the same id reached the gateway; its result is not replayed."""


class GatewayPaymentStatus(StrEnum):
    PROCESSING = "processing"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"
    # Declined, expired, or refused at capture. No later call can charge this payment.
    FAILED = "failed"


class Outcome(StrEnum):
    """The status of a card setup or of a refund."""

    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class GatewayPayment:
    status: GatewayPaymentStatus
    captured_cents: int = 0
    expires_at: datetime | None = None


@dataclass(frozen=True)
class SavedCard:
    token: str
    brand: str | None
    last4: str | None


@dataclass(frozen=True)
class CardSetupResult:
    status: Outcome
    card: SavedCard | None = None


class PaymentGateway(Protocol):
    async def create_card_setup(
        self, setup_id: UUID, customer_id: UUID, return_url: str, language: str
    ) -> str:
        """Return the URL of the hosted card form, which redirects to `return_url`."""

    async def save_card(self, setup_id: UUID) -> CardSetupResult:
        """Read the form's result from the gateway. An unknown `setup_id` has failed."""

    async def authorize_payment(
        self, payment_id: UUID, customer_id: UUID, token: str, amount_cents: int
    ) -> GatewayPayment:
        """Hold `amount_cents` on the card, without the customer present."""

    async def capture_payment(self, payment_id: UUID, amount_cents: int) -> GatewayPayment:
        """Charge at most the authorized amount, once, and release the remainder."""

    async def void_payment(self, payment_id: UUID) -> GatewayPayment:
        """Release an authorization that has not been captured."""

    async def get_payment(self, payment_id: UUID) -> GatewayPayment | None:
        """Return None when the gateway has not received `payment_id`."""

    async def refund_payment(self, refund_id: UUID, payment_id: UUID, amount_cents: int) -> Outcome:
        """Return at most the captured amount that has not been refunded yet."""

    async def get_refund(self, refund_id: UUID) -> Outcome | None:
        """Return None when the gateway has not received `refund_id`."""

    async def delete_token(self, token: str) -> None:
        """Succeed also when `token` is already deleted."""
