import datetime as dt
from collections.abc import Callable, Mapping
from typing import Any, TypeVar

from django.db.models import TextChoices
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from gumleaf.accounts.phones import parse_phone
from gumleaf.sync.names import normalize_name
from gumleaf.sync.parsing import parse_cents, parse_date, parse_time

ValueT = TypeVar("ValueT")

MAX_PARSED_LENGTH = 60
MAX_BALANCE_CENTS = 100_000_000


def _parse_value(parse: Callable[[str], ValueT], data: Any) -> ValueT:
    text = str(data).strip()
    if len(text) > MAX_PARSED_LENGTH or not text.isprintable():
        raise serializers.ValidationError("This value is too long or has invalid characters.")
    try:
        return parse(text)
    except ValueError as error:
        raise serializers.ValidationError(str(error)) from error


class DayFirstDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> dt.date:
        return _parse_value(parse_date, value)


class LocalTimeField(serializers.TimeField):
    def to_internal_value(self, value: Any) -> dt.time:
        return _parse_value(parse_time, value)


class OptionalTextField(serializers.CharField):
    """Left out, the stored value is kept. Blank or null, it is cleared."""

    def __init__(self, max_length: int = 100, **kwargs: Any) -> None:
        super().__init__(
            max_length=max_length, required=False, allow_blank=True, allow_null=True, **kwargs
        )

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation("" if data is None else data)


class PhoneField(OptionalTextField):
    def to_internal_value(self, data: Any) -> str:
        return _parse_value(parse_phone, data)


@extend_schema_field({"type": "string", "example": "184.50"})
class DollarsField(serializers.Field[int, Any, str, Any]):
    """Takes dollars and gives cents."""

    def to_internal_value(self, data: Any) -> int:
        cents = _parse_value(parse_cents, data)
        if abs(cents) >= MAX_BALANCE_CENTS:
            raise serializers.ValidationError("A balance must be under $1,000,000.", "max_value")
        return cents


class YesNoField(serializers.BooleanField):
    default_error_messages = {"invalid": "Write yes or no."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_null=True, **kwargs)


class LabelledChoiceField(serializers.ChoiceField):
    """Takes a choice's value, label or synonym, in any case and spacing."""

    def __init__(
        self, enum: type[TextChoices], synonyms: Mapping[str, str] | None = None, **kwargs: Any
    ) -> None:
        super().__init__(enum.choices, **kwargs)
        spellings = {**{str(label): value for value, label in enum.choices}, **(synonyms or {})}
        self.values_by_spelling = {
            normalize_name(spelling): value
            for label, value in spellings.items()
            for spelling in (label, value)
        }

    def to_internal_value(self, data: Any) -> str:
        value = self.values_by_spelling.get(normalize_name(str(data)))
        if value is None:
            labels = ", ".join(map(str, self.choices.values()))
            raise serializers.ValidationError(f"Write one of: {labels}.", "invalid_choice")
        return value
