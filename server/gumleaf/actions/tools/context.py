import datetime as dt
from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from django.utils.functional import cached_property

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.arguments import (
    AttendanceArguments,
    CareArguments,
    CorrectionArguments,
)
from gumleaf.actions.schemas.records import RecordInput, Subject
from gumleaf.attendance.models import AttendanceEvent, AttendanceInterval
from gumleaf.attendance.selectors import AttendanceDay, load_attendance_day, load_attendance_days
from gumleaf.care.models import CareEvent
from gumleaf.care.selectors import CareDay, load_care_day, load_care_days
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Room
from gumleaf.common.collections import group_by
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child, Contact, HealthAlert
from gumleaf.reports.floor.timeline import TimelineRecord
from gumleaf.staffing.models import StaffEvent

RowT = TypeVar("RowT")


class RecordContext:
    """The rows that one card refers to, loaded in batches and limited to the user's centre."""

    def __init__(self, membership: CentreMembership, inputs: Sequence[RecordInput]) -> None:
        self.membership = membership
        self.centre = membership.centre
        self.user = membership.user
        self.inputs = inputs
        self._preloaded_records = self._load_records(
            {
                row.arguments.record_id
                for row in inputs
                if isinstance(row.arguments, CorrectionArguments)
            }
        )
        self.child_ids = {
            record.arguments.child_id
            for record in inputs
            if isinstance(record.arguments, AttendanceArguments | CareArguments)
            and record.arguments.child_id
        }
        self.child_ids |= {
            record.child_id
            for record in self._preloaded_records.values()
            if not isinstance(record, StaffEvent)
        }
        self.is_care_only = all(self._is_care_input(record) for record in inputs)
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

    def pop_attendance_day(self, child: Child, date: dt.date) -> AttendanceDay:
        preloaded_days = self._preloaded_attendance_days if date == self.today else {}
        return preloaded_days.pop(child.id, None) or load_attendance_day(child, date)

    def pop_record(self, record_id: UUID) -> TimelineRecord:
        """Return the saved record that a correction names, even if it is voided."""
        preloaded = self._preloaded_records.pop(record_id, None)
        record = preloaded or _get_permitted(self._load_records([record_id]), record_id)
        record.centre = self.centre
        if not isinstance(record, StaffEvent):
            record.child = self.get_child(record.child_id)
        return record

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

    def _is_care_input(self, record: RecordInput) -> bool:
        if isinstance(record.arguments, CorrectionArguments):
            return isinstance(self._preloaded_records.get(record.arguments.record_id), CareEvent)
        return isinstance(record.arguments, CareArguments)

    def _load_records(self, record_ids: Collection[UUID]) -> dict[UUID, TimelineRecord]:
        if not record_ids:
            return {}
        lookup = {"centre": self.centre, "id__in": record_ids}
        records: list[TimelineRecord] = [
            *CareEvent.all_objects.filter(**lookup).select_related("recorded_by"),
            *AttendanceEvent.all_objects.filter(**lookup).select_related("recorded_by", "room"),
            *StaffEvent.all_objects.filter(**lookup),
        ]
        return {record.id: record for record in records}

    @cached_property
    def _preloaded_attendance_days(self) -> dict[UUID, AttendanceDay]:
        return load_attendance_days(self.child_ids, self.today)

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
