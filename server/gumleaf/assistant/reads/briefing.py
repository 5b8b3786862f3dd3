from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.assistant.cards import BriefingCard, SummaryCard
from gumleaf.assistant.reads.definition import ReadRequest, answer_for_each_centre
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import format_day, format_names, format_subject
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count, join_names
from gumleaf.reports.day.briefing import build_briefing_reports
from gumleaf.reports.day.schemas import BriefingReport, FlagKind, SummaryReport
from gumleaf.reports.day.summary import build_summary_reports

MAX_NAMED_CERTIFICATE_COUNT = 2


def answer_briefing(request: ReadRequest) -> Reply:
    reply = answer_for_each_centre(
        request,
        build_briefing_reports(request.memberships, request.call.date),
        lambda report: BriefingCard(report=report),
        _describe_briefing,
    )
    reply.required_grants |= {
        format_grant(membership, Permission.FULL_BRIEFING)
        for membership in request.memberships
        if has_permission(membership, Permission.FULL_BRIEFING)
    }
    return reply


def answer_room_summary(request: ReadRequest) -> Reply:
    room_id = request.room.id if request.room else None
    return answer_for_each_centre(
        request,
        build_summary_reports(request.centres, request.call.date, room_id),
        lambda report: SummaryCard(report=report),
        _describe_summary,
    )


def _describe_briefing(request: ReadRequest, centre: Centre, report: BriefingReport) -> str:
    if Topic.CERTIFICATE in request.topics:
        return _describe_certificates(report)
    day = format_day(centre, report.date)
    room_names = join_names(forecast.room.name for forecast in report.rooms)
    if not (report.is_whole_centre or room_names):
        return f"You aren't rostered in a room {day}, so your briefing has no bookings."
    scope_phrase = day if report.is_whole_centre else f"in {room_names} {day}"

    if Topic.VACANCY in request.topics:
        vacant_count = _count_flags(report, FlagKind.VACANT_SHIFT)
        shifts = format_count(vacant_count, "shift is", "shifts are")
        return f"{shifts if vacant_count else 'No shift is'} vacant {scope_phrase}."
    if Topic.FORECAST in request.topics:
        return _describe_forecast(report, day, scope_phrase)
    singular, plural = ("was", "were") if report.date < report.today else ("is", "are")
    verb = singular if report.booked_count == 1 else plural
    bookings = f"{_format_child_count(report.booked_count)} {verb} booked {scope_phrase}"
    if Topic.BOOKING in request.topics:
        return f"{bookings}."
    flags = format_count(len(report.flags), "thing needs", "things need")
    return f"{bookings}, and {flags if report.flags else 'nothing needs'} action."


def _describe_forecast(report: BriefingReport, day: str, scope_phrase: str) -> str:
    shortfalls = [
        f"{forecast.room.name} from {short_hours[0]:02}:00"
        for forecast in report.rooms
        if (short_hours := [hour.hour for hour in forecast.hours if hour.missing_count])
    ]
    if shortfalls:
        return f"The forecast {day} is short of educators in {format_names(shortfalls)}."
    if _count_flags(report, FlagKind.MISSING_RULE):
        return "The forecast can't be checked, because a ratio rule is missing."
    return f"The forecast is within ratio for every hour {scope_phrase}."


def _describe_certificates(report: BriefingReport) -> str:
    kinds = (FlagKind.EXPIRED_CERTIFICATE, FlagKind.EXPIRING_CERTIFICATE)
    # A certificate flag's text is the holder's name.
    clauses = [f"{flag.text}'s {flag.title}" for flag in report.flags if flag.kind in kinds]
    if len(clauses) > MAX_NAMED_CERTIFICATE_COUNT:
        return f"{len(clauses)} certificates have expired or expire soon."
    if clauses:
        return f"{', and '.join(clauses)}."
    subject = "No staff certificate" if report.is_whole_centre else "None of your certificates"
    return f"{subject} has expired or expires soon."


def _count_flags(report: BriefingReport, kind: FlagKind) -> int:
    return sum(flag.kind == kind for flag in report.flags)


def _describe_summary(request: ReadRequest, centre: Centre, report: SummaryReport) -> str:
    children = [child for room in report.rooms for child in room.children]
    subject = _format_child_count(len(children))
    attendance = f"{subject}{request.room_phrase} attended {format_day(centre, report.date)}"
    if names := [child.name for child in children if child.is_sign_out_missing]:
        return f"{attendance}, and {format_subject(names, 'has', 'have')} no sign-out."
    return f"{attendance}."


def _format_child_count(count: int) -> str:
    return format_count(count, "child", "children") if count else "No children"
