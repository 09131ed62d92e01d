from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cabriole.core.clock import get_current_time
from cabriole.core.database import Base


class TrackingLink(Base):
    __tablename__ = "tracking_links"

    token_digest: Mapped[bytes] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    includes_handover_code: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
