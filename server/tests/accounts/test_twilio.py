"""Runs Twilio's SDK with its HTTP client replaced, so that no request leaves the process."""

from unittest.mock import Mock

import pytest
from twilio.http.http_client import TwilioHttpClient
from twilio.http.response import Response

from gumleaf.accounts.sms import SmsDeliveryError, TwilioSmsSender


@pytest.fixture
def http_request(settings, monkeypatch):
    settings.TWILIO_ACCOUNT_SID = "AC123"
    settings.TWILIO_AUTH_TOKEN = "token"
    settings.TWILIO_FROM_NUMBER = "+61491570159"
    request = Mock(return_value=Response(201, '{"sid": "SM123"}'))
    monkeypatch.setattr(TwilioHttpClient, "request", request)
    return request


def test_message_is_posted_from_the_configured_number(http_request):
    TwilioSmsSender().send_sms(to="+61491570156", body="Hello")

    expected_data = {"To": "+61491570156", "From": "+61491570159", "Body": "Hello"}
    assert http_request.call_args.kwargs["data"] == expected_data


@pytest.mark.parametrize(
    "outcome", [Response(400, '{"code": 21211, "message": "Invalid number"}'), TimeoutError()]
)
def test_refusal_or_timeout_raises_delivery_error(http_request, outcome):
    http_request.side_effect = [outcome]

    with pytest.raises(SmsDeliveryError):
        TwilioSmsSender().send_sms(to="+61491570156", body="Hello")
