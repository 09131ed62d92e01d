import pytest

from cabriole.core.enums import Role


async def test_customer_sees_the_card_without_its_token(create_account):
    customer = await create_account("customer")

    profile = (await customer.client.get("/me")).json()

    assert profile["card"] == {"brand": "Visa", "last4": "4242"}


async def test_driver_sees_the_vehicle_and_city(create_account):
    driver = await create_account("driver", city_name="Nice", vehicle_label="Cabriole 7")

    assignment = (await driver.client.get("/me")).json()["driver"]

    assert (assignment["vehicleLabel"], assignment["cityName"]) == ("Cabriole 7", "Nice")


@pytest.mark.parametrize("role", Role)
async def test_update_changes_only_the_given_fields(create_account, role):
    account = await create_account(role)
    profile = (await account.client.get("/me")).json()
    changes = {"firstName": "Zoé", "language": "en"}

    await account.client.patch("/me", json=changes | {"lastName": None})

    assert (await account.client.get("/me")).json() == profile | changes


async def test_update_ignores_role_and_email(create_account):
    customer = await create_account("customer")

    response = await customer.client.patch("/me", json={"role": "admin", "email": "a@example.com"})

    assert (response.json()["role"], response.json()["email"]) == ("customer", customer.email)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("06 12 34 56 78", "+33612345678"),
        ("06.12.34.56.78", "+33612345678"),
        ("+33 (0)6 12 34 56 78", "+33612345678"),
        ("0033612345678", "+33612345678"),
        ("0692 12 34 56", "+262692123456"),
    ],
)
async def test_phone_is_stored_in_e164_form(create_account, text, expected):
    customer = await create_account("customer")

    response = await customer.client.patch("/me", json={"phone": text})

    assert response.json()["phone"] == expected
