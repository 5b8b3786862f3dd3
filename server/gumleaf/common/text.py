import datetime as dt
from collections.abc import Iterable

from django.utils.text import get_text_list


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 child" or "2 children". plural defaults to singular + "s"."""
    return f"{count} {singular if count == 1 else plural or singular + 's'}"


def join_names(names: Iterable[str], conjunction: str = "and") -> str:
    """Return "Ava, Leo and Noah"."""
    return str(get_text_list(list(names), conjunction))


def format_date(date: dt.date) -> str:
    """Return "Friday 12 February"."""
    return f"{date:%A} {date.day} {date:%B}"
