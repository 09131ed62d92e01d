"""What account export and deletion need from orders."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.drivers.models import LocationPing
from cabriole.orders.models import IS_OPEN, Order, TimelineEvent
from cabriole.orders.queries import SELECT_OWN_ORDERS, read_detail_values
from cabriole.orders.schemas import CustomerOrder, TripContacts
from cabriole.quotes.models import StoredQuote

ERASED_COLUMNS = (
    *TripContacts.model_fields,
    "dropoff_address",
    "dropoff_lat",
    "dropoff_lon",
    "route_geometry",
    "handover_receiver_name",
    "incident_note",
    "cancel_reason",
)


async def has_open_order(session: AsyncSession, customer_id: UUID) -> bool:
    """An order whose confirmation is under way counts as open."""
    is_being_confirmed = Order.confirmed_at.is_(None) & (Order.locked_until > get_current_time())
    order_exists = exists().where(
        Order.customer_id == customer_id, or_(IS_OPEN, is_being_confirmed)
    )
    return bool(await session.scalar(select(order_exists)))


async def erase_customer_orders(session: AsyncSession, customer_id: UUID) -> None:
    """Erase every place, name, phone and free text; amounts and times stay for statistics."""
    order_ids = select(Order.id).where(Order.customer_id == customer_id)
    await session.execute(delete(StoredQuote).where(StoredQuote.customer_id == customer_id))
    await session.execute(delete(LocationPing).where(LocationPing.order_id.in_(order_ids)))
    await session.execute(
        update(TimelineEvent).where(TimelineEvent.order_id.in_(order_ids)).values(reason=None)
    )
    await session.execute(
        update(Order)
        .where(Order.customer_id == customer_id)
        .values(pickup_address="", pickup_lat=0, pickup_lon=0, **dict.fromkeys(ERASED_COLUMNS))
    )


async def export_customer_orders(context: Context, customer_id: UUID) -> list[CustomerOrder]:
    result = await context.database.execute(
        SELECT_OWN_ORDERS.order_by(Order.service_at), {"customer_id": customer_id}
    )
    now = get_current_time()
    return [
        CustomerOrder.model_validate({**read_detail_values(row, now), "driver": None})
        for row in result
    ]
