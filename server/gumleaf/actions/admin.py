from django.contrib import admin

from gumleaf.actions.models import PendingAction
from gumleaf.centres.admin_base import ReadOnlyAdmin, create_local_time_column


@admin.register(PendingAction)
class PendingActionAdmin(ReadOnlyAdmin[PendingAction]):
    list_display = [
        create_local_time_column("created_at", "proposed"),
        "kind",
        "state",
        "user",
        "centre",
    ]
    list_filter = ["centre", "kind", "state"]
    search_fields = ["user__display_name"]
    ordering = ["-created_at"]
