"""Resolves "she", "they" and "there", and a missing subject, from an earlier call."""

from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import is_unexplained_word
from gumleaf.assistant.interpreter.arguments.inheritance import (
    CHILD_TARGET_TOOLS,
    OPTIONAL_TARGET_TOOLS,
    ROOM_TARGET_TOOLS,
    has_target,
)
from gumleaf.assistant.interpreter.arguments.targets import deduplicate_references, has_implied_room
from gumleaf.assistant.interpreter.calls import ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import find_counterpart
from gumleaf.assistant.interpreter.tokens import get_token, has_concept
from gumleaf.assistant.interpreter.tools import READ_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words

FAMILY_MATTER_TOOLS = (Tool.CREATE_INCIDENT_DRAFT, Tool.GET_CONTACTS)


def has_unknown_subject(clause: Clause) -> bool:
    """A subject that is no known word may be a misheard name, so it is not the child before."""
    index = skip_words(clause.tokens, len(clause.openers), "article")
    subject, verb = get_token(clause.tokens, index), get_token(clause.tokens, index + 1)
    return is_unexplained_word(subject) and is_word(verb, "predicate_start")


def inherit_destination(call: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    room = source.destination_room or source.room
    is_named = call.destination_room and call.destination_room.spoken_name
    is_same_room = (
        has_concept(clause.tokens, "there", "with_me", "with_them")
        or clause.first_word.text == "me"
    )
    return replace(call, destination_room=room) if room and is_same_room and not is_named else call


def inherit_site(call: ToolCall, source: ToolCall) -> ToolCall:
    centre = source.centre if call.tool in READ_TOOLS else None
    room = source.destination_room or source.room
    return replace(call, centre=call.centre or centre, room=call.room or room)


def inherit_colleague(call: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    has_pronoun = has_concept(clause.tokens, "child_pronoun")
    if has_target(call) or call.staff or has_concept(clause.tokens, "first_person"):
        return call
    if call.tool is Tool.GET_CHILD_STATUS:
        return replace(call, tool=Tool.GET_TEAM, staff=source.staff)  # "Where's Bec? Is she in?"
    tool = find_counterpart(call.tool, is_for_child=False) if has_pronoun else call.tool
    is_inherited = tool in STAFF_TOOLS and (has_pronoun or clause.is_addition)
    return replace(call, tool=tool, staff=source.staff) if is_inherited else call


def means_earlier_group(call: ToolCall, source: ToolCall, clause: Clause) -> bool:
    """In "they've all had lunch", the group is the earlier one and not the user's room."""
    if not (has_implied_room(call, clause.tokens) and has_target(source)):
        return False
    if call.tool is Tool.CREATE_MESSAGE_DRAFT and source.tool in FAMILY_MATTER_TOOLS:
        # After an incident or a child's contacts, "the parents" are that child's.
        has_families = any(token.text == "families" for token in clause.tokens)
        return not (has_families or has_concept(clause.tokens, "whole_room"))
    names_room = has_concept(clause.tokens, "whole_room", "all_families")
    is_bare = not names_room and (source.room is not None or call.tool is Tool.RECORD_SLEEP_CHECK)
    return has_concept(clause.tokens, "same_group") or is_bare


def inherit_children(call: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    tokens = clause.tokens
    if has_concept(tokens, "pronoun_and_child"):
        return replace(call, children=deduplicate_references([*source.children, *call.children]))
    if call.room and has_concept(tokens, "except_pronoun"):
        return replace(call, excluded_children=source.children)
    if has_unknown_subject(clause) or (
        has_target(call) and not means_earlier_group(call, source, clause)
    ):
        return call
    is_bare_check = call.tool is Tool.RECORD_SLEEP_CHECK and not has_concept(
        tokens, "sleep_check", "cot"
    )
    refers_back = is_bare_check or has_concept(tokens, "child_pronoun", "both", "same_family")
    if call.tool in OPTIONAL_TARGET_TOOLS and not (refers_back or source.room):
        return call
    if source.children or call.tool not in ROOM_TARGET_TOOLS:
        return replace(call, children=source.children, room=None)
    excluded = call.excluded_children or source.excluded_children
    return replace(call, room=source.room, excluded_children=excluded)


def inherit_target(call: ToolCall, source: ToolCall, clause: Clause) -> ToolCall:
    """Give `call` the children, room, centre or colleague of `source` that `clause` refers to."""
    if call.tool in (Tool.MOVE_CHILD, Tool.MOVE_STAFF):
        call = inherit_destination(call, source, clause)
    if call.tool not in CHILD_TARGET_TOOLS | STAFF_TOOLS:
        return inherit_site(call, source) if has_concept(clause.tokens, "there", "they") else call
    if source.staff:
        return inherit_colleague(call, source, clause)
    return inherit_children(call, source, clause) if call.tool in CHILD_TARGET_TOOLS else call
