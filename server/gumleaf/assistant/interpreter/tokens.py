"""The token that every stage reads and returns."""

import datetime as dt
from collections.abc import Callable, Iterable, Sequence
from enum import StrEnum, auto
from itertools import pairwise
from typing import NamedTuple

from gumleaf.assistant.interpreter.calls import Reference


class Kind(StrEnum):
    WORD = auto()
    PUNCTUATION = auto()
    NUMBER = auto()
    AMOUNT = auto()
    TIME = auto()
    DURATION = auto()
    DATE = auto()
    CHILD = auto()
    STAFF = auto()
    ROOM = auto()
    CENTRE = auto()

    @property
    def placeholder(self) -> str:
        return f"{{{self.value}}}"


class Mood(StrEnum):
    ASSERTED = auto()
    NEGATED = auto()
    FUTURE = auto()
    QUESTION = auto()


class Clock(NamedTuple):
    """A time as stated. Unless `is_exact`, `hour` may mean am or pm."""

    hour: int
    minute: int
    is_exact: bool = False


class Token(NamedTuple):
    text: str
    """The normalised word, or the placeholder of an entity."""
    start: int = 0
    end: int = 0
    """`start` and `end` are offsets into the original request."""
    kind: Kind = Kind.WORD
    is_capitalised: bool = False
    reference: Reference | None = None
    number: float | None = None
    """The value of a NUMBER, the millilitres of an AMOUNT or the minutes of a DURATION."""
    ounces: float | None = None
    clock: Clock | None = None
    date: dt.date | None = None
    is_today: bool = False
    concepts: frozenset[str] = frozenset()
    """The concepts of the vocabulary phrases that begin at this token."""
    continues_phrase: bool = False
    mood: Mood = Mood.ASSERTED
    is_excluded: bool = False
    ignored_kind: Kind | None = None
    """The former kind of an entity that is no argument, and so counts as a WORD."""


Tokens = Sequence[Token]
SpanMatch = tuple[int, Token]
"""The index after a matched span, and the token that replaces the span."""

SpanMatcher = Callable[[Tokens, int], SpanMatch | None]


class Reading(NamedTuple):
    """The tokens with one span replaced, and how plausible that mishearing is, from 0 to 1."""

    tokens: Tokens
    plausibility: float


BOUNDARY = Token(".", kind=Kind.PUNCTUATION)


def get_token(tokens: Tokens, index: int) -> Token:
    """Return the token at `index`, or a full stop beyond either end."""
    return tokens[index] if 0 <= index < len(tokens) else BOUNDARY


def get_text(tokens: Tokens, index: int) -> str:
    return get_token(tokens, index).text


def select_kind(tokens: Tokens, *kinds: Kind) -> list[Token]:
    return [token for token in tokens if token.kind in kinds]


def has_kind(tokens: Tokens, *kinds: Kind) -> bool:
    return any(token.kind in kinds for token in tokens)


def has_concept(tokens: Tokens, *concepts: str) -> bool:
    return any(not token.concepts.isdisjoint(concepts) for token in tokens)


def ignore_entity(token: Token) -> Token:
    is_entity = token.kind not in (Kind.WORD, Kind.PUNCTUATION)
    return token._replace(kind=Kind.WORD, ignored_kind=token.kind) if is_entity else token


def restore_entity(token: Token) -> Token:
    return token._replace(kind=token.ignored_kind or token.kind, ignored_kind=None)


def list_word_spans(tokens: Tokens, max_length: int = 3) -> list[tuple[int, int]]:
    """Return the start and end of each run of up to `max_length` ordinary words."""
    return [
        (start, end)
        for start in range(len(tokens))
        for end in range(start + 1, min(start + max_length, len(tokens)) + 1)
        if all(token.kind is Kind.WORD for token in tokens[start:end])
    ]


def merge_tokens(tokens: Tokens, kind: Kind) -> Token:
    """Return one placeholder token of `kind` that spans `tokens`."""
    return Token(kind.placeholder, tokens[0].start, tokens[-1].end, kind)


def replace_spans(tokens: Tokens, match_span: SpanMatcher) -> list[Token]:
    """Scan from left to right and replace each span that `match_span` finds at an index."""
    result = []
    index = 0
    while index < len(tokens):
        index, token = match_span(tokens, index) or (index + 1, tokens[index])
        result.append(token)
    return result


def quote_tokens(tokens: Tokens, request_text: str) -> str:
    """Return the user's own words for `tokens`, without the punctuation around them."""
    words = [token for token in tokens if token.kind is not Kind.PUNCTUATION]
    return request_text[words[0].start : words[-1].end] if words else ""


def cut_tokens(tokens: Tokens, indexes: Iterable[int]) -> list[Tokens]:
    bounds = sorted({0, *indexes, len(tokens)})
    return [tokens[start:end] for start, end in pairwise(bounds)]
