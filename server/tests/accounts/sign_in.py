"""Drives the sign-in endpoints as the app does."""

import re

import pyotp
from django.core import mail
from rest_framework.test import APIClient

from tests.factories import PASSWORD


class RecordingSmsSender:
    messages = []

    def send_sms(self, *, to, body):
        self.messages.append({"to": to, "body": body})


def get_last_sms_code():
    return RecordingSmsSender.messages[-1]["body"][:6]


def get_last_email_path():
    return re.search(r"https?://[^/]+(\S+)", mail.outbox[-1].body)[1]


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def post_login(username, password=PASSWORD, login_kind="staff", **request_options):
    body = {"username": username, "password": password, "loginKind": login_kind}
    return APIClient().post("/auth/login", body, **request_options)


def start_login(user):
    return post_login(user.username).json()


def post_verify(challenge, code):
    return APIClient().post("/auth/verify", {"challengeId": challenge["challengeId"], "code": code})


def post_resend(challenge):
    return APIClient().post("/auth/resend", {"challengeId": challenge["challengeId"]})


def post_wrong_sms_codes(challenge, count):
    return [post_verify(challenge, derive_wrong_code(get_last_sms_code())) for _ in range(count)]


def enrol_authenticator(user):
    challenge = start_login(user)
    totp = pyotp.parse_uri(challenge["enrolment"]["uri"])
    assert post_verify(challenge, totp.now()).status_code == 200
    return totp
