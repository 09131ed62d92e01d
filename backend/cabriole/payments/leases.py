"""Leases on the rows whose processing calls the gateway, during which no row lock is held."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.orm import class_mapper

from cabriole.adapters.payment_gateway import GatewayError
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.payments.models import Leased

logger = structlog.get_logger()

Row = TypeVar("Row", bound=Leased)

# Longer than the gateway's own 30 s timeout, so that no request outlives the lease of its row.
LEASE_DURATION = timedelta(seconds=90)
PROCESSING_TIMEOUT_S = 50
BATCH_SIZE = 50
MIN_BACKOFF_S = 2
MAX_BACKOFF_S = 300
# The backoffs before this many deferrals add up to about an hour.
STALLED_DEFERRAL_COUNT = 19


def get_lease_end() -> datetime:
    return get_current_time() + LEASE_DURATION


def has_lease(row: Leased) -> bool:
    return row.locked_until is not None and row.locked_until > get_current_time()


def clear_schedule(row: Leased) -> None:
    row.due_at = None
    row.locked_until = None
    row.deferral_count = 0


async def claim_due_rows(
    context: Context, model: type[Row], *conditions: ColumnElement[bool], **values: Any
) -> Sequence[Row]:
    """Commit a lease, and `values`, on a batch of the due rows that meet `conditions`."""
    now = get_current_time()
    [key] = class_mapper(model).primary_key
    batch = (
        select(key)
        .where(model.due_at <= now, or_(model.locked_until.is_(None), model.locked_until <= now))
        .where(*conditions)
        .order_by(model.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    statement = (
        update(model)
        .where(key == batch.c[key.name])
        .values(locked_until=get_lease_end(), **values)
        .returning(model)
    )
    async with context.begin_transaction() as session:
        return (await session.scalars(statement)).all()


async def defer_row(context: Context, row: Leased) -> None:
    """End the lease with exponential backoff, unless the row has finished or has a new lease."""
    model = type(row)
    [key] = class_mapper(model).primary_key
    backoff_s = min(MIN_BACKOFF_S * 2**row.deferral_count, MAX_BACKOFF_S)
    if row.deferral_count + 1 == STALLED_DEFERRAL_COUNT:
        # The key of a token deletion is the card's token, which must not be logged.
        row_id = getattr(row, key.name)
        logged_id = str(row_id) if isinstance(row_id, UUID) else None
        logger.error("gateway_operation_stalled", row_type=model.__name__, row_id=logged_id)
    await context.database.execute(
        update(model)
        .where(key == getattr(row, key.name), model.locked_until == row.locked_until)
        .where(model.due_at.is_not(None))
        .values(
            due_at=get_current_time() + timedelta(seconds=backoff_s),
            locked_until=None,
            deferral_count=row.deferral_count + 1,
        )
    )


async def process_row(
    context: Context, row: Row, process: Callable[[Context, Row], Awaitable[bool]]
) -> None:
    """Run `process` on a leased row, and defer the row unless it returns True for finished."""
    try:
        async with asyncio.timeout(PROCESSING_TIMEOUT_S):
            if await process(context, row):
                return
    except (GatewayError, TimeoutError) as error:
        logger.warning("gateway_call_failed", job=process.__name__, error_type=type(error).__name__)
    await defer_row(context, row)


async def process_rows(
    context: Context, rows: Sequence[Row], process: Callable[[Context, Row], Awaitable[bool]]
) -> None:
    """Process `rows` concurrently. An exception is raised only after all of them have finished."""
    results = await asyncio.gather(
        *(process_row(context, row, process) for row in rows), return_exceptions=True
    )
    for result in results:
        if isinstance(result, BaseException):
            raise result
