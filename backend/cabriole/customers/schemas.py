from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from cabriole.auth.schemas import Code, CodeDelivery, Email, NewPassword
from cabriole.core.enums import Language, Role
from cabriole.core.schemas import STORABLE, ApiModel, Name, Phone, Place, limit_text
from cabriole.customers.models import SavedAddressKind


class PersonDetails(ApiModel):
    first_name: Name
    last_name: Name
    phone: Phone
    email: Email
    language: Language = Language.FRENCH


class SignUpRequest(PersonDetails):
    password: NewPassword


class SignUpChallenge(CodeDelivery):
    sign_up_id: UUID


class SignUpReference(ApiModel):
    sign_up_id: UUID


class SignUpVerification(SignUpReference):
    code: Code


class ProfileCard(ApiModel):
    """The payment provider does not always report the brand and the digits."""

    brand: str | None
    last4: str | None


class DriverAssignment(ApiModel):
    vehicle_label: str
    city_id: UUID
    city_name: str


class Profile(ApiModel):
    id: UUID
    role: Role
    email: str
    first_name: str
    last_name: str
    phone: str
    language: Language
    card: ProfileCard | None
    driver: DriverAssignment | None


class ProfileUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    first_name: Name | None = None
    last_name: Name | None = None
    phone: Phone | None = None
    language: Language | None = None


class SavedAddressInput(Place):
    kind: SavedAddressKind
    label: Annotated[str, limit_text(40, min_length=0), STORABLE] | None = Field(
        default=None, validate_default=True
    )

    @field_validator("label")
    @classmethod
    def check_label(cls, label: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("kind") != SavedAddressKind.OTHER:
            return None
        if not label:
            raise PydanticCustomError("required", "label is required when kind is other")
        return label


class SavedAddressView(Place):
    id: UUID
    kind: SavedAddressKind
    label: str | None
