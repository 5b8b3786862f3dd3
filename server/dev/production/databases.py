from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from dev.production.environment import DEFAULT_DATABASE_URL


def build_database_url(name: str) -> str:
    address, separator, query = DEFAULT_DATABASE_URL.partition("?")
    return f"{address.rpartition('/')[0]}/{name}{separator}{query}"


@contextmanager
def create_temporary_database(name: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL."""
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as server:
        server.execute(f"CREATE DATABASE {name}")
        try:
            yield build_database_url(name)
        finally:
            server.execute(f"DROP DATABASE {name} WITH (FORCE)")
