from cabriole.core.errors import ApiError


class OutsideServiceAreaError(ApiError):
    status = 422
    code = "outside_service_area"


class PriceUnavailableError(ApiError):
    status = 503
    code = "price_unavailable"


class QuoteExpiredError(ApiError):
    status = 409
    code = "quote_expired"
