"""Scores how alike two names look or sound."""

import re
from functools import cache, lru_cache
from itertools import groupby

from rapidfuzz.distance import OSA

from gumleaf.assistant.interpreter.vocabulary import load_lists

# Australian English drops r, and h, w and y only colour the vowel, unless a vowel follows.
SILENT_LETTER_PATTERN = re.compile(r"(?<=[aeiou])r(?![aeiou])|(?<=.)h|(?<=[aeiou])w")
SOUND_CLASSES = str.maketrans("eioubdgvjm", "aaaaptkfcn")
SAME_SOUND_SCORE = 0.95


@cache
def load_spelling_rules() -> tuple[re.Pattern[str], dict[str, str]]:
    lists = load_lists("sounds.yaml")
    sounds = {spelling: sound for sound, spellings in lists.items() for spelling in spellings}
    longest_first = sorted(sounds, key=len, reverse=True)
    return re.compile("|".join(map(re.escape, longest_first))), sounds


def collapse_repeats(text: str) -> str:
    return "".join(letter for letter, _ in groupby(text))


@lru_cache(maxsize=16384)
def build_phonetic_key(name: str) -> str:
    """Respell `name` by sound. Unlike Metaphone it keeps vowels, which short names differ by."""
    pattern, sounds = load_spelling_rules()
    respelt = pattern.sub(lambda match: sounds[match.group()], f"^{name}$").strip("^$")
    return collapse_repeats(SILENT_LETTER_PATTERN.sub("", collapse_repeats(respelt)))


def reduce_to_sound_classes(key: str) -> str:
    return collapse_repeats(key.translate(SOUND_CLASSES))


def score_keys(first_key: str, second_key: str) -> float:
    key_score = OSA.normalized_similarity(first_key, second_key)
    class_score = OSA.normalized_similarity(
        reduce_to_sound_classes(first_key), reduce_to_sound_classes(second_key)
    )
    return SAME_SOUND_SCORE * (key_score + class_score) / 2


def score_sound(first: str, second: str) -> float:
    """Return a similarity from 0 to 1 in which a confusable sound costs half an edit."""
    # "Ch" is soft in Charlie and hard in Chiara.
    readings = {(first, second), (first.replace("ch", "k"), second.replace("ch", "k"))}
    return max(score_keys(*map(build_phonetic_key, reading)) for reading in readings)


def score_spelling(first: str, second: str) -> float:
    """Return a similarity from 0 to 1 in which swapped, doubled or dropped letters cost less."""
    edit_cost = 1.0 - 0.15 * (set(first) <= set(second)) - 0.35 * (set(first) == set(second))
    return 1 - edit_cost * OSA.distance(first, second) / (max(len(first), len(second)) + 1)
