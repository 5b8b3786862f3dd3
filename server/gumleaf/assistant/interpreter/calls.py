"""The interpreter's output. Values are as stated, before validation and permission checks."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum, auto

from gumleaf.assistant.interpreter.tools import Tool


@dataclass(frozen=True)
class Reference:
    """A spoken name and the ids that fit it: one (resolved), several (ambiguous) or none."""

    spoken_name: str
    candidate_ids: tuple[str, ...] = ()

    @property
    def id(self) -> str | None:
        return self.candidate_ids[0] if len(self.candidate_ids) == 1 else None


@dataclass(frozen=True)
class ToolCall:
    """One call. An argument that the request does not state is None or empty."""

    tool: Tool
    children: tuple[Reference, ...] = ()
    room: Reference | None = None
    """A whole-room target on a write, or a filter on a read."""
    excluded_children: tuple[Reference, ...] = ()
    destination_room: Reference | None = None
    staff: Reference | None = None
    """Another staff member. None means the user."""
    centre: Reference | None = None
    all_centres: bool = False
    time: dt.time | None = None
    """Naive, in the centre's timezone. None means now."""
    date: dt.date | None = None
    """None means today."""
    week_offset: int = 0
    """For get_roster and get_team: 1 for "next week", -1 for "last week"."""
    detail: str | None = None
    meal_portion: str | None = None
    meal_type: str | None = None
    amount_ml: int | None = None
    amount_oz: float | None = None
    """Set beside amount_ml when the amount was stated in ounces."""
    relation: str | None = None
    """mother, father, parent, grandmother, grandfather, aunt, uncle, sibling, carer, emergency."""
    collected_by: str | None = None
    """For sign_out_child, in the user's words: "dad", "Aunty Jo"."""
    non_contact: bool = False
    """For move_staff: off the floor, with no destination_room."""
    record_tool: Tool | None = None
    """For void_record and update_record: the tool that made the record, when stated."""
    text: str | None = None
    """The message body, incident description, ticket text or help query, as typed."""


class DialogueAct(StrEnum):
    """What a request, or a part of one, does when it calls no tool."""

    CANCEL = auto()
    CONFIRM = auto()
    MEDICATION = auto()
    TEMPERATURE = auto()
    SMALL_TALK = auto()
    INTENTION = auto()
    NEGATION = auto()


@dataclass(frozen=True)
class UnmatchedPart:
    """Words of the request that no call accounts for, and the tools nearest to them."""

    text: str
    nearest_tools: tuple[Tool, ...] = ()


@dataclass(frozen=True)
class SkippedPart:
    """Words of the request that were understood and call no tool."""

    text: str
    act: DialogueAct


@dataclass(frozen=True)
class Interpretation:
    calls: tuple[ToolCall, ...] = ()
    replaced_calls: tuple[ToolCall, ...] = ()
    """The calls of an earlier request that `calls` corrects or completes."""
    retained_calls: tuple[ToolCall, ...] = ()
    """The other calls of that earlier request, which a replacement card must keep."""
    skipped_parts: tuple[SkippedPart, ...] = ()
    unmatched_parts: tuple[UnmatchedPart, ...] = ()

    @property
    def is_correction(self) -> bool:
        return bool(self.replaced_calls)

    @property
    def acts(self) -> frozenset[DialogueAct]:
        return frozenset(part.act for part in self.skipped_parts)


@dataclass(frozen=True)
class HistoryEntry:
    """An earlier request. When `calls` is None, `text` is interpreted again."""

    text: str
    calls: tuple[ToolCall, ...] | None = None
    is_confirmed: bool = False
