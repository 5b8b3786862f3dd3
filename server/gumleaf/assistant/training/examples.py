"""Loads the training examples in data/examples/.

A line is one request. Each clause begins with its label and the values that it states, and each
entity is a placeholder, with its role unless it is an argument:

    [record_nappy wet room] all wet bar {child:excluded} [start_sleep] and {child} is asleep
"""

import re
from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.annotation.exclusions import mark_exclusions
from gumleaf.assistant.interpreter.classification.labels import LABELS
from gumleaf.assistant.interpreter.classification.roles import Role
from gumleaf.assistant.interpreter.classification.values import ATTRIBUTES
from gumleaf.assistant.interpreter.clauses.boundaries import can_start_clause
from gumleaf.assistant.interpreter.clauses.candidates import Span
from gumleaf.assistant.interpreter.entities.amounts import match_amount
from gumleaf.assistant.interpreter.text.normalization import normalize_tokens, split_tokens
from gumleaf.assistant.interpreter.text.numbers import parse_numbers
from gumleaf.assistant.interpreter.tokens import Kind, Token, get_token, replace_spans
from gumleaf.assistant.interpreter.vocabulary import DATA_DIRECTORY

EXAMPLE_DIRECTORY = DATA_DIRECTORY / "examples"
HEADING_PATTERN = re.compile(r"\[([\w ]+)\]")
ROLE_PATTERN = re.compile(r":(\w+)\}")
VALUES = frozenset(value for attribute in ATTRIBUTES.values() for value in attribute.values)


class Heading(NamedTuple):
    label: str
    values: frozenset[str]


class Example(NamedTuple):
    tokens: list[Token]
    roles: list[Role]
    """One for each token."""
    headings: dict[int, Heading]
    """By the index of each clause's first token."""

    def list_clauses(self) -> Iterator[tuple[Span, Heading]]:
        spans = pairwise([*self.headings, len(self.tokens)])
        return zip(spans, self.headings.values(), strict=True)


def tokenize_example(line: str) -> list[Token]:
    # Blanking the annotations keeps every token's offset in `line`.
    text = HEADING_PATTERN.sub(lambda match: " " * len(match[0]), line)
    text = ROLE_PATTERN.sub(lambda match: "}".ljust(len(match[0])), text)
    tokens = [
        token._replace(text=Kind(token.text).placeholder, kind=Kind(token.text))
        if token.kind is Kind.WORD and text.startswith("}", token.end)
        else token
        for token in split_tokens(text)
    ]
    tokens = replace_spans(parse_numbers(normalize_tokens(tokens)), match_amount)
    return mark_exclusions(tag_concepts(tokens))


def parse_example(line: str) -> Example:
    tokens = tokenize_example(line)
    roles = [Role.ARGUMENT] * len(tokens)
    for match in ROLE_PATTERN.finditer(line):
        roles[sum(token.start < match.start() for token in tokens) - 1] = Role(match[1])
    headings = {}
    for match in HEADING_PATTERN.finditer(line):
        label, *values = match[1].split()
        start = sum(token.start < match.start() for token in tokens)
        if label not in LABELS or not VALUES.issuperset(values):
            raise ValueError(f"{match[0]} has an unknown label or value")
        if not can_start_clause(get_token(tokens, start)):
            raise ValueError(f"{match[0]} is not followed by a word")
        headings[start] = Heading(label, frozenset(values))
    if 0 not in headings:
        raise ValueError("line does not begin with a [label]")
    return Example(tokens, roles, headings)


def load_examples(directory: Path) -> list[Example]:
    examples = []
    for path in sorted(directory.glob("*.txt")):
        for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), 1):
            try:
                examples.append(parse_example(line))
            except ValueError as error:
                raise ValueError(f"{path.name}:{line_number}: {error}") from error
    return examples
