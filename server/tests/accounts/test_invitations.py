from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from gumleaf.accounts.models import User
from gumleaf.accounts.services import invite_users
from gumleaf.accounts.tasks import send_pending_invitations

SEND_METHOD = "django.core.mail.EmailMessage.send"


def test_invitation_made_during_a_broker_outage_is_sent_once_by_the_sweep(
    sms_user, mailoutbox, django_capture_on_commit_callbacks
):
    with (
        patch.object(send_pending_invitations, "apply_async", side_effect=OperationalError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        invite_users([sms_user])

    send_pending_invitations()
    send_pending_invitations()

    assert [email.to for email in mailoutbox] == [[sms_user.email]]


def test_invitation_is_sent_after_a_mail_server_outage(sms_user, mailoutbox):
    invite_users([sms_user])
    with patch(SEND_METHOD, side_effect=TimeoutError), pytest.raises(TimeoutError):
        send_pending_invitations()

    send_pending_invitations()

    assert len(mailoutbox) == 1


def test_refused_address_does_not_block_other_invitations(sms_user, unenrolled_user):
    invite_users([sms_user, unenrolled_user])

    with patch(SEND_METHOD, side_effect=[SMTPRecipientsRefused({}), 1]):
        send_pending_invitations()

    assert User.objects.filter(is_invitation_pending=True).count() == 1
