"""Finds the phrases of a data file in a list of tokens.

In a phrase, `a/b` is a choice of words, `a?` is optional, `$name` is any word of that class in
word_classes.yaml, and `*` is an optional object such as "her" or "Ava and Leo". A word in
parentheses must be present but is not part of the phrase, so it keeps its own meaning. An adverb
may come between any two words.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from functools import cache
from itertools import pairwise, product
from typing import NamedTuple

from gumleaf.assistant.interpreter.tokens import BOUNDARY, Tokens
from gumleaf.assistant.interpreter.vocabulary import expand_word, get_words, load_lists

MAX_OBJECT_LENGTH = 24


class Element(NamedTuple):
    words: frozenset[str]
    is_optional: bool
    is_context: bool = False


class Phrase(NamedTuple):
    name: str
    elements: tuple[Element, ...]


class PhraseMatch(NamedTuple):
    name: str
    indexes: tuple[int, ...]
    """The indexes of the phrase's own words, without its object and context."""
    has_context: bool = False

    @property
    def end(self) -> int:
        return self.indexes[-1] + 1

    def overrides(self, other: "PhraseMatch") -> bool:
        if self.indexes == other.indexes:
            return self.has_context and not other.has_context
        return set(self.indexes) > set(other.indexes)


OBJECT = Element(frozenset(), is_optional=True)


@cache
def parse_element(text: str) -> Element:
    if text == "*":
        return OBJECT
    choices = text.strip("()?").split("/")
    words = frozenset(word for choice in choices for word in expand_word(choice))
    return Element(words, is_optional="?" in text, is_context="(" in text)


def find_object_ends(words: Sequence[str], start: int) -> Iterator[int]:
    """Yield each index at which an object that begins at `start` could end."""
    yield start
    for index in range(start, min(len(words), start + MAX_OBJECT_LENGTH)):
        if words[index] in get_words("object"):
            yield index + 1
        elif words[index] not in get_words("list_separator"):
            return


def match_elements(
    elements: Sequence[Element], words: Sequence[str], index: int
) -> tuple[int, ...] | None:
    if not elements:
        return ()
    element, remaining = elements[0], elements[1:]
    if element is OBJECT:
        matches = (match_elements(remaining, words, end) for end in find_object_ends(words, index))
        return next((match for match in matches if match is not None), None)
    if index < len(words) and words[index] in element.words:
        indexes = match_elements(remaining, words, index + 1)
        if indexes is not None:
            return indexes if element.is_context else (index, *indexes)
    indexes = match_elements(remaining, words, index) if element.is_optional else None
    if indexes is None and index < len(words) and words[index] in get_words("adverb"):
        return match_elements(elements, words, index + 1)
    return indexes


class PhraseMatcher:
    def __init__(self, lists: Mapping[str, Sequence[str]]) -> None:
        self._phrases = [
            Phrase(name, tuple(map(parse_element, text.split())))
            for name, texts in lists.items()
            for text in texts
        ]
        self._phrases_by_first_word: dict[str, list[Phrase]] = defaultdict(list)
        self._phrases_by_first_pair: dict[tuple[str, ...], list[Phrase]] = defaultdict(list)
        for phrase in self._phrases:
            self._index_phrase(phrase)

    def _index_phrase(self, phrase: Phrase) -> None:
        """Index by the first two words where possible: many phrases begin with "is" or "had"."""
        first, *others = phrase.elements
        second_words: set[str] = set()
        for element in others:
            second_words |= get_words("object_start") if element is OBJECT else element.words
            if not element.is_optional:
                for pair in product(first.words, second_words):
                    self._phrases_by_first_pair[pair].append(phrase)
                return
        for word in first.words:
            self._phrases_by_first_word[word].append(phrase)

    def list_words(self) -> set[str]:
        elements = {element for phrase in self._phrases for element in phrase.elements}
        return {word for element in elements for word in element.words}

    def list_word_pairs(self) -> set[tuple[str, str]]:
        return {
            pair
            for phrase in self._phrases
            for first, second in pairwise(phrase.elements)
            for pair in product(first.words, second.words)
        }

    def _match_words(self, words: Sequence[str], index: int) -> list[PhraseMatch]:
        pair = tuple(words[index : index + 2])
        phrases = [
            *self._phrases_by_first_word.get(words[index], ()),
            *self._phrases_by_first_pair.get(pair, ()),
        ]
        if pair[-1] in get_words("adverb"):
            phrases += self._phrases_by_first_pair.get(tuple(words[index : index + 3 : 2]), ())
        return [
            PhraseMatch(phrase.name, indexes, any(each.is_context for each in phrase.elements))
            for phrase in phrases
            if (indexes := match_elements(phrase.elements, words, index))
        ]

    def match_longest(self, tokens: Tokens, index: int) -> PhraseMatch | None:
        """Return the longest phrase that begins at `index`."""
        words = [token.text for token in (*tokens[index : index + MAX_OBJECT_LENGTH], BOUNDARY)]
        matches = self._match_words(words, 0)
        if not matches:
            return None
        name, offsets, _ = max(matches, key=lambda match: match.end)
        return PhraseMatch(name, tuple(index + offset for offset in offsets))

    def find_all(self, tokens: Tokens) -> list[PhraseMatch]:
        """Return every match whose words are not all part of a longer match."""
        words = [token.text for token in (*tokens, BOUNDARY)]
        matches = [
            match for index in range(len(tokens)) for match in self._match_words(words, index)
        ]
        matches_by_index = defaultdict(list)
        for match in matches:
            for index in match.indexes:
                matches_by_index[index].append(match)
        return [
            match
            for match in matches
            if not any(other.overrides(match) for other in matches_by_index[match.indexes[0]])
        ]


@cache
def load_matcher(file_name: str) -> PhraseMatcher:
    return PhraseMatcher(load_lists(file_name))
