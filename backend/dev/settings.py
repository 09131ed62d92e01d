"""Defaults for a developer's machine. An environment variable of the same name overrides each."""

from ipaddress import IPv4Address
from pathlib import Path
from socket import AF_INET
from typing import Annotated, Literal

import psutil
from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from cabriole.core.settings import Settings, split_comma_separated

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/cabriole_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
LOCALHOST = "localhost"
VIRTUAL_INTERFACE_PREFIXES = ("br-", "bridge", "docker", "tun", "utun", "veth", "virbr", "vmnet")


def find_network_address() -> str:
    """Return this machine's address on the local network, or `localhost` when it has none."""
    for interface_name, addresses in psutil.net_if_addrs().items():
        if interface_name.startswith(VIRTUAL_INTERFACE_PREFIXES):
            continue
        for address in (IPv4Address(item.address) for item in addresses if item.family == AF_INET):
            if address.is_private and not (address.is_loopback or address.is_link_local):
                return str(address)
    return LOCALHOST


class DevOptions(BaseSettings):
    """Each field is read from `DEV_<NAME>`."""

    model_config = SettingsConfigDict(env_prefix="DEV_")

    # The host in the URLs that a phone opens: the card page and links in emails.
    host: str = Field(default_factory=find_network_address)
    api_port: int = 8000
    web_port: int = 8081
    smtp_port: int = 2525
    simulated_drivers: bool = True

    @property
    def bind_address(self) -> str:
        return "127.0.0.1" if self.host == LOCALHOST else "0.0.0.0"

    @property
    def api_url(self) -> str:
        return f"http://{self.host}:{self.api_port}"

    @property
    def web_url(self) -> str:
        return f"http://{self.host}:{self.web_port}"

    @property
    def web_origins(self) -> list[str]:
        hosts = dict.fromkeys([self.host, LOCALHOST, "127.0.0.1"])
        return [f"http://{host}:{self.web_port}" for host in hosts]


options = DevOptions()


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = 4
    redis_url: str = DEFAULT_REDIS_URL
    redis_prefix: str = "cabriole_dev"
    secret_key: SecretStr = SecretStr("development-key-that-protects-nothing")

    api_url: str = options.api_url
    web_url: str = options.web_url
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)] = (
        options.web_origins
    )
    map_style_url: str | None = f"{options.api_url}/dev/map/light.json"
    map_style_dark_url: str | None = f"{options.api_url}/dev/map/dark.json"
    support_phone: str = "+33199001234"

    smtp_host: str = "127.0.0.1"
    smtp_port: int = options.smtp_port
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: str = "bonjour@example.com"

    operator_legal_name: str = "Cabriole SAS"
    operator_address: str = "1 rue de la République, 69001 Lyon"
    operator_siret: str = "12345678200010"
    operator_vat_number: str = "FR11123456782"

    # Holds the fake payment gateway's records.
    gateway_directory: Path = Path(__file__).parents[1] / ".gateway"

    log_level: Literal["debug", "info", "warning", "error"] = "warning"
