import json

import pytest
from django.conf import settings

from gumleaf.actions.models import PendingAction
from gumleaf.actions.schemas.records import MAX_ITEM_COUNT
from gumleaf.actions.views import ProposalThrottle
from gumleaf.assistant.views import ChatThrottle, TranscriptionThrottle
from gumleaf.centre_system.models import CentreConnection
from gumleaf.communications.views import ScreenshotThrottle
from gumleaf.sync.authentication import issue_sync_key
from gumleaf.sync.views import SyncThrottle
from tests.action_requests import (
    build_item,
    build_room_items,
    get_items,
    post_confirm,
    post_records,
    propose_records,
)
from tests.factories import HealthAlertFactory
from tests.records import sign_in_child


@pytest.mark.parametrize(
    ("path", "throttle"),
    [
        ("/actions", ProposalThrottle),
        ("/chat", ChatThrottle),
        ("/screenshots", ScreenshotThrottle),
        ("/transcriptions", TranscriptionThrottle),
    ],
)
def test_rate_limit_applies_to_each_user(
    path, throttle, educator_client, manager_client, monkeypatch
):
    monkeypatch.setattr(throttle, "rate", "1/minute")

    responses = [client.post(path) for client in (educator_client, educator_client, manager_client)]

    assert [response.status_code for response in responses] == [400, 429, 400]


def test_sync_rate_limit_applies_to_each_key(client, centre, other_centre, monkeypatch):
    monkeypatch.setattr(SyncThrottle, "rate", "1/minute")
    first_key, second_key = (
        issue_sync_key(CentreConnection(centre=row)) for row in (centre, other_centre)
    )

    responses = [
        client.post("/sync/heartbeat", headers={"Authorization": f"Bearer {key}"})
        for key in (first_key, first_key, second_key)
    ]

    assert [response.status_code for response in responses] == [204, 429, 204]


def test_rate_limit_does_not_block_confirm(educator_client, centre, child, monkeypatch):
    monkeypatch.setattr(ProposalThrottle, "rate", "1/minute")
    card = propose_records(educator_client, centre, build_item("sign_in_child", child))

    refetched = educator_client.get(f"/actions/{card['id']}").json()

    assert post_confirm(educator_client, refetched).json()["state"] == "done"


def test_card_over_the_item_limit_is_refused(educator_client, centre, child):
    items = build_room_items("record_sunscreen", [child] * (MAX_ITEM_COUNT + 1))

    response = post_records(educator_client, centre, *items)

    assert response.json()["fieldErrors"][0]["code"] == "max_length"
    assert not PendingAction.objects.exists()


def test_edit_of_a_full_card_fits_in_a_request(educator_client, centre, child):
    sign_in_child(child)
    HealthAlertFactory.create_batch(3, child=child, instructions="a" * 2000)
    card = propose_records(educator_client, centre, build_item("record_meal", child))

    byte_count = len(json.dumps(get_items(card) * MAX_ITEM_COUNT))

    assert byte_count < settings.DATA_UPLOAD_MAX_MEMORY_SIZE
