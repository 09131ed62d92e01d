import pytest

from cabriole.dispatch.tasks import JOBS as DISPATCH_JOBS
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP
from dev.simulation.driver import STEP_INTERVAL_S, SimulatedDriver
from dev.simulation.fleet import list_fleet_members

MAX_ORDER_DURATION_S = 130
TRIP = {"pickup": CHECK_PICKUP.model_dump(), "dropoff": CHECK_DROPOFF.model_dump()}
RECIPIENT = {"parcelSize": "S", "recipientName": "Nadia", "recipientPhone": "0465710102"}


@pytest.mark.parametrize(
    "quote_request",
    [
        {"type": "ride", "passengers": 1, **TRIP},
        {"type": "delivery", **TRIP, **RECIPIENT},
        {"type": "tour", "passengers": 1, "tourMinutes": 30, "pickup": TRIP["pickup"]},
    ],
    ids=lambda quote_request: quote_request["type"],
)
async def test_driver_completes_an_order_in_about_two_minutes(
    create_account, run_jobs, quote_request
):
    customer, account, operator = [
        await create_account(role) for role in ("customer", "driver", "support")
    ]
    driver = SimulatedDriver(account.client, operator.client, CHECK_DROPOFF)
    await driver.run_step()
    quote = (await customer.client.post("/quotes", json=quote_request)).json()
    order = (await customer.client.post("/orders", json={"quoteId": quote["id"]})).json()
    await run_jobs(*(job.run for job in DISPATCH_JOBS))

    for _ in range(MAX_ORDER_DURATION_S // STEP_INTERVAL_S):
        await driver.run_step()

    assert (await customer.client.get(f"/orders/{order['id']}")).json()["state"] == "completed"


def test_fleet_covers_paris_lyon_and_nice():
    city_names = {member.account.city_name for member in list_fleet_members()}

    assert city_names == {"Paris", "Lyon", "Nice"}
