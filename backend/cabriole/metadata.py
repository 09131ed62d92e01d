"""Every table, for Alembic: a model joins the metadata when its module is imported."""

from importlib import import_module

from cabriole.core.database import Base

MODEL_PACKAGES = (
    "audit",
    "auth",
    "cities",
    "customers",
    "discounts",
    "drivers",
    "notifications",
    "orders",
    "payments",
    "quotes",
    "receipts",
    "tracking",
    "users",
)

for package_name in MODEL_PACKAGES:
    import_module(f"cabriole.{package_name}.models")

metadata = Base.metadata
