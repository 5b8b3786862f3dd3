from dataclasses import replace

from gumleaf.assistant.cards import BreakCoverageCard, RatioCard
from gumleaf.assistant.reads.briefing import answer_briefing
from gumleaf.assistant.reads.definition import ReadRequest, answer_for_each_centre
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import format_names
from gumleaf.centres.clock import format_local_time
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count, join_names
from gumleaf.ratios.break_coverage import build_break_coverage_reports
from gumleaf.ratios.schemas import Ratio, RatioReport, RatioStatus
from gumleaf.ratios.selectors import build_ratio_reports, restrict_to_room


def answer_ratios(request: ReadRequest) -> Reply:
    if request.call.date:
        # Another day has no live ratios, only the briefing's forecast.
        return answer_briefing(replace(request, topics=frozenset({Topic.FORECAST})))
    reports = build_ratio_reports(request.centres)
    if request.room:
        reports = [restrict_to_room(report, request.room.id) for report in reports]
    return answer_for_each_centre(
        request, reports, lambda report: RatioCard(type="ratios", report=report), _describe_ratios
    )


def answer_responsible_person(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        build_ratio_reports(request.centres),
        lambda report: RatioCard(type="responsiblePerson", report=report),
        _describe_responsible_person,
    )


def answer_break_coverage(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        build_break_coverage_reports(request.memberships),
        lambda report: BreakCoverageCard(report=report),
        lambda _request, _centre, report: report.answer.title,
    )


def _describe_ratios(request: ReadRequest, centre: Centre, report: RatioReport) -> str:
    if request.room:
        return _describe_room(request.room.name, report.rooms[0].ratio)
    shortfalls = [
        f"{entry.room.name} is {_format_shortfall(entry.ratio)}"
        for entry in report.rooms
        if entry.ratio.status == RatioStatus.BREACH
    ]
    if shortfalls:
        return f"{join_names(shortfalls)}."
    if report.service.status not in (RatioStatus.OK, RatioStatus.AT_LIMIT):
        return _describe_room("The service", report.service)
    at_limit = [row.room.name for row in report.rooms if row.ratio.status == RatioStatus.AT_LIMIT]
    limit_clause = f", with {format_names(at_limit)} at the limit" if at_limit else ""
    return f"Every room is within ratio{limit_clause}."


def _describe_room(name: str, ratio: Ratio) -> str:
    children = format_count(ratio.child_count, "child", "children")
    counts = f"{children} and {format_count(ratio.educator_count, 'educator')}"
    return {
        RatioStatus.BREACH: f"{name} is {_format_shortfall(ratio)}, with {counts}.",
        RatioStatus.MISSING_RULE: f"{name} can't be checked, because a ratio rule is missing.",
        RatioStatus.AT_LIMIT: f"{name} is at its limit, with {counts}.",
        RatioStatus.OK: f"{name} is within ratio, with {counts}.",
        RatioStatus.NO_CHILDREN: f"{name} has no children right now.",
    }[ratio.status]


def _format_shortfall(ratio: Ratio) -> str:
    return f"{format_count(ratio.missing_count, 'educator')} short"


def _describe_responsible_person(request: ReadRequest, centre: Centre, report: RatioReport) -> str:
    person = report.responsible_person
    if person is None:
        return "Nobody is the Responsible Person right now."
    subject = "You have" if person.id == request.scope.user.id else f"{person.name} has"
    return f"{subject} been the Responsible Person since {format_local_time(centre, person.since)}."
