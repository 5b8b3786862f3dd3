import pytest

from gumleaf.accounts.models import MfaMethod
from tests.accounts.sign_in import RecordingSmsSender
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def sms_messages(settings):
    settings.SMS_BACKEND = "tests.accounts.sign_in.RecordingSmsSender"
    RecordingSmsSender.messages.clear()
    return RecordingSmsSender.messages


@pytest.fixture
def sms_user(db, clock):
    return UserFactory(
        username="jess.carter",
        email="jess@example.com",
        mfa_method=MfaMethod.SMS,
        mobile="+61491570156",
    )


@pytest.fixture
def unenrolled_user(db, clock):
    return UserFactory(username="nina.kovac")
