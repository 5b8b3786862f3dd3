import datetime as dt
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef

from gumleaf.attendance.models import (
    Attendance,
    AttendanceEvent,
    AttendanceEventType,
    AttendanceInterval,
    Booking,
)
from gumleaf.attendance.sequence import derive_intervals, exclude_absences
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.common.collections import group_by
from gumleaf.families.models import Child


@dataclass(kw_only=True)
class AttendanceDay:
    """One child's stored attendance on one date. A service that changes it updates this too."""

    # In time order.
    events: list[AttendanceEvent]
    attendance_id: UUID | None

    @property
    def intervals(self) -> list[AttendanceInterval]:
        return derive_intervals(exclude_absences(self.events))


def load_attendance_days(child_ids: Collection[UUID], date: dt.date) -> dict[UUID, AttendanceDay]:
    events = AttendanceEvent.objects.filter(child__in=child_ids, date=date)
    attendances = Attendance.objects.filter(child__in=child_ids, date=date)
    events_by_child = group_by(events, lambda event: event.child_id)
    attendance_ids = dict(attendances.values_list("child_id", "id"))
    return {
        child_id: AttendanceDay(
            events=events_by_child[child_id], attendance_id=attendance_ids.get(child_id)
        )
        for child_id in child_ids
    }


def load_attendance_day(child: Child, date: dt.date) -> AttendanceDay:
    return load_attendance_days([child.id], date)[child.id]


def find_booking(child: Child, date: dt.date) -> Booking | None:
    return Booking.objects.select_related("room").filter(child=child, date=date).first()


def list_open_intervals(centres: Sequence[Centre]) -> list[AttendanceInterval]:
    """Return one interval for each child who is present now, in order of name."""
    return list(
        AttendanceInterval.objects.filter(build_day_filter(centres), ended_at=None)
        .only("centre_id", "child_id", "room_id")
        .order_by("child__first_name", "child__last_name")
    )


def get_absent_child_ids(centres: Sequence[Centre], date: dt.date | None = None) -> set[UUID]:
    """Return the children marked absent on date (default: today) who did not then attend."""
    attendance = Attendance.objects.filter(child=OuterRef("child"), date=OuterRef("date"))
    absences = AttendanceEvent.objects.filter(
        build_day_filter(centres, date), ~Exists(attendance), type=AttendanceEventType.ABSENCE
    )
    return set(absences.values_list("child_id", flat=True))
