from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from cabriole.adapters.coordinates import Coordinates
from cabriole.core.phones import parse_french_phone

Item = TypeVar("Item")

MIN_YEAR = 2000
MAX_YEAR = 2100


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_null_character(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("invalid", "Text must not contain U+0000")
    return text


def normalize_phone(text: str) -> str:
    phone = parse_french_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "Value is not a valid French phone number")
    return phone


def normalize_instant(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise PydanticCustomError("invalid", "Year must be between 2000 and 2100")
    return instant.astimezone(UTC)


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store U+0000.
STORABLE = AfterValidator(reject_null_character)

Name = Annotated[str, limit_text(80), STORABLE]
AddressText = Annotated[str, limit_text(200), STORABLE]
Reason = Annotated[str, limit_text(300), STORABLE]
Phone = Annotated[str, limit_text(30), AfterValidator(normalize_phone)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Cents = Annotated[int, Field(ge=0, le=1_000_000)]


class Point(ApiModel):
    lat: Latitude
    lon: Longitude

    @property
    def coordinates(self) -> Coordinates:
        return Coordinates(self.lat, self.lon)


class Place(Point):
    address: AddressText


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None
