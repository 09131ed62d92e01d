from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth.dependencies import Principal
from cabriole.core.clock import get_current_time, get_paris_date
from cabriole.core.context import Context
from cabriole.core.enums import Role
from cabriole.core.errors import NotFoundError
from cabriole.core.settings import Settings
from cabriole.pricing.service import calculate_net_cents
from cabriole.receipts.models import Receipt, ReceiptCounter, ReceiptKind, UnsentReceipt
from cabriole.receipts.schemas import ReceiptDraft, ReceiptView
from cabriole.users.models import User

# "Facture" and "avoir", the usual prefixes in French accounting.
SERIES_PREFIXES = {ReceiptKind.RECEIPT: "F", ReceiptKind.CREDIT_NOTE: "A"}


async def allocate_number(session: AsyncSession, kind: ReceiptKind) -> str:
    """Return the next number of this year's series, whose counter stays locked until the commit."""
    series = f"{SERIES_PREFIXES[kind]}-{get_paris_date(get_current_time()).year}"
    number = await session.scalar(
        insert(ReceiptCounter)
        .values(series=series, last_number=1)
        .on_conflict_do_update(
            index_elements=[ReceiptCounter.series],
            set_={"last_number": ReceiptCounter.last_number + 1},
        )
        .returning(ReceiptCounter.last_number)
    )
    return f"{series}-{number:06d}"


async def insert_receipt(
    session: AsyncSession, settings: Settings, kind: ReceiptKind, **values: Any
) -> None:
    receipt = Receipt(
        kind=kind,
        number=await allocate_number(session, kind),
        # Read under the counter's lock, so that dates follow the order of the numbers.
        issued_at=get_current_time(),
        operator_legal_name=settings.operator_legal_name,
        operator_address=settings.operator_address,
        operator_siret=settings.operator_siret,
        operator_vat_number=settings.operator_vat_number,
        **values,
    )
    session.add(receipt)
    await session.flush()
    session.add(UnsentReceipt(receipt_id=receipt.id))


async def issue_receipt(
    session: AsyncSession,
    settings: Settings,
    draft: ReceiptDraft,
    *,
    order_id: UUID,
    order_reference: str,
    customer_id: UUID,
) -> None:
    customer = await session.get_one(User, customer_id)
    await insert_receipt(
        session,
        settings,
        ReceiptKind.RECEIPT,
        language=customer.language,
        customer_id=customer_id,
        customer_name=f"{customer.first_name} {customer.last_name}",
        order_id=order_id,
        order_reference=order_reference,
        order_type=draft.order_type,
        city_name=draft.city_name,
        service_at=draft.service_at,
        discount_code=draft.discount_code,
        lines=[line.model_dump(mode="json") for line in draft.lines],
        vat_basis_points=draft.vat_basis_points,
        net_cents=calculate_net_cents(draft.total_cents, draft.vat_basis_points),
        total_cents=draft.total_cents,
    )


async def issue_credit_note(
    session: AsyncSession, settings: Settings, order_id: UUID, amount_cents: int
) -> None:
    """Credit part of the order's receipt. The caller holds the lock on the order's bill."""
    documents = (await session.scalars(select(Receipt).where(Receipt.order_id == order_id))).all()
    [receipt] = (document for document in documents if document.kind is ReceiptKind.RECEIPT)
    credit_notes = [document for document in documents if document is not receipt]
    # The cumulative amount is rounded, so that partial refunds add up to the receipt's exact VAT.
    credited_cents = amount_cents + sum(note.total_cents for note in credit_notes)
    credited_net_cents = calculate_net_cents(credited_cents, receipt.vat_basis_points)
    await insert_receipt(
        session,
        settings,
        ReceiptKind.CREDIT_NOTE,
        credited_number=receipt.number,
        language=receipt.language,
        customer_id=receipt.customer_id,
        customer_name=receipt.customer_name,
        order_id=order_id,
        order_reference=receipt.order_reference,
        order_type=receipt.order_type,
        city_name=receipt.city_name,
        service_at=receipt.service_at,
        lines=[],
        vat_basis_points=receipt.vat_basis_points,
        net_cents=credited_net_cents - sum(note.net_cents for note in credit_notes),
        total_cents=amount_cents,
    )


def match_readable_receipts(reader: Principal) -> ColumnElement[bool]:
    if reader.role is Role.ADMIN:
        return true()
    if reader.role is Role.SUPPORT:
        return exists().where(User.id == Receipt.customer_id, User.deleted_at.is_(None))
    return Receipt.customer_id == reader.id


async def list_readable_receipts(
    session: AsyncSession, reader: Principal, order_id: UUID
) -> list[ReceiptView]:
    receipts = await session.scalars(
        select(Receipt)
        .where(Receipt.order_id == order_id, match_readable_receipts(reader))
        .order_by(Receipt.credited_number.nulls_first(), Receipt.number)
    )
    return [ReceiptView.model_validate(receipt) for receipt in receipts]


async def get_receipt(context: Context, reader: Principal, receipt_id: UUID) -> Receipt:
    async with context.begin_transaction() as session:
        receipt = await session.scalar(
            select(Receipt).where(Receipt.id == receipt_id, match_readable_receipts(reader))
        )
    if receipt is None:
        raise NotFoundError(f"Receipt {receipt_id} does not exist")
    return receipt
