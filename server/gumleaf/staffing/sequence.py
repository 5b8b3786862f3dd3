"""Replays staff events for a day and derives intervals and Responsible Person periods."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from gumleaf.centres.models import Centre
from gumleaf.centres.records import build_conflict_error
from gumleaf.common.errors import RuleViolationError
from gumleaf.staffing.models import (
    ResponsiblePersonLog,
    StaffActivity,
    StaffAttendance,
    StaffEvent,
    StaffEventType,
    StaffInterval,
)
from gumleaf.staffing.validators import validate_staff_event


@dataclass
class StaffDay:
    """Unsaved rows for one staff member."""

    attendances: list[StaffAttendance] = field(default_factory=list)
    intervals: list[StaffInterval] = field(default_factory=list)

    @property
    def open_interval(self) -> StaffInterval | None:
        is_open = self.intervals and self.intervals[-1].ended_at is None
        return self.intervals[-1] if is_open else None


def replay_staff_events(
    centre: Centre, events: Sequence[StaffEvent], added: StaffEvent | None = None
) -> StaffDay:
    """Replay one staff member's events in time order. Raises RuleViolationError."""
    day = StaffDay()
    for event in events:
        try:
            validate_staff_event(centre, event, day.intervals[-1] if day.intervals else None)
        except RuleViolationError as error:
            if event is added:
                raise
            raise build_conflict_error(centre, event.get_type_display(), event) from error
        if event.type != StaffEventType.RESPONSIBLE_PERSON:
            _apply_event(day, event)
    return day


def derive_responsible_periods(events: Sequence[StaffEvent]) -> list[ResponsiblePersonLog]:
    """Return unsaved periods from the events of all of a centre's staff, in time order."""
    periods: list[ResponsiblePersonLog] = []
    for event in events:
        is_handover = event.type == StaffEventType.RESPONSIBLE_PERSON
        if periods and periods[-1].ended_at is None:
            is_holder = event.user_id == periods[-1].user_id
            if is_handover or (is_holder and event.type == StaffEventType.SIGN_OUT):
                periods[-1].ended_at = event.occurred_at
        if is_handover:
            periods.append(
                ResponsiblePersonLog(
                    centre_id=event.centre_id,
                    user_id=event.user_id,
                    date=event.date,
                    started_at=event.occurred_at,
                )
            )
    return periods


def _apply_event(day: StaffDay, event: StaffEvent) -> None:
    if current := day.open_interval:
        current.ended_at = event.occurred_at
    if event.type == StaffEventType.SIGN_OUT:
        day.attendances[-1].sign_out_at = event.occurred_at
        return
    if event.type == StaffEventType.SIGN_IN:
        day.attendances.append(
            StaffAttendance(
                centre_id=event.centre_id,
                user_id=event.user_id,
                date=event.date,
                sign_in_at=event.occurred_at,
            )
        )

    is_break_event = event.type in (StaffEventType.BREAK_START, StaffEventType.BREAK_END)
    room_id = day.intervals[-1].room_id if is_break_event else event.room_id
    if event.type == StaffEventType.BREAK_START:
        activity = StaffActivity.ON_BREAK
    else:
        activity = StaffActivity.IN_ROOM if room_id else StaffActivity.NON_CONTACT
    day.intervals.append(
        StaffInterval(
            centre_id=event.centre_id,
            attendance=day.attendances[-1],
            user_id=event.user_id,
            activity=activity,
            room_id=room_id,
            date=event.date,
            started_at=event.occurred_at,
        )
    )
