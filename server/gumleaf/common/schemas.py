import datetime as dt
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Annotated, Any

from pydantic import PlainSerializer

# The API's local times are "HH:MM".
TimeOfDay = Annotated[dt.time, PlainSerializer(lambda time: time.isoformat("minutes"))]


def limit_length(max_length: int) -> dict[str, Any]:
    """Return dataclass field metadata that limits the length of a string or list."""
    return {"serializer_kwargs": {"max_length": max_length}}


class NoteTone(StrEnum):
    INFO = "info"
    WARNING = "warning"
    DANGER = "danger"


@dataclass(frozen=True, kw_only=True)
class Note:
    """A highlighted callout: a bold title followed by text."""

    code: str
    tone: NoteTone
    title: str
    text: str


@dataclass(frozen=True, kw_only=True)
class FieldError:
    field: str
    code: str
    message: str


@dataclass(frozen=True, kw_only=True)
class ErrorResponse:
    code: str
    message: str
    field_errors: list[FieldError] = field(
        default_factory=list, metadata={"serializer_kwargs": {"required": True}}
    )
    attempts_remaining: int | None = None
    retry_after_seconds: int | None = None
