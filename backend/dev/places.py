from functools import cache

from shapely.geometry import Point as ShapelyPoint
from shapely.geometry import shape

from cabriole.cities.seed import SeedFeature, read_seed_file
from cabriole.core.schemas import Place
from dev.geo.addresses import ADDRESSES


@cache
def get_seeded_cities() -> dict[str, SeedFeature]:
    return {feature.properties.name: feature for feature in read_seed_file().features}


def list_city_places(city_name: str) -> list[Place]:
    """Return the development addresses in a seeded city's zone, the most central first."""
    city = get_seeded_cities()[city_name]
    zone = shape(city.geometry.model_dump())
    center = ShapelyPoint(city.properties.center.lon, city.properties.center.lat)
    places = [
        Place(address=address.name, lat=address.coordinates.lat, lon=address.coordinates.lon)
        for address in ADDRESSES
        if zone.contains(ShapelyPoint(address.coordinates.lon, address.coordinates.lat))
    ]
    return sorted(places, key=lambda place: center.distance(ShapelyPoint(place.lon, place.lat)))
