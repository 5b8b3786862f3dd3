from celery import shared_task
from django.conf import settings
from django.contrib.auth.forms import PasswordResetForm
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from gumleaf.accounts.models import MfaChallenge, Session, ThrottleCounter, User
from gumleaf.accounts.sessions import IDLE_TIMEOUT

SECONDS_PER_DAY = 24 * 60 * 60


# SMTP and socket errors derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30)
def send_invitation_email(user_id: str) -> None:
    user = User.objects.get(pk=user_id)
    _send_password_link(user, "You're invited to Gumleaf", "accounts/emails/invitation.txt")


@shared_task(autoretry_for=(OSError,), retry_backoff=30)
def send_password_reset_email(email: str) -> None:
    for user in PasswordResetForm().get_users(email):
        _send_password_link(
            user, "Reset your Gumleaf password", "accounts/emails/password_reset.txt"
        )


@shared_task
def purge_credentials() -> None:
    """Delete expired challenges, throttle counters, app sessions and admin site sessions."""
    now = timezone.now()
    MfaChallenge.objects.filter(expires_at__lte=now).delete()
    ThrottleCounter.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(last_active_at__lte=now - IDLE_TIMEOUT).delete()
    call_command("clearsessions")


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
