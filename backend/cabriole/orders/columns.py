"""Conversion between the nested trip of the API and the flat columns of an order."""

from typing import Any

from sqlalchemy import Row

from cabriole.orders.enums import CodeKind
from cabriole.orders.rules import HANDOVER_TYPES, MAX_CODE_ATTEMPTS, get_required_code
from cabriole.quotes.schemas import PricedTrip

OrderRow = Row[*tuple[Any, ...]]
Values = dict[str, Any]


def flatten_priced_trip(priced_trip: PricedTrip) -> Values:
    values = dict(priced_trip.trip)
    for name in ("pickup", "dropoff"):
        place = values.pop(name)
        for part in ("address", "lat", "lon"):
            values[f"{name}_{part}"] = getattr(place, part, None)
    snapshots = priced_trip.model_dump(
        mode="json", by_alias=False, include={"rates", "discount", "price"}
    )
    price = snapshots.pop("price")
    return {**values, **dict(priced_trip.route), **price, **snapshots}


def read_place(values: Values, name: str) -> Values | None:
    address = values[f"{name}_address"]
    if address is None:
        return None
    return {"address": address, "lat": values[f"{name}_lat"], "lon": values[f"{name}_lon"]}


def read_order_values(row: OrderRow) -> Values:
    """Return the row's columns with `pickup` and `dropoff` nested, ready for a response schema."""
    values = row._asdict()
    values["pickup"] = read_place(values, "pickup")
    values["dropoff"] = read_place(values, "dropoff")
    return values


def read_handover_code(row: OrderRow) -> str | None:
    return row.handover_code if row.type in HANDOVER_TYPES else None


def read_handover(row: OrderRow) -> Values | None:
    if row.handover_method is None:
        return None
    return {
        "method": row.handover_method,
        "at": row.ended_at,
        "receiver_name": row.handover_receiver_name,
    }


def read_incident(row: OrderRow) -> Values | None:
    if row.incident_kind is None:
        return None
    return {"kind": row.incident_kind, "note": row.incident_note, "at": row.incident_opened_at}


def read_required_code(row: OrderRow) -> Values | None:
    kind = get_required_code(row.type, row.state)
    if kind is None:
        return None
    is_pickup = kind is CodeKind.PICKUP
    failure_count = row.pickup_code_failure_count if is_pickup else row.handover_code_failure_count
    return {"kind": kind, "remaining_attempts": MAX_CODE_ATTEMPTS - failure_count}
