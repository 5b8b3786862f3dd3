"""Who is signed in today, and who was never signed out on an earlier day."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q

from gumleaf.attendance.models import Attendance, AttendanceInterval
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.collections import group_by
from gumleaf.reports.day.schemas import StaffPresence
from gumleaf.staffing.models import StaffActivity, StaffAttendance, StaffInterval
from gumleaf.staffing.schemas import ForgottenSignOut
from gumleaf.staffing.selectors import select_staff_intervals

# Long enough to span a centre's summer closure.
SIGN_OUT_LOOKBACK = dt.timedelta(days=30)


def get_staff_intervals(centres: Sequence[Centre]) -> defaultdict[UUID, list[StaffInterval]]:
    """Map centre id to today's intervals in time order."""
    return group_by(select_staff_intervals(centres), lambda interval: interval.centre_id)


def describe_presence(open_interval: StaffInterval) -> StaffPresence:
    return StaffPresence(
        staff_id=open_interval.user_id,
        staff_name=open_interval.user.display_name,
        activity=StaffActivity(open_interval.activity),
        room_name=open_interval.room.name if open_interval.room else None,
        signed_in_at=open_interval.attendance.sign_in_at,
        activity_started_at=open_interval.started_at,
    )


def get_forgotten_staff_sign_outs(
    centres: Sequence[Centre],
) -> defaultdict[UUID, list[ForgottenSignOut]]:
    """Map centre id to its forgotten sign-outs, earliest first."""
    attendances = StaffAttendance.objects.filter(_build_lookback_filter(centres), sign_out_at=None)
    sign_outs: defaultdict[UUID, list[ForgottenSignOut]] = defaultdict(list)
    for attendance in attendances.select_related("user"):
        sign_outs[attendance.centre_id].append(
            ForgottenSignOut(
                staff_id=attendance.user_id,
                staff_name=attendance.user.display_name,
                date=attendance.date,
                signed_in_at=attendance.sign_in_at,
            )
        )
    return sign_outs


def get_unclosed_child_arrivals(
    centres: Sequence[Centre],
) -> defaultdict[UUID, list[AttendanceInterval]]:
    """Map room id to the first interval of each earlier attendance that has no sign-out."""
    attendances = Attendance.objects.filter(_build_lookback_filter(centres), sign_out_at=None)
    arrivals = (
        AttendanceInterval.objects.filter(attendance__in=attendances)
        .select_related("child")
        .order_by("date", "child_id", "started_at", "ended_at")
        .distinct("date", "child_id")
    )
    return group_by(arrivals, lambda arrival: arrival.room_id)


def _build_lookback_filter(centres: Sequence[Centre]) -> Q:
    condition = Q(pk__in=[])
    for today, day_centres in group_by(centres, get_local_date).items():
        condition |= Q(centre__in=day_centres, date__gte=today - SIGN_OUT_LOOKBACK, date__lt=today)
    return condition
