import datetime as dt
from dataclasses import replace

import pytest

from gumleaf.actions.tools.sends.builders import build_incident_input
from gumleaf.communications.incidents.severity import find_serious_signs
from gumleaf.communications.models import IncidentDraft, IncidentStatus
from gumleaf.staffing.models import StaffEventType
from tests.clock import to_instant
from tests.communications.cards import find_note, get_errors
from tests.records import add_staff_event, sign_in_staff


def test_nothing_is_stored_or_sent_before_confirm(propose_send, incident, centre_system):
    propose_send(incident)

    assert (IncidentDraft.objects.count(), centre_system.requests) == (0, [])


def test_confirm_saves_the_draft_at_the_centres_local_time(confirm_send, incident, centre_system):
    confirm_send(replace(incident, time=dt.time(9, 10)))

    draft = IncidentDraft.objects.get()
    assert (draft.status, draft.occurred_at) == (IncidentStatus.HANDED_OVER, to_instant("09:10"))


def test_centre_system_receives_the_extracted_fields(confirm_send, incident, centre_system):
    confirm_send(incident)

    expected = {"location": "Sandpit", "firstAid": "Ice pack", "witnesses": "Jess"}
    assert expected.items() <= centre_system.bodies[0].items()


def test_unstated_time_stays_empty(confirm_send, incident, centre_system):
    confirm_send(incident)

    assert centre_system.bodies[0]["occurredAt"] is None


def test_first_person_witness_is_the_user(room_leader):
    incident = build_incident_input(room_leader, text="Ava fell over, I saw it")

    assert incident.witnesses == "Sarah Doyle"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"child_id": None}, ("childId", "required")),
        ({"description": ""}, ("description", "required")),
        ({"time": dt.time(15, 10)}, ("time", "future_time")),
        ({"date": dt.date.max}, ("date", "date_out_of_range")),
        ({"date": dt.date.min, "time": dt.time(1)}, ("date", "date_out_of_range")),
    ],
)
def test_invalid_value_is_a_field_error(propose_send, incident, changes, expected):
    assert get_errors(propose_send(replace(incident, **changes))) == [expected]


def test_note_says_what_remains_to_be_done(propose_send, incident):
    [note] = propose_send(incident)["content"]["notes"]

    assert f"{note['title']} {note['text']}" == (
        "This saves a draft and notifies nobody. Finish it in your centre system, "
        "and tell Ava's family as soon as you can, within 24 hours."
    )


def test_serious_incident_names_the_responsible_person(propose_send, incident, manager, room):
    sign_in_staff(manager, room)
    add_staff_event(manager, StaffEventType.RESPONSIBLE_PERSON, "07:05")

    card = propose_send(replace(incident, first_aid="Called an ambulance"))

    note = find_note(card, "serious_incident")
    assert note["title"] == "Tell the Responsible Person, Priya Nair, now."


def test_responsible_person_is_not_told_to_tell_themselves(
    propose_send, incident, room_leader, room
):
    sign_in_staff(room_leader, room)
    add_staff_event(room_leader, StaffEventType.RESPONSIBLE_PERSON, "07:05")

    card = propose_send(replace(incident, first_aid="Called an ambulance"))

    assert find_note(card, "serious_incident")["title"].startswith("You're the Responsible Person")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("he choked on a grape", "breathing difficulty"),
        ("we rang triple zero", "an ambulance"),
        ("Mum took her to hospital", "hospital"),
        ("hit the back of his head", "a head injury"),
        ("her head hit the floor", "a head injury"),
        ("I think he broke his left arm", "a fracture"),
        ("had a febrile convulsion", "a seizure"),
        ("used her EpiPen", "anaphylaxis"),
        ("she was not breathing", "breathing difficulty"),
        ("we couldn’t find Oliver for ten minutes", "a missing child"),
        ("Kai got locked in the shed", "a locked-in child"),
    ],
)
def test_serious_sign_is_found(text, expected):
    assert find_serious_signs(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "grazed his knee",
        "bitten, skin not broken",
        "no need for an ambulance",
        "he didn't hit his head",
        "cut his hand on a broken toy",
        "she has head lice",
    ],
)
def test_minor_incident_has_no_serious_sign(text):
    assert find_serious_signs(text) == []
