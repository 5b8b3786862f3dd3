"""Base classes for the admin pages of rows that belong to a centre."""

from collections.abc import Callable
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import DateField, Model, QuerySet, TimeField
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.utils import dateformat, timezone
from django.utils.html import format_html

from gumleaf.centres.events import publish_centre_change
from gumleaf.centres.models import Room
from gumleaf.centres.records import RecordT
from gumleaf.common.models import CentreOwnedModel, ModelT

# The browser's own inputs. Django's widgets offer "Today" and "Now" in the server's timezone.
DATE_INPUT = forms.DateInput({"type": "date"}, format="%Y-%m-%d")
TIME_INPUT = forms.TimeInput({"type": "time"}, format="%H:%M")
LOCAL_INPUT_OVERRIDES: dict[Any, dict[str, Any]] = {
    DateField: {"widget": DATE_INPUT},
    TimeField: {"widget": TIME_INPUT},
}


def create_local_time_column(field_name: str, description: str) -> Callable[[Any], str]:
    """Return a list_display column that shows an instant in its row's centre timezone."""

    @admin.display(description=description, ordering=field_name)
    def format_instant(row: Any) -> str:
        instant = getattr(row, field_name)
        if instant is None:
            return "-"
        text = dateformat.format(instant.astimezone(row.centre.tzinfo), "j M Y, H:i")
        return format_html('<span class="nowrap">{}</span>', text)

    return format_instant


class RoomChoiceField(forms.ModelChoiceField[Room]):
    def label_from_instance(self, room: Room) -> str:
        return f"{room.name} ({room.centre})"


class CentreRowForm(forms.ModelForm[Any]):
    """Keeps a row in its centre, and refuses a reference to another centre's row."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if "centre" in self.fields:
            self.fields["centre"].disabled = not self.instance._state.adding

    def clean(self) -> dict[str, Any] | None:
        centre = self.cleaned_data.get("centre")
        for name, value in list(self.cleaned_data.items()):
            if centre and isinstance(value, CentreOwnedModel) and value.centre_id != centre.id:
                self.add_error(name, f"{value} belongs to {value.centre}, not {centre}.")
        return super().clean()


class CentreRowAdmin(admin.ModelAdmin[ModelT]):
    form: type[forms.ModelForm[Any]] = CentreRowForm
    formfield_overrides = LOCAL_INPUT_OVERRIDES
    # Counting every row of every centre is slow once there are years of records.
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_centre_change(obj.centre_id)

    def delete_model(self, request: HttpRequest, obj: Any) -> None:
        super().delete_model(request, obj)
        publish_centre_change(obj.centre_id)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        centre_ids = {row.centre_id for row in queryset}
        super().delete_queryset(request, queryset)
        for centre_id in centre_ids:
            publish_centre_change(centre_id)

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.related_model is Room:
            rooms = Room.objects.select_related("centre").order_by("centre__name", "name")
            kwargs |= {"form_class": RoomChoiceField, "queryset": rooms}
        return super().formfield_for_foreignkey(db_field, request, **kwargs)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        """Show the row's times in its centre's timezone."""
        response = super().render_change_form(request, context, *args, **kwargs)
        if (row := context["original"]) and isinstance(response, TemplateResponse):
            with timezone.override(row.centre.tzinfo):
                response.render()
        return response


class ReadOnlyAdmin(CentreRowAdmin[ModelT]):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False


class RecordAdmin(ReadOnlyAdmin[RecordT]):
    """Lists voided records too, since they are the audit trail."""

    ordering = ["-date", "-occurred_at"]
    readonly_fields = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[RecordT]:
        return self.model.all_objects.all()


RECORD_COLUMNS: list[Any] = [
    create_local_time_column("occurred_at", "time"),
    "centre",
    "author_name",
    create_local_time_column("voided_at", "voided"),
]
