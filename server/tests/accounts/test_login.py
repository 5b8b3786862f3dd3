import datetime as dt

import pytest

from gumleaf.accounts.models import LoginKind
from tests.accounts.sign_in import post_login
from tests.factories import UserFactory


def fail_logins(username, count, **request_options):
    return [post_login(username, "wrong-password", **request_options) for _ in range(count)]


@pytest.mark.parametrize("username", ["jess.carter", " Jess.CARTER ", "JESS@example.com"])
def test_login_accepts_username_or_email_in_any_case(sms_user, username):
    assert post_login(username).json()["method"] == "sms"


def test_password_alone_creates_no_session(sms_user):
    post_login("jess.carter")

    assert not sms_user.sessions.exists()


def test_password_keeps_surrounding_spaces(db):
    user = UserFactory(password=" padded password ")

    assert post_login(user.username, " padded password ").status_code == 200


@pytest.mark.parametrize(("login_kind", "expected_status"), [("portal", 200), ("staff", 400)])
def test_portal_account_needs_the_portal_login(db, login_kind, expected_status):
    user = UserFactory(login_kind=LoginKind.PORTAL)

    assert post_login(user.username, login_kind=login_kind).status_code == expected_status


def test_unknown_account_and_wrong_password_get_the_same_response(sms_user):
    assert post_login("nobody").json() == post_login("jess.carter", "wrong-password").json()


def test_deactivated_user_cannot_log_in(db):
    user = UserFactory(is_active=False)

    assert post_login(user.username).json()["code"] == "invalid_credentials"


def test_empty_username_does_not_match_an_empty_email(db):
    UserFactory(email="")

    assert post_login("").json()["code"] == "invalid_credentials"


@pytest.mark.parametrize("username", ["jess.carter", "nobody"])
def test_ten_failures_throttle_a_username_whether_or_not_it_exists(sms_user, username):
    fail_logins(username.upper(), 10)

    response = post_login(username)

    assert response.status_code == 429
    assert response.json()["retryAfterSeconds"] == 15 * 60


def test_throttle_ends_after_15_minutes(sms_user, clock):
    fail_logins("jess.carter", 11)
    clock.shift(dt.timedelta(minutes=15))

    assert post_login("jess.carter").status_code == 200


def test_successful_logins_are_not_throttled(unenrolled_user):
    assert {post_login("nina.kovac").status_code for _ in range(12)} == {200}


def test_throttled_account_does_not_block_a_colleague_at_the_same_address(sms_user):
    fail_logins("sarah.doyle", 11)

    assert post_login("jess.carter").status_code == 200


def test_100_failures_throttle_only_their_own_address(sms_user):
    for index in range(100):
        fail_logins(f"user-{index}", 1, REMOTE_ADDR="192.0.2.1")

    assert post_login("jess.carter", REMOTE_ADDR="192.0.2.1").status_code == 429
    assert post_login("jess.carter", REMOTE_ADDR="192.0.2.2").status_code == 200
