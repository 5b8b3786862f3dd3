"""Looks up children, staff, rooms and centres by any form of their names."""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from enum import IntEnum, auto
from functools import cache, lru_cache
from typing import NamedTuple

from gumleaf.assistant.interpreter.context import (
    CentreEntry,
    ChildEntry,
    RequestContext,
    RoomEntry,
    StaffEntry,
)
from gumleaf.assistant.interpreter.text.fuzzy_search import FuzzySearch
from gumleaf.assistant.interpreter.text.normalization import split_tokens
from gumleaf.assistant.interpreter.text.numbers import load_number_words
from gumleaf.assistant.interpreter.text.phonetics import (
    build_phonetic_key,
    list_pronunciations,
    score_sound,
    score_spelling,
)
from gumleaf.assistant.interpreter.tokens import Kind, Tokens, quote_tokens
from gumleaf.assistant.interpreter.vocabulary import get_words, load_lists, read_sections

SILENT_E_PATTERN = re.compile(r"(?<=\w[aeiou][^aeiou ])e(?= )")
LETTERS_PER_EDIT = 3
SOUNDS_PER_EDIT = 4
SOUND_CACHE_SIZE = 1024
SINGULAR_ENDINGS = {"s": "", "ies": "y", "hes": "h", "oes": "o", "xes": "x"}
CLEAR_LEAD = 0.04
"""A name that scores within this of the best one is plausible too, so the card asks."""


class Form(IntEnum):
    """How a key names its owner. Where two owners share a key, the earlier form wins."""

    FULL = auto()
    GIVEN = auto()
    INITIALLED = auto()
    NICKNAME = auto()
    PARTIAL = auto()
    """A surname, or some of the words of a room or centre."""
    SHORTENED = auto()


class NameKey(NamedTuple):
    key: str
    form: Form
    kind: Kind
    id: str


class NameMatch(NamedTuple):
    kind: Kind
    form: Form
    ids: tuple[str, ...]
    score: float = 1.0


def list_key_parts(tokens: Tokens) -> list[str]:
    words = [token.text.replace("'", "") for token in tokens if token.kind is not Kind.PUNCTUATION]
    return words[:1] + [str(load_number_words().get(word, word)) for word in words[1:]]


def split_name(name: str) -> list[str]:
    return list_key_parts(split_tokens(name))


def pronounce_span(span: Tokens, request_text: str) -> str:
    """Return the words of `span` as they were dictated, run together."""
    letters = read_sections("letters.yaml")
    words = [
        token.text.replace("'", "") for token in split_tokens(quote_tokens(span, request_text))
    ]
    spoken = " ".join(letters.get(word, word) for word in words)
    return SILENT_E_PATTERN.sub("", spoken).replace(" ", "")


@cache
def load_nicknames() -> dict[str, set[str]]:
    """Index by sound, so that Jaxon has the nicknames of Jackson."""
    nicknames: dict[str, set[str]] = defaultdict(set)
    for name, entries in load_lists("nicknames.yaml").items():
        nicknames[build_phonetic_key(name)] |= {entry.replace(" ", "") for entry in entries}
    return dict(nicknames)


def list_diminutives(name: str) -> Iterator[tuple[str, Form]]:
    for stem in {name[:3], name[:3] + name[2:3], name[:4], name[:4] + name[3:4], name[:5], name}:
        yield from ((stem + suffix, Form.SHORTENED) for suffix in ("ie", "y", "o", "sy"))


def list_person_keys(given_name: str, surname: str) -> Iterator[tuple[str, Form]]:
    given_parts, surname_parts = split_name(given_name), split_name(surname)
    given, family = "".join(given_parts), "".join(surname_parts)
    nicknames = set(load_nicknames().get(build_phonetic_key(given), ()))
    if len(given_parts) > 1:
        nicknames |= {given_parts[0], "".join(part[:1] for part in given_parts)}
        yield given_parts[-1], Form.SHORTENED
    if given.endswith("e"):  # The e may be sounded, as in Dante and Kwame.
        nicknames.add(f"{given[:-1]}ay")
    if given[2:3] in ("r", "s"):
        yield f"{given[:2]}z", Form.SHORTENED
    yield given, Form.GIVEN
    yield from ((nickname, Form.NICKNAME) for nickname in nicknames)
    for part in filter(None, {family, *surname_parts}):
        yield part, Form.PARTIAL
        for name in {given, *nicknames}:
            yield name + part, Form.FULL
            yield name + part[0], Form.INITIALLED
    yield from ((given[:length], Form.SHORTENED) for length in range(3, len(given)))
    yield from list_diminutives(given)


def list_site_keys(name: str) -> Iterator[tuple[str, Form]]:
    """Yield the keys of a room or centre: "Sugar Gliders Room" is also "gliders"."""
    parts = split_name(name)
    yield "".join(parts), Form.FULL if len(parts) > 1 else Form.GIVEN
    distinctive = [part for part in parts if part not in get_words("generic_site_word")]
    key = "".join(distinctive)
    if not key.isdigit() and len(key) > 1:
        yield key, Form.FULL if len(distinctive) > 1 else Form.GIVEN
        for plural, singular in SINGULAR_ENDINGS.items():
            if key.endswith(plural):
                yield key.removesuffix(plural) + singular, Form.NICKNAME
        yield f"{key}s", Form.NICKNAME
        yield from list_diminutives(key)
    words = (part for part in distinctive if len(part) > 3 and part not in load_number_words())
    yield from ((word, Form.PARTIAL) for word in words)


class NameIndex:
    def __init__(self, name_keys: Iterable[NameKey]) -> None:
        owners_by_key = defaultdict(list)
        for name_key in name_keys:
            owners_by_key[name_key.key].append(name_key)
        self._matches = {key: self._choose_owners(owners) for key, owners in owners_by_key.items()}
        self._sorted_keys = sorted(self._matches)
        fuzzy_keys = [
            key
            for key, match in self._matches.items()
            if match.form not in (Form.INITIALLED, Form.SHORTENED) and len(key) > 1
        ]
        self._keys_by_sound: dict[str, list[str]] = defaultdict(list)
        for key in sorted(fuzzy_keys):
            for pronunciation in list_pronunciations(key):
                self._keys_by_sound[pronunciation.sound_classes].append(key)
        self._sounds = FuzzySearch(self._keys_by_sound)
        self._spellings = FuzzySearch(fuzzy_keys)
        given_names = (key for key, match in self._matches.items() if match.form is Form.GIVEN)
        self._given_name_sounds = set(map(build_phonetic_key, given_names))
        # Several matchers look up the same words, in one request after another.
        self._find_by_sound = lru_cache(SOUND_CACHE_SIZE)(self._score_by_sound)

    @staticmethod
    def _choose_owners(owners: Sequence[NameKey]) -> NameMatch:
        best = min(owners, key=lambda owner: owner.form)
        ids = (owner.id for owner in owners if (owner.form, owner.kind) == (best.form, best.kind))
        return NameMatch(best.kind, best.form, tuple(dict.fromkeys(ids)))

    def has_prefix(self, prefix: str) -> bool:
        index = bisect_left(self._sorted_keys, prefix)
        return index < len(self._sorted_keys) and self._sorted_keys[index].startswith(prefix)

    def find_exact(self, key: str) -> NameMatch | None:
        """A guessed short form yields to a name that sounds the same: "Marko" is Marco."""
        match = self._matches.get(key)
        if match and match.form is Form.SHORTENED:
            return None if build_phonetic_key(key) in self._given_name_sounds else match
        return match

    def _score_by_sound(self, key: str) -> dict[str, float]:
        return {
            candidate: score_sound(key, candidate)
            for _, query in list_pronunciations(key)
            for sound, _ in self._sounds.list_similar(query, (len(query) + 1) // SOUNDS_PER_EDIT)
            for candidate in self._keys_by_sound[sound]
        }

    def _score_by_spelling(self, key: str) -> dict[str, float]:
        return {
            candidate: max(score_spelling(key, candidate), score_sound(key, candidate))
            for candidate, _ in self._spellings.list_similar(key, len(key) // LETTERS_PER_EDIT)
        }

    def find_similar(self, key: str, *, by_sound_only: bool = False) -> NameMatch | None:
        """Return the closest name, with the ids of every owner that is about as close."""
        scores = self._find_by_sound(key) | ({} if by_sound_only else self._score_by_spelling(key))
        matches = []
        for candidate, score in scores.items():
            kind, form, owner_ids, _ = self._matches[candidate]
            penalty = 0.0 if form <= Form.GIVEN else 1.5 * CLEAR_LEAD
            matches.append(NameMatch(kind, form, owner_ids, score - penalty))
        if not matches:
            return None
        best = max(matches, key=lambda match: match.score)
        ids = (
            owner_id
            for match in matches
            if match.kind is best.kind and match.score > best.score - CLEAR_LEAD
            for owner_id in match.ids
        )
        return best._replace(ids=tuple(dict.fromkeys(ids)))


@lru_cache(maxsize=64)
def build_name_index(
    children: tuple[ChildEntry, ...] = (),
    rooms: tuple[RoomEntry, ...] = (),
    centres: tuple[CentreEntry, ...] = (),
    staff: tuple[StaffEntry, ...] = (),
) -> NameIndex:
    owners = [
        *(
            (Kind.CHILD, child.id, list_person_keys(name, child.last_name))
            for child in children
            for name in filter(None, (child.first_name, child.preferred_name))
        ),
        *((Kind.ROOM, room.id, list_site_keys(room.name)) for room in rooms),
        *((Kind.CENTRE, centre.id, list_site_keys(centre.name)) for centre in centres),
        *((Kind.STAFF, s.id, list_person_keys(*s.name.partition(" ")[::2])) for s in staff),
    ]
    return NameIndex(
        NameKey(key, form, kind, owner_id) for kind, owner_id, keys in owners for key, form in keys
    )


def get_name_index(context: RequestContext) -> NameIndex:
    return build_name_index(context.children, context.rooms, context.centres, context.staff)
