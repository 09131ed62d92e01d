"""A local server that answers as Hyperswitch is documented to, on the fake gateway's rules.

    python -m dev.gateway.hyperswitch_server --port 8090 --state-path gateway.sqlite --api-key key

`PUT /control/latency` with `{"before_effect_s": 0, "after_effect_s": 15}` makes it slow.
"""

import argparse
import asyncio
from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated

import uvicorn
from fastapi import APIRouter, Depends, FastAPI, Header, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from cabriole.core.clock import get_current_time
from dev.gateway import hyperswitch_schemas as schemas
from dev.gateway.card_page import create_card_page_router
from dev.gateway.card_page_text import TEXTS
from dev.gateway.hyperswitch_schemas import Json
from dev.gateway.processor import MissingRecordError, Processor, ProcessorError


class Latency(BaseModel):
    before_effect_s: float = 0
    after_effect_s: float = 0


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    if not isinstance(error, ProcessorError):
        error = ProcessorError(400, "IR_06", f"Json deserialize error: {error}")
    body = {"error": {"type": "invalid_request", "message": str(error), "code": error.code}}
    return JSONResponse(body, error.http_status)


def create_api_router(processor: Processor) -> APIRouter:
    router = APIRouter()

    @router.post("/customers")
    async def create_customer(body: schemas.CustomerRequest) -> Json:
        processor.create_customer(body.customer_id)
        return {"customer_id": body.customer_id, "created_at": get_current_time()}

    @router.post("/payments")
    async def create_payment(
        request: Request,
        body: schemas.SetupRequest | schemas.AuthorizationRequest,
        accept_language: Annotated[str, Header()] = "en",
    ) -> Json:
        if isinstance(body, schemas.AuthorizationRequest):
            payment = processor.authorize_payment(
                body.payment_id, body.customer.id, body.recurring_details.data, body.amount
            )
            return schemas.serialize_payment(payment)
        language = accept_language if accept_language in TEXTS else "en"
        setup = processor.create_setup(body.payment_id, body.customer.id, body.return_url, language)
        link = request.url_for("show_card_page", setup_id=setup.id)
        return schemas.serialize_setup(setup, None, str(link))

    @router.get("/payments/{payment_id}")
    async def get_payment(payment_id: str) -> Json:
        if payment := processor.get_payment(payment_id):
            return schemas.serialize_payment(payment)
        if setup := processor.get_setup(payment_id):
            return schemas.serialize_setup(setup, processor.get_card(setup.token))
        raise MissingRecordError("Payment")

    @router.post("/payments/{payment_id}/capture")
    async def capture_payment(payment_id: str, body: schemas.CaptureRequest) -> Json:
        payment = processor.capture_payment(payment_id, body.amount_to_capture)
        return schemas.serialize_payment(payment)

    @router.post("/payments/{payment_id}/cancel")
    async def cancel_payment(payment_id: str, _body: schemas.StrictRequest) -> Json:
        return schemas.serialize_payment(processor.void_payment(payment_id))

    @router.post("/refunds")
    async def create_refund(body: schemas.RefundRequest) -> Json:
        refund = processor.refund_payment(body.refund_id, body.payment_id, body.amount)
        return schemas.serialize_refund(refund)

    @router.get("/refunds/{refund_id}")
    async def get_refund(refund_id: str) -> Json:
        if refund := processor.get_refund(refund_id):
            return schemas.serialize_refund(refund)
        raise MissingRecordError("Refund")

    @router.delete("/payment_methods/{token}")
    async def delete_payment_method(token: str) -> Json:
        processor.delete_card(token)
        return {"payment_method_id": token, "deleted": True}

    return router


def create_hyperswitch_app(processor: Processor, api_key: str) -> FastAPI:
    app = FastAPI(
        openapi_url=None,
        exception_handlers={ProcessorError: handle_error, RequestValidationError: handle_error},
    )
    app.state.latency = Latency()

    async def check_api_key(request: Request) -> None:
        if request.headers.get("api-key") != api_key:
            raise ProcessorError(401, "IR_01", "API key not provided or invalid API key used")

    async def apply_latency() -> AsyncIterator[None]:
        latency: Latency = app.state.latency
        await asyncio.sleep(latency.before_effect_s)
        yield
        await asyncio.sleep(latency.after_effect_s)

    @app.get("/health")
    async def get_health() -> str:
        return "health is good"

    @app.put("/control/latency")
    async def set_latency(latency: Latency) -> Latency:
        app.state.latency = latency
        return latency

    dependencies = [Depends(check_api_key), Depends(apply_latency, scope="function")]
    app.include_router(create_api_router(processor), dependencies=dependencies)
    app.include_router(create_card_page_router(processor))
    return app


def run_server() -> None:
    parser = argparse.ArgumentParser(description="Serve a local stand-in for Hyperswitch")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--state-path", type=Path, required=True)
    parser.add_argument("--api-key", required=True)
    arguments = parser.parse_args()
    app = create_hyperswitch_app(Processor(arguments.state_path), arguments.api_key)
    uvicorn.run(app, host="127.0.0.1", port=arguments.port, log_level="warning")


if __name__ == "__main__":
    run_server()
