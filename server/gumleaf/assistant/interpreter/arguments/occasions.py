"""Applies a time, day or centre that one clause states to the other clauses that it governs."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import count_unexplained_words
from gumleaf.assistant.interpreter.arguments.inheritance import share_scope
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.timing import find_dates
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import Kind, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import READ_TOOLS, RECORD_TOOLS
from gumleaf.assistant.interpreter.vocabulary import is_word

HEADING_KINDS = (Kind.CENTRE, Kind.DATE)


def has_heading(clause: Clause) -> bool:
    """Recognise the start of "Riverside: ratios and who's RP" and "for Friday, ..."."""
    words = (
        token
        for token in clause.tokens
        if not (is_word(token, "opener") or is_word(token, "heading_preposition"))
    )
    return next((token.kind in HEADING_KINDS for token in words), False)


def apply_heading(call: ToolCall, clause: Clause, first: ClauseCalls) -> ToolCall:
    is_scoped = has_kind(clause.tokens, *HEADING_KINDS) or has_concept(clause.tokens, "now")
    if call.tool not in READ_TOOLS or is_scoped or not (first.calls and has_heading(first.clause)):
        return call
    return share_scope(call, replace(first.calls[0], children=(), room=None))


def apply_earlier_day(
    call: ToolCall, clause: Clause, earlier: Sequence[ClauseCalls], today: dt.date
) -> ToolCall:
    """Read "that day", and the day of "forgot yesterday, sunscreen on Kofi at 2"."""
    source = next(
        (each for each in reversed(earlier) if has_kind(each.clause.tokens, Kind.DATE)), None
    )
    if source is None or call.date or has_kind(clause.tokens, Kind.DATE):
        return call
    date = next(
        (each.date for each in source.calls),
        find_dates(source.clause.tokens, today, is_past=True)[0],
    )
    is_late_entry = (
        call.tool in RECORD_TOOLS
        and has_concept(source.clause.tokens, "forget")
        and not has_concept(source.clause.tokens, "relative", "child_pronoun")
        and not count_unexplained_words(source.clause.tokens)
        and call.time is not None
        and not source.calls
    )
    refers_back = is_late_entry or has_concept(clause.tokens, "same_day")
    return replace(call, date=date) if refers_back else call


def apply_time(earlier: Sequence[ClauseCalls], source: ToolCall) -> list[ClauseCalls]:
    """Read the end of "Ava wet, Leo dry, both at 2", as far back as its sentence goes."""
    result = list(earlier)
    for index in reversed(range(len(result))):
        clause, calls = result[index]
        if clause.tool not in RECORD_TOOLS or clause.tokens[-1].text == ".":
            break
        result[index] = ClauseCalls(
            clause, [replace(call, time=call.time or source.time) for call in calls]
        )
    return result


def share_occasions(entries: Sequence[ClauseCalls], today: dt.date) -> list[ClauseCalls]:
    result = list(entries[:1])
    for clause, calls in entries[1:]:
        calls = [apply_earlier_day(call, clause, result, today) for call in calls]
        if calls and has_concept(clause.tokens, "shared_time"):
            result = apply_time(result, calls[0])
        result.append(
            ClauseCalls(clause, [apply_heading(call, clause, result[0]) for call in calls])
        )
    return result
