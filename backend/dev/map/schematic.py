"""Builds GeoJSON with the layers and kinds of the vector tiles from the hand-drawn sketches."""

import json
import tomllib
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from itertools import pairwise
from math import cos, radians
from pathlib import Path
from random import Random

import shapely
from pydantic import BaseModel
from shapely import LineString, Point, Polygon
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from cabriole.adapters.coordinates import EARTH_RADIUS_M
from dev.map.blocks import draw_streets

SKETCH_DIRECTORY = Path(__file__).with_name("sketches")
COUNTRY_PATH = Path(__file__).with_name("country.toml")
METRES_PER_DEGREE = radians(EARTH_RADIUS_M)
COORDINATE_DECIMALS = 5
SMOOTHING_PASS_COUNT = 3
QUAY_OFFSET_M = 22
STREET_HALF_WIDTH_M = 2

Vertices = list[tuple[float, float]]
Feature = tuple[BaseGeometry, dict[str, str]]


class River(BaseModel):
    width_m: float
    path: str


class Sketch(BaseModel):
    center: str
    outline: str
    rivers: dict[str, River]
    waters: dict[str, str] = {}
    parks: dict[str, str]
    streets: dict[str, str]
    districts: dict[str, str]


class CountrySketch(BaseModel):
    center: str
    seas: dict[str, str]
    islands: dict[str, str]


class LocalProjection:
    """Converts between degrees and metres east and north of `center`."""

    def __init__(self, center: str) -> None:
        self.lat, self.lon = map(float, center.split())
        self.x_scale = METRES_PER_DEGREE * cos(radians(self.lat))

    def parse_path(self, path: str) -> Vertices:
        return [
            ((float(lon) - self.lon) * self.x_scale, (float(lat) - self.lat) * METRES_PER_DEGREE)
            for lat, lon in map(str.split, path.split(","))
        ]

    def convert_to_degrees(self, geometry: BaseGeometry) -> BaseGeometry:
        scale, origin = (self.x_scale, METRES_PER_DEGREE), (self.lon, self.lat)
        return shapely.transform(
            geometry, lambda points: (points / scale + origin).round(COORDINATE_DECIMALS)
        )


def smooth_path(vertices: Vertices) -> Vertices:
    """Chaikin's corner cutting, which keeps both ends."""
    for _ in range(SMOOTHING_PASS_COUNT):
        cut_vertices = [
            (x0 + (x1 - x0) * ratio, y0 + (y1 - y0) * ratio)
            for (x0, y0), (x1, y1) in pairwise(vertices)
            for ratio in (0.25, 0.75)
        ]
        vertices = [vertices[0], *cut_vertices, vertices[-1]]
    return vertices


def draw_features(sketch: Sketch, projection: LocalProjection) -> Iterator[Feature]:
    parse_path = projection.parse_path
    outline = Polygon(smooth_path(parse_path(sketch.outline)))
    rivers = shapely.union_all(
        [
            LineString(smooth_path(parse_path(river.path))).buffer(river.width_m / 2)
            for river in sketch.rivers.values()
        ]
    )
    waters = [Polygon(smooth_path(parse_path(path))) for path in sketch.waters.values()]
    water = shapely.union_all([rivers, *waters])
    parks = shapely.union_all([Polygon(parse_path(path)) for path in sketch.parks.values()])
    embankments = rivers.buffer(QUAY_OFFSET_M)
    main_streets = [LineString(parse_path(path)) for path in sketch.streets.values()]

    streets = defaultdict(list, major_road=[*main_streets, embankments.boundary & outline])
    street_areas = shapely.buffer(main_streets, STREET_HALF_WIDTH_M)
    obstacles = shapely.union_all([embankments, water.buffer(QUAY_OFFSET_M), parks, *street_areas])
    random = Random(0)
    for block in shapely.get_parts(outline - obstacles):
        for kind, street in draw_streets(block, random):
            streets[kind].append(street)
    streets["minor_road"].append(parks.boundary - water)

    yield water, {"layer": "water"}
    yield parks, {"layer": "landuse", "kind": "park"}
    for kind, geometries in streets.items():
        lines = [part for part in shapely.get_parts(geometries) if part.length > 0]
        yield shapely.MultiLineString(lines), {"layer": "roads", "kind": kind}
    for name, position in sketch.districts.items():
        yield Point(parse_path(position)[0]), {"layer": "places", "name": name}


def draw_sea(sketch: CountrySketch, projection: LocalProjection) -> BaseGeometry:
    seas, islands = (
        shapely.union_all([Polygon(smooth_path(projection.parse_path(path))) for path in paths])
        for paths in (sketch.seas.values(), sketch.islands.values())
    )
    return seas - islands


def draw_all_features() -> Iterator[Feature]:
    """Yield features in degrees."""
    country = CountrySketch.model_validate(tomllib.loads(COUNTRY_PATH.read_text(encoding="utf-8")))
    projection = LocalProjection(country.center)
    yield projection.convert_to_degrees(draw_sea(country, projection)), {"layer": "sea"}
    for path in sorted(SKETCH_DIRECTORY.glob("*.toml")):
        sketch = Sketch.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        projection = LocalProjection(sketch.center)
        for geometry, properties in draw_features(sketch, projection):
            yield projection.convert_to_degrees(geometry), properties


@cache
def build_schematic() -> str:
    features = [
        {"type": "Feature", "properties": properties, "geometry": mapping(geometry)}
        for geometry, properties in draw_all_features()
    ]
    return json.dumps({"type": "FeatureCollection", "features": features}, separators=(",", ":"))
