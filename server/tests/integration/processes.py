import socket
import subprocess
import time
from contextlib import contextmanager

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 40


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value, timeout=START_TIMEOUT_SECONDS):
    """Poll get_value and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout} s."
        time.sleep(0.1)
    return value


@contextmanager
def run_process(command, log_path, **options):
    """Yield a running process. Its log is printed afterwards, for pytest to show on failure."""
    with log_path.open("a") as log:
        process = subprocess.Popen(command, stdout=log, stderr=subprocess.STDOUT, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait(STOP_TIMEOUT_SECONDS)
        print(log_path.read_text())
