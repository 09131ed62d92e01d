from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from cabriole.core.context import AppContext
from cabriole.core.errors import ServiceUnavailableError
from cabriole.core.schemas import ApiModel

router = APIRouter(tags=["system"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


class AppConfig(ApiModel):
    support_phone: str
    web_url: str
    map_style_url: str | None
    map_style_dark_url: str | None


@router.get("/health")
async def get_health(context: AppContext) -> Health:
    await context.database.execute(select(1))
    try:
        await context.redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError("Redis is unavailable") from error
    return Health()


@router.get("/config")
async def get_config(context: AppContext) -> AppConfig:
    return AppConfig.model_validate(context.settings)
