"""The notes shown on a child's item before Confirm."""

import datetime as dt
from collections.abc import Iterator, Sequence

from gumleaf.care.models import CareEventType
from gumleaf.care.selectors import CareDay
from gumleaf.centres.clock import format_local_time
from gumleaf.centres.models import Centre
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.families.models import Child, Contact, HealthAlert, HealthAlertKind
from gumleaf.families.selectors import get_centre_ids_with_health_data

DUPLICATE_WINDOW = dt.timedelta(minutes=15)


def build_health_notes(alerts: Sequence[HealthAlert]) -> Iterator[Note]:
    for alert in alerts:
        tone = NoteTone.WARNING if alert.kind == HealthAlertKind.DIETARY else NoteTone.DANGER
        yield Note(
            code="health_alert",
            tone=tone,
            title=f"{alert.title.rstrip('.')}.",
            text=alert.instructions,
        )


def build_missing_health_data_notes(centre: Centre) -> Iterator[Note]:
    if not get_centre_ids_with_health_data([centre]):
        yield Note(
            code="no_health_data",
            tone=NoteTone.INFO,
            title="No health information is loaded for this centre.",
            text="Check allergies in the centre's own records.",
        )


def build_sleep_notes(
    child: Child, day: CareDay, instant: dt.datetime, code: str
) -> Iterator[Note]:
    if sleep := day.replay.find_sleep(instant):
        yield Note(
            code=code,
            tone=NoteTone.WARNING,
            title=f"{child.first_name} is recorded as asleep.",
            text=f"The sleep began at {format_local_time(child.centre, sleep.started_at)}.",
        )


def build_duplicate_notes(
    child: Child, day: CareDay, event_type: CareEventType, instant: dt.datetime
) -> Iterator[Note]:
    for event in day.events:
        if event.type == event_type and abs(event.occurred_at - instant) <= DUPLICATE_WINDOW:
            yield Note(
                code="possible_duplicate",
                tone=NoteTone.WARNING,
                title="Already recorded?",
                text=f"{event_type.label} for {child.first_name} at "
                f"{format_local_time(child.centre, event.occurred_at)}, by {event.author_name}.",
            )


def build_restriction_notes(contacts: Sequence[Contact]) -> Iterator[Note]:
    for contact in contacts:
        if contact.collection_restriction:
            yield Note(
                code="collection_restriction",
                tone=NoteTone.DANGER,
                title=f"Collection restriction: {contact.name}.",
                text=contact.collection_restriction,
            )


def build_unauthorised_collector_note(child: Child, collector_name: str) -> Note:
    return Note(
        code="unauthorised_collector",
        tone=NoteTone.DANGER,
        title=f"{collector_name} isn't listed as authorised to collect {child.first_name}.",
        text="Check with the Responsible Person.",
    )


def build_unbooked_note(child: Child) -> Note:
    return Note(
        code="unbooked_sign_in",
        tone=NoteTone.INFO,
        title=f"{child.first_name} has no booking for this day.",
        text="Let the office know. The sign-in still counts in ratios.",
    )


def build_correction_hint(child: Child) -> Note:
    return Note(
        code="correction_hint",
        tone=NoteTone.INFO,
        title="Is the saved time wrong?",
        text=f"Change it on {child.first_name}'s timeline, from the Room tab.",
    )
