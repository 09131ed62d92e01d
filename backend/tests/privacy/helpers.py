from cabriole.payments.charges import charge_due_bills
from dev.geo.addresses import CHECK_DROPOFF, CHECK_PICKUP

DELIVERY = {
    "type": "delivery",
    "pickup": CHECK_PICKUP.model_dump(include={"address", "lat", "lon"}),
    "dropoff": CHECK_DROPOFF.model_dump(include={"address", "lat", "lon"}),
    "parcelSize": "S",
    "recipientName": "Léonie Vasseur",
    "recipientPhone": "+33199007777",
    "note": "Digicode 48B12",
}
HOME = {"kind": "home", "address": "7 rue des Capucins", "lat": 45.7691, "lon": 4.8335}


async def create_quote(customer, **overrides):
    response = await customer.client.post("/quotes", json=DELIVERY | overrides)
    return response.raise_for_status().json()["id"]


async def place_order(customer, **overrides):
    body = {"quoteId": await create_quote(customer, **overrides)}
    return (await customer.client.post("/orders", json=body)).raise_for_status().json()["id"]


async def assign_order(order_id, driver, operator):
    duty = {"onDuty": True, "lat": CHECK_PICKUP.lat, "lon": CHECK_PICKUP.lon}
    (await driver.client.put("/driver/duty", json=duty)).raise_for_status()
    response = await operator.client.post(
        f"/support/orders/{order_id}/assign", json={"driverId": str(driver.id)}
    )
    response.raise_for_status()


async def complete_order(context, create_account, customer):
    order_id = await place_order(customer)
    driver = await create_account("driver")
    operator = await create_account("support")
    await assign_order(order_id, driver, operator)
    steps = {
        "driver_en_route": driver,
        "arrived": driver,
        "in_progress": operator,
        "completed": operator,
    }
    for state, actor in steps.items():
        body = {"state": state, "reason": f"Confirmed by {DELIVERY['recipientName']}"}
        (await actor.client.patch(f"/orders/{order_id}/state", json=body)).raise_for_status()
    await charge_due_bills(context)
    return order_id
