"""Derives further examples of dictation, which has no punctuation to mark its clauses."""

import random
from collections.abc import Sequence
from itertools import compress

from gumleaf.assistant.interpreter.tokens import Kind, has_kind
from gumleaf.assistant.interpreter.tools import FREE_TEXT_TOOLS, RECORD_EDIT_TOOLS, Tool
from gumleaf.assistant.training.examples import Example

RUN_ON_SHARE = 0.1
RUN_ON_LENGTHS = range(3, 10)
RUN_ON_TOOLS = frozenset(Tool) - FREE_TEXT_TOOLS - RECORD_EDIT_TOOLS


def remove_punctuation(example: Example) -> Example:
    is_kept = [token.kind is not Kind.PUNCTUATION for token in example.tokens]
    return Example(
        list(compress(example.tokens, is_kept)),
        list(compress(example.roles, is_kept)),
        {sum(is_kept[:start]): heading for start, heading in example.headings.items()},
    )


def join_examples(first: Example, second: Example) -> Example:
    headings = {len(first.tokens) + start: heading for start, heading in second.headings.items()}
    return Example(
        first.tokens + second.tokens, first.roles + second.roles, first.headings | headings
    )


def add_dictated_examples(examples: Sequence[Example]) -> list[Example]:
    """Add each example without its punctuation, and random pairs of short ones run together."""
    punctuated = [each for each in examples if has_kind(each.tokens[:-1], Kind.PUNCTUATION)]
    short_examples = [
        each
        for each in examples
        if len(each.tokens) in RUN_ON_LENGTHS
        and all(heading.label in RUN_ON_TOOLS for heading in each.headings.values())
    ]
    generator = random.Random(0)
    pair_count = int(RUN_ON_SHARE * len(examples))
    pairs = [join_examples(*generator.sample(short_examples, 2)) for _ in range(pair_count)]
    return [*examples, *map(remove_punctuation, punctuated + pairs)]
