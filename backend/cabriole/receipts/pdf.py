"""Draws a receipt or a credit note on one A4 page. Coordinates are in millimetres."""

import unicodedata
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple, cast

from babel.dates import format_date
from babel.numbers import format_percent
from fpdf import FPDF, Align
from fpdf.fonts import TTFFont

from cabriole.core.clock import get_paris_date
from cabriole.core.money import format_cents
from cabriole.pricing.schemas import PriceLine, PriceLineKind
from cabriole.pricing.service import BASIS_POINTS_PER_UNIT
from cabriole.receipts.labels import LABELS_BY_LANGUAGE
from cabriole.receipts.models import Receipt, ReceiptKind

FONT_DIRECTORY = Path(__file__).parent / "fonts"
LOGO_PATH = Path(__file__).parent / "logo.svg"
FONT_FAMILY = "Geologica"

TEXT_COLOR = "#16201B"
SECONDARY_COLOR = "#56615B"
ACCENT_COLOR = "#12684A"
ACCENT_SURFACE_COLOR = "#E0F2E8"
BORDER_COLOR = "#DADFDC"

MARGIN = 20
CONTENT_WIDTH = 170
RIGHT_EDGE = MARGIN + CONTENT_WIDTH
SECOND_COLUMN = 110
COLUMN_WIDTH = 80
FOOTER_TOP = 268
CORNER_RADIUS = 4
LOGO_SIZE = 15


class TextStyle(NamedTuple):
    size_pt: float
    line_height: float
    color: str = TEXT_COLOR
    weight: str = ""


BRAND = TextStyle(22, 10, ACCENT_COLOR, "B")
TITLE = TextStyle(18, 8, weight="B")
AMOUNT = TextStyle(30, 13, ACCENT_COLOR, "B")
TOTAL = TextStyle(13, 7, weight="B")
STRONG = TextStyle(10.5, 5.5, weight="B")
BODY = TextStyle(10.5, 5.5)
SECONDARY = TextStyle(10, 5.2, SECONDARY_COLOR)
CAPTION = TextStyle(8.5, 5, SECONDARY_COLOR)


class ReceiptDocument:
    def __init__(self, receipt: Receipt) -> None:
        self.receipt = receipt
        self.labels = LABELS_BY_LANGUAGE[receipt.language]
        self.sign = -1 if receipt.kind is ReceiptKind.CREDIT_NOTE else 1
        self.pdf = FPDF(format="A4")
        self.pdf.add_font(FONT_FAMILY, "", FONT_DIRECTORY / "Geologica-Regular.ttf")
        self.pdf.add_font(FONT_FAMILY, "B", FONT_DIRECTORY / "Geologica-SemiBold.ttf")
        self.pdf.set_title(f"{self.labels.titles[receipt.kind]} {receipt.number}")
        self.pdf.set_author(receipt.operator_legal_name)
        self.pdf.set_lang(receipt.language)
        # With a fixed date, every rendering of a receipt has the same bytes.
        self.pdf.set_creation_date(receipt.issued_at)
        self.pdf.set_auto_page_break(False)
        # fpdf2 would replace "{nb}" in a name with the page count.
        self.pdf.alias_nb_pages("")
        self.pdf.c_margin = 0
        self.pdf.add_page()

    def format_amount(self, cents: int) -> str:
        amount = format_cents(cents, self.labels.locale)
        return amount.replace("-", "−")

    def format_day(self, instant: datetime) -> str:
        return format_date(get_paris_date(instant), "long", locale=self.labels.locale)

    def replace_missing_glyphs(self, text: str) -> str:
        """Geologica covers Latin, Greek and Cyrillic, and lacks the narrow no-break space."""
        code_points = cast(TTFFont, self.pdf.current_font).cmap
        text = " ".join(unicodedata.normalize("NFC", text).split())
        return "".join(character if ord(character) in code_points else "?" for character in text)

    def draw_text(
        self,
        text: str,
        style: TextStyle,
        x: float = MARGIN,
        width: float = CONTENT_WIDTH,
        align: Align = Align.L,
    ) -> None:
        """Wrap `text` from the current height, and move below it."""
        self.pdf.set_font(FONT_FAMILY, style.weight, style.size_pt)
        self.pdf.set_text_color(style.color)
        self.pdf.set_x(x)
        self.pdf.multi_cell(
            width, style.line_height, self.replace_missing_glyphs(text), align=align
        )

    def draw_rule(self, left: float = MARGIN) -> None:
        self.pdf.set_draw_color(BORDER_COLOR)
        self.pdf.line(left, self.pdf.y, RIGHT_EDGE, self.pdf.y)

    def draw_row(self, label: str, value: str, style: TextStyle, left: float = MARGIN) -> None:
        top = self.pdf.y + 1.6
        self.pdf.set_y(top)
        self.draw_text(value, style, align=Align.R)
        self.pdf.set_y(top)
        self.draw_text(label, style, left, RIGHT_EDGE - left - 32)
        self.pdf.set_y(self.pdf.y + 1.6)

    def draw_header(self) -> None:
        self.pdf.set_fill_color(ACCENT_COLOR)
        self.pdf.rect(0, 0, self.pdf.w, 4, style="F")
        self.pdf.image(LOGO_PATH, MARGIN, MARGIN - 2, LOGO_SIZE, LOGO_SIZE)
        self.pdf.set_y(MARGIN + 1)
        self.draw_text("Cabriole", BRAND, MARGIN + LOGO_SIZE + 3)
        self.pdf.set_y(MARGIN)
        self.draw_text(self.labels.titles[self.receipt.kind], TITLE, align=Align.R)
        self.draw_text(self.receipt.number, BODY, align=Align.R)
        issued_on = self.labels.issued_on.format(date=self.format_day(self.receipt.issued_at))
        self.draw_text(issued_on, SECONDARY, align=Align.R)

    def draw_summary(self) -> None:
        receipt, labels = self.receipt, self.labels
        top, height, left = self.pdf.y + 8, 36, MARGIN + 8
        self.pdf.set_fill_color(ACCENT_SURFACE_COLOR)
        self.pdf.rect(MARGIN, top, CONTENT_WIDTH, height, "F", True, CORNER_RADIUS)
        self.pdf.set_y(top + 6)
        self.draw_text(labels.total_captions[receipt.kind], STRONG, left)
        self.draw_text(self.format_amount(receipt.total_cents), AMOUNT, left)
        day = self.format_day(receipt.issued_at)
        self.draw_text(labels.settlements[receipt.kind].format(date=day), SECONDARY, left)
        self.pdf.set_y(top + height + 9)

    def draw_parties(self) -> None:
        receipt, labels = self.receipt, self.labels
        top = self.pdf.y
        self.draw_text(labels.issuer, CAPTION)
        self.draw_text(receipt.operator_legal_name, STRONG, width=COLUMN_WIDTH)
        for line in (
            receipt.operator_address,
            f"SIRET {receipt.operator_siret}",
            f"{labels.vat_number} {receipt.operator_vat_number}",
        ):
            self.draw_text(line, SECONDARY, width=COLUMN_WIDTH)
        issuer_bottom = self.pdf.y
        self.pdf.set_y(top)
        self.draw_text(labels.customer, CAPTION, SECOND_COLUMN, COLUMN_WIDTH)
        self.draw_text(receipt.customer_name, STRONG, SECOND_COLUMN, COLUMN_WIDTH)
        self.pdf.set_y(max(issuer_bottom, self.pdf.y) + 8)

    def draw_service(self) -> None:
        receipt, labels = self.receipt, self.labels
        columns = (
            (labels.service, labels.order_types[receipt.order_type], 56),
            (labels.city, receipt.city_name, 42),
            (labels.service_date, self.format_day(receipt.service_at), 46),
            (labels.order, receipt.order_reference, 26),
        )
        top = bottom = self.pdf.y
        left = MARGIN
        for label, value, width in columns:
            self.pdf.set_y(top)
            self.draw_text(label, CAPTION, left, width - 2)
            self.draw_text(value, BODY, left, width - 2)
            left += width
            bottom = max(bottom, self.pdf.y)
        self.pdf.set_y(bottom + 8)

    def list_items(self) -> list[tuple[str, int]]:
        receipt = self.receipt
        if receipt.kind is ReceiptKind.CREDIT_NOTE:
            label = self.labels.refund_line.format(number=receipt.credited_number)
            return [(label, -receipt.total_cents)]
        items = []
        for line in map(PriceLine.model_validate, receipt.lines):
            label = self.labels.lines[line.kind]
            if line.kind is PriceLineKind.DISCOUNT and receipt.discount_code:
                label = f"{label} {receipt.discount_code}"
            items.append((label, line.amount_cents))
        return items

    def draw_items(self) -> None:
        self.draw_row(self.labels.description, self.labels.amount, CAPTION)
        self.draw_rule()
        for label, cents in self.list_items():
            self.draw_row(label, self.format_amount(cents), BODY)
            self.draw_rule()
        self.pdf.set_y(self.pdf.y + 3)

    def draw_totals(self) -> None:
        receipt, labels = self.receipt, self.labels
        rate = format_percent(
            Decimal(receipt.vat_basis_points) / BASIS_POINTS_PER_UNIT,
            locale=labels.locale,
            decimal_quantization=False,
        )
        for label, cents, style in (
            (labels.net_total, receipt.net_cents, SECONDARY),
            (labels.vat.format(rate=rate), receipt.vat_cents, SECONDARY),
            (labels.total, receipt.total_cents, TOTAL),
        ):
            self.draw_row(label, self.format_amount(self.sign * cents), style, SECOND_COLUMN)

    def draw_footer(self) -> None:
        self.pdf.set_y(max(FOOTER_TOP, self.pdf.y + 4))
        self.draw_rule()
        self.draw_row(self.labels.thanks, self.receipt.number, CAPTION)


def render_receipt(receipt: Receipt) -> bytes:
    """CPU-bound: call it from a thread."""
    document = ReceiptDocument(receipt)
    document.draw_header()
    document.draw_summary()
    document.draw_parties()
    document.draw_service()
    document.draw_items()
    document.draw_totals()
    document.draw_footer()
    return bytes(document.pdf.output())
