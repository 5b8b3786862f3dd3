"""Reads whom and where a clause is about."""

from collections.abc import Iterable

from gumleaf.assistant.interpreter.annotation.concepts import get_concept_group, states_event
from gumleaf.assistant.interpreter.annotation.moods import split_stretches
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.calls import Reference
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.entities.name_phrases import get_ids
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Mood,
    Token,
    Tokens,
    get_token,
    has_concept,
    has_kind,
    select_kind,
)
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

References = tuple[Reference, ...]


def deduplicate_references(references: Iterable[Reference]) -> References:
    by_identity = {ref.candidate_ids or ref.spoken_name.casefold(): ref for ref in references}
    return tuple(by_identity.values())


def collect_references(tokens: Iterable[Token]) -> References:
    return deduplicate_references(token.reference for token in tokens if token.reference)


def get_word_before(tokens: Tokens, index: int) -> Token:
    return get_token(tokens, skip_words(tokens, index - 1, "article", step=-1))


def list_subject_lists(tokens: Tokens) -> list[list[int]]:
    """Return the child lists, without unknown names that stand apart from a known child."""
    name_lists = [each for each in find_name_lists(tokens) if not tokens[each[0]].is_excluded]
    known = [each for each in name_lists if any(get_ids(tokens[index]) for index in each)]
    return known or name_lists


def find_children(tokens: Tokens) -> References:
    name_lists = list_subject_lists(tokens)
    subjects = [
        indexes
        for indexes in name_lists
        if not is_word(get_word_before(tokens, indexes[0]), "companion_marker")
    ]
    return collect_references(tokens[index] for each in subjects or name_lists for index in each)


def find_first_children(tokens: Tokens) -> References:
    return collect_references(
        tokens[index] for indexes in list_subject_lists(tokens)[:1] for index in indexes
    )


def find_excluded_children(tokens: Tokens) -> References:
    return collect_references(t for t in select_kind(tokens, Kind.CHILD) if t.is_excluded)


def find_injured_children(tokens: Tokens) -> References:
    """Return Oliver for "Hunter bit Oliver" and for "Oliver was bitten by Hunter"."""
    if has_concept(tokens, "unnamed_victim"):
        return ()
    if has_concept(tokens, "mutual"):
        return collect_references(select_kind(tokens, Kind.CHILD)[:2])
    for indexes in find_name_lists(tokens):
        preceding = tokens[max(indexes[0] - 6, 0) : indexes[0]]
        if not preceding or preceding[-1].text == "by" or has_concept(preceding[-2:], "stumble"):
            continue
        is_named = preceding[-1].text == "for" and has_concept(preceding, "incident")
        is_object = is_word(preceding[-1], "aggression_verb") or (
            is_word(preceding[-1], "impact_preposition") and has_concept(preceding, "aggression")
        )
        if is_named or is_object:
            return collect_references(tokens[index] for index in trim_list(tokens, indexes))
    injury_index = next(
        (
            index
            for index, token in enumerate(tokens)
            if token.concepts & {"injury", "illness", "mishap"}
        ),
        0,
    )
    name_lists = list_subject_lists(tokens)
    subjects = [
        indexes
        for indexes in name_lists
        if 0 < injury_index - indexes[-1] <= 4
        and not is_word(get_word_before(tokens, indexes[0]), "companion_marker")
        and not is_word(tokens[indexes[-1] + 1], "aggression_verb")
    ]
    chosen = subjects[-1:] or [
        each for each in name_lists[:1] if get_word_before(tokens, each[0]).text != "by"
    ]
    return collect_references(tokens[index] for indexes in chosen for index in indexes)


def trim_list(tokens: Tokens, indexes: list[int]) -> list[int]:
    """Drop the witness in "bit Oliver, Kai saw it"."""
    is_subject = is_word(get_token(tokens, indexes[-1] + 1), "predicate_start")
    return indexes[:-1] if len(indexes) > 1 and is_subject else indexes


def get_user_room(context: RequestContext) -> Reference:
    """A user who is in no room gets every room to choose from."""
    if context.user_room_id is None:
        return Reference("", tuple(room.id for room in context.rooms))
    return Reference("", (context.user_room_id,))


def find_rooms(tokens: Tokens, context: RequestContext) -> References:
    rooms = collect_references(select_kind(tokens, Kind.ROOM))
    return rooms or ((get_user_room(context),) if has_concept(tokens, "my_room") else ())


def find_destination(tokens: Tokens, context: RequestContext) -> Reference | None:
    indexes = [index for index, token in enumerate(tokens) if token.kind is Kind.ROOM]
    candidates = [
        index
        for index in indexes
        if not is_word(get_word_before(tokens, index), "origin_marker")
        and tokens[index].mood is not Mood.NEGATED
    ]
    marked = [i for i in candidates if is_word(get_word_before(tokens, i), "destination_marker")]
    if candidates:
        return tokens[(marked or candidates)[-1]].reference
    return get_user_room(context) if has_concept(tokens, "my_room", "with_me") else None


def is_staff_remark(stretch: Tokens) -> bool:
    """Recognise the ends of "clocking off, Dan's closing" and "in Koalas while Tom has lunch"."""
    if has_concept(stretch, *get_concept_group("staff_event")) or has_kind(stretch, Kind.ROOM):
        return is_word(stretch[0], "subordinator")
    return states_event(stretch) or has_word(stretch, "singular_verb")


def find_other_staff(tokens: Tokens) -> References:
    """Return the colleagues that a staff tool acts on, and not one who is merely mentioned."""
    if has_word(tokens, "first_person_singular"):
        return ()
    for stretch in split_stretches(tokens):
        for indexes in [] if is_staff_remark(stretch) else find_name_lists(stretch, Kind.STAFF):
            marker = get_word_before(stretch, indexes[0])
            is_covered = has_concept(stretch[: indexes[0]], "cover", "take_over")
            if not is_word(marker, "colleague_marker") and (marker.text == "to" or not is_covered):
                return collect_references(stretch[index] for index in indexes)
    return ()
