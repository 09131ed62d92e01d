import asyncio

import pytest

from cabriole.customers.addresses import MAX_SAVED_ADDRESS_COUNT
from tests.auth.helpers import get_error

PLACE = {"address": "12 place Bellecour, 69002 Lyon", "lat": 45.7578, "lon": 4.832}


@pytest.fixture
async def customer(create_account):
    return await create_account("customer", has_card=False)


async def save_address(customer, kind, **fields):
    return await customer.client.post("/me/addresses", json={**PLACE, "kind": kind, **fields})


async def list_values(customer, field):
    return [saved[field] for saved in (await customer.client.get("/me/addresses")).json()]


async def test_saved_address_is_listed(customer):
    saved = (await save_address(customer, "other", label=" École ")).json()

    response = await customer.client.get("/me/addresses")

    assert response.json() == [{**PLACE, "id": saved["id"], "kind": "other", "label": "École"}]


async def test_home_and_work_are_listed_first(customer):
    for kind in ("other", "work", "home"):
        await save_address(customer, kind, label="École")

    assert await list_values(customer, "kind") == ["home", "work", "other"]


async def test_new_home_replaces_the_previous_one(customer):
    await save_address(customer, "home")
    await save_address(customer, "home", address="1 rue Mercière")

    assert await list_values(customer, "address") == ["1 rue Mercière"]


async def test_same_label_in_another_case_replaces_the_address(customer):
    await save_address(customer, "other", label="école")
    await save_address(customer, "other", label="École")

    assert await list_values(customer, "label") == ["École"]


async def test_home_saved_twice_at_once_is_stored_once(customer):
    await asyncio.gather(save_address(customer, "home"), save_address(customer, "home"))

    assert await list_values(customer, "kind") == ["home"]


@pytest.mark.parametrize("fields", [{}, {"label": None}, {"label": " "}])
async def test_other_address_requires_a_label(customer, fields):
    response = await save_address(customer, "other", **fields)

    assert response.json()["fields"] == {"label": "required"}


async def test_address_count_is_bounded(customer):
    for index in range(MAX_SAVED_ADDRESS_COUNT):
        await save_address(customer, "other", label=f"Client {index}")

    response = await save_address(customer, "other", label="École")

    assert get_error(response) == (409, "too_many_saved_addresses")


async def test_address_updated_to_home_replaces_the_previous_home(customer):
    await save_address(customer, "home")
    work_id = (await save_address(customer, "work")).json()["id"]

    await customer.client.put(f"/me/addresses/{work_id}", json={**PLACE, "kind": "home"})

    assert await list_values(customer, "id") == [work_id]


async def test_deleted_address_is_not_listed(customer):
    address_id = (await save_address(customer, "home")).json()["id"]

    await customer.client.delete(f"/me/addresses/{address_id}")

    assert await list_values(customer, "id") == []


async def test_addresses_of_another_customer_are_not_listed(customer, create_account):
    await save_address(customer, "home")

    assert await list_values(await create_account("customer"), "id") == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_address_of_another_customer_is_not_found(customer, create_account, method):
    address_id = (await save_address(customer, "home")).json()["id"]
    other = await create_account("customer")

    response = await other.client.request(
        method, f"/me/addresses/{address_id}", json={**PLACE, "kind": "work"}
    )

    assert response.status_code == 404
    assert await list_values(customer, "kind") == ["home"]
