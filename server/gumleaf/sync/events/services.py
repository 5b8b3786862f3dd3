"""Merges the centre system's attendance events, by event time, with what educators recorded."""

import copy
import datetime as dt
import uuid
from collections.abc import Callable, Sequence
from functools import partial
from typing import Any

from django.db import transaction
from django.utils import timezone

from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.records import RecordT
from gumleaf.centres.services import lock_centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.sync.events.streams import EventStream
from gumleaf.sync.resources.values import apply_values, list_differing_fields
from gumleaf.sync.schemas import Row, RowStatus, SyncRowResult
from gumleaf.sync.services import publish_changes, validate_rows

MAX_CLOCK_SKEW = dt.timedelta(minutes=5)
# Violations which mean that a stored record or a void takes precedence over the event.
SUPERSEDED_CODES = {
    "already_absent",
    "already_attended",
    "already_in_room",
    "already_on_break",
    "already_responsible_person",
    "already_signed_in",
    "already_signed_out",
    "conflicts_with_record",
    "not_after_sign_in",
    "voided",
}


def merge_events(stream: EventStream[RecordT], raw_rows: Sequence[Any]) -> list[SyncRowResult]:
    rows, results = validate_rows(stream.serializer_class(), raw_rows)
    for index, row in sorted(rows.items(), key=lambda entry: entry[1]["occurred_at"]):
        results[index] = _apply_change(stream.centre, partial(_merge_event, stream, row))
    publish_changes(stream.centre, results.values())
    return [results[index] for index in sorted(results)]


def void_events(stream: EventStream[RecordT], external_ids: Sequence[str]) -> list[SyncRowResult]:
    events = stream.get_queryset().filter(external_id__in=external_ids, voided_at=None)
    # Latest first, because a sign-in cannot be voided while its sign-out stands.
    results = {
        event.external_id: _apply_change(stream.centre, partial(_void_event, stream, event))
        for event in events.order_by("-occurred_at", "-created_at")
    }
    publish_changes(stream.centre, results.values())
    unchanged = SyncRowResult.from_status(RowStatus.UNCHANGED)
    return [results.get(external_id, unchanged) for external_id in external_ids]


def _apply_change(centre: Centre, change: Callable[[], RowStatus]) -> SyncRowResult:
    """Lock for one event at a time, so that a long batch does not delay an educator's Confirm."""
    try:
        with transaction.atomic():
            lock_centre(centre)
            return SyncRowResult.from_status(change())
    except RuleViolationError as error:
        status = RowStatus.IGNORED if error.code in SUPERSEDED_CODES else RowStatus.FAILED
        return SyncRowResult.from_error(error, status)


def _merge_event(stream: EventStream[RecordT], row: Row) -> RowStatus:
    # The second condition lets PostgreSQL use the partial index on external_id.
    stored = (
        stream.get_queryset().filter(external_id=row["external_id"]).exclude(external_id="").first()
    )
    similar_events = stream.get_queryset().filter(
        stream.build_subject_filter(row), date=get_local_date(stream.centre, row["occurred_at"])
    )
    later_voids = similar_events.filter(voided_by__isnull=False, voided_at__gte=row["occurred_at"])
    is_voided = stored.voided_at is not None if stored else later_voids.exists()
    if is_voided:
        raise RuleViolationError(
            "external_id", "voided", "This record has since been removed or corrected."
        )

    row = {**row, "occurred_at": _normalize_instant(row["occurred_at"])}
    if stored is None:
        stream.record_event(row)
        return RowStatus.CREATED
    if not similar_events.contains(stored):
        raise RuleViolationError(
            "external_id", "conflict", "This ID belongs to another person, type of event or day."
        )
    return _correct_event(stream, stored, row)


def _normalize_instant(instant: dt.datetime) -> dt.datetime:
    """Allow for a kiosk's fast clock, and truncate to the minute like the app's records."""
    now = timezone.now()
    if now < instant <= now + MAX_CLOCK_SKEW:
        instant = now
    return instant.replace(second=0, microsecond=0)


def _correct_event(stream: EventStream[RecordT], stored: RecordT, row: Row) -> RowStatus:
    values = {"occurred_at": row["occurred_at"], **stream.resolve_details(row)}
    if not list_differing_fields(stored, values):
        return RowStatus.UNCHANGED
    replacement = copy.copy(stored)
    replacement._state.adding = True
    apply_values(replacement, {**values, "id": uuid.uuid4(), "created_at": timezone.now()})
    # The external id is unique, so it moves from the voided event to its replacement.
    stream.get_queryset().filter(id=stored.id).update(external_id="")
    stream.void_event(stored, replacement)
    return RowStatus.UPDATED


def _void_event(stream: EventStream[RecordT], event: RecordT) -> RowStatus:
    stream.void_event(event)
    return RowStatus.REMOVED
