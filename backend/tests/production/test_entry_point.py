"""The real uvicorn, Celery worker and beat processes, started as deploy/compose.yaml does."""

import asyncio
import json
import re
import signal
from dataclasses import dataclass

import asyncpg
import pytest
from redis.asyncio import Redis
from websockets import ConnectionClosed

from dev.production import accounts
from dev.production.client import ApiClient
from dev.production.processes import HOST, wait_until
from dev.production.sockets import open_socket, receive_event
from dev.production.stack import CELERY_SERVICES, WEB_URL
from tests.scenarios import PICKUP, create_trip

CUSTOMER_EMAIL = "customer@example.com"
DRIVER_EMAIL = "driver@example.com"
RIDE_CENTS = 1110
# Celery writes this from its signal handler, without the logging module.
SHUTDOWN_BANNER = "\nworker: Warm shutdown (MainProcess)\n"


@dataclass
class Ride:
    order: dict
    customer: ApiClient
    driver: ApiClient
    tracking_token: str


@pytest.fixture(scope="module")
async def ride(stack, anonymous_client, admin):
    """A ride from an empty database to its completion, with no operator's assignment."""
    cities = await anonymous_client.send_request("GET", "/cities")
    [city_id] = [city["id"] for city in cities if city["name"] == "Lyon"]
    driver = await accounts.invite_driver(stack, admin, DRIVER_EMAIL, city_id)
    customer = await accounts.sign_up_customer(stack, anonymous_client, CUSTOMER_EMAIL)
    await customer.send_request(
        "GET", "/geo/search?q=Bellecour&lat={lat}&lon={lon}".format(**PICKUP)
    )
    await accounts.start_duty(driver, PICKUP)
    quote = await customer.send_request("POST", "/quotes", create_trip())
    order = await customer.send_request("POST", "/orders", {"quoteId": quote["id"]})
    path = f"/orders/{order['id']}"

    async def has_offer():
        return (await accounts.send_ping(driver, PICKUP))["offeredOrderId"] == order["id"]

    await wait_until("the automatic offer", has_offer)
    await driver.send_request("POST", f"/driver/offers/{order['id']}/accept")
    link = await customer.send_request("POST", f"{path}/tracking-links", {})
    tracking_token = link["url"].rpartition("/")[2]
    await anonymous_client.send_request("GET", f"/tracking/{tracking_token}")
    async with open_socket(customer) as socket:
        await accounts.send_ping(driver, PICKUP)
        await receive_event(socket, "position")
    for state in ("arrived", "in_progress", "completed"):
        body = {"state": state, "pickupCode": order["pickupCode"]}
        await driver.send_request("PATCH", f"{path}/state", body)
    await stack.mailbox.wait_for_mail(CUSTOMER_EMAIL, lambda mail: mail.attachments)
    return Ride(await customer.send_request("GET", path), customer, driver, tracking_token)


def read_log_entries(stack):
    logs = (service.read_log() for service in stack.services.values())
    lines = (line for log in logs for line in log.replace(SHUTDOWN_BANNER, "").splitlines())
    return [json.loads(line) for line in lines]


def test_image_has_no_development_code(stack):
    names = {path.name for path in stack.image_directory.iterdir()}

    assert names == {"alembic.ini", "cabriole", "migrations"}


@pytest.mark.parametrize("path", ["/dev/accounts", "/dev/mail", "/dev/map/light.json", "/docs"])
async def test_development_route_does_not_exist(anonymous_client, path):
    assert (await anonymous_client.http_client.get(path)).status_code == 404


async def test_only_the_accounts_that_people_created_exist(stack, ride):
    connection = await asyncpg.connect(stack.settings["DATABASE_URL"])
    emails = {row["email"] for row in await connection.fetch("SELECT email FROM users")}
    await connection.close()

    assert emails == {accounts.ADMIN_EMAIL, DRIVER_EMAIL, CUSTOMER_EMAIL}


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(WEB_URL, WEB_URL), ("https://other.example.com", None)]
)
async def test_cors_allows_only_the_listed_origins(anonymous_client, origin, expected_header):
    response = await anonymous_client.http_client.get("/config", headers={"Origin": origin})

    assert response.headers.get("access-control-allow-origin") == expected_header


async def test_address_search_reaches_the_geocoder(ride):
    results = await ride.customer.send_request("GET", "/geo/search?q=12+place+Bellecour")

    assert results[0]["address"] == PICKUP["address"]


def test_ride_is_captured_once_at_the_gateway(stack, ride):
    ledger = [(payment.status, payment.captured_cents) for payment in stack.ledger.list_payments()]

    assert ledger == [("captured", RIDE_CENTS)]
    assert (ride.order["state"], ride.order["chargedCents"]) == ("completed", RIDE_CENTS)


async def test_receipt_is_emailed_as_a_pdf(stack, ride):
    [receipt] = await ride.customer.send_request("GET", f"/orders/{ride.order['id']}/receipts")

    mail = await stack.mailbox.wait_for_mail(CUSTOMER_EMAIL, lambda mail: mail.attachments)

    assert [item.filename for item in mail.attachments] == [f"{receipt['number']}.pdf"]


async def test_log_entry_has_the_request_id_of_the_reply(stack, anonymous_client):
    request_id = (await anonymous_client.http_client.get("/config")).headers["x-request-id"]

    async def find_entries():
        return [item for item in read_log_entries(stack) if item.get("request_id") == request_id]

    [entry] = await wait_until("the request's log entry", find_entries)
    assert (entry["route"], entry["status"]) == ("/config", 200)


def test_logs_hold_no_token_code_phone_or_position(stack, admin, ride):
    # Times and random ids are left out, because their digits can match a code by chance.
    random_keys = {"timestamp", "duration_ms", "request_id", "run_id", "email_id"}
    entries = read_log_entries(stack)
    text = json.dumps([[item[key] for key in item.keys() - random_keys] for item in entries])
    codes = [ride.order["pickupCode"], *(mail.code for mail in stack.mailbox.messages if mail.code)]
    sensitive_values = [
        *(client.token for client in (admin, ride.customer, ride.driver)),
        *(stack.settings[name] for name in ("SECRET_KEY", "HYPERSWITCH_API_KEY")),
        *(payment.token for payment in stack.ledger.list_payments()),
        ride.tracking_token,
        accounts.PASSWORD,
        accounts.PERSON["phone"].removeprefix("+33"),
        CUSTOMER_EMAIL,
        "Bellecour",
        str(PICKUP["lat"]),
        str(PICKUP["lon"]),
    ]

    assert "/tracking/{token}" in text
    assert [value for value in sensitive_values if value in text] == []
    assert [code for code in codes if re.search(rf"(?<!line )\b{code}\b", text)] == []


async def test_oversized_socket_message_is_refused(ride):
    async with open_socket(ride.customer) as socket:
        await socket.send("x" * 5000)

        with pytest.raises(ConnectionClosed, match="1009"):
            await receive_event(socket, "order_changed")


async def test_jobs_resume_after_redis_is_flushed(stack, anonymous_client):
    async with Redis.from_url(stack.settings["REDIS_URL"]) as redis:
        await redis.flushall()

    form = {**accounts.PERSON, "email": "new@example.com", "password": accounts.PASSWORD}
    await anonymous_client.send_request("POST", "/auth/sign-up", form)

    await stack.wait_until_healthy()
    assert await stack.mailbox.wait_for_code("new@example.com")


async def test_jobs_and_open_sockets_resume_after_redis_restarts(stack, private_redis, ride):
    redis_process, _ = private_redis
    async with open_socket(ride.driver) as socket:
        await redis_process.kill()
        await ride.driver.send_request("PUT", "/driver/duty", {"onDuty": False})
        await redis_process.start()
        await receive_event(socket, "ready")
        await stack.wait_until_healthy()

        await accounts.start_duty(ride.driver, PICKUP)

        assert await receive_event(socket, "shift_changed") == {"type": "shift_changed"}


async def test_sigterm_lets_a_request_in_flight_finish(stack, ride):
    api = stack.services["api"]
    body = json.dumps(create_trip()).encode()
    reader, writer = await asyncio.open_connection(HOST, api.port)
    writer.write(
        f"POST /quotes HTTP/1.1\r\nHost: {HOST}\r\nAuthorization: Bearer {ride.customer.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n"
        "Expect: 100-continue\r\n\r\n".encode()
    )
    # The server sends this once the application has begun to read the request.
    assert b"100 Continue" in await reader.readuntil(b"\r\n\r\n")

    async with open_socket(ride.customer) as socket:
        api.send_signal(signal.SIGTERM)
        await socket.wait_closed()
    await wait_until("the shutdown of every API process", lambda: refuses_requests(stack))
    writer.write(body)
    response = await reader.read()
    writer.close()
    exit_code = await api.wait_for_exit()
    await api.start()
    await stack.wait_until_healthy()

    assert json.loads(response.partition(b"\r\n\r\n")[2])["totalCents"] == RIDE_CENTS
    assert exit_code == 0


async def refuses_requests(stack):
    return not await stack.is_api_healthy()


async def test_sigterm_stops_the_workers_and_the_scheduler_cleanly(stack):
    services = [stack.services[name] for name in CELERY_SERVICES]

    exit_codes = await asyncio.gather(*(service.stop() for service in services))
    await asyncio.gather(*(service.start() for service in services))
    await stack.wait_until_healthy()

    assert exit_codes == [0] * len(CELERY_SERVICES)
