from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from gumleaf.accounts.requests import get_request_user
from gumleaf.accounts.scoping import get_membership
from gumleaf.actions import services
from gumleaf.actions.models import PendingAction
from gumleaf.actions.schemas.action import Action, ActionConfirmation, ActionProposal, ActionUpdate
from gumleaf.actions.selectors import describe_action, get_own_action
from gumleaf.common.serializers import get_serializer, parse_schema, serialize_schema


class ProposalThrottle(UserRateThrottle):
    """Limits the requests that validate a card, each of which takes the centre's lock."""

    scope = "proposals"
    rate = "240/minute"

    def allow_request(self, request: Request, view: APIView) -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)


def render_action(action: PendingAction, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(serialize_schema(describe_action(action)), status=status_code)


class ActionListView(APIView):
    throttle_classes = [ProposalThrottle]

    @extend_schema(request=get_serializer(ActionProposal), responses={201: get_serializer(Action)})
    def post(self, request: Request) -> Response:
        """Propose an action. Nothing is saved or sent until it is confirmed."""
        proposal = parse_schema(ActionProposal, request.data)
        membership = get_membership(get_request_user(request), proposal.centre_id)
        action = services.propose_action(membership, proposal.content)
        return render_action(action, status.HTTP_201_CREATED)


class ActionDetailView(APIView):
    throttle_classes = [ProposalThrottle]

    @extend_schema(responses=get_serializer(Action))
    def get(self, request: Request, pk: UUID) -> Response:
        action, _ = get_own_action(get_request_user(request), pk)
        return render_action(action)

    @extend_schema(request=get_serializer(ActionUpdate), responses=get_serializer(Action))
    def patch(self, request: Request, pk: UUID) -> Response:
        """Replace the content of a proposed action, validate it and increment its version."""
        update = parse_schema(ActionUpdate, request.data)
        user = get_request_user(request)
        return render_action(services.update_action(user, pk, update.content))


class ActionConfirmView(APIView):
    @extend_schema(request=get_serializer(ActionConfirmation), responses=get_serializer(Action))
    def post(self, request: Request, pk: UUID) -> Response:
        """Save or send the action. It stays proposed if a new error or warning has appeared."""
        confirmation = parse_schema(ActionConfirmation, request.data)
        user = get_request_user(request)
        return render_action(services.confirm_action(user, pk, confirmation))


class ActionCancelView(APIView):
    @extend_schema(request=None, responses=get_serializer(Action))
    def post(self, request: Request, pk: UUID) -> Response:
        return render_action(services.cancel_action(get_request_user(request), pk))


class ActionUndoView(APIView):
    throttle_classes = [ProposalThrottle]

    @extend_schema(request=None, responses={201: get_serializer(Action)})
    def post(self, request: Request, pk: UUID) -> Response:
        """Propose a new action that reverses this one."""
        action = services.propose_undo(get_request_user(request), pk)
        return render_action(action, status.HTTP_201_CREATED)
