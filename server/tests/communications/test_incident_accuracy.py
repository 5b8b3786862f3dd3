"""incident_descriptions.jsonl is model-written and model-labelled."""

import json
from pathlib import Path

from django.conf import settings

from gumleaf.assistant.evaluation.cases import load_context
from gumleaf.communications.incidents.extraction import CentreNames, extract_incident_fields
from gumleaf.families.matching import split_words

STOP_WORDS = (
    "a an the his her their him it its on in at to of and with was were is by for from off near"
)


def get_content_words(text):
    return set(split_words(text)) - set(STOP_WORDS.split())


def covers_spans(value, spans):
    """Return whether value has at least half of the content words of every span."""
    words = get_content_words(value)
    return all(2 * len(span & words) >= len(span) for span in map(get_content_words, spans))


def load_names():
    context = load_context(settings.BASE_DIR / "evaluation/validation/context.json")
    return CentreNames(
        children=[f"{child.first_name} {child.last_name}" for child in context.children],
        staff=[member.name for member in context.staff],
        rooms=[room.name for room in context.rooms],
    )


def test_nine_in_ten_stated_fields_are_extracted():
    names = load_names()
    lines = Path(__file__).with_name("incident_descriptions.jsonl").read_text("utf-8").splitlines()

    results = [
        covers_spans(value, case["expected"][field])
        for case in map(json.loads, lines)
        for field, value in vars(extract_incident_fields(case["text"], names)).items()
        if case["expected"].get(field)
    ]

    assert sum(results) / len(results) >= 0.9
