"""Marks the children that a request leaves out: "except Leo", "not Ava", "take Mia off"."""

from gumleaf.assistant.interpreter.annotation.concepts import states_event
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words


def has_room_target(tokens: Tokens) -> bool:
    return has_concept(tokens, "whole_room", "my_room") or has_kind(tokens, Kind.ROOM)


def find_exclusion_marker(tokens: Tokens, name_indexes: list[int]) -> int | None:
    """Return the index of the phrase that excludes the children at `name_indexes`."""
    index = skip_words(tokens, name_indexes[0] - 1, "exclusion_link", step=-1)
    while get_token(tokens, index).continues_phrase:
        index -= 1
    marker = get_token(tokens, index)
    if "except" in marker.concepts or (marker.text == "not" and "negator" in marker.concepts):
        return index
    preceding = tokens[: max(index, 0)]
    is_after_room = has_room_target(preceding) and not has_kind(preceding, Kind.CHILD)
    # In "everyone ate it all but Aarav only had a bit", Aarav is the subject of a new clause.
    is_subject = states_event(preceding) and is_word(
        get_token(tokens, name_indexes[-1] + 1), "predicate_start"
    )
    return index if is_word(marker, "weak_exception") and is_after_room and not is_subject else None


def mark_exclusions(tokens: Tokens) -> list[Token]:
    result = list(tokens)
    for indexes in find_name_lists(tokens):
        is_left_out = "leave_out" in get_token(tokens, indexes[-1] + 1).concepts
        marker_index = indexes[0] if is_left_out else find_exclusion_marker(tokens, indexes)
        if marker_index is None:
            continue
        # "Not Leo, Isla" rejects one child and names another; "not Leo or Isla" rejects both.
        is_contrast = "correction" in tokens[marker_index].concepts and not (
            has_room_target(tokens) or has_word(tokens[indexes[0] : indexes[-1]], "conjunction")
        )
        for index in range(marker_index, indexes[0 if is_contrast else -1] + 1):
            result[index] = tokens[index]._replace(is_excluded=True)
    return result
