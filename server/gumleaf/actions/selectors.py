from uuid import UUID

from django.db.models import QuerySet

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.permissions import Permission, require_permission
from gumleaf.accounts.scoping import get_permitted_row
from gumleaf.actions.models import ActionKind, PendingAction
from gumleaf.actions.schemas.action import Action, ActionContent, ActionPayload
from gumleaf.centres.clock import get_local_date
from gumleaf.centres.schemas import CentreReference
from gumleaf.common.serializers import parse_schema


def get_own_action(
    user: User, action_id: UUID, queryset: QuerySet[PendingAction] | None = None
) -> tuple[PendingAction, CentreMembership]:
    actions = PendingAction.objects.all() if queryset is None else queryset
    action, membership = get_permitted_row(user, actions.filter(user=user), action_id)
    action.user = user
    if action.kind == ActionKind.MESSAGE:
        require_permission(membership, Permission.PARENT_MESSAGES)
    return action, membership


def get_content(action: PendingAction) -> ActionContent:
    return parse_schema(ActionPayload, action.payload).content


def describe_action(action: PendingAction) -> Action:
    is_from_today = get_local_date(action.centre, action.created_at) == get_local_date(
        action.centre
    )
    return Action(
        id=action.id,
        centre=CentreReference.from_centre(action.centre),
        state=action.state,
        version=action.version,
        content=get_content(action),
        error=action.error,
        user_name=action.user.display_name,
        created_at=action.created_at,
        confirmed_at=action.confirmed_at,
        is_expired=action.is_expired,
        is_corrected=action.is_corrected,
        can_undo=bool(action.record_ids) and not action.is_corrected and is_from_today,
    )
