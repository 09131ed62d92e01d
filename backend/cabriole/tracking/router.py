from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from cabriole.auth.dependencies import CurrentCustomer, CurrentUser
from cabriole.core.context import AppContext
from cabriole.core.events import DriverPosition
from cabriole.core.schemas import Point
from cabriole.tracking import links, positions
from cabriole.tracking.schemas import (
    NearbyVehicles,
    NewTrackingLink,
    SharedOrder,
    TrackingLinkRequest,
    TrackingLinkSummary,
)

router = APIRouter(tags=["tracking"])


@router.get("/drivers/{driver_id}/position")
async def get_driver_position(
    context: AppContext, user: CurrentUser, driver_id: UUID
) -> DriverPosition:
    """For support, and for the customer of the driver's active order."""
    return await positions.get_driver_position(context, user, driver_id)


@router.get("/vehicles/nearby")
async def list_nearby_vehicles(
    context: AppContext, _customer: CurrentCustomer, point: Annotated[Point, Query()]
) -> NearbyVehicles:
    return await positions.list_nearby_vehicles(context, point.coordinates)


@router.post("/orders/{order_id}/tracking-links", status_code=201)
async def create_tracking_link(
    context: AppContext, customer: CurrentCustomer, order_id: UUID, body: TrackingLinkRequest
) -> NewTrackingLink:
    return await links.create_tracking_link(context, customer.id, order_id, body)


@router.get("/orders/{order_id}/tracking-links")
async def list_tracking_links(
    context: AppContext, customer: CurrentCustomer, order_id: UUID
) -> list[TrackingLinkSummary]:
    return await links.list_tracking_links(context, customer.id, order_id)


@router.delete("/orders/{order_id}/tracking-links", status_code=204)
async def revoke_tracking_links(
    context: AppContext, customer: CurrentCustomer, order_id: UUID
) -> None:
    await links.revoke_tracking_links(context, customer.id, order_id)


@router.get("/tracking/{token}")
async def get_shared_order(
    context: AppContext, token: Annotated[str, Path(max_length=100)]
) -> SharedOrder:
    return await links.get_shared_order(context, token)
