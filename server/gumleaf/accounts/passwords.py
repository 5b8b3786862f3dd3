"""The first factor, shared by the API and the admin site."""

from django.contrib.auth.hashers import make_password
from django.db.models import QuerySet
from django.views.decorators.debug import sensitive_variables

from gumleaf.accounts.errors import InvalidCredentialsError
from gumleaf.accounts.models import User
from gumleaf.accounts.throttling import FAILED_LOGINS_BY_ACCOUNT, FAILED_LOGINS_BY_ADDRESS


@sensitive_variables("password")
def authenticate_user(
    candidates: QuerySet[User], *, username: str, password: str, client_address: str
) -> User:
    """Return the active user among candidates with this username or e-mail and this password."""
    # Counting first, and refunding a success, keeps concurrent guesses within the limits. The
    # subject is the submitted username, so unknown accounts are throttled like real ones.
    FAILED_LOGINS_BY_ADDRESS.consume_attempt(client_address)
    FAILED_LOGINS_BY_ACCOUNT.consume_attempt(username)

    user = _find_user(candidates.filter(is_active=True), username)
    if user is None:
        # Hashing makes the response as slow as for an existing account.
        make_password(password)
        raise InvalidCredentialsError
    if not user.check_password(password):
        raise InvalidCredentialsError

    FAILED_LOGINS_BY_ADDRESS.refund_attempt(client_address)
    FAILED_LOGINS_BY_ACCOUNT.refund_attempt(username)
    return user


def _find_user(users: QuerySet[User], username: str) -> User | None:
    user_by_username = users.filter(username__iexact=username).first()
    user_by_email = users.exclude(email="").filter(email__iexact=username).first()
    return user_by_username or user_by_email
