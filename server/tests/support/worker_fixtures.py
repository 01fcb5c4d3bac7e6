"""Fixtures for tests that run Redis and a worker as processes."""

import os
import signal
import subprocess
from contextlib import suppress

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from dev.processes import find_free_port, wait_until


def kill_process_group(process):
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@pytest.fixture
def start_process():
    processes = []

    def start_process(*arguments, **options):
        processes.append(subprocess.Popen(arguments, start_new_session=True, **options))
        return processes[-1]

    yield start_process
    for process in processes:
        kill_process_group(process)


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_url(redis_port):
    return f"redis://127.0.0.1:{redis_port}"


@pytest.fixture
def start_redis(start_process, redis_port, redis_url, tmp_path):
    def is_redis_ready():
        with suppress(RedisConnectionError), Redis.from_url(redis_url) as redis:
            return redis.ping()

    def start_redis():
        options = ["--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
        process = start_process("redis-server", *options, cwd=tmp_path)
        wait_until(is_redis_ready)
        return process

    return start_redis
