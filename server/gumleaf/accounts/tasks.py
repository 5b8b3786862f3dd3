import logging
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.contrib.auth.forms import PasswordResetForm
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from gumleaf.accounts.emails import send_invitation_link, send_reset_link
from gumleaf.accounts.models import MfaChallenge, Session, ThrottleCounter, User
from gumleaf.accounts.sessions import IDLE_TIMEOUT

logger = logging.getLogger(__name__)


@shared_task
def send_pending_invitations() -> None:
    """Queued after each invitation, and periodically to retry after an outage."""
    pending_users = User.objects.filter(is_invitation_pending=True)
    for user_id in pending_users.values_list("id", flat=True):
        with transaction.atomic():
            locked_users = pending_users.select_for_update(skip_locked=True, no_key=True)
            if user := locked_users.filter(id=user_id).first():
                _send_invitation(user)


# SMTP and socket errors derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30)
def send_password_reset_email(email: str) -> None:
    for user in PasswordResetForm().get_users(email):
        send_reset_link(user)


@shared_task
def purge_credentials() -> None:
    """Delete expired challenges, throttle counters, app sessions and admin site sessions."""
    now = timezone.now()
    MfaChallenge.objects.filter(expires_at__lte=now).delete()
    ThrottleCounter.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(last_active_at__lte=now - IDLE_TIMEOUT).delete()
    call_command("clearsessions")


def _send_invitation(user: User) -> None:
    """A refused address stays pending, where an administrator sees it, and blocks no other."""
    try:
        send_invitation_link(user)
    except SMTPRecipientsRefused:
        logger.error("The mail server refused the invitation for user_id=%s.", user.id)
    else:
        user.is_invitation_pending = False
        user.save(update_fields=["is_invitation_pending"])
