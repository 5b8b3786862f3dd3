from django import forms
from django.core.exceptions import ValidationError

from gumleaf.accounts.models import CentreMembership, MfaMethod, User
from gumleaf.accounts.phones import parse_phone


class UserForm(forms.ModelForm[User]):
    def clean_mobile(self) -> str:
        """Return the number in E.164 form, which the SMS provider requires."""
        mobile: str = self.cleaned_data["mobile"]
        try:
            return mobile and parse_phone(mobile)
        except ValueError as error:
            raise ValidationError(str(error)) from error

    def clean(self) -> None:
        super().clean()
        uses_sms = self.cleaned_data.get("mfa_method") == MfaMethod.SMS
        if uses_sms and self.cleaned_data.get("mobile") == "":
            self.add_error("mobile", "Codes by SMS need a mobile number.")


class MembershipForm(forms.ModelForm[CentreMembership]):
    def clean(self) -> None:
        super().clean()
        centre = self.cleaned_data.get("centre")
        room = self.cleaned_data.get("default_room")
        if centre and room and room.centre_id != centre.id:
            self.add_error("default_room", f"Choose a room at {centre}.")
