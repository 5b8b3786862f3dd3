"""Derives one child's presence, latest care and due tasks from the day's records."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.utils.functional import cached_property

from gumleaf.care.models import CareEvent, CareEventType, MealType
from gumleaf.care.selectors import CareDay
from gumleaf.care.sequence import Sleep
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.families.models import Child, HealthAlert
from gumleaf.families.schemas import HealthAlertSummary
from gumleaf.reports.floor.schemas import CareTask, ChildStatus, Feed, Presence


def get_task_interval(centre: Centre, task: CareTask) -> dt.timedelta:
    minutes = {
        CareTask.SLEEP_CHECK: centre.sleep_check_interval_minutes,
        CareTask.NAPPY: centre.nappy_interval_minutes,
        CareTask.SUNSCREEN: centre.sunscreen_interval_minutes,
    }
    return dt.timedelta(minutes=minutes[task])


@dataclass(frozen=True, kw_only=True)
class ChildDay:
    centre: Centre
    # Has only the fields that load_child_days selects. Reading another costs a query.
    child: Child
    date: dt.date
    now: dt.datetime
    # Holds only the latest event of each type, which is all that a status depends on.
    care: CareDay
    booked_room_id: UUID | None
    is_absent: bool
    wears_nappies: bool
    health_alerts: Sequence[HealthAlert]
    has_collection_restriction: bool

    @property
    def room_id(self) -> UUID:
        if self.care.intervals:
            return self.care.intervals[-1].room_id
        return self.booked_room_id or self.child.room_id

    @property
    def presence(self) -> Presence:
        if self.care.intervals:
            return Presence.GONE if self.care.intervals[-1].ended_at else Presence.HERE
        if self.is_absent:
            return Presence.ABSENT
        return Presence.EXPECTED if self.booked_room_id else Presence.NOT_BOOKED

    @cached_property
    def is_here_now(self) -> bool:
        return self.presence == Presence.HERE and self.date == get_local_date(self.centre, self.now)

    @cached_property
    def open_sleep(self) -> Sleep | None:
        return self.care.replay.find_sleep(self.now) if self.is_here_now else None

    @cached_property
    def last_done_times(self) -> dict[CareTask, dt.datetime]:
        """Return the time from which each applicable task's interval runs.

        A sleeping child is due only sleep checks. Sunscreen is due only as a reapplication,
        because the first application depends on the weather.
        """
        if not self.is_here_now:
            return {}
        if self.open_sleep:
            return {CareTask.SLEEP_CHECK: self.open_sleep.last_checked_at}
        times = {}
        if self.wears_nappies:
            change = self.find_last_event(CareEventType.NAPPY, CareEventType.TOILET)
            times[CareTask.NAPPY] = (
                change.occurred_at if change else self.care.intervals[0].started_at
            )
        if sunscreen := self.find_last_event(CareEventType.SUNSCREEN):
            times[CareTask.SUNSCREEN] = sunscreen.occurred_at
        return times

    @cached_property
    def due_tasks(self) -> list[CareTask]:
        return [
            task
            for task, last_done_at in self.last_done_times.items()
            if last_done_at + get_task_interval(self.centre, task) <= self.now
        ]

    def find_last_event(self, *event_types: CareEventType) -> CareEvent | None:
        return next(
            (event for event in reversed(self.care.events) if event.type in event_types), None
        )


def describe_child_day(day: ChildDay) -> ChildStatus:
    intervals = day.care.intervals
    wake_up = day.find_last_event(CareEventType.SLEEP_END)
    nappy = day.find_last_event(CareEventType.NAPPY)
    feed = day.find_last_event(CareEventType.MEAL, CareEventType.BOTTLE)
    return ChildStatus(
        id=day.child.id,
        name=day.child.full_name,
        first_name=day.child.first_name,
        age_months=day.child.get_age_months(day.date),
        presence=day.presence,
        signed_in_at=intervals[0].started_at if intervals else None,
        signed_out_at=intervals[-1].ended_at if intervals else None,
        asleep_since=day.open_sleep.started_at if day.open_sleep else None,
        last_woke_at=wake_up.occurred_at if wake_up else None,
        last_nappy_at=nappy.occurred_at if nappy else None,
        last_feed=_describe_feed(feed) if feed else None,
        due_tasks=day.due_tasks,
        health_alerts=[HealthAlertSummary.from_alert(alert) for alert in day.health_alerts],
        has_collection_restriction=day.has_collection_restriction,
    )


def _describe_feed(event: CareEvent) -> Feed:
    return Feed(
        occurred_at=event.occurred_at,
        amount_ml=event.amount_ml,
        meal_type=MealType(event.meal_type) if event.meal_type else None,
    )
