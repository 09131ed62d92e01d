from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.audit.models import StaffAction


def record_staff_action(
    session: AsyncSession, actor_id: UUID, action: str, subject_id: UUID | None, /, **details: Any
) -> None:
    session.add(
        StaffAction(
            actor_id=actor_id,
            action=action,
            subject_id=subject_id,
            details=to_jsonable_python(details),
        )
    )
