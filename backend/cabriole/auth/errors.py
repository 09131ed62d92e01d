from cabriole.core.errors import ApiError, FieldErrorCode


class InvalidCredentialsError(ApiError):
    status = 400
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password do not match an account")


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"

    def __init__(self) -> None:
        super().__init__("The account is suspended")


class IncorrectPasswordError(ApiError):
    status = 400
    code = "incorrect_password"

    def __init__(self) -> None:
        super().__init__(
            "currentPassword is incorrect", {"currentPassword": FieldErrorCode.INCORRECT}
        )


class IncorrectCodeError(ApiError):
    status = 400
    code = "incorrect_code"

    def __init__(self) -> None:
        super().__init__("code is incorrect", {"code": FieldErrorCode.INCORRECT})


class CodeExpiredError(ApiError):
    status = 400
    code = "code_expired"

    def __init__(self) -> None:
        super().__init__("The code has expired, was used or was never issued; request a new one")


class CodeAttemptsExhaustedError(ApiError):
    status = 400
    code = "code_attempts_exhausted"

    def __init__(self) -> None:
        super().__init__("The code has no attempts left; request a new one")
