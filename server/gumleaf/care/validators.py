from collections.abc import Sequence

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.models import MAX_BOTTLE_ML, CareDetail, CareEvent, CareEventType
from gumleaf.care.sequence import CareReplay, Conflict
from gumleaf.centres.clock import format_local_time
from gumleaf.centres.models import Centre
from gumleaf.centres.records import build_conflict_error
from gumleaf.common.errors import RuleViolationError


def validate_care_values(event: CareEvent) -> None:
    """Check the values that the event's type needs. The child and time may be unset."""
    if event.type == CareEventType.NAPPY and event.detail in ("", CareDetail.ACCIDENT):
        raise RuleViolationError("detail", "required", "Was the nappy wet, soiled or dry?")
    if event.type == CareEventType.TOILET and not event.detail:
        raise RuleViolationError("detail", "required", "How did it go?")
    if event.type == CareEventType.MEAL and not event.meal_portion:
        raise RuleViolationError("meal_portion", "required", "How much was eaten?")
    if event.type == CareEventType.BOTTLE:
        if event.amount_ml is None:
            raise RuleViolationError("amount_ml", "required", "How much was drunk?")
        if not 0 <= event.amount_ml <= MAX_BOTTLE_ML:
            raise RuleViolationError(
                "amount_ml",
                "amount_out_of_range",
                f"A bottle must be between 0 and {MAX_BOTTLE_ML} ml.",
            )


def validate_event_possible(
    event: CareEvent, replay: CareReplay, intervals: Sequence[AttendanceInterval]
) -> None:
    conflict = replay.conflicts.get(event)
    name = event.child.first_name
    time = format_local_time(event.centre, event.occurred_at)
    if conflict is Conflict.NOT_PRESENT and not intervals:
        raise RuleViolationError("child_id", "not_signed_in", f"{name} hasn't been signed in.")
    if conflict is Conflict.NOT_PRESENT:
        raise RuleViolationError("time", "not_present", f"{name} wasn't signed in at {time}.")
    if conflict is Conflict.NOT_ASLEEP:
        raise RuleViolationError(
            "child_id",
            "not_asleep",
            f"{name} isn't recorded as asleep at {time}. Record the start of the sleep first.",
        )
    if conflict is Conflict.ALREADY_ASLEEP:
        sleep = [sleep for sleep in replay.sleeps if sleep.started_at <= event.occurred_at][-1]
        raise RuleViolationError(
            "child_id", "already_asleep", _describe_sleep_start(event.centre, sleep.start_event)
        )


def validate_no_new_conflict(centre: Centre, before: CareReplay, after: CareReplay) -> None:
    """Refuse a change that invalidates a record.

    An existing conflict, such as one from a late kiosk sign-out, must not block other changes.
    """
    for event, conflict in after.conflicts.items():
        if event in before.conflicts:
            continue
        if conflict is Conflict.ALREADY_ASLEEP:
            raise RuleViolationError(
                "time",
                "already_asleep",
                f"{_describe_sleep_start(centre, event)} An earlier sleep must end before then.",
            )
        raise build_conflict_error(centre, event.get_type_display(), event)


def _describe_sleep_start(centre: Centre, event: CareEvent) -> str:
    return (
        f"{event.child.first_name} was already recorded as asleep at "
        f"{format_local_time(centre, event.occurred_at)} by {event.author_name}."
    )
