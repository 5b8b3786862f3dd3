import datetime as dt

from rest_framework import serializers

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.staffing.models import StaffEventType
from gumleaf.sync.fields import OptionalTextField
from gumleaf.sync.parsing import YEAR_RANGE
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import ChildReferenceMixin, StaffReferenceMixin

STAFF_EVENT_TYPES = {
    "signIn": StaffEventType.SIGN_IN,
    "signOut": StaffEventType.SIGN_OUT,
    "breakStart": StaffEventType.BREAK_START,
    "breakEnd": StaffEventType.BREAK_END,
    "move": StaffEventType.MOVE,
}


class InstantField(serializers.DateTimeField):
    """Refuses a time without a UTC offset, which would otherwise be read as UTC."""

    def enforce_timezone(self, value: dt.datetime) -> dt.datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("Include the UTC offset.", "missing_offset")
        if value.year not in YEAR_RANGE:
            raise serializers.ValidationError("The year is out of range.", "overflow")
        return value.astimezone(dt.UTC)


class EventSerializer(serializers.Serializer[Row]):
    external_id = serializers.CharField(max_length=100)
    occurred_at = InstantField()


class SyncChildEventSerializer(EventSerializer, ChildReferenceMixin):
    type = serializers.ChoiceField(AttendanceEventType.choices)
    room = OptionalTextField(help_text="The room entered. An arrival defaults to the booked room.")
    collected_by = OptionalTextField()


class SyncStaffEventSerializer(EventSerializer, StaffReferenceMixin):
    type = serializers.ChoiceField(list(STAFF_EVENT_TYPES))
    room = OptionalTextField(help_text="The room entered. Without one, the time is non-contact.")


class SyncResponsiblePersonSerializer(EventSerializer, StaffReferenceMixin):
    """The staff member takes over as Responsible Person at occurredAt."""
