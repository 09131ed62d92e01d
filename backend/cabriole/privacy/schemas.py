from datetime import datetime

from cabriole.core.schemas import ApiModel
from cabriole.customers.schemas import Profile, SavedAddressView
from cabriole.orders.schemas import CustomerOrder
from cabriole.receipts.schemas import ReceiptView


class ExportedReceipt(ReceiptView):
    order_reference: str
    customer_name: str


class PersonalData(ApiModel):
    exported_at: datetime
    account_created_at: datetime
    profile: Profile
    saved_addresses: list[SavedAddressView]
    orders: list[CustomerOrder]
    receipts: list[ExportedReceipt]
