from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from gumleaf.accounts.models import Session, User
from gumleaf.accounts.sessions import find_active_session


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = find_active_session(key)
        if session is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.", "session_expired")
        return session.user, session
