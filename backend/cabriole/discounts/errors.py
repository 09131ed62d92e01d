from cabriole.core.errors import ApiError


class DiscountUnknownError(ApiError):
    status = 409
    code = "discount_unknown"


class DiscountNotStartedError(ApiError):
    status = 409
    code = "discount_not_started"


class DiscountExpiredError(ApiError):
    status = 409
    code = "discount_expired"


class DiscountExhaustedError(ApiError):
    status = 409
    code = "discount_exhausted"


class DiscountAlreadyUsedError(ApiError):
    status = 409
    code = "discount_already_used"
