import datetime as dt
import math
from dataclasses import dataclass
from functools import cached_property

from gumleaf.centres.models import Centre

EARLIER_DAY_COUNT = 2


def is_weekday(date: dt.date) -> bool:
    return date.weekday() < 5


@dataclass(frozen=True)
class DemoCalendar:
    """The dates that one centre's demo data covers. Nothing is recorded after `now`."""

    centre: Centre
    now: dt.datetime
    earlier_day_count: int

    @cached_property
    def today(self) -> dt.date:
        return self.now.astimezone(self.centre.tzinfo).date()

    @cached_property
    def open_dates(self) -> list[dt.date]:
        """Today, and the weekdays of the earlier weeks, this week and next week."""
        offsets = range(-7 * math.ceil(self.earlier_day_count / 5), 14)
        dates = [self.get_date(offset - self.today.weekday()) for offset in offsets]
        return [date for date in dates if is_weekday(date) or date == self.today]

    @cached_property
    def recorded_dates(self) -> list[dt.date]:
        return [date for date in self.open_dates if date <= self.today][
            -self.earlier_day_count - 1 :
        ]

    def get_date(self, day_offset: int) -> dt.date:
        return self.today + dt.timedelta(days=day_offset)

    def get_instant(self, date: dt.date, time: dt.time) -> dt.datetime:
        return dt.datetime.combine(date, time, self.centre.tzinfo).astimezone(dt.UTC)
