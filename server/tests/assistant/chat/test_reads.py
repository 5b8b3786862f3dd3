import datetime as dt

import pytest

from gumleaf.care.models import CareEventType
from gumleaf.staffing.models import StaffEventType
from tests.chat_requests import REFUSAL
from tests.clock import TODAY, to_instant
from tests.factories import (
    BookingFactory,
    CertificateFactory,
    ContactFactory,
    HealthAlertFactory,
    LeaveFactory,
    ShiftFactory,
)
from tests.records import add_care_event, add_staff_event, create_present_children, sign_in_staff


@pytest.fixture
def morning(centre, room, child, noah, leo, manager, educator):
    for booked_child in (child, noah, leo):
        BookingFactory(child=booked_child)
    ShiftFactory(room=room, user=manager.user)
    sign_in_staff(manager, room)
    add_staff_event(manager, StaffEventType.RESPONSIBLE_PERSON, "07:00")
    LeaveFactory(centre=centre, user=educator.user)
    CertificateFactory(centre=centre, user=educator.user, expires_on=TODAY + dt.timedelta(days=10))
    ContactFactory(child=noah, name="Adam Williams", relation="Father")
    ContactFactory(child=noah, name="Emma Williams", relation="Mother")
    HealthAlertFactory(child=noah)
    add_care_event(noah, CareEventType.BOTTLE, "09:00", manager.user, amount_ml=120)
    add_care_event(noah, CareEventType.NAPPY, "09:30", manager.user, detail="wet")
    add_care_event(leo, CareEventType.SLEEP_START, "09:45", manager.user)


@pytest.mark.parametrize(
    ("text", "path"),
    [
        ("Show the ratios", "/ratios"),
        ("Morning briefing", "/briefing"),
        ("End of day summary", "/summary"),
        ("Show my roster", "/roster"),
        ("Show the full roster", "/team"),
        ("Which children are here?", "/room-status"),
    ],
)
def test_card_holds_the_report_of_the_direct_endpoint(
    ask_as_manager, manager_client, morning, text, path
):
    reports = [card["report"] for card in ask_as_manager(text)["cards"]]

    assert reports == manager_client.get(path).json()


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [
        ("Is Possums in ratio?", "Possums is at its limit, with 2 children and 1 educator."),
        ("Who's in charge?", "You have been the Responsible Person since 07:00."),
        ("Can I go on my break?", "A break now leaves Possums 1 educator short."),
        ("Are any certificates expiring?", "Jess Carter's First aid expires in 10 days."),
        ("How many children are booked today?", "3 children are booked today."),
        ("End of day summary", "2 children attended today."),
        ("Show my roster", "You have 1 shift this week, 8.5 hours in all."),
        ("What time do I finish today?", "You're rostered 07:00–15:30 in Possums today."),
        ("Am I working tomorrow?", "You're not rostered tomorrow."),
        ("Who's on leave today?", "Jess Carter is on leave today."),
        ("How many children are here?", "2 children are here now, with 1 still to arrive."),
        ("Who's still to arrive?", "Ava is still to arrive."),
        ("Is anyone still here?", "Leo and Noah are still here."),
        ("Who hasn't been signed out?", "Leo and Noah are still here."),
        ("Any shifts I need to fill?", "No shift is vacant today."),
        ("Who's opening today?", "Priya Nair is opening from 07:00 today."),
        ("Who's closing today?", "Priya Nair is closing at 15:30 today."),
        ("Who's asleep?", "Leo is asleep."),
        ("Who's due a sleep check?", "Leo is due a sleep check."),
        ("Who's due a nappy?", "Nobody is due a nappy change."),
        ("Who has allergies?", "Noah has a health alert."),
        ("When was Noah last changed?", "Noah's last nappy change today was at 09:30 (wet)."),
        ("Did Noah have his bottle?", "Noah's last bottle today was at 09:00 (120 ml)."),
        ("Is Leo asleep?", "Leo has been asleep since 09:45."),
        ("How old is Leo?", "Leo is 12 months old."),
        ("Call Noah's mum", "Noah's mother is Emma Williams."),
    ],
)
def test_reply_leads_with_the_answer(ask_as_manager, morning, text, expected_answer):
    assert ask_as_manager(text)["text"] == expected_answer


def test_question_about_usual_times_is_answered_with_them(ask, create_present_child):
    create_present_child("Noah Williams", enrolled_arrive=dt.time(8), usual_leave=dt.time(16, 40))

    assert ask("What time does Noah usually get picked up?")["text"] == (
        "Noah usually arrives at about 08:00 and is picked up at about 16:40."
    )


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [
        ("How many children are here?", "2 children are here now: Leo and Noah."),
        ("Who's still to arrive?", "Ava was booked, but didn't arrive."),
    ],
)
def test_no_arrival_is_expected_near_closing(ask, morning, clock, text, expected_answer):
    clock.move_to(to_instant("18:05"))

    assert ask(text)["text"] == expected_answer


@pytest.mark.parametrize(
    ("time", "expected_answer"),
    [("10:00", "Jess Carter is late."), ("18:05", "Jess Carter missed a shift.")],
)
def test_unattended_shift_is_late_until_it_ends(
    ask_as_manager, educator, room, clock, time, expected_answer
):
    ShiftFactory(room=room, user=educator.user)
    clock.move_to(to_instant(time))

    assert ask_as_manager("Which staff are late?")["text"] == expected_answer


@pytest.mark.parametrize("text", ["Who owes money?", "What's the balance for Ava's family?"])
def test_balance_is_not_announced_without_a_family_account(ask_as_manager, child, text):
    assert ask_as_manager(text)["text"] == ""


def test_breach_states_the_shortfall(ask, room):
    create_present_children(room, 5)

    assert ask("Show the ratios")["text"] == "Possums is 2 educators short."


def test_named_room_narrows_the_card(ask, other_room):
    [card] = ask("Ratios in Koalas")["cards"]

    assert [entry["room"]["name"] for entry in card["report"]["rooms"]] == ["Koalas"]


def test_shared_first_name_is_answered_for_each_child(ask, two_mias):
    cards = ask("When was Mia last changed?")["cards"]

    assert [card["report"]["child"]["name"] for card in cards] == ["Mia Chen", "Mia Rossi"]


@pytest.mark.parametrize("text", ["Who has allergies?", "Is Noah allergic to anything?"])
def test_centre_without_health_data_is_never_told_no_allergies(ask, noah, text):
    assert ask(text)["text"].startswith("No health records are loaded")


@pytest.mark.parametrize(
    "text", ["What's Ava's family balance?", "Show the full roster", "End of day summary"]
)
def test_read_without_the_permission_is_refused(ask, child, text):
    reply = ask(text)

    assert (reply["text"], reply["cards"]) == (REFUSAL, [])


def test_help_question_is_answered_from_the_guide(ask, educator_client):
    question = "How do I add a casual booking?"
    expected_answer = educator_client.get("/help/search", {"question": question}).json()

    [card] = ask(question)["cards"]

    assert card["answer"]["summary"] == expected_answer["summary"]
