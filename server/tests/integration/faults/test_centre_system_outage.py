import pytest
from celery import Celery
from django.utils import timezone

from dev.production.processes import wait_until
from gumleaf.centre_system.models import OutboxEntry, OutboxStatus
from gumleaf.centre_system.tasks import deliver_outbox
from gumleaf.common.collections import group_by
from tests.action_requests import build_item, save_records
from tests.integration.faults.cards import assert_saved_exactly

pytestmark = pytest.mark.integration

DELIVERY_TIMEOUT_SECONDS = 600


@pytest.fixture
def worker(deployment):
    process = deployment.start_worker()
    yield
    process.terminate()
    process.wait()


@pytest.fixture
def celery_client(deployment):
    with Celery(broker=deployment.environment["REDIS_URL"], set_as_current=False) as client:
        yield client


def sweep_until_delivered(celery_client):
    """Queue the sweep as Celery beat does, without waiting for the retry delays."""

    def run_sweep():
        OutboxEntry.objects.exclude(last_error="").update(next_attempt_at=timezone.now())
        celery_client.send_task(deliver_outbox.name, expires=1)
        return not OutboxEntry.objects.filter(status=OutboxStatus.PENDING).exists()

    wait_until(run_sweep, DELIVERY_TIMEOUT_SECONDS)


def group_by_subject(deliveries):
    """Each delivery is (subject id, record id)."""
    return group_by(deliveries, lambda delivery: delivery[0])


def test_1000_records_saved_during_an_outage_arrive_once_and_in_order(
    create_stub, worker, celery_client, clients, centre, create_present_children
):
    items = [
        build_item("record_headcount", child, item={"isSelected": True})
        for child in create_present_children(100)
    ]
    cards = [save_records(clients[0], centre, *items) for _ in range(10)]
    wait_until(OutboxEntry.objects.exclude(last_error="").exists)

    with create_stub("CENTRE_SYSTEM_URL") as centre_system:
        sweep_until_delivered(celery_client)

    received = [(body["subjectId"], body["recordId"]) for body in centre_system.bodies]
    queued = [
        (str(row.subject_id), str(row.record_id)) for row in OutboxEntry.objects.order_by("id")
    ]
    assert len(received) == 1000
    assert group_by_subject(received) == group_by_subject(queued)
    assert_saved_exactly(*cards)
