"""Writes the files that the app is built from: the OpenAPI document and the bundled zones."""

import json
from pathlib import Path

from cabriole.app import create_app
from cabriole.cities.seed import read_seed_file
from dev.adapters import create_dev_adapters
from dev.settings import DevSettings

ROOT_DIRECTORY = Path(__file__).parents[2]
OPENAPI_PATH = ROOT_DIRECTORY / "backend/openapi.json"
CITIES_PATH = ROOT_DIRECTORY / "mobile/src/api/generated/cities.json"


def write_openapi_document() -> None:
    settings = DevSettings()
    document = create_app(settings, create_dev_adapters(settings)).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")


def write_bundled_cities() -> None:
    """Write the seeded cities in the shape of `GET /cities`, one on each line."""
    cities = [
        {
            "id": str(feature.id),
            "name": feature.properties.name,
            "center": feature.properties.center.model_dump(),
            "zone": feature.geometry.model_dump(),
            "active": True,
        }
        for feature in read_seed_file().features
    ]
    lines = ",\n".join(json.dumps(city, ensure_ascii=False) for city in cities)
    CITIES_PATH.parent.mkdir(exist_ok=True)
    CITIES_PATH.write_text(f"[\n{lines}\n]\n", "utf-8")


if __name__ == "__main__":
    write_openapi_document()
    write_bundled_cities()
