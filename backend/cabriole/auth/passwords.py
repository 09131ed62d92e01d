import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from fastapi_users.password import PasswordHelper

# The `hashed_password` of an invited or deleted user. No password matches it.
NO_PASSWORD = ""

PASSWORD_HELPER = PasswordHelper()
# Argon2 would block the event loop, and allocates 64 MB a hash, so few may run at once.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, PASSWORD_HELPER.hash, normalize_password(password)
    )


async def verify_password(password: str, hashed_password: str) -> bool:
    if hashed_password == NO_PASSWORD:
        # Take as long as a real check, so that the response time reveals nothing.
        await hash_password(password)
        return False
    is_match, _ = await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR,
        PASSWORD_HELPER.verify_and_update,
        normalize_password(password),
        hashed_password,
    )
    return is_match
