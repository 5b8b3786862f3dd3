from gumleaf.accounts.models import LoginKind, Role, User
from gumleaf.accounts.permissions import list_permissions
from gumleaf.accounts.schemas import CurrentUser, Membership
from gumleaf.accounts.scoping import get_active_memberships
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.centres.selectors import get_rooms_by_centre


def describe_memberships(user: User) -> list[Membership]:
    memberships = list(get_active_memberships(user))
    rooms_by_centre = get_rooms_by_centre([membership.centre for membership in memberships])
    return [
        Membership(
            centre=CentreReference.from_centre(membership.centre),
            role=Role(membership.role),
            financial_access=membership.financial_access,
            permissions=list_permissions(membership),
            rooms=[RoomReference.from_room(room) for room in rooms_by_centre[membership.centre_id]],
        )
        for membership in memberships
    ]


def describe_user(user: User) -> CurrentUser:
    return CurrentUser(
        id=user.id,
        display_name=user.display_name,
        username=user.username,
        email=user.email,
        login_kind=LoginKind(user.login_kind),
        mfa_enabled=user.mfa_enabled,
        tour_done=user.tour_done,
        memberships=describe_memberships(user),
    )
