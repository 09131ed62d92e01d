from cabriole.core.errors import ApiError


class SignUpExpiredError(ApiError):
    status = 400
    code = "sign_up_expired"

    def __init__(self) -> None:
        super().__init__("signUpId is unknown, expired or already confirmed; sign up again")


class TooManySavedAddressesError(ApiError):
    status = 409
    code = "too_many_saved_addresses"
