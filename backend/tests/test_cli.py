import asyncio

import pytest
from sqlalchemy import delete

from cabriole.cities.models import City, Tariff
from cabriole.cli import main
from tests.auth.helpers import load_rows, read_message_kinds, reset_password

EMAIL = "hugo@example.com"
CREATE_ADMIN = ["create-admin", "--email", EMAIL, "--first-name", "Hugo", "--last-name", "Roux"]
PHONE = ["--phone", "01 99 00 12 34"]


@pytest.fixture(autouse=True)
def database_url(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)


async def run_cli(*argv):
    """Return the message of a failed exit, or None. `main` needs a thread without a loop."""

    def run_main():
        try:
            main(argv)
        except SystemExit as error:
            return error.code
        return None

    return await asyncio.to_thread(run_main)


async def test_seed_cities_fills_an_empty_database(context):
    await context.database.execute(delete(Tariff))
    await context.database.execute(delete(City))

    await run_cli("seed-cities")

    assert len(await load_rows(context, City)) == 33


async def test_created_admin_is_invited(context):
    await run_cli(*CREATE_ADMIN, *PHONE)

    assert await read_message_kinds(context, EMAIL) == ["invitation"]


async def test_created_admin_gets_access_by_setting_a_password(context, client, create_client):
    await run_cli(*CREATE_ADMIN, *PHONE)

    token = (await reset_password(context, client, EMAIL)).json()["accessToken"]

    assert (await create_client(token).get("/admin/staff")).status_code == 200


async def test_existing_email_is_refused():
    await run_cli(*CREATE_ADMIN, *PHONE)

    assert await run_cli(*CREATE_ADMIN, *PHONE) == "email already has an account"


async def test_invalid_option_is_named():
    assert (await run_cli(*CREATE_ADMIN, "--phone", "12")).startswith("phone:")


async def test_missing_database_url_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "DATABASE_URL" in await run_cli("seed-cities")


async def test_malformed_database_url_is_named(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "not a URL")

    assert "DATABASE_URL" in await run_cli("seed-cities")
