"""The callers of the access matrix.

Test data is created by one user, a manager with financial access. Most callers are that same user
after a change of account, so an id or a stored card that they hold must not keep its access.
"""

from enum import StrEnum, auto

from django.utils import timezone
from rest_framework.test import APIClient

from gumleaf.accounts.models import Role, User
from gumleaf.accounts.sessions import IDLE_TIMEOUT, create_session
from gumleaf.centre_system.models import CentreConnection
from gumleaf.sync.authentication import issue_sync_key
from tests.factories import MembershipFactory
from tests.transactions import roll_back_changes


class Caller(StrEnum):
    ANONYMOUS = auto()
    EXPIRED_SESSION = auto()
    DEACTIVATED_USER = auto()
    SYNC_KEY = auto()
    EDUCATOR = auto()
    FINANCIAL_EDUCATOR = auto()
    ROOM_LEADER = auto()
    MANAGER = auto()
    FINANCIAL_MANAGER = auto()
    EDUCATOR_HERE_MANAGER_ELSEWHERE = auto()
    MANAGER_HERE_EDUCATOR_ELSEWHERE = auto()
    FORMER_MEMBER = auto()
    OTHER_CENTRE_MANAGER = auto()
    # A different user, who is also a manager with financial access.
    OTHER_USER = auto()


_EDUCATOR = {"role": Role.EDUCATOR, "financial_access": False}
_MANAGER = {"role": Role.MANAGER, "financial_access": False}
_FINANCIAL_MANAGER = {"role": Role.MANAGER, "financial_access": True}

# The user's membership of the centre, and of the other centre. None means no membership.
_MEMBERSHIPS = {
    Caller.EDUCATOR: (_EDUCATOR, None),
    Caller.FINANCIAL_EDUCATOR: (_EDUCATOR | {"financial_access": True}, None),
    Caller.ROOM_LEADER: (_EDUCATOR | {"role": Role.ROOM_LEADER}, None),
    Caller.MANAGER: (_MANAGER, None),
    Caller.FINANCIAL_MANAGER: (_FINANCIAL_MANAGER, None),
    Caller.EDUCATOR_HERE_MANAGER_ELSEWHERE: (_EDUCATOR, _FINANCIAL_MANAGER),
    Caller.MANAGER_HERE_EDUCATOR_ELSEWHERE: (_MANAGER, _EDUCATOR),
    Caller.FORMER_MEMBER: (_FINANCIAL_MANAGER | {"is_active": False}, _FINANCIAL_MANAGER),
    Caller.OTHER_CENTRE_MANAGER: (None, _FINANCIAL_MANAGER),
}


def create_caller_token(caller, data):
    """Change the account of data.user to the caller's, and return the caller's bearer token."""
    user = data.user
    token = create_session(user)
    match caller:
        case Caller.ANONYMOUS:
            return None
        case Caller.SYNC_KEY:
            return issue_sync_key(CentreConnection(centre=data.centre))
        case Caller.OTHER_USER:
            return create_session(MembershipFactory(centre=data.centre, **_FINANCIAL_MANAGER).user)
        case Caller.EXPIRED_SESSION:
            user.sessions.update(last_active_at=timezone.now() - IDLE_TIMEOUT)
        case Caller.DEACTIVATED_USER:
            User.objects.filter(id=user.id).update(is_active=False)
        case _:
            _replace_memberships(data, *_MEMBERSHIPS[caller])
    return token


def map_callers(data, get_outcome):
    """Return get_outcome(client) for each caller. Each call starts from the same rows."""
    outcomes = {}
    for caller in Caller:
        with roll_back_changes():
            token = create_caller_token(caller, data)
            headers = {"Authorization": f"Bearer {token}"} if token else {}
            outcomes[caller] = get_outcome(APIClient(headers=headers))
    return outcomes


def _replace_memberships(data, values, other_values):
    data.user.memberships.all().delete()
    if values:
        MembershipFactory(user=data.user, centre=data.centre, default_room=data.room, **values)
    if other_values:
        MembershipFactory(user=data.user, centre=data.other_centre, **other_values)
