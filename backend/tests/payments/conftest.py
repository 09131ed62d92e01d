from datetime import UTC, datetime
from functools import partial

import pytest

from dev.gateway.cards import CAPTURE_FAILED_CARD
from tests.payments.payer import Payer


@pytest.fixture
def create_payer(context, create_account, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=True)
    return partial(Payer.create, context, time_machine, create_account)


@pytest.fixture
async def payer(create_payer):
    return await create_payer()


@pytest.fixture
async def failing_payer(create_payer):
    """A customer whose card is authorized, then refused at every capture."""
    return await create_payer(card_number=CAPTURE_FAILED_CARD)
