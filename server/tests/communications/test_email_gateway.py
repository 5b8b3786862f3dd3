import datetime as dt
from dataclasses import replace
from unittest.mock import patch

from tests.communications.cards import find_note

SEND_METHOD = "django.core.mail.EmailMessage.send"


def test_reply_to_a_message_goes_to_its_author(confirm_send, message, room_leader, mailoutbox):
    confirm_send(message)

    assert mailoutbox[0].reply_to == [f"Sarah Doyle <{room_leader.user.email}>"]


def test_card_warns_about_a_parent_without_an_address(propose_send, message, father):
    father.email = ""
    father.save()

    note = find_note(propose_send(message), "missing_email")

    assert note["title"] == "Ben Thompson won't get this."


def test_incident_goes_to_the_manager_in_local_time(confirm_send, incident, centre, mailoutbox):
    centre.manager_email = "manager@example.com"
    centre.save()

    confirm_send(replace(incident, time=dt.time(9, 10)))

    [email] = mailoutbox
    assert email.recipients() == ["manager@example.com"]
    assert "Date: Tuesday 9 February 2027\nTime: 09:10\nWhere: Sandpit" in email.body


def test_incident_goes_to_the_managers_when_the_centre_has_no_address(
    confirm_send, incident, manager, mailoutbox
):
    confirm_send(incident)

    assert mailoutbox[0].recipients() == [manager.user.email]


def test_incident_fails_without_any_manager_address(confirm_send, incident):
    assert "has no manager's e-mail address" in confirm_send(incident)["error"]


def test_ticket_goes_to_support_under_a_local_number(confirm_send, ticket, mailoutbox):
    number = confirm_send(ticket)["content"]["ticketNumber"]

    assert number.startswith("GL-")
    assert mailoutbox[0].to == ["support@example.com"]
    assert mailoutbox[0].subject == f"[{number}] The kiosk keeps freezing"


def test_line_break_in_a_subject_stays_in_the_subject(confirm_send, ticket, mailoutbox):
    confirm_send(replace(ticket, subject="Kiosk\r\nBcc: other@example.com"))

    headers = mailoutbox[0].message()
    assert headers["Subject"].endswith("Kiosk Bcc: other@example.com")
    assert "Bcc" not in headers


def test_body_keeps_the_users_text_unchanged(confirm_send, ticket, mailoutbox):
    description = "It shows <b>{{ error }}</b> & won't close"

    confirm_send(replace(ticket, description=description))

    assert description in mailoutbox[0].body


def test_mail_server_outage_fails_the_card(confirm_send, message):
    with patch(SEND_METHOD, side_effect=ConnectionRefusedError):
        assert confirm_send(message)["state"] == "failed"


def test_retry_has_the_same_message_id(confirm_send, confirm_card, message, mailoutbox):
    with patch(SEND_METHOD, autospec=True, side_effect=TimeoutError) as send_email:
        card = confirm_send(message)
    [first_attempt] = send_email.call_args.args

    confirm_card(card)

    assert mailoutbox[0].message()["Message-ID"] == first_attempt.message()["Message-ID"]
