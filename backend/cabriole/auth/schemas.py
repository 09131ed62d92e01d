from typing import Annotated

from pydantic import AfterValidator, StringConstraints, validate_email
from pydantic_core import PydanticCustomError

from cabriole.core.schemas import ApiModel, limit_text

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128


def normalize_email(text: str) -> str:
    try:
        _, email = validate_email(text)
    except PydanticCustomError as error:
        raise PydanticCustomError("invalid_email", "Value is not a valid email address") from error
    # Other addresses need SMTPUTF8, which many relays lack.
    if not email.isascii():
        raise PydanticCustomError("invalid_email", "Email address must be ASCII")
    return email.lower()


def normalize_code(text: str) -> str:
    code = "".join(text.split())
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise PydanticCustomError("invalid", f"Code must have {CODE_LENGTH} digits")
    return code


Email = Annotated[str, limit_text(254), AfterValidator(normalize_email)]
Code = Annotated[str, limit_text(20), AfterValidator(normalize_code)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class PasswordSignIn(ApiModel):
    email: Email
    password: Password


class CodeRequest(ApiModel):
    email: Email


class CodeSignIn(ApiModel):
    email: Email
    code: Code


class PasswordReset(CodeSignIn):
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class CodeDelivery(ApiModel):
    """The same reply whether or not the email has an account."""

    resend_after_s: int
    expires_in_s: int


class AccessToken(ApiModel):
    access_token: str
