from decimal import Decimal

from babel.numbers import format_currency


def format_cents(cents: int, locale: str) -> str:
    return format_currency(Decimal(cents) / 100, "EUR", locale=locale)
