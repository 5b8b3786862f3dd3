from django.contrib import admin

from gumleaf.centres.admin_base import LOCAL_INPUT_OVERRIDES
from gumleaf.ratios.models import RatioRule


@admin.register(RatioRule)
class RatioRuleAdmin(admin.ModelAdmin[RatioRule]):
    formfield_overrides = LOCAL_INPUT_OVERRIDES
    list_display = ["state", "age_band", "children_per_educator", "effective_from"]
    list_filter = ["state", "age_band"]
    search_fields = ["state"]
