import asyncio

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from minoribi.api.connection_pools import ConnectionLimiter


def test_waiting_request_is_served_before_a_newer_one():
    limiter = ConnectionLimiter(1)
    served_names = []

    async def send_requests(name):
        for _ in range(2):
            async with limiter.reserve_connection():
                served_names.append(name)
                await asyncio.sleep(0)

    async def run_clients():
        await asyncio.gather(send_requests("first"), send_requests("second"))

    asyncio.run(run_clients())

    assert served_names == ["first", "second", "first", "second"]


def test_request_stops_waiting_when_no_connection_becomes_free(monkeypatch):
    monkeypatch.setattr("minoribi.api.connection_pools.QUEUE_TIMEOUT_SECONDS", 0)
    limiter = ConnectionLimiter(1)

    async def reserve_twice():
        async with limiter.reserve_connection(), limiter.reserve_connection():
            pass

    with pytest.raises(PoolTimeoutError):
        asyncio.run(reserve_twice())
