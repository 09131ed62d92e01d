from cabriole.core.errors import ApiError


class CardRequiredError(ApiError):
    status = 402
    code = "card_required"


class CardDeclinedError(ApiError):
    status = 402
    code = "card_declined"


class PaymentUnavailableError(ApiError):
    status = 503
    code = "payment_unavailable"


class CardSetupIncompleteError(ApiError):
    status = 409
    code = "card_setup_incomplete"


class BillNotUnpaidError(ApiError):
    status = 409
    code = "bill_not_unpaid"


class ChargeInProgressError(ApiError):
    status = 409
    code = "charge_in_progress"


class RefundTooLargeError(ApiError):
    status = 409
    code = "refund_too_large"


class RefundIdReusedError(ApiError):
    status = 409
    code = "refund_id_reused"
