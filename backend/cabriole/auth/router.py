from fastapi import APIRouter

from cabriole.auth import service
from cabriole.auth.codes import CODE_DELIVERY
from cabriole.auth.dependencies import BearerToken, ClientAddress, CurrentUser
from cabriole.auth.schemas import (
    AccessToken,
    CodeDelivery,
    CodeRequest,
    CodeSignIn,
    PasswordChange,
    PasswordReset,
    PasswordSignIn,
)
from cabriole.core.context import AppContext
from cabriole.notifications.messages import CodePurpose

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in_with_password(
    context: AppContext, body: PasswordSignIn, client_address: ClientAddress
) -> AccessToken:
    token = await service.sign_in_with_password(context, body, client_address)
    return AccessToken(access_token=token)


@router.post("/auth/code/request")
async def request_sign_in_code(
    context: AppContext, body: CodeRequest, client_address: ClientAddress
) -> CodeDelivery:
    await service.send_code(context, CodePurpose.SIGN_IN, body.email, client_address)
    return CODE_DELIVERY


@router.post("/auth/code/verify")
async def verify_sign_in_code(
    context: AppContext, body: CodeSignIn, client_address: ClientAddress
) -> AccessToken:
    return AccessToken(access_token=await service.sign_in_with_code(context, body, client_address))


@router.post("/auth/password-reset/request")
async def request_password_reset(
    context: AppContext, body: CodeRequest, client_address: ClientAddress
) -> CodeDelivery:
    await service.send_code(context, CodePurpose.PASSWORD_RESET, body.email, client_address)
    return CODE_DELIVERY


@router.post("/auth/password-reset/verify")
async def reset_password(
    context: AppContext, body: PasswordReset, client_address: ClientAddress
) -> AccessToken:
    """Sets the password, revokes every session and starts a new one."""
    return AccessToken(access_token=await service.reset_password(context, body, client_address))


@router.post("/auth/logout", status_code=204)
async def revoke_current_session(
    context: AppContext, _user: CurrentUser, token: BearerToken
) -> None:
    await service.sign_out(context, token)


@router.put("/me/password", status_code=204)
async def change_password(
    context: AppContext, user: CurrentUser, token: BearerToken, body: PasswordChange
) -> None:
    """Revokes every other session."""
    await service.change_password(context, user.id, token, body)
