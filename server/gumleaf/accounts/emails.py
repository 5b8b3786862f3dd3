"""The e-mails that hold a link for choosing a password."""

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from gumleaf.accounts.models import User

SECONDS_PER_DAY = 24 * 60 * 60


def send_invitation_link(user: User) -> None:
    _send_password_link(user, "You're invited to Gumleaf", "accounts/emails/invitation.txt")


def send_reset_link(user: User) -> None:
    _send_password_link(user, "Reset your Gumleaf password", "accounts/emails/password_reset.txt")


def _send_password_link(user: User, subject: str, template_name: str) -> None:
    path = reverse(
        "password_reset_confirm",
        kwargs={
            "uidb64": urlsafe_base64_encode(force_bytes(user.pk)),
            "token": default_token_generator.make_token(user),
        },
    )
    context = {
        "user": user,
        # PUBLIC_URL rather than the request's Host header, which the sender controls.
        "url": settings.PUBLIC_URL + path,
        "valid_day_count": settings.PASSWORD_RESET_TIMEOUT // SECONDS_PER_DAY,
    }
    send_mail(subject, render_to_string(template_name, context), None, [user.email])
