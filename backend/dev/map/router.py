"""Serves the web map's styles: vector tiles from DEV_TILE_DIRECTORY if set, else the schematic."""

import os
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from dev.map.schematic import build_schematic
from dev.map.style import JsonObject, Scheme, build_schematic_style, build_tile_style

router = APIRouter(prefix="/dev/map", include_in_schema=False)


def get_tile_directory() -> Path | None:
    """The directory holds uncompressed {z}/{x}/{y}.mvt files in the Protomaps schema."""
    directory = os.environ.get("DEV_TILE_DIRECTORY")
    return Path(directory) if directory else None


TileDirectory = Annotated[Path | None, Depends(get_tile_directory)]


@router.get("/{scheme}.json")
def get_map_style(request: Request, scheme: Scheme, directory: TileDirectory) -> JsonObject:
    # The request's host, so that a browser on another machine reaches the same server.
    base_url = f"{request.base_url}dev/map"
    if directory is None:
        return build_schematic_style(scheme, f"{base_url}/schematic.geojson")
    zoom_levels = [int(path.name) for path in directory.iterdir() if path.name.isdigit()]
    return build_tile_style(scheme, base_url + "/tiles/{z}/{x}/{y}.mvt", zoom_levels)


@router.get("/schematic.geojson")
def get_map_schematic() -> Response:
    return Response(build_schematic(), media_type="application/geo+json")


@router.get("/tiles/{z}/{x}/{y}.mvt")
def get_map_tile(z: int, x: int, y: int, directory: TileDirectory) -> Response:
    if directory is None or not (path := directory / f"{z}/{x}/{y}.mvt").is_file():
        # MapLibre draws a 204 as an empty tile, whereas a 404 is logged as an error.
        return Response(status_code=204)
    return Response(path.read_bytes(), media_type="application/vnd.mapbox-vector-tile")
