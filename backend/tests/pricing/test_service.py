from fractions import Fraction

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cabriole.core.enums import ParcelSize
from cabriole.pricing.schemas import DiscountTerms, TariffRates
from cabriole.pricing.service import calculate_net_cents, calculate_price

RATES = TariffRates(
    base_cents=300,
    per_km_cents=150,
    per_min_cents=20,
    tour_per30_cents=2200,
    min_cents=800,
    booking_fee_cents=50,
    vat_basis_points=1000,
)
SEEDED = settings(derandomize=True, database=None, max_examples=200, deadline=None)


def create_discount(percent_off=None, amount_off_cents=None):
    return DiscountTerms(code="CODE", percent_off=percent_off, amount_off_cents=amount_off_cents)


cents = st.integers(0, 5000)
tariffs = st.builds(TariffRates, **dict.fromkeys(TariffRates.model_fields, cents))
distances = st.integers(0, 50_000)
durations = st.integers(0, 20_000)
discounts = st.builds(create_discount, percent_off=st.integers(1, 50)) | st.builds(
    create_discount, amount_off_cents=st.integers(1, 100_000)
)
prices = st.builds(
    calculate_price,
    tariffs,
    distance_m=distances,
    duration_s=durations,
    tour_minutes=st.sampled_from([None, 30, 60, 90, 120]),
    parcel_size=st.none() | st.sampled_from(ParcelSize),
    discount=st.none() | discounts,
)


@pytest.mark.parametrize(
    ("arguments", "expected_total_cents"),
    [
        ({}, 1110),
        ({"distance_m": 3230}, 1115),
        ({"distance_m": 500, "duration_s": 120}, 850),
        ({"parcel_size": ParcelSize.MEDIUM}, 1310),
        ({"parcel_size": ParcelSize.LARGE}, 1610),
        ({"tour_minutes": 90}, 6650),
        ({"discount": create_discount(percent_off=20)}, 888),
        ({"discount": create_discount(percent_off=15)}, 943),
        ({"discount": create_discount(amount_off_cents=5000)}, 0),
    ],
)
def test_total_follows_the_tariff(arguments, expected_total_cents):
    price = calculate_price(RATES, **{"distance_m": 3200, "duration_s": 840, **arguments})

    assert price.total_cents == expected_total_cents


def test_net_amount_of_1110_at_ten_percent_is_1009():
    assert calculate_net_cents(1110, 1000) == 1009


@SEEDED
@given(prices)
def test_lines_add_up_to_the_total(price):
    assert sum(line.amount_cents for line in price.lines) == price.total_cents


@SEEDED
@given(prices)
def test_total_lies_between_zero_and_the_subtotal(price):
    assert 0 <= price.total_cents <= price.quote_cents


@SEEDED
@given(prices)
def test_only_the_discount_line_is_negative(price):
    assert all((line.amount_cents < 0) == (line.kind == "discount") for line in price.lines)


@SEEDED
@given(tariffs, distances, durations)
def test_fare_is_rounded_once(rates, distance_m, duration_s):
    exact_fare = (
        rates.base_cents
        + rates.per_km_cents * Fraction(distance_m, 1000)
        + rates.per_min_cents * Fraction(duration_s, 60)
    )
    exact_total = max(rates.min_cents, exact_fare) + rates.booking_fee_cents

    price = calculate_price(rates, distance_m=distance_m, duration_s=duration_s)

    assert -Fraction(1, 2) < price.total_cents - exact_total <= Fraction(1, 2)


@SEEDED
@given(tariffs, distances, distances, durations)
def test_a_longer_trip_never_costs_less(rates, distance_m, extra_m, duration_s):
    shorter = calculate_price(rates, distance_m=distance_m, duration_s=duration_s)
    longer = calculate_price(rates, distance_m=distance_m + extra_m, duration_s=duration_s)

    assert longer.total_cents >= shorter.total_cents
