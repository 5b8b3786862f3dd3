"""Conversions between instants and a centre's local dates and times."""

import datetime as dt

from django.utils import timezone

from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError


def get_local_now(centre: Centre) -> dt.datetime:
    return timezone.now().astimezone(centre.tzinfo)


def get_local_date(centre: Centre, instant: dt.datetime | None = None) -> dt.date:
    """Return the centre's date at instant, which defaults to now."""
    return timezone.localdate(instant, centre.tzinfo)


def get_day_start(centre: Centre, date: dt.date) -> dt.datetime:
    return dt.datetime.combine(date, dt.time.min, centre.tzinfo).astimezone(dt.UTC)


def get_day_end(centre: Centre, date: dt.date) -> dt.datetime:
    return get_day_start(centre, date + dt.timedelta(days=1))


def format_local_time(centre: Centre, instant: dt.datetime) -> str:
    return f"{instant.astimezone(centre.tzinfo):%H:%M}"


def format_time_range(centre: Centre, start: dt.datetime, end: dt.datetime) -> str:
    return f"{format_local_time(centre, start)}–{format_local_time(centre, end)}"


def combine_local_time(centre: Centre, date: dt.date, time: dt.time) -> dt.datetime:
    """Return the UTC instant of a local date and time, so that subtraction gives elapsed time.

    A time that occurs twice when daylight saving ends means its latest past occurrence.
    """
    first, second = (
        dt.datetime.combine(date, time.replace(fold=fold), centre.tzinfo).astimezone(dt.UTC)
        for fold in (0, 1)
    )
    if second < first:
        raise RuleViolationError(
            "time",
            "nonexistent_time",
            f"There was no {time:%H:%M} that day, because the clocks went forward.",
        )
    return second if second <= timezone.now() else first


def validate_not_future(centre: Centre, instant: dt.datetime) -> None:
    now = timezone.now()
    if instant > now:
        raise RuleViolationError(
            "time",
            "future_time",
            f"{format_local_time(centre, instant)} is in the future. "
            f"It's {format_local_time(centre, now)} now.",
        )
