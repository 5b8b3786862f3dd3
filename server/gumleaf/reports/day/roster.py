"""My day: the user's own attendance and weekly roster."""

import datetime as dt
from collections.abc import Sequence

from gumleaf.accounts.models import CentreMembership
from gumleaf.common.schemas import Note
from gumleaf.ratios.break_coverage import OFF_FLOOR_CODE, evaluate_break_coverage
from gumleaf.ratios.schemas import RatioReport
from gumleaf.ratios.selectors import build_ratio_reports
from gumleaf.reports.day.presence import (
    describe_presence,
    get_forgotten_staff_sign_outs,
    get_staff_intervals,
)
from gumleaf.reports.day.schemas import RosterReport
from gumleaf.staffing.models import StaffActivity, StaffInterval
from gumleaf.staffing.roster import (
    get_current_days_and_weeks,
    get_user_room_ids,
    select_current_shift,
)


def build_roster_reports(
    memberships: Sequence[CentreMembership], date: dt.date | None = None
) -> list[RosterReport]:
    """Return one report for each of one user's memberships, with the week that holds date."""
    user_id = memberships[0].user_id
    centres = [membership.centre for membership in memberships]
    days, weeks = get_current_days_and_weeks(centres, date, user_ids=[user_id])
    room_ids = get_user_room_ids(memberships)
    intervals = get_staff_intervals(centres)
    forgotten_sign_outs = get_forgotten_staff_sign_outs(centres)

    reports = []
    for membership, ratios in zip(memberships, build_ratio_reports(centres), strict=True):
        centre_id = membership.centre_id
        own_intervals = [row for row in intervals[centre_id] if row.user_id == user_id]
        latest = own_intervals[-1] if own_intervals else None
        rooms = (entry.room for entry in ratios.rooms if entry.room.id == room_ids[centre_id])
        reports.append(
            RosterReport(
                centre=ratios.centre,
                generated_at=ratios.generated_at,
                today=days[centre_id].date,
                presence=describe_presence(latest) if latest and not latest.ended_at else None,
                current_room=next(rooms, None),
                current_shift=select_current_shift(days[centre_id], user_id),
                current_leave=next(iter(days[centre_id].leave), None),
                break_minutes=_sum_break_minutes(own_intervals),
                signed_out_at=latest.ended_at if latest else None,
                break_answer=_find_break_answer(membership, ratios, intervals[centre_id]),
                responsible_person=ratios.responsible_person,
                forgotten_sign_outs=[
                    entry for entry in forgotten_sign_outs[centre_id] if entry.staff_id == user_id
                ],
                week=weeks[centre_id],
            )
        )
    return reports


def _sum_break_minutes(intervals: Sequence[StaffInterval]) -> int | None:
    durations = [
        interval.ended_at - interval.started_at
        for interval in intervals
        if interval.activity == StaffActivity.ON_BREAK and interval.ended_at
    ]
    return sum(durations, dt.timedelta()) // dt.timedelta(minutes=1) if durations else None


def _find_break_answer(
    membership: CentreMembership, ratios: RatioReport, intervals: Sequence[StaffInterval]
) -> Note | None:
    open_intervals = [interval for interval in intervals if interval.ended_at is None]
    answer = evaluate_break_coverage(membership, ratios, open_intervals).answer
    return None if answer.code == OFF_FLOOR_CODE else answer
