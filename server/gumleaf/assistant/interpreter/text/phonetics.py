"""Scores how alike two names look or sound."""

import re
from functools import cache, lru_cache
from itertools import product
from typing import NamedTuple

from rapidfuzz.distance import OSA

from gumleaf.assistant.interpreter.vocabulary import load_lists

# Australian English drops r, and h, w and y only colour the vowel, unless a vowel follows.
SILENT_LETTER_PATTERN = re.compile(r"(?<=[aeiou])r(?![aeiou])|(?<=.)h|(?<=[aeiou])w")
REPEATED_LETTER_PATTERN = re.compile(r"(.)(?=\1)")
SOUND_CLASSES = str.maketrans("eioubdgvjm", "aaaaptkfcn")
SAME_SOUND_SCORE = 0.95


@cache
def load_spelling_rules() -> tuple[re.Pattern[str], dict[str, str]]:
    lists = load_lists("sounds.yaml")
    sounds = {spelling: sound for sound, spellings in lists.items() for spelling in spellings}
    longest_first = sorted(sounds, key=len, reverse=True)
    return re.compile("|".join(map(re.escape, longest_first))), sounds


def collapse_repeats(text: str) -> str:
    return REPEATED_LETTER_PATTERN.sub("", text)


def build_phonetic_key(name: str) -> str:
    """Respell `name` by sound. Unlike Metaphone it keeps vowels, which short names differ by."""
    pattern, sounds = load_spelling_rules()
    respelt = pattern.sub(lambda match: sounds[match.group()], f"^{name}$").strip("^$")
    return collapse_repeats(SILENT_LETTER_PATTERN.sub("", collapse_repeats(respelt)))


class Pronunciation(NamedTuple):
    key: str
    sound_classes: str
    """The key with each group of confusable sounds reduced to one letter."""


@lru_cache(maxsize=16384)
def list_pronunciations(name: str) -> tuple[Pronunciation, ...]:
    """Return two for a name with "ch", which is soft in Charlie and hard in Chiara."""
    keys = map(build_phonetic_key, dict.fromkeys((name, name.replace("ch", "k"))))
    return tuple(Pronunciation(key, collapse_repeats(key.translate(SOUND_CLASSES))) for key in keys)


def score_sound(first: str, second: str) -> float:
    """Return a similarity from 0 to 1 in which a confusable sound costs half an edit."""
    return SAME_SOUND_SCORE * max(
        OSA.normalized_similarity(left.key, right.key) / 2
        + OSA.normalized_similarity(left.sound_classes, right.sound_classes) / 2
        for left, right in product(list_pronunciations(first), list_pronunciations(second))
    )


def score_spelling(first: str, second: str) -> float:
    """Return a similarity from 0 to 1 in which swapped, doubled or dropped letters cost less."""
    edit_cost = 1.0 - 0.15 * (set(first) <= set(second)) - 0.35 * (set(first) == set(second))
    return 1 - edit_cost * OSA.distance(first, second) / (max(len(first), len(second)) + 1)
