from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer as HTTPBearerModel
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import bindparam, select

from cabriole.auth.models import SessionToken
from cabriole.auth.sessions import digest_token
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context, get_context
from cabriole.core.enums import STAFF_ROLES, Language, Role
from cabriole.core.errors import ForbiddenError, UnauthenticatedError
from cabriole.users.models import User

TOKENS = SessionToken.__table__
USERS = User.__table__

SELECT_PRINCIPAL = (
    select(USERS.c.id, USERS.c.role, USERS.c.language)
    .join_from(TOKENS, USERS)
    .where(
        TOKENS.c.digest == bindparam("digest"),
        TOKENS.c.expires_at > bindparam("now"),
        USERS.c.is_active,
    )
)


class Principal(NamedTuple):
    id: UUID
    role: Role
    language: Language


async def authenticate_token(context: Context, token: str) -> Principal | None:
    result = await context.database.execute(
        SELECT_PRINCIPAL, {"digest": digest_token(token), "now": get_current_time()}
    )
    row = result.first()
    return Principal._make(row) if row else None


async def get_bearer_token(request: Request) -> str:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return token if scheme.lower() == "bearer" else ""


class RoleGuard(SecurityBase):
    """Authenticates and authorizes in one dependency, since FastAPI resolves each per request."""

    def __init__(self, *roles: Role) -> None:
        self.model = HTTPBearerModel()
        self.scheme_name = "sessionToken"
        self.roles = frozenset(roles)

    async def __call__(self, request: Request) -> Principal:
        token = await get_bearer_token(request)
        principal = await authenticate_token(await get_context(request), token) if token else None
        if principal is None:
            error = UnauthenticatedError("The bearer token is missing, expired or revoked")
            error.headers = {"WWW-Authenticate": "Bearer"}
            raise error
        if principal.role not in self.roles:
            raise ForbiddenError(f"Role {principal.role} may not call this route")
        return principal


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]
ClientAddress = Annotated[str, Depends(get_client_address)]
CurrentUser = Annotated[Principal, Depends(RoleGuard(*Role))]
CurrentCustomer = Annotated[Principal, Depends(RoleGuard(Role.CUSTOMER))]
CurrentDriver = Annotated[Principal, Depends(RoleGuard(Role.DRIVER))]
CurrentStaff = Annotated[Principal, Depends(RoleGuard(*STAFF_ROLES))]
CurrentAdmin = Annotated[Principal, Depends(RoleGuard(Role.ADMIN))]
