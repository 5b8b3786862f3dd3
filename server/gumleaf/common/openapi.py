from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import Direction, extend_schema_field
from rest_framework.fields import FileField, TimeField

from gumleaf.common.schemas import ErrorResponse
from gumleaf.common.serializers import TaggedUnionField, get_serializer


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(FileField):
    """drf-spectacular documents a plain FileField as a URL."""


class TaggedUnionExtension(OpenApiSerializerFieldExtension):
    target_class = TaggedUnionField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        references = {
            tag: auto_schema.resolve_serializer(serializer, direction).ref["$ref"]
            for tag, serializer in self.target.serializers_by_tag.items()
        }
        return {
            "oneOf": [{"$ref": reference} for reference in dict.fromkeys(references.values())],
            "discriminator": {
                "propertyName": self.target.discriminator_name,
                "mapping": references,
            },
        }


class LocalTimeExtension(OpenApiSerializerFieldExtension):
    """OpenAPI's "time" format requires seconds and a UTC offset, and local times have neither."""

    target_class = TimeField
    match_subclasses = True

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$", "example": "08:15"}


class ErrorAwareSchema(AutoSchema):
    """Documents ErrorResponse as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(get_serializer(ErrorResponse), "response")
            operation["responses"]["default"] = {
                "description": "An error with a stable code.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
