from cabriole.core.errors import ApiError


class OfferUnavailableError(ApiError):
    status = 409
    code = "offer_unavailable"
