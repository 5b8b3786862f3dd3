import datetime as dt
import math
from dataclasses import replace
from http import HTTPStatus

from django.utils import timezone

from gumleaf.common.errors import DomainError
from gumleaf.common.schemas import ErrorResponse
from gumleaf.common.text import format_count


class InvalidCredentialsError(DomainError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "That username or password isn't right.")


class ChallengeExpiredError(DomainError):
    def __init__(self) -> None:
        super().__init__("challenge_expired", "That sign-in has timed out. Sign in again.")


class CodeRejectedError(DomainError):
    def __init__(self, attempts_remaining: int) -> None:
        super().__init__("code_not_accepted", "Code not accepted")
        self.attempts_remaining = attempts_remaining

    def to_response(self) -> ErrorResponse:
        return replace(super().to_response(), attempts_remaining=self.attempts_remaining)


class RetryLaterError(DomainError):
    """The request is refused until retry_at. The message is reason, followed by the delay."""

    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: str, reason: str, retry_at: dt.datetime) -> None:
        self.retry_after_seconds = math.ceil((retry_at - timezone.now()).total_seconds())
        delay = (
            format_count(self.retry_after_seconds, "second")
            if self.retry_after_seconds < 60
            else format_count(math.ceil(self.retry_after_seconds / 60), "minute")
        )
        super().__init__(code, f"{reason} Try again in {delay}.")

    def to_response(self) -> ErrorResponse:
        return replace(super().to_response(), retry_after_seconds=self.retry_after_seconds)


class AccountLockedError(RetryLaterError):
    def __init__(self, locked_until: dt.datetime) -> None:
        super().__init__(
            "account_locked", "Your account is locked after too many wrong codes.", locked_until
        )
