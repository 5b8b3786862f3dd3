"""Random text rarely reaches a tool, so these conversations join fragments of real requests."""

import pytest
from django.core.cache import cache
from hypothesis import given
from hypothesis import strategies as st

from gumleaf.assistant.registry import TOOLS
from gumleaf.attendance.models import AttendanceEvent
from gumleaf.care.models import CareEvent
from gumleaf.staffing.models import StaffEvent
from tests.action_requests import post_confirm
from tests.bad_input.fuzzing import configure_fuzzing
from tests.chat_requests import list_history, send_request
from tests.factories import BookingFactory, ChildFactory, ContactFactory, MembershipFactory
from tests.records import sign_in_child, sign_in_staff
from tests.transactions import roll_back_changes

NAMES = {
    "child": "Noah",
    "sleeping_child": "Mia",
    "expected_child": "Ava",
    "room": "Possums",
    "other_room": "Koalas",
    "other_centre": "Riverside",
    "all_centres": "all my centres",
}
EXAMPLES = [example.format(**NAMES) for tool in TOOLS.values() for example in tool.examples]
FOLLOW_UPS = [
    *("actually 150", "no it was Ava", "cancel that", "undo that", "yes", "same for Mia"),
    *("make it 8:15", "she's asleep now", "change Noah's bottle to 90", "remove Noah's sign-in"),
    *("sign Jess out", "not Noah", "Mia Chen", "and Ava too", "what about Koalas"),
]
MODIFIERS = [
    *("at 8:15", "at 25:99", "at midnight", "from 9 to 8", "99999999 minutes ago", "yesterday"),
    *("tomorrow", "next week", "on 31/12/9999", "on 29 February", "in 99999999 weeks"),
    *("99999999999999999999 ml", "-5 oz", "0.5", "except Mia", "for everyone", "and Zed"),
    *("at Riverside", "at all my centres", "in Koalas", "by Aunty Jo", "for Jess", "?"),
]

requests = st.builds(
    lambda clauses, modifiers: " ".join([" and ".join(clauses), *modifiers]),
    st.lists(st.sampled_from(EXAMPLES) | st.sampled_from(FOLLOW_UPS), min_size=1, max_size=2),
    st.lists(st.sampled_from(MODIFIERS), max_size=2),
)


@pytest.fixture(autouse=True)
def populated_centre(manager, educator, room, other_room, other_centre, child):
    MembershipFactory(centre=other_centre, user=manager.user)
    sign_in_staff(manager, room)
    BookingFactory(child=child)
    for first_name, last_name in (("Noah", "Williams"), ("Mia", "Chen"), ("Mia", "Rossi")):
        present_child = ChildFactory(room=room, first_name=first_name, last_name=last_name)
        ContactFactory(child=present_child)
        sign_in_child(present_child)


def list_record_ids():
    return {
        row.id for model in (AttendanceEvent, CareEvent, StaffEvent) for row in model.objects.all()
    }


@configure_fuzzing(12)
@given(
    turns=st.lists(st.tuples(requests, st.booleans()), min_size=3, max_size=5),
    is_all_centres=st.sampled_from([False, False, False, True]),
)
def test_every_request_is_answered_and_saves_nothing_itself(
    manager_client, centre, turns, is_all_centres
):
    # Resets the rate limits.
    cache.clear()
    with roll_back_changes():
        for text, is_confirmed in turns:
            record_ids = list_record_ids()
            reply = send_request(manager_client, text, None if is_all_centres else centre)
            assert list_record_ids() == record_ids

            for card in reply["cards"]:
                if is_confirmed and card["type"] == "action":
                    post_confirm(manager_client, card["action"])

        assert len(list_history(manager_client)) == 2 * len(turns)
