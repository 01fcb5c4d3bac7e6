import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import Executable, Result
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine

from minoribi.database import CONNECTION_OPTIONS, DatabaseSettings

# Below the app's request timeout, so that no work is done for a caller who has given up.
QUEUE_TIMEOUT_SECONDS = 10


class ConnectionLimiter:
    """Makes requests wait for a database connection on the event loop, in order of arrival."""

    def __init__(self, connection_count: int) -> None:
        self._semaphore = asyncio.Semaphore(connection_count)

    @asynccontextmanager
    async def reserve_connection(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise PoolTimeoutError(
                f"No connection was free for {QUEUE_TIMEOUT_SECONDS} s"
            ) from None
        try:
            yield
        finally:
            self._semaphore.release()


class ReadPool:
    """Runs single-statement reads, which need neither a thread nor a transaction."""

    def __init__(self, settings: DatabaseSettings) -> None:
        # SQLAlchemy's own queue lets new requests overtake waiting ones, which starves those.
        self._limiter = ConnectionLimiter(settings.database_pool_size)
        self._engine = create_async_engine(
            settings.sqlalchemy_url,
            pool_size=settings.database_pool_size,
            pool_pre_ping=True,
            hide_parameters=True,
            isolation_level="AUTOCOMMIT",
            connect_args=CONNECTION_OPTIONS,
        )

    async def execute_statement(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Result[*tuple[Any, ...]]:
        async with self._limiter.reserve_connection(), self._engine.connect() as connection:
            return await connection.execute(statement, parameters)

    async def close_connections(self) -> None:
        await self._engine.dispose()
