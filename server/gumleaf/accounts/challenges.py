"""Issues second-factor challenges and their SMS codes."""

import datetime as dt
import logging
import math
import string
from uuid import UUID

from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from gumleaf.accounts.authenticator import describe_enrolment, generate_encrypted_secret
from gumleaf.accounts.errors import AccountLockedError, ChallengeExpiredError, RetryLaterError
from gumleaf.accounts.models import MfaChallenge, MfaMethod, MfaState, User
from gumleaf.accounts.schemas import LoginChallenge
from gumleaf.accounts.sms import SmsDeliveryError, get_sms_sender
from gumleaf.accounts.throttling import SMS_CODES_BY_ACCOUNT
from gumleaf.common.database import release_connection
from gumleaf.common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

CHALLENGE_LIFETIME = dt.timedelta(minutes=10)
RESEND_COOLDOWN = dt.timedelta(seconds=30)
CODE_LENGTH = 6
MOBILE_SUFFIX_LENGTH = 3


def start_challenge(user: User) -> MfaChallenge:
    """Create a challenge for a user whose password was accepted."""
    state, _ = MfaState.objects.get_or_create(user=user)
    validate_not_locked(state)
    uses_sms = user.mfa_method == MfaMethod.SMS
    needs_enrolment = not uses_sms and not state.encrypted_secret
    challenge = MfaChallenge.objects.create(
        user=user,
        auth_hash=user.get_session_auth_hash(),
        method=MfaMethod.SMS if uses_sms else MfaMethod.AUTHENTICATOR,
        expires_at=timezone.now() + CHALLENGE_LIFETIME,
        encrypted_enrolment_secret=generate_encrypted_secret() if needs_enrolment else "",
    )
    if uses_sms:
        _send_sms_code(challenge)
    return challenge


def resend_sms_code(challenge_id: UUID) -> MfaChallenge:
    """Send a new code, which replaces the challenge's previous one."""
    challenge = get_open_challenge(challenge_id)
    if challenge.method != MfaMethod.SMS:
        raise ChallengeExpiredError
    validate_not_locked(challenge.user.mfa_state)
    _send_sms_code(challenge)
    return challenge


def get_open_challenge(challenge_id: UUID) -> MfaChallenge:
    challenge = (
        MfaChallenge.objects.select_related("user")
        .filter(pk=challenge_id, expires_at__gt=timezone.now(), user__is_active=True)
        .first()
    )
    if challenge is None or not challenge.matches_password_of(challenge.user):
        raise ChallengeExpiredError
    return challenge


def describe_challenge(challenge: MfaChallenge) -> LoginChallenge:
    uses_sms = challenge.method == MfaMethod.SMS
    secret = challenge.encrypted_enrolment_secret
    return LoginChallenge(
        challenge_id=challenge.id,
        method=MfaMethod(challenge.method),
        mobile_suffix=challenge.user.mobile[-MOBILE_SUFFIX_LENGTH:] if uses_sms else None,
        resend_after_seconds=math.ceil(RESEND_COOLDOWN.total_seconds()) if uses_sms else None,
        enrolment=describe_enrolment(secret, challenge.user.username) if secret else None,
    )


def validate_not_locked(state: MfaState) -> None:
    if state.locked_until and state.locked_until > timezone.now():
        raise AccountLockedError(state.locked_until)


def hash_sms_code(challenge: MfaChallenge, code: str) -> str:
    # Keyed with SECRET_KEY, because an unkeyed hash of 6 digits is trivial to reverse.
    return salted_hmac(str(challenge.id), code, algorithm="sha256").hexdigest()


def _send_sms_code(challenge: MfaChallenge) -> None:
    _start_cooldown(challenge)
    SMS_CODES_BY_ACCOUNT.consume_attempt(str(challenge.user_id))
    code = get_random_string(CODE_LENGTH, string.digits)
    MfaChallenge.objects.filter(pk=challenge.pk).update(
        sms_code_hash=hash_sms_code(challenge, code)
    )

    release_connection()
    try:
        get_sms_sender().send_sms(
            to=challenge.user.mobile, body=f"{code} is your Gumleaf code. Don't share it."
        )
    except SmsDeliveryError as error:
        logger.error("SMS delivery failed for user_id=%s: %s", challenge.user_id, error)
        raise ServiceUnavailableError(
            "sms_unavailable", "We couldn't send your code. Try again in a moment."
        ) from error


def _start_cooldown(challenge: MfaChallenge) -> None:
    """Set sms_sent_at in one conditional update, so that concurrent resends send one code."""
    now = timezone.now()
    updated_count = (
        MfaChallenge.objects.filter(pk=challenge.pk)
        .exclude(sms_sent_at__gt=now - RESEND_COOLDOWN)
        .update(sms_sent_at=now)
    )
    if updated_count == 0:
        retry_at = max((challenge.sms_sent_at or now) + RESEND_COOLDOWN, now)
        raise RetryLaterError("resend_too_soon", "We've just sent you a code.", retry_at)
