from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cabriole.activity import service
from cabriole.activity.schemas import Activity
from cabriole.auth.dependencies import CurrentAdmin
from cabriole.core.context import AppContext

router = APIRouter(tags=["activity"])


@router.get("/admin/activity")
async def get_activity(
    context: AppContext,
    _admin: CurrentAdmin,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=90)] = 30,
    city_id: Annotated[UUID | None, Query(alias="cityId")] = None,
) -> Activity:
    """The last `dayCount` days by service date, today included."""
    return await service.get_activity(context, day_count, city_id)
