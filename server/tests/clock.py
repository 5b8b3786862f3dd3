import datetime as dt
from zoneinfo import ZoneInfo

SYDNEY = ZoneInfo("Australia/Sydney")
TODAY = dt.date(2027, 2, 9)
YESTERDAY = TODAY - dt.timedelta(days=1)


def to_instant(time, date=TODAY, zone=SYDNEY):
    """Convert a local "HH:MM" to a UTC datetime."""
    return dt.datetime.combine(date, dt.time.fromisoformat(time), zone).astimezone(dt.UTC)


NOW = to_instant("10:00")
