"""Weighs how far the words of a clause support each label, whatever the classifier's scores."""

from enum import IntEnum, auto
from functools import cache
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Tokens
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, STAFF_TOOLS, WRITE_TOOLS
from gumleaf.assistant.interpreter.vocabulary import load_lists

NAME_KINDS = (Kind.CHILD, Kind.STAFF)
TARGET_FACTS = frozenset({"{child}", "{room}", "child_pronoun", "whole_room", "my_room"})


class Evidence(IntEnum):
    """In order of precedence."""

    WEAK = auto()
    STRONG = auto()
    NEVER = auto()


class Condition(NamedTuple):
    evidence: Evidence
    required: frozenset[str]
    forbidden: frozenset[str]


def parse_condition(text: str) -> Condition:
    facts = text.removeprefix("never ").split()
    return Condition(
        Evidence.NEVER if text.startswith("never ") else Evidence.STRONG,
        frozenset(fact for fact in facts if not fact.startswith("-")),
        frozenset(fact[1:] for fact in facts if fact.startswith("-")),
    )


@cache
def load_conditions() -> dict[str, list[Condition]]:
    entries_by_label = dict(load_lists("evidence.yaml"))
    shared_entries = entries_by_label.pop("every child record")
    for tool in CHILD_RECORD_TOOLS:
        entries_by_label[tool] += shared_entries
    return {
        label: sorted(map(parse_condition, entries), key=lambda each: -each.evidence)
        for label, entries in entries_by_label.items()
    }


def collect_facts(tokens: Tokens, *moods: Mood) -> set[str]:
    facts = collect_concepts(tokens, *moods) | (collect_concepts(tokens) & TARGET_FACTS)
    facts |= {"anything", *(f"is_{token.mood}" for token in tokens)}
    facts |= {
        token.text
        for token in tokens
        if token.kind in NAME_KINDS
        or (token.kind is not Kind.WORD and token.mood in (moods or Mood))
    }
    return facts if facts.isdisjoint(TARGET_FACTS) else facts | {"target"}


def match_conditions(conditions: list[Condition], facts: set[str]) -> Evidence:
    for evidence, required, forbidden in conditions:
        if required <= facts and forbidden.isdisjoint(facts):
            return evidence
    return Evidence.WEAK


def weigh_evidence(tokens: Tokens) -> dict[str, Evidence]:
    """A write needs asserted evidence, except that "I'll take my break now" starts one."""
    asserted_facts = collect_facts(tokens, Mood.ASSERTED)
    staff_facts = collect_facts(tokens, Mood.ASSERTED, Mood.FUTURE)
    all_facts = collect_facts(tokens)

    def get_facts(label: str) -> set[str]:
        if label in STAFF_TOOLS:
            return staff_facts
        return asserted_facts if label in WRITE_TOOLS else all_facts

    return {
        label: match_conditions(conditions, get_facts(label))
        for label, conditions in load_conditions().items()
    }
