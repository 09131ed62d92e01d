from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from cabriole.auth.schemas import Email
from cabriole.core.enums import Language, Role
from cabriole.core.schemas import STORABLE, ApiModel, limit_text
from cabriole.customers.schemas import DriverAssignment, PersonDetails, ProfileUpdate

StaffRole = Literal[Role.DRIVER, Role.SUPPORT, Role.ADMIN]
VehicleLabel = Annotated[str, limit_text(40), STORABLE]


class StaffStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class StaffInvitation(PersonDetails):
    """`cityId` and `vehicleLabel` are required for a driver and ignored for other roles."""

    role: StaffRole
    city_id: UUID | None = None
    vehicle_label: VehicleLabel | None = None


class StaffUpdate(ProfileUpdate):
    """A field that is absent or null keeps its value. No role changes to or from `driver`."""

    role: StaffRole | None = None
    email: Email | None = None
    city_id: UUID | None = None
    vehicle_label: VehicleLabel | None = None


class StaffMember(ApiModel):
    id: UUID
    role: StaffRole
    email: str
    first_name: str
    last_name: str
    phone: str
    language: Language
    status: StaffStatus
    created_at: datetime
    driver: DriverAssignment | None
