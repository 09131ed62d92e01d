from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from cabriole.core.schemas import ApiModel, Instant

MAX_CODE_LENGTH = 30


class DiscountRefusal(StrEnum):
    """Why a quote was priced without the code. Each value is also an error code."""

    UNKNOWN = "discount_unknown"
    NOT_STARTED = "discount_not_started"
    EXPIRED = "discount_expired"
    EXHAUSTED = "discount_exhausted"
    ALREADY_USED = "discount_already_used"
    RATE_LIMITED = "rate_limited"


class DiscountCodeInput(ApiModel):
    code: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            to_upper=True,
            min_length=3,
            max_length=MAX_CODE_LENGTH,
            pattern=r"^[A-Za-z0-9-]+$",
        ),
    ]
    percent_off: Annotated[int, Field(ge=1, le=50)] | None = None
    amount_off_cents: Annotated[int, Field(ge=1, le=100_000)] | None = None
    valid_from: Instant
    valid_to: Instant
    max_uses: Annotated[int, Field(ge=1, le=10_000_000)]
    one_per_customer: bool


class DiscountCodeUsage(ApiModel):
    id: UUID
    code: str
    percent_off: int | None
    amount_off_cents: int | None
    valid_from: datetime
    valid_to: datetime
    max_uses: int
    used_count: int
    one_per_customer: bool
