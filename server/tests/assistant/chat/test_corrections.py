import pytest

from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.care.models import CareEvent, CareEventType
from tests.action_requests import build_item, get_items, patch_records, post_confirm, save_records
from tests.chat_requests import (
    REFUSAL,
    confirm_reply,
    get_action,
    get_item,
    list_item_values,
)
from tests.clock import to_instant
from tests.records import add_care_event


def list_saved_amounts():
    return list(CareEvent.objects.values_list("amount_ml", flat=True))


def test_correction_proposes_the_new_value(ask, noah):
    ask("Noah had 120 ml")

    assert list_item_values(ask("actually 150"), "amountMl") == [("Noah", 150)]


def test_corrected_card_cannot_be_confirmed(ask, educator_client, noah):
    first_card = get_action(ask("Noah had 120 ml"))

    reply = ask("actually 150")

    assert reply["cancelledActionIds"] == [first_card["id"]]
    assert post_confirm(educator_client, first_card).status_code == 409


def test_correction_keeps_the_cards_other_records_in_order(ask, noah, leo):
    ask("Noah had 120 ml and Leo's asleep")

    assert list_item_values(ask("actually 150"), "amountMl") == [("Noah", 150), ("Leo", None)]


def test_correction_keeps_the_child_chosen_on_the_card(ask, educator_client, two_mias):
    card = get_action(ask("Mia had 120 ml"))
    [item] = get_items(card)
    item["arguments"]["childId"] = str(two_mias[1].id)
    patch_records(educator_client, card, item)

    assert get_item(ask("actually 150"))["subject"]["name"] == "Mia Rossi"


def test_correction_keeps_the_time_of_the_first_request(ask, noah, leo, clock):
    ask("Noah had 120 ml")
    clock.move_to(to_instant("10:07"), tick=False)

    assert list_item_values(ask("no, Leo"), "time") == [("Leo", "10:00")]


def test_bare_time_answers_the_question_about_arrival(ask, child):
    ask("Sign Ava out")

    arguments = get_item(ask("8:15"))["arguments"]

    assert (arguments["arrivalTime"], arguments["time"]) == ("08:15", "10:00")


def test_correction_after_confirm_changes_nothing_until_confirmed(ask, educator_client, noah):
    confirm_reply(educator_client, ask("Noah had 120 ml"))

    reply = ask("actually 150")

    assert get_item(reply)["arguments"]["tool"] == "update_record"
    assert list_saved_amounts() == [120]


@pytest.mark.parametrize("is_first_correction_confirmed", [False, True])
def test_second_correction_leaves_one_record(
    ask, educator_client, noah, is_first_correction_confirmed
):
    confirm_reply(educator_client, ask("Noah had 120 ml"))
    first_correction = ask("actually 150")
    if is_first_correction_confirmed:
        confirm_reply(educator_client, first_correction)

    confirm_reply(educator_client, ask("actually 160"))

    assert list_saved_amounts() == [160]


def test_correcting_the_child_after_confirm_moves_the_record(
    ask, educator_client, noah, leo, clock
):
    confirm_reply(educator_client, ask("Noah had 120 ml"))
    clock.move_to(to_instant("10:07"), tick=False)

    confirm_reply(educator_client, ask("no, Leo"))

    event = CareEvent.objects.get()
    assert (event.child, event.amount_ml, event.occurred_at) == (leo, 120, to_instant("10:00"))


def test_exclusion_after_confirm_removes_only_that_childs_record(ask, educator_client, noah, leo):
    confirm_reply(educator_client, ask("Wet nappy for everyone"))

    assert list_item_values(ask("except Leo"), "tool") == [("Leo", "void_record")]


def test_undo_applies_to_a_card_made_by_tapping(ask, educator_client, centre, noah):
    save_records(educator_client, centre, build_item("record_bottle", noah, amountMl=120))

    confirm_reply(educator_client, ask("Undo that"))

    assert list_saved_amounts() == []


@pytest.mark.parametrize("text", ["Cancel that", "Undo that"])
def test_open_card_is_cancelled(ask, noah, text):
    ask("Noah had 120 ml")

    assert ask(text)["text"] == "Cancelled. Nothing was saved."
    assert PendingAction.objects.get().state == ActionState.CANCELLED


def test_cancel_leaves_a_colleagues_card_open(ask, ask_as_manager, noah):
    ask_as_manager("Noah had 120 ml")

    assert ask("Cancel that")["text"] == "There's no open card to cancel."


def test_cancel_after_confirm_only_offers_undo(ask, educator_client, noah):
    confirm_reply(educator_client, ask("Noah had 120 ml"))

    reply = ask("Never mind")

    assert reply["cards"] == []
    assert [suggestion["text"] for suggestion in reply["suggestions"]] == ["Undo that"]


@pytest.mark.parametrize("text", ["Yes", "Confirm"])
def test_words_never_confirm(ask, noah, text):
    ask("Noah had 120 ml")

    assert ask(text)["text"].startswith("Tap Confirm")
    assert list_saved_amounts() == []


def test_named_record_is_found_by_child_and_kind(ask, educator, noah):
    bottle = add_care_event(noah, CareEventType.BOTTLE, "09:00", educator.user, amount_ml=120)
    add_care_event(noah, CareEventType.NAPPY, "09:30", educator.user, detail="wet")

    assert get_item(ask("Remove Noah's bottle"))["original"]["id"] == str(bottle.id)


def test_missing_record_is_reported(ask, noah):
    reply = ask("Remove Noah's bottle")

    assert reply["text"] == "I can't find a saved bottle record for Noah today."


def test_educator_cannot_remove_a_colleagues_record(ask, manager, noah):
    add_care_event(noah, CareEventType.BOTTLE, "09:00", manager.user, amount_ml=120)

    assert ask("Remove Noah's bottle")["text"] == f"{REFUSAL}\nAsk a room leader to change it."


def test_correction_of_a_draft_keeps_text_edited_on_the_card(ask, educator_client, noah, leo):
    card = get_action(ask("Noah tripped in the sandpit and grazed his knee"))
    edited = {**card["content"]["arguments"], "witnesses": "Sarah Doyle"}
    educator_client.patch(f"/actions/{card['id']}", {"content": edited})

    arguments = get_action(ask("no, Leo"))["content"]["arguments"]

    assert (arguments["childId"], arguments["witnesses"]) == (str(leo.id), "Sarah Doyle")


def test_unknown_child_in_a_correction_removes_no_saved_record(ask, educator_client, noah):
    confirm_reply(educator_client, ask("Noah had 120 ml"))

    assert ask("no, it was Bartholomew")["cards"] == []


def test_removal_for_a_shared_first_name_continues_by_tapping_a_child(ask, educator, two_mias):
    for mia in two_mias:
        add_care_event(mia, CareEventType.NAPPY, "09:30", educator.user, detail="wet")
    suggestions = ask("delete mia's nappy")["suggestions"]

    assert get_item(ask(suggestions[1]["text"]))["subject"]["name"] == "Mia Rossi"


def test_saved_round_is_corrected_for_children_who_have_since_left(ask, educator_client, noah, leo):
    confirm_reply(educator_client, ask("Sign everyone out"))

    assert list_item_values(ask("actually 9:45"), "time") == [("Leo", "09:45"), ("Noah", "09:45")]


def test_correction_that_names_a_child_cancels_that_childs_earlier_card(ask, noah, leo):
    first_card = get_action(ask("Noah had 120 ml"))
    ask("Leo's asleep")

    reply = ask("Noah's should be 150")

    assert reply["cancelledActionIds"] == [first_card["id"]]
    assert list_item_values(reply, "amountMl") == [("Noah", 150)]
