import datetime as dt
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from gumleaf.centres.admin_base import DATE_INPUT, TIME_INPUT, CentreRowForm
from gumleaf.centres.clock import combine_local_time
from gumleaf.common.errors import RuleViolationError


class StaffRowForm(CentreRowForm):
    def clean(self) -> dict[str, Any] | None:
        centre, user = self.cleaned_data.get("centre"), self.cleaned_data.get("user")
        if centre and user and not user.memberships.filter(centre=centre).exists():
            self.add_error("user", f"{user} doesn't work at {centre}.")
        return super().clean()


class ShiftForm(StaffRowForm):
    """Takes a date and two times in the centre's timezone instead of the stored instants."""

    date = forms.DateField(
        widget=DATE_INPUT,
        validators=[
            MinValueValidator(dt.date(2000, 1, 1)),
            MaxValueValidator(dt.date(2099, 12, 31)),
        ],
    )
    start_time = forms.TimeField(widget=TIME_INPUT, help_text="In the centre's timezone.")
    end_time = forms.TimeField(widget=TIME_INPUT)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.starts_at:
            start = self.instance.starts_at.astimezone(self.instance.centre.tzinfo)
            end = self.instance.ends_at.astimezone(self.instance.centre.tzinfo)
            self.initial.update(date=start.date(), start_time=start.time(), end_time=end.time())

    def clean(self) -> dict[str, Any] | None:
        values = self.cleaned_data
        if not self.errors:
            try:
                self.instance.starts_at, self.instance.ends_at = (
                    combine_local_time(values["centre"], values["date"], values[name])
                    for name in ("start_time", "end_time")
                )
            except RuleViolationError as error:
                raise forms.ValidationError(error.message, error.code) from error
            if self.instance.ends_at <= self.instance.starts_at:
                self.add_error("end_time", "A shift must end after it starts.")
        return super().clean()
