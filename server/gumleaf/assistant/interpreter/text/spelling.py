"""Corrects typing and dictation errors against the domain vocabulary."""

import math
from functools import cache
from itertools import pairwise, starmap
from typing import NamedTuple

from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.fuzzy_search import FuzzySearch
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    SpanMatch,
    Token,
    Tokens,
    replace_spans,
)

MIN_LENGTH_FOR_RARE_WORD = 4
MIN_LENGTH_FOR_TWO_EDITS = 6
EDIT_PENALTY = 4.0
SAME_LETTERS_BONUS = 1.5
FIRST_LETTER_BONUS = 1.0
FREQUENCY_WEIGHT = 0.6
ENGLISH_FIT_MARGIN = 0.55


class Correction(NamedTuple):
    score: float
    words: tuple[str, ...]
    edit_count: int
    fit: float


@cache
def load_spellings() -> FuzzySearch:
    """Return what a typo may be corrected to. "Fri" and "Dec" are too close to other words."""
    abbreviations = {word for word in load_matcher("calendar.yaml").list_words() if len(word) < 5}
    replaced_words = {w for w in load_matcher("replacements.yaml").list_words() if len(w) > 4}
    model = load_language_model()
    rare_abbreviations = {word for word in abbreviations if not model.get_frequency(word)}
    words = (model.vocabulary | replaced_words) - rare_abbreviations
    return FuzzySearch(filter(str.isalpha, words))


def is_plausible_double_typo(word: str, candidate: str) -> bool:
    """Unlisted slang is often two edits from some word: "yoinked" is not "zonked"."""
    is_familiar = len(candidate) >= 8 or load_language_model().get_frequency(candidate) > 1
    return is_familiar and word[0] == candidate[0] and len(set(word) - set(candidate)) <= 1


def list_corrections(tokens: Tokens, index: int) -> list[Correction]:
    model = load_language_model()
    word = tokens[index].text
    max_edits = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    corrections = []
    for candidate, edit_count in load_spellings().list_similar(word, max_edits):
        if edit_count > 1 and not is_plausible_double_typo(word, candidate):
            continue
        is_doubtful = len(word) < MIN_LENGTH_FOR_RARE_WORD or word[0] != candidate[0]
        if is_doubtful and not model.get_frequency(candidate):
            continue
        fit = model.score_fit(candidate, tokens, index, index + 1)
        score = (
            fit
            + FREQUENCY_WEIGHT * math.log(model.get_frequency(candidate) + 3)
            + SAME_LETTERS_BONUS * (set(word) <= set(candidate))
            + FIRST_LETTER_BONUS * (word[0] == candidate[0])
            - EDIT_PENALTY * edit_count
        )
        corrections.append(Correction(score, (candidate,), edit_count, fit))
    return corrections


def find_missing_space(word: str) -> Correction | None:
    model = load_language_model()
    for offset in range(2, len(word) - 1):
        if model.has_pair(word[:offset], word[offset:]):
            return Correction(0.0, (word[:offset], word[offset:]), edit_count=1, fit=2.0)
    return None


def find_correction(tokens: Tokens, index: int) -> Correction | None:
    """Return the likeliest correction of a word that is outside the domain vocabulary."""
    word = tokens[index].text
    best = max(list_corrections(tokens, index), default=None)
    is_one_edit = best is not None and best.edit_count == 1
    if frequency := get_english_frequency(word):
        # The more common the word is in English, the likelier it is to have been meant.
        min_fit = math.log10(frequency) + ENGLISH_FIT_MARGIN
        is_keyword = best is not None and best.words[0] in load_language_model().keywords
        return best if best and is_one_edit and is_keyword and best.fit >= min_fit else None
    return best if is_one_edit else find_missing_space(word) or best


def is_unknown_word(token: Token) -> bool:
    return (
        token.kind is Kind.WORD
        and len(token.text) > 1
        and token.text not in load_language_model().vocabulary
    )


def match_split_word(tokens: Tokens, index: int) -> SpanMatch | None:
    """Rejoin a long word that dictation has split: "per son", "an a phylaxis"."""
    model = load_language_model()
    for end in (index + 3, index + 2):
        words = [token.text for token in tokens[index:end] if token.kind is Kind.WORD]
        word = "".join(words)
        is_split = len(words) == end - index and not all(starmap(model.has_pair, pairwise(words)))
        is_split &= not model.keywords.issuperset(words)
        if is_split and len(word) >= MIN_LENGTH_FOR_TWO_EDITS and model.get_frequency(word):
            return end, Token(word, tokens[index].start, tokens[end - 1].end)
    return None


def correct_spelling(tokens: Tokens) -> list[Token]:
    result = replace_spans(tokens, match_split_word)
    for index in reversed(range(len(result))):
        token = result[index]
        if is_unknown_word(token) and (correction := find_correction(result, index)):
            result[index : index + 1] = [token._replace(text=word) for word in correction.words]
    return result
