import asyncio
from collections import defaultdict, deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import StrEnum
from pathlib import Path
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import (
    CardSetupResult,
    GatewayPayment,
    GatewayPaymentStatus,
    GatewayUnavailableError,
    Outcome,
    SavedCard,
)
from cabriole.payments.cards import replace_card
from dev.gateway.card_page import CARD_PAGE_PATH
from dev.gateway.cards import APPROVED_CARD
from dev.gateway.processor import MissingRecordError, Processor
from dev.gateway.store import CardRecord, PaymentRecord

Operation = Literal[
    "create_card_setup",
    "save_card",
    "authorize_payment",
    "capture_payment",
    "void_payment",
    "get_payment",
    "refund_payment",
    "get_refund",
    "delete_token",
]


class Fault(StrEnum):
    # Applies to an authorization, a capture or a refund.
    DECLINE = "decline"
    TIMEOUT_BEFORE_EFFECT = "timeout_before_effect"
    TIMEOUT_AFTER_EFFECT = "timeout_after_effect"
    # The call takes effect but is reported as processing, or as pending for a refund.
    PROCESSING = "processing"


REFUND_STATUSES_BY_FAULT: dict[Fault | None, Outcome] = {
    Fault.DECLINE: Outcome.FAILED,
    Fault.PROCESSING: Outcome.PENDING,
}


def convert_payment(payment: PaymentRecord, fault: Fault | None) -> GatewayPayment:
    if fault is Fault.PROCESSING:
        return GatewayPayment(GatewayPaymentStatus.PROCESSING)
    return GatewayPayment(payment.status, payment.captured_cents, payment.expires_at)


def convert_card(card: CardRecord) -> SavedCard:
    return SavedCard(card.id, card.brand, card.last4)


class FakePaymentGateway:
    """Instances on one `state_path` share their records; faults belong to one instance."""

    def __init__(self, state_path: Path, api_url: str) -> None:
        self.processor = Processor(state_path)
        self.api_url = api_url
        self.is_available = True
        self.faults: defaultdict[Operation, deque[Fault]] = defaultdict(deque)

    def inject_fault(self, operation: Operation, fault: Fault, count: int = 1) -> None:
        """Apply `fault` to the next `count` calls of `operation`."""
        self.faults[operation].extend([fault] * count)

    def clear_faults(self) -> None:
        self.is_available = True
        self.faults.clear()

    def list_payments(self, customer_id: UUID | None = None) -> list[PaymentRecord]:
        return self.processor.list_payments(customer_id)

    async def add_test_card(
        self, session: AsyncSession, customer_id: UUID, number: str = APPROVED_CARD
    ) -> None:
        """Save or replace a customer's card without the hosted page."""
        card = self.processor.create_card(customer_id, number)
        await replace_card(session, customer_id, convert_card(card))

    @asynccontextmanager
    async def simulate_network(self, operation: Operation) -> AsyncIterator[Fault | None]:
        fault = self.faults[operation].popleft() if self.faults[operation] else None
        # A real call lets other tasks run before its effect and after it.
        await asyncio.sleep(0)
        if fault is Fault.TIMEOUT_BEFORE_EFFECT or not self.is_available:
            raise GatewayUnavailableError(f"{operation} timed out before its effect")
        yield fault
        await asyncio.sleep(0)
        if fault is Fault.TIMEOUT_AFTER_EFFECT:
            raise GatewayUnavailableError(f"{operation} timed out after its effect")

    async def create_card_setup(
        self, setup_id: UUID, customer_id: UUID, return_url: str, language: str
    ) -> str:
        async with self.simulate_network("create_card_setup"):
            self.processor.create_setup(str(setup_id), customer_id, return_url, language)
        return f"{self.api_url}{CARD_PAGE_PATH}/{setup_id}"

    async def save_card(self, setup_id: UUID) -> CardSetupResult:
        async with self.simulate_network("save_card"):
            setup = self.processor.get_setup(str(setup_id))
        if setup is None:
            return CardSetupResult(Outcome.FAILED)
        card = self.processor.get_card(setup.token)
        return CardSetupResult(setup.status, convert_card(card) if card else None)

    async def authorize_payment(
        self, payment_id: UUID, customer_id: UUID, token: str, amount_cents: int
    ) -> GatewayPayment:
        async with self.simulate_network("authorize_payment") as fault:
            is_declined = fault is Fault.DECLINE
            payment = self.processor.authorize_payment(
                str(payment_id), customer_id, token, amount_cents, is_declined=is_declined
            )
        return convert_payment(payment, fault)

    async def capture_payment(self, payment_id: UUID, amount_cents: int) -> GatewayPayment:
        async with self.simulate_network("capture_payment") as fault:
            payment = self.processor.capture_payment(
                str(payment_id), amount_cents, is_declined=fault is Fault.DECLINE
            )
        return convert_payment(payment, fault)

    async def void_payment(self, payment_id: UUID) -> GatewayPayment:
        async with self.simulate_network("void_payment") as fault:
            payment = self.processor.void_payment(str(payment_id))
        return convert_payment(payment, fault)

    async def get_payment(self, payment_id: UUID) -> GatewayPayment | None:
        async with self.simulate_network("get_payment") as fault:
            payment = self.processor.get_payment(str(payment_id))
        return convert_payment(payment, fault) if payment else None

    async def refund_payment(self, refund_id: UUID, payment_id: UUID, amount_cents: int) -> Outcome:
        async with self.simulate_network("refund_payment") as fault:
            status = REFUND_STATUSES_BY_FAULT.get(fault, Outcome.SUCCEEDED)
            refund = self.processor.refund_payment(
                str(refund_id), str(payment_id), amount_cents, status=status
            )
        return refund.status

    async def get_refund(self, refund_id: UUID) -> Outcome | None:
        async with self.simulate_network("get_refund"):
            refund = self.processor.get_refund(str(refund_id))
        return refund.status if refund else None

    async def delete_token(self, token: str) -> None:
        async with self.simulate_network("delete_token"):
            with suppress(MissingRecordError):
                self.processor.delete_card(token)
