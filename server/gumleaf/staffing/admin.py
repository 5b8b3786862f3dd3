from django.contrib import admin

from gumleaf.centres.admin_base import (
    RECORD_COLUMNS,
    CentreRowAdmin,
    ReadOnlyAdmin,
    RecordAdmin,
    create_local_time_column,
)
from gumleaf.staffing.admin_forms import ShiftForm, StaffRowForm
from gumleaf.staffing.models import (
    Certificate,
    Leave,
    ResponsiblePersonLog,
    StaffEvent,
    StaffInterval,
    StaffShift,
)

START_COLUMN = create_local_time_column("started_at", "from")
END_COLUMN = create_local_time_column("ended_at", "to")


@admin.register(StaffShift)
class StaffShiftAdmin(CentreRowAdmin[StaffShift]):
    form = ShiftForm
    fields = ["centre", "user", "room", "date", "start_time", "end_time", "external_id"]
    autocomplete_fields = ["user"]
    list_display = [
        "get_staff_name",
        create_local_time_column("starts_at", "starts"),
        create_local_time_column("ends_at", "ends"),
        "room",
        "centre",
    ]
    list_filter = ["centre", ("user", admin.EmptyFieldListFilter)]
    list_select_related = ["centre", "room", "user"]
    search_fields = ["user__display_name", "room__name"]
    ordering = ["-starts_at"]

    @admin.display(description="staff member", ordering="user__display_name")
    def get_staff_name(self, shift: StaffShift) -> str:
        return str(shift.user or "Vacant")


@admin.register(Leave)
class LeaveAdmin(CentreRowAdmin[Leave]):
    form = StaffRowForm
    fields = ["centre", "user", "type", "starts_on", "ends_on", "external_id"]
    autocomplete_fields = ["user"]
    list_display = ["user", "type", "starts_on", "ends_on", "centre"]
    list_filter = ["centre", "type"]
    search_fields = ["user__display_name"]
    ordering = ["-starts_on"]


@admin.register(Certificate)
class CertificateAdmin(CentreRowAdmin[Certificate]):
    form = StaffRowForm
    fields = ["centre", "user", "kind", "expires_on", "external_id"]
    autocomplete_fields = ["user"]
    list_display = ["user", "kind", "expires_on", "centre"]
    list_filter = ["centre", "kind"]
    search_fields = ["user__display_name", "kind"]
    ordering = ["expires_on"]


@admin.register(StaffEvent)
class StaffEventAdmin(RecordAdmin[StaffEvent]):
    list_display = ["user", "type", *RECORD_COLUMNS]
    date_hierarchy = "date"
    list_filter = ["centre", "type", "source"]
    list_select_related = ["centre", "user", "recorded_by"]
    search_fields = ["user__display_name"]


@admin.register(StaffInterval)
class StaffIntervalAdmin(ReadOnlyAdmin[StaffInterval]):
    list_display = ["user", "activity", "room", START_COLUMN, END_COLUMN, "centre"]
    date_hierarchy = "date"
    list_filter = ["centre", "activity"]
    list_select_related = ["centre", "room", "user"]
    search_fields = ["user__display_name", "room__name"]
    ordering = ["-date", "-started_at"]


@admin.register(ResponsiblePersonLog)
class ResponsiblePersonLogAdmin(ReadOnlyAdmin[ResponsiblePersonLog]):
    list_display = ["user", START_COLUMN, END_COLUMN, "centre"]
    date_hierarchy = "date"
    list_filter = ["centre"]
    search_fields = ["user__display_name"]
    ordering = ["-date", "-started_at"]
