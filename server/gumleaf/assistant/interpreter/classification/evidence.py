"""Limits a clause to the labels that its words support, whatever the classifier's scores."""

import math
from functools import cache
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Tokens
from gumleaf.assistant.interpreter.tools import CHILD_RECORD_TOOLS, STAFF_TOOLS, WRITE_TOOLS
from gumleaf.assistant.interpreter.vocabulary import load_lists

TARGET_FACTS = frozenset({"{child}", "{room}", "child_pronoun", "whole_room", "my_room"})
VETO_PREFIX = "never "
WEAK_PREFIX = "weak "
MIN_SCORE_ON_WEAK_EVIDENCE = 0.1


class Condition(NamedTuple):
    required: frozenset[str]
    forbidden: frozenset[str]
    min_score: float

    def is_met(self, facts: set[str]) -> bool:
        return self.required <= facts and self.forbidden.isdisjoint(facts)


class EvidenceRule(NamedTuple):
    conditions: list[Condition]
    vetoes: list[Condition]

    def get_min_score(self, facts: set[str]) -> float:
        """Return the classifier score that the label needs, given `facts`."""
        if any(veto.is_met(facts) for veto in self.vetoes):
            return math.inf
        return min((c.min_score for c in self.conditions if c.is_met(facts)), default=math.inf)


def parse_condition(text: str) -> Condition:
    facts = text.removeprefix(VETO_PREFIX).removeprefix(WEAK_PREFIX).split()
    return Condition(
        frozenset(fact for fact in facts if not fact.startswith("-")),
        frozenset(fact[1:] for fact in facts if fact.startswith("-")),
        MIN_SCORE_ON_WEAK_EVIDENCE if text.startswith(WEAK_PREFIX) else -math.inf,
    )


@cache
def load_evidence_rules() -> dict[str, EvidenceRule]:
    entries_by_label = dict(load_lists("evidence.yaml"))
    shared_vetoes = entries_by_label.pop("every child record")
    for tool in CHILD_RECORD_TOOLS:
        entries_by_label[tool] += shared_vetoes
    return {
        label: EvidenceRule(
            [parse_condition(entry) for entry in entries if not entry.startswith(VETO_PREFIX)],
            [parse_condition(entry) for entry in entries if entry.startswith(VETO_PREFIX)],
        )
        for label, entries in entries_by_label.items()
    }


def collect_facts(tokens: Tokens, *moods: Mood) -> set[str]:
    facts = collect_concepts(tokens, *moods) | (collect_concepts(tokens) & TARGET_FACTS)
    facts |= {f"is_{token.mood}" for token in tokens}
    facts |= {token.text for token in tokens if token.kind is not Kind.WORD}
    return facts if facts.isdisjoint(TARGET_FACTS) else facts | {"target"}


def find_min_scores(tokens: Tokens) -> dict[str, float]:
    """A write needs asserted evidence, except that "I'll take my break now" starts one."""
    asserted_facts = collect_facts(tokens, Mood.ASSERTED)
    staff_facts = collect_facts(tokens, Mood.ASSERTED, Mood.FUTURE)
    all_facts = collect_facts(tokens)

    def get_facts(label: str) -> set[str]:
        if label in STAFF_TOOLS:
            return staff_facts
        return asserted_facts if label in WRITE_TOOLS else all_facts

    return {
        label: rule.get_min_score(get_facts(label)) for label, rule in load_evidence_rules().items()
    }
