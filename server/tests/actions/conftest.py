from functools import partial

import pytest

from tests.action_requests import propose_records, save_records
from tests.records import sign_in_child


@pytest.fixture
def present_child(child):
    sign_in_child(child, "08:00")
    return child


@pytest.fixture
def propose_card(educator_client, centre):
    return partial(propose_records, educator_client, centre)


@pytest.fixture
def save_card(educator_client, centre):
    return partial(save_records, educator_client, centre)


@pytest.fixture
def outbox_enabled(settings):
    """Select the HTTP gateway, the only one under which records are queued."""
    settings.CENTRE_SYSTEM_GATEWAY = "gumleaf.centre_system.http_gateway.HttpGateway"
