from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.database import Base
from cabriole.notifications.messages import CodePurpose


class SessionToken(Base):
    __tablename__ = "session_tokens"

    digest: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # An email address, or the id of a pending sign-up.
    subject: Mapped[str] = mapped_column(primary_key=True)
    digest: Mapped[bytes]
    attempt_count: Mapped[int]
    issued_at: Mapped[datetime]
