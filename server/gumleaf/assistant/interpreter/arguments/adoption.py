"""Chooses the earlier tool that a follow-up is about."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from gumleaf.assistant.interpreter.annotation.concepts import (
    collect_concepts,
    get_concept_group,
    states_event,
)
from gumleaf.assistant.interpreter.arguments.inheritance import (
    has_value,
    list_stated_fields,
)
from gumleaf.assistant.interpreter.arguments.linking import build_tool_calls
from gumleaf.assistant.interpreter.arguments.quantities import has_quantity
from gumleaf.assistant.interpreter.arguments.targets import find_children
from gumleaf.assistant.interpreter.calls import DialogueAct, ToolCall
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.ellipsis import adopt_tool, is_elliptical
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    has_concept,
    has_kind,
    restore_entity,
    select_kind,
)
from gumleaf.assistant.interpreter.tools import DRAFT_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word


def answers_which_child(clause: Clause, earlier: ToolCall) -> bool:
    """Recognise "the one in Koalas" as the answer to "which Mia?"."""
    is_ambiguous = any(len(child.candidate_ids) > 1 for child in earlier.children)
    has_room = has_kind(clause.tokens, Kind.ROOM) or has_concept(clause.tokens, "my_room")
    return (
        is_ambiguous
        and has_room
        and collect_concepts(clause.tokens) <= get_concept_group("neutral") | {"in"}
        and not any(child.id for child in find_children(clause.tokens))
    )


def restore_name(token: Token) -> Token:
    return restore_entity(token)._replace(is_excluded=False) if token.reference else token


def names_candidate(clause: Clause, earlier: ToolCall) -> bool:
    """Recognise "Rossi, sorry, I forgot there are two" as the answer to "which Mia?"."""
    tokens = list(map(restore_name, clause.tokens))
    candidate_ids = {
        each for child in earlier.children if not child.id for each in child.candidate_ids
    }
    names = select_kind(tokens, Kind.CHILD)
    is_narrowed = len(names) == 1 and len(candidate_ids.intersection(get_ids(names[0]))) == 1
    has_predicate = any(
        token.reference and is_word(following, "predicate_start")
        for token, following in pairwise(tokens)
    )
    is_rejected = has_predicate or any(token.text in ("not", "other") for token in tokens)
    is_request = states_event(tokens) or has_quantity(tokens) or clause.is_question
    return is_narrowed and not (is_rejected or is_request or has_concept(tokens, "negator"))


def adds_to_draft(clause: Clause, earlier: ToolCall) -> bool:
    """Recognise "add that we iced it", and the text for a draft that has none."""
    if earlier.tool not in DRAFT_TOOLS:
        return False
    is_statement = clause.label in (earlier.tool, DialogueAct.SMALL_TALK) and states_event(
        clause.tokens
    )
    return has_concept(clause.tokens, "append", "witness") or (is_statement and not earlier.text)


def has_argument(call: ToolCall) -> bool:
    """Any words are a draft's text, so that alone does not make them a follow-up to it."""
    return call.tool is Tool.SEARCH_HELP or bool(set(list_stated_fields(call)) - {"text"})


def adopt_earlier_tool(
    clause: Clause, earlier: Sequence[ToolCall], request_text: str, context: RequestContext
) -> Clause:
    """Give "actually 150" or "and Kangaroos?" the earlier tool whose arguments it states."""
    candidates = []
    for call in reversed(earlier):
        if adds_to_draft(clause, call):
            return replace(clause, label=call.tool, confidence=1.0)
        if names_candidate(clause, call) and clause.tool is not call.tool:
            tokens = list(map(restore_name, clause.tokens))
            return Clause(tokens, call.tool, confidence=1.0, is_elliptical=True)
        if answers_which_child(clause, call):
            return adopt_tool(clause, call.tool)
        if is_elliptical(clause, call.tool):
            candidates.append(adopt_tool(clause, call.tool))
    calls_by_index = [build_tool_calls(each, request_text, context) for each in candidates]
    # A bare "150" is the amount of an earlier bottle before it is the time of anything else.
    for states_enough in (has_value, has_argument):
        for candidate, calls in zip(candidates, calls_by_index, strict=True):
            if any(map(states_enough, calls)):
                return candidate
    # "No, out" and "ten minutes later" state no argument, but change the tool or the time.
    shifts_time = has_concept(clause.tokens, "afterwards", "beforehand")
    return next((each for each in candidates if shifts_time or not each.is_elliptical), clause)
