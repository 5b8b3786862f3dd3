"""Reads whom and where a clause is about."""

from collections.abc import Iterable

from gumleaf.assistant.interpreter.calls import Reference, ToolCall
from gumleaf.assistant.interpreter.context import RequestContext
from gumleaf.assistant.interpreter.tokens import (
    Kind,
    Token,
    Tokens,
    get_token,
    has_concept,
    select_kind,
)
from gumleaf.assistant.interpreter.vocabulary import is_word, skip_words

References = tuple[Reference, ...]


def deduplicate_references(references: Iterable[Reference]) -> References:
    by_identity = {ref.candidate_ids or ref.spoken_name.casefold(): ref for ref in references}
    return tuple(by_identity.values())


def collect_references(tokens: Iterable[Token]) -> References:
    return deduplicate_references(token.reference for token in tokens if token.reference)


def get_word_before(tokens: Tokens, index: int) -> Token:
    return get_token(tokens, skip_words(tokens, index - 1, "article", step=-1))


def find_excluded_children(tokens: Tokens) -> References:
    return collect_references(t for t in select_kind(tokens, Kind.CHILD) if t.is_excluded)


def find_children(tokens: Tokens) -> References:
    """Ezra is not among the children of "Bo and Ezra, oh not Ezra"."""
    excluded_ids = {child.id for child in find_excluded_children(tokens)} - {None}
    children = collect_references(t for t in select_kind(tokens, Kind.CHILD) if not t.is_excluded)
    return tuple(child for child in children if child.id not in excluded_ids)


def get_user_room(context: RequestContext) -> Reference:
    """A user who is in no room gets every room to choose from."""
    if context.user_room_id is None:
        return Reference("", tuple(room.id for room in context.rooms))
    return Reference("", (context.user_room_id,))


def has_implied_room(call: ToolCall, tokens: Tokens) -> bool:
    """Tell whether `call` is for the user's room only because `tokens` name no room."""
    is_unnamed = call.room is not None and not call.room.spoken_name
    return is_unnamed and not has_concept(tokens, "my_room")


def find_rooms(tokens: Tokens, context: RequestContext) -> References:
    rooms = collect_references(select_kind(tokens, Kind.ROOM))
    return rooms or ((get_user_room(context),) if has_concept(tokens, "my_room") else ())


def find_destination(tokens: Tokens, context: RequestContext) -> Reference | None:
    """Of two rooms, as in "move all the Joeys to Emus", a preposition marks the destination."""
    indexes = [index for index, token in enumerate(tokens) if token.kind is Kind.ROOM]
    marked = [i for i in indexes if is_word(get_word_before(tokens, i), "destination_marker")]
    if indexes:
        return tokens[(marked or indexes)[-1]].reference
    return get_user_room(context) if has_concept(tokens, "my_room", "with_me") else None


def find_other_staff(tokens: Tokens, context: RequestContext) -> References:
    staff = collect_references(select_kind(tokens, Kind.STAFF))
    return tuple(each for each in staff if each.id != context.user_id)
