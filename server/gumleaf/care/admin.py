from django.contrib import admin

from gumleaf.care.models import CareEvent
from gumleaf.centres.admin_base import RECORD_COLUMNS, RecordAdmin
from gumleaf.families.admin import CHILD_SEARCH_FIELDS


@admin.register(CareEvent)
class CareEventAdmin(RecordAdmin[CareEvent]):
    list_display = ["child", "type", *RECORD_COLUMNS]
    date_hierarchy = "date"
    list_filter = ["centre", "type"]
    list_select_related = ["centre", "child", "recorded_by"]
    search_fields = CHILD_SEARCH_FIELDS
