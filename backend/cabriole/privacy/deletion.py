from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.auth.models import OneTimeCode
from cabriole.auth.passwords import NO_PASSWORD
from cabriole.auth.sessions import revoke_user_sessions
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.customers.models import PendingSignUp, SavedAddress
from cabriole.customers.profiles import lock_customer
from cabriole.notifications.messages import AccountDeletedMessage
from cabriole.notifications.service import discard_emails, queue_email
from cabriole.orders.erasure import erase_customer_orders, has_open_order
from cabriole.payments.bills import has_unpaid_bill, remove_card
from cabriole.payments.erasure import erase_payment_reasons
from cabriole.privacy.errors import DeletionBlockedByOrderError, DeletionBlockedByUnpaidChargeError
from cabriole.users.models import User


async def anonymize_user(session: AsyncSession, user: User) -> None:
    email = user.email
    user.email = f"{user.id}@deleted.invalid"
    user.first_name = user.last_name = user.phone = ""
    user.hashed_password = NO_PASSWORD
    user.is_active = False
    user.deleted_at = get_current_time()
    await session.flush()

    await revoke_user_sessions(session, user.id)
    await session.execute(delete(SavedAddress).where(SavedAddress.customer_id == user.id))
    await session.execute(delete(OneTimeCode).where(OneTimeCode.subject == email))
    await session.execute(delete(PendingSignUp).where(PendingSignUp.email == email))
    await discard_emails(session, email)
    queue_email(session, email, user.language, AccountDeletedMessage())


async def delete_account(context: Context, customer_id: UUID) -> None:
    async with context.begin_transaction() as session:
        # Confirming an order holds this row FOR SHARE: either its order is visible below, or it
        # waits and then finds no card.
        user = await lock_customer(session, customer_id)
        if await has_open_order(session, customer_id):
            raise DeletionBlockedByOrderError
        if await has_unpaid_bill(session, customer_id):
            raise DeletionBlockedByUnpaidChargeError
        await remove_card(session, customer_id)
        await erase_customer_orders(session, customer_id)
        await erase_payment_reasons(session, customer_id)
        await anonymize_user(session, user)
