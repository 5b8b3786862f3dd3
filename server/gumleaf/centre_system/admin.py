from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from gumleaf.centre_system import outbox
from gumleaf.centre_system.models import OutboxEntry
from gumleaf.centres.admin_base import ReadOnlyAdmin, create_local_time_column
from gumleaf.common.text import format_count


@admin.register(OutboxEntry)
class OutboxEntryAdmin(ReadOnlyAdmin[OutboxEntry]):
    actions = ["retry_entries", "discard_entries"]
    list_display = [
        "kind",
        create_local_time_column("created_at", "recorded"),
        "centre",
        "status",
        "attempt_count",
        "last_error",
    ]
    list_filter = ["status", ("last_error", admin.EmptyFieldListFilter), "centre"]
    search_fields = ["kind", "last_error"]

    def has_resolve_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("centre_system.change_outboxentry")

    @admin.action(description="Retry delivery now", permissions=["resolve"])
    def retry_entries(self, request: HttpRequest, entries: QuerySet[OutboxEntry]) -> None:
        entry_count = outbox.retry_entries(entries)
        self.message_user(request, f"Retrying {format_count(entry_count, 'record')}.")

    @admin.action(description="Discard rejected entries", permissions=["resolve"])
    def discard_entries(self, request: HttpRequest, entries: QuerySet[OutboxEntry]) -> None:
        entry_count = outbox.discard_entries(entries)
        self.message_user(request, f"{format_count(entry_count, 'record')} won't be delivered.")
