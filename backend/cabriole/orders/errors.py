from uuid import UUID

from cabriole.core.errors import ApiError, NotFoundError


def create_order_not_found_error(order_id: UUID) -> NotFoundError:
    return NotFoundError(f"Order {order_id} does not exist")


class InvalidTransitionError(ApiError):
    status = 409
    code = "invalid_transition"


class VersionConflictError(ApiError):
    status = 409
    code = "version_conflict"


class OrderNotDueError(ApiError):
    status = 409
    code = "order_not_due"


class DriverBusyError(ApiError):
    status = 409
    code = "driver_busy"


class DriverOffDutyError(ApiError):
    status = 409
    code = "driver_off_duty"


class DriverNotEligibleError(ApiError):
    status = 409
    code = "driver_not_eligible"


class OrderCodeIncorrectError(ApiError):
    status = 422
    code = "order_code_incorrect"


class OrderCodeLockedError(ApiError):
    status = 409
    code = "order_code_locked"


class SupportRequiredError(ApiError):
    status = 409
    code = "support_required"


class IncidentNotAllowedError(ApiError):
    status = 409
    code = "incident_not_allowed"


class AbsenceTooEarlyError(ApiError):
    status = 409
    code = "absence_too_early"
