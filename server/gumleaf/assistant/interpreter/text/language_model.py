"""Word-pair statistics of the examples, which tell how well a word fits between two others."""

import math
from collections import Counter
from collections.abc import Iterable
from functools import cache
from itertools import pairwise

from spellchecker import SpellChecker

from gumleaf.assistant.interpreter.examples import load_examples
from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.numbers import load_number_words
from gumleaf.assistant.interpreter.tokens import BOUNDARY, Kind, Tokens, get_text
from gumleaf.assistant.interpreter.vocabulary import get_words, read_sections

MIN_NEIGHBOUR_SCORE = -2.0
UNIT_PAIR_COUNT = 10
NUMERIC_PLACEHOLDERS = {kind.placeholder for kind in (Kind.AMOUNT, Kind.TIME, Kind.DURATION)}


def get_symbol(word: str) -> str:
    """Return the word, or one symbol for all numbers and one for all punctuation."""
    if word in NUMERIC_PLACEHOLDERS or word[0].isdigit() or word in load_number_words():
        return Kind.NUMBER.placeholder
    return BOUNDARY.text if word in ",:?-/" else word


class LanguageModel:
    def __init__(self, pairs: Iterable[tuple[str, str]], other_words: Iterable[str]) -> None:
        self._pair_counts = Counter((get_symbol(left), get_symbol(right)) for left, right in pairs)
        self._word_counts: Counter[str] = Counter()
        self._neighbour_counts: Counter[str] = Counter()
        for pair, count in self._pair_counts.items():
            for word in pair:
                self._word_counts[word] += count
                self._neighbour_counts[word] += 1
        self._total_count = self._word_counts.total()
        self.vocabulary = frozenset({*self._word_counts, *other_words})

    def get_count(self, word: str) -> int:
        return self._word_counts[word]

    def has_pair(self, left: str, right: str) -> bool:
        return (get_symbol(left), get_symbol(right)) in self._pair_counts

    def _score_neighbour(self, word: str, neighbour: str, pair_count: int) -> float:
        """Return log(P(neighbour | word) / P(neighbour)), with Witten-Bell smoothing."""
        if not self._word_counts[word] or not self._word_counts[neighbour]:
            return 0.0
        prior = self._word_counts[neighbour] / self._total_count
        smoothing = self._neighbour_counts[word]
        probability = (2 * pair_count + smoothing * prior) / (self._word_counts[word] + smoothing)
        return max(math.log(probability / prior), MIN_NEIGHBOUR_SCORE)

    def score_fit(self, word: str, tokens: Tokens, start: int, end: int) -> float:
        """Score `word` in place of tokens[start:end]. Above 0 is a better fit than chance."""
        word = get_symbol(word)
        left, right = get_symbol(get_text(tokens, start - 1)), get_symbol(get_text(tokens, end))
        left_score = self._score_neighbour(word, left, self._pair_counts[left, word])
        return left_score + self._score_neighbour(word, right, self._pair_counts[word, right])


@cache
def load_language_model() -> LanguageModel:
    pairs = [
        (left.text, right.text)
        for example in load_examples()
        for left, right in pairwise([BOUNDARY, *example.tokens, BOUNDARY])
    ]
    # The examples hide units inside {amount} and {duration}.
    pairs += [(Kind.NUMBER.placeholder, unit) for unit in get_words("unit")] * UNIT_PAIR_COUNT
    words = {word for name in read_sections("word_classes.yaml") for word in get_words(name)}
    for file_name in (
        "concepts.yaml",
        "cues.yaml",
        "calendar.yaml",
        "clock.yaml",
        "age_groups.yaml",
    ):
        matcher = load_matcher(file_name)
        pairs.extend(matcher.list_word_pairs())
        words |= matcher.list_words()
    return LanguageModel(pairs, {*words, *load_number_words(), "hundred"})


@cache
def count_example_words() -> Counter[str]:
    return Counter(token.text for example in load_examples() for token in example.tokens)


@cache
def load_english_dictionary() -> SpellChecker:
    return SpellChecker(language="en")


def get_english_frequency(word: str) -> int:
    """Return the count of `word` in a general English corpus; 0 when it is not a word."""
    return load_english_dictionary()[word]
