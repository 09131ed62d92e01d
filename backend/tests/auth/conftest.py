import pytest


@pytest.fixture
async def account(create_account):
    return await create_account("customer", has_card=False)
