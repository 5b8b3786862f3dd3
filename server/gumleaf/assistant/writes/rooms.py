"""Chooses the children that a whole-room record applies to."""

import datetime as dt
from collections.abc import Sequence
from functools import cache
from uuid import UUID

from gumleaf.actions.schemas.records import RecordItem
from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.interpreter import Reference, Tool, ToolCall
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.scope import ChatScope
from gumleaf.assistant.wording import format_day, format_not_found, format_quote
from gumleaf.centres.models import Centre, Room
from gumleaf.common.collections import group_by
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.reports.floor.child_days import build_room_filter, load_child_days
from gumleaf.reports.floor.child_status import ChildDay
from gumleaf.reports.floor.schemas import Presence

_SLEEPER_TOOLS = (Tool.RECORD_SLEEP_CHECK, Tool.END_SLEEP)
_PRESENCE_BY_TOOL = {
    Tool.SIGN_IN_CHILD: Presence.EXPECTED,
    Tool.MARK_CHILD_ABSENT: Presence.EXPECTED,
    Tool.RECORD_CHILD_RETURN: Presence.GONE,
}
_PRESENCE_LABELS = {
    Presence.HERE: "here",
    Presence.EXPECTED: "still to arrive",
    Presence.GONE: "signed out",
}


class RoomTargets:
    def __init__(self, scope: ChatScope, centre: Centre, request_text: str) -> None:
        self._scope = scope
        self._centre = centre
        self._request_text = request_text
        self._get_days = cache(self._load_days)
        self._pinned_child_ids: dict[tuple[Tool, Reference | None], list[UUID]] = {}

    def pin_children(self, calls: Sequence[ToolCall], items: Sequence[RecordItem]) -> None:
        """Keep the children of a saved round, whom saving may have woken, moved or signed out."""
        rounds = group_by((call for call in calls if call.room), lambda call: call.tool)
        for tool, tool_calls in rounds.items():
            # An item does not say which of several rooms' rounds it belongs to.
            if len(tool_calls) == 1:
                self._pinned_child_ids[tool, tool_calls[0].room] = list(
                    dict.fromkeys(
                        item.subject.id
                        for item in items
                        if item.subject and item.is_whole_room and item.arguments.tool == tool
                    )
                )

    def resolve_room(self, call: ToolCall, reference: Reference, reply: Reply) -> Room | None:
        """Return the one room that reference names, or add a question to reply."""
        rooms = self._scope.list_rooms(reference)
        if len(rooms) == 1:
            return rooms[0]
        request = self._request_text.rstrip(".!? ")
        reply.extend(
            Reply(
                lines=["Which room is that for?" if rooms else format_not_found("room", reference)],
                suggestions=[
                    Suggestion(label=room.name, text=f"{room.name}: {request}", tool=call.tool)
                    for room in rooms
                ],
            )
        )
        return None

    def list_child_ids(self, call: ToolCall, reference: Reference, reply: Reply) -> list[UUID]:
        """Return the room's children that call can apply to, or add to reply why there are none."""
        if pinned_ids := self._pinned_child_ids.get((call.tool, reference)):
            return pinned_ids
        room = self.resolve_room(call, reference, reply)
        if room is None:
            return []
        days = self._get_days(room.id, call.date)
        child_ids = [
            day.child.id for day in days if day.room_id == room.id and _is_target(day, call)
        ]
        if not child_ids:
            reply.extend(Reply(lines=[self._describe_empty_room(call, room)]))
        return child_ids

    def _load_days(self, room_id: UUID, date: dt.date | None) -> list[ChildDay]:
        centres = [self._centre]
        return load_child_days(centres, build_room_filter(centres, room_id, date), date)

    def _describe_empty_room(self, call: ToolCall, room: Room) -> str:
        if call.date:
            return f"{room.name} has no children for that {format_day(self._centre, call.date)}."
        label = _PRESENCE_LABELS[_PRESENCE_BY_TOOL.get(call.tool, Presence.HERE)]
        return f"Nobody is {'asleep' if call.tool in _SLEEPER_TOOLS else label} in {room.name}."


def build_exclusion_notes(excluded: Sequence[Reference], child_ids: Sequence[UUID]) -> list[Note]:
    """Return a warning for each excluded name that does not fit exactly one listed child."""
    notes = []
    for child in excluded:
        match_count = sum(str(child_id) in child.candidate_ids for child_id in child_ids)
        if not child.candidate_ids:
            title, text = format_not_found("child", child), "Untick them on the card."
        elif match_count > 1:
            title = f"{match_count} children fit {format_quote(child.spoken_name)}."
            text = "They are unticked: tick any who should be included."
        else:
            continue
        notes.append(Note(code="unclear_exclusion", tone=NoteTone.WARNING, title=title, text=text))
    return notes


def _is_target(day: ChildDay, call: ToolCall) -> bool:
    if call.tool in _PRESENCE_BY_TOOL:
        return day.presence == _PRESENCE_BY_TOOL[call.tool]
    if call.date:
        return bool(day.care.intervals)
    return day.open_sleep is not None if call.tool in _SLEEPER_TOOLS else day.is_here_now
