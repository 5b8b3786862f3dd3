"""Empties, dumps and restores the tables that a scenario fills."""

from django.db import connection

REFERENCE_TABLE_PREFIXES = ("auth_", "django_content_type", "help_guide_", "ratios_")

Snapshot = dict[str, bytes]


def delete_rows() -> None:
    """Call inside a transaction, where foreign key checks are deferred. TRUNCATE is slower."""
    with connection.cursor() as cursor:
        # Stops a request left over from the previous test from adding a row during the deletion.
        cursor.execute("LOCK TABLE centres_centre, accounts_user IN EXCLUSIVE MODE")
        cursor.execute(";".join(f"DELETE FROM {table}" for table in _list_tables()))


def dump_rows() -> Snapshot:
    snapshot = {}
    with connection.cursor() as cursor:
        for table in _list_tables():
            with cursor.copy(f"COPY {table} TO STDOUT") as copy:
                snapshot[table] = b"".join(copy)
    return {table: rows for table, rows in snapshot.items() if rows}


def restore_rows(snapshot: Snapshot) -> None:
    with connection.cursor() as cursor:
        for table, rows in snapshot.items():
            with cursor.copy(f"COPY {table} FROM STDIN") as copy:
                copy.write(rows)


def _list_tables() -> list[str]:
    return [
        connection.ops.quote_name(table)
        for table in connection.introspection.django_table_names(only_existing=True)
        if not table.startswith(REFERENCE_TABLE_PREFIXES)
    ]
