from typing import Any
from uuid import UUID, uuid4

from shapely.geometry import shape
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from cabriole.adapters.coordinates import Coordinates
from cabriole.core.database import Base
from cabriole.core.enums import OrderType


class City(Base):
    __tablename__ = "cities"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    zone: Mapped[dict[str, Any]] = mapped_column(JSONB)
    center_lat: Mapped[float]
    center_lon: Mapped[float]
    # The bounding box of `zone`, so that a point query loads one zone instead of all of them.
    min_lon: Mapped[float]
    min_lat: Mapped[float]
    max_lon: Mapped[float]
    max_lat: Mapped[float]
    currency: Mapped[str] = mapped_column(default="EUR")
    active: Mapped[bool] = mapped_column(default=True)
    auto_dispatch: Mapped[bool] = mapped_column(default=True)

    @property
    def center(self) -> Coordinates:
        return Coordinates(self.center_lat, self.center_lon)

    @validates("zone")
    def update_bounds(self, _key: str, zone: dict[str, Any]) -> dict[str, Any]:
        self.min_lon, self.min_lat, self.max_lon, self.max_lat = shape(zone).bounds
        return zone


class Tariff(Base):
    __tablename__ = "tariffs"

    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), primary_key=True)
    type: Mapped[OrderType] = mapped_column(primary_key=True)
    base_cents: Mapped[int]
    per_km_cents: Mapped[int]
    per_min_cents: Mapped[int]
    tour_per30_cents: Mapped[int]
    min_cents: Mapped[int]
    booking_fee_cents: Mapped[int]
    vat_basis_points: Mapped[int]
