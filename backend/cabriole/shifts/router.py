from fastapi import APIRouter

from cabriole.auth.dependencies import CurrentDriver
from cabriole.core.context import AppContext
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.schemas import Page
from cabriole.shifts import duty, pings, queries
from cabriole.shifts.schemas import DayFigures, DriverOrder, DutyChange, Ping, PingReply, Shift

CHART_DAY_COUNT = 7

router = APIRouter(prefix="/driver", tags=["driver"])


@router.post("/pings")
async def record_ping(context: AppContext, driver: CurrentDriver, body: Ping) -> PingReply:
    return await pings.record_ping(context, driver.id, body)


@router.get("/shift")
async def get_shift(context: AppContext, driver: CurrentDriver) -> Shift:
    return await queries.get_shift(context, driver.id)


@router.put("/duty")
async def set_duty(context: AppContext, driver: CurrentDriver, body: DutyChange) -> Shift:
    await duty.set_duty(context, driver.id, body)
    return await queries.get_shift(context, driver.id)


@router.get("/orders")
async def list_driver_orders(
    context: AppContext,
    driver: CurrentDriver,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[DriverOrder]:
    """The driver's ended orders, newest first."""
    return await queries.list_past_orders(context, driver.id, cursor, limit)


@router.get("/figures")
async def list_driver_figures(context: AppContext, driver: CurrentDriver) -> list[DayFigures]:
    """The last seven days, today last."""
    return await queries.list_day_figures(context, driver.id, CHART_DAY_COUNT)
