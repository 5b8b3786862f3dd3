"""Pauses requests at a known statement by holding a lock that the statement needs."""

from contextlib import contextmanager

import psycopg
from django.db import connection

from dev.production.processes import wait_until
from gumleaf.actions.models import PendingAction
from gumleaf.centre_system.models import OutboxEntry

OTHER_CONNECTIONS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
    AND pid <> pg_backend_pid()
"""
BLOCKED_CONNECTIONS = f"{OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"


def lock_action(card):
    """Requests for the card queue up, and then run in the order in which they arrived."""
    return _hold_lock(
        f"SELECT FROM {PendingAction._meta.db_table} WHERE id = %s FOR UPDATE", [card["id"]]
    )


def lock_outbox():
    """A Confirm pauses at its last statement, with its records written and not committed."""
    return _hold_lock(f"LOCK TABLE {OutboxEntry._meta.db_table} IN EXCLUSIVE MODE")


def wait_until_blocked(connection_count):
    wait_until(lambda: _run_query(f"SELECT count(*) {BLOCKED_CONNECTIONS}") == connection_count)


def drop_blocked_connections():
    return _run_query(f"SELECT count(pg_terminate_backend(pid)) {BLOCKED_CONNECTIONS}")


def drop_other_connections():
    return _run_query(f"SELECT count(pg_terminate_backend(pid)) {OTHER_CONNECTIONS}")


@contextmanager
def _hold_lock(statement, parameters=None):
    with psycopg.connect(**connection.get_connection_params()) as holder:
        holder.execute(statement, parameters)
        yield


def _run_query(statement):
    with connection.cursor() as cursor:
        cursor.execute(statement)
        return cursor.fetchone()[0]
