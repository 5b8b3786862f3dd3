"""Shifts this process's clock, so that the demo is mid-morning at any real hour."""

import datetime as dt
from contextlib import ExitStack

import time_machine
from django.utils import timezone

_active_shift = ExitStack()


def set_clock(now: dt.datetime) -> dt.timedelta:
    """Let the clock run on from `now`. Returns its offset from real time."""
    restore_real_clock()
    offset = now - timezone.now()
    set_clock_offset(offset)
    return offset


def set_clock_offset(offset: dt.timedelta) -> None:
    restore_real_clock()
    _active_shift.enter_context(time_machine.travel(offset, tick=True))


def restore_real_clock() -> None:
    _active_shift.close()
