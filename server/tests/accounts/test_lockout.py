import datetime as dt
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from tests.accounts.sign_in import (
    derive_wrong_code,
    get_last_sms_code,
    post_login,
    post_resend,
    post_verify,
    post_wrong_sms_codes,
    start_login,
)


def verify_concurrently(challenge, code, request_count):
    def verify_code(_):
        try:
            return post_verify(challenge, code).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(verify_code, range(request_count)))


def test_wrong_code_reports_the_remaining_attempts(sms_user):
    responses = post_wrong_sms_codes(start_login(sms_user), 4)

    assert responses[0].json()["message"] == "Code not accepted"
    assert [response.json()["attemptsRemaining"] for response in responses] == [4, 3, 2, 1]


def test_fifth_wrong_code_locks_for_15_minutes(sms_user):
    error = post_wrong_sms_codes(start_login(sms_user), 5)[-1].json()

    assert (error["code"], error["retryAfterSeconds"]) == ("account_locked", 15 * 60)


def test_wrong_codes_across_two_logins_lock_out_the_correct_code(sms_user):
    post_wrong_sms_codes(start_login(sms_user), 3)
    challenge = start_login(sms_user)
    post_wrong_sms_codes(challenge, 2)

    assert post_verify(challenge, get_last_sms_code()).json()["code"] == "account_locked"


def test_locked_account_gets_no_new_challenge(sms_user, clock):
    post_wrong_sms_codes(start_login(sms_user), 5)
    clock.shift(dt.timedelta(minutes=14, seconds=59))

    assert start_login(sms_user)["code"] == "account_locked"


def test_locked_account_is_sent_no_new_code(sms_user, clock):
    challenge = start_login(sms_user)
    post_wrong_sms_codes(challenge, 5)
    clock.shift(dt.timedelta(minutes=1))

    assert post_resend(challenge).json()["code"] == "account_locked"


def test_lockout_is_not_revealed_without_the_password(sms_user):
    post_wrong_sms_codes(start_login(sms_user), 5)

    assert post_login("jess.carter", "wrong-password").json()["code"] == "invalid_credentials"


def test_lockout_ends_after_15_minutes(sms_user, clock):
    post_wrong_sms_codes(start_login(sms_user), 5)
    clock.shift(dt.timedelta(minutes=15))

    assert post_verify(start_login(sms_user), get_last_sms_code()).status_code == 200


def test_correct_code_resets_the_failure_count(sms_user):
    challenge = start_login(sms_user)
    post_wrong_sms_codes(challenge, 4)
    post_verify(challenge, get_last_sms_code())

    [response] = post_wrong_sms_codes(start_login(sms_user), 1)

    assert response.json()["attemptsRemaining"] == 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts_in_total(sms_user):
    challenge = start_login(sms_user)

    status_counts = verify_concurrently(challenge, derive_wrong_code(get_last_sms_code()), 10)

    assert status_counts == {400: 4, 429: 6}


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_create_one_session(sms_user):
    verify_concurrently(start_login(sms_user), get_last_sms_code(), 6)

    assert sms_user.sessions.count() == 1
