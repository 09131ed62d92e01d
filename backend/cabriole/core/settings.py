from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, NoDecode


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    # Each process opens two pools of this size: one for transactions, one for single statements.
    database_pool_size: PositiveInt = 8
    redis_url: str
    # Prefixes keys and channels; pub/sub ignores the Redis database number.
    redis_prefix: str = "cabriole"
    # Keys the digests of one-time codes, which are too short to be stored as plain hashes.
    secret_key: SecretStr

    web_url: str
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
    map_style_url: str | None = None
    map_style_dark_url: str | None = None
    support_phone: str

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65_535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    operator_legal_name: str
    operator_address: str
    operator_siret: str
    operator_vat_number: str

    log_level: Literal["debug", "info", "warning", "error"] = "info"
