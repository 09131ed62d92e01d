import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from shapely import Point
from shapely.geometry import shape

from dev.geo.addresses import ADDRESSES
from dev.map.router import router

BASE_URL = "http://laptop.example.com:8000"


@pytest.fixture
def map_client(monkeypatch):
    monkeypatch.delenv("DEV_TILE_DIRECTORY", raising=False)
    app = FastAPI()
    app.include_router(router)
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def tile_client(map_client, tmp_path, monkeypatch):
    (tmp_path / "14/1").mkdir(parents=True)
    (tmp_path / "14/1/2.mvt").write_bytes(b"tile")
    monkeypatch.setenv("DEV_TILE_DIRECTORY", str(tmp_path))
    return map_client


async def get_source(client):
    return (await client.get("/dev/map/light.json")).json()["sources"]["city"]


async def get_layer(client, name):
    features = (await client.get("/dev/map/schematic.geojson")).json()["features"]
    return [shape(item["geometry"]) for item in features if item["properties"]["layer"] == name]


@pytest.mark.parametrize(("scheme", "expected_color"), [("light", "#E7EAE8"), ("dark", "#202524")])
async def test_ground_has_the_color_of_the_scheme(map_client, scheme, expected_color):
    style = (await map_client.get(f"/dev/map/{scheme}.json")).json()

    assert style["layers"][0]["paint"] == {"background-color": expected_color}


async def test_schematic_url_follows_the_request_host(map_client):
    assert (await get_source(map_client))["data"] == f"{BASE_URL}/dev/map/schematic.geojson"


async def test_no_address_lies_in_the_water_of_the_schematic(map_client):
    waters = await get_layer(map_client, "water")

    assert len(waters) == 3
    assert [
        address.name
        for address in ADDRESSES
        if any(water.contains(Point(address.coordinates[::-1])) for water in waters)
    ] == []


async def test_tile_directory_replaces_the_schematic(tile_client):
    [tile_url] = (await get_source(tile_client))["tiles"]

    assert (await tile_client.get(tile_url.format(z=14, x=1, y=2))).content == b"tile"


async def test_tiles_credit_openstreetmap(tile_client):
    assert "OpenStreetMap" in (await get_source(tile_client))["attribution"]


async def test_missing_tile_is_empty(tile_client):
    assert (await tile_client.get("/dev/map/tiles/14/9/9.mvt")).status_code == 204
