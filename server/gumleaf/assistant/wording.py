"""Phrases that several replies share."""

import datetime as dt
from collections import Counter
from collections.abc import Iterable, Sequence

from django.utils.text import Truncator

from gumleaf.assistant.interpreter import Reference
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_date, join_names

MAX_NAME_COUNT = 5
MAX_QUOTE_LENGTH = 80
NO_HEALTH_DATA_TEXT = "No health records are loaded for this centre, so check your own list."
_RELATIVE_DAYS = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_quote(text: str) -> str:
    return f"“{Truncator(' '.join(text.split())).chars(MAX_QUOTE_LENGTH)}”"


def format_not_found(noun: str, reference: Reference) -> str:
    if not reference.spoken_name:
        return f"No {noun} found. Try again with the name."
    return f"No {noun} found for {format_quote(reference.spoken_name)}."


def format_day(centre: Centre, date: dt.date | None) -> str:
    """Return "today", "tomorrow", "yesterday" or "on Friday 12 February"."""
    today = get_local_date(centre)
    date = date or today
    return _RELATIVE_DAYS.get((date - today).days, f"on {format_date(date)}")


def format_names(names: Sequence[str]) -> str:
    """Return "Ava and Leo", or the first few names and "and 3 others"."""
    if len(names) <= MAX_NAME_COUNT:
        return join_names(names)
    shown_names = names[: MAX_NAME_COUNT - 1]
    return join_names([*shown_names, f"{len(names) - len(shown_names)} others"])


def format_subject(names: Sequence[str], singular: str = "is", plural: str = "are") -> str:
    """Return "Nobody is", "Ava is" or "Ava and Leo are"."""
    return f"{format_names(names) or 'Nobody'} {plural if len(names) > 1 else singular}"


def get_short_names(names: Iterable[tuple[str, str]]) -> dict[str, str]:
    """Take (first name, full name) pairs. Map each full name to its shortest unambiguous form."""
    pairs = list(names)
    first_name_counts = Counter(first_name for first_name, _ in pairs)
    return {
        full_name: first_name if first_name_counts[first_name] == 1 else full_name
        for first_name, full_name in pairs
    }
