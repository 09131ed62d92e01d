import asyncio
from datetime import UTC, datetime

import pytest

from cabriole.receipts import tasks
from cabriole.receipts.models import ReceiptKind
from cabriole.receipts.service import allocate_number
from cabriole.receipts.tasks import email_receipts


async def test_receipt_itemizes_the_charge_and_its_vat(payer):
    order = await payer.complete_ride()

    [receipt] = await payer.list_receipts(order)

    assert (receipt["netCents"], receipt["vatCents"], receipt["totalCents"]) == (1009, 101, 1110)
    assert receipt["lines"] == order["lines"]


async def test_simultaneous_charges_get_consecutive_numbers(payer):
    orders = [await payer.create_order() for _ in range(5)]
    for order in orders:
        await payer.complete_order(order)

    await payer.run_payment_jobs()

    numbers = [(await payer.list_receipts(order))[0]["number"] for order in orders]
    assert sorted(numbers) == [f"F-2027-00000{index}" for index in range(1, 6)]


async def test_rollback_leaves_no_gap(payer, context):
    async with context.database.create_session() as session:
        await allocate_number(session, ReceiptKind.RECEIPT)
        await session.rollback()

    [receipt] = await payer.list_receipts(await payer.complete_ride())

    assert receipt["number"] == "F-2027-000001"


async def test_series_restarts_with_the_year_in_paris(payer, context):
    await payer.complete_ride()
    payer.clock.move_to(datetime(2027, 12, 31, 23, 30, tzinfo=UTC))

    async with context.begin_transaction() as session:
        assert await allocate_number(session, ReceiptKind.RECEIPT) == "F-2028-000001"


async def test_credit_note_refers_to_its_receipt(payer):
    order = await payer.complete_ride()

    await payer.refund_order(order, 300)

    _, note = await payer.list_receipts(order)
    assert (note["number"], note["creditedNumber"]) == ("A-2027-000001", "F-2027-000001")
    assert (note["netCents"], note["vatCents"]) == (273, 27)


@pytest.mark.parametrize("amounts", [(370, 370, 370), (5, 5, 5, 1095)])
async def test_partial_refunds_add_up_to_the_vat_of_the_receipt(payer, amounts):
    order = await payer.complete_ride()

    await asyncio.gather(*(payer.refund_order(order, amount) for amount in amounts))

    receipt, *notes = await payer.list_receipts(order)
    assert sum(note["vatCents"] for note in notes) == receipt["vatCents"]


async def test_each_document_is_emailed_once_with_its_pdf(payer, context, read_outbox):
    await payer.refund_order(await payer.complete_ride(), 300)

    await asyncio.gather(email_receipts(context), email_receipts(context))
    await email_receipts(context)

    assert sorted(
        (email.message["kind"], email.attachment_filename, email.attachment_content[:5])
        for email in await read_outbox()
        if email.attachment_filename
    ) == [
        ("credit_note", "A-2027-000001.pdf", b"%PDF-"),
        ("receipt", "F-2027-000001.pdf", b"%PDF-"),
    ]


async def test_rendering_failure_delays_only_that_receipt(payer, context, read_outbox, monkeypatch):
    async def list_filenames():
        return {email.attachment_filename for email in await read_outbox()} - {None}

    def render_second_receipt_only(receipt):
        if receipt.number.endswith("1"):
            raise ValueError("Rendering failed")
        return b"%PDF-"

    for _ in range(2):
        await payer.complete_ride()
    with monkeypatch.context() as patch:
        patch.setattr(tasks, "render_receipt", render_second_receipt_only)
        await email_receipts(context)
    assert await list_filenames() == {"F-2027-000002.pdf"}

    await email_receipts(context)

    assert await list_filenames() == {"F-2027-000001.pdf", "F-2027-000002.pdf"}
