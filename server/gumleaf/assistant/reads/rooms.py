from collections.abc import Callable
from dataclasses import replace

from gumleaf.assistant.cards import RoomStatusCard
from gumleaf.assistant.reads.briefing import answer_briefing
from gumleaf.assistant.reads.definition import ReadRequest, answer_for_each_centre
from gumleaf.assistant.reads.topics import Topic
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.wording import NO_HEALTH_DATA_TEXT, format_subject, get_short_names
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count
from gumleaf.reports.floor.schemas import CareTask, ChildStatus, Presence, RoomStatusReport
from gumleaf.reports.floor.selectors import build_room_status_reports

_TASKS_BY_TOPIC = {
    Topic.NAPPY: CareTask.NAPPY,
    Topic.SUNSCREEN: CareTask.SUNSCREEN,
    Topic.SLEEP_CHECK: CareTask.SLEEP_CHECK,
}
_TASK_NOUNS = {
    CareTask.SLEEP_CHECK: "a sleep check",
    CareTask.NAPPY: "a nappy change",
    CareTask.SUNSCREEN: "more sunscreen",
}


def answer_attendance(request: ReadRequest) -> Reply:
    if request.call.date:
        # Room status is live, so another day is answered with its bookings.
        return answer_briefing(replace(request, topics=frozenset({Topic.BOOKING})))
    return answer_for_each_centre(
        request,
        _build_reports(request),
        lambda report: RoomStatusCard(type="attendance", report=report),
        _describe_attendance,
    )


def answer_due_care(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        _build_reports(request),
        lambda report: RoomStatusCard(type="dueCare", report=report),
        _describe_due_care,
    )


def answer_health_alerts(request: ReadRequest) -> Reply:
    return answer_for_each_centre(
        request,
        _build_reports(request),
        lambda report: RoomStatusCard(type="healthAlerts", report=report),
        _describe_health_alerts,
    )


def _build_reports(request: ReadRequest) -> list[RoomStatusReport]:
    return build_room_status_reports(request.centres, request.room.id if request.room else None)


def _list_names(report: RoomStatusReport, is_match: Callable[[ChildStatus], object]) -> list[str]:
    children = [child for room in report.rooms for child in room.children]
    short_names = get_short_names((child.first_name, child.name) for child in children)
    return [short_names[child.name] for child in children if is_match(child)]


def _describe_attendance(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    def list_names(presence: Presence) -> list[str]:
        return _list_names(report, lambda child: child.presence == presence)

    expected_names = list_names(Presence.EXPECTED)
    if Topic.ABSENCE in request.topics:
        return f"{format_subject(list_names(Presence.ABSENT))} absent{request.room_phrase} today."
    if Topic.ARRIVAL in request.topics:
        return f"{format_subject(expected_names)} still to arrive{request.room_phrase}."

    here_count = len(list_names(Presence.HERE))
    children = format_count(here_count, "child is", "children are") if here_count else "No child is"
    here_clause = f"{children}{request.room_phrase or ' here'} now"
    if Topic.DEPARTURE in request.topics:
        return (
            f"{format_subject(list_names(Presence.GONE), 'has', 'have')} gone home. {here_clause}."
        )
    expected_clause = f", with {len(expected_names)} still to arrive" if expected_names else ""
    return f"{here_clause}{expected_clause}."


def _describe_due_care(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    def describe_task(task: CareTask) -> str:
        names = _list_names(report, lambda child: task in child.due_tasks)
        return f"{format_subject(names)} due {_TASK_NOUNS[task]}"

    asked_tasks = [task for topic, task in _TASKS_BY_TOPIC.items() if topic in request.topics]
    if asked_tasks:
        return f"{describe_task(asked_tasks[0])}{request.room_phrase}."
    if Topic.SLEEP in request.topics:
        sleepers = _list_names(report, lambda child: child.asleep_since)
        return f"{format_subject(sleepers)} asleep{request.room_phrase}."
    if request.topics & {Topic.BOTTLE, Topic.MEAL}:
        return (
            "Feeds have no set interval, so none shows as due. Room lists each child's last feed."
        )
    due_tasks = {due.task for room in report.rooms for due in room.due_tasks}
    sentences = [f"{describe_task(task)}." for task in CareTask if task in due_tasks]
    return " ".join(sentences) or f"Nothing is due{request.room_phrase} right now."


def _describe_health_alerts(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    if not report.has_health_data:
        return NO_HEALTH_DATA_TEXT
    names = _list_names(report, lambda child: child.health_alerts)
    if not names:
        return f"No allergies, dietary needs or medical plans are on record{request.room_phrase}."
    subject = format_subject(names, "has a health alert", "have health alerts")
    return f"{subject}{request.room_phrase}."
