"""One local server for OsrmRouter and AddokGeocoder, whose paths do not overlap.

Run it with `uvicorn --factory dev.geo.server:create_geo_server --port PORT`.
`PUT /fault` with `{"delay_s": 10}` or `{"status": 503}` degrades it, and `{}` restores it.
"""

import asyncio

from fastapi import Depends, FastAPI, HTTPException
from pydantic import BaseModel

from dev.geo import addok_server, osrm_server


class ServerFault(BaseModel):
    delay_s: float = 0
    status: int | None = None


def create_geo_server() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.fault = ServerFault()

    async def apply_fault() -> None:
        fault = app.state.fault
        await asyncio.sleep(fault.delay_s)
        if fault.status is not None:
            raise HTTPException(fault.status)

    @app.put("/fault", status_code=204)
    async def set_fault(fault: ServerFault) -> None:
        app.state.fault = fault

    for router in (osrm_server.router, addok_server.router):
        app.include_router(router, dependencies=[Depends(apply_fault)])
    return app
