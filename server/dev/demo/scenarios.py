import datetime as dt
from enum import StrEnum
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from dev.demo.centres.banksia_street import BANKSIA_STREET
from dev.demo.centres.riverside import RIVERSIDE
from dev.demo.centres.variants import build_empty_centres, build_long_content_centres
from dev.demo.clock import restore_real_clock, set_clock, set_clock_offset
from dev.demo.models import DemoDay
from dev.demo.seeding.calendar import is_weekday
from dev.demo.seeding.centres import seed_centres
from dev.demo.tables import Snapshot, delete_rows, dump_rows, restore_rows

DEMO_TIMEZONE = ZoneInfo(BANKSIA_STREET.timezone)
START_TIME = dt.time(10)
CLOSING_TIME = dt.time(18, 30)


class Scenario(StrEnum):
    DEMO = "demo"
    LONG_CONTENT = "long-content"
    EMPTY = "empty"


CENTRES_BY_SCENARIO = {
    Scenario.DEMO: [BANKSIA_STREET, RIVERSIDE],
    Scenario.LONG_CONTENT: build_long_content_centres(),
    Scenario.EMPTY: build_empty_centres(),
}

# Every end-to-end test loads a scenario, and restoring one is several times faster than seeding.
_snapshots: dict[tuple[Scenario, dt.datetime], Snapshot] = {}


@transaction.atomic
def load_scenario(scenario: Scenario, now: dt.datetime) -> None:
    """Replace all centre and account data, and set the clock to `now`."""
    set_clock(now)
    delete_rows()
    if snapshot := _snapshots.get((scenario, now)):
        restore_rows(snapshot)
    else:
        seed_centres(CENTRES_BY_SCENARIO[scenario], now)
        _snapshots[scenario, now] = dump_rows()
    date = now.astimezone(DEMO_TIMEZONE).date()
    DemoDay.objects.create(
        clock_offset=set_clock(now),
        closes_at=dt.datetime.combine(date, CLOSING_TIME, DEMO_TIMEZONE),
    )


def start_demo_day() -> None:
    """Load the demo at START_TIME on the latest real weekday."""
    restore_real_clock()
    date = timezone.localdate(timezone=DEMO_TIMEZONE)
    while not is_weekday(date):
        date -= dt.timedelta(days=1)
    load_scenario(Scenario.DEMO, dt.datetime.combine(date, START_TIME, DEMO_TIMEZONE))


def resume_demo_day(demo_day: DemoDay) -> None:
    """Continue with the stored data and clock, or start a new day if this one has closed."""
    set_clock_offset(demo_day.clock_offset)
    if timezone.now() >= demo_day.closes_at:
        start_demo_day()
