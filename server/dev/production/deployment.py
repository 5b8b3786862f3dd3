import secrets
import subprocess
import sys
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path

import httpx
import psutil

from dev.production.environment import (
    SERVER_DIRECTORY,
    build_production_environment,
    run_management_command,
)
from dev.production.processes import Process, find_free_port, run_process, wait_until


class Deployment(ExitStack):
    """Processes with production settings that share one database and one private Redis."""

    def __init__(self, database_url: str, directory: Path, log_filter: str = "") -> None:
        """On exit, the log lines that contain log_filter are printed."""
        super().__init__()
        self.callback(self._print_logs, log_filter)
        self.directory = directory
        self.redis_port = find_free_port()
        self.web_processes: dict[str, Process] = {}
        self.environment = build_production_environment(
            DATABASE_URL=database_url,
            REDIS_URL=f"redis://127.0.0.1:{self.redis_port}/0",
            STATIC_ROOT=str(directory / "static"),
            MEDIA_ROOT=str(directory / "media"),
        )

    def start_redis(self) -> None:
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

    def stop_redis(self) -> None:
        self.redis_process.terminate()
        self.redis_process.wait()

    def start_web_servers(
        self, count: int = 1, arguments: Sequence[str] = (), worker_count: int = 1
    ) -> list[str]:
        """Start `count` gunicorn processes, and return their base URLs."""
        processes = {}
        for _ in range(count):
            address = f"127.0.0.1:{find_free_port()}"
            processes[f"http://{address}"] = self._start_module(
                "gunicorn", "--bind", address, "--workers", str(worker_count), *arguments
            )
        self.web_processes |= processes
        self.wait_until_ready()
        return list(processes)

    def wait_until_ready(self) -> None:
        wait_until(lambda: all(_is_ready(*entry) for entry in self.web_processes.items()))

    def kill_web_worker(self, base_url: str) -> None:
        """Send SIGKILL to the server's only worker. gunicorn then starts another."""
        [worker] = psutil.Process(self.web_processes[base_url].pid).children()
        worker.kill()

    def start_worker(self) -> Process:
        return self._start_module(
            "celery", "--app", "gumleaf.config", "worker", "--concurrency", "1"
        )

    def run_command(self, *arguments: str) -> str:
        result = run_management_command(self.environment, *arguments)
        assert result.returncode == 0, result.stdout + result.stderr
        return result.stdout

    def create_client(self, base_url: str, token: str | None = None) -> httpx.Client:
        """Return a client that sends the header that a TLS proxy would add."""
        headers = {"X-Forwarded-Proto": "https"}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        return self.enter_context(
            httpx.Client(base_url=base_url, headers=headers, timeout=60, trust_env=False)
        )

    def read_log(self, module: str) -> str:
        return (self.directory / f"{module}.log").read_text()

    def _print_logs(self, log_filter: str) -> None:
        for log_path in self.directory.glob("*.log"):
            with log_path.open() as log:
                sys.stdout.writelines(line for line in log if log_filter in line)

    def _start_module(self, module: str, *arguments: str) -> Process:
        return self.enter_context(
            run_process(
                [sys.executable, "-m", module, *arguments],
                self.directory / f"{module}.log",
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
            )
        )


def _is_ready(base_url: str, process: Process) -> bool:
    assert process.poll() is None, f"gunicorn exited with status {process.returncode}."
    try:
        return httpx.get(f"{base_url}/health/ready", trust_env=False).is_success
    except httpx.TransportError:
        return False
