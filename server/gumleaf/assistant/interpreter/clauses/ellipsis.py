"""Recognises a clause that only makes sense with an earlier tool: "Leo 150", "same for Kai"."""

from gumleaf.assistant.interpreter.annotation.concepts import (
    collect_concepts,
    count_unexplained_words,
    get_concept_group,
)
from gumleaf.assistant.interpreter.arguments.quantities import select_times
from gumleaf.assistant.interpreter.clauses.clause import FOLLOW_UP, Clause
from gumleaf.assistant.interpreter.clauses.tool_relations import describe_same_event
from gumleaf.assistant.interpreter.tokens import Kind, Mood, has_concept, has_kind
from gumleaf.assistant.interpreter.tools import READ_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

NAME_KINDS = (Kind.CHILD, Kind.STAFF, Kind.ROOM, Kind.CENTRE)
MAX_UNEXPLAINED_WORDS = 2


def has_other_tool(clause: Clause, tool: Tool) -> bool:
    """Tell whether `clause` is a complete request for a tool unrelated to `tool`."""
    if clause.tool is None or describe_same_event(clause.tool, tool):
        return False
    if clause.tool in STAFF_TOOLS and tool not in STAFF_TOOLS:
        return has_word(clause.core_tokens, "first_person")
    if clause.tool in READ_TOOLS:
        is_switch = clause.tool is Tool.SWITCH_CENTRE and has_concept(clause.tokens, "switch")
        is_asked = clause.is_question and clause.is_instruction and clause.is_clear_tool
        return (is_switch or is_asked or tool not in READ_TOOLS) and clause.score > 0
    # "Rose 820" may be a time, but "Rose had 120" is a bottle.
    has_words = any(t.kind is Kind.WORD and not is_word(t, "opener") for t in clause.core_tokens)
    is_untimed = not select_times(clause.tokens, tool)
    return (
        (has_words or is_untimed)
        and clause.score > 0
        and not has_concept(clause.tokens, "correction", "edit", "portion_none")
    )


def is_elliptical(clause: Clause, tool: Tool) -> bool:
    """Tell whether `clause` states arguments of `tool` and no event of its own."""
    tokens = clause.core_tokens
    value_concepts = get_concept_group(f"after {tool}")
    if has_concept(tokens, "same"):
        value_concepts |= {"implied_some"}  # "River had some too."
    concepts = collect_concepts(tokens, Mood.ASSERTED, Mood.QUESTION, Mood.FUTURE)
    if concepts - value_concepts - get_concept_group("neutral"):
        return False
    if has_kind(tokens, Kind.AMOUNT) and tool is not Tool.RECORD_BOTTLE:
        return False
    has_value = not concepts.isdisjoint(value_concepts) or any(
        token.kind in (Kind.NUMBER, Kind.AMOUNT, Kind.TIME) and token.mood is not Mood.NEGATED
        for token in tokens
    )
    if has_other_tool(clause, tool) or (tool in STAFF_TOOLS and clause.children):
        return False
    if not has_value and any(token.mood is Mood.NEGATED for token in tokens):
        return clause.label == FOLLOW_UP and has_kind(tokens, *NAME_KINDS)
    has_name = has_kind(tokens, *NAME_KINDS, Kind.DATE) or bool(
        concepts & get_concept_group("scope")
    )
    is_marked = clause.label == FOLLOW_UP or has_concept(clause.tokens[:3], "repair", "correction")
    allowance = MAX_UNEXPLAINED_WORDS * (has_value + is_marked)
    return (has_value or has_name) and count_unexplained_words(tokens) <= allowance
