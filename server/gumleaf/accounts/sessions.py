import datetime as dt
import hashlib
import secrets

from django.contrib.auth import SESSION_KEY
from django.contrib.sessions.models import Session as AdminSiteSession
from django.db.models import QuerySet
from django.utils import timezone

from gumleaf.accounts.models import Session, User

IDLE_TIMEOUT = dt.timedelta(hours=12)
# Activity is stored at this resolution, so that most requests write nothing.
ACTIVITY_RESOLUTION = dt.timedelta(minutes=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(user: User) -> str:
    """Return a new bearer token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    Session.objects.create(
        user=user, token_hash=hash_token(token), auth_hash=user.get_session_auth_hash()
    )
    return token


def filter_active_sessions(sessions: QuerySet[Session]) -> list[Session]:
    """Return the sessions that are not idle, of active users whose password is unchanged."""
    candidates = sessions.select_related("user").filter(
        last_active_at__gt=timezone.now() - IDLE_TIMEOUT, user__is_active=True
    )
    return [session for session in candidates if session.matches_password_of(session.user)]


def find_active_session(token: str) -> Session | None:
    sessions = filter_active_sessions(Session.objects.filter(token_hash=hash_token(token)))
    return sessions[0] if sessions else None


def record_activity(session: Session, idle_duration: dt.timedelta) -> None:
    """Store that the user last touched the app idle_duration ago."""
    active_at = timezone.now() - idle_duration
    if active_at - session.last_active_at >= ACTIVITY_RESOLUTION:
        Session.objects.filter(pk=session.pk).update(last_active_at=active_at)


def revoke_user_sessions(user: User) -> None:
    """End the user's sessions in the app and in the admin site."""
    user.sessions.all().delete()
    # Django's sessions have no user column. Only administrators and reset pages create them.
    for session in AdminSiteSession.objects.filter(expire_date__gt=timezone.now()):
        if session.get_decoded().get(SESSION_KEY) == str(user.id):
            session.delete()
