import datetime as dt

import pytest

from gumleaf.accounts.models import MfaChallenge, Role, Session, ThrottleCounter
from gumleaf.accounts.sessions import create_session
from gumleaf.accounts.tasks import purge_credentials
from tests.accounts.sign_in import start_login
from tests.clients import create_client
from tests.clock import NOW


def test_token_is_not_stored_in_plain_text(sms_user):
    assert create_session(sms_user) not in Session.objects.values_list().get()


def test_session_expires_after_12_idle_hours(educator_client, clock):
    clock.shift(dt.timedelta(hours=12))

    response = educator_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_user_activity_extends_the_session(educator_client, clock):
    clock.shift(dt.timedelta(hours=11))
    educator_client.get("/me", headers={"X-Idle-Seconds": "5"})
    clock.shift(dt.timedelta(hours=11))

    assert educator_client.get("/me").status_code == 200


@pytest.mark.parametrize("idle_seconds", [str(11 * 60 * 60), "-90000", "soon", "9" * 40])
def test_automatic_refresh_or_malformed_header_does_not_extend_the_session(
    educator_client, clock, idle_seconds
):
    clock.shift(dt.timedelta(hours=11))
    educator_client.get("/me", headers={"X-Idle-Seconds": idle_seconds})
    clock.shift(dt.timedelta(hours=1))

    assert educator_client.get("/me").status_code == 401


def test_activity_within_a_minute_is_not_written(educator_client, clock):
    clock.shift(dt.timedelta(seconds=59))
    educator_client.get("/me")

    assert Session.objects.get().last_active_at == NOW


def test_sign_out_revokes_only_its_own_session(educator, educator_client):
    other_device_client = create_client(educator.user)

    educator_client.post("/auth/logout")

    assert educator_client.get("/me").status_code == 401
    assert other_device_client.get("/me").status_code == 200


def test_deactivating_a_user_ends_their_session(educator, educator_client):
    educator.user.is_active = False
    educator.user.save()

    assert educator_client.get("/me").status_code == 401


def test_role_change_applies_to_the_next_request(manager, manager_client):
    assert manager_client.get("/team").status_code == 200
    manager.role = Role.EDUCATOR
    manager.save()

    assert manager_client.get("/team").status_code == 403


def test_purge_deletes_expired_credentials(sms_user, clock):
    start_login(sms_user)
    create_session(sms_user)
    clock.shift(dt.timedelta(hours=12))

    purge_credentials()

    assert not any(model.objects.exists() for model in (Session, MfaChallenge, ThrottleCounter))


def test_purge_keeps_current_credentials(sms_user):
    start_login(sms_user)
    create_session(sms_user)

    purge_credentials()

    assert all(model.objects.exists() for model in (Session, MfaChallenge, ThrottleCounter))
