import logging
from collections.abc import Iterable

from django.db import transaction
from kombu.exceptions import OperationalError

from gumleaf.accounts.models import MfaState, User
from gumleaf.accounts.sessions import revoke_user_sessions
from gumleaf.accounts.tasks import send_password_reset_email, send_pending_invitations
from gumleaf.accounts.throttling import PASSWORD_RESETS_BY_ADDRESS, PASSWORD_RESETS_BY_EMAIL
from gumleaf.common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


def invite_users(users: Iterable[User]) -> None:
    """E-mail a link for choosing a password to each user who has an address, after the commit."""
    recipients = User.objects.filter(id__in=[user.id for user in users]).exclude(email="")
    if recipients.update(is_invitation_pending=True):
        transaction.on_commit(_queue_invitations)


def request_password_reset(email: str, client_address: str) -> None:
    """Queue the e-mail. The task looks up the account, so response time does not reveal one."""
    PASSWORD_RESETS_BY_ADDRESS.consume_attempt(client_address)
    PASSWORD_RESETS_BY_EMAIL.consume_attempt(email)
    try:
        send_password_reset_email.apply_async((email,), retry=False)
    except OperationalError as error:
        raise ServiceUnavailableError(
            "email_unavailable", "We couldn't send the email. Try again in a moment."
        ) from error


@transaction.atomic
def reset_second_factor(user: User) -> None:
    """Clear the second factor, lockout and sessions. The next sign-in enrols again."""
    MfaState.objects.filter(user=user).delete()
    user.mfa_challenges.all().delete()
    revoke_user_sessions(user)
    user.mfa_method = ""
    user.save(update_fields=["mfa_method"])


def _queue_invitations() -> None:
    try:
        send_pending_invitations.apply_async(retry=False)
    except OperationalError:
        logger.warning("The broker is unreachable. The next sweep will send the invitations.")
