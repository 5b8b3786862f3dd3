"""Finds runs of names such as "Ava, Noah and Leo"."""

from gumleaf.assistant.interpreter.tokens import Kind, Tokens, get_token
from gumleaf.assistant.interpreter.vocabulary import skip_words

LISTED_KINDS = (Kind.CHILD, Kind.STAFF, Kind.ROOM, Kind.CENTRE, Kind.DATE)


def find_name_lists(tokens: Tokens, kind: Kind = Kind.CHILD) -> list[list[int]]:
    """Return the token indexes of each list. A name on its own is a list of one."""
    name_lists: list[list[int]] = []
    for index, token in enumerate(tokens):
        if token.kind is not kind:
            continue
        last_index = name_lists[-1][-1] if name_lists else index
        is_adjacent = skip_words(tokens, last_index + 1, "list_link") == index
        if is_adjacent and tokens[last_index].is_excluded == token.is_excluded:
            name_lists[-1].append(index)
        else:
            name_lists.append([index])
    return name_lists


def is_inside_list(tokens: Tokens, index: int) -> bool:
    """Tell whether the separator at `index` stands between two names of one kind."""
    left_index = skip_words(tokens, index, "list_link", step=-1)
    left = get_token(tokens, left_index)
    right = get_token(tokens, skip_words(tokens, index, "list_link"))
    return left_index < index and left.kind is right.kind and left.kind in LISTED_KINDS
