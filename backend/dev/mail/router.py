from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from cabriole.core.clock import PARIS_TIME_ZONE
from cabriole.core.context import AppContext
from dev.mail.store import MailStore, ReceivedMail

router = APIRouter(prefix="/dev/mail")
templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)


@router.get("/messages")
async def list_received_mail(
    context: AppContext, recipient: str | None = None
) -> list[ReceivedMail]:
    return await MailStore(context.redis, context.settings.redis_prefix).list_mail(recipient)


@router.get("")
async def show_inbox(context: AppContext, recipient: str | None = None) -> HTMLResponse:
    messages = await list_received_mail(context, recipient)
    template = templates.get_template("inbox.html")
    return HTMLResponse(
        template.render(messages=messages, recipient=recipient, time_zone=PARIS_TIME_ZONE)
    )
