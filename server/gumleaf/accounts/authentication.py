import datetime as dt
import re

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from gumleaf.accounts.models import Session, User
from gumleaf.accounts.sessions import find_active_session, record_activity

_IDLE_SECONDS_PATTERN = re.compile(r"[0-9]{1,6}")


class BearerAuthentication(TokenAuthentication):
    """Authenticates a session token and extends the session by the user's last activity.

    X-Idle-Seconds is the time since the user touched the app, so an automatic refresh does not
    count as activity. A request without the header does; one with a malformed value does not.
    """

    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        credentials = super().authenticate(request)
        if credentials is None:
            return None
        user, session = credentials
        idle_seconds = request.headers.get("X-Idle-Seconds", "0")
        if _IDLE_SECONDS_PATTERN.fullmatch(idle_seconds):
            record_activity(session, dt.timedelta(seconds=int(idle_seconds)))
        return user, session

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = find_active_session(key)
        if session is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.", "session_expired")
        return session.user, session
