from django.contrib import admin

from gumleaf.attendance.models import Attendance, AttendanceEvent, Booking, EmergencyRoll
from gumleaf.centres.admin_base import (
    RECORD_COLUMNS,
    CentreRowAdmin,
    ReadOnlyAdmin,
    RecordAdmin,
    create_local_time_column,
)
from gumleaf.families.admin import CHILD_SEARCH_FIELDS


@admin.register(Booking)
class BookingAdmin(CentreRowAdmin[Booking]):
    fields = ["centre", "child", "room", "date", "external_id"]
    autocomplete_fields = ["child"]
    list_display = ["child", "date", "room", "centre"]
    date_hierarchy = "date"
    list_filter = ["centre"]
    search_fields = [*CHILD_SEARCH_FIELDS, "room__name"]
    ordering = ["-date", "child__first_name"]


@admin.register(Attendance)
class AttendanceAdmin(ReadOnlyAdmin[Attendance]):
    list_display = [
        "child",
        create_local_time_column("sign_in_at", "signed in"),
        create_local_time_column("sign_out_at", "signed out"),
        "centre",
    ]
    date_hierarchy = "date"
    list_filter = ["centre", ("sign_out_at", admin.EmptyFieldListFilter)]
    search_fields = CHILD_SEARCH_FIELDS
    ordering = ["-date", "-sign_in_at"]


@admin.register(AttendanceEvent)
class AttendanceEventAdmin(RecordAdmin[AttendanceEvent]):
    list_display = ["child", "type", *RECORD_COLUMNS]
    date_hierarchy = "date"
    list_filter = ["centre", "type", "source"]
    list_select_related = ["centre", "child", "recorded_by"]
    search_fields = CHILD_SEARCH_FIELDS


@admin.register(EmergencyRoll)
class EmergencyRollAdmin(RecordAdmin[EmergencyRoll]):
    fields = ["centre", "occurred_at", "recorded_by", "list_unaccounted", "list_accounted"]
    readonly_fields = ["list_unaccounted", "list_accounted"]
    list_display = [*RECORD_COLUMNS, "list_unaccounted"]
    date_hierarchy = "date"
    list_filter = ["centre"]
    list_select_related = ["centre", "recorded_by"]
    search_fields = ["recorded_by__display_name"]

    @admin.display(description="not accounted for")
    def list_unaccounted(self, roll: EmergencyRoll) -> str:
        return ", ".join(_list_names(roll, is_accounted=False)) or "Nobody"

    @admin.display(description="accounted for")
    def list_accounted(self, roll: EmergencyRoll) -> str:
        return ", ".join([*_list_names(roll, is_accounted=True), *roll.added_names])


def _list_names(roll: EmergencyRoll, *, is_accounted: bool) -> list[str]:
    entries = [*roll.children, *roll.staff]
    return [entry["name"] for entry in entries if entry["is_accounted"] == is_accounted]
