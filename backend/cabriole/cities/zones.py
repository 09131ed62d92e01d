"""Reads a zone from a GeoJSON file and names the cause when the file is unusable."""

from collections.abc import Iterator
from math import cos, radians

import shapely
from shapely import MultiPolygon, Polygon
from shapely.errors import GEOSException

from cabriole.adapters.coordinates import EARTH_RADIUS_M, Coordinates, calculate_distance_m
from cabriole.cities import errors

MAX_VERTEX_COUNT = 5000
MAX_CENTER_DISTANCE_M = 50_000
# Six decimals are about 10 cm; QGIS writes fifteen.
COORDINATE_GRID_DEGREES = 1e-6
KM_PER_DEGREE = radians(EARTH_RADIUS_M) / 1000
BYTE_ORDER_MARK = "\ufeff"


def iterate_polygons(geometry: shapely.Geometry) -> Iterator[Polygon]:
    """Skip points and lines: a drawing often keeps a marker beside the zone."""
    if isinstance(geometry, Polygon) and not geometry.is_empty:
        yield geometry
    elif isinstance(geometry, MultiPolygon | shapely.GeometryCollection):
        for part in geometry.geoms:
            yield from iterate_polygons(part)


def read_polygons(content: str) -> list[Polygon]:
    geojson = content.removeprefix(BYTE_ORDER_MARK).strip()
    if not geojson:
        raise errors.EmptyZoneError("content is empty")
    try:
        geometry = shapely.from_geojson(geojson)
    except GEOSException as error:
        raise errors.MalformedZoneError(f"content is not valid GeoJSON: {error}") from error
    polygons = list(iterate_polygons(shapely.force_2d(geometry)))
    if not polygons:
        raise errors.EmptyZoneError("content has no Polygon or MultiPolygon")
    return polygons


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
    polygons = read_polygons(content)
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
