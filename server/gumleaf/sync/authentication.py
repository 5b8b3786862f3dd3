import secrets

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from gumleaf.accounts.sessions import hash_token
from gumleaf.centre_system.models import CentreConnection


def issue_sync_key(connection: CentreConnection) -> str:
    """Save connection with a new key, which revokes its old one. Only the key's hash is stored."""
    key = secrets.token_urlsafe(32)
    connection.key_hash = hash_token(key)
    connection.save()
    return key


def get_request_connection(request: Request) -> CentreConnection:
    if not isinstance(request.auth, CentreConnection):
        raise NotAuthenticated
    return request.auth


class SyncKeyAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, CentreConnection]:
        connection = (
            CentreConnection.objects.select_related("centre")
            .filter(key_hash=hash_token(key))
            .first()
        )
        if connection is None:
            raise AuthenticationFailed("The sync key is not valid.", "invalid_sync_key")
        return AnonymousUser(), connection


class HasSyncKey(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, CentreConnection)


class SyncKeyScheme(OpenApiAuthenticationExtension):
    target_class = SyncKeyAuthentication
    name = "syncKey"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "One centre's sync key."}
