import datetime as dt
from collections.abc import Callable
from dataclasses import replace

from gumleaf.accounts.permissions import Permission, has_permission
from gumleaf.assistant.cards import RoomStatusCard
from gumleaf.assistant.opening_hours import is_near_closing
from gumleaf.assistant.reads.briefing import answer_briefing, answer_room_summary
from gumleaf.assistant.reads.definition import ReadRequest, answer_for_each_centre
from gumleaf.assistant.reply import Reply, format_grant
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import (
    MAX_NAME_COUNT,
    NO_HEALTH_DATA_TEXT,
    format_names,
    format_subject,
    get_short_names,
)
from gumleaf.centres.clock import format_local_time, get_local_date
from gumleaf.centres.models import AgeBand, Centre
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
        return _answer_for_other_day(request, request.call.date)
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


def _answer_for_other_day(request: ReadRequest, date: dt.date) -> Reply:
    """Room status is live, so another day is answered with its summary or its bookings."""
    can_read_summary = all(
        has_permission(row, Permission.ROOM_SUMMARIES) for row in request.memberships
    )
    if date > get_local_date(request.centres[0]) or not can_read_summary:
        return answer_briefing(replace(request, topics=frozenset({Topic.BOOKING})))
    reply = answer_room_summary(request)
    reply.required_grants |= {
        format_grant(row, Permission.ROOM_SUMMARIES) for row in request.memberships
    }
    return reply


def _build_reports(request: ReadRequest) -> list[RoomStatusReport]:
    return build_room_status_reports(request.centres, request.room.id if request.room else None)


def _list_names(report: RoomStatusReport, is_match: Callable[[ChildStatus], object]) -> list[str]:
    children = [child for room in report.rooms for child in room.children]
    short_names = get_short_names((child.first_name, child.name) for child in children)
    return [short_names[child.name] for child in children if is_match(child)]


def _describe_attendance(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    def list_names(presence: Presence) -> list[str]:
        return _list_names(report, lambda child: child.presence == presence)

    here_names, expected_names = list_names(Presence.HERE), list_names(Presence.EXPECTED)
    location = request.room_phrase or " here"
    expects_arrivals = not is_near_closing(centre)
    if Topic.ABSENCE in request.topics:
        return f"{format_subject(list_names(Presence.ABSENT))} absent{request.room_phrase} today."
    if Topic.ARRIVAL in request.topics and expected_names and not expects_arrivals:
        return f"{format_subject(expected_names, 'was', 'were')} booked, but didn't arrive."
    if Topic.ARRIVAL in request.topics:
        return f"{format_subject(expected_names)} still to arrive{request.room_phrase}."
    if Topic.REMAINING in request.topics and len(here_names) <= MAX_NAME_COUNT:
        return f"{format_subject(here_names)} still{location}."

    children = format_count(len(here_names), "child is", "children are")
    here_clause = f"{children if here_names else 'No children are'}{location} now"
    if Topic.DEPARTURE in request.topics and Topic.REMAINING not in request.topics:
        gone_subject = format_subject(list_names(Presence.GONE), "has", "have")
        return f"{gone_subject} gone home. {here_clause}."
    if not expects_arrivals:
        return f"{here_clause}: {format_names(here_names)}." if here_names else f"{here_clause}."
    expected_clause = f", with {len(expected_names)} still to arrive" if expected_names else ""
    return f"{here_clause}{expected_clause}."


def _describe_due_care(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    def describe_task(task: CareTask) -> str:
        state = f"due {_TASK_NOUNS[task]}"
        return _describe_matches(request, report, state, lambda child: task in child.due_tasks)

    asked_tasks = [task for topic, task in _TASKS_BY_TOPIC.items() if topic in request.topics]
    if asked_tasks:
        return describe_task(asked_tasks[0])
    if Topic.SLEEP in request.topics:
        return _describe_matches(request, report, "asleep", lambda child: child.asleep_since)
    if request.topics & {Topic.BOTTLE, Topic.MEAL}:
        return _describe_oldest_feed(centre, report)
    due_tasks = {due.task for room in report.rooms for due in room.due_tasks}
    sentences = [describe_task(task) for task in CareTask if task in due_tasks]
    return " ".join(sentences) or f"Nothing is due{request.room_phrase} right now."


def _describe_matches(
    request: ReadRequest,
    report: RoomStatusReport,
    state: str,
    is_match: Callable[[ChildStatus], object],
) -> str:
    """Name the matches in the user's own room, and only count those in other rooms."""
    names = _list_names(report, is_match)
    room = request.scope.user_room
    own_children = [
        child for row in report.rooms if room and row.room.id == room.id for child in row.children
    ]
    own_names = _list_names(report, lambda child: is_match(child) and child in own_children)
    if not (room and own_names) or own_names == names:
        return f"{format_subject(names)} {state}{request.room_phrase}."
    other_count = len(names) - len(own_names)
    return f"{format_subject(own_names)} {state} in {room.name}, plus {other_count} elsewhere."


def _describe_oldest_feed(centre: Centre, report: RoomStatusReport) -> str:
    feeds = [
        (child.last_feed.occurred_at, child.name)
        for row in report.rooms
        if row.room.age_band == AgeBand.UNDER_2
        for child in row.children
        if child.last_feed and child.presence == Presence.HERE
    ]
    if not feeds:
        return "Feeds have no set interval, so I can't say who is due one."
    fed_at, name = min(feeds)
    time = format_local_time(centre, fed_at)
    return f"Feeds have no set interval. Of those fed today, {name} was longest ago, at {time}."


def _describe_health_alerts(request: ReadRequest, centre: Centre, report: RoomStatusReport) -> str:
    if not report.has_health_data:
        return NO_HEALTH_DATA_TEXT
    names = _list_names(report, lambda child: child.health_alerts)
    if not names:
        return f"No allergies, dietary needs or medical plans are on record{request.room_phrase}."
    subject = format_subject(names, "has a health alert", "have health alerts")
    return f"{subject}{request.room_phrase}."
