from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

from sqlalchemy import Engine

from minoribi.billing.verifiers import StoreVerifiers
from minoribi.clock import Clock
from minoribi.mail.mailer import Mailer
from minoribi.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    engine: Engine
    mailer: Mailer
    store_verifiers: StoreVerifiers
    clock: Clock


@dataclass(frozen=True)
class Job:
    """Background work that finds its input in PostgreSQL and therefore takes no arguments.

    A job also runs every `interval`, so a lost queue message only delays it.
    """

    name: str
    run: Callable[[JobContext], None]
    interval: timedelta


class JobQueue(Protocol):
    def enqueue_job(self, job: Job) -> None:
        """Request an early run of `job`. Does not raise when the queue is unreachable."""
