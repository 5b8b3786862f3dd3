import pytest
from rest_framework.test import APIClient

from tests.accounts.sign_in import get_last_email_path, post_login
from tests.clients import create_client

NEW_PASSWORD = "wattle-and-banksia"


def post_reset_request(email):
    return APIClient().post("/auth/password-reset", {"email": email})


def choose_password(client, password=NEW_PASSWORD):
    form_path = client.get(get_last_email_path()).url
    values = {"new_password1": password, "new_password2": password}
    return client.post(form_path, values, follow=True)


def test_emailed_link_sets_a_new_password(sms_user, client):
    post_reset_request("JESS@example.com")

    assert "Password saved" in choose_password(client).text
    assert post_login("jess.carter", NEW_PASSWORD).status_code == 200


def test_reset_ends_existing_sessions(sms_user, client):
    app_client = create_client(sms_user)
    post_reset_request(sms_user.email)

    choose_password(client)

    assert app_client.get("/me").status_code == 401


def test_link_works_once(sms_user, client):
    post_reset_request(sms_user.email)
    choose_password(client)

    assert "This link has expired" in client.get(get_last_email_path(), follow=True).text


def test_short_password_is_refused(sms_user, client):
    post_reset_request(sms_user.email)

    assert "too short" in choose_password(client, "wattle").text


def test_unknown_email_is_accepted_and_sends_nothing(db, mailoutbox):
    assert post_reset_request("nobody@example.com").status_code == 204
    assert mailoutbox == []


@pytest.mark.parametrize("email", ["jess@example.com", "nobody@example.com"])
def test_fourth_request_is_throttled_whether_or_not_the_account_exists(sms_user, email):
    assert [post_reset_request(email).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_reset_page_sends_a_link_to_the_public_url(sms_user, client, settings, mailoutbox):
    settings.PUBLIC_URL = "https://gumleaf.example.com"

    response = client.post("/password/reset", {"email": sms_user.email}, follow=True)

    assert "Check your email" in response.text
    assert "https://gumleaf.example.com/password/choose/" in mailoutbox[0].body
