import sys

import pytest
from django.utils import timezone

from dev.production.environment import SERVER_DIRECTORY
from dev.production.processes import run_process, wait_until
from gumleaf.accounts.sessions import create_session
from gumleaf.centre_system.models import OutboxEntry, OutboxStatus
from tests.action_requests import build_item, post_confirm, propose_records
from tests.centre_system.replies import ACCEPTED_TOO_LATE
from tests.factories import ChildFactory, MembershipFactory
from tests.integration.clients import JsonClient

pytestmark = pytest.mark.integration


@pytest.fixture
def confirm_sign_in(deployment, centre_system):
    deployment.environment.update(CENTRE_SYSTEM_URL=centre_system.url, CENTRE_SYSTEM_KEY="test-key")
    child = ChildFactory()
    [base_url] = deployment.start_web_servers()
    token = create_session(MembershipFactory(centre=child.centre).user)
    client = JsonClient(deployment, base_url, token)
    card = propose_records(client, child.centre, build_item("sign_in_child", child))
    return lambda: post_confirm(client, card).json()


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
