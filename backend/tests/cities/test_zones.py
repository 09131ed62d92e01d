import json
from math import cos, sin, tau

import pytest
from shapely.geometry import shape

from cabriole.adapters.coordinates import Coordinates
from cabriole.cities import errors
from cabriole.cities.zones import MAX_VERTEX_COUNT, calculate_area_km2, parse_zone

CENTER = Coordinates(45.76, 4.84)
RING = [[4.8, 45.7], [4.9, 45.7], [4.9, 45.8], [4.8, 45.8], [4.8, 45.7]]
HOLE = [[4.82, 45.72], [4.83, 45.72], [4.83, 45.73], [4.82, 45.72]]
MARKER = {"type": "Point", "coordinates": [2.35, 48.85]}


def build_polygon(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


def build_feature(geometry):
    return {"type": "Feature", "properties": {}, "geometry": geometry}


def build_collection(*geometries, **members):
    features = [build_feature(geometry) for geometry in geometries]
    return {"type": "FeatureCollection", **members, "features": features}


def shift_ring(lon_offset):
    return [[lon + lon_offset, lat] for lon, lat in RING]


def build_circle(vertex_count):
    angles = [tau * index / vertex_count for index in [*range(vertex_count), 0]]
    return [[4.84 + cos(angle) / 10, 45.76 + sin(angle) / 10] for angle in angles]


def parse_document(document):
    return parse_zone(json.dumps(document), CENTER)


POLYGON = build_polygon(RING)
EQUIVALENT_DOCUMENTS = {
    "polygon": POLYGON,
    "feature": build_feature(POLYGON),
    "collection": build_collection(POLYGON),
    "clockwise": build_polygon(RING[::-1]),
    "elevation": build_polygon([[*position, 170.0] for position in RING]),
    "unclosed_ring": build_polygon(RING[:-1]),
    "geometry_collection": {"type": "GeometryCollection", "geometries": [POLYGON]},
    "with_marker": build_collection(MARKER, POLYGON),
    "with_null_geometry": build_collection(None, POLYGON),
    "qgis": build_collection(
        {"type": "MultiPolygon", "coordinates": [[RING]]},
        name="zone",
        crs={"type": "name", "properties": {"name": "urn:ogc:def:crs:OGC:1.3:CRS84"}},
    ),
}
REFUSED_DOCUMENTS = [
    (build_polygon([position[::-1] for position in RING]), errors.SwappedZoneError),
    (build_polygon([[lon * 175e3, lat * 142e3] for lon, lat in RING]), errors.ProjectedZoneError),
    (build_polygon([RING[index] for index in (0, 2, 1, 3, 0)]), errors.SelfCrossingZoneError),
    (build_polygon(shift_ring(-3)), errors.DistantZoneError),
    (build_polygon(build_circle(MAX_VERTEX_COUNT)), errors.TooManyVerticesError),
    (build_collection(), errors.EmptyZoneError),
    (build_collection(MARKER), errors.EmptyZoneError),
    (build_polygon(), errors.EmptyZoneError),
    (build_polygon(RING[:2]), errors.MalformedZoneError),
    (build_polygon([["east", "north"]] * 4), errors.MalformedZoneError),
    (build_polygon([[float("nan"), 45.7], *RING]), errors.MalformedZoneError),
    ({"type": "Topology"}, errors.MalformedZoneError),
    ({"type": "FeatureCollection", "features": 1}, errors.MalformedZoneError),
    ([1, 2], errors.MalformedZoneError),
]


@pytest.mark.parametrize("name", EQUIVALENT_DOCUMENTS)
def test_each_export_form_gives_the_same_polygon(name):
    assert parse_document(EQUIVALENT_DOCUMENTS[name]) == parse_document(POLYGON)


def test_polygon_keeps_its_shape_and_its_hole():
    polygon = build_polygon(RING, HOLE)

    assert parse_document(polygon).equals(shape(polygon))


def test_byte_order_mark_is_ignored():
    assert parse_zone("\ufeff" + json.dumps(POLYGON), CENTER).equals(shape(POLYGON))


@pytest.mark.parametrize(("offset", "expected_type"), [(0.05, "Polygon"), (0.2, "MultiPolygon")])
def test_features_are_merged(offset, expected_type):
    zone = parse_document(build_collection(POLYGON, build_polygon(shift_ring(offset))))

    assert zone.geom_type == expected_type


@pytest.mark.parametrize(("document", "expected_error"), REFUSED_DOCUMENTS)
def test_refusal_names_its_cause(document, expected_error):
    with pytest.raises(expected_error):
        parse_document(document)


@pytest.mark.parametrize(
    "content", ["<kml/>", '{"type": "Poly', "\x00", "[" * 100_000, "é\ud800"], ids=range(5)
)
def test_text_that_is_not_json_is_malformed(content):
    with pytest.raises(errors.MalformedZoneError):
        parse_zone(content, CENTER)


def test_blank_file_is_empty():
    with pytest.raises(errors.EmptyZoneError):
        parse_zone(" \n", CENTER)


def test_area_accounts_for_latitude():
    assert calculate_area_km2(shape(POLYGON)) == 86.3
