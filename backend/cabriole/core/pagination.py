"""Keyset pagination over (timestamp, id), so that a page costs the same at any depth."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnExpressionArgument, Select, tuple_

Row = TypeVar("Row")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
DEFAULT_PAGE_SIZE = 20

PageSize = Annotated[int, Query(ge=1, le=100)]
Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$")]


class SortKey(NamedTuple):
    timestamp: datetime
    id: UUID


def encode_cursor(key: SortKey) -> str:
    return f"{(key.timestamp - EPOCH) // MICROSECOND}_{key.id.hex}"


def decode_cursor(cursor: str) -> SortKey:
    microseconds, identifier = cursor.split("_")
    return SortKey(EPOCH + int(microseconds) * MICROSECOND, UUID(identifier))


def paginate_statement(
    statement: Statement,
    timestamp_column: ColumnExpressionArgument[Any],
    id_column: ColumnExpressionArgument[UUID],
    *,
    cursor: str | None,
    limit: int,
    is_descending: bool = True,
) -> Statement:
    """Select `limit` + 1 rows after `cursor`; the extra row tells `split_page` that more exist."""
    key = tuple_(timestamp_column, id_column)
    if cursor is not None:
        boundary = tuple(decode_cursor(cursor))
        statement = statement.where(key < boundary if is_descending else key > boundary)
    ordering = [column.desc() if is_descending else column for column in key.clauses]
    return statement.order_by(*ordering).limit(limit + 1)


def split_page(
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], SortKey]
) -> tuple[Sequence[Row], str | None]:
    """Return the page's rows and the cursor of the next page."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))
