from uuid import UUID

from fastapi import APIRouter

from cabriole.auth.codes import CODE_DELIVERY
from cabriole.auth.dependencies import ClientAddress, CurrentCustomer, CurrentUser
from cabriole.auth.schemas import AccessToken, CodeDelivery
from cabriole.core.context import AppContext
from cabriole.customers import addresses, profiles, sign_up
from cabriole.customers.schemas import (
    Profile,
    ProfileUpdate,
    SavedAddressInput,
    SavedAddressView,
    SignUpChallenge,
    SignUpReference,
    SignUpRequest,
    SignUpVerification,
)

router = APIRouter(tags=["customers"])


@router.post("/auth/sign-up")
async def start_sign_up(
    context: AppContext, body: SignUpRequest, client_address: ClientAddress
) -> SignUpChallenge:
    sign_up_id = await sign_up.start_sign_up(context, body, client_address)
    return SignUpChallenge(sign_up_id=sign_up_id, **dict(CODE_DELIVERY))


@router.post("/auth/sign-up/resend")
async def resend_sign_up_code(
    context: AppContext, body: SignUpReference, client_address: ClientAddress
) -> CodeDelivery:
    await sign_up.resend_sign_up_code(context, body.sign_up_id, client_address)
    return CODE_DELIVERY


@router.post("/auth/sign-up/verify")
async def complete_sign_up(
    context: AppContext, body: SignUpVerification, client_address: ClientAddress
) -> AccessToken:
    return AccessToken(access_token=await sign_up.complete_sign_up(context, body, client_address))


@router.get("/me")
async def get_profile(context: AppContext, user: CurrentUser) -> Profile:
    return await profiles.get_profile(context, user.id)


@router.patch("/me")
async def update_profile(context: AppContext, user: CurrentUser, body: ProfileUpdate) -> Profile:
    await profiles.update_profile(context, user.id, body)
    return await profiles.get_profile(context, user.id)


@router.get("/me/addresses")
async def list_saved_addresses(
    context: AppContext, customer: CurrentCustomer
) -> list[SavedAddressView]:
    """Home, then work, then the others from oldest to newest."""
    return await addresses.list_saved_addresses(context, customer.id)


@router.post("/me/addresses", status_code=201)
async def create_saved_address(
    context: AppContext, customer: CurrentCustomer, body: SavedAddressInput
) -> SavedAddressView:
    """Replaces the address of the same kind and label, if there is one."""
    return await addresses.save_address(context, customer.id, body)


@router.put("/me/addresses/{id}")
async def update_saved_address(
    context: AppContext, customer: CurrentCustomer, id: UUID, body: SavedAddressInput
) -> SavedAddressView:
    return await addresses.save_address(context, customer.id, body, id)


@router.delete("/me/addresses/{id}", status_code=204)
async def delete_saved_address(context: AppContext, customer: CurrentCustomer, id: UUID) -> None:
    await addresses.delete_saved_address(context, customer.id, id)
