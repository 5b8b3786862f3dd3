import datetime as dt
from threading import Event
from uuid import uuid4

import pytest

from gumleaf.centre_system.delivery import LEASE_DURATION, claim_next_entry
from gumleaf.centre_system.models import OutboxEntry
from gumleaf.centre_system.outbox import (
    OutboxRecord,
    discard_entries,
    enqueue_records,
    retry_entries,
)
from gumleaf.centre_system.selectors import DeliveryProblems, get_delivery_problems
from gumleaf.centre_system.tasks import deliver_outbox, purge_delivered_entries
from tests.action_requests import build_item, save_records
from tests.centre_system.replies import HTML_PAGE, REJECTED, SERVER_ERROR
from tests.clock import NOW
from tests.stub_server import StubReply

AVA_ID, LEO_ID = uuid4(), uuid4()


@pytest.fixture
def entries(centre, centre_system):
    labels = [(AVA_ID, "ava-in"), (AVA_ID, "ava-out"), (LEO_ID, "leo-in")]
    enqueue_records(centre, [OutboxRecord(subject, uuid4(), kind, {}) for subject, kind in labels])
    return OutboxEntry.objects.order_by("id")


def get_sent_kinds(centre_system):
    return [body["kind"] for body in centre_system.bodies]


def test_confirmed_sign_in_reaches_the_centre_system(educator_client, centre, child, centre_system):
    save_records(educator_client, centre, build_item("sign_in_child", child, time="08:15"))

    deliver_outbox()

    [body] = centre_system.bodies
    assert centre_system.requests[0].path == "/records"
    assert body["data"]["child"]["name"] == "Ava Thompson"
    assert body["data"]["occurredAt"] == "2027-02-08T21:15:00+00:00"


def test_row_created_in_gumleaf_has_a_null_external_id(educator_client, centre, centre_system):
    save_records(educator_client, centre, build_item("sign_in_staff"))

    deliver_outbox()

    data = centre_system.bodies[0]["data"]
    assert [row["externalId"] for row in (data, data["staff"], data["room"])] == [None] * 3


def test_entries_are_delivered_once_and_in_order(entries, centre_system):
    deliver_outbox()
    deliver_outbox()

    assert get_sent_kinds(centre_system) == ["ava-in", "ava-out", "leo-in"]


def test_email_gateway_stores_no_entries(centre):
    enqueue_records(centre, [OutboxRecord(AVA_ID, uuid4(), "care", {})])

    assert not OutboxEntry.objects.exists()


@pytest.mark.parametrize("reply", [SERVER_ERROR, REJECTED])
def test_failure_blocks_only_its_own_subject(entries, centre_system, reply):
    centre_system.replies = [reply]

    deliver_outbox()

    assert get_sent_kinds(centre_system) == ["ava-in", "leo-in"]


@pytest.mark.parametrize(
    "reply", [SERVER_ERROR, HTML_PAGE, StubReply(status=401), StubReply(status=429)]
)
def test_sweep_retries_a_temporary_failure(entries, centre_system, clock, reply):
    centre_system.replies = [reply]
    deliver_outbox()
    clock.shift(10)

    deliver_outbox()

    assert get_sent_kinds(centre_system)[2:] == ["ava-in", "ava-out"]


@pytest.mark.parametrize(("attempt_count", "delay_seconds"), [(0, 10), (2, 40), (5000, 640)])
def test_retry_delay_doubles_up_to_a_limit(entries, centre_system, attempt_count, delay_seconds):
    entries.update(attempt_count=attempt_count)
    centre_system.replies = [SERVER_ERROR]

    deliver_outbox()

    assert entries[0].next_attempt_at == NOW + dt.timedelta(seconds=delay_seconds)


def test_sweep_does_not_retry_a_rejection(entries, centre_system, clock):
    centre_system.replies = [REJECTED]
    deliver_outbox()
    clock.shift(dt.timedelta(days=1))

    deliver_outbox()

    assert get_sent_kinds(centre_system).count("ava-in") == 1


@pytest.mark.parametrize(
    ("resolve_entries", "expected"),
    [(retry_entries, ["ava-in", "ava-out"]), (discard_entries, ["ava-out"])],
)
def test_resolving_a_rejection_unblocks_its_subject(
    entries, centre_system, resolve_entries, expected
):
    centre_system.replies = [REJECTED]
    deliver_outbox()

    resolve_entries(entries)
    deliver_outbox()

    assert get_sent_kinds(centre_system)[2:] == expected


def test_second_worker_skips_a_subject_that_is_being_delivered(entries, centre_system):
    claim_next_entry()

    deliver_outbox()

    assert get_sent_kinds(centre_system) == ["leo-in"]


def test_entry_is_delivered_after_its_lease_expires(entries, centre_system, clock):
    claim_next_entry()
    clock.shift(LEASE_DURATION)

    deliver_outbox()

    assert get_sent_kinds(centre_system) == ["ava-in", "ava-out", "leo-in"]


def test_save_returns_while_the_broker_blocks(
    centre, centre_system, monkeypatch, django_capture_on_commit_callbacks
):
    saved, published = Event(), Event()

    def publish_after_save(**options):
        if saved.wait(5):
            published.set()

    monkeypatch.setattr(deliver_outbox, "apply_async", publish_after_save)

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_records(centre, [OutboxRecord(AVA_ID, uuid4(), "care", {})])
    saved.set()

    assert published.wait(5)


def test_rejected_and_delayed_entries_are_counted(entries, centre, centre_system, clock):
    centre_system.replies = [REJECTED]
    deliver_outbox()
    clock.shift(dt.timedelta(minutes=30))

    expected = DeliveryProblems(rejected_count=1, delayed_count=1)
    assert get_delivery_problems([centre]) == {centre.id: expected}


def test_recent_pending_entries_are_not_a_problem(entries, centre):
    assert get_delivery_problems([centre]) == {}


def test_purge_keeps_undelivered_entries(entries, centre_system, clock):
    centre_system.replies = [REJECTED]
    deliver_outbox()
    clock.shift(dt.timedelta(days=31))

    purge_delivered_entries()

    assert [entry.kind for entry in entries] == ["ava-in", "ava-out"]
