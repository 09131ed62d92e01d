from datetime import UTC, datetime

import pytest
from fpdf import FPDF

from cabriole.core.enums import Language, OrderType
from cabriole.pricing.schemas import PriceLineKind
from cabriole.receipts.labels import LABELS_BY_LANGUAGE
from cabriole.receipts.models import Receipt, ReceiptKind
from cabriole.receipts.pdf import render_receipt

A4_HEIGHT_MM = 297
RECEIPT_FIELDS = {
    "kind": ReceiptKind.RECEIPT,
    "number": "F-2027-000042",
    "issued_at": datetime(2027, 3, 1, 23, 30, tzinfo=UTC),
    "language": Language.FRENCH,
    "operator_legal_name": "Cabriole SAS",
    "operator_address": "1 rue du Vélo, 69002 Lyon",
    "operator_siret": "00000000000000",
    "operator_vat_number": "FR00000000000",
    "customer_name": "Zoé Lefèvre",
    "order_reference": "K7M-4QD",
    "order_type": OrderType.RIDE,
    "city_name": "Lyon",
    "service_at": datetime(2027, 3, 1, 9, tzinfo=UTC),
    "discount_code": "BIENVENUE",
    "lines": [{"kind": "base", "amountCents": 1110}, {"kind": "discount", "amountCents": -222}],
    "vat_basis_points": 1000,
    "net_cents": 807,
    "total_cents": 888,
}


@pytest.fixture
def render_texts(monkeypatch):
    """Render a receipt, and return each text drawn with the height at which it ends."""
    draw_cell = FPDF.multi_cell
    bottoms_by_text = {}

    def record_cell(pdf, width, height, text, **options):
        draw_cell(pdf, width, height, text, **options)
        bottoms_by_text[text] = pdf.y

    def render_with_fields(**fields):
        assert render_receipt(Receipt(**{**RECEIPT_FIELDS, **fields})).startswith(b"%PDF-")
        return bottoms_by_text

    monkeypatch.setattr(FPDF, "multi_cell", record_cell)
    return render_with_fields


def test_receipt_has_every_legal_mention(render_texts):
    assert set(render_texts()) >= {
        "F-2027-000042",
        "Émis le 2 mars 2027",
        "Cabriole SAS",
        "1 rue du Vélo, 69002 Lyon",
        "SIRET 00000000000000",
        "N° TVA FR00000000000",
        "Zoé Lefèvre",
        "1 mars 2027",
        "Lyon",
        "Remise BIENVENUE",
        "−2,22 €",
        "8,07 €",
        "TVA 10 %",
        "0,81 €",
        "8,88 €",
    }


def test_english_credit_note_is_negative(render_texts):
    texts = render_texts(
        kind=ReceiptKind.CREDIT_NOTE, language=Language.ENGLISH, credited_number="F-2027-000007"
    )

    assert set(texts) >= {"Credit note", "Refund on receipt F-2027-000007", "−€8.88"}


def test_thousands_separator_is_printable(render_texts):
    assert "1 234,56 €" in render_texts(total_cents=123_456)


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("Анна Nguyễn", "Анна Nguyễn"),
        ("Zoe\u0301", "Zoé"),
        ("李明 Li", "?? Li"),
        ("علي", "???"),
        ("Léa 🚲\n\x07", "Léa ? ?"),
        ("**{nb}**", "**{nb}**"),
    ],
)
def test_name_in_any_script_is_rendered(render_texts, name, expected_text):
    assert expected_text in render_texts(customer_name=name)


def test_longest_receipt_fits_on_the_page(render_texts):
    lines = [{"kind": kind, "amountCents": 100} for kind in list(PriceLineKind)[:8]]

    bottoms_by_text = render_texts(customer_name=f"{'W' * 80} {'W' * 80}", lines=lines)

    assert max(bottoms_by_text.values()) < A4_HEIGHT_MM


@pytest.mark.parametrize("language", Language)
def test_every_line_and_order_type_has_a_label(language):
    assert set(LABELS_BY_LANGUAGE[language].lines) == set(PriceLineKind)
    assert set(LABELS_BY_LANGUAGE[language].order_types) == set(OrderType)
