from cabriole.core.errors import ApiError, FieldErrorCode


class EmailAlreadyUsedError(ApiError):
    status = 409
    code = "email_already_used"

    def __init__(self) -> None:
        super().__init__("email already has an account", {"email": FieldErrorCode.ALREADY_EXISTS})


class LastAdminError(ApiError):
    status = 409
    code = "last_admin"

    def __init__(self) -> None:
        super().__init__("The change would leave no active admin")


class DriverHasActiveOrderError(ApiError):
    status = 409
    code = "driver_has_active_order"

    def __init__(self) -> None:
        super().__init__("The driver has an active order; reassign or end it first")


class InvitationNotPendingError(ApiError):
    status = 409
    code = "invitation_not_pending"
