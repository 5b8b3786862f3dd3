"""Replays one child's care events for a day against the child's attendance."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto

from gumleaf.attendance.models import AttendanceInterval
from gumleaf.care.models import CareEvent, CareEventType


@dataclass(kw_only=True)
class Sleep:
    start_event: CareEvent
    last_checked_at: dt.datetime
    # The wake-up, else the child's next sign-out, else None.
    ended_at: dt.datetime | None

    @property
    def started_at(self) -> dt.datetime:
        return self.start_event.occurred_at

    def contains(self, instant: dt.datetime) -> bool:
        return self.started_at <= instant and (self.ended_at is None or instant < self.ended_at)


class Conflict(Enum):
    NOT_PRESENT = auto()
    ALREADY_ASLEEP = auto()
    NOT_ASLEEP = auto()


@dataclass
class CareReplay:
    sleeps: list[Sleep] = field(default_factory=list)
    conflicts: dict[CareEvent, Conflict] = field(default_factory=dict)

    def find_sleep(self, instant: dt.datetime) -> Sleep | None:
        return next((sleep for sleep in self.sleeps if sleep.contains(instant)), None)


def replay_care_events(
    events: Sequence[CareEvent], intervals: Sequence[AttendanceInterval]
) -> CareReplay:
    """Return the sleeps and the events that cannot have happened. Both inputs are in time order."""
    replay = CareReplay()
    open_sleep: Sleep | None = None
    for event in events:
        if open_sleep and open_sleep.ended_at and open_sleep.ended_at < event.occurred_at:
            open_sleep = None

        if not _is_present(intervals, event.occurred_at):
            replay.conflicts[event] = Conflict.NOT_PRESENT
        elif event.type == CareEventType.SLEEP_START and open_sleep:
            replay.conflicts[event] = Conflict.ALREADY_ASLEEP
        elif event.type == CareEventType.SLEEP_START:
            open_sleep = Sleep(
                start_event=event,
                last_checked_at=event.occurred_at,
                ended_at=_find_next_sign_out(intervals, event.occurred_at),
            )
            replay.sleeps.append(open_sleep)
        elif event.type in (CareEventType.SLEEP_CHECK, CareEventType.SLEEP_END):
            if open_sleep is None:
                replay.conflicts[event] = Conflict.NOT_ASLEEP
            elif event.type == CareEventType.SLEEP_CHECK:
                open_sleep.last_checked_at = event.occurred_at
            else:
                open_sleep.ended_at = event.occurred_at
                open_sleep = None
    return replay


def _is_present(intervals: Sequence[AttendanceInterval], instant: dt.datetime) -> bool:
    return any(
        interval.started_at <= instant <= (interval.ended_at or instant) for interval in intervals
    )


def _find_next_sign_out(
    intervals: Sequence[AttendanceInterval], instant: dt.datetime
) -> dt.datetime | None:
    for interval in intervals:
        if interval.ends_with_sign_out and interval.ended_at and interval.ended_at >= instant:
            return interval.ended_at
    return None
