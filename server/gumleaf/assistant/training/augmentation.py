"""Derives further examples of dictation, which has no punctuation to mark its clauses."""

import random
from collections.abc import Sequence
from itertools import compress

from gumleaf.assistant.interpreter.tokens import Kind, get_token, has_kind
from gumleaf.assistant.interpreter.tools import FREE_TEXT_TOOLS, RECORD_EDIT_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import is_word
from gumleaf.assistant.training.examples import Example

NUMBER_TEXTS = (*map(str, range(1, 13)), *[Kind.NUMBER.placeholder] * 4)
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


def has_bare_time(example: Example, index: int) -> bool:
    is_bare = not is_word(get_token(example.tokens, index - 1), "time_preposition")
    return example.tokens[index].kind is Kind.TIME and is_bare


def replace_bare_times(example: Example, generator: random.Random) -> Example:
    """Without a preposition, a time such as "4" or "two thirty" reaches the models as a number."""
    tokens = [
        token._replace(text=generator.choice(NUMBER_TEXTS), kind=Kind.NUMBER)
        if has_bare_time(example, index) and generator.random() < 1 / 2
        else token
        for index, token in enumerate(example.tokens)
    ]
    return example._replace(tokens=tokens)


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
    dictated = [
        replace_bare_times(remove_punctuation(each), generator) for each in punctuated + pairs
    ]
    timed = [
        each for each in examples if any(has_bare_time(each, i) for i in range(len(each.tokens)))
    ]
    return [*examples, *dictated, *(replace_bare_times(each, generator) for each in timed[::3])]
