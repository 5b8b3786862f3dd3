from collections.abc import Iterable
from typing import Generic
from uuid import UUID

from gumleaf.common.collections import group_by
from gumleaf.common.errors import RuleViolationError
from gumleaf.sync.directory import SyncedT
from gumleaf.sync.resources.base import Resource, RowChange
from gumleaf.sync.resources.values import apply_values, list_differing_fields, pick_filled_values
from gumleaf.sync.schemas import Row, RowStatus


class RowMatcher(Generic[SyncedT]):
    """Applies rows to stored instances in memory, by external id first and then by match key."""

    def __init__(self, resource: Resource[SyncedT], stored: Iterable[SyncedT]) -> None:
        instances = list(stored)
        self._resource = resource
        self._by_external_id = {row.external_id: row for row in instances}
        self._by_match_key = group_by(instances, resource.get_match_key)
        self._matched_ids: set[UUID] = set()

    def apply_row(self, row: Row) -> RowChange[SyncedT]:
        """Raises RuleViolationError, in which case nothing has changed."""
        values = self._resource.resolve_values(row) | pick_filled_values(row, "external_id")
        initial_values = self._resource.get_default_values(row) | values
        incoming = self._resource.model(centre=self._resource.centre, **initial_values)
        instance = self._find_by_external_id(incoming) or self._find_by_match_key(incoming)
        if instance is None:
            instance, status = incoming, RowStatus.CREATED
            self._add_to_indexes(instance)
        elif list_differing_fields(instance, values):
            status = RowStatus.UPDATED
            self._validate_update(instance, incoming)
            self._remove_from_indexes(instance)
            apply_values(instance, values)
            self._add_to_indexes(instance)
        else:
            status = RowStatus.UNCHANGED
        self._matched_ids.add(instance.id)
        return RowChange(row=row, instance=instance, status=status)

    def _find_by_external_id(self, incoming: SyncedT) -> SyncedT | None:
        return self._by_external_id.get(incoming.external_id) if incoming.external_id else None

    def _find_by_match_key(self, incoming: SyncedT) -> SyncedT | None:
        candidates = self._by_match_key[self._resource.get_match_key(incoming)]
        if incoming.external_id and not self._resource.is_match_key_unique:
            candidates = [candidate for candidate in candidates if not candidate.external_id]
        if self._resource.is_repeatable(incoming):
            return next((row for row in candidates if row.id not in self._matched_ids), None)
        if len(candidates) > 1:
            raise RuleViolationError(
                "external_id",
                "ambiguous",
                f"More than one {incoming._meta.verbose_name} matches this row. Add the ID.",
            )
        return candidates[0] if candidates else None

    def _validate_update(self, instance: SyncedT, incoming: SyncedT) -> None:
        noun = instance._meta.verbose_name
        if instance.id in self._matched_ids:
            raise RuleViolationError(
                "external_id",
                "duplicate",
                f"An earlier row has the same {noun} with different details. "
                "Remove one, or give each its own ID.",
            )
        holders = self._by_match_key[self._resource.get_match_key(incoming)]
        if self._resource.is_match_key_unique and any(holder != instance for holder in holders):
            raise RuleViolationError(
                "external_id", "conflict", f"This {noun} already exists with another ID."
            )

    def _add_to_indexes(self, instance: SyncedT) -> None:
        self._by_external_id[instance.external_id] = instance
        self._by_match_key[self._resource.get_match_key(instance)].append(instance)

    def _remove_from_indexes(self, instance: SyncedT) -> None:
        self._by_external_id.pop(instance.external_id, None)
        self._by_match_key[self._resource.get_match_key(instance)].remove(instance)
