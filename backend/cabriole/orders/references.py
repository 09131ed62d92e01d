import re
from secrets import choice, randbelow

# Without the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
REFERENCE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
REFERENCE_LENGTH = 6


def format_reference(characters: str) -> str:
    return f"{characters[:3]}-{characters[3:]}"


def generate_reference() -> str:
    return format_reference("".join(choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH)))


def parse_reference(text: str) -> str | None:
    """Return the stored form of a reference typed in any case, with any separators."""
    characters = re.sub(r"[^A-Z0-9]", "", text.upper())
    return format_reference(characters) if len(characters) == REFERENCE_LENGTH else None


def generate_order_code() -> str:
    return f"{randbelow(10_000):04}"
