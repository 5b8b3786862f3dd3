"""Time-based one-time passwords, whose secrets are stored encrypted."""

import pyotp
from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from gumleaf.accounts.schemas import AuthenticatorEnrolment

ISSUER_NAME = "Gumleaf"
# One 30-second step either side allows for clock drift and typing time.
STEP_OFFSETS = (-1, 0, 1)


def generate_encrypted_secret() -> str:
    return _build_cipher().encrypt(pyotp.random_base32().encode()).decode()


def describe_enrolment(encrypted_secret: str, username: str) -> AuthenticatorEnrolment:
    totp = _build_totp(encrypted_secret)
    uri = totp.provisioning_uri(name=username, issuer_name=ISSUER_NAME)
    return AuthenticatorEnrolment(secret=totp.secret, uri=uri)


def find_matching_step(encrypted_secret: str, code: str) -> int | None:
    """Return the current or adjacent time step whose code equals code."""
    totp = _build_totp(encrypted_secret)
    current_step = totp.timecode(timezone.now())
    for offset in STEP_OFFSETS:
        if constant_time_compare(totp.generate_otp(current_step + offset), code):
            return current_step + offset
    return None


def _build_totp(encrypted_secret: str) -> pyotp.TOTP:
    return pyotp.TOTP(_build_cipher().decrypt(encrypted_secret).decode())


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.MFA_ENCRYPTION_KEYS])
