"""Card setup on the gateway's hosted page, whose result is always read from the gateway."""

from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import AnyUrl, ValidationError
from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import CardSetupResult, GatewayError, Outcome, SavedCard
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.enums import Language
from cabriole.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from cabriole.core.settings import Settings
from cabriole.customers.models import Customer
from cabriole.customers.schemas import ProfileCard
from cabriole.payments.errors import (
    CardDeclinedError,
    CardSetupIncompleteError,
    PaymentUnavailableError,
)
from cabriole.payments.leases import claim_due_rows, clear_schedule, get_lease_end, process_rows
from cabriole.payments.models import UNPAID_STATUSES, Bill, BillStatus, CardSetup
from cabriole.payments.schemas import CardSetupView
from cabriole.payments.tokens import cancel_token_deletion, queue_token_deletion
from cabriole.users.models import User

APP_URL_PREFIXES = ("cabriole://", "exp://")
# The hosted page expires after 15 minutes; the remainder allows for a 3-D Secure challenge.
SETUP_TIMEOUT = timedelta(hours=1)


def is_allowed_return_url(settings: Settings, url: str) -> bool:
    try:
        AnyUrl(url)
    except ValidationError:
        return False
    web_url = urlsplit(settings.web_url)
    origins = (f"{web_url.scheme}://{web_url.netloc}", *settings.cors_origins)
    return f"{url}/".startswith((*APP_URL_PREFIXES, *(f"{origin}/" for origin in origins)))


async def create_card_setup(
    context: Context, customer_id: UUID, language: Language, return_url: str
) -> CardSetupView:
    if not is_allowed_return_url(context.settings, return_url):
        raise InvalidInputError(
            "returnUrl must use the cabriole or exp scheme, or a configured web origin",
            {"returnUrl": FieldErrorCode.INVALID},
        )
    setup = CardSetup(customer_id=customer_id, due_at=get_lease_end())
    async with context.begin_transaction() as session:
        session.add(setup)
    try:
        url = await context.adapters.payment_gateway.create_card_setup(
            setup.id, customer_id, return_url, language
        )
    except GatewayError as error:
        raise PaymentUnavailableError(f"Card setup {setup.id} could not be created") from error
    return CardSetupView(id=setup.id, url=url)


async def lock_customer_card(session: AsyncSession, customer_id: UUID) -> Customer:
    return await session.get_one(
        Customer, customer_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def replace_card(session: AsyncSession, customer_id: UUID, card: SavedCard | None) -> None:
    """Store or remove the card. The old token is deleted once no authorization needs it."""
    customer = await lock_customer_card(session, customer_id)
    if customer.payment_token is not None:
        await queue_token_deletion(session, customer_id, customer.payment_token)
    if card is None:
        customer.payment_token = customer.card_brand = customer.card_last4 = None
        customer.card_saved_at = None
        return

    now = get_current_time()
    customer.payment_token = card.token
    customer.card_brand = card.brand
    customer.card_last4 = card.last4
    customer.card_saved_at = now
    await cancel_token_deletion(session, card.token)
    await session.execute(
        update(Bill)
        .where(Bill.customer_id == customer_id, Bill.status.in_(UNPAID_STATUSES))
        .values(status=BillStatus.DUE, due_at=now)
    )


async def is_setup_obsolete(session: AsyncSession, setup: CardSetup) -> bool:
    has_later_card = exists().where(
        CardSetup.customer_id == setup.customer_id,
        CardSetup.status == Outcome.SUCCEEDED,
        CardSetup.created_at > setup.created_at,
    )
    is_deleted = exists().where(User.id == setup.customer_id, User.deleted_at.is_not(None))
    return bool(await session.scalar(select(has_later_card | is_deleted)))


async def record_setup_result(context: Context, setup: CardSetup, result: CardSetupResult) -> None:
    async with context.begin_transaction() as session:
        customer = await lock_customer_card(session, setup.customer_id)
        setup = await session.get_one(CardSetup, setup.id)
        if setup.status is not Outcome.PENDING:
            return
        setup.status = result.status
        clear_schedule(setup)
        if result.card is None:
            return
        if not await is_setup_obsolete(session, setup):
            await replace_card(session, customer.id, result.card)
        elif result.card.token != customer.payment_token:
            await queue_token_deletion(session, customer.id, result.card.token)


async def synchronize_setup(context: Context, setup: CardSetup) -> bool:
    """Record the setup's result, and return False while the form has not been submitted."""
    result = await context.adapters.payment_gateway.save_card(setup.id)
    if result.status is Outcome.PENDING:
        if get_current_time() < setup.created_at + SETUP_TIMEOUT:
            return False
        result = CardSetupResult(Outcome.FAILED)
    await record_setup_result(context, setup, result)
    return True


async def complete_card_setup(context: Context, customer_id: UUID, setup_id: UUID) -> ProfileCard:
    async with context.begin_transaction() as session:
        setup = await session.get(CardSetup, setup_id)
    if setup is None or setup.customer_id != customer_id:
        raise NotFoundError(f"Card setup {setup_id} does not exist")
    try:
        if setup.status is Outcome.PENDING and not await synchronize_setup(context, setup):
            raise CardSetupIncompleteError(f"The form of card setup {setup_id} was not submitted")
    except GatewayError as error:
        raise PaymentUnavailableError(f"Card setup {setup_id} could not be read back") from error

    async with context.begin_transaction() as session:
        if (await session.get_one(CardSetup, setup_id)).status is Outcome.FAILED:
            raise CardDeclinedError(f"Card setup {setup_id} was declined or has expired")
        customer = await session.get_one(Customer, customer_id)
    return ProfileCard(brand=customer.card_brand, last4=customer.card_last4)


async def reconcile_card_setups(context: Context) -> None:
    """Complete the setups that the app did not, for instance because it was closed meanwhile."""
    await process_rows(context, await claim_due_rows(context, CardSetup), synchronize_setup)
