"""Describes the surroundings of a position as n-grams, at three levels of detail."""

from collections.abc import Iterable, Iterator
from functools import lru_cache

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.classification.features import get_shape
from gumleaf.assistant.interpreter.tokens import Kind, Token, Tokens
from gumleaf.assistant.interpreter.vocabulary import get_words

PADDING = ["|"] * 4
COARSE_CLASSES = (
    *("conjunction", "question_word", "auxiliary", "subject_pronoun"),
    *("command", "past_verb", "own", "filler", "takes_child"),
)


def get_fine_class(token: Token) -> str:
    if token.kind is not Kind.WORD:
        return token.text if token.kind is Kind.PUNCTUATION else token.kind.placeholder
    name = "+".join(sorted(token.concepts)) or get_shape(token.text)
    return f"~{name}" if token.continues_phrase else name


@lru_cache(maxsize=4096)
def find_word_class(word: str) -> str | None:
    return next((name for name in COARSE_CLASSES if word in get_words(name)), None)


def get_coarse_class(token: Token) -> str:
    if token.is_excluded:
        return "excluded"
    if token.kind is not Kind.WORD:
        return token.kind.value
    if states_event([token]):
        return "event"
    return find_word_class(token.text) or ("~" if token.continues_phrase else "_")


class TokenViews:
    def __init__(self, tokens: Tokens) -> None:
        self._views = {
            "word": [*PADDING, *(token.text for token in tokens), *PADDING],
            "fine": [*PADDING, *map(get_fine_class, tokens), *PADDING],
            "coarse": [*PADDING, *map(get_coarse_class, tokens), *PADDING],
        }

    def list_ngrams(self, index: int, windows: Iterable[tuple[int, int]]) -> Iterator[str]:
        """Each window is the start and end of an n-gram, relative to `index`."""
        origin = len(PADDING) + index
        for start, end in windows:
            for name, symbols in self._views.items():
                yield f"{name}{start}:{' '.join(symbols[origin + start : origin + end])}"
