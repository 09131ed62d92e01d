"""The fake gateway's records, in a SQLite file.

The file is shared by every process and outlives them, as well as a PostgreSQL or Redis outage,
as a real gateway's state would.
"""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel

from cabriole.adapters.payment_gateway import GatewayPaymentStatus, Outcome

BUSY_TIMEOUT_S = 10


class Record(BaseModel):
    id: str


class CustomerRecord(Record):
    pass


class SetupRecord(Record):
    customer_id: UUID
    return_url: str
    language: str
    expires_at: datetime
    status: Outcome = Outcome.PENDING
    token: str | None = None


class CardRecord(Record):
    """Keeps the last four digits and the test behaviour, never the number."""

    customer_id: UUID
    brand: str | None
    last4: str
    declines_authorizations: bool
    fails_captures: bool
    is_deleted: bool = False


class PaymentRecord(Record):
    customer_id: UUID
    token: str
    status: GatewayPaymentStatus
    amount_cents: int
    captured_cents: int = 0
    # Includes the pending refunds.
    refunded_cents: int = 0
    expires_at: datetime


class RefundRecord(Record):
    payment_id: str
    amount_cents: int
    status: Outcome


AnyRecord = TypeVar("AnyRecord", bound=Record)


class Transaction:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self.connection = connection

    def get_record(self, model: type[AnyRecord], record_id: object) -> AnyRecord | None:
        row = self.connection.execute(
            "SELECT body FROM records WHERE kind = ? AND id = ?", (model.__name__, str(record_id))
        ).fetchone()
        return None if row is None else model.model_validate_json(row[0])

    def list_records(self, model: type[AnyRecord]) -> list[AnyRecord]:
        rows = self.connection.execute(
            "SELECT body FROM records WHERE kind = ? ORDER BY rowid", (model.__name__,)
        )
        return [model.model_validate_json(body) for (body,) in rows]

    def save_record(self, record: Record) -> None:
        self.connection.execute(
            "INSERT INTO records VALUES (?, ?, ?)"
            " ON CONFLICT (kind, id) DO UPDATE SET body = excluded.body",
            (type(record).__name__, record.id, record.model_dump_json()),
        )


class Store:
    def __init__(self, path: Path) -> None:
        self.path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        with self.begin_transaction() as transaction:
            transaction.connection.execute(
                "CREATE TABLE IF NOT EXISTS records (kind, id, body, PRIMARY KEY (kind, id))"
            )

    @contextmanager
    def begin_transaction(self) -> Iterator[Transaction]:
        # A connection per transaction stays valid across threads and forked workers.
        connection = sqlite3.connect(self.path, timeout=BUSY_TIMEOUT_S, isolation_level=None)
        with closing(connection), connection:
            connection.execute("PRAGMA synchronous = OFF")
            connection.execute("BEGIN IMMEDIATE")
            yield Transaction(connection)
