from uuid import UUID

from limits import parse
from sqlalchemy import select

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.rate_limits import RateLimit
from cabriole.customers.addresses import list_saved_addresses
from cabriole.customers.profiles import get_profile
from cabriole.orders.erasure import export_customer_orders
from cabriole.privacy.schemas import ExportedReceipt, PersonalData
from cabriole.receipts.models import Receipt
from cabriole.users.models import User

EXPORTS_PER_CUSTOMER = RateLimit("exports", parse("10/hour"))


async def export_personal_data(context: Context, customer_id: UUID) -> PersonalData:
    await context.rate_limiter.enforce_limit(EXPORTS_PER_CUSTOMER, customer_id)
    async with context.begin_transaction() as session:
        user = await session.get_one(User, customer_id)
        receipts = await session.scalars(
            select(Receipt).where(Receipt.customer_id == customer_id).order_by(Receipt.issued_at)
        )
    return PersonalData(
        exported_at=get_current_time(),
        account_created_at=user.created_at,
        profile=await get_profile(context, customer_id),
        saved_addresses=await list_saved_addresses(context, customer_id),
        orders=await export_customer_orders(context, customer_id),
        receipts=[ExportedReceipt.model_validate(receipt) for receipt in receipts],
    )
