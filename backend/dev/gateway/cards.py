"""Test card numbers. Any other number that passes the Luhn check is approved."""

APPROVED_CARD = "4242424242424242"
APPROVED_MASTERCARD = "5555555555554444"
SETUP_DECLINED_CARD = "4000000000000002"
AUTHORIZATION_DECLINED_CARD = "4000000000009995"
CAPTURE_FAILED_CARD = "4000000000000341"

BRANDS_BY_FIRST_DIGIT = {"2": "Mastercard", "3": "AmericanExpress", "4": "Visa", "5": "Mastercard"}


def get_card_brand(number: str) -> str | None:
    return BRANDS_BY_FIRST_DIGIT.get(number[0])


def is_valid_card_number(number: str) -> bool:
    if not (number.isascii() and number.isdigit() and 13 <= len(number) <= 19):
        return False
    digits = [int(character) for character in reversed(number)]
    doubled_digits = (sum(divmod(digit * 2, 10)) for digit in digits[1::2])
    return (sum(digits[::2]) + sum(doubled_digits)) % 10 == 0
