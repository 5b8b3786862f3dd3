"""Tags the phrases of concepts.yaml, so that "conked out" and "asleep" look alike later on."""

from collections import defaultdict
from functools import cache, lru_cache

from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.language_model import get_english_frequency
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import get_words, is_word, load_lists, skip_words

CONCEPT_FILES = ("concepts.yaml", "cues.yaml")
MAX_DOSE_ML = 20


def tag_concepts(tokens: Tokens) -> list[Token]:
    concepts_by_index = defaultdict(set)
    continuing_indexes: set[int] = set()
    for match in (each for name in CONCEPT_FILES for each in load_matcher(name).find_all(tokens)):
        concepts_by_index[match.indexes[0]].add(match.name)
        continuing_indexes.update(range(match.indexes[0] + 1, match.end))
    for index, token in enumerate(tokens):
        if word_classes := get_word_class_concepts(token.text):
            concepts_by_index[index].update(word_classes)
    result = list(tokens)
    for index in continuing_indexes.union(concepts_by_index):
        result[index] = tokens[index]._replace(
            concepts=tokens[index].concepts.union(concepts_by_index.get(index, ())),
            continues_phrase=index in continuing_indexes,
        )
    result = [tag_unlisted_medicine(result, index) for index in range(len(result))]
    return [demote_circumstance(result, index) for index in range(len(result))]


def tag_unlisted_medicine(tokens: Tokens, index: int) -> Token:
    """No list has every medicine, so an amount of an unknown substance counts as one."""
    token = tokens[index]
    if not is_unexplained_word(token) or has_concept(tokens[index + 1 : index + 3], "bottle"):
        return token
    amount_index = skip_words(tokens, index - 1, "substance_link", step=-1)
    amount = get_token(tokens, amount_index)
    if amount.kind is not Kind.AMOUNT or not amount.number:
        return token
    # Directly after a feed-sized amount, an English word is a remark: "120 ml happily".
    is_substance = (
        amount.number <= MAX_DOSE_ML
        or tokens[amount_index + 1].text == "of"
        or not get_english_frequency(token.text)
    )
    return token._replace(concepts=frozenset({"medication"})) if is_substance else token


def demote_circumstance(tokens: Tokens, index: int) -> Token:
    """In "had 120 before falling asleep", the sleep only says when the bottle was."""
    token = tokens[index]
    if token.concepts.isdisjoint(get_concept_group("occasion")):
        return token
    marker = get_token(tokens, skip_words(tokens, index - 1, "occasion_link", step=-1))
    if marker.continues_phrase or not is_word(marker, "occasion_marker"):
        return token
    return token._replace(concepts=frozenset({"background"}))


@cache
def get_concept_group(name: str) -> frozenset[str]:
    return frozenset(load_lists("concept_groups.yaml").get(name, ()))


@lru_cache(maxsize=4096)
def get_word_class_concepts(word: str) -> frozenset[str]:
    return frozenset(name for name in get_concept_group("word_class") if word in get_words(name))


def collect_concepts(tokens: Tokens, *moods: Mood) -> set[str]:
    """Return the concepts of the tokens in `moods`, or of every token when none is given."""
    return {
        concept
        for token in tokens
        if not moods or token.mood in moods
        for concept in token.concepts
    }


def states_event(tokens: Tokens) -> bool:
    return has_kind(tokens, Kind.AMOUNT) or any(
        token.concepts - get_concept_group("neutral") for token in tokens
    )


def is_unexplained_word(token: Token) -> bool:
    return token.kind is Kind.WORD and not (
        token.concepts or token.continues_phrase or is_word(token, "function_word")
    )


def count_unexplained_words(tokens: Tokens) -> int:
    return sum(is_unexplained_word(token) for token in tokens)
