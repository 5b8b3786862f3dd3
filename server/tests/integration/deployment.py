import secrets
import subprocess
import sys
from contextlib import ExitStack

import httpx
import psutil

from tests.integration.processes import find_free_port, run_process, wait_until
from tests.production import (
    DEFAULT_DATABASE_URL,
    SERVER_DIRECTORY,
    build_production_environment,
    run_management_command,
)


def build_database_url(name):
    address, separator, query = DEFAULT_DATABASE_URL.partition("?")
    return f"{address.rpartition('/')[0]}/{name}{separator}{query}"


class Deployment(ExitStack):
    """Processes with production settings that share one database and one private Redis."""

    def __init__(self, database_url, directory):
        super().__init__()
        self.directory = directory
        self.redis_port = find_free_port()
        self.web_processes = {}
        self.environment = build_production_environment(
            DATABASE_URL=database_url,
            REDIS_URL=f"redis://127.0.0.1:{self.redis_port}/0",
            STATIC_ROOT=str(directory / "static"),
            MEDIA_ROOT=str(directory / "media"),
        )

    def start_redis(self):
        log_path = self.directory / f"redis-{secrets.token_hex(4)}.log"
        command = [
            "redis-server",
            "--bind",
            "127.0.0.1",
            "--port",
            str(self.redis_port),
            "--save",
            "",
        ]
        self.redis_process = self.enter_context(run_process(command, log_path, cwd=self.directory))
        wait_until(lambda: "Ready to accept connections" in log_path.read_text())

    def stop_redis(self):
        self.redis_process.terminate()
        self.redis_process.wait()

    def start_web_servers(self, count=1, arguments=()):
        """Start `count` gunicorn processes with one worker each, and return their base URLs."""
        processes = {}
        for _ in range(count):
            address = f"127.0.0.1:{find_free_port()}"
            processes[f"http://{address}"] = self._start_module(
                "gunicorn", "--bind", address, "--workers", "1", *arguments
            )
        self.web_processes |= processes
        self.wait_until_ready()
        return list(processes)

    def wait_until_ready(self):
        wait_until(lambda: all(_is_ready(*entry) for entry in self.web_processes.items()))

    def kill_web_worker(self, base_url):
        """Send SIGKILL to the server's only worker. gunicorn then starts another."""
        [worker] = psutil.Process(self.web_processes[base_url].pid).children()
        worker.kill()

    def start_worker(self):
        return self._start_module(
            "celery", "--app", "gumleaf.config", "worker", "--concurrency", "1"
        )

    def run_command(self, *arguments):
        result = run_management_command(self.environment, *arguments)
        assert result.returncode == 0, result.stdout + result.stderr
        return result.stdout

    def create_client(self, base_url, token=None):
        """Return a client that sends the header that a TLS proxy would add."""
        headers = {"X-Forwarded-Proto": "https"}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        return self.enter_context(
            httpx.Client(base_url=base_url, headers=headers, timeout=60, trust_env=False)
        )

    def read_log(self, module):
        return (self.directory / f"{module}.log").read_text()

    def _start_module(self, module, *arguments):
        return self.enter_context(
            run_process(
                [sys.executable, "-m", module, *arguments],
                self.directory / f"{module}.log",
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
            )
        )


def _is_ready(base_url, process):
    assert process.poll() is None, f"gunicorn exited with status {process.returncode}."
    try:
        return httpx.get(f"{base_url}/health/ready", trust_env=False).is_success
    except httpx.TransportError:
        return False
