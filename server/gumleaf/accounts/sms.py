from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from twilio.base.exceptions import TwilioException
from twilio.http.http_client import TwilioHttpClient
from twilio.rest import Client

TWILIO_TIMEOUT_SECONDS = 10


class SmsDeliveryError(Exception):
    """The provider did not accept the message."""


class SmsSender(Protocol):
    def send_sms(self, *, to: str, body: str) -> None:
        """Send body to the E.164 number `to`. Raises SmsDeliveryError."""


class TwilioSmsSender:
    def send_sms(self, *, to: str, body: str) -> None:
        try:
            client = Client(
                settings.TWILIO_ACCOUNT_SID,
                settings.TWILIO_AUTH_TOKEN,
                http_client=TwilioHttpClient(timeout=TWILIO_TIMEOUT_SECONDS),
            )
            client.messages.create(to=to, from_=settings.TWILIO_FROM_NUMBER, body=body)
        # The connection and timeout errors of Twilio's HTTP client derive from OSError.
        except (TwilioException, OSError) as error:
            raise SmsDeliveryError(f"Twilio request failed: {type(error).__name__}.") from error


def get_sms_sender() -> SmsSender:
    sender: SmsSender = import_string(settings.SMS_BACKEND)()
    return sender
