import asyncio
from datetime import UTC, datetime

import pytest

from cabriole.receipts.models import ReceiptKind
from cabriole.receipts.service import allocate_number
from cabriole.receipts.tasks import email_receipts


async def test_receipt_itemizes_the_charge_and_its_vat(scenario):
    order = await scenario.complete_ride()

    [receipt] = await scenario.list_receipts(order)

    assert (receipt["netCents"], receipt["vatCents"], receipt["totalCents"]) == (1009, 101, 1110)
    assert receipt["lines"] == order["lines"]


async def test_simultaneous_charges_get_consecutive_numbers(scenario):
    orders = [await scenario.create_order() for _ in range(5)]
    for order in orders:
        await scenario.complete_order(order)

    await scenario.run_payment_jobs()

    numbers = [(await scenario.list_receipts(order))[0]["number"] for order in orders]
    assert sorted(numbers) == [f"F-2027-00000{index}" for index in range(1, 6)]


async def test_rollback_leaves_no_gap(scenario, context):
    async with context.database.create_session() as session:
        await allocate_number(session, ReceiptKind.RECEIPT)
        await session.rollback()

    [receipt] = await scenario.list_receipts(await scenario.complete_ride())

    assert receipt["number"] == "F-2027-000001"


async def test_series_restarts_with_the_year_in_paris(scenario, context):
    await scenario.complete_ride()
    scenario.clock.move_to(datetime(2027, 12, 31, 23, 30, tzinfo=UTC))

    async with context.begin_transaction() as session:
        assert await allocate_number(session, ReceiptKind.RECEIPT) == "F-2028-000001"


async def test_credit_note_refers_to_its_receipt(scenario):
    order = await scenario.complete_ride()

    await scenario.refund_order(order, 300)

    _, note = await scenario.list_receipts(order)
    assert (note["number"], note["creditedNumber"]) == ("A-2027-000001", "F-2027-000001")
    assert (note["netCents"], note["vatCents"]) == (273, 27)


@pytest.mark.parametrize("amounts", [(370, 370, 370), (5, 5, 5, 1095)])
async def test_partial_refunds_add_up_to_the_vat_of_the_receipt(scenario, amounts):
    order = await scenario.complete_ride()

    await asyncio.gather(*(scenario.refund_order(order, amount) for amount in amounts))

    receipt, *notes = await scenario.list_receipts(order)
    assert sum(note["vatCents"] for note in notes) == receipt["vatCents"]


async def test_each_document_is_emailed_once_with_its_pdf(scenario, context, read_outbox):
    await scenario.refund_order(await scenario.complete_ride(), 300)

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
