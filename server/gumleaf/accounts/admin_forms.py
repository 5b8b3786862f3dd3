import phonenumbers
from django import forms
from django.core.exceptions import ValidationError

from gumleaf.accounts.models import CentreMembership, MfaMethod, User


class UserForm(forms.ModelForm[User]):
    def clean_mobile(self) -> str:
        """Return the number in E.164 form, which the SMS provider requires."""
        mobile: str = self.cleaned_data["mobile"]
        if not mobile:
            return ""
        if not phonenumbers.is_possible_number_string(mobile, "AU"):
            raise ValidationError("Enter a mobile number, such as 0491 570 156.")
        number = phonenumbers.parse(mobile, "AU")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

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
