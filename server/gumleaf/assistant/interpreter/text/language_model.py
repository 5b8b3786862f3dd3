"""Word-pair statistics of the examples, which tell how well a word fits between two others."""

import gzip
import json
import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.text.numbers import load_number_words
from gumleaf.assistant.interpreter.tokens import BOUNDARY, Kind, Tokens, get_text
from gumleaf.assistant.interpreter.vocabulary import FITTED_DIRECTORY, get_words, read_sections

WORD_PAIRS_PATH = FITTED_DIRECTORY / "word_pairs.json.gz"
PHRASE_FILES = ("concepts.yaml", "cues.yaml", "calendar.yaml", "clock.yaml", "age_groups.yaml")
FREQUENCY_BASE = 50_000
"""A frequency is a count per this many words, so it does not depend on the number of examples."""
MIN_FREQUENCY = 0.8
MIN_KEYWORD_FREQUENCY = 5.0
MIN_TYPO_LENGTH = 4
MIN_NEIGHBOUR_SCORE = -2.0
UNIT_PAIR_FREQUENCY = 10
NUMERIC_PLACEHOLDERS = {kind.placeholder for kind in (Kind.AMOUNT, Kind.TIME, Kind.DURATION)}

PairCounts = Mapping[tuple[str, str], int]


@lru_cache(maxsize=16384)
def get_symbol(word: str) -> str:
    """Return the word, or one symbol for all numbers and one for all punctuation."""
    if word in NUMERIC_PLACEHOLDERS or word[0].isdigit() or word in load_number_words():
        return Kind.NUMBER.placeholder
    return BOUNDARY.text if word in ",:?-/" else word


class LanguageModel:
    def __init__(
        self, example_pairs: PairCounts, listed_pairs: PairCounts, listed_words: Iterable[str]
    ) -> None:
        """`listed_pairs` and `listed_words` come from the phrase files and count however rare."""
        scale = FREQUENCY_BASE / sum(example_pairs.values())
        frequencies: dict[str, float] = defaultdict(float)
        for (word, _), count in example_pairs.items():
            frequencies[word] += scale * count
        self.keywords = frozenset(w for w, f in frequencies.items() if f >= MIN_KEYWORD_FREQUENCY)
        # The examples contain typos, misheard words and stray names, which are not vocabulary.
        self._frequencies = {
            word: frequency
            for word, frequency in frequencies.items()
            if frequency >= MIN_FREQUENCY and not self._is_misspelt_keyword(word)
        }
        self.vocabulary = frozenset({*self._frequencies, *listed_words})
        self._pairs: dict[tuple[str, str], float] = defaultdict(float)
        for pairs, weight in ((example_pairs, scale), (listed_pairs, 1.0)):
            for (left, right), count in pairs.items():
                self._pairs[get_symbol(left), get_symbol(right)] += weight * count
        self._totals: dict[str, float] = defaultdict(float)
        self._neighbour_counts: dict[str, float] = defaultdict(float)
        for pair, frequency in self._pairs.items():
            for word in pair:
                self._totals[word] += frequency
                self._neighbour_counts[word] += min(frequency, 1.0)
        self._grand_total = sum(self._totals.values())

    def _is_misspelt_keyword(self, word: str) -> bool:
        if len(word) < MIN_TYPO_LENGTH or word in self.keywords or get_english_frequency(word):
            return False
        return bool(process.extractOne(word, self.keywords, scorer=OSA.distance, score_cutoff=1))

    def get_frequency(self, word: str) -> float:
        """Return the frequency of `word` in the examples, or 0 below MIN_FREQUENCY."""
        return self._frequencies.get(word, 0.0)

    def get_pair_frequency(self, left: str, right: str) -> float:
        return self._pairs.get((get_symbol(left), get_symbol(right)), 0.0)

    def has_pair(self, left: str, right: str) -> bool:
        return self.get_pair_frequency(left, right) >= MIN_FREQUENCY

    def _score_pair(self, left: str, right: str, word: str) -> float:
        """Return log(P(neighbour | word) / P(neighbour)), with Witten-Bell smoothing."""
        if not all(each in self.vocabulary and each in self._totals for each in (left, right)):
            return 0.0
        prior = self._totals[right if word == left else left] / self._grand_total
        smoothing = self._neighbour_counts[word]
        frequency = self._pairs.get((left, right), 0.0)
        probability = (2 * frequency + smoothing * prior) / (self._totals[word] + smoothing)
        return max(math.log(probability / prior), MIN_NEIGHBOUR_SCORE)

    def score_fit(self, phrase: str, tokens: Tokens, start: int, end: int) -> float:
        """Score `phrase` in place of tokens[start:end]. Above 0 is a better fit than chance."""
        words = phrase.split()
        first, last = get_symbol(words[0]), get_symbol(words[-1])
        left, right = get_symbol(get_text(tokens, start - 1)), get_symbol(get_text(tokens, end))
        return self._score_pair(left, first, first) + self._score_pair(last, right, last)


def save_word_pairs(pairs: Counter[tuple[str, str]]) -> None:
    rows = sorted([*pair, count] for pair, count in pairs.items())
    WORD_PAIRS_PATH.write_bytes(gzip.compress(json.dumps(rows).encode(), mtime=0))


def load_word_pairs() -> Counter[tuple[str, str]]:
    rows = json.loads(gzip.decompress(WORD_PAIRS_PATH.read_bytes()))
    return Counter({(left, right): count for left, right, count in rows})


@cache
def load_language_model() -> LanguageModel:
    # The examples hide units inside {amount} and {duration}.
    units = get_words("unit")
    pairs = Counter({(Kind.NUMBER.placeholder, unit): UNIT_PAIR_FREQUENCY for unit in units})
    words = {word for name in read_sections("word_classes.yaml") for word in get_words(name)}
    for file_name in PHRASE_FILES:
        matcher = load_matcher(file_name)
        pairs.update(matcher.list_word_pairs())
        words |= matcher.list_words()
    return LanguageModel(load_word_pairs(), pairs, {*words, *load_number_words(), "hundred"})


@cache
def load_english_dictionary() -> SpellChecker:
    return SpellChecker(language="en")


def get_english_frequency(word: str) -> int:
    """Return the count of `word` in a general English corpus; 0 when it is not a word."""
    return load_english_dictionary()[word]
