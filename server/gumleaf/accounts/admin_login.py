"""The admin site's two sign-in pages. They share the API's throttles, challenges and lockout."""

from typing import Any
from uuid import UUID

import segno
from django import forms
from django.contrib import messages
from django.contrib.auth import login
from django.contrib.auth.views import RedirectURLMixin
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.generic import FormView

from gumleaf.accounts.challenges import describe_challenge, get_open_challenge, start_challenge
from gumleaf.accounts.errors import ChallengeExpiredError
from gumleaf.accounts.models import User
from gumleaf.accounts.passwords import authenticate_user
from gumleaf.accounts.schemas import CODE_PATTERN
from gumleaf.accounts.throttling import get_client_address
from gumleaf.accounts.verification import verify_challenge
from gumleaf.common.errors import DomainError

CHALLENGE_SESSION_KEY = "mfa_challenge_id"


class PasswordForm(forms.Form):
    username = forms.CharField(
        label="Username or email",
        max_length=254,
        widget=forms.TextInput({"autocomplete": "username", "autofocus": True}),
    )
    password = forms.CharField(
        strip=False, widget=forms.PasswordInput({"autocomplete": "current-password"})
    )


class CodeForm(forms.Form):
    code = forms.RegexField(
        CODE_PATTERN,
        label="6-digit code",
        error_messages={"invalid": "Enter the 6 digits."},
        widget=forms.TextInput(
            {"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True}
        ),
    )


@method_decorator([never_cache, sensitive_post_parameters()], name="dispatch")
class AdminPasswordPage(FormView[PasswordForm]):
    form_class = PasswordForm
    template_name = "accounts/admin_password.html"

    def form_valid(self, form: PasswordForm) -> HttpResponse:
        try:
            user = authenticate_user(
                User.objects.filter(is_staff=True),
                username=form.cleaned_data["username"],
                password=form.cleaned_data["password"],
                client_address=get_client_address(self.request),
            )
            challenge = start_challenge(user)
        except DomainError as error:
            form.add_error(None, error.message)
            return self.form_invalid(form)
        self.request.session.cycle_key()
        self.request.session[CHALLENGE_SESSION_KEY] = str(challenge.id)
        return redirect(f"{reverse('admin:login_code')}?{self.request.GET.urlencode()}")


@method_decorator([never_cache, sensitive_post_parameters()], name="dispatch")
class AdminCodePage(RedirectURLMixin, FormView[CodeForm]):
    form_class = CodeForm
    template_name = "accounts/admin_code.html"
    next_page = "admin:index"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return super().dispatch(request, *args, **kwargs)
        except ChallengeExpiredError as error:
            messages.error(request, error.message)
            return redirect("admin:login")

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        challenge = describe_challenge(get_open_challenge(self._get_challenge_id()))
        context = super().get_context_data(challenge=challenge, **kwargs)
        if challenge.enrolment:
            qr_code = segno.make(challenge.enrolment.uri)
            context["qr_code_uri"] = qr_code.svg_data_uri(scale=5, light="white")
        return context

    def form_valid(self, form: CodeForm) -> HttpResponse:
        try:
            user = verify_challenge(self._get_challenge_id(), form.cleaned_data["code"])
        except DomainError as error:
            form.add_error(None, error.message)
            return self.form_invalid(form)
        login(self.request, user)
        return super().form_valid(form)

    def _get_challenge_id(self) -> UUID:
        if CHALLENGE_SESSION_KEY not in self.request.session:
            raise ChallengeExpiredError
        return UUID(self.request.session[CHALLENGE_SESSION_KEY])
