import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef

from gumleaf.attendance.models import (
    Attendance,
    AttendanceEvent,
    AttendanceEventType,
    AttendanceInterval,
    Booking,
)
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.families.models import Child


def find_booking(child: Child, date: dt.date) -> Booking | None:
    return Booking.objects.select_related("room").filter(child=child, date=date).first()


def list_child_intervals(child: Child, date: dt.date) -> list[AttendanceInterval]:
    return list(AttendanceInterval.objects.filter(child=child, date=date))


def list_open_intervals(centres: Sequence[Centre]) -> list[AttendanceInterval]:
    """Return one interval, with its child, for each child who is present now."""
    return list(
        AttendanceInterval.objects.filter(build_day_filter(centres), ended_at=None)
        .select_related("child")
        .order_by("child__first_name", "child__last_name")
    )


def get_absent_child_ids(centres: Sequence[Centre], date: dt.date | None = None) -> set[UUID]:
    """Return the children marked absent on date (default: today) who did not then attend."""
    attendance = Attendance.objects.filter(child=OuterRef("child"), date=OuterRef("date"))
    absences = AttendanceEvent.objects.filter(
        build_day_filter(centres, date), ~Exists(attendance), type=AttendanceEventType.ABSENCE
    )
    return set(absences.values_list("child_id", flat=True))
