import pytest


@pytest.fixture
async def customer(create_account):
    return await create_account("customer", first_name="Apolline", last_name="Dufresne")
