from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.clock import get_current_time
from cabriole.core.database import Base
from cabriole.core.enums import Language


class OutboxEmail(Base):
    """An unsent email. It holds codes and addresses, so it is deleted once sent or expired."""

    __tablename__ = "outbox_emails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    language: Mapped[Language]
    message: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attachment_filename: Mapped[str | None]
    attachment_content: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The end of a worker's lease, or of the backoff after a failure.
    locked_until: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(index=True)
