"""Lists the spans that could be clauses, with the features that score them."""

from collections.abc import Mapping, Sequence
from itertools import combinations, groupby
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.moods import is_separator, mark_moods
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.classification.features import (
    extract_label_features,
    list_events,
)
from gumleaf.assistant.interpreter.classification.token_features import get_coarse_class
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.vocabulary import skip_words

CONTEXT_LENGTH = 16
MAX_COUNT = 3
MAX_PAIRED_EVENTS = 8
MAX_CUT_DISTANCE = 7

Span = tuple[int, int]


class Candidate(NamedTuple):
    start: int
    tokens: list[Token]
    span_features: set[str]
    label_features: set[str]


def select_clause_tokens(tokens: Tokens, start: int, end: int) -> list[Token]:
    """A cut inside "except Noah, Leo was soiled" ends the exclusion."""
    is_inside_exclusion = get_token(tokens, start - 1).is_excluded
    names_end = min(skip_words(tokens, start, "child_list"), end) if is_inside_exclusion else start
    names = [token._replace(is_excluded=False) for token in tokens[start:names_end]]
    return mark_moods([*names, *tokens[names_end:end]])


def list_value_outline(tokens: Tokens) -> list[str]:
    """Return the order of a span's targets, times, meals and values, such as room value child."""
    outline = []
    for token in tokens:
        outline += [token.kind.value] * (token.kind in (Kind.CHILD, Kind.TIME))
        outline += ["room"] * has_room_target([token]) + ["repair"] * ("repair" in token.concepts)
        outline += ["value"] * (token.kind is Kind.AMOUNT)
        outline += [
            name for name in ("value", "meal_type") if token.concepts & get_concept_group(name)
        ]
    return [name for name, _ in groupby(outline)]


def extract_span_features(tokens: Tokens) -> set[str]:
    """Describe what makes a span more or less than one clause, such as a second time or name."""
    name_count = sum(not tokens[indexes[0]].is_excluded for indexes in find_name_lists(tokens))
    events = list_events(tokens)
    counts = {
        "names": name_count,
        "targets": name_count + has_concept(tokens, "whole_room"),
        "times": len(select_kind(tokens, Kind.TIME)),
        "amounts": len(select_kind(tokens, Kind.AMOUNT, Kind.NUMBER)),
        "rooms": len(select_kind(tokens, Kind.ROOM)),
        "events": len(events),
        "meals": len(get_concept_group("meal_type").intersection(events)),
        "values": len(get_concept_group("value").intersection(events)),
        "repeats": len(events) - len(set(events)),
        "moods": len({token.mood for token in tokens if token.kind is not Kind.PUNCTUATION}),
        "separators": sum(is_separator(tokens, index) for index in range(1, len(tokens) - 1)),
        "length": len(tokens) // 4,
        "free text": has_concept(tokens, *get_concept_group("free_text")),
    }
    facts = [f"{name}={min(count, MAX_COUNT):d}" for name, count in counts.items()]
    outline = [
        name
        for name, _ in groupby(
            get_coarse_class(token) for token in tokens if not token.continues_phrase
        )
    ]
    return {
        *facts,
        *map(" ".join, combinations(facts, 2)),
        *(f"repeated:{event}" for event in events if events.count(event) > 1),
        *(f"together:{pair}" for pair in combinations(sorted(set(events[:MAX_PAIRED_EVENTS])), 2)),
        f"outline:{outline}",
        f"values:{list_value_outline(tokens)}",
        f"ends:{outline[:2]} {outline[-2:]}",
        f"ends:{outline[:1]} {outline[-1:]} {bool(events)} {name_count}",
    }


def list_spans(cuts: Sequence[int]) -> list[Span]:
    """Pair nearby cuts, and those near either end, between which a long draft may lie."""
    return [
        (cuts[first], cuts[last])
        for first, last in combinations(range(len(cuts)), 2)
        if last - first <= MAX_CUT_DISTANCE or first + len(cuts) - last <= MAX_CUT_DISTANCE
    ]


def build_candidates(
    tokens: Tokens, spans: Sequence[Span], boundary_features: Mapping[int, set[str]]
) -> list[Candidate]:
    marked_tokens = mark_moods(tokens)
    candidates = []
    for start, end in spans:
        clause_tokens = select_clause_tokens(tokens, start, end)
        preceding = marked_tokens[max(start - CONTEXT_LENGTH, 0) : start]
        following = marked_tokens[end : end + CONTEXT_LENGTH]
        span_features = extract_span_features(clause_tokens).union(boundary_features.get(start, ()))
        label_features = extract_label_features(clause_tokens, preceding, following)
        candidates.append(Candidate(start, clause_tokens, span_features, label_features))
    return candidates
