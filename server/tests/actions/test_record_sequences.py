"""Whatever cards are confirmed, in whatever order, the stored day remains valid."""

import datetime as dt

import pytest
from django.core.cache import cache
from hypothesis import given
from hypothesis import strategies as st

from gumleaf.actions.tools.staff import STAFF_TOOLS
from gumleaf.attendance.models import AttendanceEvent, AttendanceInterval
from gumleaf.attendance.sequence import derive_intervals, validate_sequence
from gumleaf.care.models import CareEvent
from gumleaf.care.selectors import load_care_day
from gumleaf.staffing.models import StaffEvent, StaffInterval
from gumleaf.staffing.sequence import replay_staff_events
from tests.action_requests import build_item, get_field_errors, post_confirm
from tests.bad_input.fuzzing import configure_fuzzing
from tests.clock import TODAY
from tests.records import sign_in_child, sign_in_staff
from tests.transactions import roll_back_changes

CHILD_TOOLS = [
    "sign_in_child",
    "sign_out_child",
    "move_child",
    "record_child_return",
    "start_sleep",
    "end_sleep",
    "record_sleep_check",
]
CORRECTION_TOOLS = ["update_record", "void_record"]
# Few times, so that records often share a minute.
TIMES = ["08:00", "08:30", "09:00"]


def generate_steps(tools):
    """A step is a tool, a time, and an index that selects its room and its record."""
    step = st.tuples(
        st.sampled_from(tools) | st.sampled_from(CORRECTION_TOOLS),
        st.sampled_from(TIMES),
        st.integers(0, 11),
    )
    return st.lists(step, min_size=6, max_size=12)


def list_periods(intervals):
    return sorted(f"{row.started_at} {row.ended_at} {row.room_id}" for row in intervals)


@pytest.fixture
def confirm_steps(educator_client, propose_card, clock, child, room, other_room):
    def confirm_valid_cards(steps):
        cache.clear()
        for tool, time, index in steps:
            clock.shift(dt.timedelta(milliseconds=1))
            records = [
                record
                for model in (AttendanceEvent, CareEvent, StaffEvent)
                for record in model.all_objects.all()
            ]
            record, destination = records[index % len(records)], (room, other_room)[index % 2]
            card = propose_card(
                build_item(
                    tool, child, time=time, recordId=record.id, destinationRoomId=destination.id
                )
            )
            if not get_field_errors(card):
                assert post_confirm(educator_client, card).json()["state"] == "done"

    return confirm_valid_cards


@configure_fuzzing(8)
@given(steps=generate_steps(CHILD_TOOLS))
def test_childs_day_remains_valid(confirm_steps, educator, child, steps):
    with roll_back_changes():
        sign_in_child(child, TIMES[0], recorded_by=educator.user)
        confirm_steps(steps)

        events = list(AttendanceEvent.objects.all())
        validate_sequence(child, events, added=None)
        assert list_periods(AttendanceInterval.objects.all()) == list_periods(
            derive_intervals(events)
        )
        assert load_care_day(child, TODAY).replay.conflicts == {}


@configure_fuzzing(8)
@given(steps=generate_steps(list(STAFF_TOOLS)))
def test_staff_members_day_remains_valid(confirm_steps, educator, room, steps):
    with roll_back_changes():
        sign_in_staff(educator, room, TIMES[0])
        confirm_steps(steps)

        day = replay_staff_events(educator.centre, list(StaffEvent.objects.all()))
        assert list_periods(StaffInterval.objects.all()) == list_periods(day.intervals)
