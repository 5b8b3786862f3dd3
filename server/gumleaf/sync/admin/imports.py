from typing import Any

from django import forms
from django.contrib import admin, messages
from django.contrib.auth import get_permission_codename
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path

from gumleaf.accounts.models import User
from gumleaf.centres.admin_base import CentreRowAdmin, CentreRowForm, create_local_time_column
from gumleaf.sync.imports.columns import build_template
from gumleaf.sync.imports.services import run_upload
from gumleaf.sync.imports.tables import MAX_FILE_BYTES, TOO_LARGE_MESSAGE
from gumleaf.sync.models import FileImport, ResourceName
from gumleaf.sync.resources.registry import RESOURCES


class UploadForm(CentreRowForm):
    file = forms.FileField(
        max_length=255,
        widget=forms.FileInput({"accept": ".csv,.tsv,.txt,.xlsx"}),
        help_text="CSV UTF-8 or .xlsx, up to 10 MB and 50,000 rows.",
    )

    def clean_file(self) -> None:
        upload = self.cleaned_data["file"]
        if upload.size > MAX_FILE_BYTES:
            raise forms.ValidationError(TOO_LARGE_MESSAGE)
        self.instance.file_name = upload.name
        self.instance.content = upload.read()


@admin.register(FileImport)
class FileImportAdmin(CentreRowAdmin[FileImport]):
    """The add page uploads a file. The change page previews it, and a POST there applies it."""

    form = UploadForm
    fields = ["centre", "resource", "file"]
    add_form_template = "admin/sync/upload.html"
    list_display = [
        "file_name",
        "resource",
        "centre",
        create_local_time_column("created_at", "uploaded"),
        "uploaded_by",
        "summary",
    ]
    list_filter = ["centre", "resource"]
    search_fields = ["file_name"]
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[FileImport]:
        return super().get_queryset(request).defer("content")

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(download_template)
        return [
            path("templates/<str:resource_name>.csv", view, name="import_template"),
            *super().get_urls(),
        ]

    def add_view(
        self, request: HttpRequest, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        return super().add_view(
            request, form_url, {"title": "Import a file", "resources": ResourceName.choices}
        )

    def save_model(self, request: HttpRequest, obj: FileImport, form: Any, change: bool) -> None:
        obj.uploaded_by = _get_permitted_user(request, obj.resource)
        super().save_model(request, obj, form, change)

    def response_add(
        self, request: HttpRequest, obj: FileImport, post_url_continue: str | None = None
    ) -> HttpResponse:
        return redirect("admin:sync_fileimport_change", obj.id)

    def change_view(
        self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any
    ) -> HttpResponse:
        upload = self.get_object(request, object_id)
        if upload is None:
            raise Http404
        _get_permitted_user(request, upload.resource)
        report = None if upload.applied_at else run_upload(upload, dry_run=request.method != "POST")
        if upload.applied_at and request.method == "POST":
            self.message_user(
                request, f"Imported {upload.file_name}: {upload.summary}.", messages.SUCCESS
            )
            return redirect("admin:sync_fileimport_changelist")
        context = {
            **self.admin_site.each_context(request),
            "title": f"{upload.get_resource_display()} for {upload.centre}",
            "subtitle": upload.file_name,
            "upload": upload,
            "report": report,
        }
        return TemplateResponse(request, "admin/sync/preview.html", context)


def download_template(request: HttpRequest, resource_name: str) -> HttpResponse:
    if resource_name not in RESOURCES:
        raise Http404
    return HttpResponse(
        build_template(resource_name),
        content_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{resource_name}.csv"'},
    )


def _get_permitted_user(request: HttpRequest, resource_name: str) -> User:
    """Require the permissions that entering the same rows by hand would need."""
    options = RESOURCES[resource_name].model._meta
    permissions = [
        f"{options.app_label}.{get_permission_codename(action, options)}"
        for action in ("add", "change")
    ]
    user = request.user
    if not isinstance(user, User) or not user.has_perms(["sync.add_fileimport", *permissions]):
        raise PermissionDenied
    return user
