from collections.abc import Callable
from dataclasses import dataclass

from gumleaf.assistant.cards import ChildStatusCard, LinkCard
from gumleaf.assistant.reads.definition import ReadRequest
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import (
    NO_HEALTH_DATA_TEXT,
    format_day,
    get_short_names,
)
from gumleaf.care.models import CareEventType
from gumleaf.centres.clock import format_local_time, format_time_range
from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count, join_names
from gumleaf.families.models import Child
from gumleaf.reports.floor.schemas import ChildStatusReport, Presence, TimelineEntry
from gumleaf.reports.floor.selectors import build_child_status_report

_COUNTED_EVENTS = {
    CareEventType.NAPPY: ("nappy change", "nappy changes"),
    CareEventType.MEAL: ("meal", "meals"),
    CareEventType.BOTTLE: ("bottle", "bottles"),
    CareEventType.SLEEP_START: ("sleep", "sleeps"),
}


@dataclass(frozen=True)
class ChildDescriber:
    """Writes one sentence about one aspect of a child's day."""

    name: str
    child: Child
    report: ChildStatusReport

    def describe_day(self) -> str:
        counts = [
            format_count(len(entries), *nouns)
            for event_type, nouns in _COUNTED_EVENTS.items()
            if (entries := self._list_entries(event_type))
        ]
        care_clause = f", with {join_names(counts)} recorded" if counts else ""
        return f"{self._describe_presence()}{care_clause}."

    def describe_nappy(self) -> str:
        return self._describe_latest(CareEventType.NAPPY, "nappy change")

    def describe_toilet(self) -> str:
        return self._describe_latest(CareEventType.TOILET, "toilet visit")

    def describe_bottle(self) -> str:
        return self._describe_latest(CareEventType.BOTTLE, "bottle")

    def describe_meal(self) -> str:
        return self._describe_latest(CareEventType.MEAL, "meal")

    def describe_sunscreen(self) -> str:
        return self._describe_latest(CareEventType.SUNSCREEN, "sunscreen")

    def describe_sleep(self) -> str:
        if asleep_since := self.report.child.asleep_since:
            time = format_local_time(self._centre, asleep_since)
            return f"{self.name} has been asleep since {time}."
        starts = self._list_entries(CareEventType.SLEEP_START)
        ends = self._list_entries(CareEventType.SLEEP_END)
        if not starts or len(starts) != len(ends):
            return self._describe_latest(CareEventType.SLEEP_START, "sleep")
        sleeps = [
            (start.occurred_at, end.occurred_at) for start, end in zip(starts, ends, strict=True)
        ]
        ranges = join_names(format_time_range(self._centre, start, end) for start, end in sleeps)
        minutes = sum(int((end - start).total_seconds()) // 60 for start, end in sleeps)
        return f"{self.name} slept {ranges} {self._day}, {format_count(minutes, 'minute')} in all."

    def describe_age(self) -> str:
        age_months = self.report.child.age_months
        years, months = divmod(age_months, 12)
        if years < 2:
            return f"{self.name} is {format_count(age_months, 'month')} old."
        months_clause = f" and {format_count(months, 'month')}" if months else ""
        return f"{self.name} is {years} years{months_clause} old."

    def describe_usual_times(self) -> str:
        arrival = self.child.usual_arrive or self.child.enrolled_arrive
        departure = self.child.usual_leave or self.child.enrolled_leave
        clauses = [
            f"{verb} at about {time:%H:%M}"
            for verb, time in (("arrives", arrival), ("is picked up", departure))
            if time
        ]
        if not clauses:
            return f"{self.name} has no usual arrival or pick-up time on record yet."
        return f"{self.name} usually {' and '.join(clauses)}."

    def describe_health(self) -> str:
        if titles := [alert.title for alert in self.report.child.health_alerts]:
            alerts = "a health alert" if len(titles) == 1 else f"{len(titles)} health alerts"
            return f"{self.name} has {alerts}: {'; '.join(titles)}."
        if not self.report.has_health_data:
            return NO_HEALTH_DATA_TEXT
        return f"{self.name} has no allergies, dietary needs or medical plans on record."

    @property
    def _centre(self) -> Centre:
        return self.child.centre

    @property
    def _day(self) -> str:
        return format_day(self._centre, self.report.date)

    def _list_entries(self, event_type: CareEventType) -> list[TimelineEntry]:
        return [entry for entry in self.report.timeline if entry.type == event_type]

    def _describe_latest(self, event_type: CareEventType, noun: str) -> str:
        entries = self._list_entries(event_type)
        if not entries:
            return f"No {noun} is recorded for {self.name} {self._day}."
        time = format_local_time(self._centre, entries[-1].occurred_at)
        return f"{self.name}'s last {noun} {self._day} was at {time}{_format_values(entries[-1])}."

    def _describe_presence(self) -> str:
        child = self.report.child
        if child.signed_in_at and child.signed_out_at:
            hours = format_time_range(self._centre, child.signed_in_at, child.signed_out_at)
            return f"{self.name} was here {hours} {self._day}"
        if child.signed_in_at:
            time = format_local_time(self._centre, child.signed_in_at)
            location = (
                f" and is in {self.report.room.name}" if self._day == "today" else f" {self._day}"
            )
            return f"{self.name} arrived at {time}{location}"
        return {
            Presence.EXPECTED: f"{self.name} is booked {self._day}, but hasn't been signed in",
            Presence.ABSENT: f"{self.name} is marked absent {self._day}",
            Presence.NOT_BOOKED: f"{self.name} has no booking {self._day}",
        }[child.presence]


_DESCRIPTIONS_BY_TOPIC: dict[Topic, Callable[[ChildDescriber], str]] = {
    Topic.HEALTH: ChildDescriber.describe_health,
    Topic.AGE: ChildDescriber.describe_age,
    Topic.NAPPY: ChildDescriber.describe_nappy,
    Topic.TOILET: ChildDescriber.describe_toilet,
    Topic.BOTTLE: ChildDescriber.describe_bottle,
    Topic.MEAL: ChildDescriber.describe_meal,
    Topic.SLEEP: ChildDescriber.describe_sleep,
    Topic.SUNSCREEN: ChildDescriber.describe_sunscreen,
}


def answer_child_status(request: ReadRequest) -> Reply:
    if not request.children:
        return Reply(
            lines=["Which child? Ask again with their name."], cards=[LinkCard(screen="room")]
        )
    memberships = {membership.centre_id: membership for membership in request.memberships}
    names = get_short_names((row.first_name, row.full_name) for row in request.scope.children)
    descriptions = [
        describe for topic, describe in _DESCRIPTIONS_BY_TOPIC.items() if topic in request.topics
    ]
    if not descriptions and Topic.USUAL_TIMES in request.topics:
        descriptions = [ChildDescriber.describe_usual_times]
    if not descriptions or Topic.COUNT in request.topics:
        descriptions.insert(0, ChildDescriber.describe_day)

    reply = Reply()
    for child in request.children:
        report = build_child_status_report(memberships[child.centre_id], child, request.call.date)
        describer = ChildDescriber(names[child.full_name], child, report)
        reply.lines.append(" ".join(describe(describer) for describe in descriptions))
        reply.cards.append(ChildStatusCard(report=report))
    return reply


def _format_values(entry: TimelineEntry) -> str:
    """Return " (120 ml)", " (lunch, ate most)" or ""."""
    values = [
        entry.detail.label.lower() if entry.detail else "",
        entry.meal_type.label.lower() if entry.meal_type else "",
        f"ate {entry.meal_portion}" if entry.meal_portion else "",
        "" if entry.amount_ml is None else f"{entry.amount_ml} ml",
    ]
    return f" ({', '.join(filter(None, values))})" if any(values) else ""
