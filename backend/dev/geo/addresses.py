import csv
from pathlib import Path

from cabriole.adapters.coordinates import Coordinates
from cabriole.adapters.geocoder import GeocodedAddress
from cabriole.core.schemas import Place

ADDRESSES_PATH = Path(__file__).with_name("addresses.csv")


def read_addresses() -> list[GeocodedAddress]:
    with ADDRESSES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            GeocodedAddress(
                row["name"], row["locality"], Coordinates(float(row["lat"]), float(row["lon"]))
            )
            for row in csv.DictReader(file)
        ]


ADDRESSES = read_addresses()


def get_place(name: str) -> Place:
    [address] = [address for address in ADDRESSES if address.name == name]
    return Place(address=name, lat=address.coordinates.lat, lon=address.coordinates.lon)


# StraightLineRouter puts these two 3,200 m and 840 s apart: 11.10 EUR at Lyon's ride tariff.
CHECK_PICKUP = get_place("12 place Bellecour")
CHECK_DROPOFF = get_place("Parc de la Tête d’Or")
OUTSIDE_PLACE = get_place("Aéroport Lyon-Saint-Exupéry")
