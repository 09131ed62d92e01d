from datetime import UTC, datetime
from functools import partial

import pytest

from dev.gateway.cards import CAPTURE_FAILED_CARD
from tests.payments.scenario import Scenario


@pytest.fixture
def create_scenario(context, create_account, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=True)
    return partial(Scenario.create, context, time_machine, create_account)


@pytest.fixture
async def scenario(create_scenario):
    return await create_scenario()


@pytest.fixture
async def failing_scenario(create_scenario):
    """A customer whose card is authorized, then refused at every capture."""
    return await create_scenario(card_number=CAPTURE_FAILED_CARD)


@pytest.fixture
def list_email_kinds(read_outbox):
    async def list_kinds():
        return [email.message["kind"] for email in await read_outbox()]

    return list_kinds
