"""Splits a request into lower-case tokens and expands contractions and abbreviations."""

import re
import unicodedata

from gumleaf.assistant.interpreter.phrases import load_matcher
from gumleaf.assistant.interpreter.tokens import Kind, Token, Tokens

LETTER = r"(?:[^\W\d_]|[\u0300-\u036f])"
TOKEN_PATTERN = re.compile(
    rf"""
    (?P<number>(?:[0-9]{{1,2}}[:;] | (?<![0-9])[1-9],(?=[0-5]))[0-9]{{2}}(?![0-9])
      | [0-9]{{1,9}}(?:\.[0-9]{{1,2}}(?![0-9]))?)
    | (?P<meridiem>(?<!{LETTER})[ap]\.m\b\.?)
    | (?P<word>'s\b | {LETTER}+(?:'(?!s\b){LETTER}+)* | [&+@%\u2600-\u27bf\U0001f300-\U0001faff])
    | (?P<punctuation>[.,;:!?\n()/] | (?<!{LETTER})- | -(?!{LETTER}))
    """,
    re.VERBOSE | re.IGNORECASE,
)
LETTER_FOR_ZERO_PATTERN = re.compile(
    r"(?:(?<=[0-9])|(?<=[0-9]o))o(?=o?(?:mls?)?\b)|(?<=[0-9][.:])o(?=[0-9])", re.IGNORECASE
)
LENGTHENED_VOWEL_PATTERN = re.compile(r"([aeiouy])\1{2,}")
LIST_MARKER_PATTERN = re.compile(r"(?<!\S)([1-9])[.)](?=\s)")
TYPOGRAPHY = str.maketrans("’‘`–—…|", "'''--.,")
PUNCTUATION = {"!": ".", "\n": ".", ";": ".", "(": ",", ")": ","}


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_token(match: re.Match[str]) -> Token:
    text = match.group()
    if match.lastgroup == "punctuation":
        return Token(PUNCTUATION.get(text, text), *match.span(), Kind.PUNCTUATION)
    if match.lastgroup == "number":
        return Token(text.replace(";", ":").replace(",", ":"), *match.span(), Kind.NUMBER)
    word = LENGTHENED_VOWEL_PATTERN.sub(r"\1\1", fold_text(text)) or text
    if word != "'s":
        word = word.replace(".", "")
    return Token(word, *match.span(), is_capitalised=text[0].isupper() and not text.isupper())


def replace_list_markers(text: str) -> str:
    """Turn the markers of "1. Zoe wet 2. Kai dry" into full stops, keeping every offset."""
    markers: list[re.Match[str]] = []
    for match in LIST_MARKER_PATTERN.finditer(text):
        starts_sentence = text[: match.start()].rstrip(" ")[-1:] in ".:\n"
        if int(match[1]) == len(markers) + 1 and (markers or starts_sentence):
            markers.append(match)
    for match in markers if len(markers) > 1 else ():
        separator = "  " if match is markers[0] else ". "
        text = text[: match.start()] + separator + text[match.end() :]
    return text


def split_tokens(text: str) -> list[Token]:
    plain_text = LETTER_FOR_ZERO_PATTERN.sub("0", replace_list_markers(text.translate(TYPOGRAPHY)))
    return [build_token(match) for match in TOKEN_PATTERN.finditer(plain_text)]


def apply_replacements(tokens: Tokens) -> list[Token]:
    """Rewrite each phrase of replacements.yaml as its standard form."""
    matcher = load_matcher("replacements.yaml")
    matches = {match.indexes[0]: match for match in matcher.find_all(tokens)}
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        if match := matches.get(index):
            start, end = tokens[index].start, tokens[match.end - 1].end
            kind = Kind.PUNCTUATION if match.name in ".,:?" else Kind.WORD
            result.extend(Token(word, start, end, kind) for word in match.name.split())
            index = match.end
        else:
            result.append(tokens[index])
            index += 1
    return result


def is_symbol(token: Token) -> bool:
    return token.kind is Kind.WORD and not any(map(str.isalnum, token.text))


def normalize_tokens(tokens: Tokens) -> list[Token]:
    """Apply the replacements and drop the emoji that have none."""
    return [token for token in apply_replacements(tokens) if not is_symbol(token)]


def normalize_text(text: str) -> list[Token]:
    return normalize_tokens(split_tokens(text))
