"""What an email can say. A message is stored as JSON and rendered when it is sent."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import BaseModel, Field, TypeAdapter

from cabriole.core.enums import HandoverMethod, OrderType, Role


@dataclass(frozen=True)
class Attachment:
    """A PDF file."""

    filename: str
    content: bytes


class CodePurpose(StrEnum):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"


class OrderSnapshot(BaseModel):
    order_reference: str
    type: OrderType
    pickup_address: str
    dropoff_address: str | None
    scheduled_at: datetime | None
    total_cents: int


class CodeMessage(BaseModel):
    kind: Literal["code"] = "code"
    purpose: CodePurpose
    code: str


class AccountExistsMessage(BaseModel):
    kind: Literal["account_exists"] = "account_exists"


class PasswordChangedMessage(BaseModel):
    kind: Literal["password_changed"] = "password_changed"


class AccountDeletedMessage(BaseModel):
    kind: Literal["account_deleted"] = "account_deleted"


class InvitationMessage(BaseModel):
    kind: Literal["invitation"] = "invitation"
    role: Role
    email: str


class OrderConfirmedMessage(BaseModel):
    kind: Literal["order_confirmed"] = "order_confirmed"
    order: OrderSnapshot


class DriverAssignedMessage(BaseModel):
    kind: Literal["driver_assigned"] = "driver_assigned"
    order: OrderSnapshot


class NoDriverMessage(BaseModel):
    kind: Literal["no_driver"] = "no_driver"
    order: OrderSnapshot


class OrderChangedMessage(BaseModel):
    kind: Literal["order_changed"] = "order_changed"
    order: OrderSnapshot


class AuthorizationDeclinedMessage(BaseModel):
    kind: Literal["authorization_declined"] = "authorization_declined"
    order: OrderSnapshot


class OrderCancelledMessage(BaseModel):
    kind: Literal["order_cancelled"] = "order_cancelled"
    order: OrderSnapshot
    reason: str
    fee_cents: int


class HandoverMessage(BaseModel):
    kind: Literal["handover"] = "handover"
    order: OrderSnapshot
    at: datetime
    method: HandoverMethod
    receiver_name: str | None


class PaymentFailedMessage(BaseModel):
    kind: Literal["payment_failed"] = "payment_failed"
    order_reference: str
    amount_cents: int


class ReceiptMessage(BaseModel):
    kind: Literal["receipt"] = "receipt"
    order_reference: str
    number: str
    amount_cents: int


class CreditNoteMessage(BaseModel):
    kind: Literal["credit_note"] = "credit_note"
    order_reference: str
    number: str
    amount_cents: int


Message = (
    CodeMessage
    | AccountExistsMessage
    | PasswordChangedMessage
    | AccountDeletedMessage
    | InvitationMessage
    | OrderConfirmedMessage
    | DriverAssignedMessage
    | NoDriverMessage
    | OrderChangedMessage
    | AuthorizationDeclinedMessage
    | OrderCancelledMessage
    | HandoverMessage
    | PaymentFailedMessage
    | ReceiptMessage
    | CreditNoteMessage
)

MESSAGE_ADAPTER: TypeAdapter[Message] = TypeAdapter(Annotated[Message, Field(discriminator="kind")])
