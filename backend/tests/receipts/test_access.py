import pytest


@pytest.fixture
async def order(payer):
    return await payer.complete_ride()


@pytest.fixture
async def pdf_path(payer, order):
    [receipt] = await payer.list_receipts(order)
    return f"/receipts/{receipt['id']}/pdf"


async def test_customer_downloads_the_pdf(payer, pdf_path):
    response = await payer.customer.client.get(pdf_path)

    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["content-disposition"] == 'attachment; filename="F-2027-000001.pdf"'


async def test_pdf_is_unchanged_by_later_profile_edits(payer, pdf_path):
    client = payer.customer.client
    expected_content = (await client.get(pdf_path)).content

    await client.patch("/me", json={"lastName": "Durand", "language": "en"})

    assert (await client.get(pdf_path)).content == expected_content


@pytest.mark.parametrize(
    ("role", "expected_status"), [("customer", 404), ("driver", 403), ("support", 200)]
)
async def test_access_to_the_pdf_by_role(create_account, pdf_path, role, expected_status):
    reader = await create_account(role)

    assert (await reader.client.get(pdf_path)).status_code == expected_status


async def test_another_customer_cannot_list_the_receipts(create_account, order):
    reader = await create_account("customer")

    assert (await reader.client.get(f"/orders/{order['id']}/receipts")).status_code == 404


@pytest.mark.parametrize(("role", "is_readable"), [("support", False), ("admin", True)])
async def test_only_admins_read_the_receipts_of_a_deleted_customer(
    payer, create_account, order, pdf_path, role, is_readable
):
    reader = await create_account(role)

    await payer.customer.client.delete("/me")

    assert bool(await payer.list_receipts(order, reader)) is is_readable
    assert (await reader.client.get(pdf_path)).is_success is is_readable
