"""Deletion of card tokens at the gateway, retried until it confirms."""

from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.adapters.payment_gateway import Outcome
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.payments.leases import claim_due_rows, process_rows
from cabriole.payments.models import OPEN_PAYMENT_STATUSES, Bill, CardSetup, Payment, TokenDeletion

HAS_OPEN_PAYMENT = exists().where(
    Bill.customer_id == TokenDeletion.customer_id,
    Payment.order_id == Bill.order_id,
    Payment.token == TokenDeletion.token,
    Payment.status.in_(OPEN_PAYMENT_STATUSES),
)
# The gateway returns the existing token when the same card is entered again.
HAS_PENDING_SETUP = exists().where(
    CardSetup.customer_id == TokenDeletion.customer_id, CardSetup.status == Outcome.PENDING
)


async def queue_token_deletion(session: AsyncSession, customer_id: UUID, token: str) -> None:
    await session.execute(
        insert(TokenDeletion)
        .values(token=token, customer_id=customer_id, due_at=get_current_time())
        .on_conflict_do_nothing()
    )


async def cancel_token_deletion(session: AsyncSession, token: str) -> None:
    await session.execute(delete(TokenDeletion).where(TokenDeletion.token == token))


async def delete_token(context: Context, deletion: TokenDeletion) -> bool:
    await context.adapters.payment_gateway.delete_token(deletion.token)
    async with context.begin_transaction() as session:
        await cancel_token_deletion(session, deletion.token)
    return True


async def delete_unused_tokens(context: Context) -> None:
    deletions = await claim_due_rows(context, TokenDeletion, ~HAS_OPEN_PAYMENT, ~HAS_PENDING_SETUP)
    await process_rows(context, deletions, delete_token)
