"""Cuts a request into labelled clauses."""

import numpy as np

from gumleaf.assistant.interpreter.annotation.name_lists import LISTED_KINDS
from gumleaf.assistant.interpreter.classification.classifier import rank_labels
from gumleaf.assistant.interpreter.classification.labels import (
    ACTS_BY_LABEL,
    FOLLOW_UP,
    LABELS,
)
from gumleaf.assistant.interpreter.classification.roles import apply_roles
from gumleaf.assistant.interpreter.clauses.boundaries import (
    extract_boundary_features,
    score_boundary,
)
from gumleaf.assistant.interpreter.clauses.candidates import Candidate, build_candidates, list_spans
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.label_equivalence import list_equivalent_labels
from gumleaf.assistant.interpreter.clauses.lattice import (
    compute_token_probabilities,
    find_best_path,
)
from gumleaf.assistant.interpreter.linear_model import Array, load_models
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Tokens,
    has_concept,
    has_kind,
    restore_entity,
)
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import is_word

MIN_BOUNDARY_LOG_ODDS = -3.0
FOLLOW_UP_BIAS = 1.5
"""The log-odds by which an earlier request favours a follow-up, and the lack of one opposes it."""
CORRECTION_BIAS = 2.5


def score_candidate(candidate: Candidate, *, has_history: bool) -> Array:
    scores = load_models()["labels"].score_labels(candidate.label_features)
    if candidate.start == 0:
        is_correction = (
            has_concept(candidate.tokens[:1], "correction") and len(candidate.tokens) > 1
        )
        bias = CORRECTION_BIAS if is_correction else FOLLOW_UP_BIAS
        scores[LABELS.index(FOLLOW_UP)] += bias if has_history else -FOLLOW_UP_BIAS
    return scores + load_models()["spans"].score_labels(candidate.span_features)


def splits_phrase(tokens: Tokens, index: int) -> bool:
    """The "out" of "leave Leo out" belongs to its phrase, as does the "and" of "me and Leo"."""
    previous = tokens[index - 1]
    return tokens[index].continues_phrase and (
        previous.is_excluded or "child_and_user" in previous.concepts
    )


def is_bare_list_item(tokens: Tokens) -> bool:
    """Recognise "and Leo at 8:25" and "and for Friday", whose words say nothing of their tool."""
    return has_kind(tokens, *LISTED_KINDS) and all(
        token.kind in (*LISTED_KINDS, Kind.TIME, Kind.NUMBER) or is_word(token, "item_link")
        for token in tokens
    )


def split_clauses(tokens: Tokens, latest_tool: Tool | None = None) -> list[Clause]:
    """`latest_tool` is the last tool of the previous request, if there is one."""
    if not tokens:
        return []
    boundaries = {
        index: features
        for index, features in extract_boundary_features(tokens).items()
        if score_boundary(features, load_models()["boundaries"]) >= MIN_BOUNDARY_LOG_ODDS
        and not splits_phrase(tokens, index)
    }
    spans = list_spans([0, *boundaries, len(tokens)])
    candidates = build_candidates(tokens, spans, boundaries)
    scores = np.array([score_candidate(each, has_history=bool(latest_tool)) for each in candidates])
    token_probabilities = compute_token_probabilities(spans, scores)
    clauses: list[Clause] = []
    for row in find_best_path(spans, scores):
        (start, end), label = spans[row], LABELS[scores[row].argmax()]
        labels = list_equivalent_labels(label, tokens[start:end], latest_tool)
        if clauses and latest_tool and is_bare_list_item(tokens[start:end]):
            label, labels = FOLLOW_UP, set(LABELS)
        elif clauses and clauses[-1].tool and label in ACTS_BY_LABEL:
            labels.add(clauses[-1].label)  # The remark may be a part of that clause.
        columns = list(map(LABELS.index, sorted(labels)))
        label_probability = float(token_probabilities[start:end, columns].sum(axis=1).max())
        clause_tokens, role_probability = apply_roles(candidates[row].tokens, label)
        clauses.append(Clause(clause_tokens, label, label_probability * role_probability))
        latest_tool = clauses[-1].tool or latest_tool
    return clauses


def relabel_follow_up(clause: Clause) -> Clause:
    """Read a follow-up that fits no earlier tool as a request of its own."""
    if clause.label != FOLLOW_UP or has_concept(clause.tokens, "same", "except", "meant"):
        return clause
    tokens = list(map(restore_entity, clause.tokens))
    scores, labels = zip(
        *(each for each in rank_labels(tokens) if each.label != FOLLOW_UP), strict=True
    )
    label_probability = float(np.exp(scores[0] - np.logaddexp.reduce(scores)))
    tokens, role_probability = apply_roles(tokens, labels[0])
    return Clause(tokens, labels[0], label_probability * role_probability)
