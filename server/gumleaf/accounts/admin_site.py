from typing import Any

from django.contrib.admin import AdminSite
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern, URLResolver, path

from gumleaf.accounts.admin_login import AdminCodePage, AdminPasswordPage


class GumleafAdminSite(AdminSite):
    site_header = "Gumleaf admin"
    site_title = "Gumleaf admin"
    index_title = "Manage your centres"
    site_url = None

    def get_urls(self) -> list[URLPattern | URLResolver]:
        return [
            path("login/code/", AdminCodePage.as_view(), name="login_code"),
            *super().get_urls(),
        ]

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        """Replace Django's password-only sign-in."""
        response = AdminPasswordPage.as_view()(request)
        assert isinstance(response, HttpResponse)
        return response
