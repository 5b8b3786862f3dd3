import pytest

from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.clauses.drafts import extend_drafts
from tests.assistant.interpreter.support import annotate_text, get_only_call, interpret_text


def build_clause(text, label):
    return Clause(annotate_text(text), label, confidence=1.0)


def test_remark_beside_a_ticket_joins_its_text():
    clauses = [
        build_clause("photos are blurry", "small_talk"),
        build_clause("log a ticket", "create_ticket"),
    ]

    (draft,) = extend_drafts(clauses)

    assert " ".join(token.text for token in draft.tokens) == "photos are blurry log a ticket"


def test_child_in_a_joined_remark_is_not_a_recipient():
    clauses = [
        build_clause("tell Ava's mum", "create_message_draft"),
        build_clause("Leo adores her", "small_talk"),
    ]

    (draft,) = extend_drafts(clauses)

    assert [token.reference.id for token in draft.children] == ["Ava"]


def test_words_that_were_not_understood_stay_out_of_a_message():
    clauses = [
        build_clause("tell Ava's mum", "create_message_draft"),
        build_clause("and flag Leo", "unsupported"),
    ]

    assert extend_drafts(clauses) == clauses


def test_long_message_full_of_events_is_one_draft():
    body = (
        "she had a lovely day. She arrived at 8:30 and ate all her morning tea. She had a wet "
        "nappy at 10, drank 150 ml, and slept from 11 to 12:30. She ate most of her lunch. We put "
        "sunscreen on her at 1 and she played outside with Leo. Please sign her in tomorrow"
    )

    assert get_only_call(f"Tell Ava's mum {body}").text == body


def test_event_after_an_incident_is_part_of_its_account():
    clauses = [
        build_clause("Leo grazed his knee.", "create_incident_draft"),
        build_clause("He is resting", "record_rest"),
    ]

    assert [clause.tool for clause in extend_drafts(clauses)] == ["create_incident_draft"]


@pytest.mark.parametrize("text", ["Ava is resting", "log a rest for him", "also he is resting"])
def test_request_after_an_incident_stays_separate(text):
    clauses = [
        build_clause("Leo grazed his knee.", "create_incident_draft"),
        build_clause(text, "record_rest"),
    ]

    assert extend_drafts(clauses) == clauses


def test_words_directly_after_the_recipient_are_the_message():
    clauses = [
        build_clause("tell Ava's mum", "create_message_draft"),
        build_clause("I'm going on my break", "start_break"),
    ]

    assert [clause.tool for clause in extend_drafts(clauses)] == ["create_message_draft"]


def test_second_recipient_of_a_message_keeps_their_own_text():
    calls = interpret_text("Message Ava's mum about the form and Leo's dad about his shoes").calls

    assert [(call.children[0].id, "shoes" in call.text) for call in calls] == [
        ("Ava", False),
        ("Leo", True),
    ]


def test_parents_after_a_named_child_are_not_every_family():
    message = interpret_text("Get me Leo's contacts and draft a message to the parents").calls[-1]

    assert ([child.id for child in message.children], message.room) == (["Leo"], None)


def test_reminder_to_parents_after_a_record_is_for_the_room():
    message = interpret_text("Sign Ava out and remind parents to bring hats tomorrow").calls[-1]

    assert message.room.id == "Possums"
