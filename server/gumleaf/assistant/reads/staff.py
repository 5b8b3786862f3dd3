import datetime as dt
from collections.abc import Iterable, Sequence

from gumleaf.accounts.models import User
from gumleaf.assistant.cards import RosterCard, TeamCard
from gumleaf.assistant.reads.definition import ReadRequest, answer_for_each_centre
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import format_day, format_names, format_subject
from gumleaf.centres.clock import format_local_time, format_time_range, get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count, join_names
from gumleaf.families.matching import split_words
from gumleaf.reports.day.roster import build_roster_reports
from gumleaf.reports.day.schemas import RosterReport, StaffPresence, TeamReport
from gumleaf.reports.day.team import build_team_reports
from gumleaf.staffing.models import StaffActivity
from gumleaf.staffing.schemas import RosterDay, RosterShift, RosterWeek

_WEEK_NAMES = {-1: "last week", 0: "this week", 1: "next week"}


def answer_roster(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        build_roster_reports(request.memberships, _get_requested_date(request)),
        lambda report: RosterCard(report=report),
        _describe_roster,
    )


def answer_team(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        build_team_reports(request.centres, _get_requested_date(request)),
        lambda report: TeamCard(report=report),
        _describe_team,
    )


def _get_requested_date(request: ReadRequest) -> dt.date | None:
    if request.call.date or not request.call.week_offset:
        return request.call.date
    return get_local_date(request.centres[0]) + dt.timedelta(weeks=request.call.week_offset)


def _is_about_week(request: ReadRequest) -> bool:
    if request.call.date or "today" in split_words(request.text):
        return False
    return bool(request.call.week_offset) or Topic.ROSTER in request.topics


def _describe_roster(request: ReadRequest, centre: Centre, report: RosterReport) -> str:
    if _is_about_week(request):
        shifts = _list_filled_shifts(report.week)
        hours = f", {round(report.week.rostered_minutes / 60, 2):g} hours in all" if shifts else ""
        return f"You have {_format_week_shifts(request, shifts)}{hours}."
    day = _get_day(report.week, request.call.date or report.today)
    return f"You're {_describe_rostered_day(centre, day, request.scope.user)}."


def _describe_team(request: ReadRequest, centre: Centre, report: TeamReport) -> str:
    staff_ids = request.call.staff.candidate_ids if request.call.staff else ()
    if named_staff := [user for user in request.scope.staff if str(user.id) in staff_ids]:
        return " ".join(_describe_colleague(request, centre, report, user) for user in named_staff)

    day = _get_day(report.week, report.date)
    if Topic.LEAVE in request.topics:
        days = report.week.days if _is_about_week(request) else [day]
        names = list(dict.fromkeys(leave.staff_name for row in days for leave in row.leave))
        period = _format_week(request) if _is_about_week(request) else format_day(centre, day.date)
        return f"{format_subject(names)} on leave {period}."
    if request.topics & {Topic.OPENING, Topic.CLOSING}:
        return _describe_opening_or_closing(request, centre, day)
    if _is_about_week(request) or Topic.VACANCY in request.topics:
        shifts = _list_filled_shifts(report.week)
        vacant_count = sum(len(row.shifts) for row in report.week.days) - len(shifts)
        vacancies = f", and {vacant_count} more to fill" if vacant_count else ""
        return f"The roster has {_format_week_shifts(request, shifts)}{vacancies}."
    if report.date != report.today:
        staff_count = len({shift.staff_id for shift in day.filled_shifts})
        return f"{_format_staff_count(staff_count)} rostered {format_day(centre, day.date)}."
    return _describe_team_now(request, report)


def _describe_opening_or_closing(request: ReadRequest, centre: Centre, day: RosterDay) -> str:
    shifts = day.filled_shifts
    if not shifts:
        return f"Nobody is rostered {format_day(centre, day.date)}."
    if Topic.OPENING in request.topics:
        duty, instant = "opening from", min(shift.starts_at for shift in shifts)
    else:
        duty, instant = "closing at", max(shift.ends_at for shift in shifts)
    names = _list_staff_names(row for row in shifts if instant in (row.starts_at, row.ends_at))
    time = format_local_time(centre, instant)
    return f"{format_subject(names)} {duty} {time} {format_day(centre, day.date)}."


def _describe_team_now(request: ReadRequest, report: TeamReport) -> str:
    lateness_clauses = _list_lateness_clauses(report)
    if Topic.LATE in request.topics:
        return f"{', and '.join(lateness_clauses) or 'Nobody is late'}."
    if Topic.BREAK in request.topics:
        on_break = [row for row in report.signed_in if row.activity == StaffActivity.ON_BREAK]
        return f"{format_subject([row.staff_name for row in on_break])} on a break."
    if request.room:
        names = [
            row.staff_name
            for row in report.signed_in
            if row.activity == StaffActivity.IN_ROOM and row.room_name == request.room.name
        ]
        return f"{format_subject(names)} working{request.room_phrase}."
    signed_in_clause = f"{_format_staff_count(len(report.signed_in))} signed in"
    return f"{', and '.join([signed_in_clause, *lateness_clauses])}."


def _list_lateness_clauses(report: TeamReport) -> list[str]:
    now = report.generated_at
    clauses = []
    if names := _list_staff_names(shift for shift in report.late_shifts if shift.ends_at >= now):
        clauses.append(f"{format_subject(names)} late")
    if names := _list_staff_names(shift for shift in report.late_shifts if shift.ends_at < now):
        clauses.append(f"{format_names(names)} missed a shift")
    return clauses


def _list_staff_names(shifts: Iterable[RosterShift]) -> list[str]:
    return list(dict.fromkeys(shift.staff_name for shift in shifts if shift.staff_name))


def _describe_colleague(
    request: ReadRequest, centre: Centre, report: TeamReport, user: User
) -> str:
    if _is_about_week(request):
        shifts = [shift for shift in _list_filled_shifts(report.week) if shift.staff_id == user.id]
        return f"{user} has {_format_week_shifts(request, shifts)}."
    rostered_day = _describe_rostered_day(centre, _get_day(report.week, report.date), user)
    if report.date != report.today:
        return f"{user} is {rostered_day}."
    if presence := next((row for row in report.signed_in if row.staff_id == user.id), None):
        return f"{user} {_describe_presence(centre, presence)}, and is {rostered_day}."
    if departure := next((row for row in report.signed_out if row.staff_id == user.id), None):
        return f"{user} signed out at {format_local_time(centre, departure.signed_out_at)}."
    return f"{user} hasn't signed in, and is {rostered_day}."


def _describe_presence(centre: Centre, presence: StaffPresence) -> str:
    location = {
        StaffActivity.IN_ROOM: f"in {presence.room_name}",
        StaffActivity.ON_BREAK: "on a break",
        StaffActivity.NON_CONTACT: "on non-contact time",
    }[presence.activity]
    return f"has been {location} since {format_local_time(centre, presence.activity_started_at)}"


def _describe_rostered_day(centre: Centre, day: RosterDay, user: User) -> str:
    """Return a phrase such as "on leave today" or "not rostered tomorrow"."""
    shifts = join_names(
        f"{format_time_range(centre, shift.starts_at, shift.ends_at)} "
        + (f"in {shift.room_name}" if shift.room_name else "on non-contact time")
        for shift in day.filled_shifts
        if shift.staff_id == user.id
    )
    if any(leave.staff_id == user.id for leave in day.leave):
        status = "on leave"
    else:
        status = f"rostered {shifts}" if shifts else "not rostered"
    return f"{status} {format_day(centre, day.date)}"


def _get_day(week: RosterWeek, date: dt.date) -> RosterDay:
    return week.days[date.weekday()]


def _list_filled_shifts(week: RosterWeek) -> list[RosterShift]:
    return [shift for day in week.days for shift in day.filled_shifts]


def _format_week(request: ReadRequest) -> str:
    return _WEEK_NAMES.get(request.call.week_offset, "that week")


def _format_week_shifts(request: ReadRequest, shifts: Sequence[RosterShift]) -> str:
    return (
        f"{format_count(len(shifts), 'shift') if shifts else 'no shifts'} {_format_week(request)}"
    )


def _format_staff_count(count: int) -> str:
    return format_count(count, "staff member is", "staff are") if count else "No staff are"
