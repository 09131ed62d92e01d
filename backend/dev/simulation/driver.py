"""A driver who works through the same HTTP API as the app, faster than a real one."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import polyline
from httpx import AsyncClient
from shapely import LineString

from cabriole.core.clock import get_current_time
from cabriole.core.schemas import ApiModel, Point
from cabriole.orders.schemas import StateChange
from cabriole.orders.states import OrderState
from cabriole.shifts.schemas import DriverOrder, DutyChange, Ping, Shift
from cabriole.support.schemas import SupportOrder

STEP_INTERVAL_S = 2
IDLE_PING_INTERVAL = timedelta(seconds=30)
# The number of steps spent in each state, and the state that follows: two minutes in all.
STAGES = {
    OrderState.ASSIGNED: (1, OrderState.DRIVER_EN_ROUTE),
    OrderState.DRIVER_EN_ROUTE: (20, OrderState.ARRIVED),
    OrderState.ARRIVED: (7, OrderState.IN_PROGRESS),
    OrderState.IN_PROGRESS: (28, OrderState.COMPLETED),
}


@dataclass
class Leg:
    order_id: UUID
    state: OrderState
    # (lat, lon) pairs, as a polyline holds them.
    path: LineString
    step_count: int = 0


class SimulatedDriver:
    """`support_client` reads the order's codes, which a real driver is told by the customer."""

    def __init__(self, client: AsyncClient, support_client: AsyncClient, station: Point) -> None:
        self.client = client
        self.support_client = support_client
        self.station = station
        self.leg: Leg | None = None

    async def run_step(self) -> None:
        response = await self.client.get("/driver/shift")
        shift = Shift.model_validate_json(response.raise_for_status().content)
        if not shift.on_duty or shift.position is None:
            duty = DutyChange(on_duty=True, lat=self.station.lat, lon=self.station.lon)
            await self.send_request("PUT", "/driver/duty", duty)
        elif shift.active_order is not None:
            await self.advance_order(shift.active_order, shift.position)
        elif shift.offer is not None:
            await self.send_request("POST", f"/driver/offers/{shift.offer.order_id}/accept")
        elif get_current_time() - shift.position.at >= IDLE_PING_INTERVAL:
            await self.send_ping(shift.position.lat, shift.position.lon)

    async def advance_order(self, order: DriverOrder, position: Point) -> None:
        if self.leg is None or (self.leg.order_id, self.leg.state) != (order.id, order.state):
            self.leg = Leg(order.id, order.state, self.plan_path(order, position))
        total_step_count, next_state = STAGES[order.state]
        self.leg.step_count += 1
        point = self.leg.path.interpolate(self.leg.step_count / total_step_count, normalized=True)
        await self.send_ping(point.x, point.y)
        # An incident is for support to resolve.
        if self.leg.step_count >= total_step_count and order.incident is None:
            await self.change_state(order.id, next_state)

    def plan_path(self, order: DriverOrder, position: Point) -> LineString:
        start = (position.lat, position.lon)
        pickup = (order.pickup.lat, order.pickup.lon)
        match order.state:
            case OrderState.DRIVER_EN_ROUTE if order.approach_geometry:
                return LineString([start, *polyline.decode(order.approach_geometry)])
            case OrderState.DRIVER_EN_ROUTE:
                return LineString([start, pickup])
            case OrderState.IN_PROGRESS if order.route_geometry:
                return LineString([start, *polyline.decode(order.route_geometry)])
            case OrderState.IN_PROGRESS:
                # A tour has no route, and ends where it starts.
                return LineString([pickup, (self.station.lat, self.station.lon), pickup])
            case _:
                return LineString([start, start])

    async def change_state(self, order_id: UUID, state: OrderState) -> None:
        response = await self.support_client.get(f"/support/orders/{order_id}")
        order = SupportOrder.model_validate_json(response.raise_for_status().content)
        change = StateChange(
            state=state, pickup_code=order.pickup_code, handover_code=order.handover_code
        )
        await self.send_request("PATCH", f"/orders/{order_id}/state", change)

    async def send_ping(self, lat: float, lon: float) -> None:
        ping = Ping(lat=lat, lon=lon, at=get_current_time())
        await self.send_request("POST", "/driver/pings", ping)

    async def send_request(self, method: str, path: str, body: ApiModel | None = None) -> None:
        response = await self.client.request(
            method, path, json=body and body.model_dump(mode="json")
        )
        response.raise_for_status()
