"""Extracts the polygons of any GeoJSON document."""

from collections.abc import Iterator
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, FiniteFloat, TypeAdapter, ValidationError
from shapely import Polygon

from cabriole.cities.errors import MalformedZoneError


def remove_elevation(position: list[float]) -> list[float]:
    return position[:2]


Position = Annotated[list[FiniteFloat], Field(min_length=2), AfterValidator(remove_elevation)]
Rings = list[Annotated[list[Position], Field(min_length=4)]]


class PolygonGeometry(BaseModel):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygonGeometry(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings]


class IgnoredGeometry(BaseModel):
    """A drawing often keeps a marker or a line beside the zone."""

    type: Literal["Point", "MultiPoint", "LineString", "MultiLineString"]


class GeometryCollection(BaseModel):
    type: Literal["GeometryCollection"]
    geometries: list["GeoJson"]


class Feature(BaseModel):
    type: Literal["Feature"]
    geometry: "GeoJson | None"


class FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[Feature]


GeoJson = Annotated[
    PolygonGeometry
    | MultiPolygonGeometry
    | IgnoredGeometry
    | GeometryCollection
    | Feature
    | FeatureCollection,
    Field(discriminator="type"),
]
GEOJSON_ADAPTER: TypeAdapter[GeoJson] = TypeAdapter(GeoJson)


def iterate_rings(node: GeoJson | None) -> Iterator[Rings]:
    match node:
        case PolygonGeometry():
            yield node.coordinates
        case MultiPolygonGeometry():
            yield from node.coordinates
        case Feature():
            yield from iterate_rings(node.geometry)
        case GeometryCollection(geometries=children) | FeatureCollection(features=children):
            for child in children:
                yield from iterate_rings(child)


def read_polygons(geojson: str) -> list[Polygon]:
    try:
        document = GEOJSON_ADAPTER.validate_json(geojson)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, ("content", *detail["loc"])))
        raise MalformedZoneError(f"{location}: {detail['msg']}") from error
    return [Polygon(rings[0], rings[1:]) for rings in iterate_rings(document) if rings]
