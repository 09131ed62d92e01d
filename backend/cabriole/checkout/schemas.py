from uuid import UUID

from cabriole.core.schemas import ApiModel


class OrderConfirmation(ApiModel):
    quote_id: UUID
