from cabriole.core.errors import ApiError


class PositionRequiredError(ApiError):
    status = 422
    code = "position_required"


class PingInFutureError(ApiError):
    status = 422
    code = "ping_in_future"
