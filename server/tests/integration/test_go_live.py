"""Follows docs/deployment.md from an empty database to a record in the centre system."""

import re

import pyotp
import pytest

from dev.production.processes import wait_until
from gumleaf.sync.models import ResourceName
from tests.chat_requests import confirm_reply, send_request
from tests.factories import PASSWORD
from tests.integration.admin_browser import AdminBrowser
from tests.integration.clients import JsonClient
from tests.sync.imports import SAMPLE_DIRECTORY

pytestmark = pytest.mark.integration

EDUCATOR_EMAIL = "jess@example.com"


def start_services(deployment, centre_system_url):
    deployment.environment.update(
        CENTRE_SYSTEM_URL=centre_system_url,
        CENTRE_SYSTEM_KEY="test-key",
        EMAIL_URL=f"filemail:///{deployment.directory}/mail",
        DJANGO_SUPERUSER_PASSWORD=PASSWORD,
    )
    deployment.run_command("migrate")
    deployment.run_command("collectstatic", "--no-input")
    deployment.run_command(
        "createsuperuser",
        "--no-input",
        "--username=operator",
        "--email=operator@example.com",
        "--display_name=Robin Ashby",
    )
    deployment.start_worker()
    return deployment.start_web_servers()[0]


def create_centre(browser):
    centre_id = browser.add_row(
        "centres/centre",
        name="Wattle Road",
        state="NSW",
        timezone="Australia/Sydney",
        opens_at="06:30",
        closes_at="18:30",
        sleep_check_interval_minutes=10,
        nappy_interval_minutes=120,
        sunscreen_interval_minutes=120,
    )
    for name, age_band in (("Possums", "under2"), ("Koalas", "2to3")):
        browser.add_row(
            "centres/room", centre=centre_id, name=name, age_band=age_band, is_active="on"
        )
    for resource_name in ResourceName:
        browser.import_file(centre_id, SAMPLE_DIRECTORY / f"{resource_name}.csv")


def accept_invitation(browser, mail_directory):
    def find_invitation():
        mails = (path.read_text() for path in mail_directory.glob("*"))
        return next((mail for mail in mails if f"To: {EDUCATOR_EMAIL}" in mail), None)

    invitation = wait_until(find_invitation).partition(f"To: {EDUCATOR_EMAIL}")[2]
    path = re.search(r"https://[^/]+(/\S+)", invitation)[1]
    browser.submit_form(path, new_password1=PASSWORD, new_password2=PASSWORD)


def sign_in_with_authenticator(client):
    credentials = {"username": EDUCATOR_EMAIL, "password": PASSWORD, "loginKind": "staff"}
    challenge = client.post("/auth/login", json=credentials).json()
    code = pyotp.TOTP(challenge["enrolment"]["secret"]).now()
    return client.post(
        "/auth/verify", json={"challengeId": challenge["challengeId"], "code": code}
    ).json()


def test_first_record_of_a_new_centre_reaches_the_centre_system(empty_deployment, centre_system):
    deployment = empty_deployment
    base_url = start_services(deployment, centre_system.url)
    browser = AdminBrowser(deployment.create_client(base_url), deployment.environment["PUBLIC_URL"])
    browser.enrol_and_sign_in("operator", PASSWORD)
    create_centre(browser)
    accept_invitation(browser, deployment.directory / "mail")
    session = sign_in_with_authenticator(deployment.create_client(base_url))
    client = JsonClient(deployment, base_url, session["token"])

    confirm_reply(client, send_request(client, "Sign Ava in"))

    [record] = wait_until(lambda: centre_system.bodies)
    assert (record["data"]["type"], record["data"]["child"]["externalId"]) == ("signIn", "C1")
    assert "Ava" not in deployment.read_log("gunicorn") + deployment.read_log("celery")
