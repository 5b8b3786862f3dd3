from gumleaf.centres.clock import format_local_time
from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.staffing.models import StaffActivity, StaffEvent, StaffEventType, StaffInterval


def validate_staff_event(centre: Centre, event: StaffEvent, latest: StaffInterval | None) -> None:
    """Check event against latest, the last interval that the day's earlier events give."""
    if latest and latest.ended_at is None:
        _validate_during_shift(centre, event, latest)
    elif event.type != StaffEventType.SIGN_IN:
        state = (
            f"already signed out, since {format_local_time(centre, latest.ended_at)}"
            if latest and latest.ended_at
            else f"not signed in at {format_local_time(centre, event.occurred_at)}. "
            "Start the shift first"
        )
        raise build_state_error(event, "not_signed_in", state)


def build_state_error(
    event: StaffEvent, code: str, state: str, field: str = "staff_id"
) -> RuleViolationError:
    """Return "You're <state>." for the author's own event, and otherwise "Jess is <state>."."""
    subject = "You're" if event.recorded_by_id == event.user_id else f"{event.user.first_name} is"
    return RuleViolationError(field, code, f"{subject} {state}.")


def _validate_during_shift(centre: Centre, event: StaffEvent, current: StaffInterval) -> None:
    sign_in_at = current.attendance.sign_in_at
    sign_in_time = format_local_time(centre, sign_in_at)
    is_on_break = current.activity == StaffActivity.ON_BREAK
    if event.type == StaffEventType.SIGN_IN:
        state = f"already signed in, since {sign_in_time}"
        raise build_state_error(event, "already_signed_in", state)
    if event.type == StaffEventType.SIGN_OUT and event.occurred_at <= sign_in_at:
        raise RuleViolationError(
            "time", "not_after_sign_in", f"Sign-out must be later than sign-in at {sign_in_time}."
        )
    if event.type == StaffEventType.BREAK_START and is_on_break:
        raise build_state_error(event, "already_on_break", "already on a break")
    if event.type == StaffEventType.BREAK_END and not is_on_break:
        raise build_state_error(event, "not_on_break", "not on a break")
    if event.type == StaffEventType.MOVE and not is_on_break and event.room_id == current.room_id:
        state = f"already in {event.room}" if event.room else "already on non-contact time"
        raise build_state_error(event, "already_in_room", state, field="destination_room_id")
