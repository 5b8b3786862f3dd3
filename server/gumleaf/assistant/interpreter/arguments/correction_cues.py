"""Tells a correction of an earlier call from a further request."""

from gumleaf.assistant.interpreter.annotation.concepts import (
    states_event,
)
from gumleaf.assistant.interpreter.arguments import corrections
from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_value,
    list_stated_fields,
)
from gumleaf.assistant.interpreter.arguments.quantities import has_quantity
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_period_tools,
)
from gumleaf.assistant.interpreter.tokens import has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, STAFF_TOOLS


def is_marked_as_correction(clause: Clause) -> bool:
    """A "no" marks one only at the start, and not in "wet nappy for Leo, no poo"."""
    cue_tokens = clause.tokens if clause.is_elliptical else clause.tokens[: len(clause.openers) + 2]
    return (
        any("correction" in token.concepts and token.text != "not" for token in cue_tokens)
        or has_concept(clause.tokens, "edit", "meant", "mistake")
        or any(token.is_excluded and token.text == "not" for token in clause.tokens)
        or (has_concept(clause.tokens, "correction") and not clause.children)
    )


def lacks_subject(stated: ToolCall, clause: Clause) -> bool:
    has_subject = stated.children or has_concept(
        clause.tokens, "child_pronoun", "child_noun", "log"
    )
    return stated.tool in CHILD_RECORD_TOOLS and not has_subject


def replaces_tool(stated: ToolCall, earlier: ToolCall, clause: Clause) -> bool:
    """Recognise "sorry, I meant out" and "only resting", but not "she's awake now"."""
    is_opposite = stated.tool in (find_period_tools(earlier.tool) or ())
    is_later = stated.time or has_concept(clause.tokens, "now")
    is_related = describe_same_event(stated.tool, earlier.tool) or (is_opposite and not is_later)
    return is_related or has_concept(clause.tokens, "meant")


def states_only_names(stated: ToolCall, clause: Clause) -> bool:
    has_only_names = set(list_stated_fields(stated)) <= {"children", "excluded_children", "room"}
    return has_only_names and not (states_event(clause.tokens) or has_quantity(clause.tokens))


def only_adds_exception(stated: ToolCall, earlier: ToolCall, clause: Clause) -> bool:
    """Recognise "and minus Pippa", which the "and" would otherwise make a further record."""
    is_same_room = stated.room in (None, earlier.room) and not stated.children
    is_bare = clause.is_elliptical and states_only_names(stated, clause)
    return bool(stated.excluded_children) and is_same_room and is_bare


def is_correction(stated: ToolCall, earlier: ToolCall, clause: Clause) -> bool:
    tokens = clause.tokens
    if stated.tool in READ_TOOLS or earlier.tool in READ_TOOLS or has_concept(tokens, "another"):
        return False
    if earlier.room and only_adds_exception(stated, earlier, clause):
        return True
    is_addition = has_concept(tokens, "same", "forget") or clause.is_addition
    is_marked = is_marked_as_correction(clause)
    is_same_target = not (stated.room or stated.staff) and all(
        corrections.share_candidate(child, earlier.children) for child in stated.children
    )
    if not clause.is_elliptical and stated.tool is not earlier.tool:
        refers_back = is_same_target and (is_marked or lacks_subject(stated, clause))
        return refers_back and replaces_tool(stated, earlier, clause) and not is_addition
    if is_same_target:
        is_restated = is_addition or (stated.children and has_value(stated))
        is_other_time = stated.time and earlier.time and stated.time != earlier.time
        is_later_event = is_restated and is_other_time and not is_marked
        is_bare_value = lacks_subject(stated, clause) and bool(list_stated_fields(stated))
        is_answer = clause.is_elliptical or is_bare_value or corrections.fills_gap(earlier, stated)
        return (is_marked or is_answer) and not is_later_event
    if any(
        corrections.share_candidate(each, earlier.children) for each in stated.excluded_children
    ):
        return True
    lacks_child = earlier.tool not in STAFF_TOOLS and not (
        earlier.room or any(child.candidate_ids for child in earlier.children)
    )
    is_answer = states_only_names(stated, clause) or lacks_child
    return (is_marked or (clause.is_elliptical and is_answer)) and not is_addition
