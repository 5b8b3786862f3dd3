import datetime as dt

from rest_framework.test import APIClient

from gumleaf.accounts.models import MfaChallenge
from gumleaf.accounts.sms import SmsDeliveryError
from tests.accounts.sign_in import (
    RecordingSmsSender,
    get_last_sms_code,
    post_login,
    post_resend,
    post_verify,
    start_login,
)


def test_code_is_sent_to_the_users_mobile(sms_user, sms_messages):
    challenge = start_login(sms_user)

    assert [message["to"] for message in sms_messages] == ["+61491570156"]
    assert challenge["mobileSuffix"] == "156"


def test_correct_code_returns_a_working_token(sms_user):
    token = post_verify(start_login(sms_user), get_last_sms_code()).json()["token"]

    response = APIClient(headers={"Authorization": f"Bearer {token}"}).get("/me")

    assert response.json()["username"] == "jess.carter"


def test_code_is_not_stored_in_plain_text(sms_user):
    start_login(sms_user)

    assert get_last_sms_code() not in MfaChallenge.objects.values_list().get()


def test_challenge_is_single_use(sms_user):
    challenge = start_login(sms_user)
    post_verify(challenge, get_last_sms_code())

    assert post_verify(challenge, get_last_sms_code()).json()["code"] == "challenge_expired"


def test_challenge_expires_after_10_minutes(sms_user, clock):
    challenge = start_login(sms_user)
    clock.shift(dt.timedelta(minutes=10))

    assert post_verify(challenge, get_last_sms_code()).json()["code"] == "challenge_expired"


def test_password_change_invalidates_an_open_challenge(sms_user):
    challenge = start_login(sms_user)
    sms_user.set_password("another-long-password")
    sms_user.save()

    assert post_verify(challenge, get_last_sms_code()).json()["code"] == "challenge_expired"


def test_resend_is_refused_during_the_cooldown(sms_user, clock, sms_messages):
    challenge = start_login(sms_user)
    clock.shift(dt.timedelta(seconds=6))

    assert post_resend(challenge).json()["retryAfterSeconds"] == 24
    assert len(sms_messages) == 1


def test_resent_code_replaces_the_first(sms_user, clock):
    challenge = start_login(sms_user)
    first_code = get_last_sms_code()
    clock.shift(dt.timedelta(seconds=30))
    post_resend(challenge)

    assert post_verify(challenge, first_code).status_code == 400
    assert post_verify(challenge, get_last_sms_code()).status_code == 200


def test_repeated_logins_send_at_most_ten_messages(sms_user, sms_messages):
    for _ in range(12):
        post_login("jess.carter")

    assert len(sms_messages) == 10


def test_provider_failure_is_reported_as_unavailable(sms_user, monkeypatch):
    def fail_delivery(self, *, to, body):
        raise SmsDeliveryError

    monkeypatch.setattr(RecordingSmsSender, "send_sms", fail_delivery)

    assert post_login("jess.carter").json()["code"] == "sms_unavailable"
