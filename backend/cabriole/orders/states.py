"""The order state machine, as data."""

from enum import StrEnum


class OrderState(StrEnum):
    QUOTED = "quoted"
    REQUESTED = "requested"
    ASSIGNED = "assigned"
    DRIVER_EN_ROUTE = "driver_en_route"
    ARRIVED = "arrived"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_DRIVER = "no_driver"


class Trigger(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    OFFER = "offer"
    SUPPORT = "support"
    INCIDENT = "incident"
    TIMER = "timer"


TRANSITIONS: dict[tuple[OrderState, OrderState], set[Trigger]] = {
    (OrderState.QUOTED, OrderState.REQUESTED): {Trigger.CUSTOMER},
    (OrderState.REQUESTED, OrderState.ASSIGNED): {Trigger.SUPPORT, Trigger.OFFER},
    (OrderState.REQUESTED, OrderState.NO_DRIVER): {Trigger.TIMER},
    (OrderState.REQUESTED, OrderState.CANCELLED): {Trigger.SUPPORT, Trigger.INCIDENT},
    (OrderState.ASSIGNED, OrderState.DRIVER_EN_ROUTE): {Trigger.DRIVER, Trigger.OFFER},
    (OrderState.ASSIGNED, OrderState.REQUESTED): {Trigger.DRIVER, Trigger.TIMER, Trigger.SUPPORT},
    (OrderState.ASSIGNED, OrderState.ASSIGNED): {Trigger.SUPPORT},
    (OrderState.ASSIGNED, OrderState.CANCELLED): {Trigger.SUPPORT, Trigger.INCIDENT},
    (OrderState.DRIVER_EN_ROUTE, OrderState.ARRIVED): {Trigger.DRIVER},
    (OrderState.DRIVER_EN_ROUTE, OrderState.REQUESTED): {Trigger.SUPPORT},
    (OrderState.DRIVER_EN_ROUTE, OrderState.ASSIGNED): {Trigger.SUPPORT},
    (OrderState.DRIVER_EN_ROUTE, OrderState.CANCELLED): {Trigger.SUPPORT, Trigger.INCIDENT},
    (OrderState.ARRIVED, OrderState.IN_PROGRESS): {Trigger.DRIVER, Trigger.SUPPORT},
    (OrderState.ARRIVED, OrderState.REQUESTED): {Trigger.SUPPORT},
    (OrderState.ARRIVED, OrderState.ASSIGNED): {Trigger.SUPPORT},
    (OrderState.ARRIVED, OrderState.CANCELLED): {Trigger.INCIDENT},
    (OrderState.IN_PROGRESS, OrderState.COMPLETED): {Trigger.DRIVER, Trigger.SUPPORT},
    (OrderState.IN_PROGRESS, OrderState.CANCELLED): {Trigger.INCIDENT},
}

STATES_WITH_DRIVER = frozenset(
    {OrderState.ASSIGNED, OrderState.DRIVER_EN_ROUTE, OrderState.ARRIVED, OrderState.IN_PROGRESS}
)


def is_transition_allowed(source: OrderState, target: OrderState, trigger: Trigger) -> bool:
    return trigger in TRANSITIONS.get((source, target), ())
