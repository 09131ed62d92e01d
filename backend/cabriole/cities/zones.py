"""Validates an uploaded zone and names the cause when it is unusable."""

from math import cos, radians

import shapely
from shapely import Polygon

from cabriole.adapters.coordinates import EARTH_RADIUS_M, Coordinates, calculate_distance_m
from cabriole.cities import errors
from cabriole.cities.geojson import read_polygons

MAX_VERTEX_COUNT = 5000
MAX_CENTER_DISTANCE_M = 50_000
# Six decimals are about 10 cm; QGIS writes fifteen.
COORDINATE_GRID_DEGREES = 1e-6
KM_PER_DEGREE = radians(EARTH_RADIUS_M) / 1000
BYTE_ORDER_MARK = "\ufeff"


def are_all_near(vertices: list[Coordinates], center: Coordinates) -> bool:
    return all(calculate_distance_m(vertex, center) <= MAX_CENTER_DISTANCE_M for vertex in vertices)


def check_vertices(polygons: list[Polygon], center: Coordinates) -> None:
    vertices = [Coordinates(lat, lon) for lon, lat in shapely.get_coordinates(polygons).tolist()]
    if len(vertices) > MAX_VERTEX_COUNT:
        raise errors.TooManyVerticesError(
            f"The zone has {len(vertices)} vertices; the limit is {MAX_VERTEX_COUNT}"
        )
    if any(abs(lat) > 180 or abs(lon) > 180 for lat, lon in vertices):
        raise errors.ProjectedZoneError("Coordinates are not degrees; export as EPSG:4326")
    if are_all_near(vertices, center):
        return
    if are_all_near([Coordinates(lon, lat) for lat, lon in vertices], center):
        raise errors.SwappedZoneError("Positions are [latitude, longitude]; expected the reverse")
    raise errors.DistantZoneError(
        f"A vertex is more than {MAX_CENTER_DISTANCE_M} m from the city's center"
    )


def parse_zone(content: str, center: Coordinates) -> shapely.Geometry:
    """Return the union of the polygons of `content`, as a Polygon or a MultiPolygon."""
    geojson = content.removeprefix(BYTE_ORDER_MARK).strip()
    polygons = read_polygons(geojson) if geojson else []
    if not polygons:
        raise errors.EmptyZoneError("content has no Polygon or MultiPolygon")
    check_vertices(polygons, center)
    for polygon in polygons:
        if not polygon.is_valid:
            raise errors.SelfCrossingZoneError(shapely.is_valid_reason(polygon))
    zone = shapely.set_precision(shapely.union_all(polygons), COORDINATE_GRID_DEGREES)
    if zone.is_empty:
        raise errors.EmptyZoneError("The zone has no area")
    return shapely.orient_polygons(shapely.normalize(zone))


def calculate_area_km2(zone: shapely.Geometry) -> float:
    square_degree_km2 = KM_PER_DEGREE**2 * cos(radians(shapely.centroid(zone).y))
    return round(float(shapely.area(zone)) * square_degree_km2, 1)
