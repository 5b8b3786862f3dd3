import datetime as dt
import hashlib
import secrets

from django.utils import timezone

from gumleaf.accounts.models import Session, User

IDLE_TIMEOUT = dt.timedelta(hours=12)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(user: User) -> str:
    """Return a new bearer token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    Session.objects.create(user=user, token_hash=hash_token(token))
    return token


def find_active_session(token: str) -> Session | None:
    return (
        Session.objects.select_related("user")
        .filter(
            token_hash=hash_token(token),
            last_active_at__gt=timezone.now() - IDLE_TIMEOUT,
            user__is_active=True,
        )
        .first()
    )
