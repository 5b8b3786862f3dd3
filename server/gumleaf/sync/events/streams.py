"""Adapts each kind of synced event to the services that the app's own records use."""

from abc import ABC, abstractmethod
from typing import Any, Generic

from django.db.models import Q, QuerySet

from gumleaf.attendance.models import Attendance, AttendanceEvent, AttendanceEventType
from gumleaf.attendance.selectors import load_attendance_day
from gumleaf.attendance.sequence import ARRIVAL_TYPES
from gumleaf.attendance.services import record_attendance_event, void_attendance_event
from gumleaf.care.selectors import load_care_day
from gumleaf.care.services import validate_no_orphaned_care
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.records import RecordT
from gumleaf.staffing.models import StaffEvent, StaffEventType
from gumleaf.staffing.services import record_staff_event, void_staff_event
from gumleaf.sync.directory import CentreDirectory
from gumleaf.sync.events.serializers import (
    STAFF_EVENT_TYPES,
    EventSerializer,
    SyncChildEventSerializer,
    SyncResponsiblePersonSerializer,
    SyncStaffEventSerializer,
)
from gumleaf.sync.resources.values import pick_values
from gumleaf.sync.schemas import Row


class EventStream(ABC, Generic[RecordT]):
    model: type[RecordT]
    serializer_class: type[EventSerializer]

    def __init__(self, centre: Centre) -> None:
        self.centre = centre
        self.directory = CentreDirectory(centre)

    def get_queryset(self) -> QuerySet[RecordT]:
        """Return the centre's events, voided ones included."""
        return self.model.all_objects.filter(centre=self.centre)

    @abstractmethod
    def build_subject_filter(self, row: Row) -> Q:
        """Select the events of the same person and type as row."""

    @abstractmethod
    def resolve_details(self, row: Row) -> dict[str, Any]:
        """Return the attributes other than occurred_at that a resent row may correct."""

    @abstractmethod
    def record_event(self, row: Row) -> None: ...

    @abstractmethod
    def void_event(self, event: RecordT, replacement: RecordT | None = None) -> None: ...


class ChildAttendanceStream(EventStream[AttendanceEvent]):
    model = AttendanceEvent
    serializer_class = SyncChildEventSerializer

    def build_subject_filter(self, row: Row) -> Q:
        types = ARRIVAL_TYPES if row["type"] in ARRIVAL_TYPES else [row["type"]]
        return Q(child=self.directory.get_child(row), type__in=types)

    def resolve_details(self, row: Row) -> dict[str, Any]:
        room = self.directory.find_room(row)
        if room and row["type"] in (*ARRIVAL_TYPES, AttendanceEventType.MOVE):
            return {"room_id": room.id}
        return pick_values(row, "collected_by")

    def record_event(self, row: Row) -> None:
        child = self.directory.get_child(row)
        date = get_local_date(self.centre, row["occurred_at"])
        event_type = AttendanceEventType(row["type"])
        # A kiosk reports a child who comes back as a second sign-in.
        departures = Attendance.objects.filter(
            child=child, date=date, sign_out_at__lte=row["occurred_at"]
        )
        if event_type == AttendanceEventType.SIGN_IN and departures.exists():
            event_type = AttendanceEventType.RETURN
        care_day = load_care_day(child, date)
        attendance_day = load_attendance_day(child, date)
        record_attendance_event(
            child=child,
            event_type=event_type,
            occurred_at=row["occurred_at"],
            recorded_by=None,
            room=self.directory.find_room(row),
            collected_by=row.get("collected_by", ""),
            external_id=row["external_id"],
            day=attendance_day,
        )
        validate_no_orphaned_care(child, care_day, attendance_day)

    def void_event(
        self, event: AttendanceEvent, replacement: AttendanceEvent | None = None
    ) -> None:
        care_day = load_care_day(event.child, event.date)
        attendance_day = load_attendance_day(event.child, event.date)
        void_attendance_event(event, None, replacement, attendance_day)
        validate_no_orphaned_care(event.child, care_day, attendance_day)


class StaffAttendanceStream(EventStream[StaffEvent]):
    model = StaffEvent
    serializer_class: type[EventSerializer] = SyncStaffEventSerializer

    def get_event_type(self, row: Row) -> StaffEventType:
        return STAFF_EVENT_TYPES[row["type"]]

    def build_subject_filter(self, row: Row) -> Q:
        return Q(user=self.directory.get_staff_member(row), type=self.get_event_type(row))

    def resolve_details(self, row: Row) -> dict[str, Any]:
        enters_room = self.get_event_type(row) in (StaffEventType.SIGN_IN, StaffEventType.MOVE)
        return {"room": self.directory.find_room(row)} if enters_room else {}

    def record_event(self, row: Row) -> None:
        record_staff_event(
            centre=self.centre,
            user=self.directory.get_staff_member(row),
            event_type=self.get_event_type(row),
            occurred_at=row["occurred_at"],
            recorded_by=None,
            external_id=row["external_id"],
            **self.resolve_details(row),
        )

    def void_event(self, event: StaffEvent, replacement: StaffEvent | None = None) -> None:
        void_staff_event(event, None, replacement)


class ResponsiblePersonStream(StaffAttendanceStream):
    serializer_class = SyncResponsiblePersonSerializer

    def get_event_type(self, row: Row) -> StaffEventType:
        return StaffEventType.RESPONSIBLE_PERSON


EVENT_STREAMS: dict[str, type[EventStream[Any]]] = {
    "child_attendance": ChildAttendanceStream,
    "staff_attendance": StaffAttendanceStream,
    "responsible_person": ResponsiblePersonStream,
}
