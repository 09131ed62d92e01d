"""The settings of a real deployment, checked before anything starts."""

import re
import sys
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
    validate_email,
)
from pydantic_settings import SettingsConfigDict
from uvicorn.config import STARTUP_FAILURE

from cabriole.core.schemas import Phone
from cabriole.core.settings import Settings

PLACEHOLDER_PATTERN = re.compile(
    r"change[-_ ]?me|replace[-_ ]?me|placeholder|^(todo|xxx+|\.\.\.|<[^@]*>)$", re.IGNORECASE
)
HTTP_SCHEMES = ("http", "https")
SCHEMES_BY_SETTING = {
    "database_url": ("postgresql", "postgres", "postgresql+asyncpg"),
    "redis_url": ("redis", "rediss"),
    "api_url": HTTP_SCHEMES,
    "web_url": HTTP_SCHEMES,
    "hyperswitch_url": HTTP_SCHEMES,
    "osrm_url": HTTP_SCHEMES,
    "addok_url": HTTP_SCHEMES,
}


def remove_spaces(text: str) -> str:
    return "".join(text.split())


def check_siret(text: str) -> str:
    if not re.fullmatch(r"[0-9]{14}", remove_spaces(text)):
        raise ValueError("must have 14 digits")
    return remove_spaces(text)


def check_sender(text: str) -> str:
    validate_email(parseaddr(text)[1])
    return text


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    support_phone: Phone
    mail_from: Annotated[str, AfterValidator(check_sender)]
    operator_siret: Annotated[str, AfterValidator(check_siret)]

    # The server does not read it, but the Compose file builds it into the web console.
    api_url: str
    hyperswitch_url: str
    hyperswitch_api_key: SecretStr
    osrm_url: str
    addok_url: str

    # A file that a worker or the scheduler touches at each job.
    heartbeat_path: Path | None = None

    @field_validator("*", mode="before")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        if isinstance(value, str) and value.isspace():
            raise ValueError("is blank")
        if isinstance(value, str) and PLACEHOLDER_PATTERN.search(value.strip()):
            raise ValueError("is a placeholder")
        return value

    @field_validator(*SCHEMES_BY_SETTING)
    @classmethod
    def check_scheme(cls, url: str, info: ValidationInfo) -> str:
        schemes = SCHEMES_BY_SETTING[str(info.field_name)]
        if not url.startswith(tuple(f"{scheme}://" for scheme in schemes)):
            raise ValueError(f"must start with {schemes[0]}://")
        return url

    @field_validator("cors_origins")
    @classmethod
    def check_origins(cls, origins: list[str]) -> list[str]:
        if not all(re.fullmatch(r"https?://[^/*]+/?", origin) for origin in origins):
            raise ValueError("must list origins such as https://app.example.com, without wildcards")
        return [origin.rstrip("/") for origin in origins]


def load_production_settings() -> ProductionSettings:
    """Exit with one line for each unusable setting. Values stay out of it: some are secrets."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"  {str(detail['loc'][0]).upper()}: {detail['msg'].removeprefix('Value error, ')}"
            for detail in error.errors()
        ]
        sys.stderr.write("\n".join(["Cannot start; fix these settings:", *lines, ""]))
        # With several workers, uvicorn restarts one that exits with any other code, without end.
        raise SystemExit(STARTUP_FAILURE) from None


if __name__ == "__main__":
    load_production_settings()
