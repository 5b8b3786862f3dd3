"""Batch writes shared by the sync API and file imports. None of them writes to the outbox."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from django.db import transaction
from django.db.models import Q, QuerySet
from rest_framework.exceptions import ValidationError
from rest_framework.serializers import Serializer

from gumleaf.centres.events import publish_centre_change
from gumleaf.centres.models import Centre
from gumleaf.centres.services import lock_centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.sync.directory import SyncedT
from gumleaf.sync.matching import RowMatcher
from gumleaf.sync.resources.base import Resource, RowChange
from gumleaf.sync.schemas import Row, RowStatus, SyncRowResult

CHANGED_STATUSES = (RowStatus.CREATED, RowStatus.UPDATED, RowStatus.REMOVED)


@dataclass(frozen=True, kw_only=True)
class UpsertOutcome:
    results: list[SyncRowResult]
    removed_count: int


@transaction.atomic
def upsert_rows(
    resource: Resource[SyncedT], raw_rows: Sequence[Any], *, replace_range: bool = False
) -> UpsertOutcome:
    """Save the valid rows, and return a result for each row.

    With replace_range, a dated resource's other rows in the same date range are removed.
    """
    rows, results = validate_rows(resource.serializer_class(), raw_rows)
    lock_centre(resource.centre)
    resource.preload_references(list(rows.values()))
    matcher = RowMatcher(resource, _get_candidates(resource, list(rows.values())))
    changes = {}
    for index, row in rows.items():
        try:
            changes[index] = matcher.apply_row(row)
        except RuleViolationError as error:
            results[index] = SyncRowResult.from_error(error)

    resource.save_changes(list(changes.values()))
    removed_count = _remove_unlisted(resource, list(changes.values())) if replace_range else 0
    results |= {
        index: SyncRowResult.from_status(change.status) for index, change in changes.items()
    }
    publish_changes(resource.centre, results.values(), removed_count)
    return UpsertOutcome(
        results=[results[index] for index in sorted(results)], removed_count=removed_count
    )


@transaction.atomic
def remove_rows(resource: Resource[SyncedT], external_ids: Sequence[str]) -> list[SyncRowResult]:
    """An unknown external id is UNCHANGED, so that a removal can be repeated."""
    lock_centre(resource.centre)
    instances = resource.get_queryset().filter(external_id__in=external_ids)
    found_ids = set(instances.values_list("external_id", flat=True))
    resource.remove_instances(instances)
    results = [
        SyncRowResult.from_status(
            RowStatus.REMOVED if external_id in found_ids else RowStatus.UNCHANGED
        )
        for external_id in external_ids
    ]
    publish_changes(resource.centre, results)
    return results


def validate_rows(
    serializer: Serializer[Row], raw_rows: Sequence[Any]
) -> tuple[dict[int, Row], dict[int, SyncRowResult]]:
    """Return the valid rows and the results of the invalid ones, each by index in raw_rows."""
    rows, failures = {}, {}
    for index, raw_row in enumerate(raw_rows):
        try:
            rows[index] = serializer.run_validation(raw_row)
        except ValidationError as error:
            failures[index] = SyncRowResult.from_error(error)
    return rows, failures


def publish_changes(
    centre: Centre, results: Iterable[SyncRowResult], removed_count: int = 0
) -> None:
    if removed_count or any(result.status in CHANGED_STATUSES for result in results):
        publish_centre_change(centre.id)


def _get_candidates(resource: Resource[SyncedT], rows: Sequence[Row]) -> QuerySet[SyncedT]:
    """Return the stored rows that rows can match, without years of bookings or shifts."""
    stored = resource.get_queryset()
    if not rows:
        return stored.none()
    if range_filter := resource.build_range_filter(rows):
        external_ids = [row["external_id"] for row in rows if row.get("external_id")]
        return stored.filter(range_filter | Q(external_id__in=external_ids))
    return stored


def _remove_unlisted(resource: Resource[SyncedT], changes: Sequence[RowChange[SyncedT]]) -> int:
    range_filter = (
        resource.build_range_filter([change.row for change in changes]) if changes else None
    )
    if range_filter is None:
        return 0
    ids_in_range = set(resource.get_queryset().filter(range_filter).values_list("id", flat=True))
    unlisted_ids = ids_in_range - {change.instance.id for change in changes}
    resource.remove_instances(resource.get_queryset().filter(id__in=unlisted_ids))
    return len(unlisted_ids)
