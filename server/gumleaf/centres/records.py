"""Helpers shared by the attendance, care and staff record sequences."""

from collections.abc import Iterable
from typing import TypeVar

from gumleaf.centres.clock import format_local_time
from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.models import Record

RecordT = TypeVar("RecordT", bound=Record)


def apply_change(
    records: Iterable[RecordT], added: RecordT | None, removed: RecordT | None
) -> list[RecordT]:
    """Return the sequence that a change would give, in time order.

    Records of the same minute are read back in entry order, so added goes last among them.
    """
    changed = [record for record in records if record != removed]
    if added:
        changed.append(added)
    return sorted(changed, key=lambda record: record.occurred_at)


def build_conflict_error(centre: Centre, label: str, record: Record) -> RuleViolationError:
    """Return the error for a change that would invalidate another record."""
    return RuleViolationError(
        "time",
        "conflicts_with_record",
        f"That doesn't fit with the {label[0].lower()}{label[1:]} recorded for "
        f"{format_local_time(centre, record.occurred_at)}. Correct or remove that record first.",
    )
