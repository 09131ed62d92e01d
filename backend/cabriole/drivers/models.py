from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.database import Base


class Driver(Base):
    __tablename__ = "drivers"

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    vehicle_label: Mapped[str]
    on_duty: Mapped[bool] = mapped_column(default=False)
    last_lat: Mapped[float | None]
    last_lon: Mapped[float | None]
    last_fix_at: Mapped[datetime | None]


class LocationPing(Base):
    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "at", postgresql_using="brin"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    # No foreign key: checking it would make each ping wait for any lock on the order's row.
    order_id: Mapped[UUID | None] = mapped_column(index=True)
    lat: Mapped[float]
    lon: Mapped[float]
    at: Mapped[datetime]
