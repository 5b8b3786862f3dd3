"""Reads the enumerated arguments of a clause, such as a nappy's detail or a meal's portion."""

from itertools import combinations, pairwise
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.classification.features import (
    extract_content_features,
    list_bigrams,
    list_symbols,
    select_content_tokens,
)
from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.interpreter.tokens import Mood, Tokens, has_concept
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, Tool

UNSTATED = "unstated"
# Below these probabilities the value is left out, so that the card asks for it.
MIN_CUED_PROBABILITY = 0.7
MIN_UNCUED_PROBABILITY = 0.9
MAX_CUE_COUNT = 6


class Attribute(NamedTuple):
    values: tuple[str, ...]
    tools: tuple[Tool, ...]


ATTRIBUTES = {
    "detail": Attribute(
        ("wet", "soiled", "wet_and_soiled", "dry", "accident"),
        (
            Tool.RECORD_NAPPY,
            Tool.RECORD_TOILET,
        ),
    ),
    "meal_portion": Attribute(("none", "some", "most", "all"), (Tool.RECORD_MEAL,)),
    "meal_type": Attribute(
        ("breakfast", "morning_tea", "lunch", "afternoon_tea", "late_snack"),
        (Tool.RECORD_MEAL,),
    ),
    "scope": Attribute(("room",), (*sorted(CHILD_RECORD_TOOLS), Tool.CREATE_MESSAGE_DRAFT)),
}
"""Each name is also that of a model, and of the concept group that hints at its values."""


def extract_value_features(name: str, tokens: Tokens, label: str) -> set[str]:
    """The order of the cues tells "wet, no, dirty" from "wet and dirty"."""
    cue_concepts = get_concept_group(name) | get_concept_group("value_modifier")
    cues = [
        symbol
        for token in tokens
        for symbol in list_symbols(token._replace(concepts=token.concepts & cue_concepts))
        if symbol[0] == "#"
    ][-MAX_CUE_COUNT:]
    return extract_content_features(select_content_tokens(tokens)).union(
        {label, f"cues:{cues}"},
        (f"cues:{label} {cue}" for cue in cues),
        (f"cues:{bigram}" for bigram in list_bigrams(cues)),
        (f"order:{each}" for length in (2, 3) for each in combinations(cues, length)),
    )


def find_only_cued_value(name: str, tokens: Tokens) -> str | None:
    """A concept named "wet" or "portion_most" states that value, unless another cue competes."""
    cues = collect_concepts(tokens, Mood.ASSERTED) & get_concept_group(name)
    if has_concept(tokens, "shared_time"):
        cues -= {"both", "portion_all"}
    values = [cue.removeprefix("portion_") for cue in cues]
    return values[0] if len(values) == 1 and values[0] in ATTRIBUTES[name].values else None


def is_denied(value: str, tokens: Tokens) -> bool:
    """Recognise "nappy not dirty", in which the only mention of `value` is negated."""
    is_asserted = value in collect_concepts(tokens, Mood.ASSERTED)
    denials = (left.text == "not" and value in right.concepts for left, right in pairwise(tokens))
    return any(denials) and not is_asserted


def find_value(name: str, tokens: Tokens, tool: Tool) -> str | None:
    value, probability = load_models()[name].predict_label(
        extract_value_features(name, tokens, tool)
    )
    is_cued = has_concept(tokens, *get_concept_group(name))
    min_probability = MIN_CUED_PROBABILITY if is_cued else MIN_UNCUED_PROBABILITY
    if probability >= min_probability:
        return None if value == UNSTATED or is_denied(value, tokens) else value
    return find_only_cued_value(name, tokens)
