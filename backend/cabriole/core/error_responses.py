from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic_core import ErrorDetails
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from cabriole.core import errors
from cabriole.core.errors import ApiError, FieldErrorCode
from cabriole.core.schemas import ApiModel

logger = structlog.get_logger()

MAX_REPORTED_FIELD_COUNT = 20
FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.TOO_SMALL,
    "greater_than_equal": FieldErrorCode.TOO_SMALL,
    "less_than": FieldErrorCode.TOO_LARGE,
    "less_than_equal": FieldErrorCode.TOO_LARGE,
    **{code.value: code for code in FieldErrorCode},
}
ERRORS_BY_HTTP_STATUS: dict[int, type[ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.BodyTooLargeError,
}
# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def list_error_codes(schema: dict[str, Any]) -> None:
    schema["enum"] = sorted(ApiError.known_codes)


class ErrorBody(ApiModel):
    code: str = Field(json_schema_extra=list_error_codes)
    message: str
    fields: dict[str, FieldErrorCode] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server or one of its dependencies failed"},
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(), error.status, error.headers)


def get_field_code(detail: ErrorDetails) -> FieldErrorCode:
    if detail["type"] == "string_too_short" and not detail["input"].strip():
        return FieldErrorCode.REQUIRED
    return FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    fields = {}
    messages = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        name = ".".join(str(part) for part in detail["loc"][1:]) or detail["loc"][0]
        fields[name] = get_field_code(detail)
        messages.append(f"{name}: {detail['msg']}")
    return errors.InvalidInputError("; ".join(messages), fields)


def convert_http_exception(error: HTTPException) -> ApiError:
    error_class = ERRORS_BY_HTTP_STATUS.get(error.status_code, errors.MalformedRequestError)
    api_error = error_class(error.detail)
    api_error.headers = dict(error.headers or {})
    return api_error


def is_transient_failure(error: Exception) -> bool:
    if isinstance(error, OSError | sqlalchemy_errors.TimeoutError):
        return True
    if isinstance(error, sqlalchemy_errors.DBAPIError):
        return error.connection_invalidated or is_transient_sqlstate(error.orig)
    return is_transient_sqlstate(error)


def is_transient_sqlstate(error: BaseException | None) -> bool:
    return str(getattr(error, "sqlstate", "")).startswith(TRANSIENT_SQLSTATE_CLASSES)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        return convert_http_exception(error)
    if is_transient_failure(error):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return errors.ServiceUnavailableError("PostgreSQL is unavailable; retry the request")
    logger.error("unhandled_exception", exc_info=error)
    return errors.InternalError("Unhandled server error; see the log entry for X-Request-ID")


async def handle_exception(_request: Request, error: Exception) -> JSONResponse:
    return create_error_response(convert_exception(error))


def add_exception_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
