from typing import Any

from rest_framework import serializers


class ChildScopeSerializer(serializers.Serializer[Any]):
    child_id = serializers.UUIDField(
        required=False, help_text="Limits the result to this child, at the child's centre."
    )


class ContactSearchSerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=100,
        help_text="The start of a child's, room's or contact's name.",
    )
    relation = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=40,
        help_text="Contacts with this relation, such as mother, come first.",
    )
