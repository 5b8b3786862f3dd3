"""Finds what a question is about, which selects the sentence that leads its reply.

A missed topic costs little: the reply leads with a general sentence, and the card has it all.
"""

from enum import StrEnum, auto
from pathlib import Path

import yaml

from gumleaf.families.matching import split_words


class Topic(StrEnum):
    NAPPY = auto()
    TOILET = auto()
    BOTTLE = auto()
    MEAL = auto()
    SLEEP = auto()
    SLEEP_CHECK = auto()
    SUNSCREEN = auto()
    AGE = auto()
    HEALTH = auto()
    ARRIVAL = auto()
    DEPARTURE = auto()
    ABSENCE = auto()
    CERTIFICATE = auto()
    VACANCY = auto()
    FORECAST = auto()
    BOOKING = auto()
    LEAVE = auto()
    BREAK = auto()
    LATE = auto()
    ROSTER = auto()
    COLLECTION = auto()
    COUNT = auto()
    EVACUATION = auto()
    MEDICAL_EMERGENCY = auto()
    GREETING = auto()
    THANKS = auto()
    FAREWELL = auto()


_WORDS_BY_TOPIC = {
    Topic(topic): frozenset(words.split())
    for topic, words in yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text()).items()
}


def find_topics(text: str) -> frozenset[Topic]:
    words = split_words(text)
    return frozenset(topic for topic in Topic if not _WORDS_BY_TOPIC[topic].isdisjoint(words))
