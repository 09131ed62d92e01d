from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cabriole.auth.dependencies import CurrentAdmin
from cabriole.core.context import AppContext
from cabriole.core.enums import Role
from cabriole.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from cabriole.core.schemas import STORABLE, Page
from cabriole.staff import invitations, queries, service
from cabriole.staff.schemas import StaffInvitation, StaffMember, StaffUpdate

router = APIRouter(prefix="/admin/staff", tags=["staff"])


@router.get("")
async def list_staff(
    context: AppContext,
    _admin: CurrentAdmin,
    roles: Annotated[list[Role], Query(alias="role", default_factory=list, max_length=len(Role))],
    city_id: Annotated[UUID | None, Query(alias="cityId")] = None,
    search: Annotated[str, Query(max_length=254), STORABLE] = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[StaffMember]:
    """Newest first. `search` matches a name, an email, a vehicle label or a whole phone number."""
    return await queries.list_staff(
        context, roles=roles, city_id=city_id, search=search, cursor=cursor, limit=limit
    )


@router.post("", status_code=201)
async def invite_staff_member(
    context: AppContext, admin: CurrentAdmin, body: StaffInvitation
) -> StaffMember:
    async with context.begin_transaction() as session:
        user_id = await invitations.invite_staff_member(session, body, admin.id)
    return await queries.get_staff_member(context, user_id)


@router.patch("/{id}")
async def update_staff_member(
    context: AppContext, admin: CurrentAdmin, id: UUID, body: StaffUpdate
) -> StaffMember:
    """A new email revokes the sessions, clears the password and sends a new invitation."""
    await service.update_staff_member(context, admin.id, id, body)
    return await queries.get_staff_member(context, id)


@router.post("/{id}/suspend")
async def suspend_staff_member(context: AppContext, admin: CurrentAdmin, id: UUID) -> StaffMember:
    await service.suspend_staff_member(context, admin.id, id)
    return await queries.get_staff_member(context, id)


@router.post("/{id}/reinstate")
async def reinstate_staff_member(context: AppContext, admin: CurrentAdmin, id: UUID) -> StaffMember:
    await service.reinstate_staff_member(context, admin.id, id)
    return await queries.get_staff_member(context, id)


@router.post("/{id}/invitation")
async def resend_staff_invitation(
    context: AppContext, admin: CurrentAdmin, id: UUID
) -> StaffMember:
    await service.resend_invitation(context, admin.id, id)
    return await queries.get_staff_member(context, id)
