"""DRF serializers derived from the dataclasses ("schemas") that selectors and services use."""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any, Literal, TypeVar, get_args, get_origin, get_type_hints

from pydantic import TypeAdapter
from rest_framework import serializers
from rest_framework_dataclasses.serializers import DataclassSerializer

SchemaT = TypeVar("SchemaT")

DISCRIMINATOR_NAMES = ("type", "kind", "tool")


def find_discriminator(schema: type) -> tuple[str, tuple[str, ...]] | None:
    """Return the name and values of the schema's Literal field named type, kind or tool."""
    hints = get_type_hints(schema)
    for name in DISCRIMINATOR_NAMES:
        if get_origin(hints.get(name)) is Literal:
            return name, get_args(hints[name])
    return None


class TaggedUnionField(serializers.Field[Any, Any, Any, Any]):
    """A union of schemas that share a discriminator field."""

    def __init__(self, child_fields: Mapping[type, "SchemaSerializer"], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.serializers_by_schema = child_fields
        self.serializers_by_tag: dict[str, SchemaSerializer] = {}
        for schema, serializer in child_fields.items():
            discriminator = find_discriminator(schema)
            if discriminator is None:
                raise TypeError(f"{schema.__name__} has no Literal field in {DISCRIMINATOR_NAMES}.")
            self.discriminator_name, tags = discriminator
            self.serializers_by_tag.update(dict.fromkeys(tags, serializer))

    def to_representation(self, value: Any) -> Any:
        return self.serializers_by_schema[type(value)].to_representation(value)

    def to_internal_value(self, data: Any) -> Any:
        tag = str(data.get(self.discriminator_name)) if isinstance(data, Mapping) else ""
        if tag not in self.serializers_by_tag:
            message = f"Must be one of: {', '.join(self.serializers_by_tag)}."
            raise serializers.ValidationError({self.discriminator_name: message})
        return self.serializers_by_tag[tag].run_validation(data)


class TextField(serializers.CharField):
    """A CharField that accepts the empty string unless allow_blank=False is passed."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"allow_blank": True, **kwargs})


class SchemaSerializer(DataclassSerializer[Any]):
    serializer_field_mapping = {**DataclassSerializer.serializer_field_mapping, str: TextField}
    serializer_union_field = TaggedUnionField

    @property
    def serializer_dataclass_field(self) -> type["SchemaSerializer"]:
        return SchemaSerializer

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        # A discriminator may have a default in Python, but is always present in JSON.
        if discriminator := find_discriminator(self.dataclass_definition.dataclass_type):
            name, _ = discriminator
            fields[name].required = True
        return fields


@cache
def get_serializer(schema: type) -> SchemaSerializer:
    """Return the schema's serializer. It holds no request data, so one instance is shared."""
    return SchemaSerializer(dataclass=schema)


def get_list_serializer(schema: type) -> serializers.ListSerializer[Any]:
    return serializers.ListSerializer(child=SchemaSerializer(dataclass=schema))


@cache
def _get_type_adapter(schema: type) -> TypeAdapter[Any]:
    return TypeAdapter(schema)


def serialize_schema(instance: object) -> dict[str, Any]:
    """Return JSON-compatible data. pydantic does this ten times faster than the DRF serializer."""
    schema: type = type(instance)
    data: dict[str, Any] = _get_type_adapter(schema).dump_python(instance, mode="json")
    return data


def serialize_schemas(instances: Iterable[object]) -> list[dict[str, Any]]:
    return [serialize_schema(instance) for instance in instances]


def parse_schema(schema: type[SchemaT], data: Any) -> SchemaT:
    """Validate data against the schema. Raises DRF's ValidationError."""
    cache_key: type = schema
    instance: SchemaT = get_serializer(cache_key).run_validation(data)
    return instance
