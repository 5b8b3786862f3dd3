import unicodedata


def normalize_name(text: str) -> str:
    """Return only the letters and digits of text, without case or accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))
