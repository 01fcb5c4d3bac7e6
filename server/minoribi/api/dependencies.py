from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from minoribi.api.connection_pools import ConnectionLimiter, ReadPool
from minoribi.database import open_session
from minoribi.jobs.job import JobContext, JobQueue
from minoribi.realtime.hub import UpdateHub


@dataclass(frozen=True)
class AppContext(JobContext):
    job_queue: JobQueue
    session_limiter: ConnectionLimiter
    read_pool: ReadPool
    update_hub: UpdateHub


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_request_time(context: Context) -> datetime:
    return context.clock()


async def get_session(context: Context) -> AsyncIterator[Session]:
    # Requests wait here, on the event loop. If they waited for the connection pool instead, they
    # would occupy every worker thread, and those that hold a connection could never finish.
    async with (
        context.session_limiter.reserve_connection(),
        contextmanager_in_threadpool(open_session(context.engine)) as session,
    ):
        yield session


RequestTime = Annotated[datetime, Depends(get_request_time)]

# The "function" scope commits before the response is sent and before background tasks run.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
