from enum import StrEnum
from typing import Annotated

from pydantic import Field

from cabriole.core.schemas import ApiModel, Cents


class TariffRates(ApiModel):
    base_cents: Cents
    per_km_cents: Cents
    per_min_cents: Cents
    tour_per30_cents: Cents
    min_cents: Cents
    booking_fee_cents: Cents
    vat_basis_points: Annotated[int, Field(ge=0, le=10_000)]


class DiscountTerms(ApiModel):
    code: str
    percent_off: int | None
    amount_off_cents: int | None


class PriceLineKind(StrEnum):
    BASE = "base"
    DISTANCE = "distance"
    DURATION = "duration"
    MINIMUM_SUPPLEMENT = "minimum_supplement"
    TOUR = "tour"
    PARCEL_SURCHARGE = "parcel_surcharge"
    BOOKING_FEE = "booking_fee"
    DISCOUNT = "discount"
    CANCELLATION_FEE = "cancellation_fee"


class PriceLine(ApiModel):
    kind: PriceLineKind
    # Negative for a discount, so that the lines add up to the total.
    amount_cents: int


class Price(ApiModel):
    lines: list[PriceLine]
    quote_cents: int
    discount_cents: int
    total_cents: int
