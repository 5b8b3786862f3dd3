"""Describes each position of a request as the possible start of a further clause."""

from itertools import product
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.annotation.moods import is_separator
from gumleaf.assistant.interpreter.classification.token_features import (
    TokenViews,
    get_coarse_class,
    get_fine_class,
)
from gumleaf.assistant.interpreter.linear_model import LinearModel
from gumleaf.assistant.interpreter.tokens import Kind, Token, Tokens, get_token
from gumleaf.assistant.interpreter.vocabulary import skip_words

START, INSIDE = "start", "inside"
SIDE_LENGTH = 8
WINDOWS = (
    *((start, start + 1) for start in range(-2, 2)),
    *((start, start + 2) for start in range(-2, 2)),
    *((start, start + 3) for start in range(-3, 1)),
    (-2, 2),
)


class Surroundings(NamedTuple):
    """`left` and `right` reach the nearest separator. `link` holds the words between them."""

    earlier: Tokens
    left: Tokens
    link: Tokens
    right: Tokens
    later: Tokens


def find_surroundings(tokens: Tokens, index: int, separators: list[int]) -> Surroundings:
    left_end = skip_words(tokens, index - 1, "punctuation", step=-1) + 1
    right_start = skip_words(tokens, index, "opener")
    left_start = max([0, left_end - SIDE_LENGTH, *(i for i in separators if i < left_end)])
    right_end = min([right_start + SIDE_LENGTH, *(i for i in separators if i > right_start)])
    return Surroundings(
        earlier=tokens[:index],
        left=tokens[left_start:left_end],
        link=tokens[left_end:right_start],
        right=tokens[right_start:right_end],
        later=tokens[right_end:],
    )


def list_facts(tokens: Tokens) -> list[str]:
    """Return the concepts and entity kinds of `tokens`, in order."""
    return [
        fact
        for token in tokens
        if token.kind is not Kind.PUNCTUATION
        for fact in (sorted(token.concepts) if token.kind is Kind.WORD else [token.kind.value])
    ]


def select_events(facts: list[str]) -> list[str]:
    neutral = get_concept_group("neutral")
    return [fact for fact in facts if fact not in neutral and fact != Kind.CHILD]


def has_value(facts: list[str]) -> bool:
    return Kind.AMOUNT in facts or not get_concept_group("value").isdisjoint(facts)


def describe_surroundings(sides: Surroundings) -> set[str]:
    earlier, left, right = map(list_facts, (sides.earlier, sides.left, sides.right))
    left_events, right_events = select_events(left), select_events(right)
    has_event, has_link = bool(select_events(earlier)), bool(sides.link)
    link = " ".join(token.text for token in sides.link[:2])
    fine_opening = [get_fine_class(token) for token in sides.right[:2]]
    coarse_opening = [get_coarse_class(token) for token in sides.right[:2]]
    left_opening = get_fine_class(get_token(sides.left, skip_words(sides.left, 0, "opener")))
    frame = f"{has_link} {Kind.CHILD in earlier} {Kind.CHILD in right}"
    has_times = f"{Kind.TIME in left} {Kind.TIME in right}"
    has_room = "whole_room" in earlier or Kind.ROOM in earlier
    drafts = get_concept_group("free_text").intersection(earlier)
    later_drafts = get_concept_group("free_text") & collect_concepts(sides.later)
    return {
        f"link:{link} {frame} {has_event} {bool(right_events)} {bool(drafts)}",
        f"link:{link} {coarse_opening} {has_event} {bool(drafts)}",
        f"exception:{has_room} {left[-1:]} {right[:1]} {has_value(earlier)} {has_value(right)}",
        f"values:{has_link} {has_room} {has_value(left)} {has_value(right)} {has_times}",
        f"opening:{has_link} {fine_opening}",
        f"opening:{frame} {fine_opening[:1]} {has_event} {bool(drafts)}",
        f"left opening:{has_link} {left_opening}",
        f"nearest:{left_events[-1:]} {right_events[:1]}",
        f"nearest:{frame} {left_events[-1:]} {bool(right_events)}",
        f"nearest:{frame} {has_event} {right_events[:1]}",
        *(f"left:{has_link} {fact}" for fact in left),
        *(f"right:{has_link} {fact}" for fact in right),
        *(f"both:{has_link} {fact}" for fact in right if fact in earlier),
        *(f"draft:{concept} {frame}" for concept in drafts),
        *(f"draft:{concept} {link} {coarse_opening[:1]}" for concept in drafts),
        *(f"in draft:{has_link} {fact}" for fact in right if drafts),
        *(f"later draft:{has_link} {concept}" for concept in later_drafts),
        *(f"pair:{pair}" for pair in product(left_events, right_events) if has_link),
        *(f"left word:{token.text}" for token in sides.left if has_link),
        *(f"right word:{token.text}" for token in sides.right if has_link),
    }


def can_start_clause(token: Token) -> bool:
    """Punctuation stays with the clause before it."""
    return token.kind is not Kind.PUNCTUATION and token.text != "'s"


def extract_boundary_features(tokens: Tokens) -> dict[int, set[str]]:
    """Return the features of each index at which a further clause could begin."""
    views = TokenViews(tokens)
    separators = [index for index in range(len(tokens)) if is_separator(tokens, index)]
    return {
        index: {
            "boundary",
            *describe_surroundings(find_surroundings(tokens, index, separators)),
            *views.list_ngrams(index, WINDOWS),
        }
        for index in range(1, len(tokens))
        if can_start_clause(tokens[index])
    }


def score_boundary(features: set[str], model: LinearModel) -> float:
    """Return the log-odds that a clause begins at the position with `features`."""
    inside_score, start_score = model.score_labels(features)
    return float(start_score - inside_score)
