"""Runs the server's processes for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

from minoribi.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment with the variables that the production entry requires."""
    return os.environ | {
        "DATABASE_URL": settings.database.libpq_url,
        "SECRET_KEY": settings.accounts.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.accounts.public_url,
    }


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
    return port


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 60) -> Result:
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition was not met within {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def run_uvicorn(app_path: str, environment: Mapping[str, str], log_path: Path) -> Iterator[int]:
    """Serve `app_path` with one worker on a free port, and yield the port."""
    port = find_free_port()
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", app_path, "--host", HOST, "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        wait_until(lambda: _is_port_open(port) or process.poll() is not None)
        if process.returncode is not None:
            raise RuntimeError(f"{app_path} did not start:\n{log_path.read_text()}")
        yield port
    finally:
        process.terminate()
        process.wait()


def _is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0
