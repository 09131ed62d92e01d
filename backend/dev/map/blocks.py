"""Fills the areas between main streets with plausible minor streets. Units are metres."""

from collections.abc import Iterator
from itertools import pairwise
from random import Random

import shapely
from shapely import LineString, MultiLineString, Point, Polygon
from shapely.geometry.base import BaseGeometry
from shapely.ops import split

MIN_BLOCK_AREA_M2 = 9_000
MAX_GRID_AREA_M2 = 220_000
# A block this large is divided by a main street.
MAIN_STREET_AREA_M2 = 1_500_000
CENTRAL_SPACING_M = 70
# Streets are further apart in the suburbs.
SPACING_M_PER_KM = 14


def get_axes(block: Polygon) -> tuple[complex, complex, complex]:
    """Return a corner of the block's tightest rectangle, then its long and short side vectors."""
    corners = [complex(*xy) for xy in shapely.get_coordinates(shapely.oriented_envelope(block))]
    short_side, long_side = sorted([corners[1] - corners[0], corners[3] - corners[0]], key=abs)
    return corners[0], long_side, short_side


def draw_line(start: complex, end: complex) -> LineString:
    overshoot = (end - start) * 0.05
    return LineString([(point.real, point.imag) for point in (start - overshoot, end + overshoot)])


def list_offsets(side: complex, spacing_m: float, random: Random) -> list[complex]:
    count = max(1, round(abs(side) / spacing_m))
    return [side * (index + random.uniform(-0.2, 0.2)) / count for index in range(1, count)]


def draw_grid(block: Polygon, random: Random) -> BaseGeometry:
    corner, long_side, short_side = get_axes(block)
    spacing_m = CENTRAL_SPACING_M + SPACING_M_PER_KM * block.distance(Point(0, 0)) / 1000
    columns = [corner + offset for offset in list_offsets(long_side, spacing_m * 1.4, random)]
    lines = [draw_line(start, start + short_side) for start in columns]
    for offset in list_offsets(short_side, spacing_m, random):
        # Missing segments make blocks of unequal sizes, as in a real city.
        lines += [
            LineString([(point.real, point.imag) for point in (start + offset, end + offset)])
            for start, end in pairwise([corner, *columns, corner + long_side])
            if random.random() < 0.8
        ]
    return block.intersection(MultiLineString(lines))


def draw_streets(block: Polygon, random: Random) -> Iterator[tuple[str, BaseGeometry]]:
    """Yield each street of `block` with its kind."""
    if block.area < MIN_BLOCK_AREA_M2:
        return
    if block.area < MAX_GRID_AREA_M2:
        yield "minor_road", draw_grid(block, random)
        return
    corner, long_side, short_side = get_axes(block)
    start = corner + long_side * random.uniform(0.38, 0.62)
    divider = draw_line(start, start + short_side + long_side * random.uniform(-0.07, 0.07))
    kind = "major_road" if block.area > MAIN_STREET_AREA_M2 else "minor_road"
    yield kind, block.intersection(divider)
    for part in shapely.get_parts(split(block, divider)):
        yield from draw_streets(part, random)
