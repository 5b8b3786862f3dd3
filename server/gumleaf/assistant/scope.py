"""The centres, rooms, children and staff that one chat request may name."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import Permission
from gumleaf.accounts.scoping import filter_permitted, get_active_memberships
from gumleaf.assistant.interpreter import (
    CentreEntry,
    ChildEntry,
    Reference,
    RequestContext,
    RoomEntry,
    StaffEntry,
)
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.selectors import get_rooms_by_centre
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child
from gumleaf.staffing.selectors import find_user_room_id


@dataclass(frozen=True, kw_only=True)
class ChatScope:
    user: User
    all_memberships: list[CentreMembership]
    # One membership, or all of them under "All my centres".
    memberships: list[CentreMembership]
    rooms: list[Room]
    children: list[Child]
    staff: list[User]
    user_room: Room | None

    @property
    def selected_membership(self) -> CentreMembership | None:
        return self.memberships[0] if len(self.memberships) == 1 else None

    @property
    def selected_centre(self) -> Centre | None:
        return self.selected_membership.centre if self.selected_membership else None

    def list_memberships(self, centre: Reference) -> list[CentreMembership]:
        return [row for row in self.all_memberships if str(row.centre_id) in centre.candidate_ids]

    def list_rooms(self, room: Reference) -> list[Room]:
        return [row for row in self.rooms if str(row.id) in room.candidate_ids]

    def list_children(self, child: Reference) -> list[Child]:
        return [row for row in self.children if str(row.id) in child.candidate_ids]


def load_scope(user: User, centre_id: UUID | None) -> ChatScope:
    """centre_id None selects every centre of the user."""
    all_memberships = filter_permitted(get_active_memberships(user), Permission.DAILY_TASKS)
    memberships = [row for row in all_memberships if centre_id in (None, row.centre_id)]
    if not memberships:
        raise AccessDeniedError
    centres = {membership.centre_id: membership.centre for membership in memberships}
    rooms_by_centre = get_rooms_by_centre(list(centres.values()), include_inactive=True)
    rooms = [room for key in centres for room in rooms_by_centre[key]]
    user_room_id = find_user_room_id(memberships[0]) if len(memberships) == 1 else None
    children = list(Child.objects.filter(centre__in=centres, is_active=True))
    for child in children:
        child.centre = centres[child.centre_id]
    staff = User.objects.filter(memberships__centre__in=centres, memberships__is_active=True)
    return ChatScope(
        user=user,
        all_memberships=all_memberships,
        memberships=memberships,
        rooms=[room for room in rooms if room.is_active],
        children=children,
        staff=list(staff.only("display_name").distinct()),
        user_room=next((room for room in rooms if room.id == user_room_id), None),
    )


def build_request_context(scope: ChatScope) -> RequestContext:
    return RequestContext(
        now=timezone.now(),
        timezone=scope.memberships[0].centre.timezone,
        centres=tuple(
            CentreEntry(str(row.centre_id), row.centre.name) for row in scope.all_memberships
        ),
        centre_id=str(scope.selected_centre.id) if scope.selected_centre else None,
        rooms=tuple(RoomEntry(str(room.id), room.name, room.age_band) for room in scope.rooms),
        children=tuple(
            ChildEntry(
                str(child.id),
                child.first_name,
                child.last_name,
                str(child.room_id),
                child.preferred_name,
            )
            for child in scope.children
        ),
        staff=tuple(StaffEntry(str(user.id), user.display_name) for user in scope.staff),
        user_id=str(scope.user.id),
        user_room_id=str(scope.user_room.id) if scope.user_room else None,
    )
