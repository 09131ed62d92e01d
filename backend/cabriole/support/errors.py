from cabriole.core.errors import ApiError


class OrderNotEditableError(ApiError):
    status = 409
    code = "order_not_editable"


class PriceChangedError(ApiError):
    status = 409
    code = "price_changed"
