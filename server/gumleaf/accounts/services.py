from django.db import transaction
from kombu.exceptions import OperationalError

from gumleaf.accounts.models import MfaState, User
from gumleaf.accounts.sessions import revoke_user_sessions
from gumleaf.accounts.tasks import send_invitation_email, send_password_reset_email
from gumleaf.accounts.throttling import PASSWORD_RESETS_BY_ADDRESS, PASSWORD_RESETS_BY_EMAIL
from gumleaf.common.errors import ServiceUnavailableError


def send_invitation(user: User) -> None:
    """E-mail a link for choosing a password once the transaction commits, if user has an e-mail."""
    if user.email:
        transaction.on_commit(lambda: send_invitation_email.delay(str(user.id)), robust=True)


def request_password_reset(email: str, client_address: str) -> None:
    """Queue the e-mail. The task looks up the account, so response time does not reveal one."""
    PASSWORD_RESETS_BY_ADDRESS.consume_attempt(client_address)
    PASSWORD_RESETS_BY_EMAIL.consume_attempt(email)
    try:
        send_password_reset_email.delay(email)
    except OperationalError as error:
        raise ServiceUnavailableError(
            "email_unavailable", "We couldn't send the email. Try again in a moment."
        ) from error


@transaction.atomic
def reset_second_factor(user: User) -> None:
    """Clear the second factor, lockout and app sessions. The next sign-in enrols again."""
    MfaState.objects.filter(user=user).delete()
    user.mfa_challenges.all().delete()
    revoke_user_sessions(user)
    user.mfa_method = ""
    user.save(update_fields=["mfa_method"])
