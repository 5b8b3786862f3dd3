"""Fills an incident's fields with excerpts of its description."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import accumulate, groupby

from django.utils.text import capfirst

from gumleaf.communications.incidents.locations import find_place_spans, select_location_spans
from gumleaf.communications.incidents.tagging import (
    CLAUSE_BOUNDARY_TAGS,
    PREPOSITION_TAGS,
    Phrase,
    Tag,
    is_treatment,
    skip_tags,
    tag_phrases,
)
from gumleaf.communications.incidents.witnesses import find_witness_spans

SEGMENT_BOUNDARY_TAGS = {
    *CLAUSE_BOUNDARY_TAGS,
    Tag.TIME,
    Tag.PERSON,
    Tag.WITNESS_VERB,
    Tag.WITNESS_LABEL,
}
FILLER_TAGS = {Tag.FILLER, Tag.CHILD, Tag.DETERMINER, *PREPOSITION_TAGS}


@dataclass(frozen=True, kw_only=True)
class CentreNames:
    children: Sequence[str]
    staff: Sequence[str]
    rooms: Sequence[str]


@dataclass(frozen=True, kw_only=True)
class IncidentFields:
    """A field that the description does not state is empty."""

    location: str
    injury: str
    first_aid: str
    witnesses: str


def extract_incident_fields(description: str, names: CentreNames) -> IncidentFields:
    """The child and the time are not among the fields: the interpreter has already read them."""
    name_tags = {
        **dict.fromkeys(_generate_name_prefixes(names.children), Tag.CHILD),
        **dict.fromkeys(_generate_name_prefixes(names.staff), Tag.PERSON),
        **dict.fromkeys(names.rooms, Tag.PLACE),
    }
    phrases = tag_phrases(description, name_tags)
    place_spans = find_place_spans(phrases)
    witness_spans = find_witness_spans(phrases)

    injury_spans, treatment_spans = [], []
    for segment in _split_segments(phrases, [*place_spans, *witness_spans]):
        treatment_start = _find_treatment_start(phrases, segment)
        if _states_injury(phrases[segment.start : treatment_start]):
            injury_spans.append(_trim_fillers(phrases, range(segment.start, treatment_start)))
        if treatment_start < segment.stop:
            treatment_spans.append(_trim_fillers(phrases, range(treatment_start, segment.stop)))

    return IncidentFields(
        location=_quote_spans(description, phrases, select_location_spans(phrases, place_spans)),
        injury=_quote_spans(description, phrases, injury_spans),
        first_aid=_quote_spans(description, phrases, treatment_spans),
        witnesses=_quote_spans(description, phrases, witness_spans),
    )


def _generate_name_prefixes(full_names: Iterable[str]) -> Iterator[str]:
    """Yield "Anh", "Anh Thu" and "Anh Thu Pham"."""
    for full_name in full_names:
        yield from accumulate(full_name.split(), lambda prefix, word: f"{prefix} {word}")


def _split_segments(phrases: Sequence[Phrase], excluded_spans: Iterable[range]) -> Iterator[range]:
    """Yield the runs of phrases between boundary tags and excluded_spans."""
    boundaries = {index for span in excluded_spans for index in span}
    boundaries |= {
        index for index, phrase in enumerate(phrases) if phrase.tag in SEGMENT_BOUNDARY_TAGS
    }
    for is_boundary, group in groupby(range(len(phrases)), lambda index: index in boundaries):
        if not is_boundary:
            indexes = list(group)
            yield range(indexes[0], indexes[-1] + 1)


def _find_treatment_start(phrases: Sequence[Phrase], segment: range) -> int:
    """Split "bump on head applied ice" before "applied". With no treatment, return segment.stop."""
    treatment_index = next((index for index in segment if is_treatment(phrases, index)), None)
    if treatment_index is None:
        return segment.stop
    start = next(
        index
        for index in segment
        if index == treatment_index or phrases[index].tag is Tag.TREATMENT_VERB
    )
    preceding = phrases[skip_tags(phrases, segment.start, FILLER_TAGS) : start]
    # In "the arm was elevated", the body part belongs to the treatment.
    is_passive = {phrase.tag for phrase in preceding} == {Tag.BODY_PART, Tag.FILLER}
    if is_passive or not _states_injury(preceding):
        return segment.start
    return skip_tags(phrases, start - 1, {Tag.NEGATION}, step=-1) + 1


def _states_injury(phrases: Sequence[Phrase]) -> bool:
    return any(phrase.tag in (Tag.INJURY, Tag.BODY_PART) for phrase in phrases)


def _trim_fillers(phrases: Sequence[Phrase], span: range) -> range:
    return range(
        skip_tags(phrases, span.start, FILLER_TAGS),
        skip_tags(phrases, span.stop - 1, FILLER_TAGS, step=-1) + 1,
    )


def _quote_spans(description: str, phrases: Sequence[Phrase], spans: Iterable[range]) -> str:
    """Join the spans' text with commas, keeping an "and" that stood between two of them."""
    merged: list[range] = []
    for span in spans:
        if merged and [phrase.text for phrase in phrases[merged[-1].stop : span.start]] == ["and"]:
            merged[-1] = range(merged[-1].start, span.stop)
        else:
            merged.append(span)
    excerpts = (description[phrases[span[0]].start : phrases[span[-1]].end] for span in merged)
    return capfirst(", ".join(dict.fromkeys(excerpts)))
