from datetime import UTC, datetime

from cabriole.core.enums import HandoverMethod, OrderType, Role
from cabriole.notifications import messages

INSTANT = datetime(2027, 3, 29, 6, 0, tzinfo=UTC)
RIDE = messages.OrderSnapshot(
    order_reference="K7M-4QD",
    type=OrderType.RIDE,
    pickup_address="12 place Bellecour, 69002 Lyon",
    dropoff_address="Parc de la Tête d’Or, 69006 Lyon",
    scheduled_at=None,
    total_cents=1110,
)
TOUR = RIDE.model_copy(
    update={"type": OrderType.TOUR, "dropoff_address": None, "scheduled_at": INSTANT}
)
ESCORT = RIDE.model_copy(update={"type": OrderType.CHILD})
DELIVERY = RIDE.model_copy(update={"type": OrderType.DELIVERY})

SAMPLE_MESSAGES = [
    *(messages.CodeMessage(purpose=purpose, code="042917") for purpose in messages.CodePurpose),
    messages.AccountExistsMessage(),
    messages.PasswordChangedMessage(),
    messages.AccountDeletedMessage(),
    messages.InvitationMessage(role=Role.DRIVER, email="karim@example.com"),
    messages.InvitationMessage(role=Role.SUPPORT, email="ines@example.com"),
    messages.OrderConfirmedMessage(order=RIDE),
    messages.DriverAssignedMessage(order=ESCORT),
    messages.NoDriverMessage(order=RIDE),
    messages.OrderChangedMessage(order=TOUR),
    messages.AuthorizationDeclinedMessage(order=TOUR),
    messages.OrderCancelledMessage(order=RIDE, reason="Train annulé", fee_cents=0),
    messages.OrderCancelledMessage(order=RIDE, reason="Train annulé", fee_cents=300),
    *(
        messages.HandoverMessage(order=order, at=INSTANT, method=method, receiver_name=name)
        for order, method, name in (
            (ESCORT, HandoverMethod.CODE, None),
            (ESCORT, HandoverMethod.SUPPORT, None),
            (DELIVERY, HandoverMethod.RECEIVER_NAME, "Léa Roux"),
        )
    ),
    messages.PaymentFailedMessage(order_reference="K7M-4QD", amount_cents=1110),
    messages.ReceiptMessage(order_reference="K7M-4QD", number="R-2027-000042", amount_cents=1110),
    messages.CreditNoteMessage(order_reference="K7M-4QD", number="A-2027-000003", amount_cents=300),
]
