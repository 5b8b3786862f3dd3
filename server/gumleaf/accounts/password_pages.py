"""Django's password reset views with Gumleaf's templates. Invitations use the same pages."""

from django.contrib.auth import views
from django.contrib.auth.forms import PasswordResetForm
from django.http import HttpResponse, HttpResponseRedirect

from gumleaf.accounts.services import request_password_reset
from gumleaf.accounts.throttling import get_client_address
from gumleaf.common.errors import DomainError


class PasswordResetPage(views.PasswordResetView):
    template_name = "accounts/password_reset.html"

    def form_valid(self, form: PasswordResetForm) -> HttpResponse:
        try:
            request_password_reset(form.cleaned_data["email"], get_client_address(self.request))
        except DomainError as error:
            form.add_error(None, error.message)
            return self.form_invalid(form)
        return HttpResponseRedirect(self.get_success_url())


class PasswordResetDonePage(views.PasswordResetDoneView):
    template_name = "accounts/password_reset_done.html"


class PasswordResetConfirmPage(views.PasswordResetConfirmView):
    template_name = "accounts/password_reset_confirm.html"


class PasswordResetCompletePage(views.PasswordResetCompleteView):
    template_name = "accounts/password_reset_complete.html"
