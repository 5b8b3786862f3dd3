import pytest
from django.conf import settings

from dev.database import create_database_if_absent, describe_connection_error


def test_unreachable_server_exits_with_the_start_command(monkeypatch, tmp_path):
    monkeypatch.setitem(settings.DATABASES["default"], "HOST", str(tmp_path))

    with pytest.raises(SystemExit, match=r"PostgreSQL is unreachable.*start"):
        create_database_if_absent()


def test_missing_role_gives_the_createuser_command():
    message = describe_connection_error('FATAL:  role "sam" does not exist', "sam")

    assert message.endswith("createuser --createdb sam")
