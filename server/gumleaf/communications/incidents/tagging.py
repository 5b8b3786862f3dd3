"""Splits an incident description into phrases and tags each one from vocabulary.yaml."""

import re
from collections import ChainMap
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from pathlib import Path

import yaml

from gumleaf.families.matching import strip_accents

MAX_PHRASE_WORD_COUNT = 4
MIN_MISSPELLED_LENGTH = 6

_HOUR = r"(\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)"
_MINUTE = r"([:. ]?\d\d| (ten|fifteen|twenty|thirty|forty|fifty|oh)([ -]five)?)"
_TIME_SUFFIX = r"( ?(am|pm|ish|o'?clock))"
_TIME = (
    rf"((at|about|around|approx|roughly|@) ?)+(?!3\d){_HOUR}{_MINUTE}?{_TIME_SUFFIX}?"
    r"(?! ?(cm|mm|cent|min|sec|inch|times|past|to )|[.:]\d)|"
    rf"((at|about|around) )*(quarter|half|five|ten|twenty( five)?) (past|to) {_HOUR}|"
    rf"\d\d?:\d\d{_TIME_SUFFIX}?|{_HOUR}{_MINUTE}?{_TIME_SUFFIX}|[01]?\d\.[0-5]\d|"
    r"(this|in the) (morning|afternoon|arvo)|yesterday|today|just now|\w+ (minutes|mins?) ago|"
    r"at (lunch|(morning|afternoon) tea|pick ?up|drop ?off|noon|midday|\w+ ?time)( time)?(?! table)"
)
_FIELD_LABEL = r"(injury|injuries|first aid|treatment|location):"
_WORD_PATTERN = re.compile(
    rf"(?P<time>({_TIME})\b)|(?P<punctuation>{_FIELD_LABEL}|[^\w \t&+])|"
    r"\d+\.\d+|\w+(['-]\w+)*|[&+]",
    re.IGNORECASE,
)


class Tag(StrEnum):
    INJURY = auto()
    BODY_PART = auto()
    TREATMENT = auto()
    POSSIBLE_TREATMENT = auto()
    TREATMENT_VERB = auto()
    PLACE = auto()
    FIXTURE = auto()
    PLACE_PREPOSITION = auto()
    OTHER_PREPOSITION = auto()
    DETERMINER = auto()
    WITNESS_VERB = auto()
    WITNESS_LABEL = auto()
    PERSON = auto()
    CHILD = auto()
    CONJUNCTION = auto()
    PRONOUN = auto()
    NEGATION = auto()
    FILLER = auto()
    TIME = auto()
    PUNCTUATION = auto()
    OTHER = auto()


CLAUSE_BOUNDARY_TAGS = {Tag.PUNCTUATION, Tag.CONJUNCTION, Tag.PRONOUN}
PREPOSITION_TAGS = {Tag.PLACE_PREPOSITION, Tag.OTHER_PREPOSITION}


@dataclass(frozen=True)
class Phrase:
    tag: Tag
    text: str
    # Character offsets in the description.
    start: int
    end: int


def tag_phrases(description: str, name_tags: Mapping[str, Tag]) -> list[Phrase]:
    """Return the phrases of description. name_tags adds names to the vocabulary."""
    names = {_normalize_phrase(name): tag for name, tag in name_tags.items()}
    tags = ChainMap(names, _load_vocabulary())
    words = list(_WORD_PATTERN.finditer(description.replace("’", "'")))
    phrases = []
    index = 0
    while index < len(words):
        word_count, tag = _match_phrase(words[index : index + MAX_PHRASE_WORD_COUNT], tags)
        start, end = words[index].start(), words[index + word_count - 1].end()
        phrases.append(Phrase(tag, description[start:end], start, end))
        index += word_count
    return phrases


def get_tag(phrases: Sequence[Phrase], index: int) -> Tag:
    """Return the tag at index. Both ends of the description count as punctuation."""
    return phrases[index].tag if 0 <= index < len(phrases) else Tag.PUNCTUATION


def skip_tags(phrases: Sequence[Phrase], index: int, tags: set[Tag], step: int = 1) -> int:
    """Return the first index, moving by step, whose tag is not in tags. It may be out of range."""
    while 0 <= index < len(phrases) and phrases[index].tag in tags:
        index += step
    return index


def is_treatment(phrases: Sequence[Phrase], index: int) -> bool:
    if get_tag(phrases, index) is Tag.POSSIBLE_TREATMENT:
        return any(phrase.tag in (Tag.INJURY, Tag.BODY_PART) for phrase in phrases[:index])
    return get_tag(phrases, index) is Tag.TREATMENT


def _match_phrase(words: Sequence[re.Match[str]], tags: Mapping[str, Tag]) -> tuple[int, Tag]:
    """Return the word count and tag of the longest known phrase at the start of words."""
    if words[0]["time"]:
        return 1, Tag.TIME
    if words[0]["punctuation"]:
        return 1, Tag.PUNCTUATION
    for word_count in range(len(words), 0, -1):
        text = _normalize_phrase(" ".join(word[0] for word in words[:word_count]))
        if tag := tags.get(text) or tags.get(re.sub(r"(?<=\w{3})'?s$", "", text)):
            return word_count, tag
    return 1, Tag.OTHER


def _normalize_phrase(text: str) -> str:
    return strip_accents(text).casefold().strip()


@cache
def _load_vocabulary() -> dict[str, Tag]:
    sections = yaml.safe_load(Path(__file__).with_name("vocabulary.yaml").read_text("utf-8"))
    tags = {
        _normalize_phrase(phrase): Tag(name)
        for name, phrases in sections.items()
        for phrase in phrases.split(",")
    }
    misspellings = {
        misspelling: tag
        for phrase, tag in tags.items()
        if len(phrase) >= MIN_MISSPELLED_LENGTH and " " not in phrase
        for misspelling in _generate_misspellings(phrase)
    }
    return misspellings | tags


def _generate_misspellings(word: str) -> Iterator[str]:
    """Yield word with an inner letter omitted, and with that letter swapped with the next."""
    for index in range(1, len(word) - 1):
        yield word[:index] + word[index + 1 :]
        yield word[:index] + word[index + 1] + word[index] + word[index + 2 :]
