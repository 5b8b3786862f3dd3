from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from gumleaf.centre_system.models import CentreConnection
from gumleaf.centres.admin_base import CentreRowAdmin, create_local_time_column
from gumleaf.sync.authentication import issue_sync_key


@admin.register(CentreConnection)
class CentreConnectionAdmin(CentreRowAdmin[CentreConnection]):
    fields = ["centre", "last_heartbeat_at"]
    readonly_fields = ["last_heartbeat_at"]
    actions = ["replace_keys"]
    list_display = ["centre", create_local_time_column("last_heartbeat_at", "last heard")]
    search_fields = ["centre__name"]

    def save_model(
        self, request: HttpRequest, obj: CentreConnection, form: Any, change: bool
    ) -> None:
        if not change:
            self._issue_key(request, obj)

    @admin.action(description="Replace sync key", permissions=["change"])
    def replace_keys(self, request: HttpRequest, connections: QuerySet[CentreConnection]) -> None:
        for connection in connections:
            self._issue_key(request, connection)
            self.log_change(request, connection, "Replaced the sync key.")

    def _issue_key(self, request: HttpRequest, connection: CentreConnection) -> None:
        message = format_html(
            "Copy the sync key for {} now. It won't be shown again: <code>{}</code>",
            connection.centre,
            issue_sync_key(connection),
        )
        self.message_user(request, message, messages.WARNING)
