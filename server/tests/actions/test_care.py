import pytest

from gumleaf.attendance.models import AttendanceEventType
from gumleaf.care.models import CareEvent, CareEventType
from gumleaf.care.selectors import load_care_day
from tests.action_requests import (
    build_item,
    build_room_items,
    get_error_message,
    get_field_errors,
    get_items,
    get_note_codes,
    get_notes,
    post_confirm,
    propose_records,
)
from tests.clock import TODAY, to_instant
from tests.factories import HealthAlertFactory
from tests.records import (
    add_attendance_event,
    add_care_event,
    create_present_children,
    sign_out_child,
)


@pytest.fixture
def sleeping_child(present_child, educator):
    add_care_event(present_child, CareEventType.SLEEP_START, "09:30", educator.user)
    return present_child


def test_care_for_a_child_who_is_not_signed_in_is_refused(propose_card, child):
    card = propose_card(build_item("record_nappy", child, detail="wet"))

    assert get_field_errors(card) == [("childId", "not_signed_in")]


@pytest.mark.parametrize(
    ("tool", "field"),
    [
        ("record_nappy", "detail"),
        ("record_toilet", "detail"),
        ("record_meal", "mealPortion"),
        ("record_bottle", "amountMl"),
    ],
)
def test_missing_value_is_asked_for(propose_card, present_child, tool, field):
    assert get_field_errors(propose_card(build_item(tool, present_child))) == [(field, "required")]


@pytest.mark.parametrize("amount_ml", [0, 500])
def test_bottle_at_the_limit_is_saved(save_card, present_child, amount_ml):
    save_card(build_item("record_bottle", present_child, amountMl=amount_ml))

    assert CareEvent.objects.get().amount_ml == amount_ml


@pytest.mark.parametrize("amount", [{"amountMl": -1}, {"amountMl": 501}, {"amountOz": 20}])
def test_bottle_outside_the_limit_is_refused(propose_card, present_child, amount):
    card = propose_card(build_item("record_bottle", present_child, **amount))

    assert get_field_errors(card) == [("amountMl", "amount_out_of_range")]


def test_ounces_are_converted_and_kept_for_display(propose_card, present_child):
    [item] = get_items(propose_card(build_item("record_bottle", present_child, amountOz=4)))

    assert (item["arguments"]["amountMl"], item["arguments"]["amountOz"]) == (120, 4)


def test_edited_amount_replaces_the_ounces(propose_card, present_child):
    card = propose_card(build_item("record_bottle", present_child, amountOz=4, amountMl=150))

    [item] = get_items(card)
    assert (item["arguments"]["amountMl"], item["arguments"]["amountOz"]) == (150, None)


def test_value_of_another_tool_is_not_saved(save_card, present_child):
    save_card(build_item("record_nappy", present_child, detail="wet", amountMl=900))

    assert CareEvent.objects.get().amount_ml is None


def test_shared_first_name_asks_which_child(propose_card, room):
    candidate_ids = [str(child.id) for child in create_present_children(room, 2, first_name="Mia")]

    card = propose_card(build_item("start_sleep", item={"candidateIds": candidate_ids}))

    assert get_error_message(card) == "Which Mia?"


def test_invalid_amount_is_shown_before_a_child_is_chosen(propose_card):
    card = propose_card(build_item("record_bottle", amountMl=800))

    assert get_field_errors(card) == [("amountMl", "amount_out_of_range"), ("childId", "required")]


def test_sleep_end_needs_a_start(propose_card, present_child):
    card = propose_card(build_item("end_sleep", present_child))

    assert get_field_errors(card) == [("childId", "not_asleep")]


def test_sleep_check_needs_a_sleeping_child(propose_card, present_child):
    card = propose_card(build_item("record_sleep_check", present_child))

    assert get_field_errors(card) == [("childId", "not_asleep")]


def test_second_educator_is_told_who_recorded_the_sleep(
    save_card, manager_client, centre, present_child
):
    second_card = propose_records(manager_client, centre, build_item("start_sleep", present_child))
    save_card(build_item("start_sleep", present_child))

    revised_card = post_confirm(manager_client, second_card).json()

    expected = "Ava was already recorded as asleep at 10:00 by Jess Carter."
    assert get_error_message(revised_card) == expected


def test_sleep_start_before_an_open_sleep_is_refused(propose_card, sleeping_child):
    card = propose_card(build_item("start_sleep", sleeping_child, time="09:29"))

    assert get_field_errors(card) == [("time", "already_asleep")]


def test_earlier_sleep_can_be_entered_with_its_end(save_card, sleeping_child):
    save_card(
        build_item("start_sleep", sleeping_child, time="08:15"),
        build_item("end_sleep", sleeping_child, time="08:45"),
    )

    sleeps = load_care_day(sleeping_child, TODAY).replay.sleeps
    assert [sleep.ended_at for sleep in sleeps] == [to_instant("08:45"), None]


def test_open_sleep_stops_at_sign_out(sleeping_child):
    sign_out_child(sleeping_child, "09:50")

    [sleep] = load_care_day(sleeping_child, TODAY).replay.sleeps
    assert sleep.ended_at == to_instant("09:50")


def test_open_sleep_continues_through_a_room_move(sleeping_child, other_room):
    add_attendance_event(sleeping_child, AttendanceEventType.MOVE, "09:50", room=other_room)

    [sleep] = load_care_day(sleeping_child, TODAY).replay.sleeps
    assert sleep.ended_at is None


@pytest.mark.parametrize("tool", ["record_nappy", "record_meal", "start_sleep"])
def test_whole_room_card_unticks_a_sleeping_child(propose_card, sleeping_child, tool):
    [item] = get_items(propose_card(*build_room_items(tool, [sleeping_child])))

    assert (item["isSelected"], item["skipReason"]["label"]) == (False, "Asleep")


def test_named_sleeping_child_stays_ticked_with_a_note(propose_card, sleeping_child):
    card = propose_card(build_item("record_nappy", sleeping_child, detail="wet"))

    assert (get_items(card)[0]["isSelected"], get_note_codes(card)) == (True, ["asleep"])


def test_headcount_starts_unticked(propose_card, present_child):
    [item] = get_items(propose_card(*build_room_items("record_headcount", [present_child])))

    assert not item["isSelected"]


@pytest.mark.parametrize("tool", ["record_meal", "record_bottle"])
def test_feeding_card_shows_health_alerts(propose_card, present_child, tool):
    HealthAlertFactory(child=present_child, title="Egg allergy")

    card = propose_card(build_item(tool, present_child))

    assert [note["title"] for note in get_notes(card)] == ["Egg allergy."]


def test_feeding_card_says_when_no_health_data_is_loaded(propose_card, present_child):
    card = propose_card(build_item("record_meal", present_child))

    assert get_note_codes(card) == ["no_health_data"]


@pytest.mark.parametrize(("time", "expected"), [("09:45", ["possible_duplicate"]), ("09:44", [])])
def test_same_record_is_flagged_within_15_minutes(
    propose_card, present_child, manager, time, expected
):
    add_care_event(present_child, CareEventType.NAPPY, time, manager.user, detail="wet")

    card = propose_card(build_item("record_nappy", present_child, detail="wet"))

    assert get_note_codes(card) == expected


@pytest.mark.parametrize(("time", "expected"), [("08:10", "breakfast"), ("09:30", "morning_tea")])
def test_unstated_meal_type_follows_the_time(save_card, present_child, time, expected):
    save_card(build_item("record_meal", present_child, mealPortion="all", time=time))

    assert CareEvent.objects.get().meal_type == expected
