"""Reads shifts and leave. Each result maps a centre id to that centre's roster."""

import datetime as dt
from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.clock import get_day_end, get_day_start, get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.selectors import build_day_filter
from gumleaf.staffing.members import build_active_member_condition
from gumleaf.staffing.models import Leave, StaffInterval, StaffShift
from gumleaf.staffing.schemas import RosterDay, RosterShift, RosterWeek, ShiftCoverage, StaffLeave

# A centre id and a local date.
DayKey = tuple[UUID, dt.date]
LeaveByDay = defaultdict[DayKey, dict[UUID, StaffLeave]]


def get_roster_days(
    centres: Sequence[Centre], date: dt.date | None = None, user_ids: Collection[UUID] | None = None
) -> dict[UUID, RosterDay]:
    """date defaults to each centre's current date, and user_ids to all staff."""
    dates = {centre: [date or get_local_date(centre)] for centre in centres}
    return {centre_id: days[0] for centre_id, days in _load_days(dates, user_ids).items()}


def get_current_days_and_weeks(
    centres: Sequence[Centre], date: dt.date | None = None, user_ids: Collection[UUID] | None = None
) -> tuple[dict[UUID, RosterDay], dict[UUID, RosterWeek]]:
    """Return today's roster, and that of the week that holds date (default: this week)."""
    today = {centre: get_local_date(centre) for centre in centres}
    dates = {centre: _list_week_dates(date or today[centre]) for centre in centres}
    weeks = {key: _build_week(days) for key, days in _load_days(dates, user_ids).items()}
    if date:
        return get_roster_days(centres, user_ids=user_ids), weeks
    return {centre.id: weeks[centre.id].days[today[centre].weekday()] for centre in centres}, weeks


def select_current_shift(day: RosterDay, user_id: UUID) -> RosterShift | None:
    """Return the user's first shift that has not ended, else their last."""
    shifts = [shift for shift in day.filled_shifts if shift.staff_id == user_id]
    last_shift = shifts[-1] if shifts else None
    return next((shift for shift in shifts if shift.ends_at > timezone.now()), last_shift)


def get_user_room_ids(
    memberships: Sequence[CentreMembership], date: dt.date | None = None
) -> dict[UUID, UUID | None]:
    """Return the room that one user is signed in to, else is rostered in, else their default."""
    centres = [membership.centre for membership in memberships]
    user_id = memberships[0].user_id
    intervals = StaffInterval.objects.filter(
        build_day_filter(centres, date), user_id=user_id, ended_at=None
    )
    room_ids: dict[UUID, UUID | None] = dict(intervals.values_list("centre_id", "room_id"))
    if roomless_memberships := [row for row in memberships if not room_ids.get(row.centre_id)]:
        days = get_roster_days(centres, date, [user_id])
        for membership in roomless_memberships:
            shift = select_current_shift(days[membership.centre_id], user_id)
            rostered_room_id = shift.room_id if shift else None
            room_ids[membership.centre_id] = rostered_room_id or membership.default_room_id
    return room_ids


def _list_week_dates(date: dt.date) -> list[dt.date]:
    return [date + dt.timedelta(days=weekday - date.weekday()) for weekday in range(7)]


def _build_week(days: list[RosterDay]) -> RosterWeek:
    durations = [shift.ends_at - shift.starts_at for day in days for shift in day.filled_shifts]
    return RosterWeek(
        starts_on=days[0].date,
        ends_on=days[-1].date,
        days=days,
        rostered_minutes=sum(durations, dt.timedelta()) // dt.timedelta(minutes=1),
    )


def _load_days(
    dates_by_centre: Mapping[Centre, list[dt.date]], user_ids: Collection[UUID] | None
) -> dict[UUID, list[RosterDay]]:
    user_filter = Q() if user_ids is None else Q(user_id__in=user_ids)
    leave = _load_leave(dates_by_centre, user_filter)
    shifts = _load_shifts(dates_by_centre, user_filter, leave)
    return {
        centre.id: [
            RosterDay(
                date=date,
                shifts=shifts[centre.id, date],
                leave=list(leave[centre.id, date].values()),
            )
            for date in dates
        ]
        for centre, dates in dates_by_centre.items()
    }


def _load_leave(dates_by_centre: Mapping[Centre, list[dt.date]], user_filter: Q) -> LeaveByDay:
    all_dates = {date for dates in dates_by_centre.values() for date in dates}
    rows = Leave.objects.filter(
        user_filter,
        build_active_member_condition(list(dates_by_centre)),
        centre__in=list(dates_by_centre),
        starts_on__lte=max(all_dates),
        ends_on__gte=min(all_dates),
    ).annotate(staff_name=F("user__display_name"))
    leave: LeaveByDay = defaultdict(dict)
    for row in rows:
        entry = StaffLeave(
            staff_id=row.user_id, staff_name=row.staff_name, type=row.type, ends_on=row.ends_on
        )
        for date in all_dates:
            if row.starts_on <= date <= row.ends_on:
                leave[row.centre_id, date][row.user_id] = entry
    return leave


def _load_shifts(
    dates_by_centre: Mapping[Centre, list[dt.date]], user_filter: Q, leave: LeaveByDay
) -> defaultdict[DayKey, list[RosterShift]]:
    centres = {centre.id: centre for centre in dates_by_centre}
    start = min(get_day_start(centre, dates[0]) for centre, dates in dates_by_centre.items())
    end = max(get_day_end(centre, dates[-1]) for centre, dates in dates_by_centre.items())
    rows = (
        StaffShift.objects.filter(
            user_filter, centre_id__in=list(centres), starts_at__gte=start, starts_at__lt=end
        )
        .annotate(
            room_name=F("room__name"),
            staff_name=F("user__display_name"),
            is_member=build_active_member_condition(list(dates_by_centre)),
        )
        .order_by("starts_at", "ends_at", "staff_name")
    )
    shifts: defaultdict[DayKey, list[RosterShift]] = defaultdict(list)
    for row in rows:
        day_key = row.centre_id, get_local_date(centres[row.centre_id], row.starts_at)
        shifts[day_key].append(
            RosterShift(
                id=row.id,
                starts_at=row.starts_at,
                ends_at=row.ends_at,
                room_id=row.room_id,
                room_name=row.room_name,
                staff_id=row.user_id if row.is_member else None,
                staff_name=row.staff_name if row.is_member else None,
                coverage=_get_coverage(row.is_member, row.user_id in leave[day_key]),
            )
        )
    return shifts


def _get_coverage(is_member: bool, is_on_leave: bool) -> ShiftCoverage:
    if not is_member:
        return ShiftCoverage.VACANT
    return ShiftCoverage.ON_LEAVE if is_on_leave else ShiftCoverage.FILLED
