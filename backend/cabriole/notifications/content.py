"""Turns a message into the blocks that the HTML and text templates both lay out."""

from dataclasses import dataclass, field
from typing import assert_never
from urllib.parse import urlencode

from cabriole.core.enums import OrderType, Role
from cabriole.notifications import messages
from cabriole.notifications.translations import Catalog


@dataclass(frozen=True)
class Content:
    """`rows` and `amount` pair a key of the catalog's labels with a formatted value."""

    table_name: str
    # Replaces the table's own body.
    body: str | None = None
    code: str | None = None
    # The target of the table's button, relative to WEB_URL.
    link_path: str | None = None
    reference: str | None = None
    order: messages.OrderSnapshot | None = None
    rows: dict[str, str] = field(default_factory=dict)
    amount: tuple[str, str] | None = None
    is_warning: bool = False


def build_order_content(
    table_name: str, order: messages.OrderSnapshot, catalog: Catalog, *, is_warning: bool = False
) -> Content:
    scheduled_at = order.scheduled_at
    return Content(
        table_name,
        reference=order.order_reference,
        order=order,
        rows={"scheduled_at": catalog.format_instant(scheduled_at)} if scheduled_at else {},
        amount=("total", catalog.format_cents(order.total_cents)),
        is_warning=is_warning,
    )


def build_cancellation_content(
    message: messages.OrderCancelledMessage, catalog: Catalog
) -> Content:
    return Content(
        "order_cancelled_with_fee" if message.fee_cents else "order_cancelled_free",
        reference=message.order.order_reference,
        order=message.order,
        rows={"reason": message.reason} if message.reason else {},
        amount=("fee", catalog.format_cents(message.fee_cents)) if message.fee_cents else None,
    )


def build_handover_content(message: messages.HandoverMessage, catalog: Catalog) -> Content:
    rows = {"handover_at": catalog.format_instant(message.at)}
    if message.receiver_name:
        rows["receiver"] = message.receiver_name
    return Content(
        "handover_child" if message.order.type == OrderType.CHILD else "handover_parcel",
        body=catalog.tables["handover_methods"][message.method],
        reference=message.order.order_reference,
        order=message.order,
        rows=rows,
    )


def build_document_content(
    message: messages.ReceiptMessage | messages.CreditNoteMessage, catalog: Catalog
) -> Content:
    amount_label = "amount_paid" if message.kind == "receipt" else "amount_refunded"
    return Content(
        message.kind,
        reference=message.order_reference,
        rows={"order": message.order_reference, message.kind: message.number},
        amount=(amount_label, catalog.format_cents(message.amount_cents)),
    )


def build_content(message: messages.Message, catalog: Catalog) -> Content:
    match message:
        case messages.CodeMessage():
            return Content(f"code_{message.purpose}", code=message.code)
        case (
            messages.AccountExistsMessage()
            | messages.PasswordChangedMessage()
            | messages.AccountDeletedMessage()
        ):
            return Content(message.kind)
        case messages.InvitationMessage():
            return Content(
                "invitation_driver" if message.role == Role.DRIVER else "invitation_console",
                link_path=f"/invitation?{urlencode({'email': message.email})}",
            )
        case (
            messages.OrderConfirmedMessage()
            | messages.DriverAssignedMessage()
            | messages.OrderChangedMessage()
        ):
            return build_order_content(message.kind, message.order, catalog)
        case messages.AuthorizationDeclinedMessage():
            return build_order_content(message.kind, message.order, catalog, is_warning=True)
        case messages.NoDriverMessage():
            order = message.order
            return Content(message.kind, reference=order.order_reference, order=order)
        case messages.OrderCancelledMessage():
            return build_cancellation_content(message, catalog)
        case messages.HandoverMessage():
            return build_handover_content(message, catalog)
        case messages.PaymentFailedMessage():
            return Content(
                message.kind,
                reference=message.order_reference,
                rows={"order": message.order_reference},
                amount=("amount_due", catalog.format_cents(message.amount_cents)),
                is_warning=True,
            )
        case messages.ReceiptMessage() | messages.CreditNoteMessage():
            return build_document_content(message, catalog)
        case _:
            assert_never(message)
