from collections.abc import Hashable, Iterator, Sequence
from typing import Any

from django.db.models import QuerySet
from rest_framework.fields import BooleanField

from gumleaf.centres.clock import get_local_date
from gumleaf.common.errors import RuleViolationError
from gumleaf.families.models import Child, HealthAlert, HealthAlertKind
from gumleaf.sync.names import normalize_name
from gumleaf.sync.resources.base import Resource, RowChange
from gumleaf.sync.resources.values import pick_filled_values, pick_values, strip_empty_word
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import SyncChildSerializer, SyncHealthAlertSerializer

ALERT_KINDS_BY_FIELD = {
    "allergies": HealthAlertKind.ALLERGY,
    "medical_conditions": HealthAlertKind.MEDICAL,
    "dietary_needs": HealthAlertKind.DIETARY,
}


class HealthAlertResource(Resource[HealthAlert]):
    model = HealthAlert
    serializer_class = SyncHealthAlertSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        return {
            "child_id": self.directory.get_child(row).id,
            **pick_values(row, "kind", "title", "instructions"),
        }

    def get_match_key(self, instance: HealthAlert) -> Hashable:
        return instance.child_id, instance.kind, normalize_name(instance.title)


class ChildResource(Resource[Child]):
    model = Child
    serializer_class = SyncChildSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        if row["date_of_birth"] > get_local_date(self.centre):
            raise RuleViolationError(
                "date_of_birth", "future_date", "The date of birth is in the future."
            )
        arrival, departure = row.get("enrolled_arrive"), row.get("enrolled_leave")
        if arrival and departure and departure <= arrival:
            raise RuleViolationError(
                "usual_departure",
                "not_after_start",
                "Departure must be later than arrival. Check am and pm.",
            )
        return {
            "room_id": self.directory.get_room(row["room"]).id,
            **pick_values(row, "first_name", "last_name", "preferred_name", "date_of_birth"),
            **pick_values(row, "school_start_date", "enrolled_arrive", "enrolled_leave"),
            **pick_filled_values(row, "is_active"),
        }

    def get_match_key(self, instance: Child) -> Hashable:
        return normalize_name(instance.full_name), instance.date_of_birth

    def save_changes(self, changes: Sequence[RowChange[Child]]) -> None:
        super().save_changes(changes)
        self._add_missing_alerts(changes)

    def remove_instances(self, instances: QuerySet[Child]) -> None:
        instances.update(is_active=False)

    def _add_missing_alerts(self, changes: Sequence[RowChange[Child]]) -> None:
        """A child's row only adds alerts, so that an empty cell can never remove an allergy."""
        alerts = HealthAlertResource(self.centre)
        known_keys = {alerts.get_match_key(alert) for alert in alerts.get_queryset()}
        new_alerts = []
        for change in changes:
            for alert in _build_alerts(change.instance, change.row):
                if (key := alerts.get_match_key(alert)) not in known_keys:
                    known_keys.add(key)
                    new_alerts.append(alert)
                    change.mark_updated()
        HealthAlert.objects.bulk_create(new_alerts, batch_size=1000)


def _build_alerts(child: Child, row: Row) -> Iterator[HealthAlert]:
    for field, kind in ALERT_KINDS_BY_FIELD.items():
        title = strip_empty_word(row.get(field, ""))
        if title.lower() in BooleanField.TRUE_VALUES:
            title = f"{kind.label} (details not recorded)"
        if title:
            yield HealthAlert(centre_id=child.centre_id, child=child, kind=kind, title=title)
