"""A stand-in for the parents' kiosk, which reports sign-ins as the centre system would."""

import uuid

from django import forms
from django.http import HttpResponse
from django.utils import timezone
from django.views.generic import FormView

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.families.models import Child
from gumleaf.sync.batches import upsert_batch


class KioskForm(forms.Form):
    child = forms.ModelChoiceField(Child.objects.filter(is_active=True))
    type = forms.ChoiceField(
        label="Action",
        choices=[
            (AttendanceEventType.SIGN_IN, "Sign in"),
            (AttendanceEventType.SIGN_OUT, "Sign out"),
        ],
    )


class KioskPage(FormView[KioskForm]):
    form_class = KioskForm
    template_name = "demo/kiosk.html"

    def form_valid(self, form: KioskForm) -> HttpResponse:
        child = form.cleaned_data["child"]
        row = {
            "external_id": str(uuid.uuid4()),
            "child_external_id": child.external_id,
            "child_name": child.full_name,
            "type": form.cleaned_data["type"],
            "occurred_at": timezone.now(),
        }
        [result] = upsert_batch(child.centre, "child_attendance", [row])
        return self.render_to_response(self.get_context_data(form=form, result=result))
