"""Applies a correction, or an answer to a card's question, to earlier calls."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.arguments.inheritance import (
    clear_contested_values,
    has_value,
    list_stated_fields,
    overlay_call,
)
from gumleaf.assistant.interpreter.arguments.targets import (
    References,
    deduplicate_references,
    find_rooms,
    has_implied_room,
)
from gumleaf.assistant.interpreter.calls import Reference, ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import describe_same_event
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import has_concept


def share_candidate(child: Reference, others: References) -> bool:
    return any(set(child.candidate_ids) & set(other.candidate_ids) for other in others)


def narrow_reference(child: Reference, allowed_ids: set[str]) -> Reference:
    shared_ids = tuple(each for each in child.candidate_ids if each in allowed_ids)
    return replace(child, candidate_ids=shared_ids) if shared_ids else child


def narrow_by_room(earlier: ToolCall, clause: Clause, context: RequestContext) -> ToolCall:
    room_ids = {each for room in find_rooms(clause.tokens, context) for each in room.candidate_ids}
    child_ids = {child.id for child in context.children if child.room_id in room_ids}
    return replace(
        earlier, children=tuple(narrow_reference(each, child_ids) for each in earlier.children)
    )


def correct_children(earlier: References, stated: References, rejected: References) -> References:
    """Replace the rejected or unresolved children, or all of them when there are none."""
    # "Thompson" answers "which Jack?" even when two children have that surname.
    ambiguous_ids = {each for child in earlier if not child.id for each in child.candidate_ids}
    stated = tuple(narrow_reference(child, ambiguous_ids) for child in stated)
    kept = [
        child
        for child in earlier
        if not share_candidate(child, rejected) and (child.id or not stated)
    ]
    if stated and len(kept) == len(earlier):
        return stated
    return deduplicate_references([*kept, *stated])


def correct_exclusions(earlier: References, stated: References, clause: Clause) -> References:
    """Add to the exceptions, unless one is named again: "it's Max who missed out, not Eli"."""
    added = [child for child in stated if not share_candidate(child, earlier)]
    is_swap = added and has_concept(clause.tokens[-3:], "correction")
    kept = [child for child in earlier if not (is_swap and share_candidate(child, stated))]
    return deduplicate_references([*kept, *added])


def rejects_nobody(earlier: ToolCall, stated: ToolCall, clause: Clause) -> bool:
    """Josie is the right child in "no, Josie's mum", since she is not on the card to take off."""
    is_on_card = any(share_candidate(each, earlier.children) for each in stated.excluded_children)
    rest = clause.tokens[clause.tokens[0].text == "no" :]
    is_negated = has_concept(rest, "except", "leave_out", "negator")
    return not (stated.children or is_on_card or is_negated)


def correct_call(earlier: ToolCall, stated: ToolCall, clause: Clause) -> ToolCall:
    if not clause.is_elliptical and stated.tool is not earlier.tool:
        detail = earlier.detail if describe_same_event(stated.tool, earlier.tool) else None
        target = (earlier.children, earlier.room, earlier.excluded_children)
        earlier = ToolCall(
            stated.tool, *target, time=earlier.time, date=earlier.date, detail=detail
        )
    is_addition = has_concept(clause.tokens, "same") or clause.is_addition
    is_addition &= not has_concept(clause.tokens, "meant")
    if is_addition and {earlier.detail, stated.detail} == {"wet", "soiled"}:
        stated = replace(stated, detail="wet_and_soiled")
    if (
        earlier.text
        and stated.text
        and (is_addition or not has_concept(clause.tokens[:3], "correction"))
    ):
        stated = replace(stated, text=f"{earlier.text}. {stated.text}")
    earlier = clear_contested_values(earlier, clause)
    if earlier.room and not stated.children:
        excluded = correct_exclusions(earlier.excluded_children, stated.excluded_children, clause)
        return overlay_call(earlier, replace(stated, excluded_children=excluded))
    if stated.room:
        return overlay_call(earlier, stated)
    if rejects_nobody(earlier, stated, clause):
        stated = replace(stated, children=stated.excluded_children, excluded_children=())
    children = correct_children(earlier.children, stated.children, stated.excluded_children)
    return replace(overlay_call(earlier, stated), children=children, excluded_children=())


def read_implied_room(stated: ToolCall, earlier: ToolCall, clause: Clause) -> ToolCall:
    """After a record for the Koalas, "everyone but Kofi" means that room and not the user's."""
    is_new_round = (
        has_value(stated) and has_value(earlier) and not has_concept(clause.tokens, "correction")
    )
    if not (has_implied_room(stated, clause.tokens) and clause.is_elliptical) or is_new_round:
        return stated
    is_for_everyone = has_concept(clause.tokens, "whole_room") and not has_value(stated)
    return replace(stated, room=earlier.room or (stated.room if is_for_everyone else None))


def fills_gap(earlier: ToolCall, stated: ToolCall) -> bool:
    """Tell whether `stated` adds an argument to `earlier` and contradicts none."""
    names = [name for name in list_stated_fields(stated) if name not in ("children", "text")]
    missing = set(names) - set(list_stated_fields(earlier))
    is_consistent = all(
        getattr(earlier, name) == getattr(stated, name) for name in names if name not in missing
    )
    return is_consistent and bool(missing or stated.text)


def is_unresolved(call: ToolCall) -> bool:
    return not call.room and (not call.children or any(not child.id for child in call.children))


def select_corrected_calls(earlier: Sequence[ToolCall], stated: ToolCall) -> list[ToolCall]:
    """Choose which calls of an earlier request `stated` is about."""
    named = (*stated.children, *stated.excluded_children)
    same_child = [
        call for call in earlier if any(share_candidate(child, named) for child in call.children)
    ]
    if set(list_stated_fields(stated)) <= {"children", "excluded_children", "room", "date"}:
        last = (same_child or [call for call in earlier if is_unresolved(call)] or earlier)[-1]
        return [
            call for call in earlier if (call.children, call.room) == (last.children, last.room)
        ]
    candidates = same_child or earlier
    candidates = [call for call in candidates if call.tool is stated.tool] or candidates
    return [([call for call in candidates if fills_gap(call, stated)] or candidates)[-1]]


def split_off_others(earlier: ToolCall, stated: ToolCall) -> list[ToolCall]:
    """Keep Ava's record when "Leo's was soiled" corrects "wet nappy for Ava and Leo"."""
    others = tuple(each for each in earlier.children if not share_candidate(each, stated.children))
    is_partial = 0 < len(others) < len(earlier.children) and not is_unresolved(earlier)
    has_change = list_stated_fields(stated) != ["children"] and not stated.excluded_children
    return [replace(earlier, children=others)] if is_partial and has_change else []
