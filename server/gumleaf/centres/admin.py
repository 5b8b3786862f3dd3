from django.contrib import admin

from gumleaf.centres.admin_base import LOCAL_INPUT_OVERRIDES, CentreRowAdmin
from gumleaf.centres.models import Centre, Room


@admin.register(Centre)
class CentreAdmin(admin.ModelAdmin[Centre]):
    fieldsets = [
        (None, {"fields": ["name", "state", "timezone", "opens_at", "closes_at", "manager_email"]}),
        (
            "Reminders",
            {
                "fields": [
                    "sleep_check_interval_minutes",
                    "nappy_interval_minutes",
                    "sunscreen_interval_minutes",
                ]
            },
        ),
    ]
    formfield_overrides = LOCAL_INPUT_OVERRIDES
    list_display = ["name", "state", "timezone", "opens_at", "closes_at"]
    list_filter = ["state"]
    search_fields = ["name"]


@admin.register(Room)
class RoomAdmin(CentreRowAdmin[Room]):
    fields = ["centre", "name", "age_band", "is_active", "external_id"]
    list_display = ["name", "centre", "age_band", "is_active"]
    list_filter = ["centre", "age_band", "is_active"]
    search_fields = ["name", "external_id"]
    ordering = ["centre__name", "name"]
