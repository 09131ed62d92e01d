import phonenumbers

# An overseas number typed in national form is valid only for its own region.
FRENCH_REGIONS = ("FR", "RE", "YT", "GP", "MQ", "GF")


def parse_french_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None when it is not a valid French number."""
    # phonenumbers stops at some Unicode spaces, such as the U+202F of French typography.
    compact_text = "".join(text.split())
    for region in FRENCH_REGIONS:
        try:
            number = phonenumbers.parse(compact_text, region)
        except phonenumbers.NumberParseException:
            return None
        is_french = phonenumbers.region_code_for_number(number) in FRENCH_REGIONS
        if is_french and phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None
