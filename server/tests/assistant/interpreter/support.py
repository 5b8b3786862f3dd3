"""A small centre at 14:30 on Tuesday 9 February 2027, in which each id is a first name."""

from datetime import datetime

from gumleaf.assistant.evaluation.cases import format_call
from gumleaf.assistant.interpreter import (
    CentreEntry,
    ChildEntry,
    HistoryEntry,
    RequestContext,
    RoomEntry,
    StaffEntry,
    interpret_request,
)
from gumleaf.assistant.interpreter.annotation.concepts import tag_concepts
from gumleaf.assistant.interpreter.annotation.exclusions import mark_exclusions
from gumleaf.assistant.interpreter.entities.extraction import extract_entities

CONTEXT = RequestContext(
    now=datetime.fromisoformat("2027-02-09T03:30:00+00:00"),
    timezone="Australia/Sydney",
    centres=(CentreEntry("Banksia", "Banksia Street"), CentreEntry("Riverside", "Riverside")),
    centre_id="Banksia",
    rooms=(RoomEntry("Possums", "Possums", "under2"), RoomEntry("Koalas", "Koalas", "2to3")),
    children=(
        ChildEntry("Ava", "Ava", "Thompson", "Possums"),
        ChildEntry("Leo", "Leo", "Papadopoulos", "Possums"),
        ChildEntry("Isla", "Isla", "O'Brien", "Possums"),
        ChildEntry("Zoe", "Zoë", "Martin", "Possums"),
        ChildEntry("Will", "Will", "Harris", "Possums"),
        ChildEntry("Mia C", "Mia", "Chen", "Possums"),
        ChildEntry("Mia R", "Mia", "Rossi", "Koalas"),
        ChildEntry("Jack", "Jack", "Thompson", "Koalas"),
        ChildEntry("Lachlan", "Lachlan", "McDonald", "Koalas"),
        ChildEntry("Xiaoming", "Xiaoming", "Zhang", "Koalas", preferred_name="Kevin"),
    ),
    staff=(StaffEntry("Priya", "Priya Nair"), StaffEntry("Jess", "Jess Carter")),
    user_id="Priya",
    user_room_id="Possums",
)


def annotate_text(text):
    return mark_exclusions(tag_concepts(extract_entities(text, CONTEXT)))


def interpret_text(*texts):
    """Interpret the last of `texts`, with the others as unconfirmed history."""
    return interpret_request(texts[-1], CONTEXT, [HistoryEntry(text) for text in texts[:-1]])


def get_only_call(*texts):
    (call,) = interpret_text(*texts).calls
    return call


def list_call_records(*texts):
    return [format_call(call) for call in interpret_text(*texts).calls]
