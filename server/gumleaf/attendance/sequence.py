"""Validates one child's attendance events for a day and derives the room intervals."""

from collections.abc import Sequence

from gumleaf.attendance.models import AttendanceEvent, AttendanceEventType, AttendanceInterval
from gumleaf.centres.clock import format_local_time
from gumleaf.centres.records import build_conflict_error
from gumleaf.common.errors import RuleViolationError
from gumleaf.families.models import Child

ARRIVAL_TYPES = (AttendanceEventType.SIGN_IN, AttendanceEventType.RETURN)


def exclude_absences(events: Sequence[AttendanceEvent]) -> list[AttendanceEvent]:
    return [event for event in events if event.type != AttendanceEventType.ABSENCE]


def validate_sequence(
    child: Child, events: Sequence[AttendanceEvent], added: AttendanceEvent | None
) -> None:
    """Check each event against the ones before it. events excludes absences."""
    for index, event in enumerate(events):
        try:
            _validate_event(child, event, events[:index], events[index + 1 :])
        except RuleViolationError as error:
            if event is added:
                raise
            raise build_conflict_error(child.centre, event.get_type_display(), event) from error


def derive_intervals(events: Sequence[AttendanceEvent]) -> list[AttendanceInterval]:
    intervals: list[AttendanceInterval] = []
    for event in events:
        if event.type not in ARRIVAL_TYPES:
            intervals[-1].ended_at = event.occurred_at
            intervals[-1].ends_with_sign_out = event.type == AttendanceEventType.SIGN_OUT
        if event.room_id is not None:
            intervals.append(
                AttendanceInterval(
                    centre_id=event.centre_id,
                    child_id=event.child_id,
                    room_id=event.room_id,
                    date=event.date,
                    started_at=event.occurred_at,
                )
            )
    return intervals


def _validate_event(
    child: Child,
    event: AttendanceEvent,
    earlier: Sequence[AttendanceEvent],
    later: Sequence[AttendanceEvent],
) -> None:
    if event.type == AttendanceEventType.SIGN_IN:
        return
    if not earlier:
        if later and later[0].type == AttendanceEventType.SIGN_IN:
            raise _build_order_error(child, event, later[0])
        raise RuleViolationError(
            "child_id", "not_signed_in", f"{child.first_name} hasn't been signed in."
        )

    previous = earlier[-1]
    is_signed_out = previous.type == AttendanceEventType.SIGN_OUT
    if event.type == AttendanceEventType.RETURN:
        if not is_signed_out:
            raise RuleViolationError(
                "child_id", "not_signed_out", f"{child.first_name} wasn't signed out at that time."
            )
    elif is_signed_out:
        raise RuleViolationError(
            "child_id",
            "already_signed_out",
            f"{child.first_name} was signed out at "
            f"{format_local_time(child.centre, previous.occurred_at)} by {previous.author_name}.",
        )
    elif event.type == AttendanceEventType.MOVE:
        if event.room_id == previous.room_id:
            raise RuleViolationError(
                "destination_room_id",
                "already_in_room",
                f"{child.first_name} is already in {event.room}.",
            )
    else:
        arrival = next(other for other in reversed(earlier) if other.type in ARRIVAL_TYPES)
        if event.occurred_at <= arrival.occurred_at:
            raise _build_order_error(child, event, arrival)


def _build_order_error(
    child: Child, event: AttendanceEvent, arrival: AttendanceEvent
) -> RuleViolationError:
    return RuleViolationError(
        "time",
        "not_after_sign_in",
        f"{event.get_type_display()} must be later than {child.first_name}'s sign-in at "
        f"{format_local_time(child.centre, arrival.occurred_at)}.",
    )
