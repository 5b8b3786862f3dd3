import pyotp
import pytest

from tests.accounts.sign_in import (
    derive_wrong_code,
    get_last_sms_code,
    post_wrong_sms_codes,
    start_login,
)
from tests.factories import PASSWORD, UserFactory


@pytest.fixture
def administrator(sms_user):
    sms_user.is_staff = True
    sms_user.save()
    return sms_user


def post_password(client, user, next_url="/admin/"):
    values = {"username": user.username, "password": PASSWORD}
    return client.post("/admin/login/", values, query_params={"next": next_url})


def can_open_admin_site(client):
    return client.get("/admin/").status_code == 200


def test_password_alone_does_not_open_the_admin_site(client, administrator):
    post_password(client, administrator)

    assert not can_open_admin_site(client)


def test_password_and_code_open_the_admin_site(client, administrator):
    client.post(post_password(client, administrator).url, {"code": get_last_sms_code()})

    assert can_open_admin_site(client)


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [("/admin/accounts/user/", "/admin/accounts/user/"), ("https://example.com/", "/admin/")],
)
def test_sign_in_redirects_only_within_the_site(client, administrator, next_url, expected_url):
    code_url = post_password(client, administrator, next_url).url

    assert client.post(code_url, {"code": get_last_sms_code()}).url == expected_url


def test_user_without_admin_access_is_refused(client, sms_user):
    assert "username or password" in post_password(client, sms_user).text


def test_code_page_needs_an_accepted_password(client, db):
    assert client.get("/admin/login/code/").url == "/admin/login/"


def test_wrong_codes_in_the_app_and_the_admin_site_share_one_lockout(client, administrator):
    post_wrong_sms_codes(start_login(administrator), 4)
    code_url = post_password(client, administrator).url
    client.post(code_url, {"code": derive_wrong_code(get_last_sms_code())})

    response = client.post(code_url, {"code": get_last_sms_code()})

    assert "Try again in 15 minutes" in response.text
    assert not can_open_admin_site(client)


def test_first_administrator_enrols_an_authenticator(client, db):
    code_url = post_password(client, UserFactory(is_staff=True)).url
    secret = client.get(code_url).context["challenge"].enrolment.secret

    client.post(code_url, {"code": pyotp.TOTP(secret).now()})

    assert can_open_admin_site(client)
