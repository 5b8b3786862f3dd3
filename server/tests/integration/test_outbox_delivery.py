import sys

import pytest
from django.utils import timezone

from dev.production.environment import SERVER_DIRECTORY
from dev.production.processes import run_process, wait_until
from gumleaf.accounts.sessions import create_session
from gumleaf.centre_system.models import OutboxEntry, OutboxStatus
from tests.action_requests import build_item
from tests.centre_system.stub import ACCEPTED_TOO_LATE, run_centre_system
from tests.factories import ChildFactory, MembershipFactory

pytestmark = pytest.mark.integration


@pytest.fixture
def centre_system(deployment):
    with run_centre_system() as server:
        deployment.environment |= {"CENTRE_SYSTEM_URL": server.url, "CENTRE_SYSTEM_KEY": "test-key"}
        yield server


@pytest.fixture
def confirm_sign_in(deployment, centre_system):
    child = ChildFactory()
    [base_url] = deployment.start_web_servers()
    token = create_session(MembershipFactory(centre=child.centre).user)
    client = deployment.create_client(base_url, token)
    content = {"kind": "records", "items": [build_item("sign_in_child", child)]}
    proposal = {"centreId": str(child.centre_id), "content": content}
    action = client.post("/actions", json=proposal).json()
    return lambda: client.post(f"/actions/{action['id']}/confirm", json={"version": 1}).json()


def start_celery(deployment, *arguments):
    command = [sys.executable, "-m", "celery", "--app", "gumleaf.config", *arguments]
    log_path = deployment.directory / "celery.log"
    return deployment.enter_context(
        run_process(command, log_path, cwd=SERVER_DIRECTORY, env=deployment.environment)
    )


def sweep_until_delivered(deployment):
    deployment.start_worker()
    start_celery(deployment, "call", "gumleaf.centre_system.tasks.deliver_outbox")
    wait_until(OutboxEntry.objects.filter(status=OutboxStatus.DELIVERED).exists)


def test_record_of_a_killed_worker_is_repeated_with_the_same_key(
    deployment, centre_system, confirm_sign_in
):
    centre_system.replies = [ACCEPTED_TOO_LATE]
    # The solo pool has no child process that would outlive the kill.
    worker = start_celery(deployment, "worker", "--pool", "solo")
    confirm_sign_in()
    wait_until(lambda: centre_system.requests)

    worker.kill()
    # Expires the lease.
    OutboxEntry.objects.update(next_attempt_at=timezone.now())
    sweep_until_delivered(deployment)

    assert centre_system.idempotency_keys == [str(OutboxEntry.objects.get().idempotency_key)] * 2


def test_record_saved_during_a_broker_outage_is_delivered_by_the_sweep(
    deployment, centre_system, confirm_sign_in
):
    deployment.stop_redis()
    action = confirm_sign_in()

    deployment.start_redis()
    sweep_until_delivered(deployment)

    assert action["state"] == "done"
    assert len(centre_system.requests) == 1
