import socket
import subprocess
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any, TypeVar

ValueT = TypeVar("ValueT")
Process = subprocess.Popen[bytes]

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 40


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_value: Callable[[], ValueT], timeout: float = START_TIMEOUT_SECONDS) -> ValueT:
    """Poll get_value and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout} s."
        time.sleep(0.1)
    return value


@contextmanager
def run_process(command: list[str], log_path: Path, **options: Any) -> Iterator[Process]:
    with log_path.open("a") as log:
        process = subprocess.Popen(command, stdout=log, stderr=subprocess.STDOUT, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait(STOP_TIMEOUT_SECONDS)
