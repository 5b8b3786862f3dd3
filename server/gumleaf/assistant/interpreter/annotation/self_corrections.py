"""Drops what a speaker takes back: the 90 in "90 no sorry 80 ml" and in "80 ml, not 90"."""

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group
from gumleaf.assistant.interpreter.tokens import Kind, SpanMatch, Token, Tokens, get_token
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

NUMERIC_KINDS = (Kind.NUMBER, Kind.AMOUNT, Kind.TIME)
VALUE_GROUPS = ("detail", "meal_portion", "meal_type")


def get_slot(token: Token) -> str | None:
    """Return the kind of value that `token` states."""
    if token.kind in NUMERIC_KINDS:
        return Kind.NUMBER
    if token.kind not in (Kind.WORD, Kind.PUNCTUATION):
        return token.kind
    return next((name for name in VALUE_GROUPS if token.concepts & get_concept_group(name)), None)


def skip_phrase(tokens: Tokens, index: int) -> int:
    """Return the index after the value that begins at `index`."""
    end = index + 1
    while tokens[index].kind is Kind.WORD and get_token(tokens, end).continues_phrase:
        end += 1
    return end


def match_self_correction(tokens: Tokens, index: int) -> SpanMatch | None:
    first = tokens[index]
    rejected = get_token(tokens, index + 1)
    if is_word(first, "rejection") and rejected.kind in (
        Kind.ROOM,
        Kind.CENTRE,
        Kind.DATE,
        Kind.STAFF,
    ):
        end = skip_words(tokens, index + 2, "punctuation")  # "Not Koalas, Possums."
        return (end + 1, tokens[end]) if get_token(tokens, end).kind is rejected.kind else None
    if (slot := get_slot(first)) is None:
        return None
    link_index = skip_phrase(tokens, index)
    second_index = skip_words(tokens, link_index, "repair_link")
    second, link = get_token(tokens, second_index), tokens[link_index:second_index]
    if get_slot(second) != slot or {first.kind, second.kind} == {Kind.AMOUNT, Kind.TIME}:
        return None
    if any(token.text == "not" for token in link):
        is_droppable = first.kind not in (Kind.WORD, Kind.CHILD)
        return (second_index + 1, first) if is_droppable else None
    # "wet, no poo" is a negation, so a bare "no" repairs only an entity.
    if has_word(link, "repair_cue") or (first.kind is not Kind.WORD and has_word(link, "no")):
        repaired = second._replace(continues_phrase=first.continues_phrase)
        return second_index + 1, repaired
    return None
