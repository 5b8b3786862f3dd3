import pytest

BASE_PATH = "/dev/centre-system/"


@pytest.fixture
def post_ticket(db, client, settings):
    def post_payload(subject="Kiosk", key=settings.CENTRE_SYSTEM_KEY):
        body = {"centre": {"timezone": "Australia/Sydney"}, "subject": subject}
        headers = {"Authorization": f"Bearer {key}", "Idempotency-Key": "first"}
        return client.post(f"{BASE_PATH}tickets", body, "application/json", headers=headers)

    return post_payload


def test_repeated_key_gets_the_same_ticket_number(post_ticket):
    assert post_ticket().json()["ticketNumber"] == post_ticket().json()["ticketNumber"]


def test_wrong_key_is_refused(post_ticket):
    assert post_ticket(key="wrong").status_code == 401


def test_page_shows_user_text_as_text(post_ticket, client):
    post_ticket("<script>alert(1)</script>")

    page = client.get(BASE_PATH).text

    assert "&lt;script&gt;" in page
    assert "<script>" not in page
