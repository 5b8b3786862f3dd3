"""A second, more lenient correction for a request that was not fully understood as written."""

from collections.abc import Iterator
from functools import cache

from gumleaf.assistant.interpreter.text.fuzzy_search import FuzzySearch
from gumleaf.assistant.interpreter.text.language_model import (
    get_english_frequency,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.phonetics import score_sound, score_spelling
from gumleaf.assistant.interpreter.tokens import Kind, Reading, Tokens

MIN_WORD_LENGTH = 3
MIN_SIMILARITY = 0.72
MIN_FIT = 1.0
MIN_FIT_GAIN = 1.0
FIT_WEIGHT = 0.03


@cache
def load_keywords() -> FuzzySearch:
    return FuzzySearch(filter(str.isalpha, load_language_model().keywords))


def list_word_readings(tokens: Tokens) -> Iterator[Reading]:
    """Yield a reading for each rare word that a similar keyword fits better: "start my bread"."""
    model = load_language_model()
    for index, token in enumerate(tokens):
        word = token.text
        if token.kind is not Kind.WORD or len(word) < MIN_WORD_LENGTH or word in model.keywords:
            continue
        if word.endswith(("ing", "ed")) and get_english_frequency(word):
            continue  # Another verb is another event: "sweeping" is not "sleeping".
        current_fit = model.score_fit(word, tokens, index, index + 1)
        for keyword, _ in load_keywords().list_similar(word, max_edits=1 + (len(word) > 3)):
            fit = model.score_fit(keyword, tokens, index, index + 1)
            similarity = max(score_spelling(word, keyword), score_sound(word, keyword))
            if similarity >= MIN_SIMILARITY and fit >= max(MIN_FIT, current_fit + MIN_FIT_GAIN):
                corrected = [*tokens[:index], token._replace(text=keyword), *tokens[index + 1 :]]
                yield Reading(corrected, min(similarity + FIT_WEIGHT * (fit - current_fit), 1.0))
