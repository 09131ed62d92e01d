from dataclasses import dataclass
from pathlib import Path

import phonenumbers
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from cabriole.core.enums import Language
from cabriole.core.settings import Settings
from cabriole.notifications.content import build_content
from cabriole.notifications.messages import Message
from cabriole.notifications.translations import load_catalog

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
LOGO_CONTENT_ID = "logo@cabriole"

TEMPLATES = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class RenderedEmail:
    subject: str
    text: str
    html: str


def render_email(message: Message, language: Language, settings: Settings) -> RenderedEmail:
    catalog = load_catalog(language)
    content = build_content(message, catalog)
    # Only server-generated values are formatted into texts, so no user input reaches the subject.
    texts = {
        name: text.format(code=content.code, reference=content.reference)
        for name, text in catalog.tables[content.table_name].items()
    }
    phone = phonenumbers.parse(settings.support_phone, "FR")
    variables = {
        "language": language,
        "settings": settings,
        "web_url": settings.web_url.rstrip("/"),
        "content": content,
        "subject": texts["subject"],
        "heading": texts["heading"],
        "body": content.body or texts["body"],
        "note": texts.get("note"),
        "button": texts.get("button"),
        "common": catalog.tables["common"],
        "labels": catalog.tables["labels"],
        "order_types": catalog.tables["order_types"],
        "support_phone": phonenumbers.format_number(phone, phonenumbers.PhoneNumberFormat.NATIONAL),
        "support_uri": phonenumbers.format_number(phone, phonenumbers.PhoneNumberFormat.RFC3966),
        "logo_content_id": LOGO_CONTENT_ID,
    }
    return RenderedEmail(
        subject=texts["subject"],
        text=TEMPLATES.get_template("email.txt").render(variables),
        html=TEMPLATES.get_template("email.html").render(variables),
    )
