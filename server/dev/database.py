"""Creates and drops the development database. A failure exits with the command that fixes it."""

import getpass
import sys

import psycopg
from django.conf import settings
from psycopg import sql

ROLE_COMMAND_PREFIX = "" if sys.platform == "darwin" else "sudo -u postgres "
START_COMMAND = (
    "brew services start postgresql"
    if sys.platform == "darwin"
    else "sudo service postgresql start"
)


def create_database_if_absent() -> None:
    name = _get_setting("NAME")
    with _connect_to_server() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            role = _get_role_name()
            sys.exit(
                f'PostgreSQL role "{role}" may not create databases. '
                f"Run: {ROLE_COMMAND_PREFIX}psql postgres -c 'ALTER ROLE \"{role}\" CREATEDB'"
            )


def drop_database() -> None:
    name = sql.Identifier(_get_setting("NAME"))
    with _connect_to_server() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def describe_connection_error(message: str, role: str) -> str:
    # A failed connection has no SQLSTATE, so only the message tells the causes apart.
    if f'role "{role}" does not exist' in message:
        command = f"{ROLE_COMMAND_PREFIX}createuser --createdb {role}"
        return f'PostgreSQL has no role "{role}". Run: {command}'
    if "authentication failed" in message or "no password supplied" in message:
        return (
            f'PostgreSQL refused the login of "{role}". '
            "Run: export DATABASE_URL=postgres://USER:PASSWORD@localhost/gumleaf"
        )
    return f"PostgreSQL is unreachable. Check DATABASE_URL, or run: {START_COMMAND}"


def _connect_to_server() -> psycopg.Connection:
    parameters = {
        key.lower(): _get_setting(key) or None for key in ("HOST", "PORT", "USER", "PASSWORD")
    }
    connection_info = psycopg.conninfo.make_conninfo(
        "dbname=postgres connect_timeout=5", **parameters
    )
    try:
        return psycopg.connect(connection_info, autocommit=True)
    except psycopg.OperationalError as error:
        sys.exit(describe_connection_error(str(error), _get_role_name()))


def _get_role_name() -> str:
    return _get_setting("USER") or getpass.getuser()


def _get_setting(key: str) -> str:
    return str(settings.DATABASES["default"][key])
