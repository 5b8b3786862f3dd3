"""Decides which entities of a clause are its arguments: Leo, not Ava, in "Ava bit Leo"."""

from collections import defaultdict
from enum import StrEnum, auto

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, states_event
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.moods import is_separator
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.classification.labels import FOLLOW_UP, TOOLS_BY_LABEL
from gumleaf.assistant.interpreter.classification.relevance import (
    affects_call,
    get_entity_key,
    is_incidental_number,
)
from gumleaf.assistant.interpreter.classification.token_features import TokenViews, get_fine_class
from gumleaf.assistant.interpreter.linear_model import load_models
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    ignore_entity,
)
from gumleaf.assistant.interpreter.tools import READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, skip_words

NUMERIC_KINDS = (Kind.TIME, Kind.NUMBER, Kind.AMOUNT)
WINDOWS_BEFORE = ((-1, 0), (-2, 0), (-3, 0), (-2, -1))
WINDOWS_AFTER = ((1, 2), (1, 3), (1, 4), (2, 3))
NEARBY_LENGTH = 6


class Role(StrEnum):
    ARGUMENT = auto()
    EXCLUDED = auto()
    """A child who is left out of a record, or taken off an earlier one."""
    IGNORED = auto()
    """Only mentioned, or taken back by the speaker."""


def list_argument_kinds(label: str) -> tuple[Kind, ...]:
    if label in (Tool.CREATE_TICKET, Tool.SEARCH_HELP, Tool.LIST_CAPABILITIES):
        return ()
    if label == Tool.CREATE_MESSAGE_DRAFT:
        return (Kind.CHILD, Kind.ROOM)
    if label in READ_TOOLS:
        return (Kind.CHILD, Kind.ROOM, Kind.CENTRE, Kind.DATE)
    if label in TOOLS_BY_LABEL or label == FOLLOW_UP:
        return (
            Kind.CHILD,
            Kind.STAFF,
            Kind.ROOM,
            Kind.CENTRE,
            Kind.DATE,
            Kind.DURATION,
            *NUMERIC_KINDS,
        )
    return (Kind.CHILD,)


def find_rivals(tokens: Tokens, first: int, last: int) -> tuple[list[int], list[int]]:
    """Return the indexes of the entities like tokens[first:last + 1], before and after them."""
    kinds = NUMERIC_KINDS if tokens[first].kind in NUMERIC_KINDS else (tokens[first].kind,)
    indexes = [index for index, token in enumerate(tokens) if token.kind in kinds]
    return [each for each in indexes if each < first], [each for each in indexes if each > last]


def describe_rivals(tokens: Tokens, first: int, last: int) -> set[str]:
    """Describe the words between tokens[first:last + 1] and the nearest rival on each side."""
    earlier, later = find_rivals(tokens, first, last)
    links = {f"earlier {tokens[index].kind}": tokens[index + 1 : first] for index in earlier[-1:]}
    links |= {f"later {tokens[index].kind}": tokens[last + 1 : index] for index in later[:1]}
    features = {f"rivals:{bool(earlier)} {bool(later)}"}
    for side, link in links.items():
        features.add(f"{side}:{[get_fine_class(token) for token in link[:NEARBY_LENGTH]]}")
        features.update(f"{side.split()[0]}:{token.text}" for token in link[-NEARBY_LENGTH:])
        features.update(f"{side}:#{concept}" for concept in collect_concepts(link))
        features.update(f"{side.split()[0]} in:#{concept}" for concept in collect_concepts(tokens))
    return features


def describe_entity(
    tokens: Tokens, views: TokenViews, index: int, name_list: list[int]
) -> set[str]:
    """The names of one list share the words before and after it."""
    token, first, last = tokens[index], name_list[0], name_list[-1]
    start = next((i for i in reversed(range(first)) if is_separator(tokens, i)), 0)
    end = next((i for i in range(last, len(tokens)) if is_separator(tokens, i)), len(tokens))
    before, after = tokens[start:first][-NEARBY_LENGTH:], tokens[last + 1 : end][:NEARBY_LENGTH]
    has_room = has_room_target([*tokens[:first], *tokens[last + 1 :]])
    has_event = (
        states_event(tokens[:start]),
        states_event([*before, *after]),
        states_event(tokens[end:]),
    )
    position = f"{index == first} {index == last} {tokens[last - 1].text}"
    list_ngrams = [
        *views.list_ngrams(first, WINDOWS_BEFORE),
        *views.list_ngrams(last, WINDOWS_AFTER),
    ]
    return describe_rivals(tokens, first, last).union(
        (f"{position} {ngram}" for ngram in list_ngrams if first < last),
        list_ngrams,
        views.list_ngrams(index, [(-1, 2), (0, 1)]),
        (f"before:{each}" for each in {*collect_concepts(before), *(each.text for each in before)}),
        (f"after:{each}" for each in {*collect_concepts(after), *(each.text for each in after)}),
        (f"clause:{concept}" for concept in collect_concepts(tokens)),
        {
            f"room:{has_room} {token.is_excluded}",
            f"events:{has_event} {has_room}",
            f"token:{token.mood} {token.continues_phrase}",
            f"start:{skip_words(tokens, 0, 'function_word') >= first}",
        },
    )


def extract_role_features(tokens: Tokens, label: str) -> dict[int, set[str]]:
    """Return the features of each entity that could be an argument, by its index."""
    views = TokenViews(tokens)
    features_by_index = {}
    for kind in list_argument_kinds(label):
        for name_list in find_name_lists(tokens, kind):
            if len(name_list) == 1 and is_incidental_number(tokens, name_list[0]):
                continue
            # An entity can only be taken back or outranked by a rival, so each case has weights.
            rivals = [bool(each) for each in find_rivals(tokens, name_list[0], name_list[-1])]
            prefixes = (f"{rivals} ", f"{kind} ", f"{kind} {any(rivals)} ", f"{kind} {label} ")
            for index in name_list:
                features = describe_entity(tokens, views, index, name_list)
                features_by_index[index] = {
                    prefix + each for prefix in prefixes for each in features
                }
    return features_by_index


def is_plain_exception(tokens: Tokens, index: int) -> bool:
    """The child in "nappies changed apart from Leo" must never be the one who is recorded."""
    preceding = tokens[:index]
    has_marker = has_word([token for token in preceding if token.is_excluded], "strict_exception")
    return tokens[index].is_excluded and has_marker and states_event(preceding)


def apply_roles(tokens: Tokens, label: str) -> tuple[list[Token], float]:
    """Return `tokens` with their roles marked, and the probability of the least certain role.

    A name or value that is said twice is as certain as its more certain mention.
    """
    result = [
        ignore_entity(token) if is_incidental_number(tokens, index) and token.number != 0 else token
        for index, token in enumerate(tokens)
    ]
    probabilities: dict[object, float] = defaultdict(float)
    for index, features in extract_role_features(tokens, label).items():
        role, probability = load_models()["roles"].predict_label(features)
        if role == Role.ARGUMENT and is_plain_exception(tokens, index):
            role, probability = Role.EXCLUDED, 1.0
        token = tokens[index]._replace(is_excluded=role == Role.EXCLUDED)
        is_kept = role == Role.ARGUMENT or (token.is_excluded and token.kind is Kind.CHILD)
        result[index] = token if is_kept else ignore_entity(token)
        if affects_call(tokens, index, label):
            key = get_entity_key(token)
            probabilities[key] = max(probabilities[key], probability)
    return result, min(probabilities.values(), default=1.0)
