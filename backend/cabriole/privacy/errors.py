from cabriole.core.errors import ApiError


class DeletionBlockedByOrderError(ApiError):
    status = 409
    code = "deletion_blocked_by_order"

    def __init__(self) -> None:
        super().__init__("The customer has an active or scheduled order")


class DeletionBlockedByUnpaidChargeError(ApiError):
    status = 409
    code = "deletion_blocked_by_unpaid_charge"

    def __init__(self) -> None:
        super().__init__("The customer has an unpaid charge")
