"""Reads the enumerated arguments: nappy and toilet details, meals and relatives."""

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Tokens,
    get_token,
    has_concept,
    quote_tokens,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, load_lists

RELATIONS = (
    *("emergency", "mother", "father", "grandmother", "grandfather"),
    *("aunt", "uncle", "sibling", "carer", "parent"),
)
PORTIONS_BY_CONCEPT = {
    "portion_most": "most",
    "portion_some": "some",
    "portion_all": "all",
    "portion_none": "none",
    "implied_some": "some",
    "implied_all": "all",
}
APPROXIMATIONS = {"all": "most", "none": "some"}
REMAINDERS = {"all": "none", "most": "some", "some": "most", "none": "all"}
"""The portion that was eaten, by the portion that was not."""


def find_detail(tokens: Tokens, tool: Tool) -> str | None:
    concepts = collect_concepts(tokens, Mood.ASSERTED)
    is_toilet = tool is Tool.RECORD_TOILET
    if is_toilet and concepts & {"accident", "toilet_accident"}:
        return "accident"
    if {"attempt", "nothing"} <= concepts:
        return "dry"
    if "wet_and_soiled" in concepts or {"wet", "soiled"} <= concepts:
        return "wet_and_soiled"
    for detail in ("soiled", "wet", "dry"):
        if detail in concepts:
            return detail
    if "both" in concepts and sum(token.kind is Kind.CHILD for token in tokens) < 2:
        return "wet_and_soiled"
    negated = collect_concepts(tokens, Mood.NEGATED)
    was_unproductive = is_toilet and (
        negated & {"wet", "soiled"} or (negated and "trial" in concepts)
    )
    return "dry" if "nothing" in concepts or was_unproductive else None


def read_portion(stretch: Tokens) -> str | None:
    """Apply the first explicit portion to the words around it: "refused all", "almost all"."""
    asserted = [token for token in stretch if token.mood is Mood.ASSERTED]
    names = [name for token in asserted for name in PORTIONS_BY_CONCEPT if name in token.concepts]
    # "Smashed" implies all, but not in "smashed most of it".
    name = min(names, key=lambda each: each.startswith("implied"), default="")
    portion = PORTIONS_BY_CONCEPT.get(name, "")
    if has_concept(asserted, "nearly"):
        portion = APPROXIMATIONS.get(portion, portion)
    is_uneaten = has_concept(asserted, "uneaten", "leftover") and not has_concept(asserted, "eat")
    if is_uneaten and any(token.text == "half" for token in asserted):
        return "some"
    return REMAINDERS.get(portion) if is_uneaten else portion or None


def find_meal_portion(tokens: Tokens) -> str | None:
    """Prefer what is said about eating to a remark, and a part of the meal to all or none."""
    stretches = [each for each in split_stretches(tokens) if read_portion(each)]
    about_eating = [
        each for each in stretches if has_concept(each, "eat", "leftover") or has_word(each, "have")
    ]
    portions = {read_portion(each) for each in about_eating or stretches}
    return next((each for each in ("most", "some", "all", "none") if each in portions), None)


def find_meal_type(tokens: Tokens) -> str | None:
    """An asserted meal comes first, but "didn't eat much lunch" still names one."""
    ordered_tokens = sorted(tokens, key=lambda token: token.mood is not Mood.ASSERTED)
    meal_types = (token.concepts & get_concept_group("meal_type") for token in ordered_tokens)
    return next((min(concepts) for concepts in meal_types if concepts), None)


def find_relation(tokens: Tokens) -> str | None:
    return next((name for token in tokens for name in RELATIONS if is_word(token, name)), None)


def find_collector(tokens: Tokens, request_text: str) -> str | None:
    """Return who collected a child, in the user's words: "dad", "Aunty Jo", "Karen"."""

    def is_adult_name(index: int) -> bool:
        token = get_token(tokens, index)
        is_child = token.kind is Kind.CHILD and token.reference and token.reference.candidate_ids
        is_name = token.kind in (Kind.WORD, Kind.CHILD, Kind.STAFF) and not token.concepts
        is_capitalised = quote_tokens([token], request_text).istitle()
        return is_name and is_capitalised and not is_child and not is_word(token, "function_word")

    for index, token in enumerate(tokens):
        is_agent = is_word(get_token(tokens, index - 1), "agent_marker") or (
            "collect" in get_token(tokens, index + 1).concepts
        )
        if is_word(token, "relative") or (is_agent and is_adult_name(index)):
            end = index + 1
            while is_adult_name(end):
                end += 1
            return quote_tokens(tokens[index:end], request_text)
    return None


def find_record_tool(tokens: Tokens) -> Tool | None:
    """Return the tool that made the record which an undo or a correction names."""
    tools_by_concept = {
        concept: Tool(tool)
        for tool, concepts in load_lists("record_kinds.yaml").items()
        for concept in concepts
    }
    facts = collect_concepts(tokens) | {token.text for token in tokens if token.kind != Kind.WORD}
    return next((tool for concept, tool in tools_by_concept.items() if concept in facts), None)
