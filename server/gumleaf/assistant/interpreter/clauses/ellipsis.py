"""Recognises a clause that only makes sense with an earlier tool: "Leo 150", "same for Kai"."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.clauses.clause import FOLLOW_UP, Clause
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Tokens, has_kind
from gumleaf.assistant.interpreter.tools import READ_TOOLS, STAFF_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word

NAME_KINDS = (Kind.CHILD, Kind.STAFF, Kind.ROOM, Kind.CENTRE)
MAX_UNEXPLAINED_WORDS = 2


def count_unexplained_words(tokens: Tokens) -> int:
    return sum(
        token.kind is Kind.WORD
        and not (token.concepts or token.continues_phrase or is_word(token, "function_word"))
        for token in tokens
    )


def is_elliptical(clause: Clause, tool: Tool) -> bool:
    """Tell whether `clause` states arguments of `tool` and no event of its own."""
    tokens = clause.tokens
    value_concepts = get_concept_group(f"after {tool}")
    concepts = collect_concepts(tokens, Mood.ASSERTED, Mood.QUESTION, Mood.FUTURE)
    if concepts - value_concepts - get_concept_group("neutral"):
        return False
    if clause.tool in STAFF_TOOLS and tool not in STAFF_TOOLS and has_word(tokens, "first_person"):
        return False
    if has_kind(tokens, Kind.AMOUNT) and tool is not Tool.RECORD_BOTTLE:
        return False
    has_value = not concepts.isdisjoint(value_concepts) or any(
        token.kind in (Kind.NUMBER, Kind.AMOUNT, Kind.TIME) and token.mood is not Mood.NEGATED
        for token in tokens
    )
    if tool not in READ_TOOLS and clause.tool in READ_TOOLS and clause.score > 0:
        return False
    if not has_value and any(token.mood is Mood.NEGATED for token in tokens):
        return clause.label == FOLLOW_UP and has_kind(tokens, *NAME_KINDS)
    has_name = has_kind(tokens, *NAME_KINDS, Kind.DATE) or bool(
        concepts & get_concept_group("scope")
    )
    allowance = MAX_UNEXPLAINED_WORDS * (has_value + (clause.label == FOLLOW_UP))
    return (has_value or has_name) and count_unexplained_words(tokens) <= allowance
