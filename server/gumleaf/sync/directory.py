from collections.abc import Callable, Iterable, Sequence
from functools import cached_property
from typing import Generic, TypeVar

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.centres.models import Centre, Room
from gumleaf.common.collections import group_by
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.models import SyncedModel
from gumleaf.common.text import join_names
from gumleaf.families.models import Child
from gumleaf.sync.names import normalize_name
from gumleaf.sync.schemas import Row

SyncedT = TypeVar("SyncedT", bound=SyncedModel)


class RowIndex(Generic[SyncedT]):
    def __init__(self, instances: Iterable[SyncedT], get_name: Callable[[SyncedT], str]) -> None:
        self.instances = list(instances)
        self.by_external_id = {row.external_id: row for row in self.instances if row.external_id}
        self._by_name = group_by(self.instances, lambda row: normalize_name(get_name(row)))

    def list_by_name(self, name: str) -> list[SyncedT]:
        return self._by_name[normalize_name(name)]

    def list_by_external_id(self, external_id: str) -> list[SyncedT]:
        return [self.by_external_id[external_id]] if external_id in self.by_external_id else []


class CentreDirectory:
    """Resolves a row's references within one centre. Each table is read at most once."""

    def __init__(self, centre: Centre) -> None:
        self.centre = centre

    @cached_property
    def rooms(self) -> RowIndex[Room]:
        return RowIndex(Room.objects.filter(centre=self.centre, is_active=True), str)

    @cached_property
    def children(self) -> RowIndex[Child]:
        return RowIndex(Child.objects.filter(centre=self.centre), str)

    @cached_property
    def memberships(self) -> RowIndex[CentreMembership]:
        memberships = CentreMembership.objects.filter(centre=self.centre).select_related("user")
        return RowIndex(memberships, lambda membership: membership.user.display_name)

    @cached_property
    def _memberships_by_email(self) -> dict[str, list[CentreMembership]]:
        return group_by(self.memberships.instances, lambda row: row.user.email.lower())

    def get_room(self, reference: str) -> Room:
        matches = self.rooms.list_by_external_id(reference) or self.rooms.list_by_name(reference)
        if not matches:
            names = join_names(room.name for room in self.rooms.instances)
            advice = f"The rooms are {names}." if names else "Add the centre's rooms first."
            raise RuleViolationError(
                "room", "not_found", f'No room is called "{reference}". {advice}'
            )
        return _get_only_match(matches, "room", reference, "room")

    def find_room(self, row: Row) -> Room | None:
        return self.get_room(row["room"]) if row.get("room") else None

    def find_child(self, row: Row) -> Child | None:
        """Return the child that row names, or None if it names none. An unknown one is an error."""
        if external_id := row.get("child_external_id"):
            matches = self.children.list_by_external_id(external_id)
            return _get_only_match(matches, "child_external_id", external_id, "child")
        if name := row.get("child_name"):
            matches = [
                child
                for child in self.children.list_by_name(name)
                if row.get("child_date_of_birth") in (None, child.date_of_birth)
            ]
            return _get_only_match(matches, "child_name", name, "child")
        return None

    def get_child(self, row: Row) -> Child:
        if child := self.find_child(row):
            return child
        raise RuleViolationError("child_name", "required", "Give the child's ID or full name.")

    def find_staff_member(self, row: Row) -> User | None:
        """Return the user that row names, or None if it names none. An unknown one is an error."""
        if reference := row.get("staff_external_id"):
            field, matches = "staff_external_id", self.memberships.list_by_external_id(reference)
        elif reference := row.get("staff_email"):
            field, matches = "staff_email", self._memberships_by_email[reference.lower()]
        elif reference := row.get("staff_name"):
            field, matches = "staff_name", self.memberships.list_by_name(reference)
        else:
            return None
        return _get_only_match(matches, field, reference, "staff member").user

    def get_staff_member(self, row: Row) -> User:
        if user := self.find_staff_member(row):
            return user
        raise RuleViolationError(
            "staff_name", "required", "Give the staff member's ID, email or full name."
        )


def _get_only_match(matches: Sequence[SyncedT], field: str, reference: str, noun: str) -> SyncedT:
    if not matches:
        raise RuleViolationError(
            field, "not_found", f'No {noun} at this centre matches "{reference}".'
        )
    if len(matches) > 1:
        raise RuleViolationError(
            field, "ambiguous", f'More than one {noun} matches "{reference}". Add the ID.'
        )
    return matches[0]
