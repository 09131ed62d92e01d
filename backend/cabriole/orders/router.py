from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from cabriole.auth.dependencies import CurrentCustomer, CurrentUser
from cabriole.core.context import AppContext
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.schemas import Page
from cabriole.orders import queries, steps
from cabriole.orders.approach import route_approach
from cabriole.orders.schemas import (
    CustomerOrder,
    IncidentReport,
    OrderPlace,
    OrderScope,
    OrderStatus,
    OrderSummary,
    StateChange,
)
from cabriole.orders.states import OrderState

router = APIRouter(tags=["orders"])


@router.get("/orders")
async def list_orders(
    context: AppContext,
    customer: CurrentCustomer,
    scope: OrderScope = OrderScope.ALL,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[OrderSummary]:
    """`upcoming` holds every order that has not ended, soonest first; the others newest first."""
    return await queries.list_customer_orders(context, customer.id, scope, cursor, limit)


@router.get("/orders/{order_id}")
async def get_order(
    context: AppContext, customer: CurrentCustomer, order_id: UUID
) -> CustomerOrder:
    return await queries.get_customer_order(context, customer.id, order_id)


@router.patch("/orders/{order_id}/state")
async def change_order_state(
    context: AppContext,
    user: CurrentUser,
    order_id: UUID,
    body: StateChange,
    background_tasks: BackgroundTasks,
) -> OrderStatus:
    """For the order's driver and for support. `requested` declines or removes the driver."""
    status = await steps.change_order_state(context, user, order_id, body)
    if status.state is OrderState.DRIVER_EN_ROUTE:
        background_tasks.add_task(route_approach, context, order_id)
    return status


@router.post("/orders/{order_id}/incident")
async def report_incident(
    context: AppContext, user: CurrentUser, order_id: UUID, body: IncidentReport
) -> OrderStatus:
    """For the order's driver and for support."""
    return await steps.report_incident(context, user, order_id, body)


@router.get("/me/recent-addresses")
async def list_recent_addresses(context: AppContext, customer: CurrentCustomer) -> list[OrderPlace]:
    return await queries.list_recent_addresses(context, customer.id)
