"""The routes under /dev, which stay out of the OpenAPI document and so out of the app."""

from fastapi import APIRouter, FastAPI

from cabriole.core.context import AppContext
from dev.accounts import AccountRequest, DevAccount, create_account
from dev.adapters import get_fake_gateway
from dev.backdating import router as backdating_router
from dev.gateway.card_page import create_card_page_router
from dev.isolation import router as isolation_router
from dev.mail.router import router as mail_router
from dev.map.router import router as map_router

account_router = APIRouter()


@account_router.post("/dev/accounts")
async def create_test_account(request: AccountRequest, context: AppContext) -> DevAccount:
    return await create_account(context, request)


def include_dev_routes(app: FastAPI) -> FastAPI:
    gateway = get_fake_gateway(app.state.context.adapters)
    for router in (
        account_router,
        backdating_router,
        isolation_router,
        create_card_page_router(gateway.processor),
        mail_router,
        map_router,
    ):
        app.include_router(router, include_in_schema=False)
    return app
