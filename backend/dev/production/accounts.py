"""Accounts created as in production: by the management command, an invitation or a sign-up."""

from dataclasses import replace
from typing import Any

from cabriole.core.clock import get_current_time
from dev.gateway.cards import APPROVED_CARD
from dev.production.client import ApiClient
from dev.production.stack import ProductionStack

ADMIN_EMAIL = "admin@example.com"
PASSWORD = "pedalling-uphill-27"
PERSON = {"firstName": "Camille", "lastName": "Martin", "phone": "+33465710042", "language": "en"}
CARD_FORM = {"number": APPROVED_CARD, "expiry": "12/99", "securityCode": "123"}


async def accept_invitation(stack: ProductionStack, client: ApiClient, email: str) -> ApiClient:
    await stack.mailbox.wait_for_mail(email, lambda mail: "/invitation" in mail.text)
    await client.send_request("POST", "/auth/password-reset/request", {"email": email})
    body = {"email": email, "code": await stack.mailbox.wait_for_code(email), "password": PASSWORD}
    session = await client.send_request("POST", "/auth/password-reset/verify", body)
    return replace(client, token=session["accessToken"])


async def create_first_admin(stack: ProductionStack, client: ApiClient) -> ApiClient:
    command = (
        f"python -m cabriole.cli create-admin --email {ADMIN_EMAIL}"
        f" --first-name Hugo --last-name Lefèvre --phone {PERSON['phone']}"
    )
    await stack.create_service("seed", command).run_to_completion()
    return await accept_invitation(stack, client, ADMIN_EMAIL)


async def invite_driver(
    stack: ProductionStack, admin: ApiClient, email: str, city_id: str
) -> ApiClient:
    body = {**PERSON, "role": "driver", "email": email, "cityId": city_id, "vehicleLabel": "C12"}
    await admin.send_request("POST", "/admin/staff", body)
    return await accept_invitation(stack, replace(admin, token=None), email)


async def save_card(customer: ApiClient) -> None:
    body = {"returnUrl": "cabriole://card"}
    setup = await customer.send_request("POST", "/me/card/setups", body)
    await customer.http_client.post(setup["url"], data=CARD_FORM)
    await customer.send_request("POST", f"/me/card/setups/{setup['id']}/complete")


async def sign_up_customer(stack: ProductionStack, client: ApiClient, email: str) -> ApiClient:
    """Return a signed-in customer who has saved a card on the hosted page."""
    form = {**PERSON, "email": email, "password": PASSWORD}
    sign_up = await client.send_request("POST", "/auth/sign-up", form)
    body = {"signUpId": sign_up["signUpId"], "code": await stack.mailbox.wait_for_code(email)}
    session = await client.send_request("POST", "/auth/sign-up/verify", body)
    customer = replace(client, token=session["accessToken"])
    await save_card(customer)
    return customer


async def start_duty(driver: ApiClient, place: dict[str, Any]) -> None:
    body = {"onDuty": True, "lat": place["lat"], "lon": place["lon"]}
    await driver.send_request("PUT", "/driver/duty", body)


async def send_ping(driver: ApiClient, place: dict[str, Any]) -> Any:
    body = {"lat": place["lat"], "lon": place["lon"], "at": get_current_time().isoformat()}
    return await driver.send_request("POST", "/driver/pings", body)
