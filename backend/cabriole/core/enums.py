from enum import StrEnum


class Role(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    SUPPORT = "support"
    ADMIN = "admin"


STAFF_ROLES = frozenset({Role.SUPPORT, Role.ADMIN})


class Language(StrEnum):
    FRENCH = "fr"
    ENGLISH = "en"


class OrderType(StrEnum):
    RIDE = "ride"
    CHILD = "child"
    DELIVERY = "delivery"
    PICKUP = "pickup"
    TOUR = "tour"


PARCEL_TYPES = frozenset({OrderType.DELIVERY, OrderType.PICKUP})


class ParcelSize(StrEnum):
    SMALL = "S"
    MEDIUM = "M"
    LARGE = "L"


class HandoverMethod(StrEnum):
    CODE = "code"
    RECEIVER_NAME = "receiver_name"
    SUPPORT = "support"
