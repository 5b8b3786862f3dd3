import os
import runpy
from unittest import mock

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from dev.production.environment import build_production_environment, run_management_command
from gumleaf.config.cache import FailOpenRedisCache


def load_production_settings(**overrides):
    with mock.patch.dict(os.environ, build_production_environment(**overrides), clear=True):
        return runpy.run_module("gumleaf.config.settings")


def test_deployment_checks_pass():
    result = run_management_command(
        build_production_environment(), "check", "--deploy", "--fail-level", "WARNING"
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "MFA_ENCRYPTION_KEYS", "PUBLIC_URL", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"],
)
def test_missing_variable_is_named(name):
    with pytest.raises(ImproperlyConfigured, match=f"Set the {name} environment variable"):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("MFA_ENCRYPTION_KEYS", "short"),
        ("PUBLIC_URL", "http://example.com"),
    ],
)
def test_unsafe_value_is_refused(name, value):
    with pytest.raises(ImproperlyConfigured, match=f"{name} must"):
        load_production_settings(**{name: value})


@pytest.mark.parametrize(
    "task_name", [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]
)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name


def test_redis_outage_is_a_cache_miss(tmp_path):
    cache = FailOpenRedisCache(f"unix://{tmp_path}/absent.sock", {})

    cache.set("key", "value")

    assert cache.get("key", "default") == "default"
