"""The rules of the fake gateway, which refuses what Hyperswitch refuses, with its error codes."""

from datetime import timedelta
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from cabriole.adapters.payment_gateway import (
    DuplicateIdError,
    GatewayPaymentStatus,
    GatewayRefusedError,
    Outcome,
)
from cabriole.core.clock import get_current_time
from dev.gateway import cards
from dev.gateway.store import (
    CardRecord,
    CustomerRecord,
    PaymentRecord,
    RefundRecord,
    SetupRecord,
    Store,
    Transaction,
)

AUTHORIZATION_LIFETIME = timedelta(hours=114)
SETUP_LIFETIME = timedelta(minutes=15)


class ProcessorError(GatewayRefusedError):
    def __init__(self, http_status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.http_status = http_status
        self.code = code


class ReusedIdError(ProcessorError, DuplicateIdError):
    def __init__(self, record_id: str) -> None:
        super().__init__(400, "HE_01", f"The id {record_id} already exists in our records")


class MissingRecordError(ProcessorError):
    def __init__(self, kind: str) -> None:
        super().__init__(404, "HE_02", f"{kind} does not exist in our records")


def apply_expiry(payment: PaymentRecord) -> PaymentRecord:
    is_authorized = payment.status is GatewayPaymentStatus.AUTHORIZED
    if is_authorized and payment.expires_at <= get_current_time():
        payment.status = GatewayPaymentStatus.FAILED
    return payment


def load_payment(transaction: Transaction, payment_id: str) -> PaymentRecord:
    payment = transaction.get_record(PaymentRecord, payment_id)
    if payment is None:
        raise MissingRecordError("Payment")
    return apply_expiry(payment)


def load_setup(transaction: Transaction, setup_id: str) -> SetupRecord | None:
    setup = transaction.get_record(SetupRecord, setup_id)
    if setup and setup.status is Outcome.PENDING and setup.expires_at <= get_current_time():
        setup.status = Outcome.FAILED
    return setup


def store_card(transaction: Transaction, customer_id: UUID, number: str) -> CardRecord:
    """The same customer and number give the same token, as Hyperswitch deduplicates cards."""
    card = CardRecord(
        id=f"pm_{sha256(f'{customer_id}{number}'.encode()).hexdigest()[:20]}",
        customer_id=customer_id,
        brand=cards.get_card_brand(number),
        last4=number[-4:],
        declines_authorizations=number == cards.AUTHORIZATION_DECLINED_CARD,
        fails_captures=number == cards.CAPTURE_FAILED_CARD,
    )
    transaction.save_record(card)
    return card


class Processor:
    def __init__(self, state_path: Path) -> None:
        self.store = Store(state_path)

    def create_customer(self, customer_id: UUID) -> None:
        with self.store.begin_transaction() as transaction:
            if transaction.get_record(CustomerRecord, customer_id):
                raise ProcessorError(400, "IR_12", f"Customer {customer_id} already exists")
            transaction.save_record(CustomerRecord(id=str(customer_id)))

    def create_card(self, customer_id: UUID, number: str) -> CardRecord:
        with self.store.begin_transaction() as transaction:
            return store_card(transaction, customer_id, number)

    def get_card(self, token: str | None) -> CardRecord | None:
        with self.store.begin_transaction() as transaction:
            return transaction.get_record(CardRecord, token)

    def delete_card(self, token: str) -> None:
        with self.store.begin_transaction() as transaction:
            card = transaction.get_record(CardRecord, token)
            if card is None or card.is_deleted:
                raise MissingRecordError("Payment method")
            card.is_deleted = True
            transaction.save_record(card)

    def create_setup(
        self, setup_id: str, customer_id: UUID, return_url: str, language: str
    ) -> SetupRecord:
        setup = SetupRecord(
            id=setup_id,
            customer_id=customer_id,
            return_url=return_url,
            language=language,
            expires_at=get_current_time() + SETUP_LIFETIME,
        )
        with self.store.begin_transaction() as transaction:
            if load_setup(transaction, setup_id):
                raise ReusedIdError(setup_id)
            transaction.save_record(setup)
        return setup

    def get_setup(self, setup_id: str) -> SetupRecord | None:
        with self.store.begin_transaction() as transaction:
            return load_setup(transaction, setup_id)

    def submit_setup(self, setup_id: str, number: str) -> SetupRecord:
        """Do what the hosted form does. A setup that has ended is returned unchanged."""
        with self.store.begin_transaction() as transaction:
            setup = load_setup(transaction, setup_id)
            if setup is None:
                raise MissingRecordError("Payment")
            if setup.status is not Outcome.PENDING:
                return setup
            if number == cards.SETUP_DECLINED_CARD:
                setup.status = Outcome.FAILED
            else:
                setup.status = Outcome.SUCCEEDED
                setup.token = store_card(transaction, setup.customer_id, number).id
            transaction.save_record(setup)
            return setup

    def authorize_payment(
        self,
        payment_id: str,
        customer_id: UUID,
        token: str,
        amount_cents: int,
        *,
        is_declined: bool = False,
    ) -> PaymentRecord:
        if amount_cents <= 0:
            raise ProcessorError(422, "IR_06", f"amount {amount_cents} must be positive")
        with self.store.begin_transaction() as transaction:
            card = transaction.get_record(CardRecord, token)
            if card is None or card.is_deleted or card.customer_id != customer_id:
                raise MissingRecordError("Payment method")
            if transaction.get_record(PaymentRecord, payment_id):
                raise ReusedIdError(payment_id)
            payment = PaymentRecord(
                id=payment_id,
                customer_id=customer_id,
                token=token,
                status=GatewayPaymentStatus.AUTHORIZED,
                amount_cents=amount_cents,
                expires_at=get_current_time() + AUTHORIZATION_LIFETIME,
            )
            if is_declined or card.declines_authorizations:
                payment.status = GatewayPaymentStatus.FAILED
            transaction.save_record(payment)
            return payment

    def capture_payment(
        self, payment_id: str, amount_cents: int, *, is_declined: bool = False
    ) -> PaymentRecord:
        with self.store.begin_transaction() as transaction:
            payment = load_payment(transaction, payment_id)
            if payment.status is not GatewayPaymentStatus.AUTHORIZED:
                raise ProcessorError(400, "IR_14", f"Cannot capture a {payment.status} payment")
            if not 0 < amount_cents <= payment.amount_cents:
                raise ProcessorError(422, "IR_06", f"amount_to_capture {amount_cents} is invalid")
            card = transaction.get_record(CardRecord, payment.token)
            if is_declined or card is None or card.is_deleted or card.fails_captures:
                payment.status = GatewayPaymentStatus.FAILED
            else:
                payment.status = GatewayPaymentStatus.CAPTURED
                payment.captured_cents = amount_cents
            transaction.save_record(payment)
            return payment

    def void_payment(self, payment_id: str) -> PaymentRecord:
        with self.store.begin_transaction() as transaction:
            payment = load_payment(transaction, payment_id)
            if payment.status is not GatewayPaymentStatus.AUTHORIZED:
                raise ProcessorError(400, "IR_16", f"Cannot cancel a {payment.status} payment")
            payment.status = GatewayPaymentStatus.VOIDED
            transaction.save_record(payment)
            return payment

    def get_payment(self, payment_id: str) -> PaymentRecord | None:
        with self.store.begin_transaction() as transaction:
            payment = transaction.get_record(PaymentRecord, payment_id)
            return payment and apply_expiry(payment)

    def refund_payment(
        self,
        refund_id: str,
        payment_id: str,
        amount_cents: int,
        *,
        status: Outcome = Outcome.SUCCEEDED,
    ) -> RefundRecord:
        with self.store.begin_transaction() as transaction:
            payment = load_payment(transaction, payment_id)
            if payment.status is not GatewayPaymentStatus.CAPTURED:
                raise ProcessorError(400, "IR_14", f"Cannot refund a {payment.status} payment")
            # The amount is checked before the id, so a replayed full refund is not an HE_01.
            if not 0 < amount_cents <= payment.captured_cents - payment.refunded_cents:
                raise ProcessorError(400, "IR_13", "The refund amount exceeds the amount captured")
            if transaction.get_record(RefundRecord, refund_id):
                raise ReusedIdError(refund_id)
            refund = RefundRecord(
                id=refund_id, payment_id=payment_id, amount_cents=amount_cents, status=status
            )
            if status is not Outcome.FAILED:
                payment.refunded_cents += amount_cents
            transaction.save_record(payment)
            transaction.save_record(refund)
            return refund

    def get_refund(self, refund_id: str) -> RefundRecord | None:
        """A pending refund succeeds when it is read back."""
        with self.store.begin_transaction() as transaction:
            refund = transaction.get_record(RefundRecord, refund_id)
            if refund and refund.status is Outcome.PENDING:
                refund.status = Outcome.SUCCEEDED
                transaction.save_record(refund)
            return refund

    def list_payments(self, customer_id: UUID | None = None) -> list[PaymentRecord]:
        """Return the ledger, oldest payment first."""
        with self.store.begin_transaction() as transaction:
            payments = transaction.list_records(PaymentRecord)
        return [apply_expiry(item) for item in payments if customer_id in (None, item.customer_id)]
