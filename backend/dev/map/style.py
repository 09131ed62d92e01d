"""MapLibre styles in the app's map colours."""

from dataclasses import dataclass
from typing import Any, Literal

Scheme = Literal["light", "dark"]
JsonObject = dict[str, Any]

SOURCE_ID = "city"
# Without `glyphs`, MapLibre draws labels with this font, which the app has loaded.
LABEL_FONT = "Geologica_500Medium"
MIN_CITY_ZOOM = 9
PARK_KINDS = ["park", "wood", "garden", "forest", "cemetery"]


@dataclass(frozen=True)
class Palette:
    ground: str
    park: str
    water: str
    road: str
    main_road: str
    label: str


PALETTES: dict[Scheme, Palette] = {
    "light": Palette("#E7EAE8", "#C9E2CE", "#B5D5E4", "#FFFFFF", "#FFFFFF", "#56615B"),
    "dark": Palette("#202524", "#23392E", "#1D3440", "#343B39", "#48514E", "#A9B1AD"),
}


def match_kinds(kinds: list[str]) -> list[Any]:
    return ["in", ["get", "kind"], ["literal", kinds]]


def build_road_layer(kinds: list[str], color: str, widths: tuple[float, ...]) -> JsonObject:
    """`widths` are in pixels at zoom 11, 14 and 18."""
    stops = [value for stop in zip((11, 14, 18), widths, strict=True) for value in stop]
    return {
        "id": kinds[0],
        "type": "line",
        "source-layer": "roads",
        "filter": match_kinds(kinds),
        "layout": {"line-cap": "round", "line-join": "round"},
        "paint": {
            "line-color": color,
            "line-width": ["interpolate", ["exponential", 1.5], ["zoom"], *stops],
        },
    }


def build_layers(palette: Palette) -> list[JsonObject]:
    return [
        {
            "id": "parks",
            "type": "fill",
            "source-layer": "landuse",
            "filter": match_kinds(PARK_KINDS),
            "paint": {"fill-color": palette.park},
        },
        {
            "id": "water",
            "type": "fill",
            "source-layer": "water",
            "filter": ["==", ["geometry-type"], "Polygon"],
            "paint": {"fill-color": palette.water},
        },
        build_road_layer(["minor_road"], palette.road, (0.2, 1.6, 14)),
        build_road_layer(["major_road", "highway"], palette.main_road, (1, 4, 26)),
        {
            "id": "districts",
            "type": "symbol",
            "source-layer": "places",
            # A city's own name sits on its centre, where markers cover it.
            "filter": ["all", ["has", "name"], ["!", match_kinds(["locality"])]],
            "layout": {
                "text-field": ["get", "name"],
                "text-font": [LABEL_FONT],
                "text-size": 12,
                "text-padding": 16,
            },
            "paint": {
                "text-color": palette.label,
                "text-halo-color": palette.ground,
                "text-halo-width": 1.5,
            },
        },
    ]


def build_style(palette: Palette, source: JsonObject, layers: list[JsonObject]) -> JsonObject:
    ground = {"id": "ground", "type": "background", "paint": {"background-color": palette.ground}}
    return {
        "version": 8,
        "sources": {SOURCE_ID: source},
        "layers": [ground, *({**layer, "source": SOURCE_ID} for layer in layers)],
    }


def build_tile_style(scheme: Scheme, tile_url: str, zoom_levels: list[int]) -> JsonObject:
    source = {
        "type": "vector",
        "tiles": [tile_url],
        "minzoom": min(zoom_levels),
        "maxzoom": max(zoom_levels),
        "attribution": '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>',
    }
    return build_style(PALETTES[scheme], source, build_layers(PALETTES[scheme]))


def build_schematic_style(scheme: Scheme, geojson_url: str) -> JsonObject:
    layers = build_layers(PALETTES[scheme])
    for layer in layers:
        # A GeoJSON source has no layers, so each feature names its own in a property.
        is_in_layer = ["==", ["get", "layer"], layer.pop("source-layer")]
        layer["filter"] = ["all", is_in_layer, layer["filter"]]
        layer["minzoom"] = MIN_CITY_ZOOM
    sea = {
        "id": "sea",
        "type": "fill",
        "filter": ["==", ["get", "layer"], "sea"],
        # The coast is too rough to show beside streets.
        "maxzoom": MIN_CITY_ZOOM,
        "paint": {"fill-color": PALETTES[scheme].water},
    }
    source = {"type": "geojson", "data": geojson_url, "attribution": "© Cabriole"}
    return build_style(PALETTES[scheme], source, [sea, *layers])
