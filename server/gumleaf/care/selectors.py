import datetime as dt
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.utils.functional import cached_property

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.models import CareEvent
from gumleaf.care.sequence import CareReplay, replay_care_events
from gumleaf.common.collections import group_by
from gumleaf.families.models import Child


@dataclass(frozen=True)
class CareDay:
    """One child's care events and attendance intervals on one date, each in time order."""

    events: list[CareEvent]
    intervals: list[AttendanceInterval]

    @cached_property
    def replay(self) -> CareReplay:
        return replay_care_events(self.events, self.intervals)


def load_care_days(child_ids: Collection[UUID], date: dt.date) -> dict[UUID, CareDay]:
    events = CareEvent.objects.filter(child__in=child_ids, date=date)
    intervals = AttendanceInterval.objects.filter(child__in=child_ids, date=date)
    events_by_child = group_by(events, lambda event: event.child_id)
    intervals_by_child = group_by(intervals, lambda interval: interval.child_id)
    return {
        child_id: CareDay(events_by_child[child_id], intervals_by_child[child_id])
        for child_id in child_ids
    }


def load_care_day(child: Child, date: dt.date) -> CareDay:
    return load_care_days([child.id], date)[child.id]
