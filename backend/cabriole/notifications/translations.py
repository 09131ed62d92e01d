import tomllib
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from pathlib import Path

from babel.dates import format_datetime

from cabriole.core.clock import PARIS_TIME_ZONE
from cabriole.core.enums import Language
from cabriole.core.money import format_cents

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


@dataclass(frozen=True)
class Catalog:
    """One language's email texts, by table and key."""

    tables: dict[str, dict[str, str]]

    def format_cents(self, cents: int) -> str:
        return format_cents(cents, self.tables["common"]["locale"])

    def format_instant(self, instant: datetime) -> str:
        common = self.tables["common"]
        return format_datetime(
            instant, common["date_time_format"], tzinfo=PARIS_TIME_ZONE, locale=common["locale"]
        )


@cache
def load_catalog(language: Language) -> Catalog:
    return Catalog(tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text("utf-8")))
