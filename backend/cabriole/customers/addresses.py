from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.context import Context
from cabriole.core.errors import NotFoundError
from cabriole.customers.errors import TooManySavedAddressesError
from cabriole.customers.models import SavedAddress, SavedAddressKind
from cabriole.customers.profiles import lock_customer
from cabriole.customers.schemas import SavedAddressInput, SavedAddressView

MAX_SAVED_ADDRESS_COUNT = 20
KIND_ORDER = list(SavedAddressKind)


async def load_addresses(session: AsyncSession, customer_id: UUID) -> list[SavedAddress]:
    addresses = await session.scalars(
        select(SavedAddress).where(SavedAddress.customer_id == customer_id)
    )
    return sorted(addresses, key=lambda saved: (KIND_ORDER.index(saved.kind), saved.created_at))


async def list_saved_addresses(context: Context, customer_id: UUID) -> list[SavedAddressView]:
    async with context.begin_transaction() as session:
        addresses = await load_addresses(session, customer_id)
    return [SavedAddressView.model_validate(saved) for saved in addresses]


def has_same_name(saved: SavedAddress, body: SavedAddressInput) -> bool:
    is_same_label = (saved.label or "").casefold() == (body.label or "").casefold()
    return saved.kind == body.kind and is_same_label


async def save_address(
    context: Context, customer_id: UUID, body: SavedAddressInput, address_id: UUID | None = None
) -> SavedAddressView:
    """Create an address, or update `address_id`. It replaces any of the same kind and label."""
    async with context.begin_transaction() as session:
        await lock_customer(session, customer_id)
        addresses = await load_addresses(session, customer_id)
        duplicate = next((saved for saved in addresses if has_same_name(saved, body)), None)

        if address_id is not None:
            target = next((saved for saved in addresses if saved.id == address_id), None)
            if target is None:
                raise NotFoundError(f"Saved address {address_id} does not exist")
            if duplicate is not None and duplicate is not target:
                await session.delete(duplicate)
        elif duplicate is not None:
            target = duplicate
        elif len(addresses) >= MAX_SAVED_ADDRESS_COUNT:
            raise TooManySavedAddressesError(f"At most {MAX_SAVED_ADDRESS_COUNT} can be saved")
        else:
            target = SavedAddress(customer_id=customer_id)
            session.add(target)

        for name, value in body:
            setattr(target, name, value)
    return SavedAddressView.model_validate(target)


async def delete_saved_address(context: Context, customer_id: UUID, address_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await lock_customer(session, customer_id)
        deleted_id = await session.scalar(
            delete(SavedAddress)
            .where(SavedAddress.id == address_id, SavedAddress.customer_id == customer_id)
            .returning(SavedAddress.id)
        )
    if deleted_id is None:
        raise NotFoundError(f"Saved address {address_id} does not exist")
