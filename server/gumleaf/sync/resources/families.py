from collections.abc import Hashable, Sequence
from typing import Any

from django.utils import timezone

from gumleaf.families.models import Child, Contact, FamilyAccount
from gumleaf.sync.names import normalize_name
from gumleaf.sync.resources.base import Resource, RowChange
from gumleaf.sync.resources.values import (
    pick_filled_values,
    pick_flags,
    pick_values,
    strip_empty_word,
)
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import SyncBalanceSerializer, SyncContactSerializer

PARENT_RELATIONS = {"dad", "father", "guardian", "mother", "mum", "parent"}


class ContactResource(Resource[Contact]):
    model = Contact
    serializer_class = SyncContactSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        values = {
            "child_id": self.directory.get_child(row).id,
            **pick_values(row, "name", "relation", "phone", "email"),
            **pick_filled_values(row, "is_parent"),
            **pick_flags(row, "is_emergency", "can_collect"),
        }
        if normalize_name(row["relation"]) in PARENT_RELATIONS:
            values.setdefault("is_parent", True)
        if "collection_restriction" in row:
            values["collection_restriction"] = strip_empty_word(row["collection_restriction"])
        return values

    def get_default_values(self, row: Row) -> dict[str, Any]:
        # Under regulation 99 a parent may collect, unless a collection restriction overrides it.
        return {"can_collect": self.resolve_values(row).get("is_parent", False)}

    def get_match_key(self, instance: Contact) -> Hashable:
        return instance.child_id, normalize_name(instance.name)


class BalanceResource(Resource[FamilyAccount]):
    """A row may name a child, which joins the account. Siblings repeat the account's row."""

    model = FamilyAccount
    serializer_class = SyncBalanceSerializer

    def resolve_values(self, row: Row) -> dict[str, Any]:
        # Refuses an unknown child now, although the link is made after the account is saved.
        self.directory.find_child(row)
        return pick_values(row, "name", "balance_cents")

    def get_match_key(self, instance: FamilyAccount) -> Hashable:
        return normalize_name(instance.name)

    def save_changes(self, changes: Sequence[RowChange[FamilyAccount]]) -> None:
        for change in changes:
            change.instance.balance_updated_at = timezone.now()
        super().save_changes(changes)
        self._link_children(changes)

    def _link_children(self, changes: Sequence[RowChange[FamilyAccount]]) -> None:
        linked_children = set()
        for change in changes:
            child = self.directory.find_child(change.row)
            if child and child.family_account_id != change.instance.id:
                child.family_account_id = change.instance.id
                linked_children.add(child)
                change.mark_updated()
        Child.objects.bulk_update(linked_children, ["family_account"], batch_size=500)
