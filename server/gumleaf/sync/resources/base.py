from abc import ABC, abstractmethod
from collections.abc import Hashable, Iterator, Sequence
from dataclasses import dataclass
from typing import Any, Generic

from django.db.models import Q, QuerySet

from gumleaf.accounts.models import User
from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.schemas import FieldError
from gumleaf.sync.directory import CentreDirectory, SyncedT
from gumleaf.sync.schemas import Row, RowStatus
from gumleaf.sync.serializers import RowSerializer


@dataclass(kw_only=True)
class RowChange(Generic[SyncedT]):
    row: Row
    instance: SyncedT
    status: RowStatus

    def mark_updated(self) -> None:
        if self.status == RowStatus.UNCHANGED:
            self.status = RowStatus.UPDATED


class Resource(ABC, Generic[SyncedT]):
    """Maps one kind of row to its model. An instance serves one batch at one centre."""

    model: type[SyncedT]
    serializer_class: type[RowSerializer]
    # True where a constraint allows only one row for each match key, whatever its external id.
    is_match_key_unique = False

    def __init__(self, centre: Centre) -> None:
        self.centre = centre
        self.directory = CentreDirectory(centre)

    @abstractmethod
    def resolve_values(self, row: Row) -> dict[str, Any]:
        """Return the model attributes that a validated row sets. Raises RuleViolationError."""

    @abstractmethod
    def get_match_key(self, instance: SyncedT) -> Hashable:
        """Return what identifies the row when no external id does."""

    def preload_references(self, rows: Sequence[Row]) -> None:
        """Load what resolve_values needs for these validated rows, beyond the directory."""

    def get_default_values(self, row: Row) -> dict[str, Any]:
        """Return the attributes that a new instance takes where resolve_values sets none."""
        return {}

    def find_staff_member(self, row: Row) -> User | None:
        return self.directory.find_staff_member(row)

    def find_unknown_references(self, row: Row) -> Iterator[FieldError]:
        """Yield an error for each room, child or staff member of row that the centre lacks."""
        lookups = (self.directory.find_room, self.directory.find_child, self.find_staff_member)
        for find_reference in lookups:
            try:
                # The date of birth is left out because row may not have been parsed.
                find_reference({**row, "child_date_of_birth": None})
            except RuleViolationError as error:
                if error.code == "not_found":
                    yield error.to_field_error()

    def is_repeatable(self, instance: SyncedT) -> bool:
        """Return whether a second row with this match key is another row, not a duplicate."""
        return False

    def get_queryset(self) -> QuerySet[SyncedT]:
        return self.model._default_manager.filter(centre=self.centre)

    def build_range_filter(self, rows: Sequence[Row]) -> Q | None:
        """For a dated resource, select the stored rows in the date range of rows."""
        return None

    def save_changes(self, changes: Sequence[RowChange[SyncedT]]) -> None:
        self.model._default_manager.bulk_create(
            [change.instance for change in changes if change.status != RowStatus.UNCHANGED],
            batch_size=1000,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[
                field.name for field in self.model._meta.fields if not field.primary_key
            ],
        )

    def remove_instances(self, instances: QuerySet[SyncedT]) -> None:
        instances.delete()
