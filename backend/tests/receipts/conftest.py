from tests.payments.conftest import create_payer, payer

__all__ = ["create_payer", "payer"]
