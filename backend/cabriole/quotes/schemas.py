from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from cabriole.core.enums import OrderType, ParcelSize
from cabriole.core.schemas import STORABLE, ApiModel, Instant, Name, Phone, Place, limit_text
from cabriole.discounts.schemas import MAX_CODE_LENGTH, DiscountRefusal
from cabriole.pricing.schemas import DiscountTerms, Price, TariffRates


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BLANK_IS_NONE = BeforeValidator(convert_blank_to_none)

OptionalName = Annotated[Name | None, BLANK_IS_NONE]
OptionalPhone = Annotated[Phone | None, BLANK_IS_NONE]
Note = Annotated[str, limit_text(300), STORABLE]
TypedCode = Annotated[str, limit_text(MAX_CODE_LENGTH), STORABLE]


class Trip(ApiModel):
    """What a customer asks for. Fields that do not belong to `type` are ignored."""

    type: OrderType
    pickup: Place
    dropoff: Place | None = None
    scheduled_at: Instant | None = None
    tour_minutes: Literal[30, 60, 90, 120] | None = None
    passengers: Annotated[int, Field(ge=1, le=2)] | None = None
    child_name: OptionalName = None
    meet_contact_name: OptionalName = None
    meet_contact_phone: OptionalPhone = None
    parcel_size: ParcelSize | None = None
    recipient_name: OptionalName = None
    recipient_phone: OptionalPhone = None
    note: Annotated[Note | None, BLANK_IS_NONE] = None


class QuoteRequest(Trip):
    discount_code: Annotated[TypedCode | None, BLANK_IS_NONE] = None


class TripRoute(ApiModel):
    distance_m: int
    duration_s: int
    # An encoded polyline of precision 5; a tour has none.
    route_geometry: str | None


class PricedTrip(ApiModel):
    trip: Trip
    route: TripRoute
    rates: TariffRates
    discount: DiscountTerms | None
    price: Price


class Quote(TripRoute, Price):
    id: UUID
    city_id: UUID
    expires_at: datetime
    discount: DiscountTerms | None
    discount_refusal: DiscountRefusal | None
