from enum import StrEnum
from typing import ClassVar


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_SMALL = "too_small"
    TOO_LARGE = "too_large"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INCORRECT = "incorrect"
    ALREADY_EXISTS = "already_exists"
    OUTSIDE_SERVICE_AREA = "outside_service_area"
    SAME_AS_PICKUP = "same_as_pickup"
    TOO_SOON = "too_soon"
    TOO_FAR_AHEAD = "too_far_ahead"


class ApiError(Exception):
    """A refusal with a stable `code`. Each subclass's code is listed in the OpenAPI file."""

    status: ClassVar[int]
    code: ClassVar[str]
    known_codes: ClassVar[set[str]] = set()

    def __init_subclass__(cls) -> None:
        ApiError.known_codes.add(cls.code)

    def __init__(self, message: str, fields: dict[str, FieldErrorCode] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class MalformedRequestError(ApiError):
    status = 400
    code = "malformed_request"


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"


class InvalidInputError(ApiError):
    status = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_s: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_s)}


class InternalError(ApiError):
    status = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
