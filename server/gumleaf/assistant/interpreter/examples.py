"""Loads the training examples in data/examples/."""

import re
from functools import cache
from typing import NamedTuple

from gumleaf.assistant.interpreter.text.normalization import normalize_tokens, split_tokens
from gumleaf.assistant.interpreter.text.numbers import parse_numbers
from gumleaf.assistant.interpreter.tokens import Kind, Token
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import DATA_DIRECTORY, read_sections

CHUNK_PATTERN = re.compile(r"\{\w+\}|[^\s{]+")


class Example(NamedTuple):
    label: str
    text: str
    tokens: list[Token]


@cache
def split_chunk(chunk: str) -> list[Token]:
    return [Token(chunk, kind=Kind(chunk[1:-1]))] if chunk[0] == "{" else split_tokens(chunk)


def tokenize_example(text: str) -> list[Token]:
    """Tokenize a line in which entities are placeholders such as {child} and {time}."""
    tokens = [token for chunk in CHUNK_PATTERN.findall(text) for token in split_chunk(chunk)]
    return parse_numbers(normalize_tokens(tokens))


@cache
def load_examples() -> list[Example]:
    sections = dict(read_sections("examples/no_tool.yaml"))
    for tool in Tool:
        path = DATA_DIRECTORY / "examples" / f"{tool}.txt"
        sections[tool.value] = path.read_text(encoding="utf-8")
    return [
        Example(label, line, tokenize_example(line))
        for label, text in sections.items()
        for line in text.splitlines()
    ]
