from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.accounts.requests import get_request_user
from gumleaf.accounts.schemas import CurrentUser, CurrentUserUpdate, Membership
from gumleaf.accounts.selectors import describe_memberships, describe_user
from gumleaf.common.serializers import (
    get_list_serializer,
    get_serializer,
    parse_schema,
    serialize_schema,
    serialize_schemas,
)


class CurrentUserView(APIView):
    @extend_schema(responses=get_serializer(CurrentUser))
    def get(self, request: Request) -> Response:
        return Response(serialize_schema(describe_user(get_request_user(request))))

    @extend_schema(request=get_serializer(CurrentUserUpdate), responses=get_serializer(CurrentUser))
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        user.tour_done = parse_schema(CurrentUserUpdate, request.data).tour_done
        user.save(update_fields=["tour_done"])
        return Response(serialize_schema(describe_user(user)))


class CentreListView(APIView):
    @extend_schema(responses=get_list_serializer(Membership))
    def get(self, request: Request) -> Response:
        return Response(serialize_schemas(describe_memberships(get_request_user(request))))
