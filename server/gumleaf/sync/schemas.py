from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Self

from rest_framework.exceptions import ValidationError

from gumleaf.common.errors import RuleViolationError
from gumleaf.common.exception_handler import flatten_field_errors
from gumleaf.common.schemas import FieldError

Row = dict[str, Any]


class RowStatus(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REMOVED = "removed"
    # An event that another record or a void takes precedence over. Resending it will not help.
    IGNORED = "ignored"
    FAILED = "failed"


@dataclass(frozen=True, kw_only=True)
class SyncRowResult:
    status: RowStatus
    field_errors: list[FieldError]

    @classmethod
    def from_status(cls, status: RowStatus) -> Self:
        return cls(status=status, field_errors=[])

    @classmethod
    def from_error(
        cls, error: ValidationError | RuleViolationError, status: RowStatus = RowStatus.FAILED
    ) -> Self:
        if isinstance(error, ValidationError):
            return cls(status=status, field_errors=list(flatten_field_errors(error.detail)))
        return cls(status=status, field_errors=[error.to_field_error()])


@dataclass(frozen=True, kw_only=True)
class SyncBatchResult:
    """One result for each row, in the request's order."""

    results: list[SyncRowResult]
