"""Finds where an incident happened. A span is a range of phrase indexes."""

from collections.abc import Sequence

from gumleaf.communications.incidents.tagging import (
    CLAUSE_BOUNDARY_TAGS,
    PREPOSITION_TAGS,
    Phrase,
    Tag,
    get_tag,
    is_treatment,
    skip_tags,
)

MAX_MODIFIER_COUNT = 2
PLACE_TAGS = {Tag.PLACE, Tag.FIXTURE}
# "Near the gate" loses its meaning without its preposition; "in the sandpit" does not.
RELATIVE_PREPOSITIONS = {"behind", "beside", "by", "near", "next to", "under", "underneath"}


def find_place_spans(phrases: Sequence[Phrase]) -> list[range]:
    """Return each run of places with its prepositions: "off the slide in the back yard"."""
    spans: list[range] = []
    for index in range(len(phrases)):
        span = _match_known_place(phrases, index) or _match_unknown_place(phrases, index)
        if span is None or _is_struck_object(phrases, span):
            continue
        if spans and span.start <= spans[-1].stop:
            spans[-1] = range(spans[-1].start, max(span.stop, spans[-1].stop))
        else:
            spans.append(span)
    return spans


def select_location_spans(phrases: Sequence[Phrase], place_spans: Sequence[range]) -> list[range]:
    """Return the places that are not part of a treatment, without a leading "in the"."""
    return [
        _trim_preposition(phrases, span)
        for span in place_spans
        if not _follows_treatment(phrases, span)
    ]


def _match_known_place(phrases: Sequence[Phrase], index: int) -> range | None:
    if phrases[index].tag not in PLACE_TAGS:
        return None
    start = skip_tags(phrases, index - 1, {Tag.OTHER, Tag.POSSIBLE_TREATMENT}, step=-1)
    if index - start - 1 <= MAX_MODIFIER_COUNT:
        preposition_index = skip_tags(phrases, start, {Tag.DETERMINER}, step=-1)
        if get_tag(phrases, preposition_index) in PREPOSITION_TAGS | {Tag.PLACE}:
            return range(preposition_index, index + 1)
    return range(index, index + 1) if phrases[index].tag is Tag.PLACE else None


def _match_unknown_place(phrases: Sequence[Phrase], index: int) -> range | None:
    """Match "near the worm farm"."""
    if phrases[index].tag is not Tag.PLACE_PREPOSITION or get_tag(phrases, index + 2) != Tag.OTHER:
        return None
    stop = skip_tags(phrases, index + 2, {Tag.OTHER})
    if phrases[index + 1].text.casefold() != "the" or get_tag(phrases, stop) is Tag.BODY_PART:
        return None
    if get_tag(phrases, stop) is Tag.OTHER_PREPOSITION and phrases[stop].text == "of":
        return None
    return range(index, min(stop, index + 2 + MAX_MODIFIER_COUNT))


def _is_struck_object(phrases: Sequence[Phrase], span: range) -> bool:
    """Distinguish "jammed his finger in the gate" from "tripped at the gate"."""
    if phrases[span.start].text.casefold() in RELATIVE_PREPOSITIONS | {"at"}:
        return False
    has_place = any(phrases[index].tag is Tag.PLACE for index in span)
    object_tags = {Tag.OTHER_PREPOSITION, Tag.DETERMINER, Tag.FIXTURE, Tag.OTHER}
    preceding_index = skip_tags(phrases, span.start - 1, object_tags, step=-1)
    return not has_place and get_tag(phrases, preceding_index) is Tag.BODY_PART


def _follows_treatment(phrases: Sequence[Phrase], span: range) -> bool:
    stop_tags = {Tag.TREATMENT, Tag.POSSIBLE_TREATMENT, Tag.PERSON, *CLAUSE_BOUNDARY_TAGS}
    index = skip_tags(phrases, span.start - 1, set(Tag) - stop_tags, step=-1)
    return is_treatment(phrases, index)


def _trim_preposition(phrases: Sequence[Phrase], span: range) -> range:
    if phrases[span.start].text.casefold() in RELATIVE_PREPOSITIONS:
        return span
    return range(skip_tags(phrases, span.start, {*PREPOSITION_TAGS, Tag.DETERMINER}), span.stop)
