"""The fake gateway's hosted card form."""

import re
from pathlib import Path
from typing import Annotated, Literal

import httpx
from fastapi import APIRouter, Form, Response
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from pydantic import BaseModel, Field

from cabriole.adapters.payment_gateway import Outcome
from cabriole.core.clock import get_current_time
from cabriole.receipts.pdf import FONT_DIRECTORY
from dev.gateway.card_page_text import TEST_CARDS, TEXTS
from dev.gateway.cards import is_valid_card_number
from dev.gateway.processor import Processor
from dev.gateway.store import SetupRecord

CARD_PAGE_PATH = "/dev/card"
EXPIRY_PATTERN = re.compile(r"(0?[1-9]|1[0-2]) *[/.-]? *(?:20)?([0-9]{2})")
SECURITY_CODE_PATTERN = re.compile(r"[0-9]{3,4}")

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
)


class CardForm(BaseModel):
    number: str = ""
    expiry: str = ""
    security_code: str = Field("", alias="securityCode")

    @property
    def digits(self) -> str:
        return re.sub(r"[\s.-]", "", self.number)

    def list_invalid_fields(self) -> list[str]:
        validity = {
            "number": is_valid_card_number(self.digits),
            "expiry": is_valid_expiry(self.expiry),
            "securityCode": bool(SECURITY_CODE_PATTERN.fullmatch(self.security_code.strip())),
        }
        return [name for name, is_valid in validity.items() if not is_valid]


def is_valid_expiry(expiry: str) -> bool:
    match = EXPIRY_PATTERN.fullmatch(expiry.strip())
    now = get_current_time()
    return match is not None and (2000 + int(match[2]), int(match[1])) >= (now.year, now.month)


def render_page(setup: SetupRecord | None, form: CardForm, invalid_fields: list[str]) -> Response:
    language = setup.language if setup else "fr"
    html = templates.get_template("card_page.html").render(
        language=language,
        text=TEXTS[language],
        test_cards=TEST_CARDS,
        setup=setup,
        is_open=setup is not None and setup.status is Outcome.PENDING,
        form=form,
        invalid_fields=invalid_fields,
    )
    return HTMLResponse(html, 404 if setup is None else 422 if invalid_fields else 200)


def create_card_page_router(processor: Processor) -> APIRouter:
    router = APIRouter(prefix=CARD_PAGE_PATH, include_in_schema=False)

    @router.get("/fonts/Geologica-{weight}.ttf")
    async def get_card_page_font(weight: Literal["Regular", "SemiBold"]) -> Response:
        return FileResponse(FONT_DIRECTORY / f"Geologica-{weight}.ttf")

    @router.get("/{setup_id}")
    async def show_card_page(setup_id: str) -> Response:
        form = CardForm(expiry=f"12/{(get_current_time().year + 3) % 100}", securityCode="123")
        return render_page(processor.get_setup(setup_id), form, [])

    @router.post("/{setup_id}")
    async def submit_card_page(setup_id: str, form: Annotated[CardForm, Form()]) -> Response:
        setup = processor.get_setup(setup_id)
        invalid_fields = form.list_invalid_fields()
        if setup is None or invalid_fields:
            return render_page(setup, form, invalid_fields)
        setup = processor.submit_setup(setup_id, form.digits)
        return_url = httpx.URL(setup.return_url).copy_set_param("status", setup.status.value)
        return RedirectResponse(str(return_url), 303)

    return router
