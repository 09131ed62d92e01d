from cabriole.core.errors import ApiError


class ConfirmationInProgressError(ApiError):
    status = 409
    code = "confirmation_in_progress"
