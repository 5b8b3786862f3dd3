"""Runs the server with production settings in a child process."""

import os
import secrets
import subprocess
import sys
from pathlib import Path

from cryptography.fernet import Fernet

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = os.environ.get("DATABASE_URL", "postgres:///gumleaf")


def build_production_environment(**overrides: str) -> dict[str, str]:
    # Nothing else is inherited, so that a developer's own service keys are never used.
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(("HOME", "PATH", "PG"))
    }
    return {
        **inherited,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "MFA_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "PUBLIC_URL": "https://127.0.0.1",
        "DATABASE_URL": DEFAULT_DATABASE_URL,
        "REDIS_URL": "unix:///nonexistent/redis.sock",
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "gumleaf@example.com",
        "SUPPORT_EMAIL": "support@example.com",
        **overrides,
    }


def run_management_command(
    environment: dict[str, str], *arguments: str
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )
