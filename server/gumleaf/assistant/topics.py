"""Finds what a request is about, which selects the sentence or note that leads its reply."""

import re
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
    USUAL_TIMES = auto()
    ARRIVAL = auto()
    DEPARTURE = auto()
    REMAINING = auto()
    ABSENCE = auto()
    CERTIFICATE = auto()
    VACANCY = auto()
    FORECAST = auto()
    BOOKING = auto()
    LEAVE = auto()
    BREAK = auto()
    LATE = auto()
    OPENING = auto()
    CLOSING = auto()
    ROSTER = auto()
    COLLECTION = auto()
    COUNT = auto()
    CORRECTION = auto()
    EVACUATION = auto()
    HAZARD = auto()
    MEDICAL_EMERGENCY = auto()
    GREETING = auto()
    THANKS = auto()
    FAREWELL = auto()


_PHRASES_BY_TOPIC = {
    Topic(topic): phrases.split(", ")
    for topic, phrases in yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text()).items()
}


def find_topics(text: str) -> frozenset[Topic]:
    # Otherwise "$1,000" would contain the emergency number.
    text = re.sub(r"(?<=\d),(?=\d)", "", text)
    padded_text = f" {' '.join(split_words(text))} "
    return frozenset(
        topic
        for topic in Topic
        if any(f" {phrase} " in padded_text for phrase in _PHRASES_BY_TOPIC[topic])
    )
