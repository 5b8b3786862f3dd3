"""Recognises a clause that only makes sense with an earlier tool: "Leo 150", "same for Kai"."""

from collections.abc import Sequence
from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import (
    collect_concepts,
    count_unexplained_words,
    get_concept_group,
)
from gumleaf.assistant.interpreter.arguments.quantities import is_amount
from gumleaf.assistant.interpreter.classification.labels import FOLLOW_UP
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import (
    describe_same_event,
    find_counterpart,
    find_period_tools,
)
from gumleaf.assistant.interpreter.tokens import Kind, Mood, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, READ_TOOLS, Tool

MAX_UNEXPLAINED_WORDS = 2
REFUSABLE_TOOLS = (Tool.RECORD_MEAL, Tool.RECORD_BOTTLE, Tool.RECORD_TOILET)


def fits_tool(clause: Clause, tool: Tool) -> bool:
    """Rule out "Noah 120", "Isla poo" and "Leo pawpaw" as follow-ups to a sign-in."""
    tokens = clause.tokens
    if not clause.children or has_concept(tokens, "same", "correction", "mistake"):
        return True
    values = collect_concepts(tokens) & get_concept_group("value")
    if any(is_amount(tokens, index) for index in range(len(tokens))):
        return tool is Tool.RECORD_BOTTLE
    if values:
        return values <= get_concept_group(f"after {tool}")
    has_own_predicate = clause.first_word.kind is Kind.CHILD and count_unexplained_words(tokens) > 0
    return tool in READ_TOOLS or has_kind(tokens, Kind.TIME) or not has_own_predicate


def is_bare_record_name(clause: Clause) -> bool:
    """Recognise the end of "delete Noah's bottle and Leo's nappy"."""
    words = [
        token.text
        for token in clause.tokens[len(clause.openers) :]
        if token.kind is not Kind.PUNCTUATION and not token.continues_phrase
    ]
    return (
        clause.tool in CHILD_RECORD_TOOLS
        and clause.is_addition
        and has_concept(clause.tokens, *get_concept_group("record_name"))
        and words[:-1] == [Kind.CHILD.placeholder, "'s"]
    )


def is_bare_refusal(clause: Clause) -> bool:
    """Only the earlier tool says what "Leo refused" or "Leo nil" is about."""
    events = collect_concepts(clause.tokens) - get_concept_group("neutral")
    is_refusal = bool(events) and events <= {"portion_none", "nothing"}
    is_short = count_unexplained_words(clause.tokens) <= MAX_UNEXPLAINED_WORDS
    return clause.tool in REFUSABLE_TOOLS and is_refusal and is_short


def is_elliptical(clause: Clause, tool: Tool) -> bool:
    """On its own "Leo a poo" is a nappy, but it states no more than a value of record_toilet."""
    if tool is Tool.VOID_RECORD and is_bare_record_name(clause):
        return True
    if is_bare_refusal(clause) and tool in REFUSABLE_TOOLS:
        return True
    if clause.tool is None or not describe_same_event(clause.tool, tool):
        return clause.label == FOLLOW_UP and fits_tool(clause, tool)
    is_timed_move = clause.tool is Tool.MOVE_STAFF and has_kind(clause.tokens, Kind.TIME)
    if clause.tool is not tool and (clause.tool is Tool.MOVE_CHILD or is_timed_move):
        return False
    events = collect_concepts(clause.tokens) - get_concept_group("neutral")
    is_short = count_unexplained_words(clause.tokens) <= MAX_UNEXPLAINED_WORDS
    return is_short and events <= get_concept_group(f"after {tool}")


def adopt_tool(clause: Clause, earlier_tool: Tool) -> Clause:
    """Give `clause` the form of `earlier_tool` for its subject: "sign me in, and Emre at 7:10"."""
    tool = earlier_tool
    is_for_staff = clause.first_word.text in ("me", "myself") or has_kind(clause.tokens, Kind.STAFF)
    if clause.children or is_for_staff:
        tool = find_counterpart(tool, is_for_child=bool(clause.children))
    events = collect_concepts(clause.tokens, Mood.ASSERTED)
    period_tools = find_period_tools(tool) or ()
    cued_tools = [
        each
        for each in period_tools
        if events & (get_concept_group(f"after {each}") | get_concept_group(f"period {each}"))
    ]
    if len(cued_tools) == 1 and not has_kind(clause.tokens, Kind.ROOM):
        tool = cued_tools[0]  # "No, out", or "finished at 2".
    return replace(clause, label=tool, is_elliptical=tool is earlier_tool)


def is_list_item(clause: Clause) -> bool:
    has_value = has_concept(clause.tokens, *get_concept_group("value"))
    return clause.label == FOLLOW_UP and bool(clause.children) and has_value


def resolve_ellipses(clauses: Sequence[Clause]) -> list[Clause]:
    """Use the latest tool, or the first one for the list in "Ava all, Leo half, that's lunch"."""
    result: list[Clause] = []
    first_tool = next((clause.tool for clause in clauses if clause.tool), None)
    latest_tool = None
    for clause in clauses:
        if latest_tool and not clause.is_elliptical and is_elliptical(clause, latest_tool):
            clause = adopt_tool(clause, latest_tool)
        elif first_tool and is_list_item(clause):
            clause = adopt_tool(clause, first_tool)
        latest_tool = clause.tool or latest_tool
        result.append(clause)
    return result
