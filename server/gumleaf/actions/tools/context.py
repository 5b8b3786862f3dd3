import datetime as dt
from collections.abc import Sequence
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.arguments import AttendanceArguments, CareArguments
from gumleaf.actions.schemas.records import RecordInput, Subject
from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.selectors import CareDay, load_care_day, load_care_days
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Room
from gumleaf.common.collections import group_by
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child, Contact, HealthAlert

RowT = TypeVar("RowT")


class RecordContext:
    """The rows that one card refers to, loaded in batches and limited to the user's centre."""

    def __init__(self, membership: CentreMembership, inputs: Sequence[RecordInput]) -> None:
        self.membership = membership
        self.centre = membership.centre
        self.user = membership.user
        self.inputs = inputs
        self.child_ids = {
            record.arguments.child_id
            for record in inputs
            if isinstance(record.arguments, AttendanceArguments | CareArguments)
            and record.arguments.child_id
        }
        self.today = get_local_date(self.centre)
        self._preloaded_care_days = load_care_days(self.child_ids, self.today)

    def get_child(self, child_id: UUID) -> Child:
        child = _get_permitted(self._children, child_id)
        child.centre = self.centre
        child.room = self.get_room(child.room_id)
        return child

    def get_room(self, room_id: UUID) -> Room:
        return _get_permitted(self._rooms, room_id)

    def get_staff_member(self, user_id: UUID) -> CentreMembership:
        return self.membership if user_id == self.user.id else _get_permitted(self._staff, user_id)

    def pop_care_day(self, child: Child, date: dt.date) -> CareDay:
        """Return the child's current day. The preloaded copy is used once, as items change it."""
        preloaded = self._preloaded_care_days.pop(child.id, None) if date == self.today else None
        return preloaded or load_care_day(child, date)

    def describe_child(self, child: Child) -> Subject:
        room_id = self.room_ids_by_present_child.get(child.id, child.room_id)
        return Subject(
            id=child.id,
            name=child.full_name,
            room_name=self.get_room(room_id).name,
            age_months=child.get_age_months(self.today),
        )

    @cached_property
    def room_ids_by_present_child(self) -> dict[UUID, UUID]:
        intervals = AttendanceInterval.objects.filter(
            centre=self.centre, date=self.today, ended_at=None
        )
        return dict(intervals.values_list("child_id", "room_id"))

    @cached_property
    def health_alerts_by_child(self) -> dict[UUID, list[HealthAlert]]:
        alerts = HealthAlert.objects.filter(child__in=self.child_ids)
        return group_by(alerts, lambda alert: alert.child_id)

    @cached_property
    def contacts_by_child(self) -> dict[UUID, list[Contact]]:
        contacts = Contact.objects.filter(child__in=self.child_ids)
        return group_by(contacts, lambda contact: contact.child_id)

    @cached_property
    def _children(self) -> dict[UUID, Child]:
        candidate_ids = {row_id for record in self.inputs for row_id in record.candidate_ids}
        return Child.objects.filter(centre=self.centre).in_bulk(self.child_ids | candidate_ids)

    @cached_property
    def _rooms(self) -> dict[UUID, Room]:
        return Room.objects.filter(centre=self.centre).in_bulk()

    @cached_property
    def _staff(self) -> dict[UUID, CentreMembership]:
        members = CentreMembership.objects.filter(centre=self.centre).select_related("user")
        return {member.user_id: member for member in members}


def _get_permitted(rows: dict[UUID, RowT], row_id: UUID) -> RowT:
    if row_id not in rows:
        raise AccessDeniedError
    return rows[row_id]
