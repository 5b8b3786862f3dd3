from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before a slow call, unless a transaction is open."""
    if not connection.in_atomic_block:
        connection.close()


def replace_broken_connections() -> None:
    """Check all idle pooled connections at once.

    The pool otherwise finds them one by one, with a growing delay that fails several requests.
    """
    if pool := getattr(connection, "pool", None):
        pool.check()
