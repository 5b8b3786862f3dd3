"""Parses values as people and spreadsheets write them. A ValueError's message is for the user."""

import datetime as dt
import re
from contextlib import suppress
from decimal import Decimal
from functools import lru_cache

YEAR_RANGE = range(1990, 2100)
# Applied after every separator has become a space. No numeric format puts the month first.
DATE_FORMATS = ("%d %m %Y", "%Y %m %d", "%d %b %Y", "%b %d %Y", "%d %m %y", "%d %b %y")
# "1:30" to "5:59" without am or pm is more often the afternoon than the early morning.
AMBIGUOUS_HOURS = ("1", "2", "3", "4", "5")

_WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ")
# A time with a UTC offset is dropped only at midnight, since any other could be another local date.
_TIME_SUFFIX = re.compile(r"(t|,? )(00:00[0:.]*(z|[+-][\d:]+)|\d?\d:\d\d[\d:.]* ?([ap]m)?)$")
_DATE_PART = re.compile(r"(\d+)(?:st|nd|rd|th)?|([a-z]{3})[a-z]*")
_TIME = re.compile(r"(\d?\d)(?:[:.]?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?)?")
_AMOUNT = re.compile(r"([+-]?)((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d\d?)?|\.\d\d?)(cr|dr|-)?")


@lru_cache(maxsize=4096)
def parse_date(text: str) -> dt.date:
    date_text = _TIME_SUFFIX.sub("", _WEEKDAY_PREFIX.sub("", text.lower()))
    parts = " ".join(number or month for number, month in _DATE_PART.findall(date_text))
    for date_format in DATE_FORMATS:
        if date := _match_date(parts, date_format):
            if date.year not in YEAR_RANGE:
                raise ValueError(f'Check the year in "{text}".')
            return date
    if _match_date(parts, "%m %d %Y") or _match_date(parts, "%m %d %y"):
        raise ValueError(
            f'"{text}" has the month first. Write every date day first, like 30/03/2026.'
        )
    raise ValueError(f'"{text}" isn\'t a date. Write it like 30/03/2026.')


def parse_time(text: str) -> dt.time:
    if match := _TIME.fullmatch(text.lower()):
        hour, minute, meridiem = match.groups()
        if not meridiem and hour in AMBIGUOUS_HOURS:
            raise ValueError(f'"{text}" could be morning or afternoon. Add am or pm.')
        with suppress(ValueError):
            if not meridiem:
                return dt.time(int(hour), int(minute or 0))
            if 1 <= int(hour) <= 12:
                return dt.time(int(hour) % 12 + (12 if meridiem == "p" else 0), int(minute or 0))
    raise ValueError(f'"{text}" isn\'t a time. Write it like 7:30 am or 15:30.')


def parse_cents(text: str) -> int:
    """Parse dollars. A minus sign, parentheses and "CR" each mean a credit."""
    amount_text = re.sub(r"aud|a?\$|\s", "", text.lower()).replace("\N{MINUS SIGN}", "-")
    match = _AMOUNT.fullmatch(re.sub(r"^\((.*)\)$", r"-\1", amount_text))
    if match is None or (match[1] and match[3]):
        raise ValueError(
            f'"{text}" isn\'t an amount in dollars and cents. Write it like $1,234.50 or -$62.00.'
        )
    sign, digits, suffix = match.groups()
    cents = int(Decimal(digits.replace(",", "")) * 100)
    return -cents if sign == "-" or suffix in ("cr", "-") else cents


def _match_date(text: str, date_format: str) -> dt.date | None:
    try:
        return dt.datetime.strptime(text, date_format).replace(tzinfo=dt.UTC).date()
    except ValueError:
        return None
