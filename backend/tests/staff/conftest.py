import pytest


@pytest.fixture
async def admin(create_account):
    return await create_account("admin")
