"""The text of receipts and credit notes."""

from dataclasses import dataclass

from cabriole.core.enums import Language, OrderType
from cabriole.pricing.schemas import PriceLineKind
from cabriole.receipts.models import ReceiptKind


@dataclass(frozen=True)
class Labels:
    locale: str
    titles: dict[ReceiptKind, str]
    total_captions: dict[ReceiptKind, str]
    settlements: dict[ReceiptKind, str]
    order_types: dict[OrderType, str]
    lines: dict[PriceLineKind, str]
    refund_line: str
    issued_on: str
    issuer: str
    customer: str
    order: str
    service: str
    service_date: str
    city: str
    description: str
    amount: str
    net_total: str
    vat: str
    total: str
    vat_number: str
    thanks: str


FRENCH = Labels(
    locale="fr_FR",
    titles={ReceiptKind.RECEIPT: "Reçu", ReceiptKind.CREDIT_NOTE: "Avoir"},
    total_captions={
        ReceiptKind.RECEIPT: "Montant payé",
        ReceiptKind.CREDIT_NOTE: "Montant remboursé",
    },
    settlements={
        ReceiptKind.RECEIPT: "Réglé par carte bancaire le {date}",
        ReceiptKind.CREDIT_NOTE: "Remboursé sur votre carte bancaire le {date}",
    },
    order_types={
        OrderType.RIDE: "Course",
        OrderType.CHILD: "Accompagnement d’enfant",
        OrderType.DELIVERY: "Livraison",
        OrderType.PICKUP: "Collecte",
        OrderType.TOUR: "Visite guidée",
    },
    lines={
        PriceLineKind.BASE: "Prise en charge",
        PriceLineKind.DISTANCE: "Distance",
        PriceLineKind.DURATION: "Durée",
        PriceLineKind.MINIMUM_SUPPLEMENT: "Complément au tarif minimum",
        PriceLineKind.TOUR: "Visite guidée",
        PriceLineKind.PARCEL_SURCHARGE: "Supplément colis",
        PriceLineKind.BOOKING_FEE: "Frais de réservation",
        PriceLineKind.DISCOUNT: "Remise",
        PriceLineKind.CANCELLATION_FEE: "Frais d’annulation",
    },
    refund_line="Remboursement sur le reçu {number}",
    issued_on="Émis le {date}",
    issuer="Émis par",
    customer="Client",
    order="Commande",
    service="Prestation",
    service_date="Date de la prestation",
    city="Ville",
    description="Désignation",
    amount="Montant TTC",
    net_total="Total HT",
    vat="TVA {rate}",
    total="Total TTC",
    vat_number="N° TVA",
    thanks="Merci d’avoir choisi le vélo-taxi électrique.",
)

ENGLISH = Labels(
    locale="en_GB",
    titles={ReceiptKind.RECEIPT: "Receipt", ReceiptKind.CREDIT_NOTE: "Credit note"},
    total_captions={
        ReceiptKind.RECEIPT: "Amount paid",
        ReceiptKind.CREDIT_NOTE: "Amount refunded",
    },
    settlements={
        ReceiptKind.RECEIPT: "Paid by card on {date}",
        ReceiptKind.CREDIT_NOTE: "Refunded to your card on {date}",
    },
    order_types={
        OrderType.RIDE: "Ride",
        OrderType.CHILD: "Child escort",
        OrderType.DELIVERY: "Delivery",
        OrderType.PICKUP: "Pickup",
        OrderType.TOUR: "Tour",
    },
    lines={
        PriceLineKind.BASE: "Base fare",
        PriceLineKind.DISTANCE: "Distance",
        PriceLineKind.DURATION: "Time",
        PriceLineKind.MINIMUM_SUPPLEMENT: "Minimum fare supplement",
        PriceLineKind.TOUR: "Guided tour",
        PriceLineKind.PARCEL_SURCHARGE: "Parcel surcharge",
        PriceLineKind.BOOKING_FEE: "Booking fee",
        PriceLineKind.DISCOUNT: "Discount",
        PriceLineKind.CANCELLATION_FEE: "Cancellation fee",
    },
    refund_line="Refund on receipt {number}",
    issued_on="Issued on {date}",
    issuer="Issued by",
    customer="Customer",
    order="Order",
    service="Service",
    service_date="Service date",
    city="City",
    description="Description",
    amount="Amount incl. VAT",
    net_total="Total excl. VAT",
    vat="VAT {rate}",
    total="Total incl. VAT",
    vat_number="VAT no.",
    thanks="Thank you for choosing an electric pedicab.",
)

LABELS_BY_LANGUAGE = {Language.FRENCH: FRENCH, Language.ENGLISH: ENGLISH}
