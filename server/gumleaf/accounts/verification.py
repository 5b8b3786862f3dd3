"""Checks second-factor codes and applies the lockout, for the API and the admin site."""

import datetime as dt
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from gumleaf.accounts.authenticator import find_matching_step
from gumleaf.accounts.challenges import get_open_challenge, hash_sms_code, validate_not_locked
from gumleaf.accounts.errors import ChallengeExpiredError, CodeRejectedError
from gumleaf.accounts.models import MfaChallenge, MfaMethod, MfaState, User

MAX_FAILED_ATTEMPTS = 5
LOCKOUT_DURATION = dt.timedelta(minutes=15)


def verify_challenge(challenge_id: UUID, code: str) -> User:
    """Consume the challenge and return its user, or count a failed attempt and raise."""
    with transaction.atomic():
        state = _lock_mfa_state(challenge_id)
        validate_not_locked(state)
        # Read under the lock, so that a challenge consumed by a concurrent request is not found.
        challenge = get_open_challenge(challenge_id)
        if _consume_code(state, challenge, code):
            _record_success(state, challenge)
            return challenge.user
        _record_failure(state)

    # Raised outside the transaction, which would otherwise roll back the failed attempt.
    validate_not_locked(state)
    raise CodeRejectedError(MAX_FAILED_ATTEMPTS - state.failed_attempt_count)


def _lock_mfa_state(challenge_id: UUID) -> MfaState:
    """Serialize all attempts for the challenge's user, whichever challenge they answer."""
    states = MfaState.objects.select_for_update(of=["self"])
    state = states.filter(user__mfa_challenges=challenge_id).first()
    if state is None:
        raise ChallengeExpiredError
    return state


def _consume_code(state: MfaState, challenge: MfaChallenge, code: str) -> bool:
    if challenge.method == MfaMethod.SMS:
        return constant_time_compare(challenge.sms_code_hash, hash_sms_code(challenge, code))

    step = find_matching_step(challenge.encrypted_enrolment_secret or state.encrypted_secret, code)
    if step is None or step <= state.last_used_step:
        return False
    state.last_used_step = step
    return True


def _record_success(state: MfaState, challenge: MfaChallenge) -> None:
    user = challenge.user
    challenge.delete()
    if challenge.encrypted_enrolment_secret:
        state.encrypted_secret = challenge.encrypted_enrolment_secret
        # Another open enrolment could otherwise replace this secret.
        user.mfa_challenges.all().delete()
    state.failed_attempt_count = 0
    state.save()

    user.mfa_method = user.mfa_method or challenge.method
    user.last_login = timezone.now()
    user.save(update_fields=["mfa_method", "last_login"])


def _record_failure(state: MfaState) -> None:
    state.failed_attempt_count += 1
    if state.failed_attempt_count == MAX_FAILED_ATTEMPTS:
        state.failed_attempt_count = 0
        state.locked_until = timezone.now() + LOCKOUT_DURATION
    state.save()
