from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from gumleaf.centres.admin_base import CentreRowAdmin, CentreRowForm, create_local_time_column
from gumleaf.centres.events import publish_centre_change
from gumleaf.common.text import format_count
from gumleaf.families.models import Child, Contact, FamilyAccount, HealthAlert

CHILD_SEARCH_FIELDS = ["child__first_name", "child__last_name"]


@admin.register(Child)
class ChildAdmin(CentreRowAdmin[Child]):
    fieldsets = [
        (
            None,
            {
                "fields": [
                    "centre",
                    "room",
                    "first_name",
                    "last_name",
                    "preferred_name",
                    "date_of_birth",
                ]
            },
        ),
        (
            "Enrolment",
            {"fields": ["is_active", "school_start_date", "family_account", "external_id"]},
        ),
        (
            "Expected times",
            {
                "fields": ["enrolled_arrive", "enrolled_leave", "usual_arrive", "usual_leave"],
                "description": "The usual times come from recent attendance, and take priority.",
            },
        ),
    ]
    readonly_fields = ["usual_arrive", "usual_leave"]
    autocomplete_fields = ["family_account"]
    actions = ["deactivate_children"]
    list_display = ["first_name", "last_name", "date_of_birth", "room", "centre", "is_active"]
    list_display_links = ["first_name", "last_name"]
    list_filter = ["centre", "is_active", "room__age_band"]
    search_fields = ["first_name", "last_name", "preferred_name", "room__name", "external_id"]

    def has_delete_permission(self, request: HttpRequest, obj: Child | None = None) -> bool:
        """Records must be kept, so a child who leaves is deactivated instead."""
        return False

    @admin.action(description="Deactivate selected children", permissions=["change"])
    def deactivate_children(self, request: HttpRequest, children: QuerySet[Child]) -> None:
        for child in children:
            self.log_change(request, child, "Deactivated.")
        centre_ids = {child.centre_id for child in children}
        child_count = children.update(is_active=False)
        for centre_id in centre_ids:
            publish_centre_change(centre_id)
        self.message_user(request, f"Deactivated {format_count(child_count, 'child', 'children')}.")


@admin.register(Contact)
class ContactAdmin(CentreRowAdmin[Contact]):
    fieldsets = [
        (
            None,
            {"fields": ["centre", "child", "name", "relation", "phone", "email", "external_id"]},
        ),
        (
            "Authority",
            {"fields": ["is_parent", "is_emergency", "can_collect", "collection_restriction"]},
        ),
    ]
    autocomplete_fields = ["child"]
    list_display = ["name", "child", "relation", "phone", "can_collect", "collection_restriction"]
    list_filter = ["centre", "is_parent", "is_emergency", "can_collect"]
    search_fields = ["name", "email", *CHILD_SEARCH_FIELDS]


@admin.register(HealthAlert)
class HealthAlertAdmin(CentreRowAdmin[HealthAlert]):
    fields = ["centre", "child", "kind", "title", "instructions", "external_id"]
    autocomplete_fields = ["child"]
    list_display = ["title", "child", "kind", "instructions", "centre"]
    list_filter = ["centre", "kind"]
    search_fields = ["title", *CHILD_SEARCH_FIELDS]


class FamilyAccountForm(CentreRowForm):
    balance = forms.DecimalField(
        label="Balance ($)",
        max_digits=8,
        decimal_places=2,
        help_text="Positive when the family owes money, negative when in credit.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["balance"] = Decimal(self.instance.balance_cents).scaleb(-2)

    def save(self, commit: bool = True) -> Any:
        if "balance" in self.changed_data:
            self.instance.balance_cents = int(self.cleaned_data["balance"] * 100)
            self.instance.balance_updated_at = timezone.now()
        return super().save(commit)


@admin.register(FamilyAccount)
class FamilyAccountAdmin(CentreRowAdmin[FamilyAccount]):
    form = FamilyAccountForm
    fields = ["centre", "name", "balance", "external_id"]
    list_display = [
        "name",
        "centre",
        "format_balance",
        create_local_time_column("balance_updated_at", "as at"),
    ]
    list_filter = ["centre"]
    search_fields = ["name", "external_id"]
    ordering = ["name"]

    @admin.display(description="balance", ordering="balance_cents")
    def format_balance(self, account: FamilyAccount) -> str:
        amount = f"${abs(account.balance_cents) / 100:,.2f}"
        return f"{amount} credit" if account.balance_cents < 0 else amount
