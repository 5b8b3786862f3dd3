import pytest
from rest_framework.test import APIClient

from gumleaf.centre_system.heartbeats import get_stale_heartbeats
from gumleaf.families.models import Child
from gumleaf.sync.authentication import issue_sync_key
from gumleaf.sync.views import MAX_BATCH_SIZE
from tests.clock import NOW, YESTERDAY, to_instant
from tests.factories import BookingFactory, ChildFactory

AVA = {
    "externalId": "C1",
    "firstName": "Ava",
    "lastName": "Thompson",
    "dateOfBirth": "2026-01-05",
    "room": "Possums",
}


def test_request_without_a_key_is_refused(db):
    assert APIClient().post("/sync/children", {"rows": []}).status_code == 401


def test_session_token_is_not_a_sync_key(manager_client):
    assert manager_client.post("/sync/children", {"rows": []}).status_code == 401


def test_sync_key_is_not_a_session_token(sync_client):
    assert sync_client.get("/centres").status_code == 401


def test_replaced_key_is_refused(centre, sync_client):
    issue_sync_key(centre.connection)

    assert sync_client.post("/sync/heartbeat").status_code == 401


def test_each_row_has_its_own_result(room, post_rows):
    statuses = post_rows("children", {**AVA, "room": "Wombats"}, AVA, "text", None)

    assert statuses == ["failed", "created", "failed", "failed"]


def test_failed_row_names_the_field(room, sync_client):
    response = sync_client.post("/sync/children", {"rows": [{**AVA, "dateOfBirth": "soon"}]})

    assert response.json()["results"][0]["fieldErrors"][0]["field"] == "dateOfBirth"


def test_key_cannot_update_another_centres_child(room, other_centre, post_rows):
    ChildFactory(room__centre=other_centre, external_id="C1")

    assert post_rows("children", AVA) == ["created"]


def test_key_cannot_refer_to_another_centres_child(other_centre, post_rows):
    ChildFactory(room__centre=other_centre, external_id="C1")

    assert post_rows("bookings", {"childExternalId": "C1", "date": "2027-02-09"}) == ["failed"]


def test_key_cannot_remove_another_centres_child(other_centre, sync_client):
    ChildFactory(room__centre=other_centre, external_id="C1")

    sync_client.post("/sync/children/remove", {"externalIds": ["C1"]})

    assert Child.objects.get().is_active


def test_removing_a_child_deactivates_the_child(room, sync_client):
    ChildFactory(room=room, external_id="C1")

    sync_client.post("/sync/children/remove", {"externalIds": ["C1"]})

    assert not Child.objects.get().is_active


def test_booking_cannot_move_to_a_date_that_is_already_booked(child, post_rows):
    BookingFactory(child=child, external_id="B1", date=YESTERDAY)
    BookingFactory(child=child, external_id="B2")

    row = {"externalId": "B1", "childName": "Ava Thompson", "date": "2027-02-09"}

    assert post_rows("bookings", row) == ["failed"]


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/sync/children", {"rows": [{}] * (MAX_BATCH_SIZE + 1)}),
        ("/sync/children", [AVA]),
        ("/sync/children/remove", {"externalIds": [""]}),
    ],
)
def test_invalid_envelope_is_refused(sync_client, path, body):
    assert sync_client.post(path, body).status_code == 400


def test_heartbeat_is_stale_after_ten_minutes(centre, sync_client, clock):
    sync_client.post("/sync/heartbeat")

    clock.move_to(to_instant("10:10"))

    assert get_stale_heartbeats([centre]) == {centre.id: NOW}


def test_error_that_quotes_a_lone_surrogate_is_rendered(sync_client):
    body = r'{"rows": [{"type": "\ud800"}]}'

    response = sync_client.post("/sync/child-attendance", body, content_type="application/json")

    assert response.json()["results"][0]["status"] == "failed"


def test_second_person_with_the_same_email_fails(post_rows):
    rows = [{"name": name, "email": "office@example.com"} for name in ("Jess Carter", "Mei Lin")]

    assert post_rows("staff", *rows) == ["created", "failed"]
