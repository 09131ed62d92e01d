from uuid import uuid4

from tests.scenarios import read_body


async def test_timeline_tells_who_refunded_what(create_scenario, settle_bills):
    scenario = await create_scenario("completed")
    await settle_bills()
    refund = {"id": str(uuid4()), "amountCents": 300, "reason": "Late arrival"}
    path = f"/support/orders/{scenario.id}/refunds"
    read_body(await scenario.support.client.post(path, json=refund))

    entry = (await scenario.get_support_order())["timeline"][-1]

    details = [entry[name] for name in ("kind", "totalCents", "reason", "actorRole")]
    assert details == ["refund_payment", 300, "Late arrival", "support"]
