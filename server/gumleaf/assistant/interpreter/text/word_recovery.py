"""A second, more lenient correction for a request that was not fully understood as written."""

from collections.abc import Iterator
from functools import cache, lru_cache
from statistics import fmean

from rapidfuzz import process
from rapidfuzz.distance import OSA

from gumleaf.assistant.interpreter.text.language_model import (
    count_example_words,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.phonetics import build_phonetic_key, score_sound
from gumleaf.assistant.interpreter.text.spelling import MIN_KEYWORD_COUNT
from gumleaf.assistant.interpreter.tokens import Reading, Token, Tokens, list_word_spans
from gumleaf.assistant.interpreter.vocabulary import has_word

MIN_SOUND_SCORE = 0.72
MIN_FIT = 2.0
MIN_FIT_GAIN = 3.0
FIT_WEIGHT = 0.015


@cache
def load_keywords() -> dict[str, str]:
    """Return the frequent words of the examples, with their phonetic keys."""
    return {
        word: build_phonetic_key(word)
        for word, count in count_example_words().items()
        if count >= MIN_KEYWORD_COUNT and word.isalpha() and len(word) > 1
    }


@lru_cache(maxsize=4096)
def score_similar_keywords(spoken: str) -> dict[str, float]:
    keywords = load_keywords()
    spelt_alike = process.extract(spoken, list(keywords), scorer=OSA.distance, score_cutoff=1)
    key = build_phonetic_key(spoken)
    sound_alike = process.extract(key, keywords, scorer=OSA.distance, score_cutoff=3, limit=10)
    scores = {word: score_sound(spoken, word) for _, _, word in sound_alike}
    return {word: MIN_SOUND_SCORE for word, _, _ in spelt_alike} | {
        word: score for word, score in scores.items() if score >= MIN_SOUND_SCORE
    }


def list_word_readings(tokens: Tokens) -> Iterator[Reading]:
    """Yield a reading for each span that a keyword would fit much better: "coal mum"."""
    model = load_language_model()
    fits = [model.score_fit(token.text, tokens, i, i + 1) for i, token in enumerate(tokens)]
    for start, end in list_word_spans(tokens):
        current_fit = fmean(fits[start:end])
        if current_fit >= MIN_FIT or has_word(tokens[start:end], "never_corrected"):
            continue
        spoken = "".join(token.text for token in tokens[start:end])
        for keyword, similarity in score_similar_keywords(spoken).items():
            fit = model.score_fit(keyword, tokens, start, end)
            if fit >= max(MIN_FIT, current_fit + MIN_FIT_GAIN):
                word = Token(keyword, tokens[start].start, tokens[end - 1].end)
                plausibility = min(similarity + FIT_WEIGHT * (fit - current_fit), 1.0)
                yield Reading([*tokens[:start], word, *tokens[end:]], plausibility)
