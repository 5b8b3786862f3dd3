from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from inflection import camelize
from rest_framework.renderers import JSONRenderer


class CamelCaseJsonRenderer(JSONRenderer):
    """djangorestframework-camel-case's renderer runs a regular expression on every key."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> Any:
        return super().render(_camelize_keys(data), accepted_media_type, renderer_context)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [_camelize_keys(value) for value in data]
    return data


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    return camelize(key, uppercase_first_letter=False)
