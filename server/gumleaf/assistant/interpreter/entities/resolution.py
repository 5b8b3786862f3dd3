"""Resolves a name that is already known to be one, such as an argument from the model."""

from gumleaf.assistant.interpreter.calls import Reference
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.inexact_names import (
    MIN_OTHER_NAME_SCORE,
    MIN_TYPO_SCORE,
)
from gumleaf.assistant.interpreter.entities.name_fit import load_given_names
from gumleaf.assistant.interpreter.entities.name_index import (
    NameIndex,
    build_name_index,
    split_name,
)
from gumleaf.assistant.interpreter.entities.name_phrases import NamePhraseMatcher, get_ids
from gumleaf.assistant.interpreter.text.normalization import normalize_text
from gumleaf.assistant.interpreter.tokens import replace_spans
from gumleaf.assistant.interpreter.vocabulary import get_words


def find_ids(words: list[str], name_index: NameIndex) -> tuple[str, ...]:
    key = "".join(words)
    is_other_name = key in load_given_names()
    match = name_index.find_exact(key) or name_index.find_similar(key, by_sound_only=is_other_name)
    min_score = MIN_OTHER_NAME_SCORE if is_other_name or len(words) > 1 else MIN_TYPO_SCORE
    return match.ids if key and match and match.score >= min_score else ()


def list_distinctive_words(name: str) -> list[str]:
    return [word for word in split_name(name) if word not in get_words("generic_site_word")]


def find_site_ids(name: str, name_index: NameIndex) -> tuple[str, ...]:
    return find_ids(split_name(name), name_index) or find_ids(
        list_distinctive_words(name), name_index
    )


def resolve_child(name: str, context: RequestContext) -> Reference:
    return Reference(name, find_ids(split_name(name), build_name_index(children=context.children)))


def resolve_staff(name: str, context: RequestContext) -> Reference:
    return Reference(name, find_ids(split_name(name), build_name_index(staff=context.staff)))


def resolve_centre(name: str, context: RequestContext) -> Reference:
    return Reference(name, find_site_ids(name, build_name_index(centres=context.centres)))


def resolve_room(name: str, context: RequestContext) -> Reference:
    if ids := find_site_ids(name, build_name_index(rooms=context.rooms)):
        return Reference(name, ids)
    tokens = replace_spans(normalize_text(name), NamePhraseMatcher(context, name).match_age_group)
    return Reference(name, tuple(room_id for token in tokens for room_id in get_ids(token)))
