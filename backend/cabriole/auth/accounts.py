"""The fastapi-users user manager, on an adapter that holds no connection between two reads."""

from dataclasses import dataclass
from uuid import UUID

from fastapi.security import OAuth2PasswordRequestForm
from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.db import BaseUserDatabase
from sqlalchemy import ColumnElement, select

from cabriole.auth.passwords import NO_PASSWORD, PASSWORD_HELPER, verify_password
from cabriole.core.database import Database
from cabriole.core.enums import Language
from cabriole.users.models import User


@dataclass
class Account:
    """A user as fastapi-users sees it."""

    id: UUID
    email: str
    hashed_password: str
    is_active: bool
    language: Language
    # Required by the library's protocol; access depends on `User.role` alone.
    is_superuser: bool = False
    is_verified: bool = True


class AccountDatabase(BaseUserDatabase[Account, UUID]):
    def __init__(self, database: Database) -> None:
        self.database = database

    async def get(self, id: UUID) -> Account | None:
        return await self.find_account(User.id == id)

    async def get_by_email(self, email: str) -> Account | None:
        return await self.find_account(User.email == email)

    async def find_account(self, condition: ColumnElement[bool]) -> Account | None:
        columns = select(User.id, User.email, User.hashed_password, User.is_active, User.language)
        result = await self.database.execute(columns.where(condition, User.deleted_at.is_(None)))
        row = result.first()
        return Account(**row._asdict()) if row else None


class AccountManager(UUIDIDMixin, BaseUserManager[Account, UUID]):
    def __init__(self, database: Database) -> None:
        super().__init__(AccountDatabase(database), PASSWORD_HELPER)

    async def authenticate(self, credentials: OAuth2PasswordRequestForm) -> Account | None:
        """Overridden because the library's version hashes on the event loop."""
        account = await self.user_db.get_by_email(credentials.username)
        hashed_password = account.hashed_password if account else NO_PASSWORD
        return account if await verify_password(credentials.password, hashed_password) else None
