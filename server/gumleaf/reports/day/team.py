"""Team: every staff member's state today, and the full weekly roster."""

import datetime as dt
from collections.abc import Sequence

from django.utils import timezone

from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import CentreReference
from gumleaf.ratios.selectors import get_responsible_persons
from gumleaf.reports.day.presence import (
    describe_presence,
    get_forgotten_staff_sign_outs,
    get_staff_intervals,
)
from gumleaf.reports.day.schemas import StaffDeparture, StaffPresence, TeamReport
from gumleaf.staffing.models import StaffInterval
from gumleaf.staffing.roster import get_current_days_and_weeks
from gumleaf.staffing.schemas import RosterShift


def build_team_reports(centres: Sequence[Centre], date: dt.date | None = None) -> list[TeamReport]:
    """Return one report for each centre, with the week that holds date."""
    now = timezone.now()
    days, weeks = get_current_days_and_weeks(centres, date)
    intervals_by_centre = get_staff_intervals(centres)
    responsible_persons = get_responsible_persons(centres)
    forgotten_sign_outs = get_forgotten_staff_sign_outs(centres)

    reports = []
    for centre in centres:
        day, intervals = days[centre.id], intervals_by_centre[centre.id]
        unattended = [shift for shift in day.filled_shifts if not _is_attended(shift, intervals)]
        reports.append(
            TeamReport(
                centre=CentreReference.from_centre(centre),
                generated_at=now,
                today=day.date,
                date=date or day.date,
                signed_in=_list_presences(intervals),
                signed_out=_list_departures(intervals),
                late_shifts=[shift for shift in unattended if shift.starts_at < now],
                upcoming_shifts=[shift for shift in unattended if shift.starts_at >= now],
                on_leave=day.leave,
                responsible_person=responsible_persons.get(centre.id),
                forgotten_sign_outs=forgotten_sign_outs[centre.id],
                week=weeks[centre.id],
            )
        )
    return reports


def _is_attended(shift: RosterShift, intervals: Sequence[StaffInterval]) -> bool:
    """Return whether the assignee is on site now, or has been since the shift started."""
    return any(
        interval.ended_at is None or interval.ended_at > shift.starts_at
        for interval in intervals
        if interval.user_id == shift.staff_id
    )


def _list_presences(intervals: Sequence[StaffInterval]) -> list[StaffPresence]:
    presences = [describe_presence(interval) for interval in intervals if not interval.ended_at]
    return sorted(presences, key=lambda presence: (presence.signed_in_at, presence.staff_name))


def _list_departures(intervals: Sequence[StaffInterval]) -> list[StaffDeparture]:
    latest_by_user = {interval.user_id: interval for interval in intervals}
    return [
        StaffDeparture(
            staff_id=interval.user_id,
            staff_name=interval.user.display_name,
            signed_in_at=interval.attendance.sign_in_at,
            signed_out_at=interval.ended_at,
        )
        for interval in latest_by_user.values()
        if interval.ended_at
    ]
