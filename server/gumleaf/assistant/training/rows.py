"""Turns one example into the training rows of each model."""

from typing import NamedTuple

from gumleaf.assistant.interpreter.classification.labels import FOLLOW_UP, TOOLS_BY_LABEL
from gumleaf.assistant.interpreter.classification.roles import extract_role_features
from gumleaf.assistant.interpreter.classification.values import (
    ATTRIBUTES,
    UNSTATED,
    extract_value_features,
)
from gumleaf.assistant.interpreter.clauses.boundaries import (
    INSIDE,
    START,
    extract_boundary_features,
    score_boundary,
)
from gumleaf.assistant.interpreter.clauses.candidates import (
    Span,
    build_candidates,
    list_spans,
    select_clause_tokens,
)
from gumleaf.assistant.interpreter.entities.name_fit import SLOT_KINDS, extract_slot_features
from gumleaf.assistant.interpreter.linear_model import FeatureIds, LinearModel, hash_features
from gumleaf.assistant.interpreter.tokens import Kind
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import is_word
from gumleaf.assistant.training.examples import Example

MIN_BOUNDARY_LOG_ODDS = -4.0
"""Lower than for a request, so that the models learn from more wrong cuts than they will meet."""


class Row(NamedTuple):
    feature_ids: FeatureIds
    label: str


class Lattice(NamedTuple):
    """The candidate spans of one example, with one entry in each list for each span."""

    spans: list[Span]
    span_feature_ids: list[FeatureIds]
    label_feature_ids: list[FeatureIds]
    expected_labels: dict[Span, str]


def list_boundary_rows(example: Example) -> list[Row]:
    return [
        Row(hash_features(features), START if index in example.headings else INSIDE)
        for index, features in extract_boundary_features(example.tokens).items()
    ]


def build_lattice(example: Example, boundary_model: LinearModel) -> Lattice:
    boundaries = {
        index: features
        for index, features in extract_boundary_features(example.tokens).items()
        if index in example.headings
        or score_boundary(features, boundary_model) >= MIN_BOUNDARY_LOG_ODDS
    }
    expected_labels = {span: heading.label for span, heading in example.list_clauses()}
    spans = sorted({*list_spans([0, *boundaries, len(example.tokens)]), *expected_labels})
    candidates = build_candidates(example.tokens, spans, boundaries)
    return Lattice(
        spans,
        [hash_features(candidate.span_features) for candidate in candidates],
        [hash_features(candidate.label_features) for candidate in candidates],
        expected_labels,
    )


def list_role_rows(example: Example) -> list[Row]:
    rows = []
    for (start, end), heading in example.list_clauses():
        tokens = select_clause_tokens(example.tokens, start, end)
        for index, features in extract_role_features(tokens, heading.label).items():
            rows.append(Row(hash_features(features), example.roles[start + index].value))
    return rows


def list_slot_rows(example: Example) -> list[Row]:
    """Label the surroundings of each name with its kind, and those of a content word as WORD."""
    return [
        Row(
            hash_features(extract_slot_features(example.tokens, index, index + 1)), token.kind.value
        )
        for index, token in enumerate(example.tokens)
        if token.kind in SLOT_KINDS
        and (token.kind is not Kind.WORD or not is_word(token, "function_word"))
    ]


def list_value_rows(example: Example, attribute_name: str) -> list[Row]:
    """A follow-up to an earlier request may be about any tool, so it teaches every attribute."""
    values, tools = ATTRIBUTES[attribute_name]
    rows = []
    latest_tool = tools[0]
    for span, heading in example.list_clauses():
        tool = latest_tool if heading.label == FOLLOW_UP else TOOLS_BY_LABEL.get(heading.label)
        latest_tool = tool or latest_tool
        if tool in tools or tool is Tool.UPDATE_RECORD:
            tokens = select_clause_tokens(example.tokens, *span)
            features = extract_value_features(attribute_name, tokens, latest_tool)
            value = next((each for each in values if each in heading.values), UNSTATED)
            rows.append(Row(hash_features(features), value))
    return rows


def list_argument_rows(example: Example) -> list[tuple[str, Row]]:
    """Return the rows of the slot, role and value models, each with the name of its model."""
    return [
        *(("slots", row) for row in list_slot_rows(example)),
        *(("roles", row) for row in list_role_rows(example)),
        *((name, row) for name in ATTRIBUTES for row in list_value_rows(example, name)),
    ]
