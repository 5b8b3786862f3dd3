from contextlib import suppress

import phonenumbers


def parse_phone(text: str) -> str:
    """Return E.164. The default country is Australia, where the leading 0 is optional."""
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(text, "AU")
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    raise ValueError(
        f'"{text}" isn\'t one complete phone number. Give all 10 digits, with the area code.'
    )
