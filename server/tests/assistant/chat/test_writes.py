import datetime as dt

import pytest

from gumleaf.actions.models import PendingAction
from gumleaf.attendance.models import Attendance, AttendanceEvent
from gumleaf.care.models import CareEventType
from tests.action_requests import get_field_errors, get_items, get_note_codes
from tests.chat_requests import (
    REFUSAL,
    confirm_reply,
    get_action,
    get_item,
    get_ticks,
    list_item_values,
)
from tests.clock import to_instant
from tests.factories import BookingFactory, ChildFactory, ContactFactory
from tests.records import add_care_event, sign_in_staff


def test_sign_in_is_only_proposed(ask, child):
    reply = ask("Sign Ava in at 8:15")

    assert get_action(reply)["state"] == "proposed"
    assert not Attendance.objects.exists()


def test_confirmed_sign_in_has_the_stated_time(ask, educator_client, child):
    confirm_reply(educator_client, ask("Sign Ava in at 8:15"))

    assert Attendance.objects.get(child=child).sign_in_at == to_instant("08:15")


def test_today_is_the_centres_date_and_not_utcs(ask, educator_client, child, clock):
    clock.move_to(dt.datetime(2027, 1, 10, 21, 20, tzinfo=dt.UTC), tick=False)

    confirm_reply(educator_client, ask("Sign Ava in at 8:15"))

    assert Attendance.objects.get().sign_in_at == to_instant("08:15", dt.date(2027, 1, 11))


def test_time_is_read_in_the_selected_centres_timezone(ask_as_manager, riverside_membership):
    ChildFactory(room=riverside_membership.default_room, first_name="Harper")

    reply = ask_as_manager("Sign Harper in at 8:15", centre=riverside_membership.centre)

    assert get_item(reply)["occurredAt"] == "2027-02-08T22:15:00Z"


def test_nonexistent_local_time_is_a_field_error(request, child, clock):
    clock.move_to(to_instant("10:00", dt.date(2027, 10, 3)), tick=False)

    reply = request.getfixturevalue("ask")("Sign Ava in at 2:30am")

    assert get_field_errors(get_action(reply)) == [("time", "nonexistent_time")]


def test_ounces_are_converted_and_kept_for_display(ask, noah):
    arguments = get_item(ask("Noah had 4 oz"))["arguments"]

    assert (arguments["amountMl"], arguments["amountOz"]) == (120, 4)


def test_twenty_ounces_is_over_the_bottle_limit(ask, noah):
    [error] = get_item(ask("Noah had 20 oz"))["fieldErrors"]

    assert error["field"] == "amountMl"


@pytest.mark.parametrize("text", ["Sign, Isla in.", "sign isla obrien in"])
def test_dictated_punctuation_is_ignored(ask, room, text):
    ChildFactory(room=room, first_name="Isla", last_name="O'Brien")

    assert list_item_values(ask(text), "tool") == [("Isla", "sign_in_child")]


def test_two_requests_share_one_card(ask, noah, leo):
    reply = ask("Noah had 120 mils and Leo's asleep")

    assert list_item_values(reply, "tool") == [("Noah", "record_bottle"), ("Leo", "start_sleep")]


def test_shared_first_name_gives_candidates(ask, two_mias):
    item = get_item(ask("Mia had 120 ml"))

    assert [candidate["name"] for candidate in item["candidates"]] == ["Mia Chen", "Mia Rossi"]


def test_unknown_child_gives_no_card(ask, child):
    reply = ask("Sign Bartholomew in")

    assert (reply["text"], reply["cards"]) == ("No child found for “Bartholomew”.", [])


def test_child_of_another_centre_is_not_found(ask, other_centre):
    ChildFactory(room__centre=other_centre, first_name="Harper")

    assert ask("Sign Harper in")["text"].startswith("No child found")


def test_unknown_child_does_not_hide_the_known_one(ask, noah):
    reply = ask("Wet nappy for Noah and Bartholomew")

    assert reply["text"].startswith("No child found")
    assert get_ticks(reply) == {"Noah Williams": True}


def test_whole_room_lists_only_its_present_children(
    ask, child, noah, create_present_child, other_room
):
    create_present_child("Kai Tanaka", room=other_room)

    assert get_ticks(ask("Wet nappy for the whole room")) == {"Noah Williams": True}


def test_excluded_child_is_unticked(ask, noah, leo):
    reply = ask("wet nappy for everyone except Leo")

    assert get_ticks(reply) == {"Leo Papadopoulos": False, "Noah Williams": True}


def test_ambiguous_exclusion_unticks_each_match_with_a_warning(ask, noah, two_mias):
    reply = ask("Wet nappy for everyone except Mia")

    assert get_ticks(reply) == {"Mia Chen": False, "Mia Rossi": False, "Noah Williams": True}
    assert [note["code"] for note in reply["notes"]] == ["unclear_exclusion"]


def test_exception_with_its_own_value_takes_the_childs_row(ask, noah, leo):
    reply = ask("Everyone wet except Noah, his was soiled")

    assert list_item_values(reply, "detail") == [("Leo", "wet"), ("Noah", "soiled")]


def test_sleep_check_lists_only_sleepers(ask, educator, noah, leo):
    add_care_event(leo, CareEventType.SLEEP_START, "09:45", educator.user)

    assert get_ticks(ask("Sleep check done")) == {"Leo Papadopoulos": True}


def test_sleep_check_with_no_sleepers_says_so(ask, noah):
    assert ask("Sleep check done")["text"] == "Nobody is asleep in Possums."


def test_whole_room_sign_in_lists_the_expected_children(ask, child, noah):
    BookingFactory(child=child)

    assert get_ticks(ask("Sign everyone in")) == {"Ava Thompson": True}


def test_headcount_starts_unticked(ask, noah):
    assert get_ticks(ask("Do a headcount")) == {"Noah Williams": False}


def test_user_with_no_room_continues_by_tapping_one(ask, educator, noah, other_room):
    educator.default_room = None
    educator.save()
    suggestions = ask("Wet nappy for the whole room")["suggestions"]

    assert [suggestion["label"] for suggestion in suggestions] == ["Possums", "Koalas"]
    assert get_ticks(ask(suggestions[0]["text"])) == {"Noah Williams": True}


def test_collector_is_matched_to_a_contact(ask, noah):
    ContactFactory(child=noah, name="Emma Williams", relation="Mother")
    father = ContactFactory(child=noah, name="Josh Williams", relation="Father")

    item = get_item(ask("Noah's dad picked him up"))

    assert item["arguments"]["collectedByContactId"] == str(father.id)


def test_collector_who_is_not_a_contact_is_flagged(ask, noah):
    action = get_action(ask("Noah was picked up by Aunty Jo"))

    assert get_items(action)[0]["arguments"]["collectedByName"] == "Aunty Jo"
    assert get_note_codes(action) == ["unauthorised_collector"]


def test_manager_can_name_another_staff_member(ask_as_manager, educator, room, other_room):
    sign_in_staff(educator, room)

    item = get_item(ask_as_manager("Move Jess to Koalas"))

    assert (item["subject"]["name"], item["destinationRoomName"]) == ("Jess Carter", "Koalas")


@pytest.mark.parametrize("text", ["Clock Priya out", "Tell Ava's mum we need more nappies"])
def test_write_without_the_permission_is_refused(ask, manager, child, text):
    assert ask(text)["text"] == REFUSAL
    assert not PendingAction.objects.exists()


@pytest.mark.parametrize(
    ("text", "kind", "expected_words"),
    [
        ("Tell Noah's mum we need more nappies", "message", "We need more nappies"),
        ("Noah tripped in the sandpit and grazed his knee", "incident", "grazed his knee"),
        ("Log a ticket, the kiosk keeps freezing", "ticket", "kiosk keeps freezing"),
    ],
)
def test_send_is_drafted_from_the_users_words(ask_as_manager, noah, text, kind, expected_words):
    ContactFactory(child=noah)

    content = get_action(ask_as_manager(text))["content"]

    assert content["kind"] == kind
    assert expected_words in str(content["arguments"])


def test_child_is_found_by_preferred_name(ask, create_present_child):
    create_present_child("Wilhelmina Harlow", preferred_name="Pixie")

    assert get_ticks(ask("Pixie had 120 ml")) == {"Wilhelmina Harlow": True}


def test_absence_on_two_days_is_saved_for_both(ask, educator_client, child):
    dates = {dt.date(2027, 2, 11), dt.date(2027, 2, 12)}
    for date in dates:
        BookingFactory(child=child, date=date)

    confirm_reply(educator_client, ask("Ava's away Thursday and Friday"))

    assert set(AttendanceEvent.objects.values_list("date", flat=True)) == dates


def test_remark_that_sounds_like_a_record_is_acknowledged(ask, noah):
    reply = ask("Noah's asleep, he was up all night")

    assert "Nothing to record for “he was up all night”." in reply["text"]
