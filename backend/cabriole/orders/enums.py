from enum import StrEnum


class AuthorizationStatus(StrEnum):
    VALID = "valid"
    # A scheduled order's authorization may expire, so it is checked again at `dispatch_at`.
    UNVERIFIED = "unverified"
    DECLINED = "declined"


class IncidentKind(StrEnum):
    CUSTOMER_ABSENT = "customer_absent"
    HANDOVER_FAILED = "handover_failed"
    VEHICLE_PROBLEM = "vehicle_problem"
    PARCEL_PROBLEM = "parcel_problem"
    ACCIDENT = "accident"
    OTHER = "other"


class CodeKind(StrEnum):
    PICKUP = "pickup"
    HANDOVER = "handover"


class TimelineEventKind(StrEnum):
    STATE_CHANGED = "state_changed"
    EDITED = "edited"
    OFFER_SENT = "offer_sent"
    OFFER_DECLINED = "offer_declined"
    OFFER_EXPIRED = "offer_expired"
    CODE_LOCKED = "code_locked"
    INCIDENT_OPENED = "incident_opened"
    INCIDENT_RESOLVED = "incident_resolved"
    FEE_WAIVED = "fee_waived"
    AUTHORIZATION_DECLINED = "authorization_declined"
    AUTHORIZATION_RENEWED = "authorization_renewed"
    # These three are read from the staff actions that the payment routes record.
    REFUND_PAYMENT = "refund_payment"
    RETRY_BILL = "retry_bill"
    WRITE_OFF_BILL = "write_off_bill"
