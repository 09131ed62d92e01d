import os
import subprocess
import sys

import pytest
from dotenv import dotenv_values

from cabriole.production_settings import ProductionSettings, load_production_settings
from dev.production.stack import BACKEND_DIRECTORY, DEPLOY_DIRECTORY, FIXED_SETTINGS

# Port 0 accepts no connection, and checking the settings opens none.
VALID_SETTINGS = {
    **FIXED_SETTINGS,
    "DATABASE_URL": "postgresql://cabriole:password@127.0.0.1:0/cabriole",
    "REDIS_URL": "redis://127.0.0.1:0",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "API_URL": "https://api.example.com",
    "HYPERSWITCH_URL": "http://127.0.0.1:0",
    "HYPERSWITCH_API_KEY": "gateway-key",
    "OSRM_URL": "http://127.0.0.1:0",
    "ADDOK_URL": "http://127.0.0.1:0",
}
REQUIRED_NAMES = [
    name.upper() for name, field in ProductionSettings.model_fields.items() if field.is_required()
]


@pytest.fixture
def load_settings(monkeypatch):
    def load_with_overrides(**overrides):
        environment = {**VALID_SETTINGS, **overrides}
        monkeypatch.setattr(os, "environ", environment)
        return load_production_settings()

    return load_with_overrides


@pytest.fixture
def read_refusal(load_settings, capsys):
    def read_error_output(**overrides):
        with pytest.raises(SystemExit):
            load_settings(**overrides)
        return capsys.readouterr().err

    return read_error_output


def list_refused_names(message):
    return [line.split(":")[0].strip() for line in message.splitlines() if line.startswith("  ")]


def test_values_are_normalized(load_settings):
    settings = load_settings(CORS_ORIGINS="https://a.example.com/, https://b.example.com")

    assert settings.cors_origins == ["https://a.example.com", "https://b.example.com"]
    assert (settings.support_phone, settings.operator_siret) == ("+33199001234", "12345678200010")


@pytest.mark.parametrize("value", ["", "  ", "change-me", "<value>"])
@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_empty_or_placeholder_setting_is_named(read_refusal, name, value):
    assert list_refused_names(read_refusal(**{name: value})) == [name]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("CORS_ORIGINS", "*"),
        ("CORS_ORIGINS", "https://*.example.com"),
        ("DATABASE_URL", "mysql://cabriole:password@127.0.0.1:0/cabriole"),
        ("OSRM_URL", "osrm.example.com:5000"),
        ("SUPPORT_PHONE", "12345"),
        ("MAIL_FROM", "Cabriole"),
        ("OPERATOR_SIRET", "123456782"),
        ("SMTP_PORT", "70000"),
        ("DATABASE_POOL_SIZE", "-4"),
    ],
)
def test_invalid_setting_is_named_without_its_value(read_refusal, name, value):
    message = read_refusal(**{name: value})

    assert list_refused_names(message) == [name]
    assert value not in message


def test_example_file_is_refused_for_each_placeholder(read_refusal):
    example = dotenv_values(DEPLOY_DIRECTORY / ".env.example")
    placeholder_names = {name for name, value in example.items() if "change-me" in value}

    assert set(list_refused_names(read_refusal(**example))) == placeholder_names
    # The Compose file sets the two others.
    assert set(REQUIRED_NAMES) - placeholder_names == {"DATABASE_URL", "REDIS_URL"}


def run_without_settings(command):
    arguments = [sys.executable, "-m", *command.split()]
    return subprocess.run(
        arguments, cwd=BACKEND_DIRECTORY, env={}, capture_output=True, text=True, timeout=180
    )


@pytest.mark.parametrize(
    "command", ["cabriole.production_settings", "celery --app cabriole.main:worker worker"]
)
def test_process_without_settings_fails_and_names_each(command):
    result = run_without_settings(command)

    assert result.returncode != 0
    assert list_refused_names(result.stderr) == REQUIRED_NAMES


def test_uvicorn_exits_instead_of_restarting_workers_that_have_no_settings():
    result = run_without_settings(
        "uvicorn cabriole.main:app --port 0 --workers 2 --timeout-worker-healthcheck 60"
    )

    assert set(list_refused_names(result.stderr)) == set(REQUIRED_NAMES)
