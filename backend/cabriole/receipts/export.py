"""The accountant's CSV, in French Excel's dialect: BOM, semicolons, decimal commas."""

import csv
from collections.abc import AsyncIterator, Iterable
from datetime import date, timedelta
from io import StringIO

from sqlalchemy import select

from cabriole.core.clock import get_paris_date, get_paris_midnight
from cabriole.core.context import Context
from cabriole.core.pagination import SortKey, paginate_statement, split_page
from cabriole.receipts.labels import FRENCH
from cabriole.receipts.models import Receipt, ReceiptKind

BATCH_SIZE = 500
BYTE_ORDER_MARK = "\ufeff"
# Excel also evaluates the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")
COLUMN_NAMES = (
    "Numéro",
    "Type",
    "Date d’émission",
    "Reçu d’origine",
    "Commande",
    "Client",
    "Prestation",
    "Ville",
    "Date de la prestation",
    "Taux de TVA (%)",
    "Total HT (€)",
    "TVA (€)",
    "Total TTC (€)",
)


def escape_formula(text: str) -> str:
    """Keep Excel from evaluating `text`, which a user chose."""
    text = " ".join(text.split())
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_hundredths(value: int) -> str:
    units, hundredths = divmod(abs(value), 100)
    return f"{'-' if value < 0 else ''}{units},{hundredths:02d}"


def list_cells(receipt: Receipt) -> list[str]:
    sign = -1 if receipt.kind is ReceiptKind.CREDIT_NOTE else 1
    return [
        receipt.number,
        FRENCH.titles[receipt.kind],
        f"{get_paris_date(receipt.issued_at):%d/%m/%Y}",
        receipt.credited_number or "",
        receipt.order_reference,
        escape_formula(receipt.customer_name),
        FRENCH.order_types[receipt.order_type],
        escape_formula(receipt.city_name),
        f"{get_paris_date(receipt.service_at):%d/%m/%Y}",
        format_hundredths(receipt.vat_basis_points),
        format_hundredths(sign * receipt.net_cents),
        format_hundredths(sign * receipt.vat_cents),
        format_hundredths(sign * receipt.total_cents),
    ]


def format_rows(rows: Iterable[Iterable[str]]) -> str:
    buffer = StringIO()
    csv.writer(buffer, delimiter=";").writerows(rows)
    return buffer.getvalue()


async def stream_receipts_csv(
    context: Context, first_day: date, last_day: date
) -> AsyncIterator[str]:
    """Read a batch at a time, so that a slow download holds no database connection."""
    statement = select(Receipt).where(
        Receipt.issued_at >= get_paris_midnight(first_day),
        Receipt.issued_at < get_paris_midnight(last_day + timedelta(days=1)),
    )
    yield BYTE_ORDER_MARK + format_rows([COLUMN_NAMES])
    cursor = None
    while True:
        batch = paginate_statement(
            statement,
            Receipt.issued_at,
            Receipt.id,
            cursor=cursor,
            limit=BATCH_SIZE,
            is_descending=False,
        )
        async with context.begin_transaction() as session:
            rows = (await session.scalars(batch)).all()
        receipts, cursor = split_page(rows, BATCH_SIZE, lambda row: SortKey(row.issued_at, row.id))
        yield format_rows(map(list_cells, receipts))
        if cursor is None:
            return
