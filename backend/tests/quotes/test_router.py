import pytest

from cabriole.adapters.router import RoutingError
from cabriole.quotes.service import QUOTE_LIMIT
from cabriole.quotes.tasks import delete_expired_quotes
from dev.geo.addresses import OUTSIDE_PLACE
from tests.scenarios import (
    PICKUP,
    confirm_quote,
    format_time_from_now,
    read_body,
    read_error,
    request_quote,
)

PARIS_PLACE = {"address": "Hôtel de Ville", "lat": 48.8566, "lon": 2.3522}


@pytest.fixture
def fail_routing(adapters, monkeypatch):
    def fail_routing(failure_count):
        failures = [RoutingError("timeout")] * failure_count
        get_route = adapters.router.get_route

        async def get_route_after_failures(*points):
            if failures:
                raise failures.pop()
            return await get_route(*points)

        monkeypatch.setattr(adapters.router, "get_route", get_route_after_failures)

    return fail_routing


async def test_ride_of_3200_metres_and_14_minutes_costs_1110(customer):
    quote = read_body(await request_quote(customer))

    assert (quote["distanceM"], quote["durationS"], quote["totalCents"]) == (3200, 840, 1110)


async def test_large_parcel_adds_500(customer):
    small = read_body(await request_quote(customer, type="delivery", parcelSize="S"))
    large = read_body(await request_quote(customer, type="delivery", parcelSize="L"))

    assert large["totalCents"] - small["totalCents"] == 500


async def test_tour_needs_no_router(customer, fail_routing):
    fail_routing(2)

    quote = read_body(await request_quote(customer, type="tour"))

    assert [line["kind"] for line in quote["lines"]] == ["tour", "booking_fee"]


async def test_fields_of_another_type_are_not_priced(customer):
    quote = read_body(await request_quote(customer, parcelSize="L", tourMinutes=120))

    assert quote["totalCents"] == 1110


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"dropoff": None}, {"dropoff": "required"}),
        ({"dropoff": PICKUP}, {"dropoff": "same_as_pickup"}),
        ({"passengers": 3}, {"passengers": "too_large"}),
        ({"note": "a" * 301}, {"note": "too_long"}),
        ({"type": "tour", "tourMinutes": 45}, {"tourMinutes": "invalid"}),
        ({"type": "pickup", "recipientPhone": None}, {"recipientPhone": "required"}),
        ({"type": "delivery", "recipientPhone": "06 12"}, {"recipientPhone": "invalid_phone"}),
        (
            {"type": "child", "meetContactName": " ", "meetContactPhone": ""},
            {"meetContactName": "required", "meetContactPhone": "required"},
        ),
    ],
)
async def test_invalid_trip_names_its_fields(customer, fields, expected_errors):
    response = await request_quote(customer, **fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected_errors)


@pytest.mark.parametrize(
    ("lead_time", "expected_error"),
    [({"minutes": 14}, "too_soon"), ({"days": 7, "minutes": 1}, "too_far_ahead")],
)
async def test_scheduled_time_is_limited(customer, lead_time, expected_error):
    response = await request_quote(customer, scheduledAt=format_time_from_now(**lead_time))

    assert response.json()["fields"] == {"scheduledAt": expected_error}


@pytest.mark.parametrize(
    ("name", "place"),
    [
        ("pickup", OUTSIDE_PLACE.model_dump()),
        ("dropoff", OUTSIDE_PLACE.model_dump()),
        ("dropoff", PARIS_PLACE),
    ],
)
async def test_both_ends_must_be_in_one_zone(customer, name, place):
    response = await request_quote(customer, **{name: place})

    assert read_error(response) == (422, "outside_service_area")
    assert response.json()["fields"] == {name: "outside_service_area"}


async def test_one_routing_failure_is_retried(customer, fail_routing):
    fail_routing(1)

    assert read_body(await request_quote(customer))["totalCents"] == 1110


async def test_two_routing_failures_leave_the_price_unavailable(customer, fail_routing):
    fail_routing(2)

    assert read_error(await request_quote(customer)) == (503, "price_unavailable")


async def test_quotes_are_rate_limited(customer):
    for _ in range(QUOTE_LIMIT.allowance.amount):
        await request_quote(customer, dropoff=None)

    assert read_error(await request_quote(customer)) == (429, "rate_limited")


async def test_expired_quotes_are_deleted_after_a_day(customer, advance_clock, run_jobs):
    quote = read_body(await request_quote(customer))
    advance_clock(days=1, minutes=11)

    await run_jobs(delete_expired_quotes)

    assert read_error(await confirm_quote(customer, quote)) == (404, "not_found")
