from uuid import UUID

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import Permission, require_permission
from gumleaf.accounts.scoping import get_permitted_row
from gumleaf.actions.content import get_content
from gumleaf.actions.models import ActionKind, PendingAction
from gumleaf.actions.schemas.action import Action
from gumleaf.actions.schemas.records import RecordsContent
from gumleaf.actions.tools.sends.registry import SEND_TOOLS
from gumleaf.actions.undo import can_undo_action
from gumleaf.centres.schemas import CentreReference

STALLED_SEND_MESSAGE = "Sending was interrupted."


def get_required_permission(kind: str) -> Permission:
    tool = SEND_TOOLS.get(ActionKind(kind))
    return tool.permission if tool else Permission.DAILY_TASKS


def get_action_permission(action: PendingAction) -> Permission:
    """Return the permission needed to see the action. A colleague's attendance is Team data."""
    content = get_content(action)
    names_colleague = isinstance(content, RecordsContent) and any(
        subject and subject.is_staff_member and subject.id != action.user_id
        for item in content.items
        for subject in (item.subject, *item.candidates)
    )
    return Permission.TEAM if names_colleague else get_required_permission(action.kind)


def get_own_action(
    user: User, action_id: UUID, *, for_update: bool = False
) -> tuple[PendingAction, CentreMembership]:
    """Return the user's own action, if they still have the permission that it needs."""
    actions = PendingAction.objects.filter(user=user)
    if for_update:
        actions = actions.select_for_update(no_key=True)
    action, membership = get_permitted_row(user, actions, action_id)
    require_permission(membership, get_action_permission(action))
    action.user = user
    return action, membership


def describe_action(action: PendingAction) -> Action:
    content = get_content(action)
    return Action(
        id=action.id,
        centre=CentreReference.from_centre(action.centre),
        state=action.current_state,
        version=action.version,
        content=content,
        error=STALLED_SEND_MESSAGE if action.is_stalled else action.error,
        user_name=action.user.display_name,
        created_at=action.created_at,
        confirmed_at=action.confirmed_at,
        is_expired=action.is_expired,
        is_corrected=action.is_corrected,
        can_undo=can_undo_action(action, content),
    )
