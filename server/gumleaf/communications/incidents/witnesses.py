"""Finds who saw an incident. A span is a range of phrase indexes."""

from collections.abc import Sequence

from gumleaf.communications.incidents.tagging import Phrase, Tag, get_tag, skip_tags

LIST_CONJUNCTIONS = {"and", "&", "+", "n", "/"}
# Words that may stand between the people and their cue: "Jess was right there".
LINKING_WORDS = {"actually", "also", "by", "right", "sitting", "who", ":", "-"}
LINKING_TAGS = {Tag.FILLER, Tag.DETERMINER}


def find_witness_spans(phrases: Sequence[Phrase]) -> list[range]:
    spans = []
    for index, phrase in enumerate(phrases):
        span = None
        if phrase.tag is Tag.WITNESS_LABEL:
            span = _read_people(phrases, index, step=1) or _read_people(phrases, index, step=-1)
        elif phrase.tag is Tag.WITNESS_VERB:
            span = _read_people(phrases, index, step=-1)
        if span and span not in spans:
            spans.append(span)
    return spans


def _read_people(phrases: Sequence[Phrase], cue_index: int, step: int) -> range | None:
    """Return the list of people next to the cue, reading in the direction of step."""
    index = cue_index + step
    while get_tag(phrases, index) in LINKING_TAGS or _get_text(phrases, index) in LINKING_WORDS:
        index += step

    indexes: list[int] = []
    has_conjunction = False
    while _is_person(phrases, index):
        indexes.append(index)
        index = skip_tags(phrases, index + step, {Tag.DETERMINER}, step)
        separator = _get_text(phrases, index)
        has_conjunction = has_conjunction or separator in LIST_CONJUNCTIONS
        # Backwards, a comma separates names only after an "and": "Mei, Tom and Jess saw it".
        if separator in LIST_CONJUNCTIONS or (separator == "," and has_conjunction == (step < 0)):
            index = skip_tags(phrases, index + step, {Tag.DETERMINER}, step)
            if _belongs_to_other_clause(phrases, index, step):
                break
        elif get_tag(phrases, index) is Tag.CHILD and not separator.endswith("s"):
            break
    return range(min(indexes), max(indexes) + 1) if indexes else None


def _belongs_to_other_clause(phrases: Sequence[Phrase], index: int, step: int) -> bool:
    """Detect Tom in "iced by Tom and Jess saw it" and in "seen by Jess and Tom applied ice"."""
    if get_tag(phrases, index) is Tag.CHILD:
        return get_tag(phrases, index + 1) is not Tag.PERSON
    if step < 0:
        return _get_text(phrases, index - 1) in ("by", "from")
    return get_tag(phrases, index + 1) in (Tag.TREATMENT, Tag.TREATMENT_VERB)


def _is_person(phrases: Sequence[Phrase], index: int) -> bool:
    """A capitalised unknown word is a visitor's name, except for the verb in "Sat with her"."""
    tag = get_tag(phrases, index)
    if tag is Tag.OTHER and not _get_text(phrases, index + 1).startswith("with"):
        return phrases[index].text.istitle()
    return tag in (Tag.PERSON, Tag.CHILD)


def _get_text(phrases: Sequence[Phrase], index: int) -> str:
    return phrases[index].text.casefold() if 0 <= index < len(phrases) else ""
