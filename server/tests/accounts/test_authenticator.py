import datetime as dt

import pyotp
import pytest
from cryptography.fernet import Fernet
from django.utils import timezone

from gumleaf.accounts.models import MfaState
from tests.accounts.sign_in import derive_wrong_code, enrol_authenticator, post_verify, start_login


@pytest.fixture
def totp(unenrolled_user, clock):
    totp = enrol_authenticator(unenrolled_user)
    clock.shift(dt.timedelta(minutes=5))
    return totp


def test_code_from_the_setup_key_completes_enrolment(unenrolled_user):
    challenge = start_login(unenrolled_user)

    response = post_verify(challenge, pyotp.TOTP(challenge["enrolment"]["secret"]).now())

    assert response.json()["user"]["mfaEnabled"] is True


def test_wrong_code_does_not_enrol(unenrolled_user):
    challenge = start_login(unenrolled_user)
    post_verify(challenge, derive_wrong_code(pyotp.TOTP(challenge["enrolment"]["secret"]).now()))

    assert start_login(unenrolled_user)["enrolment"] is not None


def test_secret_is_not_returned_after_enrolment(unenrolled_user, totp):
    assert start_login(unenrolled_user)["enrolment"] is None


def test_earlier_open_enrolment_cannot_replace_the_secret(unenrolled_user, clock):
    earlier_challenge = start_login(unenrolled_user)
    enrol_authenticator(unenrolled_user)
    clock.shift(dt.timedelta(minutes=1))
    code = pyotp.TOTP(earlier_challenge["enrolment"]["secret"]).now()

    assert post_verify(earlier_challenge, code).json()["code"] == "challenge_expired"


def test_secret_is_stored_encrypted(totp, settings):
    cipher = Fernet(settings.MFA_ENCRYPTION_KEYS[0])

    assert cipher.decrypt(MfaState.objects.get().encrypted_secret).decode() == totp.secret


def test_secret_is_readable_after_a_new_key_is_added(unenrolled_user, totp, settings):
    settings.MFA_ENCRYPTION_KEYS = [Fernet.generate_key(), *settings.MFA_ENCRYPTION_KEYS]

    assert post_verify(start_login(unenrolled_user), totp.now()).status_code == 200


@pytest.mark.parametrize(
    ("step_offset", "expected_status"), [(-2, 400), (-1, 200), (0, 200), (1, 200), (2, 400)]
)
def test_code_is_valid_for_one_step_either_side(
    unenrolled_user, totp, step_offset, expected_status
):
    code = totp.at(timezone.now() + step_offset * dt.timedelta(seconds=30))

    response = post_verify(start_login(unenrolled_user), code)

    assert response.status_code == expected_status


def test_accepted_code_cannot_be_replayed(unenrolled_user, totp):
    post_verify(start_login(unenrolled_user), totp.now())

    response = post_verify(start_login(unenrolled_user), totp.now())

    assert response.json()["code"] == "code_not_accepted"
