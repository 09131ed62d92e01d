from sqlalchemy import select

from cabriole.audit.models import StaffAction
from tests.scenarios import read_body


async def list_refunds(payer, order):
    refunds = (await payer.get_payments(order))["refunds"]
    return [(refund["amountCents"], refund["reason"]) for refund in refunds]


async def test_deletion_erases_the_refund_reasons_of_that_customer_only(create_payer):
    payer, other_payer = await create_payer(), await create_payer()
    order, other_order = await payer.complete_ride(), await other_payer.complete_ride()
    read_body(await payer.refund_order(order, 300))
    read_body(await other_payer.refund_order(other_order, 200))

    await payer.delete_account()

    assert await list_refunds(payer, order) == [(300, "")]
    assert await list_refunds(other_payer, other_order) == [(200, "Late")]


async def test_deletion_erases_the_write_off_reason(failing_payer, context):
    order = await failing_payer.complete_ride()
    await failing_payer.exhaust_retries()
    read_body(await failing_payer.write_off_bill(order))

    await failing_payer.delete_account()

    details = await context.database.execute(
        select(StaffAction.details).where(StaffAction.action == "write_off_bill")
    )
    assert details.scalar_one() == {"amount_cents": 1110}
