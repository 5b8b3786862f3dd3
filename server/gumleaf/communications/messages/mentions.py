"""Finds the children whom a message would name to a family other than their own."""

import re
from collections.abc import Collection, Iterable
from uuid import UUID

from gumleaf.common.collections import group_by
from gumleaf.communications.messages.recipients import get_family_id
from gumleaf.families.matching import strip_accents
from gumleaf.families.models import Child

# First names that are also common words count only where they are used as a name.
COMMON_WORD_PATTERN = re.compile(
    "amber|april|ash|august|autumn|bear|bill|chase|clay|daisy|dawn|drew|faith|grace|grant|honey|"
    "hope|joy|june|mark|mat|max|may|miles|olive|pat|rain|ray|river|rose|sky|star|storm|summer|"
    "sunny|violet|will|winter"
)
COMMON_USE_PREFIX_PATTERN = re.compile(r"(\b(in|of|this|next|last|the)|\d(st|nd|rd|th)?) $", re.I)
COMMON_USE_SUFFIX_PATTERN = re.compile(
    r" (i|you|your|we|he|she|they|it|the|this|that|all|everyone|be|to|\d\w*)\b", re.I
)


def find_other_family_names(
    text: str, centre_children: Iterable[Child], recipient_family_ids: Collection[UUID]
) -> list[str]:
    """Return the children's names in text that fit no child of at least one recipient family."""
    named_children = [
        (name, child)
        for child in centre_children
        for name in (child.full_name, child.first_name, child.preferred_name)
        if name
    ]
    names = [
        name
        for name, pairs in group_by(named_children, lambda pair: pair[0]).items()
        if set(recipient_family_ids) - {get_family_id(child) for _, child in pairs}
        and mentions_name(text, name)
    ]
    # "Leo Papadopoulos" in the text also matches "Leo".
    return [name for name in names if not any(other.startswith(f"{name} ") for other in names)]


def mentions_name(text: str, name: str) -> bool:
    text, name = strip_accents(text), strip_accents(name).casefold()
    if name not in text.casefold():
        return False
    matches = list(re.finditer(rf"\b{re.escape(name)}\b", text, re.IGNORECASE))
    if COMMON_WORD_PATTERN.fullmatch(name):
        return any(_is_used_as_name(match) for match in matches)
    return bool(matches)


def _is_used_as_name(match: re.Match[str]) -> bool:
    before, after = match.string[: match.start()], match.string[match.end() :]
    if after.startswith("'s"):
        return True
    if COMMON_USE_PREFIX_PATTERN.search(before) or COMMON_USE_SUFFIX_PATTERN.match(after):
        return False
    return match[0][0].isupper()
