from typing import Any

from django.contrib import admin, messages
from django.contrib.auth import admin as auth_admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from django.utils.timesince import timesince

from gumleaf.accounts.admin_forms import MembershipForm, UserForm
from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.services import invite_users, reset_second_factor
from gumleaf.accounts.sessions import revoke_user_sessions
from gumleaf.common.text import format_count, join_names

ACCOUNT_FIELDS = ("display_name", "username", "email", "login_kind", "mobile", "mfa_method")
STATUS_FIELDS = ("get_password_link", "is_invitation_pending", "format_last_login")
ADMIN_ACCESS_FIELDS = ("is_staff", "is_superuser", "groups")
MEMBERSHIP_FIELDS = ("centre", "role", "financial_access", "default_room", "is_active")


class MembershipInline(admin.TabularInline[CentreMembership, User]):
    model = CentreMembership
    form = MembershipForm
    fields = MEMBERSHIP_FIELDS
    can_delete = False
    extra = 1


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin[User]):
    form = UserForm
    add_form = UserForm
    add_form_template = "admin/change_form.html"
    add_fieldsets = [(None, {"fields": ACCOUNT_FIELDS})]
    fieldsets = [
        (None, {"fields": [*ACCOUNT_FIELDS, "is_active", *STATUS_FIELDS]}),
        ("Admin site access", {"fields": ADMIN_ACCESS_FIELDS, "classes": ["collapse"]}),
    ]
    inlines = [MembershipInline]
    actions = ["send_invitations", "reset_second_factors", "revoke_sessions"]
    list_display = [
        "display_name",
        "username",
        "email",
        "mfa_method",
        "format_last_login",
        "is_active",
    ]
    list_filter = [
        "is_active",
        "memberships__centre",
        "login_kind",
        "mfa_method",
        "is_staff",
        "is_invitation_pending",
    ]
    search_fields = ["display_name", "username", "email"]
    ordering = ["display_name"]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        restricted_fields = () if request.user.is_superuser else ADMIN_ACCESS_FIELDS
        return [*STATUS_FIELDS, *restricted_fields]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        """Hide administrators from non-superusers, who could otherwise take over their accounts."""
        users = super().get_queryset(request)
        return users if request.user.is_superuser else users.filter(is_staff=False)

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """Records name their author, so a user is deactivated instead."""
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if not change:
            obj.set_unusable_password()
        super().save_model(request, obj, form, change)
        if not change:
            invite_users([obj])

    @admin.display(description="Password")
    def get_password_link(self, user: User) -> str:
        url = reverse("admin:auth_user_password_change", args=[user.pk])
        return format_html('<a href="{}">Set a password</a>', url)

    @admin.display(description="last sign-in", ordering="last_login")
    def format_last_login(self, user: User) -> str:
        return f"{timesince(user.last_login, depth=1)} ago" if user.last_login else "Never"

    @admin.action(description="Send invitation", permissions=["change"])
    def send_invitations(self, request: HttpRequest, users: QuerySet[User]) -> None:
        recipients = users.exclude(email="")
        invite_users(recipients)
        self.message_user(request, f"Sending {format_count(len(recipients), 'invitation')}.")
        if names := [user.display_name for user in users.filter(email="")]:
            self.message_user(request, f"No email for {join_names(names)}.", messages.WARNING)

    @admin.action(description="Reset second factor", permissions=["change"])
    def reset_second_factors(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            reset_second_factor(user)
            self.log_change(request, user, "Reset the second factor.")
        user_count = format_count(len(users), "user")
        self.message_user(request, f"{user_count} will set up an authenticator at next sign-in.")

    @admin.action(description="Sign out on every device", permissions=["change"])
    def revoke_sessions(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            revoke_user_sessions(user)
        self.message_user(request, f"Signed out {format_count(len(users), 'user')}.")


@admin.register(CentreMembership)
class CentreMembershipAdmin(admin.ModelAdmin[CentreMembership]):
    form = MembershipForm
    fields = ["user", *MEMBERSHIP_FIELDS, "external_id"]
    autocomplete_fields = ["user"]
    list_display = ["user", "centre", "role", "financial_access", "is_active"]
    list_filter = ["centre", "role", "financial_access", "is_active"]
    search_fields = ["user__display_name", "user__username", "user__email"]
    ordering = ["user__display_name"]

    def has_delete_permission(
        self, request: HttpRequest, obj: CentreMembership | None = None
    ) -> bool:
        return False
