from django.contrib import admin

from gumleaf.centres.admin_base import ReadOnlyAdmin, create_local_time_column
from gumleaf.communications.models import IncidentDraft, MessageDraft, Ticket
from gumleaf.families.admin import CHILD_SEARCH_FIELDS

CONFIRMED_COLUMN = create_local_time_column("created_at", "confirmed")


@admin.register(MessageDraft)
class MessageDraftAdmin(ReadOnlyAdmin[MessageDraft]):
    list_display = ["recipient_name", "child", "status", CONFIRMED_COLUMN, "author", "centre"]
    list_filter = ["centre", "status"]
    search_fields = ["recipient_name", *CHILD_SEARCH_FIELDS]
    ordering = ["-created_at"]


@admin.register(IncidentDraft)
class IncidentDraftAdmin(ReadOnlyAdmin[IncidentDraft]):
    list_display = ["child", "date", "status", CONFIRMED_COLUMN, "author", "centre"]
    list_filter = ["centre", "status"]
    search_fields = CHILD_SEARCH_FIELDS
    ordering = ["-created_at"]


@admin.register(Ticket)
class TicketAdmin(ReadOnlyAdmin[Ticket]):
    list_display = ["subject", "external_number", "status", CONFIRMED_COLUMN, "author", "centre"]
    list_filter = ["centre", "status", "category"]
    search_fields = ["subject", "external_number"]
    ordering = ["-created_at"]
