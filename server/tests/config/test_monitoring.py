import json
import logging
from unittest import mock

import pytest
from django.db import OperationalError

from gumleaf.config.request_logging import JsonFormatter


@pytest.fixture
def json_log(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())
    return caplog


def test_liveness_needs_no_database_and_no_known_host(client, settings):
    settings.ALLOWED_HOSTS = ["gumleaf.example.com"]

    assert client.get("/health/live").status_code == 200


def test_readiness_passes_with_a_database(client, db):
    assert client.get("/health/ready").status_code == 200


def test_readiness_fails_without_a_database(client, db):
    with mock.patch("gumleaf.config.health.connection") as connection:
        connection.cursor.side_effect = OperationalError

        assert client.get("/health/ready").status_code == 503


def test_log_line_has_the_responses_request_id(educator_client, json_log):
    response = educator_client.get("/centres")

    assert json.loads(json_log.text)["request_id"] == response["X-Request-Id"]


def test_log_line_has_the_route_without_ids_or_query_text(educator_client, child, json_log):
    educator_client.get(f"/children/{child.id}/status", {"question": "Ava"})

    assert json.loads(json_log.text)["message"].startswith("GET /children/<uuid:pk>/status 200")


def test_logged_exception_omits_its_message(json_log):
    logging.getLogger("gumleaf").error("Save failed.", exc_info=ValueError("Ava Thompson"))

    assert json.loads(json_log.text)["exception"] == "builtins.ValueError"
    assert "Ava" not in json_log.text
