import datetime as dt

from gumleaf.centres.clock import get_local_now
from gumleaf.centres.models import Centre

CLOSING_PERIOD = dt.timedelta(hours=2)


def is_near_closing(centre: Centre) -> bool:
    """Whether it is so late in the day that no more children are expected."""
    now = get_local_now(centre)
    return now >= dt.datetime.combine(now.date(), centre.closes_at, centre.tzinfo) - CLOSING_PERIOD
