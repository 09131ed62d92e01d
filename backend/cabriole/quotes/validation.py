from datetime import datetime, timedelta

from pydantic.alias_generators import to_camel

from cabriole.adapters.coordinates import calculate_distance_m
from cabriole.core.enums import PARCEL_TYPES, OrderType
from cabriole.core.errors import FieldErrorCode, InvalidInputError
from cabriole.quotes.schemas import Trip

MIN_LEAD_TIME = timedelta(minutes=15)
MAX_LEAD_TIME = timedelta(days=7)
# Two geocodings of one address differ by a few metres.
MIN_TRIP_DISTANCE_M = 10

PARCEL_FIELDS = ("dropoff", "parcel_size", "recipient_name", "recipient_phone")
REQUIRED_FIELDS = {
    OrderType.RIDE: ("dropoff",),
    OrderType.CHILD: ("dropoff", "child_name", "meet_contact_name", "meet_contact_phone"),
    OrderType.DELIVERY: PARCEL_FIELDS,
    OrderType.PICKUP: PARCEL_FIELDS,
    OrderType.TOUR: ("tour_minutes",),
}
TYPE_SPECIFIC_FIELDS = {name for names in REQUIRED_FIELDS.values() for name in names}


def find_schedule_error(scheduled_at: datetime | None, now: datetime) -> FieldErrorCode | None:
    if scheduled_at is None:
        return None
    if scheduled_at < now + MIN_LEAD_TIME:
        return FieldErrorCode.TOO_SOON
    if scheduled_at > now + MAX_LEAD_TIME:
        return FieldErrorCode.TOO_FAR_AHEAD
    return None


def remove_unrelated_fields(trip: Trip) -> Trip:
    unrelated_fields = TYPE_SPECIFIC_FIELDS.difference(REQUIRED_FIELDS[trip.type])
    passengers = None if trip.type in PARCEL_TYPES else trip.passengers or 1
    return trip.model_copy(update={**dict.fromkeys(unrelated_fields), "passengers": passengers})


def validate_trip(trip: Trip, now: datetime, *, is_schedule_checked: bool = True) -> Trip:
    """Return `trip` with only its type's fields, or raise with every field error at once."""
    trip = remove_unrelated_fields(trip)
    fields = {
        to_camel(name): FieldErrorCode.REQUIRED
        for name in REQUIRED_FIELDS[trip.type]
        if getattr(trip, name) is None
    }
    if trip.dropoff is not None:
        distance_m = calculate_distance_m(trip.pickup.coordinates, trip.dropoff.coordinates)
        if distance_m < MIN_TRIP_DISTANCE_M:
            fields["dropoff"] = FieldErrorCode.SAME_AS_PICKUP
    if is_schedule_checked and (schedule_error := find_schedule_error(trip.scheduled_at, now)):
        fields["scheduledAt"] = schedule_error
    if fields:
        raise InvalidInputError(
            "; ".join(f"{name}: {code}" for name, code in fields.items()), fields
        )
    return trip
