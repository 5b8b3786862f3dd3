"""Merges the calls of a request that describes one event twice."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_value,
    list_stated_fields,
    overlay_call,
)
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.calls import Reference, ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import FREE_TEXT_TOOLS
from gumleaf.assistant.interpreter.vocabulary import has_word

SUBJECT_NAMES = (
    "tool",
    "children",
    "room",
    "excluded_children",
    "staff",
    "centre",
    "all_centres",
    "date",
    "week_offset",
)


def get_identity(value: object) -> object:
    """Reduce each name in an argument to its owner, so that "Neve" equals "Niamh Gallagher"."""
    if isinstance(value, Reference):
        return value.id or object()  # Two mentions of "Jack" may be two children.
    return frozenset(map(get_identity, value)) if isinstance(value, tuple) else value


def describe_one_event(first: ToolCall, second: ToolCall) -> bool:
    """The calls must agree on whom and which day they are for, and on whatever both state."""
    shared_names = set(list_stated_fields(first)) & set(list_stated_fields(second))
    return first.tool not in FREE_TEXT_TOOLS and all(
        get_identity(getattr(first, name)) == get_identity(getattr(second, name))
        for name in (*SUBJECT_NAMES, *shared_names)
    )


def starts_new_event(clause: Clause, earlier: ToolCall, later: ToolCall) -> bool:
    """Stating the value a second time, as in "120 at 10 and 120 after his sleep", is one too."""
    is_later = earlier.time is not None and has_concept(clause.tokens, "now")
    is_restated = has_value(earlier) and has_value(later) and earlier.time != later.time
    is_marked = has_word(clause.tokens, "sequence_marker") or has_concept(
        clause.tokens, "another", "morning", "evening"
    )
    return is_later or is_restated or is_marked


def merge_repetitions(entries: Sequence[ClauseCalls]) -> list[ToolCall]:
    """Return every call, with one for "Leo did a poo, I changed his nappy at 2"."""
    result: list[ToolCall] = []
    for clause, calls in entries:
        if (
            result
            and calls
            and describe_one_event(result[-1], calls[0])
            and not starts_new_event(clause, result[-1], calls[0])
        ):
            details = replace(calls[0], children=(), room=None)
            calls = [overlay_call(result.pop(), details), *calls[1:]]
        result += calls
    return list(dict.fromkeys(result))
