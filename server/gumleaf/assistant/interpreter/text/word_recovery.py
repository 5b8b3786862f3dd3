"""A second, more lenient correction for a request that was not fully understood as written."""

from collections.abc import Iterator
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from gumleaf.assistant.interpreter.text.language_model import (
    count_example_words,
    load_language_model,
)
from gumleaf.assistant.interpreter.text.phonetics import build_phonetic_key, score_sound
from gumleaf.assistant.interpreter.tokens import Token, Tokens, list_word_spans
from gumleaf.assistant.interpreter.vocabulary import has_word

MIN_KEYWORD_COUNT = 4
MIN_SOUND_SCORE = 0.72
MIN_FIT = 2.5
MIN_FIT_GAIN = 3.5


@cache
def load_keywords() -> dict[str, str]:
    """Return the frequent words of the examples, with their phonetic keys."""
    return {
        word: build_phonetic_key(word)
        for word, count in count_example_words().items()
        if count >= MIN_KEYWORD_COUNT and word.isalpha() and len(word) > 1
    }


def list_similar_keywords(spoken: str) -> Iterator[str]:
    keywords = load_keywords()
    for word, _, _ in process.extract(spoken, list(keywords), scorer=OSA.distance, score_cutoff=1):
        yield word
    key = build_phonetic_key(spoken)
    for _, _, word in process.extract(key, keywords, scorer=OSA.distance, score_cutoff=3):
        if score_sound(spoken, word) >= MIN_SOUND_SCORE:
            yield word


def recover_word(tokens: Tokens) -> list[Token] | None:
    """Replace the real words that a keyword would fit much better: "set nappy", "coal mum"."""
    model = load_language_model()
    candidates = []
    for start, end in list_word_spans(tokens):
        span = tokens[start:end]
        current_fit = max(
            model.score_fit(tokens[i].text, tokens, i, i + 1) for i in range(start, end)
        )
        if current_fit >= MIN_FIT or has_word(span, "never_corrected"):
            continue
        for keyword in list_similar_keywords("".join(token.text for token in span)):
            fit = model.score_fit(keyword, tokens, start, end)
            if fit >= max(MIN_FIT, current_fit + MIN_FIT_GAIN):
                candidates.append((fit - current_fit, start, end, keyword))
    if not candidates:
        return None
    _, start, end, keyword = max(candidates)
    return [
        *tokens[:start],
        Token(keyword, tokens[start].start, tokens[end - 1].end),
        *tokens[end:],
    ]
