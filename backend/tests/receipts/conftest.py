from tests.payments.conftest import create_scenario, scenario

__all__ = ["create_scenario", "scenario"]
