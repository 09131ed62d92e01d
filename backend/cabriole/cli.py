"""Management commands: `python -m cabriole.cli --help`. They read DATABASE_URL only."""

import argparse
import asyncio
import sys
from collections.abc import Sequence

from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import ArgumentError, DBAPIError

from cabriole.cities.seed import seed_cities
from cabriole.core.database import Database
from cabriole.core.enums import Language, Role
from cabriole.core.errors import ApiError
from cabriole.staff.invitations import invite_staff_member
from cabriole.staff.schemas import StaffInvitation


class CommandSettings(BaseSettings):
    database_url: str


async def run_seed_cities(database: Database, _arguments: argparse.Namespace) -> str:
    async with database.create_session.begin() as session:
        await seed_cities(session)
    return "Seeded the cities and their tariffs."


async def run_create_admin(database: Database, arguments: argparse.Namespace) -> str:
    invitation = StaffInvitation.model_validate({**vars(arguments), "role": Role.ADMIN})
    async with database.create_session.begin() as session:
        await invite_staff_member(session, invitation, actor_id=None)
    return f"Created admin {invitation.email}. The worker will email a link to set the password."


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m cabriole.cli")
    commands = parser.add_subparsers(required=True, metavar="command")

    seed = commands.add_parser("seed-cities", help="add the missing cities and tariffs")
    seed.set_defaults(run=run_seed_cities)

    admin = commands.add_parser("create-admin", help="create an admin and email the invitation")
    for option in ("--email", "--first-name", "--last-name", "--phone"):
        admin.add_argument(option, required=True)
    admin.add_argument("--language", choices=[*map(str, Language)], default=Language.FRENCH)
    admin.set_defaults(run=run_create_admin)
    return parser


async def run_command(arguments: argparse.Namespace) -> None:
    database = Database(CommandSettings().database_url, pool_size=1)
    try:
        print(await arguments.run(database, arguments))
    finally:
        await database.close()


def describe_validation_error(error: ValidationError) -> str:
    if error.title == CommandSettings.__name__:
        return "The environment variable DATABASE_URL is not set"
    return "\n".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        asyncio.run(run_command(arguments))
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except ApiError as error:
        sys.exit(error.message)
    except (ArgumentError, OSError) as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error}")
    except DBAPIError as error:
        sys.exit(f"PostgreSQL error (check DATABASE_URL, run `alembic upgrade head`): {error.orig}")


if __name__ == "__main__":
    main()
