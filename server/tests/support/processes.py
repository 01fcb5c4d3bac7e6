import socket
import time
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(get_result, timeout_seconds=60):
    """Poll get_result until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition was not met within {timeout_seconds} seconds")
        time.sleep(0.05)
    return result
