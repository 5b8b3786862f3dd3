from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 20
TOO_DEEP_MESSAGE = f"JSON may be nested at most {MAX_JSON_DEPTH} levels deep."


class DepthLimitedJsonParser(JSONParser):
    """Parses strict JSON of at most MAX_JSON_DEPTH levels, and converts its keys to snake_case."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError(TOO_DEEP_MESSAGE) from error
        _validate_depth(data, MAX_JSON_DEPTH)
        return underscoreize(data)


def _validate_depth(data: object, remaining_depth: int) -> None:
    if not isinstance(data, dict | list):
        return
    if remaining_depth == 0:
        raise ParseError(TOO_DEEP_MESSAGE)
    for value in data.values() if isinstance(data, dict) else data:
        _validate_depth(value, remaining_depth - 1)
