"""Loads the phrase lists in data/."""

from functools import cache
from pathlib import Path

import yaml

from gumleaf.assistant.interpreter.tokens import Token, Tokens

DATA_DIRECTORY = Path(__file__).parent / "data"
FITTED_DIRECTORY = DATA_DIRECTORY / "fitted"


@cache
def read_sections(file_name: str) -> dict[str, str]:
    """Read a YAML mapping of names to text. BaseLoader keeps "no" and "10" as strings."""
    content = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8")
    sections: dict[str, str] = yaml.load(content, Loader=yaml.CBaseLoader)
    return sections


@cache
def load_lists(file_name: str) -> dict[str, tuple[str, ...]]:
    """Read a YAML mapping whose values are comma-separated lists."""
    return {
        name: tuple(entry.strip() for entry in text.split(",") if entry.strip())
        for name, text in read_sections(file_name).items()
    }


@cache
def get_words(word_class: str) -> frozenset[str]:
    """Return a class of word_classes.yaml. An entry `$name` includes another class."""
    entries = read_sections("word_classes.yaml")[word_class].split()
    return frozenset(word for entry in entries for word in expand_word(entry))


def expand_word(entry: str) -> frozenset[str]:
    return get_words(entry[1:]) if entry.startswith("$") else frozenset({entry})


def is_word(token: Token, word_class: str) -> bool:
    return token.text in get_words(word_class)


def has_word(tokens: Tokens, word_class: str) -> bool:
    words = get_words(word_class)
    return any(token.text in words for token in tokens)


def skip_words(tokens: Tokens, index: int, word_class: str, step: int = 1) -> int:
    """Return the first index from `index`, moving by `step`, that is not in `word_class`."""
    while 0 <= index < len(tokens) and is_word(tokens[index], word_class):
        index += step
    return index
