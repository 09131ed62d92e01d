import json
from uuid import uuid4

import pytest
from shapely import MultiPolygon, box, to_geojson
from sqlalchemy import select

from cabriole.audit.models import StaffAction
from cabriole.cities.schemas import MAX_ZONE_FILE_LENGTH
from cabriole.cities.seed import get_city_id
from cabriole.cities.service import find_service_area
from cabriole.core.enums import OrderType
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP, OUTSIDE_PLACE

LYON_ID = get_city_id("Lyon")
LYON_PATH = f"/admin/cities/{LYON_ID}"
DISPATCH_PATH = f"/support/cities/{LYON_ID}/dispatch"
CENTER_AND_AIRPORT = MultiPolygon([box(4.82, 45.75, 4.84, 45.76), box(5.06, 45.71, 5.09, 45.73)])
ZONE_FILE = {"content": to_geojson(CENTER_AND_AIRPORT)}
RATES = {
    "baseCents": 350,
    "perKmCents": 160,
    "perMinCents": 25,
    "tourPer30Cents": 0,
    "minCents": 900,
    "bookingFeeCents": 0,
    "vatBasisPoints": 550,
}
CHANGES = {
    "set_auto_dispatch": ("PUT", DISPATCH_PATH, {"autoDispatch": False}),
    "set_city_active": ("PATCH", LYON_PATH, {"active": False}),
    "set_tariff": ("PUT", f"{LYON_PATH}/tariffs/ride", RATES),
    "set_zone": ("PUT", f"{LYON_PATH}/zone", ZONE_FILE),
}


async def get_lyon(client, path="/cities"):
    return next(city for city in (await client.get(path)).json() if city["name"] == "Lyon")


async def find_ride_area(context, place):
    return await find_service_area(context, place.coordinates, OrderType.RIDE)


async def test_public_list_has_no_staff_field(client):
    assert set(await get_lyon(client)) == {"id", "name", "center", "zone", "active"}


async def test_support_switches_automatic_dispatch_off(create_account):
    support = await create_account("support")

    await support.client.put(DISPATCH_PATH, json={"autoDispatch": False})

    assert (await get_lyon(support.client, "/support/cities"))["autoDispatch"] is False


async def test_paused_city_is_listed_as_inactive(admin, client):
    await admin.client.patch(LYON_PATH, json={"active": False})

    assert (await get_lyon(client))["active"] is False


async def test_detail_lists_one_tariff_per_order_type(admin):
    tariffs = (await admin.client.get(LYON_PATH)).json()["tariffs"]

    assert [tariff["type"] for tariff in tariffs] == list(OrderType)


async def test_unknown_city_is_not_found(admin):
    assert (await admin.client.get(f"/admin/cities/{uuid4()}")).status_code == 404


async def test_new_tariff_applies_at_once(admin, context):
    await admin.client.put(f"{LYON_PATH}/tariffs/ride", json=RATES)

    assert (await find_ride_area(context, CHECK_PICKUP)).rates.model_dump() == RATES


async def test_negative_rate_is_a_field_error(admin):
    response = await admin.client.put(f"{LYON_PATH}/tariffs/ride", json={**RATES, "minCents": -1})

    assert response.json()["fields"] == {"minCents": "too_small"}


async def test_preview_describes_the_zone(admin):
    preview = (await admin.client.post(f"{LYON_PATH}/zone/preview", json=ZONE_FILE)).json()

    assert preview["zone"]["type"] == "MultiPolygon"
    assert (preview["areaKm2"], preview["vertexCount"], preview["containsCenter"]) == (
        6.9,
        10,
        True,
    )


async def test_preview_saves_nothing(admin, client):
    expected = await get_lyon(client)

    await admin.client.post(f"{LYON_PATH}/zone/preview", json=ZONE_FILE)

    assert await get_lyon(client) == expected


async def test_new_zone_applies_at_once(admin, context):
    assert await find_ride_area(context, CHECK_DROPOFF) is not None

    await admin.client.put(f"{LYON_PATH}/zone", json=ZONE_FILE)

    assert await find_ride_area(context, CHECK_DROPOFF) is None
    assert (await find_ride_area(context, OUTSIDE_PLACE)).city_id == LYON_ID


async def test_refused_zone_names_its_cause(admin):
    swapped = {"content": to_geojson(box(45.75, 4.82, 45.76, 4.84))}

    response = await admin.client.put(f"{LYON_PATH}/zone", json=swapped)

    assert (response.status_code, response.json()["code"]) == (422, "zone_swapped")


async def test_zone_over_another_city_is_refused(admin):
    marseille = (await admin.client.get(f"/admin/cities/{get_city_id('Marseille')}")).json()

    response = await admin.client.put(
        f"/admin/cities/{get_city_id('Aix-en-Provence')}/zone",
        json={"content": json.dumps(marseille["zone"])},
    )

    assert response.json()["code"] == "zone_overlaps_city"


async def test_oversized_file_is_a_field_error(admin):
    oversized = {"content": " " * (MAX_ZONE_FILE_LENGTH + 1)}

    response = await admin.client.put(f"{LYON_PATH}/zone", json=oversized)

    assert response.json()["fields"] == {"content": "too_long"}


@pytest.mark.parametrize("action", CHANGES)
async def test_each_change_is_recorded(admin, context, action):
    method, path, body = CHANGES[action]

    await admin.client.request(method, path, json=body)

    records = select(StaffAction.action, StaffAction.actor_id, StaffAction.subject_id)
    assert (await context.database.execute(records)).all() == [(action, admin.id, LYON_ID)]


@pytest.mark.parametrize("action", ["set_city_active", "set_tariff", "set_zone"])
async def test_support_cannot_configure_a_city(create_account, action):
    method, path, body = CHANGES[action]
    support = await create_account("support")

    assert (await support.client.request(method, path, json=body)).status_code == 403
