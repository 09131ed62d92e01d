from datetime import datetime

from cabriole.core.events import DriverPosition
from cabriole.core.schemas import ApiModel, Point
from cabriole.orders.schemas import OrderProgress, TripBase
from cabriole.orders.states import OrderState


class NearbyVehicles(ApiModel):
    vehicles: list[Point]
    eta_s: int | None


class TrackingLinkRequest(ApiModel):
    includes_handover_code: bool = False


class NewTrackingLink(ApiModel):
    url: str


class TrackingLinkSummary(ApiModel):
    includes_handover_code: bool
    created_at: datetime


class SharedDriver(ApiModel):
    first_name: str
    vehicle_label: str


class SharedOrder(TripBase, OrderProgress):
    """What the holder of a tracking link sees."""

    state: OrderState
    duration_s: int
    route_geometry: str | None
    driver: SharedDriver | None
    position: DriverPosition | None
    handover_code: str | None
