import pytest
from django.contrib.auth.models import Permission
from django.test import Client

from gumleaf.accounts.models import User
from tests.accounts.sign_in import enrol_authenticator, get_last_email_path, start_login
from tests.clients import create_client
from tests.factories import RoomFactory, UserFactory

USER_LIST_URL = "/admin/accounts/user/"


@pytest.fixture
def superuser_client(client, db, clock):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def limited_admin_client(client, db, clock):
    user = UserFactory(is_staff=True)
    user.user_permissions.set(Permission.objects.filter(content_type__app_label="accounts"))
    client.force_login(user)
    return client


def build_user_values(**overrides):
    return {
        "display_name": "Nina Kovac",
        "username": "nina.kovac",
        "email": "nina@example.com",
        "login_kind": "staff",
        "memberships-TOTAL_FORMS": 0,
        "memberships-INITIAL_FORMS": 0,
        **overrides,
    }


def post_new_user(client, **overrides):
    return client.post(f"{USER_LIST_URL}add/", build_user_values(**overrides))


def run_action(client, action, user):
    return client.post(USER_LIST_URL, {"action": action, "_selected_action": user.pk}, follow=True)


def test_new_user_is_emailed_a_link_to_choose_a_password(
    superuser_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_new_user(superuser_client)

    assert "Save password" in superuser_client.get(get_last_email_path(), follow=True).text


def test_invitation_action_names_users_without_an_email(superuser_client):
    user = UserFactory(email="", display_name="Dan Petrovic")

    assert (
        "No email for Dan Petrovic" in run_action(superuser_client, "send_invitations", user).text
    )


def test_mobile_is_stored_in_international_form(superuser_client):
    post_new_user(superuser_client, mobile="0491 570 156")

    assert User.objects.get(username="nina.kovac").mobile == "+61491570156"


def test_sms_second_factor_needs_a_mobile(superuser_client):
    assert "need a mobile number" in post_new_user(superuser_client, mfa_method="sms").text


def test_username_in_another_letter_case_is_refused(superuser_client, unenrolled_user):
    response = post_new_user(superuser_client, username="Nina.Kovac")

    assert "already has that username" in response.text


def test_second_factor_reset_requires_a_new_enrolment(superuser_client, unenrolled_user):
    enrol_authenticator(unenrolled_user)

    run_action(superuser_client, "reset_second_factors", unenrolled_user)

    assert start_login(unenrolled_user)["enrolment"] is not None


@pytest.mark.parametrize("action", ["reset_second_factors", "revoke_sessions"])
def test_action_ends_app_sessions(superuser_client, sms_user, action):
    app_client = create_client(sms_user)

    run_action(superuser_client, action, sms_user)

    assert app_client.get("/me").status_code == 401


@pytest.mark.parametrize("action", ["reset_second_factors", "revoke_sessions"])
def test_action_ends_only_that_users_admin_site_sessions(superuser_client, action):
    administrator, browser = UserFactory(is_staff=True), Client()
    browser.force_login(administrator)

    run_action(superuser_client, action, administrator)

    statuses = [client.get("/admin/").status_code for client in (browser, superuser_client)]
    assert statuses == [302, 200]


def test_last_sign_in_is_shown_as_elapsed_time(superuser_client, clock):
    clock.shift(2 * 60 * 60)

    assert "2\N{NO-BREAK SPACE}hours ago" in superuser_client.get(USER_LIST_URL).text


def test_user_cannot_be_deleted(superuser_client, sms_user):
    assert superuser_client.get(f"{USER_LIST_URL}{sms_user.pk}/delete/").status_code == 403


def test_default_room_must_belong_to_the_membership_centre(superuser_client, sms_user, centre):
    values = {
        "user": sms_user.pk,
        "centre": centre.pk,
        "role": "educator",
        "default_room": RoomFactory().pk,
    }

    response = superuser_client.post("/admin/accounts/centremembership/add/", values)

    assert list(response.context["adminform"].errors) == ["default_room"]


def test_limited_administrator_cannot_grant_superuser(limited_admin_client, sms_user):
    url = f"{USER_LIST_URL}{sms_user.pk}/change/"

    limited_admin_client.post(url, build_user_values(is_superuser="on"))

    assert not User.objects.get(username="nina.kovac").is_superuser


def test_limited_administrator_cannot_set_a_superusers_password(limited_admin_client):
    superuser = UserFactory(is_staff=True, is_superuser=True)

    assert limited_admin_client.get(f"{USER_LIST_URL}{superuser.pk}/password/").status_code == 404
