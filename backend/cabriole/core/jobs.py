from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum

from cabriole.core.context import Context


class Queue(StrEnum):
    """A job that calls an external server has its own queue, so it cannot delay dispatch."""

    TIMERS = "timers"
    PAYMENTS = "payments"
    MAIL = "mail"
    MAINTENANCE = "maintenance"


@dataclass(frozen=True)
class Job:
    """A periodic job. It finds its due rows in PostgreSQL and is safe to run twice at once."""

    run: Callable[[Context], Awaitable[None]]
    interval_s: float
    queue: Queue

    @property
    def name(self) -> str:
        return self.run.__name__
