"""Pure price arithmetic on exact fractions of a cent."""

from fractions import Fraction
from math import floor

from cabriole.core.enums import ParcelSize
from cabriole.pricing.schemas import DiscountTerms, Price, PriceLine, PriceLineKind, TariffRates

PARCEL_SURCHARGE_CENTS = {ParcelSize.SMALL: 0, ParcelSize.MEDIUM: 200, ParcelSize.LARGE: 500}
BASIS_POINTS_PER_UNIT = 10_000

Amounts = dict[PriceLineKind, int]


def round_half_up(value: Fraction) -> int:
    return floor(value + Fraction(1, 2))


def itemize_metered_fare(rates: TariffRates, distance_m: int, duration_s: int) -> Amounts:
    distance_cents = Fraction(rates.per_km_cents * distance_m, 1000)
    duration_cents = Fraction(rates.per_min_cents * duration_s, 60)
    metered_cents = round_half_up(distance_cents + duration_cents)
    distance_line_cents = round_half_up(distance_cents)
    return {
        PriceLineKind.BASE: rates.base_cents,
        PriceLineKind.DISTANCE: distance_line_cents,
        # The fare is rounded once; this line takes the remainder so that the lines add up.
        PriceLineKind.DURATION: metered_cents - distance_line_cents,
        PriceLineKind.MINIMUM_SUPPLEMENT: max(
            0, rates.min_cents - rates.base_cents - metered_cents
        ),
    }


def calculate_discount(subtotal_cents: int, discount: DiscountTerms | None) -> int:
    if discount is None:
        return 0
    if discount.percent_off is not None:
        return round_half_up(Fraction(subtotal_cents * discount.percent_off, 100))
    return min(subtotal_cents, discount.amount_off_cents or 0)


def calculate_price(
    rates: TariffRates,
    *,
    distance_m: int,
    duration_s: int,
    tour_minutes: int | None = None,
    parcel_size: ParcelSize | None = None,
    discount: DiscountTerms | None = None,
) -> Price:
    if tour_minutes is None:
        amounts = itemize_metered_fare(rates, distance_m, duration_s)
    else:
        amounts = {PriceLineKind.TOUR: rates.tour_per30_cents * (tour_minutes // 30)}
    if parcel_size is not None:
        amounts[PriceLineKind.PARCEL_SURCHARGE] = PARCEL_SURCHARGE_CENTS[parcel_size]
    amounts[PriceLineKind.BOOKING_FEE] = rates.booking_fee_cents

    quote_cents = sum(amounts.values())
    discount_cents = calculate_discount(quote_cents, discount)
    amounts[PriceLineKind.DISCOUNT] = -discount_cents
    return Price(
        lines=[
            PriceLine(kind=kind, amount_cents=cents) for kind, cents in amounts.items() if cents
        ],
        quote_cents=quote_cents,
        discount_cents=discount_cents,
        total_cents=quote_cents - discount_cents,
    )


def calculate_net_cents(gross_cents: int, vat_basis_points: int) -> int:
    """Return the amount without VAT; the VAT is the remainder of `gross_cents`."""
    return round_half_up(
        Fraction(gross_cents * BASIS_POINTS_PER_UNIT, BASIS_POINTS_PER_UNIT + vat_basis_points)
    )
