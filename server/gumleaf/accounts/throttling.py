"""Fixed-window rate limits. Counters are in PostgreSQL, so they hold while Redis is down."""

import datetime as dt
from dataclasses import dataclass

from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from gumleaf.accounts.errors import RetryLaterError
from gumleaf.accounts.models import ThrottleCounter

THROTTLE_WINDOW = dt.timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_count: int

    def consume_attempt(self, subject: str) -> None:
        """Count one attempt by subject. Raises RetryLaterError beyond max_count in the window."""
        now = timezone.now()
        with transaction.atomic():
            counter, _ = ThrottleCounter.objects.select_for_update().get_or_create(
                key=self._build_key(subject), defaults={"expires_at": now}
            )
            if counter.expires_at <= now:
                counter.count = 0
                counter.expires_at = now + THROTTLE_WINDOW
            if counter.count >= self.max_count:
                raise RetryLaterError("throttled", "Too many attempts.", counter.expires_at)
            counter.count += 1
            counter.save()

    def refund_attempt(self, subject: str) -> None:
        counters = ThrottleCounter.objects.filter(key=self._build_key(subject), count__gt=0)
        counters.update(count=F("count") - 1)

    def _build_key(self, subject: str) -> str:
        # Hashed because users sometimes type a password into the username field.
        return salted_hmac(self.scope, subject.upper(), algorithm="sha256").hexdigest()


# The limits by address allow for all of a centre's staff behind one router.
FAILED_LOGINS_BY_ACCOUNT = RateLimit("failed_logins_by_account", 10)
FAILED_LOGINS_BY_ADDRESS = RateLimit("failed_logins_by_address", 100)
SMS_CODES_BY_ACCOUNT = RateLimit("sms_codes_by_account", 10)
PASSWORD_RESETS_BY_EMAIL = RateLimit("password_resets_by_email", 3)
PASSWORD_RESETS_BY_ADDRESS = RateLimit("password_resets_by_address", 50)


def get_client_address(request: HttpRequest | Request) -> str:
    """Return the client's IP address, trusting X-Forwarded-For only as far as NUM_PROXIES."""
    api_request = request if isinstance(request, Request) else Request(request)
    # A request over a Unix socket has no address.
    return BaseThrottle().get_ident(api_request) or "unknown"
