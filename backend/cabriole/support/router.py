from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from cabriole.auth.dependencies import CurrentStaff
from cabriole.core.context import AppContext
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.schemas import Page
from cabriole.orders.approach import route_approach
from cabriole.quotes.schemas import Trip
from cabriole.support import actions, board, detail, edits, fleet
from cabriole.support.schemas import (
    Assignment,
    BoardCounts,
    BoardOrder,
    BoardQueue,
    DriverCandidate,
    EditPreview,
    FleetDriver,
    IncidentResolution,
    OrderEdit,
    SupportOrder,
)

CityFilter = Annotated[UUID | None, Query(alias="cityId")]

router = APIRouter(prefix="/support", tags=["support"])


@router.get("/orders")
async def list_board_orders(
    context: AppContext,
    _operator: CurrentStaff,
    queue: BoardQueue = BoardQueue.ATTENTION,
    city_id: CityFilter = None,
    search: Annotated[str | None, Query(max_length=60)] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[BoardOrder]:
    """`search` takes an id, a reference or a phone, and looks in every queue and city."""
    if search:
        return await board.search_orders(context, search, cursor, limit)
    return await board.list_queue(context, queue, city_id, cursor, limit)


@router.get("/order-counts")
async def count_board_orders(
    context: AppContext, _operator: CurrentStaff, city_id: CityFilter = None
) -> BoardCounts:
    return await board.count_orders(context, city_id)


@router.get("/orders/{order_id}")
async def get_support_order(
    context: AppContext, _operator: CurrentStaff, order_id: UUID
) -> SupportOrder:
    return await detail.get_support_order(context, order_id)


@router.post("/orders/{order_id}/preview")
async def preview_order_edit(
    context: AppContext, _operator: CurrentStaff, order_id: UUID, body: Trip
) -> EditPreview:
    return await edits.preview_edit(context, order_id, body)


@router.put("/orders/{order_id}")
async def edit_order(
    context: AppContext,
    operator: CurrentStaff,
    order_id: UUID,
    body: OrderEdit,
    background_tasks: BackgroundTasks,
) -> SupportOrder:
    await edits.edit_order(context, operator.id, order_id, body)
    background_tasks.add_task(route_approach, context, order_id)
    return await detail.get_support_order(context, order_id)


@router.get("/orders/{order_id}/drivers")
async def list_driver_candidates(
    context: AppContext, _operator: CurrentStaff, order_id: UUID
) -> list[DriverCandidate]:
    return await fleet.list_driver_candidates(context, order_id)


@router.post("/orders/{order_id}/assign")
async def assign_driver(
    context: AppContext, operator: CurrentStaff, order_id: UUID, body: Assignment
) -> SupportOrder:
    await actions.assign_driver(context, operator.id, order_id, body)
    return await detail.get_support_order(context, order_id)


@router.post("/orders/{order_id}/incident/resolve")
async def resolve_incident(
    context: AppContext, operator: CurrentStaff, order_id: UUID, body: IncidentResolution
) -> SupportOrder:
    await actions.resolve_incident(context, operator.id, order_id, body)
    return await detail.get_support_order(context, order_id)


@router.get("/drivers")
async def list_fleet_drivers(
    context: AppContext,
    _operator: CurrentStaff,
    city_id: CityFilter = None,
    is_on_duty_only: Annotated[bool, Query(alias="onDutyOnly")] = False,
) -> list[FleetDriver]:
    return await fleet.list_fleet_drivers(context, city_id, is_on_duty_only)
